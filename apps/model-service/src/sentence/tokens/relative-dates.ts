import { addDays, type CalendarDate, toDateTime } from '@expense-tracker/domain';

import { WEEKDAYS } from '../../lexicon/sentence/sentence-lexicon';
import { CONFIDENCE, hasRole, isContentWord, mergeTokens, type Token, type TokenMerge } from './token';

/** Reads the tokens at the start of `tokens`. */
type DateRule = (tokens: Token[], today: CalendarDate) => TokenMerge | null;

const MAX_RULE_LENGTH = 3;
const MAX_COUNT = 999;
const DAYS_PER_WEEK = 7;
const DAY_OFFSETS = [
  ['today', 0],
  ['yesterday', -1],
  ['dayBeforeYesterday', -2],
  ['tomorrow', 1],
] as const;
const UNITS = ['day', 'week', 'month'] as const;

function createMerge(length: number, value: CalendarDate, confidence = CONFIDENCE.stated): TokenMerge {
  return { length, fields: { date: { value, confidence } } };
}

function getCount(token: Token | undefined): number | null {
  if (!token?.number) {
    return hasRole(token, 'article') ? 1 : null;
  }
  const { value, currencies, hasFraction } = token.number;
  return currencies || hasFraction || value.gt(MAX_COUNT) ? null : value.toNumber();
}

/** Returns 1 for Monday to 7 for Sunday, and 0 for any other token. */
function getWeekday(token: Token | undefined): number {
  return WEEKDAYS.findIndex((weekday) => hasRole(token, weekday)) + 1;
}

// "yesterday"
const readNamedDay: DateRule = ([token], today) => {
  const [, offset] = DAY_OFFSETS.find(([role]) => hasRole(token, role)) ?? [];
  if (offset === undefined) {
    return null;
  }
  return createMerge(1, addDays(today, offset), offset > 0 ? CONFIDENCE.uncertain : CONFIDENCE.stated);
};

// "3 days ago", "hace 3 días"
const readElapsedTime: DateRule = (tokens, today) => {
  const [countToken, unitToken, agoToken] = hasRole(tokens[0], 'ago') ? [tokens[1], tokens[2], tokens[0]] : tokens;
  const count = getCount(countToken);
  const unit = UNITS.find((role) => hasRole(unitToken, role));
  if (count === null || !unit || !hasRole(agoToken, 'ago')) {
    return null;
  }
  return createMerge(
    3,
    toDateTime(today)
      .minus({ [unit]: count })
      .toISODate(),
  );
};

// "Friday last week", "last week Friday"
const readPreviousWeekday: DateRule = ([first, second], today) => {
  const weekday = getWeekday(first) || getWeekday(second);
  if (weekday === 0 || ![first, second].some((token) => hasRole(token, 'previousWeek'))) {
    return null;
  }
  return createMerge(2, addDays(today, weekday - toDateTime(today).weekday - DAYS_PER_WEEK));
};

// "Friday" can be today; "last Friday" and "vendredi dernier" cannot.
const readWeekday: DateRule = ([first, second], today) => {
  const weekday = getWeekday(hasRole(first, 'previous') ? second : first);
  if (weekday === 0) {
    return null;
  }
  const isPrevious = hasRole(first, 'previous') || hasRole(second, 'previous');
  const dayCount = (toDateTime(today).weekday - weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return isPrevious
    ? createMerge(2, addDays(today, -(dayCount || DAYS_PER_WEEK)))
    : createMerge(1, addDays(today, -dayCount));
};

// "last week", "last month"
const readPreviousPeriod: DateRule = ([token], today) => {
  if (!hasRole(token, 'previousWeek', 'previousMonth') || hasRole(token, 'stopWord')) {
    return null;
  }
  const duration = hasRole(token, 'previousWeek') ? { weeks: 1 } : { months: 1 };
  return createMerge(1, toDateTime(today).minus(duration).toISODate(), CONFIDENCE.uncertain);
};

// "on the 14th", "le 14", "14号"; but not "30th birthday"
const readDayOfMonth: DateRule = (tokens, today) => {
  const hasPrefix = hasRole(tokens[0], 'dayPrefix');
  const [dayToken, suffix, next] = hasPrefix ? tokens.slice(1) : tokens;
  const hasSuffix = hasRole(suffix, 'daySuffix') && suffix?.start === dayToken?.end;
  const isOrdinal = hasRole(suffix, 'unit') && isContentWord(next);
  const day = dayToken?.number ? getCount(dayToken) : null;
  if (day === null || !(hasPrefix || (hasSuffix && !isOrdinal))) {
    return null;
  }
  const dates = [0, 1, 2].map((months) => toDateTime(today).minus({ months }).set({ day }));
  const date = dates.find((candidate) => candidate.day === day && candidate.toISODate() <= today);
  return date ? createMerge(1 + Number(hasPrefix) + Number(hasSuffix), date.toISODate()) : null;
};

const RULES = [readNamedDay, readElapsedTime, readPreviousWeekday, readWeekday, readPreviousPeriod, readDayOfMonth];

/** Replaces each phrase that gives a date relative to `today` with a date token. */
export function mergeRelativeDates(text: string, tokens: readonly Token[], today: CalendarDate): Token[] {
  return mergeTokens(text, tokens, (index) => {
    const nextTokens = tokens.slice(index, index + MAX_RULE_LENGTH);
    return RULES.map((readDate) => readDate(nextTokens, today)).find((merge) => merge !== null) ?? null;
  });
}
