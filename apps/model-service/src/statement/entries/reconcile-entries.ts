import { type BalanceCheck, type DecimalSeparator, getAbsoluteValue } from '@expense-tracker/domain';
import { groupBy } from 'es-toolkit';

import { CONFIDENCE } from '../confidence';
import { type AmountCell, readAmountCell } from '../formats/amount-cell';
import type { PrintedBalance } from '../table/printed-balances';
import { type Account, checkBalances } from './balance-check';
import { sortChronologically } from './balance-steps';
import { type Entry, sumEntries } from './entry';
import { type BalanceEvidence, type Correction, detectDebtBalances, findCorrections } from './running-balances';

type ReconciliationContext = Pick<BalanceEvidence, 'isCardStatement' | 'isScanned'> & {
  decimalSeparator: DecimalSeparator | null;
};

/** Pairing every opening with every closing balance is quadratic, so a search for directions tries only this many. */
const MAX_SEARCHED_BALANCE_COUNT = 4;

/** Removes a last row without a date or a known label whose amount is the sum of the rows above it. */
function removeUnlabelledTotal(entries: Entry[]): Entry[] {
  const last = entries.at(-1);
  const others = entries.slice(0, -1);
  if (!last || last.hasOwnDate || others.length < 2) {
    return entries;
  }
  const sums = [others, others.filter(({ direction }) => direction === last.direction)].map(sumEntries);
  return sums.some((sum) => getAbsoluteValue(sum) === last.amount) ? others : entries;
}

function readBalances(
  balances: PrintedBalance[],
  decimalSeparator: DecimalSeparator | null,
): Pick<BalanceEvidence, 'openings' | 'closings'> {
  const readKind = (kind: PrintedBalance['kind']): AmountCell[] =>
    balances
      .filter((balance) => balance.kind === kind)
      .flatMap(({ cell }) => readAmountCell(cell, decimalSeparator) ?? []);
  const [openings, closings, unspecified] = [readKind('opening'), readKind('closing'), readKind('unspecified')];
  if (openings.length === 0 && closings.length === 0) {
    return { openings: unspecified.slice(0, -1), closings: unspecified.slice(1) };
  }
  return { openings, closings: [...readKind('qualified'), ...unspecified, ...closings] };
}

/** Returns the corrected entry, followed by its fee when that was charged on top of the amount. */
function applyCorrection(original: Entry, { hasSeparateFee, ...changes }: Correction = {}): Entry[] {
  const entry = { ...original, ...changes };
  const isFeeOnTop = hasSeparateFee ?? (entry.roles.net.length > 0 || entry.amount === 0n);
  if (entry.fee === 0n || !isFeeOnTop) {
    return entry.amount === 0n ? [] : [entry];
  }
  const fee: Entry = {
    ...entry,
    amount: entry.fee,
    tax: null,
    direction: 'out',
    directionConfidence: CONFIDENCE.stated,
    isFee: true,
  };
  return entry.amount === 0n ? [fee] : [{ ...entry, balance: null }, fee];
}

/** Settles directions, fees and unreadable amounts with the document's balances, then checks that it adds up. */
export function reconcileEntries(
  allEntries: Entry[],
  balances: PrintedBalance[],
  { decimalSeparator, ...statementKind }: ReconciliationContext,
): { entries: Entry[]; balanceCheck: BalanceCheck | undefined } {
  const entries = removeUnlabelledTotal(allEntries);
  const evidence = { ...statementKind, ...readBalances(balances, decimalSeparator) };
  const searchedEvidence = {
    ...evidence,
    openings: evidence.openings.slice(0, MAX_SEARCHED_BALANCE_COUNT),
    closings: evidence.closings.slice(-MAX_SEARCHED_BALANCE_COUNT),
  };
  const bookedEntries = entries.filter(({ isPending }) => !isPending);
  const groups = Object.values(groupBy(bookedEntries, ({ accountIndex, currency }) => `${currency} ${accountIndex}`));

  const correctedEntries = new Map<Entry, Entry[]>();
  const accounts = groups.map(sortChronologically).map((group): Account => {
    const showsDebt = detectDebtBalances(group, evidence.isCardStatement);
    const corrections = findCorrections(group, searchedEvidence, showsDebt);
    // The first row has no balance before it, so it follows the rows whose fees the balances explain.
    const chargesFeesOnTop = [...corrections.values()].some(({ hasSeparateFee }) => hasSeparateFee);
    const defaultCorrection = chargesFeesOnTop ? { hasSeparateFee: true } : {};
    group.forEach((entry) =>
      correctedEntries.set(entry, applyCorrection(entry, corrections.get(entry) ?? defaultCorrection)),
    );
    const currency = group[0]?.currency ?? '';
    return { entries: group.flatMap((entry) => correctedEntries.get(entry) ?? []), currency, showsDebt };
  });
  return {
    entries: entries.flatMap((entry) => correctedEntries.get(entry) ?? applyCorrection(entry)),
    balanceCheck: checkBalances(accounts, evidence),
  };
}
