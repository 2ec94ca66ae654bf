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

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** OCR drops accents, so the kinds of business in the country's main language restore them: "Cafe" becomes "Café". */
function restoreAccents(name: string, country: string | undefined): string {
  const language = COUNTRY_PROFILES[country ?? '']?.languages[0] ?? '';
  const keywords = listKeywordEntries(CATEGORY_LEXICONS[language]?.merchants ?? {}).map(([keyword]) =>
    keyword.replaceAll('*', ''),
  );
  return name.replace(WORD_PATTERN, (word) => {
    const accentedWord = keywords.find(
      (keyword) => keyword !== word.toLowerCase() && normalizeText(keyword) === word.toLowerCase(),
    );
    return accentedWord ? capitalizeWord(accentedWord) : word;
  });
}

function toTitleCase(name: string): string {
  return name.replace(WORD_PATTERN, (word) => {
    const lowerCase = word.replaceAll('İ', 'i').toLowerCase();
    const legalForm = LEGAL_FORM_SPELLINGS.find((spelling) => spelling.toLowerCase() === lowerCase);
    return legalForm ?? (ABBREVIATION_PATTERN.test(word) ? word : capitalizeWord(word.charAt(0) + lowerCase.slice(1)));
  });
}

/** Converts a name printed in one case to title case, and shortens it to MAX_MERCHANT_LENGTH. */
export function formatMerchantName(printedName: string, country?: string): string {
  const upperCaseCount = printedName.match(/\p{Lu}/gu)?.length ?? 0;
  const lowerCaseCount = printedName.match(/\p{Ll}/gu)?.length ?? 0;
  const isReadable = upperCaseCount > 0 && lowerCaseCount >= upperCaseCount;
  const name = isReadable ? printedName : toTitleCase(restoreSpaces(printedName.replace(MISREAD_LETTER_PATTERN, 'O')));
  // The cut must not leave half of a surrogate pair.
  return restoreAccents(name, country)
    .slice(0, MAX_MERCHANT_LENGTH)
    .replace(/\p{Cs}/gu, '')
    .trim();
}

/** Maps merchant keys to the spelling that the user last saved. */
export function indexKnownNames(merchants: readonly KnownMerchant[]): Map<string, string> {
  return new Map(merchants.toReversed().map(({ name }) => [getMerchantKey(name), name]));
}
