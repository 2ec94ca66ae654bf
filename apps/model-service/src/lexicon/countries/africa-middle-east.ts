import type { CountryProfiles } from './country-profile';

export const AFRICA_AND_MIDDLE_EAST: CountryProfiles = {
  EG: {
    languages: ['ar'],
    callingCode: 20,
    taxRates: [14],
    terms: 'جنيه, بطاقة ضريبية',
    places: 'cairo, giza, hurghada, القاهرة, الجيزة, الإسكندرية, المنصورة, مدينة نصر, المعادي',
    formats: [
      /\b01[0125]\d{8}\b/, // 01012345678
    ],
  },
  SA: {
    languages: ['ar', 'en'],
    callingCode: 966,
    taxRates: [15],
    terms: 'vat, ksa, mada, مدى, السعودية',
    places: 'riyadh, jeddah, dammam, khobar, makkah, الرياض, جدة, الدمام, مكة',
    formats: [
      /\b3\d{13}3\b/, // 300000000000003
    ],
  },
  AE: {
    languages: ['ar', 'en'],
    callingCode: 971,
    taxRates: [5],
    terms: 'vat, trn, uae',
    places: 'dubai, abu dhabi, sharjah, ajman, دبي, أبوظبي, الشارقة',
    formats: [
      /\b100\d{11}3\b/, // 100000000000003
    ],
  },
  QA: { languages: ['ar', 'en'], callingCode: 974, taxRates: [], places: 'doha, الدوحة' },
  KW: { languages: ['ar', 'en'], callingCode: 965, taxRates: [], terms: 'knet', places: 'salmiya, hawally, السالمية' },
  BH: { languages: ['ar', 'en'], callingCode: 973, taxRates: [10], places: 'manama, المنامة' },
  OM: { languages: ['ar', 'en'], callingCode: 968, taxRates: [5], places: 'salalah, مسقط' },
  JO: { languages: ['ar'], callingCode: 962, taxRates: [16], places: 'amman, irbid, aqaba, اربد' },
  LB: { languages: ['ar'], callingCode: 961, taxRates: [11], places: 'beirut, بيروت' },
  IQ: { languages: ['ar'], callingCode: 964, taxRates: [], places: 'baghdad, erbil, بغداد' },
  MA: {
    languages: ['fr', 'ar'],
    callingCode: 212,
    taxRates: [20, 10],
    terms: 'tva, patente, maroc',
    places: 'casablanca, marrakech, tanger, agadir, fès',
  },
  TN: {
    languages: ['fr', 'ar'],
    callingCode: 216,
    taxRates: [19, 7],
    terms: 'tva, tunisie, matricule fiscal',
    places: 'tunis, sfax, sousse',
  },
  DZ: { languages: ['fr', 'ar'], callingCode: 213, taxRates: [19, 9], terms: 'tva, algérie', places: 'alger, oran' },
  IL: {
    languages: ['he'],
    callingCode: 972,
    taxRates: [17, 18],
    places: 'tel aviv, jerusalem, haifa, תל אביב, ירושלים, חיפה',
  },
  IR: { languages: ['fa'], callingCode: 98, taxRates: [9, 10], places: 'tehran, تهران' },
  ZA: {
    languages: ['en', 'af'],
    callingCode: 27,
    taxRates: [15, 14],
    terms: 'vat, vat no, pty ltd, tax invoice',
    places: 'johannesburg, cape town, durban, pretoria, sandton, stellenbosch, bloemfontein, gauteng',
    formats: [
      /VAT\D{0,12}4\d{9}\b/i, // VAT No 4123456789
      /total\W{0,3}R ?\d/i, // Total R45.00
    ],
  },
  KE: {
    languages: ['en', 'sw'],
    callingCode: 254,
    taxRates: [16],
    terms: 'kra, m pesa, etr, paybill',
    places: 'nairobi, mombasa, kisumu, nakuru',
    formats: [
      /\bP0\d{8}[A-Z]\b/, // P012345678X
    ],
  },
  TZ: {
    languages: ['en', 'sw'],
    callingCode: 255,
    taxRates: [18],
    terms: 'vrn',
    places: 'dar es salaam, arusha, zanzibar',
  },
  UG: { languages: ['en'], callingCode: 256, taxRates: [18], terms: 'efris', places: 'kampala, entebbe' },
  NG: {
    languages: ['en'],
    callingCode: 234,
    taxRates: [7.5],
    places: 'lagos, abuja, ikeja, lekki, ibadan, port harcourt',
  },
  GH: { languages: ['en'], callingCode: 233, taxRates: [15], terms: 'nhil, getfund', places: 'accra, kumasi' },
  ET: { languages: ['en'], callingCode: 251, taxRates: [15], terms: 'erca', places: 'addis ababa' },
  SN: { languages: ['fr'], callingCode: 221, taxRates: [18], terms: 'ninea', places: 'dakar' },
  CI: { languages: ['fr'], callingCode: 225, taxRates: [18], places: 'abidjan' },
};
