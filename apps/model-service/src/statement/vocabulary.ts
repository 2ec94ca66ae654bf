import { listKeywordEntries, splitKeywords } from '../lexicon/keyword-list';
import { createKeywordMatcher } from '../lexicon/keyword-matcher';
import { STATEMENT_LEXICONS } from '../lexicon/statement';
import type { PhraseLabel, TitleLabel } from '../lexicon/statement/statement-lexicon';
import { findCurrencies } from '../readers/currencies';
import { countLetters, maskSpans } from '../readers/text-span';
import type { Direction } from './statement-document';

export type Title = {
  labels: Set<TitleLabel>;
  /** True when one keyword is the whole title, apart from a currency: "Amount (EUR)", but not "Amount type". */
  isExact: boolean;
};

const LEXICONS = Object.values(STATEMENT_LEXICONS);

export const findTitleWords = createKeywordMatcher(LEXICONS.flatMap(({ titles }) => listKeywordEntries(titles)));
export const findPhrases = createKeywordMatcher(LEXICONS.flatMap(({ phrases }) => listKeywordEntries(phrases)));
export const findPrefixes = createKeywordMatcher(
  LEXICONS.flatMap(({ prefixes }) => splitKeywords(prefixes).map((prefix) => [prefix, 'prefix'] as const)),
);

/** Finds column titles and balance labels, each labelled with the BCP 47 tags of its languages. */
export const findLabelLanguages = createKeywordMatcher(
  Object.entries(STATEMENT_LEXICONS).flatMap(([language, { titles, phrases }]) => {
    const keywordLists = [...Object.values(titles), phrases.opening, phrases.closing];
    return splitKeywords(keywordLists.join(',')).map((keyword) => [keyword, language] as const);
  }),
);

export function readTitle(text: string): Title {
  const words = text
    .replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' ')
    // "In" means money in only as the last word: "Amount in" does, "Amount in EUR" does not.
    .replace(/(?<!paid|money)[ _]in[ _](?=[\p{L}\p{Sc}])/giu, ' ');
  const titleWords = maskSpans(
    words,
    findCurrencies(words).filter(({ kind }) => kind !== 'name'),
  );
  const matches = findTitleWords(titleWords);
  const labels = new Set(matches.flatMap((match) => match.labels));
  if (text.includes('#') && !labels.has('tags')) {
    labels.add('identifier');
  }
  const otherWords = maskSpans(titleWords, matches).replace(/[(（].{0,6}[)）]/, '');
  return { labels, isExact: matches.length === 1 && countLetters(otherWords) === 0 };
}

export function hasLabel({ labels }: Title, ...candidates: TitleLabel[]): boolean {
  return candidates.some((label) => labels.has(label));
}

export function isDateTitle(title: Title): boolean {
  return hasLabel(title, 'date', 'transactionDate', 'valueDate');
}

export function isMoneyTitle(title: Title): boolean {
  return hasLabel(title, 'amount', 'debit', 'credit', 'payment', 'balance', 'net');
}

/** Returns the direction that a title, a heading or a type cell names, or null when it names none or both. */
export function getTitleDirection({ labels }: Title): Direction | null {
  if (labels.has('debit') === labels.has('credit')) {
    return null;
  }
  return labels.has('debit') ? 'out' : 'in';
}

export function listPhraseLabels(text: string): Set<PhraseLabel> {
  return new Set(findPhrases(text).flatMap(({ labels }) => labels));
}
