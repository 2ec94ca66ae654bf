import type { CalendarDate, CategoryKey } from '@expense-tracker/domain';
import type Big from 'big.js';

import type { Role } from '../../lexicon/sentence/sentence-lexicon';
import type { TextSpan } from '../../readers/text-span';

export type Scored<Value> = { value: Value; confidence: number };

export type NumberReading = {
  value: Big;
  /** The currencies that the adjacent symbol, code or name can mean. */
  currencies?: string[];
  hasFraction: boolean;
  isSpelledOut: boolean;
  /** True when the text has another plausible value: "1.250" in English, or "twelve fifty". */
  isAmbiguous: boolean;
};

/** A category that a word suggests. A strong hint nearly determines it: "lunch", but not "ticket". */
export type CategoryHint = { key: CategoryKey; isStrong: boolean };

export type KnownName = { name: string; isSaved: boolean; categoryKey?: CategoryKey };

/** A word, phrase, number, date, tag or punctuation mark. An unknown word has no roles, hints or optional fields. */
export type Token = TextSpan & {
  text: string;
  roles: readonly (Role | 'punctuation' | 'lineBreak')[];
  hints: readonly CategoryHint[];
  isMisspelled?: boolean;
  number?: NumberReading;
  /** Set by `classifyNumbers`. A number without a usage, such as a time or a balance, is ignored. */
  usage?: 'price' | 'tax' | 'surcharge' | 'count';
  percentage?: Big;
  date?: Scored<CalendarDate>;
  tagName?: string;
  knownName?: KnownName;
};

/** Replaces `length` tokens with one that has `fields`. */
export type TokenMerge = { length: number; fields: Partial<Token> };

export const CONFIDENCE = { stated: 0.95, inferred: 0.85, uncertain: 0.6 };

/** Replaces text that is already tokenized. Unlike a space, it keeps the text on its two sides apart. */
export const MASK = '\ufffc';

export function createToken(text: string, { start, end }: TextSpan, fields: Partial<Token> = {}): Token {
  return { start, end, text: text.slice(start, end), roles: [], hints: [], ...fields };
}

export function hasRole(token: Token | undefined, ...roles: Token['roles']): boolean {
  return token !== undefined && roles.some((role) => token.roles.includes(role));
}

/** True when a correctly spelled word of `tokens` has one of `roles`. */
export function includesRole(tokens: readonly Token[], ...roles: Token['roles']): boolean {
  return tokens.some((token) => hasRole(token, ...roles) && !token.isMisspelled);
}

/** True for a whole number without a currency, which is the only kind that can be something other than money. */
export function isBareNumber({ number }: Token): boolean {
  return number !== undefined && !number.currencies && !number.hasFraction;
}

export function isWord(token: Token | undefined): boolean {
  if (!token || hasRole(token, 'punctuation')) {
    return false;
  }
  return !token.number && !token.percentage && !token.date && !token.tagName;
}

/** True for a known merchant and for a word that suggests a category. */
export function isTopic(token: Token | undefined): boolean {
  return token !== undefined && (token.hints.length > 0 || token.knownName !== undefined);
}

export function isJourneyWord({ hints, knownName }: Token): boolean {
  const key = knownName?.categoryKey ?? hints[0]?.key;
  return key === 'transport' || key === 'travel';
}

/** True for a word that can describe a purchase, as opposed to a function word. */
export function isContentWord(token: Token | undefined): boolean {
  return isTopic(token) || (isWord(token) && token?.roles.length === 0);
}

export function isPreposition(token: Token | undefined): boolean {
  return hasRole(token, 'venue', 'source', 'destination', 'location', 'companion', 'purpose', 'platform');
}

export function isSeparator(token: Token | undefined): boolean {
  return hasRole(token, 'punctuation', 'conjunction', 'plus');
}

/** Returns the token before `index`, skipping one article: "at" for "pharmacy" in "at the pharmacy". */
export function getGovernor(tokens: readonly Token[], index: number): Token | undefined {
  const previous = tokens[index - 1];
  return hasRole(previous, 'article') && !isPreposition(previous) ? tokens[index - 2] : previous;
}

/** Applies `findMerge` at each index from left to right. */
export function mergeTokens(
  text: string,
  tokens: readonly Token[],
  findMerge: (index: number) => TokenMerge | null,
): Token[] {
  const merged: Token[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index === nextIndex) {
      const merge = findMerge(index);
      nextIndex += merge?.length ?? 1;
      const end = tokens[nextIndex - 1]?.end ?? token.end;
      merged.push(merge ? createToken(text, { start: token.start, end }, merge.fields) : token);
    }
  }
  return merged;
}
