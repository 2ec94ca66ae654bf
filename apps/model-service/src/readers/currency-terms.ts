import { CURRENCIES } from '@expense-tracker/domain';

import { CURRENCIES_BY_COUNTRY } from '../country/country-currencies';
import { listKeywordEntries } from '../lexicon/keyword-list';

/** A symbol or name, and one currency that it can mean. */
type CurrencyTerm = readonly [term: string, currency: string];

// A shared term means the earliest of these that has it: "$" is USD, "£" is GBP and "pesos" is MXN.
const MAJOR_CURRENCIES =
  'USD EUR GBP JPY CNY CHF INR CAD AUD MXN SEK NOK DKK KRW TRY AED SAR BRL RUB RON KES KWD'.split(' ');
const NAME_LANGUAGES = 'de es fr it nl pt pl ru tr ja ko zh'.split(' ');
// One count for each plural form.
const PLURAL_COUNTS = [1, 2, 5];

// Abbreviations and informal names that CLDR lacks.
const INFORMAL_SYMBOLS = {
  AED: 'Dhs, Dh',
  AUD: 'AU$',
  BDT: 'Tk',
  BGN: 'лв',
  CAD: 'C$, CDN$',
  CHF: 'Fr, SFr',
  CNY: '元, RMB',
  EGP: 'LE, L.E',
  HRK: 'kn',
  ILS: 'NIS, ש"ח, ש״ח',
  INR: 'Rs, रु',
  JOD: 'JD',
  JPY: '円',
  KRW: '원',
  KWD: 'KD',
  MAD: 'Dh, Dhs',
  QAR: 'QR',
  RON: 'lei',
  RSD: 'din, дин',
  RUB: 'руб',
  SAR: 'SR',
  SGD: 'S$',
  THB: 'บาท',
  TRY: 'TL',
  TWD: '元, NTD',
  UAH: 'грн',
  USD: 'US$, U$S',
  VND: 'đ, VNĐ',
};
const INFORMAL_NAMES = {
  AUD: 'aussie dollar, aussie dollars, aus dollars',
  BRL: 'reais',
  CHF: 'franken, franchi, francos, 法郎, フラン',
  CNY: 'renminbi, yuanes, kuai, 块, 块钱, 塊',
  EUR: 'euors, eruos, balles, pavos',
  HKD: 'hk dollars, 港币, 港幣',
  JPY: 'yens, yenes, ienes, 日币',
  KRW: 'ウォン',
  MXN: '比索, ペソ',
  NZD: 'nz dollars, kiwi dollars',
  SGD: 'sing dollars',
  THB: 'バーツ',
  TWD: 'taiwan dollars, nt dollars, 台币, 台幣',
  USD: 'american dollars, 美金',
  EGP: 'جنيه',
  GBP: 'quid, sterling, pounds sterling, sterline, libras, pfund, ポンド',
  INR: 'rupias, roupies, rupien, रुपये, 卢比, ルピー',
  RUB: 'rouble, roubles, рубль, рубля, рублей',
  SAR: 'ريال',
  AED: 'درهم',
  UAH: 'гривень',
};
const DOLLAR_NAMES = 'buck bucks dolars dollers dólar dólares dollaro dollari долларов ドル 달러'.split(' ');

function formatTerms(locale: string, currency: string, display: 'symbol' | 'narrowSymbol' | 'name'): CurrencyTerm[] {
  const options = { style: 'currency', currency, currencyDisplay: display, maximumFractionDigits: 0 } as const;
  const format = new Intl.NumberFormat(locale, options);
  const parts = PLURAL_COUNTS.flatMap((count) => format.formatToParts(count));
  const terms = new Set(parts.filter(({ type }) => type === 'currency').map(({ value }) => value));
  return [...terms].filter((term) => term !== currency).map((term) => [term, currency]);
}

function getRank(currency: string): number {
  return MAJOR_CURRENCIES.includes(currency) ? MAJOR_CURRENCIES.indexOf(currency) : MAJOR_CURRENCIES.length;
}

function sortByRank(terms: CurrencyTerm[]): CurrencyTerm[] {
  return terms.toSorted(([, first], [, second]) => getRank(first) - getRank(second));
}

/** Returns the terms of each country's currency in that country's main language. */
function listLocalTerms(display: 'symbol' | 'name'): CurrencyTerm[] {
  return [...CURRENCIES_BY_COUNTRY].flatMap(([country, currency]) =>
    formatTerms(new Intl.Locale(`und-${country}`).maximize().baseName, currency, display),
  );
}

/** Returns each English name with its unit: "Mexican pesos" and "pesos". */
function listEnglishNames(): CurrencyTerm[] {
  return CURRENCIES.flatMap(({ code }) => formatTerms('en', code, 'name')).flatMap(([name, currency]) => {
    const unit = name.split(' ').at(-1) ?? name;
    const isOrdinaryWord = /^(?:marks?|rights|units?|gold)$|\)/i.test(unit);
    const terms = [name, ...(isOrdinaryWord ? [] : [unit]), ...(unit === 'dollar' ? DOLLAR_NAMES : [])];
    return terms.map((term) => [term, currency] as const);
  });
}

export const CURRENCY_SYMBOLS: readonly CurrencyTerm[] = sortByRank([
  ...CURRENCIES.flatMap(({ code }) => [
    ...formatTerms('en', code, 'symbol'),
    ...formatTerms('en', code, 'narrowSymbol'),
  ]),
  ...listLocalTerms('symbol'),
  ...listKeywordEntries(INFORMAL_SYMBOLS),
]);

export const CURRENCY_NAMES: readonly CurrencyTerm[] = sortByRank([
  ...listEnglishNames(),
  ...listLocalTerms('name'),
  ...NAME_LANGUAGES.flatMap((language) => CURRENCIES.flatMap(({ code }) => formatTerms(language, code, 'name'))),
  ...listKeywordEntries(INFORMAL_NAMES),
]);
