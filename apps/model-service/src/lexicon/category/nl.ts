import type { CategoryLexicon } from './category-lexicon';

export const DUTCH: CategoryLexicon = {
  merchants: {
    groceries: 'supermarkt, slagerij, bakkerij, boodschappen, slijterij',
    dining: 'café, eetcafé, lunchroom, snackbar, frituur, pannenkoek*, horeca, cafetaria, koffiehuis, brasserie',
    transport: 'tankstation, parkeren, parkeer*, ov chipkaart, brandstof, parkeergarage, vervoer*',
    travel: 'overnachting',
    shopping: 'bouwmarkt, boekhandel, drogist*, kleding, warenhuis, tuincentrum, speelgoedwinkel',
    health: 'apotheek, huisarts, tandarts, ziekenhuis',
    housing: 'huur, hypotheek',
    entertainment: 'bioscoop',
    office: 'kantoorartikelen, postzegel*, postkantoor',
    insurance: '*verzekering',
    taxes: '*belasting',
    other: 'kapper, stomerij',
    salary: 'salaris, loon',
  },
  items: {
    groceries: `*melk, *brood, eieren, *kaas, groente*, statiegeld, aardappel*, appel*, banaan, bananen, tomaten,
      komkommer, uien, boter, gehakt, kipfilet, rijst, hagelslag, pindakaas, koek*, sap, halfvol*, zuivel, tasje`,
    dining: `tafel, koffie, thee, broodje, friet, bitterballen, fooi, bier, wijn, appeltaart, tosti, soep, uitsmijter,
      bediening`,
    transport: 'euro 95, pomp, enkele reis, reis, reizen, dagkaart, instap*, kenteken',
    shopping: `broek, jurk, trui, jas, sokken, schoenen, boek, speelgoed, kaars*, verf, schroef*, batterij*, ruilen,
      retourneren, garantie`,
  },
};
