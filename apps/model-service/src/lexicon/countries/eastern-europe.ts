import type { CountryProfiles } from './country-profile';

export const EASTERN_EUROPE: CountryProfiles = {
  PL: {
    languages: ['pl'],
    callingCode: 48,
    taxRates: [23, 8, 5],
    terms: 'nip, ptu, paragon fiskalny, sp z o o',
    places: 'warszawa, kraków, łódź, wrocław, poznań, gdańsk, szczecin, lublin, katowice, bydgoszcz, gdynia',
    formats: [
      /\b\d{3}-\d{2}-\d{2}-\d{3}\b/, // 123-45-67-890
    ],
  },
  CZ: {
    languages: ['cs'],
    callingCode: 420,
    taxRates: [21, 15, 12],
    terms: 'dph, dič, s r o',
    places: 'praha, prague, brno, ostrava, plzeň, olomouc, liberec',
    formats: [
      /CZ ?\d{8,10}\b/, // CZ12345678
    ],
  },
  SK: {
    languages: ['sk'],
    callingCode: 421,
    taxRates: [20, 23, 19],
    terms: 'dph, dič, ič dph, s r o',
    places: 'bratislava, košice, prešov, žilina, nitra, trnava',
    formats: [
      /SK ?\d{10}\b/, // SK1234567890
    ],
  },
  HU: {
    languages: ['hu'],
    callingCode: 36,
    taxRates: [27, 18, 5],
    terms: 'áfa, adószám, kft, zrt',
    places: 'budapest, debrecen, szeged, miskolc, pécs, győr',
    formats: [
      /\b\d{8}-\d-\d{2}\b/, // 12345678-2-41
    ],
  },
  RO: {
    languages: ['ro'],
    callingCode: 40,
    taxRates: [19, 21, 9, 11],
    terms: 'tva, bon fiscal, srl',
    places: 'bucurești, cluj, timișoara, iași, constanța, brașov, craiova, sibiu, oradea',
    formats: [
      /\bRO ?\d{6,9}\b/, // RO1234567
    ],
  },
  MD: { languages: ['ro'], callingCode: 373, taxRates: [20, 8], terms: 'tva, idno', places: 'chișinău' },
  BG: {
    languages: ['bg'],
    callingCode: 359,
    taxRates: [20, 9],
    terms: 'ддс, еик, еоод',
    places: 'софия, sofia, пловдив, варна, бургас',
    formats: [
      /BG ?\d{9}\b/, // BG123456789
    ],
  },
  HR: {
    languages: ['hr'],
    callingCode: 385,
    taxRates: [25, 13, 5],
    terms: 'pdv, oib, jir, zki',
    places: 'zagreb, rijeka, osijek, zadar, dubrovnik, pula',
  },
  SI: {
    languages: ['sl'],
    callingCode: 386,
    taxRates: [22, 9.5],
    terms: 'ddv, zoi, eor',
    places: 'ljubljana, maribor, celje, koper',
    formats: [
      /\bSI ?\d{8}\b/, // SI12345678
    ],
  },
  RS: {
    languages: ['sr', 'hr'],
    callingCode: 381,
    taxRates: [20, 10],
    terms: 'pdv, pib, пиб, пфр',
    places: 'beograd, београд, novi sad, нови сад, kragujevac',
  },
  BA: {
    languages: ['hr'],
    callingCode: 387,
    taxRates: [17],
    terms: 'pdv, jib, ibfm',
    places: 'sarajevo, banja luka, mostar, tuzla',
  },
  ME: {
    languages: ['sr', 'hr'],
    callingCode: 382,
    taxRates: [21, 7],
    terms: 'pdv, pib, ikof',
    places: 'podgorica, budva, kotor',
  },
  MK: { languages: ['mk'], callingCode: 389, taxRates: [18, 5], terms: 'ддв', places: 'скопје, skopje, охрид' },
  AL: { languages: ['sq'], callingCode: 355, taxRates: [20], terms: 'tvsh, nipt', places: 'tiranë, tirana, durrës' },
  EE: {
    languages: ['et'],
    callingCode: 372,
    taxRates: [20, 22, 24],
    terms: 'kmkr',
    places: 'tallinn, tartu, pärnu',
    formats: [
      /\bEE\d{9}\b/, // EE123456789
    ],
  },
  LV: {
    languages: ['lv'],
    callingCode: 371,
    taxRates: [21, 12],
    terms: 'pvn',
    places: 'rīga, daugavpils, liepāja',
    formats: [
      /\bLV ?\d{11}\b/, // LV12345678901
    ],
  },
  LT: {
    languages: ['lt'],
    callingCode: 370,
    taxRates: [21, 9],
    terms: 'pvm, uab',
    places: 'vilnius, kaunas, klaipėda',
    formats: [
      /\bLT ?\d{9,12}\b/, // LT123456789
    ],
  },
  RU: {
    languages: ['ru'],
    callingCode: 7,
    taxRates: [20, 22, 18, 10],
    terms: 'инн, ккт, фнс, сно, фн, фд',
    places: 'москва, moscow, санкт петербург, новосибирск, екатеринбург, казань, новгород, самара, краснодар, сочи',
  },
  UA: {
    languages: ['uk'],
    callingCode: 380,
    taxRates: [20, 7],
    terms: 'пдв, фоп',
    places: 'київ, kyiv, харків, одеса, львів, дніпро',
  },
  BY: { languages: ['ru'], callingCode: 375, taxRates: [20], terms: 'унп, скно', places: 'минск, гомель, брест' },
  KZ: {
    languages: ['kk', 'ru'],
    callingCode: 7,
    taxRates: [12, 16],
    terms: 'бин, тоо, ққс, kaspi',
    places: 'алматы, астана, шымкент',
  },
  UZ: {
    languages: ['uz', 'ru'],
    callingCode: 998,
    taxRates: [12],
    terms: 'qqs, mchj',
    places: 'toshkent, ташкент, samarqand',
  },
  GE: { languages: ['ka'], callingCode: 995, taxRates: [18], terms: 'დღგ', places: 'tbilisi, თბილისი, batumi' },
  AM: { languages: ['hy'], callingCode: 374, taxRates: [20], terms: 'հվհհ', places: 'yerevan, երևան' },
  AZ: { languages: ['az'], callingCode: 994, taxRates: [18], terms: 'vöen', places: 'bakı, baku' },
  TR: {
    languages: ['tr'],
    callingCode: 90,
    taxRates: [20, 18, 10, 8, 1],
    terms: 'kdv, topkdv, mersis, ltd şti, ekü',
    places: 'istanbul, ankara, izmir, bursa, antalya, konya, gaziantep, kocaeli, eskişehir, muğla',
  },
};
