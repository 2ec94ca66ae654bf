import { type ExtractionContext, normalizeDigits } from '@expense-tracker/domain';
import Big from 'big.js';

import type { Language } from '../../lexicon/sentence';
import { maskSpans } from '../../readers/text-span';
import { findMoney } from '../numbers/find-money';
import { mergeFractions } from '../numbers/merge-fractions';
import { findKnownNames } from './known-names';
import { mergeRelativeDates } from './relative-dates';
import { createToken, MASK, type Token } from './token';
import { findSpans, findSymbols, findWords } from './words';
import { findWrittenDates } from './written-dates';

// "#552" is a branch or invoice number, not a tag.
const TAG_PATTERN = /(?<![\p{sc=Latin}\d])#(?=[\d_-]*\p{L})[\p{L}\p{M}\d_-]+/gu;
// "HK $ 20"
const SPACED_DOLLAR_PATTERN = /(?<=(?<![\p{L}/])(?:c|ca|au|nz|hk|nt|r)) (?=\$)/giu;
const PERCENTAGE_PATTERN = /(?<![\d.,])\d{1,3}(?:[.,]\d{1,3})? ?%/g;

/** Folds full-width characters and other scripts' digits. A full-width comma separates, unless it groups digits. */
export function normalizeMessage(message: string): string {
  return normalizeDigits(message.replace(/，(?!\p{Nd}{3})/gu, '、').normalize('NFKC')).replace(
    SPACED_DOLLAR_PATTERN,
    '',
  );
}

function findTags(text: string): Token[] {
  return findSpans(text, TAG_PATTERN).map((span) =>
    createToken(text, span, { tagName: text.slice(span.start + 1, span.end) }),
  );
}

function findPercentages(text: string): Token[] {
  return findSpans(text, PERCENTAGE_PATTERN).map((span) => {
    const digits = text.slice(span.start, span.end - 1).trim();
    return createToken(text, span, { percentage: new Big(digits.replace(',', '.')) });
  });
}

function sortTokens(tokens: Token[]): Token[] {
  return tokens.toSorted((first, second) => first.start - second.start);
}

/** Splits the result of `normalizeMessage` into tokens that do not overlap, from left to right. */
export function tokenizeMessage(text: string, language: Language, context: ExtractionContext): Token[] {
  // Each finder receives the text without the matches of the earlier ones.
  const finders: ((remainingText: string) => Token[])[] = [
    findTags,
    (remainingText) => findKnownNames(remainingText, language, context.merchants),
    findPercentages,
    (remainingText) => findWrittenDates(remainingText, language, context),
    (remainingText) => findMoney(remainingText, language, context.homeCurrency),
    findSymbols,
  ];
  let values: Token[] = [];
  for (const findTokens of finders) {
    values = sortTokens([...values, ...findTokens(maskSpans(text, values, MASK))]);
  }
  const gapStarts = [0, ...values.map(({ end }) => end)];
  const words = gapStarts.flatMap((start, index) =>
    findWords(text, { start, end: values[index]?.start ?? text.length }, language),
  );
  return mergeFractions(text, mergeRelativeDates(text, sortTokens([...values, ...words]), context.today));
}
