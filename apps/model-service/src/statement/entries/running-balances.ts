import { getAbsoluteValue } from '@expense-tracker/domain';
import { minBy, range } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

import { CONFIDENCE } from '../confidence';
import type { AmountCell } from '../formats/amount-cell';
import { countMatches, isMajority } from '../majority';
import { reverseDirection } from '../statement-document';
import { type BalanceStep, isBalanced, listBalanceSteps, toSignedBalance } from './balance-steps';
import { type Entry, sumEntries } from './entry';

export type BalanceEvidence = {
  openings: AmountCell[];
  closings: AmountCell[];
  isCardStatement: boolean;
  isScanned: boolean;
};

/** What the balances prove about an entry. */
export type Correction = Partial<Entry> & { hasSeparateFee?: boolean };

/** Bounds the search for directions at 2^8 combinations for each step. */
const MAX_UNDECIDED_ENTRY_COUNT = 8;

function isDirectionStated({ directionConfidence }: Entry): boolean {
  return directionConfidence === CONFIDENCE.stated;
}

/** True when the balance rises with money out. Stated directions show it; otherwise the kind of statement does. */
export function detectDebtBalances(entries: Entry[], isCardStatement: boolean): boolean {
  const steps = listBalanceSteps(entries, false).filter((step) => step.entries.every(isDirectionStated));
  const debtCount = countMatches(steps, (step) => sumEntries(step.entries) === -step.change);
  const assetCount = countMatches(steps, isBalanced);
  return debtCount === assetCount
    ? isCardStatement && !isMajority(entries, ({ balance }) => balance?.sign === '-')
    : debtCount > assetCount;
}

/** Returns the fewest entries without a stated direction whose reversal balances `step`, or undefined when none do. */
function findReversals(step: BalanceStep): Entry[] | undefined {
  if (isBalanced(step)) {
    return [];
  }
  const undecided = step.entries.filter((entry) => !isDirectionStated(entry));
  const subsets =
    undecided.length > MAX_UNDECIDED_ENTRY_COUNT
      ? undecided.map((entry) => [entry])
      : range(2 ** undecided.length).map((bits) => undecided.filter((_, index) => (bits >> index) & 1));
  const excess = sumEntries(step.entries) - step.change;
  return minBy(
    subsets.filter((subset) => 2n * sumEntries(subset) === excess),
    (subset) => subset.length,
  );
}

/** Explains a step of one entry that does not balance: a fee on top, an unreadable amount, or one misread digit. */
function explainDifference(entry: Entry, change: bigint, trustsBalances: boolean): Correction | null {
  if (entry.fee > 0n && sumEntries([entry]) - entry.fee === change) {
    return { hasSeparateFee: true };
  }
  const amount = getAbsoluteValue(change);
  const isRecoverable =
    entry.amount === null || (trustsBalances && distance(String(entry.amount), String(amount)) <= 2);
  return isRecoverable && amount > 0n
    ? { amount, amountConfidence: CONFIDENCE.uncertain, direction: change > 0n ? 'in' : 'out' }
    : null;
}

/** Returns the step from a printed opening balance to the first running balance, or else to a printed closing balance. */
function findFirstStep(entries: Entry[], { openings, closings }: BalanceEvidence, showsDebt: boolean): BalanceStep[] {
  const firstIndex = entries.findIndex(({ balance }) => balance);
  const firstBalance = entries[firstIndex]?.balance;
  const stepEntries = firstBalance ? entries.slice(0, firstIndex + 1) : entries;
  const readBalance = (cell: AmountCell): bigint => toSignedBalance(cell, entries[0]?.currency ?? '', showsDebt);
  const steps = openings.flatMap((opening) =>
    (firstBalance ? [firstBalance] : closings).map((end) => ({
      entries: stepEntries,
      change: readBalance(end) - readBalance(opening),
    })),
  );
  const step = steps.find(isBalanced) ?? steps.find((candidate) => candidate.change !== 0n && findReversals(candidate));
  return step ? [step] : [];
}

/** Compares the entries of one account, oldest first, with its balances. */
export function findCorrections(
  entries: Entry[],
  evidence: BalanceEvidence,
  showsDebt: boolean,
): Map<Entry, Correction> {
  const steps = [...findFirstStep(entries, evidence, showsDebt), ...listBalanceSteps(entries, showsDebt)];
  const reversals = steps.map(findReversals);
  const areBalancesReliable = isMajority(reversals, (reversed) => reversed !== undefined);
  const corrections = new Map<Entry, Correction>();
  steps.forEach((step, index) => {
    const reversed = reversals[index];
    // A misread balance upsets two steps in a row, and a misread amount only its own.
    const isIsolated = reversals[index - 1] !== undefined && reversals[index + 1] !== undefined;
    for (const entry of step.entries) {
      const explanation =
        !reversed && step.entries.length === 1
          ? explainDifference(entry, step.change, evidence.isScanned && isIsolated)
          : null;
      if (explanation) {
        corrections.set(entry, explanation);
      } else if (reversed && areBalancesReliable) {
        const direction = reversed.includes(entry) ? reverseDirection(entry.direction) : entry.direction;
        corrections.set(entry, {
          direction,
          directionConfidence: CONFIDENCE.stated,
          hasSeparateFee: false,
          amount: entry.amount ?? 0n,
        });
      } else if (areBalancesReliable) {
        corrections.set(entry, { amountConfidence: CONFIDENCE.uncertain });
      }
    }
  });
  return corrections;
}
