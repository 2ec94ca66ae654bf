import { findBrands } from '../category/brands';
import { COUNTRY_PROFILES } from '../lexicon/countries';
import type { CountryProfile } from '../lexicon/countries/country-profile';
import type { ReceiptKeyword } from '../lexicon/receipt-keywords';
import type { CurrencyMatch } from '../readers/currencies';
import { findDomains } from '../readers/domains';
import { CURRENCIES_BY_COUNTRY } from './country-currencies';
import { findPlaces, findTerms } from './country-words';
import { findScripts, getLanguageScript } from './scripts';

export type EvidenceLine = {
  text: string;
  keywords: ReceiptKeyword[];
  currencies: CurrencyMatch[];
  percentages: number[];
};

/** An observation that supports each of `countries`. Observations with the same `source` count once. */
export type CountryEvidence = { source: string; countries: string[]; weight: number };

type CountryPredicate = (country: CountryProfile & { code: string }) => boolean;

const WEIGHTS = {
  callingCode: 4,
  script: 3,
  domain: 3,
  format: 3,
  place: 3,
  currency: 3,
  term: 2,
  brand: 2,
  language: 1,
  taxRate: 0.5,
};
// OCR noise often spells a word of up to three Latin, Cyrillic or Greek letters.
const SHORT_WORD_PATTERN = /^[^\p{Lo}\p{Sc}]{1,3}$/u;
const SHORT_WORD_FACTOR = 0.4;
const BRAND_LINE_COUNT = 5;
const INTERNATIONAL_PHONE_PATTERN = /\+ ?\(?(\d[\d ()-]{9,16})/g; // +49 30 1234567

const COUNTRIES = Object.entries(COUNTRY_PROFILES).map(([code, profile]) => ({ code, ...profile }));

function createEvidence(kind: keyof typeof WEIGHTS, text: string, isSupported: CountryPredicate): CountryEvidence {
  const countries = COUNTRIES.filter(isSupported).map(({ code }) => code);
  return { source: `${kind} ${text.toLowerCase()}`, countries, weight: WEIGHTS[kind] };
}

function createWordEvidence(kind: keyof typeof WEIGHTS, word: string, isSupported: CountryPredicate): CountryEvidence {
  const evidence = createEvidence(kind, word, isSupported);
  return SHORT_WORD_PATTERN.test(word) ? { ...evidence, weight: evidence.weight * SHORT_WORD_FACTOR } : evidence;
}

function matchWords(kind: 'term' | 'place', text: string): CountryEvidence[] {
  const matches = kind === 'term' ? findTerms(text) : findPlaces(text);
  return matches.map(({ start, end, labels }) =>
    createWordEvidence(kind, text.slice(start, end), ({ code }) => labels.includes(code)),
  );
}

function isEnglish({ languages }: ReceiptKeyword): boolean {
  return languages.includes('en');
}

function matchLanguages({ text, keywords }: EvidenceLine): CountryEvidence[] {
  return keywords
    .filter((keyword) => keyword.isExact && !isEnglish(keyword))
    .map(({ start, end, languages }) =>
      createWordEvidence('language', text.slice(start, end), (country) =>
        country.languages.some((language) => languages.includes(language)),
      ),
    );
}

/** English appears on receipts everywhere, so all its words count as one, and "Tel" or "Visa" alone as none. */
function matchEnglish(lines: readonly EvidenceLine[]): CountryEvidence[] {
  const hasEnglishWords = lines
    .flatMap(({ keywords }) => keywords)
    .filter((keyword) => keyword.isExact && isEnglish(keyword))
    .some(({ roles }) => !roles.includes('metadata') && !roles.includes('card'));
  return hasEnglishWords ? [createEvidence('language', 'en', ({ languages }) => languages.includes('en'))] : [];
}

function matchScripts(text: string): CountryEvidence[] {
  return findScripts(text).map((script) =>
    createEvidence('script', script, ({ languages }) => languages.map(getLanguageScript).includes(script)),
  );
}

function matchCurrencies({ text, currencies: matches }: EvidenceLine): CountryEvidence[] {
  return matches.map(({ start, end, currencies }) =>
    createWordEvidence('currency', text.slice(start, end), ({ code }) =>
      currencies.includes(CURRENCIES_BY_COUNTRY.get(code) ?? ''),
    ),
  );
}

function matchContacts(text: string): CountryEvidence[] {
  const phoneNumbers = [...text.matchAll(INTERNATIONAL_PHONE_PATTERN)].map(([, digits = '']) =>
    createEvidence('callingCode', digits.slice(0, 2), ({ callingCode }) => digits.startsWith(String(callingCode))),
  );
  const domainCountries = findDomains(text).map(({ topLevelDomain }) =>
    topLevelDomain === 'uk' ? 'GB' : topLevelDomain.toUpperCase(),
  );
  return [
    ...phoneNumbers,
    ...domainCountries.map((country) => createEvidence('domain', country, ({ code }) => code === country)),
  ];
}

function matchFormats(text: string): CountryEvidence[] {
  return COUNTRIES.flatMap(({ formats = [] }) => formats)
    .filter((format) => format.test(text))
    .map((format) => createEvidence('format', format.source, ({ formats = [] }) => formats.includes(format)));
}

function matchBrands({ text }: EvidenceLine): CountryEvidence[] {
  return findBrands(text)
    .filter(({ isWholeName }) => isWholeName)
    .map(({ name, countries }) => createWordEvidence('brand', name, ({ code }) => countries.includes(code)));
}

function hasTaxRate({ taxRates, localTaxRates }: CountryProfile, rate: number): boolean {
  return localTaxRates ? rate >= localTaxRates.min && rate <= localTaxRates.max : taxRates.includes(rate);
}

function matchTaxRates({ percentages }: EvidenceLine): CountryEvidence[] {
  return percentages.map((rate) => createEvidence('taxRate', String(rate), (country) => hasTaxRate(country, rate)));
}

export function collectCountryEvidence(lines: readonly EvidenceLine[]): CountryEvidence[] {
  const text = lines.map((line) => line.text).join('\n');
  const evidence = [
    ...matchContacts(text),
    ...matchFormats(text),
    ...matchScripts(text),
    ...matchWords('term', text),
    ...matchWords('place', text),
    ...matchEnglish(lines),
    ...lines.flatMap(matchLanguages),
    ...lines.flatMap(matchCurrencies),
    ...lines.flatMap(matchTaxRates),
    ...lines
      .slice(0, BRAND_LINE_COUNT)
      .filter(({ keywords }) => keywords.length === 0)
      .flatMap(matchBrands),
  ];
  return [...new Map(evidence.map((item) => [item.source, item])).values()];
}
