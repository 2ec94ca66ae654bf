import Big from 'big.js';

import type { CalendarDate, CalendarMonth } from '../dates/calendar-date';
import { getMonthPeriod } from '../dates/period';
import { toMinorUnits } from '../money/minor-units';
import { convertAtLatestRate } from '../rates/conversion';
import type { RateSnapshot } from '../rates/rate-snapshot';
import type { TransactionType } from '../transactions/transaction';
import type { RecurringRule } from './recurring-rule';
import { type Frequency, listOccurrenceDates, skipDatesBefore } from './schedule';

/** `homeMinorUnits` is the amount of one occurrence at the latest rate; negative for a refund. */
export type ConvertedRule = RecurringRule & { homeMinorUnits: bigint };

export type UpcomingOccurrence = { rule: ConvertedRule; date: CalendarDate };

const MONTHS_PER_YEAR = 12;
const OCCURRENCES_PER_YEAR: Record<Frequency, bigint> = { weekly: 52n, monthly: 12n, quarterly: 4n, yearly: 1n };

export function convertRule(rule: RecurringRule, homeCurrency: string, latestSnapshot: RateSnapshot): ConvertedRule {
  const minorUnits = toMinorUnits(convertAtLatestRate(rule, homeCurrency, latestSnapshot), homeCurrency);
  return { ...rule, homeMinorUnits: rule.isRefund ? -minorUnits : minorUnits };
}

/** Returns a twelfth of the yearly sum of the active rules of `type`, in home minor units. */
export function calculateMonthlyTotal(rules: readonly ConvertedRule[], type: TransactionType): bigint {
  const yearlyTotal = rules
    .filter((rule) => rule.type === type && !rule.isPaused)
    .reduce((sum, { homeMinorUnits, frequency }) => sum + homeMinorUnits * OCCURRENCES_PER_YEAR[frequency], 0n);
  return BigInt(new Big(String(yearlyTotal)).div(MONTHS_PER_YEAR).toFixed(0, Big.roundHalfUp));
}

/** Lists the occurrences in `month` that have not been created, earliest first. */
export function listUpcomingOccurrences(rules: readonly ConvertedRule[], month: CalendarMonth): UpcomingOccurrence[] {
  const { from, to } = getMonthPeriod(month);
  return rules
    .filter(({ isPaused }) => !isPaused)
    .flatMap((rule) => listOccurrenceDates(skipDatesBefore(rule, from), to).map((date) => ({ rule, date })))
    .sort((left, right) => left.date.localeCompare(right.date));
}
