import type { KnownMerchant } from '@expense-tracker/domain';
import { memoize } from 'es-toolkit';

import { findBrands } from '../../category/brands';
import { listKeywordEntries } from '../../lexicon/keyword-list';
import { createKeywordMatcher } from '../../lexicon/keyword-matcher';
import { type Language, SENTENCE_LEXICONS } from '../../lexicon/sentence';
import { maskSpans, type TextSpan } from '../../readers/text-span';
import { createToken, type KnownName, type Token } from './token';
import { addEnglishFallback, findKeywords } from './vocabulary';

const DIGIT_PATTERN = /\d/;

const getBrandAliasMatcher = memoize((language: Language) => {
  const brands = addEnglishFallback(language).flatMap((tag) => listKeywordEntries(SENTENCE_LEXICONS[tag].brands ?? {}));
  return createKeywordMatcher(brands.map(([name, categoryKey]) => [name, { name, categoryKey, isSaved: false }]));
});

/** The matcher ignores spaces and punctuation, so it also finds "Grab" in "gr ab" and "O2" in "o 2.50". */
function isSpelledAsName(text: string, token: Token): boolean {
  const countParts = (name: string): number => name.split(/[\s.,-]+/).length;
  const cutsNumber = /^\d[.,]\d/.test(text.slice(token.end - 1, token.end + 2));
  const isShort = token.text.length < 'air bnb'.length;
  const hasExtraParts = countParts(token.text) > countParts(token.knownName?.name ?? '');
  return /\p{L}/u.test(token.text) && !cutsNumber && !(isShort && hasExtraParts);
}

function keepLongest(tokens: Token[]): Token[] {
  const kept: Token[] = [];
  for (const token of tokens.toSorted((first, second) => first.start - second.start || second.end - first.end)) {
    if (token.start >= (kept.at(-1)?.end ?? 0)) {
      kept.push(token);
    }
  }
  return kept;
}

/** Finds the user's merchants, well-known brands, and the shop names whose digits must not be read as an amount. */
export function findKnownNames(text: string, language: Language, merchants: readonly KnownMerchant[]): Token[] {
  const createName = (span: TextSpan, knownName: KnownName | undefined): Token =>
    createToken(text, span, { knownName });
  const findSavedNames = createKeywordMatcher(merchants.map(({ name }) => [name, { name, isSaved: true }]));
  const brands = findBrands(text).filter(
    ({ name, isWellKnown }) =>
      isWellKnown || (DIGIT_PATTERN.test(name) && /\p{L}{4}/u.test(name) && findKeywords(name, language).length === 0),
  );
  const candidates = [
    ...findSavedNames(text).map((match) => createName(match, match.labels[0])),
    ...brands.map((brand) =>
      createName(brand, { name: brand.name, categoryKey: brand.categoryKeys[0], isSaved: false }),
    ),
    ...getBrandAliasMatcher(language)(text).map((match) => createName(match, match.labels[0])),
  ].filter((token) => isSpelledAsName(text, token));
  // A longer phrase hides a brand: "grab a coffee".
  const names = keepLongest([...candidates, ...findKeywords(text, language)]).filter(({ knownName }) => knownName);
  const hasOtherNumber = DIGIT_PATTERN.test(maskSpans(text, names));
  return hasOtherNumber ? names : names.filter((token) => !DIGIT_PATTERN.test(token.text.slice(-1)));
}
