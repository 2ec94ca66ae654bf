import { getAbsoluteValue } from '@expense-tracker/domain';

import type { AmountCell } from '../formats/amount-cell';
import { countMatches } from '../majority';
import { type Entry, sumEntries } from './entry';
import { toCellMinorUnits } from './parse-rows';

/** The entries between two printed balances, and the amount by which the user's money changed over them. */
export type BalanceStep = { entries: Entry[]; change: bigint };

/** Returns a balance as the user's money. On an account that `showsDebt`, an unmarked balance is owed. */
export function toSignedBalance(cell: AmountCell, currency: string, showsDebt: boolean): bigint {
  const isNegative = cell.marker ? cell.marker === 'out' : (cell.sign === '-') !== showsDebt;
  return toCellMinorUnits(cell, currency) * (isNegative ? -1n : 1n);
}

/** `entries` are those of one account, oldest first. The first step needs `openingBalance`. */
export function listBalanceSteps(entries: Entry[], showsDebt: boolean, openingBalance?: bigint): BalanceStep[] {
  const steps: BalanceStep[] = [];
  let previousBalance = openingBalance;
  let stepEntries: Entry[] = [];
  for (const entry of entries) {
    stepEntries.push(entry);
    if (entry.balance) {
      const balance = toSignedBalance(entry.balance, entry.currency, showsDebt);
      if (previousBalance !== undefined) {
        steps.push({ entries: stepEntries, change: balance - previousBalance });
      }
      previousBalance = balance;
      stepEntries = [];
    }
  }
  return steps;
}

export function isBalanced({ entries, change }: BalanceStep): boolean {
  return sumEntries(entries) === change;
}

/** Returns the entries of one account oldest first. The balances tell their order, since many rows share a date. */
export function sortChronologically(entries: Entry[]): Entry[] {
  const scoreOrder = (ordered: Entry[]): number => {
    const steps = listBalanceSteps(ordered, false);
    const matchCount = countMatches(
      steps,
      (step) => getAbsoluteValue(sumEntries(step.entries)) === getAbsoluteValue(step.change),
    );
    return 2 * matchCount + countMatches(steps, isBalanced);
  };
  const reversed = entries.toReversed();
  return scoreOrder(reversed) > scoreOrder(entries) ? reversed : entries;
}
