import type { CountryProfiles } from './country-profile';

export const WESTERN_EUROPE: CountryProfiles = {
  GB: {
    languages: ['en'],
    callingCode: 44,
    taxRates: [20],
    terms: 'vat, vat no, vat reg, uk, plc',
    places: `london, birmingham, manchester, glasgow, edinburgh, liverpool, leeds, bristol, sheffield, cardiff,
      belfast, newcastle, nottingham, leicester, brighton, southampton, aberdeen, heathrow, gatwick, england, scotland`,
    formats: [
      /\b[A-PR-UWYZ][A-HK-Y]?\d[A-Z\d]? \d[ABD-HJLNP-UW-Z]{2}\b(?! \w*\d)/, // SW1A 1AA
      /\bGB ?\d{3} ?\d{4} ?\d{2}\b/, // GB 123 4567 89
      /\b0(?:[13]\d{2} \d{3} \d{4}|1\d{3} \d{6}|20 ?[378] ?\d{3} ?\d{4})\b/, // 020 7946 0000
    ],
  },
  DE: {
    languages: ['de'],
    callingCode: 49,
    taxRates: [19, 7],
    terms: 'mwst, ust id, ust idnr, steuernummer, st nr, tse, girocard, ec karte, ec cash, gmbh',
    places: `berlin, hamburg, münchen, köln, frankfurt, stuttgart, düsseldorf, leipzig, dortmund, bremen, dresden,
      hannover, nürnberg, duisburg, bochum, bonn, münster, karlsruhe, mannheim, augsburg, wiesbaden, kiel, aachen,
      freiburg, mainz, heidelberg`,
    formats: [
      /DE ?\d{9}\b/, // DE123456789
      /\b\d{2,3}\/\d{3,4}\/\d{4,5}\b/, // 12/345/67890
    ],
  },
  AT: {
    languages: ['de'],
    callingCode: 43,
    taxRates: [20, 10, 13],
    terms: 'mwst, uid, bankomat, kassen id, rksv, gmbh, gesmbh',
    places: 'wien, vienna, graz, linz, salzburg, innsbruck, klagenfurt, villach, bregenz, tirol',
    formats: [
      /ATU ?\d{8}/, // ATU12345678
      /\bA-\d{4} ?[A-Z]/, // A-1010 Wien
    ],
  },
  FR: {
    languages: ['fr'],
    callingCode: 33,
    taxRates: [20, 10, 5.5],
    terms: 'tva, siret, siren, rcs, naf, cedex, ttc, sarl, carte bleue',
    places: `paris, marseille, lyon, toulouse, nantes, strasbourg, montpellier, bordeaux, lille, rennes, reims, toulon,
      grenoble, angers, nîmes, cannes, rouen`,
    formats: [
      /FR ?\d{2} ?\d{3} ?\d{3} ?\d{3}\b/, // FR12 345678901
      /\b0[1-9](?:[ .]\d{2}){4}\b/, // 01 23 45 67 89
    ],
  },
  ES: {
    languages: ['es', 'ca'],
    callingCode: 34,
    taxRates: [21, 10, 4],
    terms: 'iva, cif, nif, igic, factura simplificada, base imponible, slu',
    places: `madrid, barcelona, valencia, sevilla, zaragoza, málaga, murcia, mallorca, bilbao, alicante, valladolid,
      vigo, granada, tenerife, girona, ibiza`,
    formats: [
      /\b[AB]-?\d{8}\b/, // B12345678
    ],
  },
  IT: {
    languages: ['it'],
    callingCode: 39,
    taxRates: [22, 10, 4],
    terms: 'iva, p iva, partita iva, documento commerciale, srl',
    places: `roma, milano, napoli, torino, palermo, genova, bologna, firenze, bari, catania, venezia, verona, padova,
      trieste, pisa, bolzano`,
    formats: [
      /\bIT ?\d{11}\b/, // IT12345678901
    ],
  },
  CH: {
    languages: ['de', 'fr', 'it'],
    callingCode: 41,
    taxRates: [8.1, 7.7, 2.6, 2.5, 3.8, 3.7],
    terms: 'mwst, twint, postfinance, suisse, svizzera',
    places: 'zürich, genève, basel, bern, lausanne, luzern, winterthur, st gallen, lugano, interlaken, zermatt, chur',
    formats: [
      /CHE[- ]?\d{3}\.?\d{3}\.?\d{3}/, // CHE-123.456.789
      /\bCH-\d{4}\b/, // CH-8001
      /\b0\d{2} \d{3} \d{2} \d{2}\b/, // 044 123 45 67
    ],
  },
  NL: {
    languages: ['nl'],
    callingCode: 31,
    taxRates: [21, 9],
    terms: 'btw, kvk, pinnen',
    places: `amsterdam, rotterdam, den haag, utrecht, eindhoven, groningen, tilburg, breda, nijmegen, haarlem, arnhem,
      maastricht, leiden, delft, schiphol`,
    formats: [
      /\d{9} ?B\d{2}\b/, // NL123456789B01
    ],
  },
  BE: {
    languages: ['nl', 'fr'],
    callingCode: 32,
    taxRates: [21, 12, 6],
    terms: 'btw, tva, tvac, bancontact, bvba, sprl, belgique',
    places: 'bruxelles, brussel, antwerpen, gent, charleroi, liège, brugge, namur, leuven',
    formats: [
      /BE ?[01]\d{3}[. ]?\d{3}[. ]?\d{3}/, // BE 0123.456.789
    ],
  },
  PT: {
    languages: ['pt'],
    callingCode: 351,
    taxRates: [23, 13, 6],
    terms: 'iva, nif, nipc, contribuinte, atcud, multibanco, fatura simplificada, lda',
    places: 'lisboa, lisbon, porto, braga, coimbra, funchal, faro, sintra, cascais, aveiro, setúbal, matosinhos',
    formats: [
      /PT ?\d{9}\b/, // PT123456789
    ],
  },
  IE: {
    languages: ['en'],
    callingCode: 353,
    taxRates: [23, 13.5, 9],
    terms: 'vat, vat no, eircode',
    places: 'dublin, cork, galway, limerick, waterford, kilkenny',
    formats: [
      /\bIE ?\d{7}[A-Z]/, // IE1234567T
    ],
  },
  LU: {
    languages: ['fr', 'de'],
    callingCode: 352,
    taxRates: [17, 3],
    terms: 'tva',
    places: 'esch sur alzette',
    formats: [
      /\bLU ?\d{8}\b/, // LU12345678
    ],
  },
  MT: { languages: ['en'], callingCode: 356, taxRates: [18], terms: 'vat, exo', places: 'valletta, sliema, gozo' },
  SE: {
    languages: ['sv'],
    callingCode: 46,
    taxRates: [25, 12, 6],
    terms: 'moms, org nr, swish',
    places: 'stockholm, göteborg, malmö, uppsala, västerås, örebro, linköping, helsingborg, lund, umeå, solna',
    formats: [
      /\b55\d{4}-\d{4}\b/, // 556123-4567
    ],
  },
  NO: {
    languages: ['nb'],
    callingCode: 47,
    taxRates: [25, 15, 12],
    terms: 'mva, org nr, foretaksregisteret, bankaxept, vipps',
    places: 'oslo, bergen, trondheim, stavanger, drammen, tromsø, kristiansand, fredrikstad, ålesund, bodø',
    formats: [
      /\d{3} ?\d{3} ?\d{3} ?MVA/, // 123 456 789 MVA
    ],
  },
  DK: {
    languages: ['da'],
    callingCode: 45,
    taxRates: [25],
    terms: 'moms, cvr, dankort, aps',
    places: 'københavn, copenhagen, aarhus, odense, aalborg, esbjerg, roskilde, frederiksberg',
  },
  FI: {
    languages: ['fi'],
    callingCode: 358,
    taxRates: [24, 25.5, 14, 10],
    terms: 'alv, y tunnus, oy',
    places: 'helsinki, espoo, tampere, vantaa, oulu, turku, jyväskylä, kuopio, lahti',
  },
  IS: {
    languages: ['is'],
    callingCode: 354,
    taxRates: [24, 11],
    terms: 'vsk, ehf',
    places: 'reykjavík, akureyri, keflavík, kópavogur',
  },
  GR: {
    languages: ['el'],
    callingCode: 30,
    taxRates: [24, 13, 6],
    terms: 'φπα, αφμ, δου',
    places: 'αθήνα, athens, θεσσαλονίκη, thessaloniki, πάτρα, ηράκλειο, πειραιάς, χανιά, ρόδος',
  },
  CY: {
    languages: ['el'],
    callingCode: 357,
    taxRates: [19, 9, 5],
    terms: 'φπα',
    places: 'nicosia, limassol, larnaca, paphos, λευκωσία, λεμεσός',
  },
};
