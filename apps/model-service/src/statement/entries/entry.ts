import type { Charge } from '@expense-tracker/domain';

import type { AmountCell } from '../formats/amount-cell';
import type { Direction } from '../statement-document';
import type { TransactionRow } from '../table/transaction-rows';

/** A row with its numbers read. Amounts are unsigned minor units of `currency`. */
export type ParsedRow = TransactionRow & {
  currency: string;
  /** Null when no currency was detected, so that `currency` is the home currency. */
  currencyConfidence: number | null;
  /** Null when the cell cannot be read. */
  amount: bigint | null;
  amountConfidence: number;
  sign: AmountCell['sign'];
  /** The direction that the amount's column, its marker or a type cell names, before the sign is applied. */
  labelledDirection: Direction | null;
  balance: AmountCell | null;
  fee: bigint;
  tax: bigint | null;
  charge: Charge | null;
  isPending: boolean;
};

/** A transaction whose direction is decided. */
export type Entry = ParsedRow & { direction: Direction; directionConfidence: number; isFee?: boolean };

/** Returns the effect on the account in minor units: positive for money in. */
function getSignedAmount({ amount, direction }: Entry): bigint {
  return (amount ?? 0n) * (direction === 'in' ? 1n : -1n);
}

export function sumEntries(entries: Entry[]): bigint {
  return entries.reduce((sum, entry) => sum + getSignedAmount(entry), 0n);
}
