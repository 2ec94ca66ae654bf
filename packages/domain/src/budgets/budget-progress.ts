import type { ChartPoint, TransactionReader } from '../analytics/chart-point';
import { calculatePercentage, calculateTotals } from '../analytics/totals';
import type { CalendarDate, CalendarMonth } from '../dates/calendar-date';
import { countPeriodDays, getMonthPeriod, isDateInPeriod, type Period } from '../dates/period';
import { toMinorUnits } from '../money/minor-units';
import { type Budget, type BudgetLevel, getBudgetLevel } from './budget';

type BudgetPace = {
  /** Includes today, on which money can still be spent. */
  remainingDayCount: number;
  /** Rounded down, so that spending it on each remaining day stays within the budget. */
  dailyAllowance: bigint;
  /** The position of today's midpoint in the month, from 0 to 1. */
  elapsedFraction: number;
};

/** Amounts are in home minor units. */
export type BudgetProgress = {
  budget: Budget;
  limit: bigint;
  spent: ChartPoint;
  /** Negative when the budget is exceeded. */
  remaining: bigint;
  /** 0 when refunds exceed expenses. */
  spentPercent: number;
  level: BudgetLevel;
  /** Null unless the month is the current one. */
  pace: BudgetPace | null;
};

/** Returns the expenses that count toward the budget of `categoryId`, or toward the overall budget for null. */
export function calculateBudgetSpending(
  reader: TransactionReader,
  categoryId: string | null,
  month: CalendarMonth,
): ChartPoint {
  const categoryIds = categoryId === null ? undefined : [categoryId];
  const filter: ChartPoint['filter'] = { ...getMonthPeriod(month), type: 'expense', categoryIds };
  return { amount: calculateTotals(reader.queryTransactions(filter)).expenses, filter };
}

function calculatePace(remaining: bigint, period: Period, today: CalendarDate): BudgetPace {
  const remainingDayCount = countPeriodDays({ from: today, to: period.to });
  return {
    remainingDayCount,
    dailyAllowance: remaining > 0n ? remaining / BigInt(remainingDayCount) : 0n,
    elapsedFraction: 1 - (remainingDayCount - 0.5) / countPeriodDays(period),
  };
}

export function calculateBudgetProgress(
  reader: TransactionReader,
  budget: Budget,
  month: CalendarMonth,
  today: CalendarDate,
): BudgetProgress {
  const period = getMonthPeriod(month);
  const limit = toMinorUnits(budget.monthlyAmount, budget.currency);
  const spent = calculateBudgetSpending(reader, budget.categoryId, month);
  const remaining = limit - spent.amount;
  return {
    budget,
    limit,
    spent,
    remaining,
    spentPercent: Math.max(calculatePercentage(spent.amount, limit) ?? 0, 0),
    level: getBudgetLevel(spent.amount, limit),
    pace: isDateInPeriod(today, period) ? calculatePace(remaining, period, today) : null,
  };
}
