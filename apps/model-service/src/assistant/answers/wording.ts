import {
  type AssistantContext,
  type CalendarDate,
  formatMoney,
  MINUS_SIGN,
  type Period,
  type TimeUnit,
  toDateTime,
} from '@expense-tracker/domain';

import { findPeriodUnit } from '../periods/named-period';

export function joinWords(words: readonly string[], type: 'conjunction' | 'disjunction' = 'conjunction'): string {
  return new Intl.ListFormat('en-GB', { type }).format(words);
}

export function formatAmount(minorUnits: bigint, { homeCurrency, locale }: AssistantContext): string {
  return formatMoney(minorUnits, homeCurrency, { locale });
}

export function formatNumber(value: number, { locale }: AssistantContext): string {
  return value.toLocaleString(locale, { maximumFractionDigits: 1, numberingSystem: 'latn' }).replace('-', MINUS_SIGN);
}

export function formatPercent(percent: number, context: AssistantContext): string {
  return `${formatNumber(percent, context)}%`;
}

export function formatCount(count: number, singular: string, context: AssistantContext): string {
  return `${formatNumber(count, context)} ${singular}${count === 1 ? '' : 's'}`;
}

export function formatDateAs(date: CalendarDate, luxonFormat: string): string {
  return toDateTime(date).toFormat(luxonFormat, { locale: 'en-US' });
}

/** Answers are English, so the locale decides only the order of day and month. */
export function formatDay(date: CalendarDate, { locale }: AssistantContext): string {
  return formatDateAs(date, locale === 'en-US' ? 'MMM d' : 'd MMM');
}

export function formatDate(date: CalendarDate, { locale }: AssistantContext): string {
  return formatDateAs(date, locale === 'en-US' ? 'MMM d, yyyy' : 'd MMM yyyy');
}

/** "March 2026", "Q1 2026", "2026", "the week of 2 Mar 2026" or "5 Mar 2026", for the unit that starts on `from`. */
export function formatUnitName(from: CalendarDate, unit: TimeUnit, context: AssistantContext): string {
  switch (unit) {
    case 'day':
      return formatDate(from, context);
    case 'week':
      return `the week of ${formatDate(from, context)}`;
    case 'month':
      return formatDateAs(from, 'MMMM yyyy');
    case 'quarter':
      return formatDateAs(from, "'Q'q yyyy");
    case 'year':
      return formatDateAs(from, 'yyyy');
  }
}

/** Names a period with its preposition: "in March 2026". */
export function describePeriod({ from, to }: Partial<Period>, context: AssistantContext): string {
  if (from === undefined) {
    return to === undefined ? 'in your whole history' : `up to ${formatDate(to, context)}`;
  }
  if (to === undefined) {
    return `since ${formatDate(from, context)}`;
  }
  const unit = findPeriodUnit({ from, to });
  if (unit !== undefined && unit !== 'week') {
    return `${unit === 'day' ? 'on' : 'in'} ${formatUnitName(from, unit, context)}`;
  }
  const isOneYear = toDateTime(from).hasSame(toDateTime(to), 'year');
  return `from ${isOneYear ? formatDay(from, context) : formatDate(from, context)} to ${formatDate(to, context)}`;
}
