import {
  addDays,
  type AggregateTotals,
  type AssistantAggregates,
  type AssistantContext,
  calculateEffectiveTaxRate,
  calculateSavingsRate,
  countPeriodDays,
  getWeekday,
  type PeriodTotals,
  type QueryFilter,
  type TimeUnit,
  toDateTime,
  toMinorUnits,
} from '@expense-tracker/domain';
import Big from 'big.js';
import { range } from 'es-toolkit';

import { formatAmount, formatNumber, formatPercent } from './wording';

/** The value of a metric: minor units for money, otherwise a count or a percentage. */
export type Measurement = { value: Big; text: string };

export const EMPTY_TOTALS: AggregateTotals = { count: 0, income: '0', expenses: '0', incomeTax: '0', expenseTax: '0' };

const DAYS_PER_WEEK = 7;
// Three trailing months that include February can measure 3.1 months, which must not count as four.
const UNIT_TOLERANCE = 0.15;

export function toPeriodTotals(totals: AggregateTotals, { homeCurrency }: AssistantContext): PeriodTotals {
  const [income, expenses] = [toMinorUnits(totals.income, homeCurrency), toMinorUnits(totals.expenses, homeCurrency)];
  return { income, expenses, net: income - expenses, expenseTax: toMinorUnits(totals.expenseTax, homeCurrency) };
}

/** Returns the sum of the filter's type. A sum of refunds alone is positive. */
export function getTotalAmount(totals: AggregateTotals, filter: QueryFilter, context: AssistantContext): bigint {
  const { income, expenses } = toPeriodTotals(totals, context);
  const amount = filter.type === 'income' ? income : expenses;
  return filter.isRefund ? -amount : amount;
}

/** Counts the units of the filter's period up to today. A month, quarter or year that has begun counts as one. */
export function countUnits(filter: QueryFilter, unit: TimeUnit, { today, firstDate }: AssistantContext): number {
  const from = filter.from ?? firstDate ?? today;
  const to = filter.to !== undefined && filter.to < today ? filter.to : today;
  const dayCount = Math.max(countPeriodDays({ from, to }), 1);
  if (unit === 'day') {
    const weekdays = range(dayCount).map((offset) => ((getWeekday(from) - 1 + offset) % DAYS_PER_WEEK) + 1);
    return Math.max(weekdays.filter((weekday) => filter.weekdays?.includes(weekday) ?? true).length, 1);
  }
  const length = toDateTime(addDays(to, 1)).diff(toDateTime(from), unit).get(unit);
  return Math.max(
    unit === 'week' ? length : Math.ceil(toDateTime(from).day === 1 ? length : length - UNIT_TOLERANCE),
    1,
  );
}

export function formatValue(value: Big, { query, context }: AssistantAggregates): string {
  if (query.metric === 'count') {
    return formatNumber(value.toNumber(), context);
  }
  const isRate = query.metric === 'savingsRate' || query.metric === 'taxRate';
  return isRate ? formatPercent(value.toNumber(), context) : formatAmount(BigInt(value.toFixed(0)), context);
}

function calculateValue(
  totals: AggregateTotals,
  filter: QueryFilter,
  { query, context }: AssistantAggregates,
): bigint | number | null {
  switch (query.metric) {
    case 'count':
      return totals.count;
    case 'net':
      return toPeriodTotals(totals, context).net;
    case 'savingsRate':
      return calculateSavingsRate(toPeriodTotals(totals, context));
    case 'taxRate':
      return calculateEffectiveTaxRate(toPeriodTotals(totals, context));
    case 'tax':
      return toMinorUnits(filter.type === 'income' ? totals.incomeTax : totals.expenseTax, context.homeCurrency);
    default:
      return getTotalAmount(totals, filter, context);
  }
}

/** Applies the query's metric to the `totals` of `filter`. Returns null where that would divide by zero. */
export function measureTotals(
  totals: AggregateTotals,
  filter: QueryFilter,
  aggregates: AssistantAggregates,
): Measurement | null {
  const { metric, averageUnit } = aggregates.query;
  const dividend = calculateValue(totals, filter, aggregates);
  const unitCount = averageUnit ? countUnits(filter, averageUnit, aggregates.context) : 1;
  const divisor = metric === 'average' ? totals.count : unitCount;
  if (dividend === null || divisor === 0) {
    return null;
  }
  const value = new Big(dividend.toString()).div(divisor);
  return { value, text: formatValue(value, aggregates) };
}
