import { memoize } from 'es-toolkit';
import { Info } from 'luxon';

import { CATEGORY_LEXICONS } from '../../lexicon/category';
import type { CategoryLexicon } from '../../lexicon/category/category-lexicon';
import { listKeywordEntries } from '../../lexicon/keyword-list';
import { createKeywordMatcher } from '../../lexicon/keyword-matcher';
import { type Language, SENTENCE_LEXICONS } from '../../lexicon/sentence';
import type { Role } from '../../lexicon/sentence/sentence-lexicon';
import { type CategoryHint, createToken, type Token } from './token';

type Meaning = { role?: Role; hint?: CategoryHint };
type Keyword = readonly [keyword: string, meaning: Meaning];

const REGULAR_SINGULAR_PATTERN = /[a-z]{3}[a-rt-z]$/;

function listCategoryKeywords(lexicon: CategoryLexicon | undefined): Keyword[] {
  return [lexicon?.merchants, lexicon?.items].flatMap((lists, index) =>
    listKeywordEntries(lists ?? {}).map(([keyword, key]): Keyword => [
      keyword,
      { hint: { key, isStrong: index === 0 } },
    ]),
  );
}

/** Returns the keywords of `language` in order of precedence: those of messages, those of documents, then plurals. */
export function listKeywordLayers(language: Language): Keyword[][] {
  const { roles, categories } = SENTENCE_LEXICONS[language];
  const monthName = Info.months('long', { locale: language })
    .filter((name) => /^\p{sc=Latin}/u.test(name))
    .join();
  const roleKeywords = listKeywordEntries({ ...roles, monthName }).map(([keyword, role]): Keyword => [
    keyword,
    { role },
  ]);
  const [messageKeywords, documentKeywords] = [
    listCategoryKeywords(categories),
    listCategoryKeywords(CATEGORY_LEXICONS[language]),
  ];
  const plurals = [...messageKeywords, ...documentKeywords]
    .filter(([keyword]) => REGULAR_SINGULAR_PATTERN.test(keyword))
    .map(([keyword, meaning]): Keyword => [`${keyword}s`, meaning]);
  return [[...roleKeywords, ...messageKeywords], documentKeywords, plurals];
}

/** English words are common in messages of every language. */
export function addEnglishFallback(language: Language): Language[] {
  return language === 'en' ? ['en'] : [language, 'en'];
}

const getMatcher = memoize((language: Language) =>
  createKeywordMatcher(
    addEnglishFallback(language)
      .flatMap(listKeywordLayers)
      .flatMap((keywords, layer) => keywords.map(([keyword, meaning]) => [keyword, { ...meaning, layer }] as const)),
  ),
);

/** Finds the known words and phrases of `text`. Only the first layer that has a keyword gives its meanings. */
export function findKeywords(text: string, language: Language): Token[] {
  return getMatcher(language)(text).map((match) => {
    const meanings = match.labels.filter(({ layer }) => layer === match.labels[0]?.layer);
    return createToken(text, match, {
      roles: meanings.flatMap(({ role }) => role ?? []),
      hints: meanings.flatMap(({ hint }) => hint ?? []),
    });
  });
}
