import { createHash } from 'node:crypto';

import {
  addDays,
  addMonths,
  type CalendarDate,
  type DecimalString,
  getCurrency,
  getMonth,
  toDateTime,
  toDecimalString,
} from '@expense-tracker/domain';

import {
  type DailyPattern,
  DEMO_HOME_CURRENCY,
  type DemoPattern,
  HOME_PATTERNS,
  MONTHLY_PATTERNS,
  TRIPS,
} from './demo-patterns';

export type DemoEntry = DemoPattern & {
  date: CalendarDate;
  currency: string;
  amount: DecimalString;
  taxAmount: DecimalString | null;
};

const HISTORY_MONTH_COUNT = 14;

/** Maps `seed` to a number in [0, 1). The same date and merchant therefore always give the same entry. */
function hashToFraction(seed: string): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() / 2 ** 32;
}

function buildEntry(pattern: DemoPattern, date: CalendarDate): DemoEntry {
  const { currency = DEMO_HOME_CURRENCY, taxPercent } = pattern;
  const [minAmount, maxAmount] = pattern.amounts;
  const majorUnits = minAmount + (maxAmount - minAmount) * hashToFraction(`amount ${date} ${pattern.merchant}`);
  const minorUnits = Math.round(majorUnits * 10 ** getCurrency(currency).minorDigits);
  const formatAmount = (value: number): DecimalString => toDecimalString(BigInt(Math.round(value)), currency);
  const taxAmount = taxPercent === undefined ? null : formatAmount((minorUnits * taxPercent) / (100 + taxPercent));
  return { ...pattern, date, currency, amount: formatAmount(minorUnits), taxAmount };
}

function getDailyPatterns(date: CalendarDate, today: CalendarDate): DailyPattern[] {
  const { day } = toDateTime(date);
  const trip = TRIPS.find(
    ({ monthsAgo, firstDay, lastDay }) =>
      day >= firstDay && day <= lastDay && getMonth(date) === addMonths(getMonth(today), -monthsAgo),
  );
  return trip?.patterns ?? HOME_PATTERNS;
}

/** Generates the entries of the current month up to `today`, and of the 13 months before it. */
export function generateDemoHistory(today: CalendarDate): DemoEntry[] {
  const entries: DemoEntry[] = [];
  const firstDate = `${addMonths(getMonth(today), 1 - HISTORY_MONTH_COUNT)}-01`;
  for (let date = firstDate; date <= today; date = addDays(date, 1)) {
    const dayOfMonth = toDateTime(date).day;
    const monthlyPatterns = MONTHLY_PATTERNS.filter(({ day }) => day === dayOfMonth);
    const dailyPatterns = getDailyPatterns(date, today).filter(
      ({ probability }, index) => hashToFraction(`occurrence ${date} ${index}`) < probability,
    );
    entries.push(...[...monthlyPatterns, ...dailyPatterns].map((pattern) => buildEntry(pattern, date)));
  }
  return entries;
}
