import type { CategoryKey } from '@expense-tracker/domain';

import { listDocumentLanguages } from '../country/document-languages';
import { CATEGORY_LEXICONS } from '../lexicon/category';
import type { CategoryLexicon } from '../lexicon/category/category-lexicon';
import { listKeywordEntries } from '../lexicon/keyword-list';
import { createKeywordMatcher } from '../lexicon/keyword-matcher';
import type { TextSpan } from '../readers/text-span';

export type CategoryWord = TextSpan & { word: string; categoryKeys: CategoryKey[] };

type CategoryWordFinder = (text: string, country?: string) => CategoryWord[];

// A shorter word often means something else in another language: "pain", "cena", "kira".
const MIN_INTERNATIONAL_WORD_LENGTH = 7;
// OCR and card terminals drop spaces, and a word of this length rarely occurs inside an unrelated one.
const MIN_EMBEDDED_WORD_LENGTH = 8;

// The matcher ignores spaces and punctuation, so that parts of other words can spell a short one: "in-n".
const SHORT_WORD_PATTERN = /^\p{LC}{1,5}$/u;

function allowEmbedding(keyword: string): string {
  return keyword.replaceAll('*', '').length >= MIN_EMBEDDED_WORD_LENGTH ? `*${keyword}*` : keyword;
}

function createWordFinder(section: keyof CategoryLexicon): CategoryWordFinder {
  const findKeywords = createKeywordMatcher(
    Object.entries(CATEGORY_LEXICONS).flatMap(([language, lexicon]) =>
      listKeywordEntries(lexicon[section]).map(
        ([keyword, key]) =>
          [allowEmbedding(keyword), { key, language, isShortWord: SHORT_WORD_PATTERN.test(keyword) }] as const,
      ),
    ),
  );
  return (text, country) => {
    const languages = listDocumentLanguages(country);
    return findKeywords(text).flatMap(({ start, end, labels }) => {
      const acceptsAnyLanguage = !country || end - start >= MIN_INTERNATIONAL_WORD_LENGTH;
      const word = text.slice(start, end).toLowerCase();
      const meanings = labels
        .filter(({ language }) => acceptsAnyLanguage || languages.includes(language))
        .filter(({ isShortWord }) => !isShortWord || !/[\s\p{P}]/u.test(word));
      const categoryKeys = [...new Set(meanings.map(({ key }) => key))];
      return categoryKeys.length > 0 ? [{ start, end, word, categoryKeys }] : [];
    });
  };
}

/** Finds kinds of business, such as "pharmacy". `country` excludes the short words of other countries' languages. */
export const findBusinessWords = createWordFinder('merchants');
export const findItemWords = createWordFinder('items');
