import { getAbsoluteValue, type SpendingChange } from '@expense-tracker/domain';

import type { Formatters } from '../../ui/formatters';

// Outside this range a percentage says less than the amount does: "0%", "↑ 48,200%", or "↓ 166%" after a refund.
const MIN_SHOWN_PERCENT = 1;
const MAX_SHOWN_INCREASE_PERCENT = 999;
const MAX_SHOWN_DECREASE_PERCENT = 100;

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
  const maxPercent = difference > 0n ? MAX_SHOWN_INCREASE_PERCENT : MAX_SHOWN_DECREASE_PERCENT;
  const isPercentShown = percent >= MIN_SHOWN_PERCENT && percent <= maxPercent;
  return `${arrow} ${isPercentShown ? formatPercent(percent) : formatMoney(getAbsoluteValue(difference), currency)}`;
}
