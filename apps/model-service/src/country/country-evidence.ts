import { findBrands } from '../category/brands';
import { COUNTRY_PROFILES } from '../lexicon/countries';
import type { CountryProfile } from '../lexicon/countries/country-profile';
import { splitKeywords } from '../lexicon/keyword-list';
import { createKeywordMatcher, type KeywordMatcher } from '../lexicon/keyword-matcher';
import type { ReceiptKeyword } from '../lexicon/receipt-keywords';
import type { CurrencyMatch } from '../readers/currencies';
import { findDomains } from '../readers/domains';
import { CURRENCIES_BY_COUNTRY } from './country-currencies';

export type EvidenceLine = {
  text: string;
  keywords: ReceiptKeyword[];
  currencies: CurrencyMatch[];
  percentages: number[];
};

/** An observation that supports each of `countries`. Observations with the same `source` count once. */
export type CountryEvidence = { source: string; countries: string[]; weight: number };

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
// The words of each script that few countries use, by ISO 15924 code.
const SCRIPT_PATTERNS = {
  Arab: /\p{sc=Arabic}{3,}/gu,
  Cyrl: /\p{sc=Cyrillic}{3,}/gu,
  Deva: /\p{sc=Devanagari}{3,}/gu,
  Grek: /\p{sc=Greek}{3,}/gu,
  Hebr: /\p{sc=Hebrew}{3,}/gu,
  Jpan: /[\p{sc=Hiragana}\p{sc=Katakana}]{2,}/gu,
  Kore: /\p{sc=Hangul}{2,}/gu,
  Thai: /\p{sc=Thai}{3,}/gu,
};
const MIN_SCRIPT_WORD_COUNT = 3;

const PROFILES = Object.entries(COUNTRY_PROFILES);

function filterCountries(predicate: (profile: CountryProfile, country: string) => boolean): string[] {
  return PROFILES.filter(([country, profile]) => predicate(profile, country)).map(([country]) => country);
}

function listCountryNames(country: string, { languages }: CountryProfile): string[] {
  return ['en', ...languages].flatMap(
    (language) => new Intl.DisplayNames(language, { type: 'region' }).of(country) ?? [],
  );
}

const findTerms = createKeywordMatcher(
  PROFILES.flatMap(([country, { terms = '' }]) => splitKeywords(terms).map((term) => [term, country] as const)),
);

/** Finds the names of countries, regions and cities, each labelled with its country. */
export const findPlaces = createKeywordMatcher(
  PROFILES.flatMap(([country, profile]) =>
    [...splitKeywords(profile.places), ...listCountryNames(country, profile)].map((name) => [name, country] as const),
  ),
);

function createEvidence(kind: keyof typeof WEIGHTS, text: string, countries: string[]): CountryEvidence {
  return { source: `${kind} ${text.toLowerCase()}`, countries, weight: WEIGHTS[kind] };
}

function createWordEvidence(kind: keyof typeof WEIGHTS, word: string, countries: string[]): CountryEvidence {
  const evidence = createEvidence(kind, word, countries);
  return SHORT_WORD_PATTERN.test(word) ? { ...evidence, weight: evidence.weight * SHORT_WORD_FACTOR } : evidence;
}

function matchWords(kind: 'term' | 'place', findWords: KeywordMatcher<string>, text: string): CountryEvidence[] {
  return findWords(text).map(({ start, end, labels }) => createWordEvidence(kind, text.slice(start, end), labels));
}

function matchLanguages({ text, keywords }: EvidenceLine): CountryEvidence[] {
  return keywords
    .filter(({ isExact }) => isExact)
    .map(({ start, end, languages }) => {
      const countries = filterCountries((profile) =>
        profile.languages.some((language) => languages.includes(language)),
      );
      // English appears on receipts everywhere, so all its words count as one.
      return languages.includes('en')
        ? createEvidence(
            'language',
            'en',
            filterCountries((profile) => profile.languages.includes('en')),
          )
        : createWordEvidence('language', text.slice(start, end), countries);
    });
}

function matchScripts(text: string): CountryEvidence[] {
  return Object.entries(SCRIPT_PATTERNS)
    .filter(([, pattern]) => (text.match(pattern)?.length ?? 0) >= MIN_SCRIPT_WORD_COUNT)
    .map(([script]) =>
      createEvidence(
        'script',
        script,
        filterCountries(({ languages }) =>
          languages.some((language) => new Intl.Locale(language).maximize().script === script),
        ),
      ),
    );
}

function matchCurrencies({ text, currencies: matches }: EvidenceLine): CountryEvidence[] {
  return matches.map(({ start, end, currencies }) => {
    const countries = filterCountries((_, country) => currencies.includes(CURRENCIES_BY_COUNTRY.get(country) ?? ''));
    return createWordEvidence('currency', text.slice(start, end), countries);
  });
}

function matchContacts(text: string): CountryEvidence[] {
  const phoneNumbers = [...text.matchAll(/\+ ?\(?(\d[\d ()-]{9,16})/g)].map(([, digits = '']) =>
    createEvidence(
      'callingCode',
      digits.slice(0, 2),
      filterCountries(({ callingCode }) => digits.startsWith(String(callingCode))),
    ),
  );
  const domains = findDomains(text).map(({ topLevelDomain }) => {
    const domainCountry = topLevelDomain === 'uk' ? 'GB' : topLevelDomain.toUpperCase();
    return createEvidence(
      'domain',
      topLevelDomain,
      filterCountries((_, country) => country === domainCountry),
    );
  });
  return [...phoneNumbers, ...domains];
}

function matchFormats(text: string): CountryEvidence[] {
  return PROFILES.flatMap(([, { formats = [] }]) => formats)
    .filter((format) => format.test(text))
    .map((format) =>
      createEvidence(
        'format',
        format.source,
        filterCountries(({ formats = [] }) => formats.includes(format)),
      ),
    );
}

function matchBrands({ text }: EvidenceLine): CountryEvidence[] {
  return findBrands(text)
    .filter(({ isWholeName }) => isWholeName)
    .map(({ name, countries }) => createWordEvidence('brand', name, countries));
}

function matchTaxRates({ percentages }: EvidenceLine): CountryEvidence[] {
  return percentages.map((rate) =>
    createEvidence(
      'taxRate',
      String(rate),
      filterCountries(({ taxRates }) => taxRates.includes(rate)),
    ),
  );
}

export function collectCountryEvidence(lines: readonly EvidenceLine[]): CountryEvidence[] {
  const text = lines.map((line) => line.text).join('\n');
  const evidence = [
    ...matchContacts(text),
    ...matchFormats(text),
    ...matchScripts(text),
    ...matchWords('term', findTerms, text),
    ...matchWords('place', findPlaces, text),
    ...lines.flatMap(matchLanguages),
    ...lines.flatMap(matchCurrencies),
    ...lines.flatMap(matchTaxRates),
    ...lines.slice(0, BRAND_LINE_COUNT).flatMap(matchBrands),
  ];
  return [...new Map(evidence.map((item) => [item.source, item])).values()];
}
