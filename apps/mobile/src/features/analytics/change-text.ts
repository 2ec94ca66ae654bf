import { getAbsoluteValue, type SpendingChange } from '@expense-tracker/domain';

import type { Formatters } from '../../ui/formatters';

// Outside this range a percentage says less than the amount does: "0%", or "48,200%".
const MIN_SHOWN_PERCENT = 1;
const MAX_SHOWN_PERCENT = 999;

/** "↑ 28%", "↓ $0.40" or "No change". */
export function formatChange(
  { formatMoney, formatPercent }: Formatters,
  { difference, percentChange }: Pick<SpendingChange, 'difference' | 'percentChange'>,
  currency: string,
): string {
  if (difference === 0n) {
    return 'No change';
  }
  const arrow = difference > 0n ? '↑' : '↓';
  const percent = Math.abs(percentChange ?? 0);
  const isPercentShown = percent >= MIN_SHOWN_PERCENT && percent <= MAX_SHOWN_PERCENT;
  return `${arrow} ${isPercentShown ? formatPercent(percent) : formatMoney(getAbsoluteValue(difference), currency)}`;
}
