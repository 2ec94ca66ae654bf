import { getMerchantKey, type KnownMerchant, MAX_MERCHANT_LENGTH, normalizeText } from '@expense-tracker/domain';

import { CATEGORY_LEXICONS } from '../lexicon/category';
import { COUNTRY_PROFILES } from '../lexicon/countries';
import { listKeywordEntries } from '../lexicon/keyword-list';
import { createKeywordMatcher } from '../lexicon/keyword-matcher';

const WORD_PATTERN = /[\p{L}\p{M}]+(?:['’]\p{L}(?!\p{L}))?/gu;
// A Latin word without a vowel is an abbreviation: "KFC".
const ABBREVIATION_PATTERN = /^[B-DF-HJ-NP-TV-XZ]{2,4}$/;
// A zero inside a word: "F00D".
const MISREAD_LETTER_PATTERN = /(?<=[A-Z]0?)0(?=0?[A-Z])/g;
const LEGAL_FORM_SPELLINGS = ['GmbH', 'Ltd', 'Pvt', 'Sdn', 'Bhd', 'Kft', 'AG', 'AB', 'AS', 'SA'];

// An asterisk marks a word that forms compounds, and a short word may be part of an unrelated one.
const SEPARATE_WORD_PATTERN = /^[^*]{8,}$/;
const findSeparateWords = createKeywordMatcher(
  Object.values(CATEGORY_LEXICONS)
    .flatMap(({ merchants }) => listKeywordEntries(merchants))
    .filter(([keyword]) => SEPARATE_WORD_PATTERN.test(keyword))
    .map(([keyword]) => [`*${keyword}*`, null] as const),
);

/** OCR drops narrow spaces, so a kind of business is separated from the words beside it: "MARLOWHARDWARE". */
function restoreSpaces(name: string): string {
  return findSeparateWords(name).reduceRight((text, { start, end }) => {
    const before = text.slice(0, start).replace(/\p{Lu}{3}$/u, '$& ');
    // Up to three letters are an ending, as in "RESTAURANTES".
    const after = text.slice(end).replace(/^\p{Lu}{4}/u, ' $&');
    return before + text.slice(start, end) + after;
  }, name);
}

/** OCR drops accents, so the kinds of business in the country's languages restore them: "cafe" becomes "café". */
function listAccentedWords(country: string | undefined): Map<string, string> {
  const languages = COUNTRY_PROFILES[country ?? '']?.languages.slice(0, 1) ?? [];
  const keywords = languages.flatMap((language) => listKeywordEntries(CATEGORY_LEXICONS[language]?.merchants ?? {}));
  return new Map(keywords.map(([keyword]) => keyword.replaceAll('*', '')).map((word) => [normalizeText(word), word]));
}

function toTitleCase(name: string, country: string | undefined): string {
  const accentedWords = listAccentedWords(country);
  return name.replace(WORD_PATTERN, (word) => {
    const lowerCase = word.replaceAll('İ', 'i').toLowerCase();
    const legalForm = LEGAL_FORM_SPELLINGS.find((spelling) => spelling.toLowerCase() === lowerCase);
    if (legalForm || ABBREVIATION_PATTERN.test(word)) {
      return legalForm ?? word;
    }
    const spelling = accentedWords.get(lowerCase) ?? word.charAt(0) + lowerCase.slice(1);
    return spelling.charAt(0).toUpperCase() + spelling.slice(1);
  });
}

/** Converts a name printed in one case to title case, and shortens it to MAX_MERCHANT_LENGTH. */
export function formatMerchantName(printedName: string, country?: string): string {
  const upperCaseCount = printedName.match(/\p{Lu}/gu)?.length ?? 0;
  const lowerCaseCount = printedName.match(/\p{Ll}/gu)?.length ?? 0;
  const isReadable = upperCaseCount > 0 && lowerCaseCount >= upperCaseCount;
  const name = isReadable
    ? printedName
    : toTitleCase(restoreSpaces(printedName.replace(MISREAD_LETTER_PATTERN, 'O')), country);
  // The cut must not leave half of a surrogate pair.
  return name
    .slice(0, MAX_MERCHANT_LENGTH)
    .replace(/\p{Cs}/gu, '')
    .trim();
}

/** Maps merchant keys to the spelling that the user last saved. */
export function indexKnownNames(merchants: readonly KnownMerchant[]): Map<string, string> {
  return new Map(merchants.toReversed().map(({ name }) => [getMerchantKey(name), name]));
}
