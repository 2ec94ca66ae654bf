import { type AssistantContext, isTimeUnit, type TimeUnit, WEEKDAY_NAMES } from '@expense-tracker/domain';
import { invariant } from 'es-toolkit';
import { type DateTime, Info } from 'luxon';

import { findMoney } from '../../sentence/numbers/find-money';
import type { NamedPeriod } from './named-period';

/** One way to name a period. `groups` are the capture groups of `pattern`. */
export type PeriodFormat = {
  pattern: string;
  readPeriod: (groups: (string | undefined)[], today: DateTime, context: AssistantContext) => NamedPeriod | null;
};

export const MONTH_NAMES = Info.months('long', { locale: 'en' }).map((name) => name.toLowerCase());

// Parts of patterns. None has a capture group.
export const MONTH = `(?:${[...MONTH_NAMES, 'sept', ...MONTH_NAMES.map((name) => name.slice(0, 3))].join('|')})`;
export const WEEKDAY = `(?:${WEEKDAY_NAMES.join('|').toLowerCase()})`;
export const UNIT = '(?:day|week|month|quarter|year)';
const DIGIT_WORD = '(?:one|two|three|four|five|six|seven|eight|nine)';
const NUMBER_WORD = `(?:(?:twen|thir|for|fif|six|seven|eigh|nine)ty(?: ${DIGIT_WORD})?|[a-z]{3,5}teen|ten|eleven|twelve|${DIGIT_WORD})`;
export const COUNT = String.raw`(?:\d{1,4}|${NUMBER_WORD}|(?:a )?couple(?: of)?|(?:a )?few|an?)`;

const PERIOD_WORD_PATTERN = new RegExp(
  String.raw`^(?:${MONTH}|${WEEKDAY}s?|weekends?|today|yesterday|q[1-4]|\p{Sc}?[\d.,]+)$`,
  'u',
);

export function isPeriodWord(word: string): boolean {
  return PERIOD_WORD_PATTERN.test(word);
}

export function parseCount(text = 'a'): number {
  if (text.includes('couple')) {
    return 2;
  }
  return text.includes('few') ? 3 : (findMoney(text, 'en', 'USD')[0]?.number?.value.toNumber() ?? 1);
}

export function parseUnit(text: string | undefined): TimeUnit {
  invariant(isTimeUnit(text), 'text must be a match of UNIT');
  return text;
}

/** Returns 1 for January. */
export function parseMonth(text = ''): number {
  return MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;
}

/** Returns 1 for Monday. */
export function parseWeekday(text: string | undefined): number {
  return WEEKDAY_NAMES.findIndex((name) => name.toLowerCase() === text) + 1;
}
