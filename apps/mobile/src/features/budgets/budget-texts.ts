import { type BudgetProgress, getAbsoluteValue } from '@expense-tracker/domain';

import type { Formatters } from '../../ui/formatters';

type BudgetTexts = {
  /** "$50.00 left" or "$34.50 over". */
  balance: string;
  /** "$450.00 of $500.00". */
  usage: string;
  /** "$6.25 a day for 8 days". Null outside the current month. */
  pace: string | null;
};

export function describeBudget(
  { formatCount, formatMoney }: Formatters,
  { budget, limit, spent, remaining, pace }: BudgetProgress,
): BudgetTexts {
  const formatAmount = (minorUnits: bigint): string => formatMoney(minorUnits, budget.currency);

  function describePace(): string | null {
    if (!pace) {
      return null;
    }
    const dayCountText = formatCount(pace.remainingDayCount, 'day');
    if (pace.dailyAllowance === 0n) {
      return `${dayCountText} to go`;
    }
    const allowance = formatAmount(pace.dailyAllowance);
    return pace.remainingDayCount === 1 ? `${allowance} for today` : `${allowance} a day for ${dayCountText}`;
  }

  return {
    balance: `${formatAmount(getAbsoluteValue(remaining))} ${remaining < 0n ? 'over' : 'left'}`,
    usage: `${formatAmount(spent.amount)} of ${formatAmount(limit)}`,
    pace: describePace(),
  };
}
