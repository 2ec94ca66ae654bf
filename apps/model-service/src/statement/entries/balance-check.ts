import { type BalanceCheck, toDecimalString } from '@expense-tracker/domain';

import { isMajority } from '../majority';
import { isBalanced, listBalanceSteps, toSignedBalance } from './balance-steps';
import { type Entry, sumEntries } from './entry';
import type { BalanceEvidence } from './running-balances';

/** The booked entries of one account, oldest first. */
export type Account = { entries: Entry[]; currency: string; showsDebt: boolean };

/** Balances as the user's money, in minor units. */
type Reconciliation = { opening: bigint; closing: bigint; difference: bigint };

/** Each account is compared with every printed balance, so their number is bounded to keep the time linear. */
const MAX_ACCOUNT_COUNT = 20;

/** Derives the balances before and after `entries` from their running balances, unless those are mostly inconsistent. */
function deriveBalances({ entries, currency, showsDebt }: Account): { openings: bigint[]; closings: bigint[] } {
  const firstIndex = entries.findIndex(({ balance }) => balance);
  const lastIndex = entries.findLastIndex(({ balance }) => balance);
  const [first, last] = [entries[firstIndex]?.balance, entries[lastIndex]?.balance];
  if (
    !first ||
    !last ||
    first === last ||
    isMajority(listBalanceSteps(entries, showsDebt), (step) => !isBalanced(step))
  ) {
    return { openings: [], closings: [] };
  }
  return {
    openings: [toSignedBalance(first, currency, showsDebt) - sumEntries(entries.slice(0, firstIndex + 1))],
    closings: [toSignedBalance(last, currency, showsDebt) + sumEntries(entries.slice(lastIndex + 1))],
  };
}

/** Prefers a pair of balances that adds up, because a document also prints those of single pages and other accounts. */
function reconcile(entries: Entry[], openings: bigint[], closings: bigint[]): Reconciliation | null {
  const sum = sumEntries(entries);
  const closingSet = new Set(closings);
  const matchingOpening = openings.find((opening) => closingSet.has(opening + sum));
  if (matchingOpening !== undefined) {
    return { opening: matchingOpening, closing: matchingOpening + sum, difference: 0n };
  }
  const [opening, closing] = [openings[0], closings.at(-1)];
  return opening === undefined || closing === undefined
    ? null
    : { opening, closing, difference: closing - opening - sum };
}

/** A derived balance stands in only for one that is not printed: it cannot reveal a missing first or last row. */
function reconcileAccount(account: Account, evidence: BalanceEvidence): Reconciliation | null {
  const derived = deriveBalances(account);
  const listBalances = (kind: 'openings' | 'closings'): bigint[] =>
    evidence[kind].length > 0
      ? evidence[kind].map((cell) => toSignedBalance(cell, account.currency, account.showsDebt))
      : derived[kind];
  return reconcile(account.entries, listBalances('openings'), listBalances('closings'));
}

function sumReconciliations(parts: Reconciliation[]): Reconciliation {
  const sumOf = (key: keyof Reconciliation): bigint => parts.reduce((sum, part) => sum + part[key], 0n);
  return { opening: sumOf('opening'), closing: sumOf('closing'), difference: sumOf('difference') };
}

function checkCurrency(accounts: Account[], evidence: BalanceEvidence): BalanceCheck | null {
  const [firstAccount] = accounts;
  if (!firstAccount) {
    return null;
  }
  // The accounts may be the pages of one account, each with its balance brought forward.
  const whole = reconcileAccount({ ...firstAccount, entries: accounts.flatMap(({ entries }) => entries) }, evidence);
  const parts = accounts.slice(0, MAX_ACCOUNT_COUNT).flatMap((account) => reconcileAccount(account, evidence) ?? []);
  const addsUpInParts = parts.length === accounts.length && parts.every(({ difference }) => difference === 0n);
  const result = whole?.difference !== 0n && addsUpInParts ? sumReconciliations(parts) : whole;
  const { currency, showsDebt } = firstAccount;
  const format = (minorUnits: bigint): string => toDecimalString(showsDebt ? -minorUnits : minorUnits, currency);
  return (
    result && {
      currency,
      openingBalance: format(result.opening),
      closingBalance: format(result.closing),
      difference: format(result.difference),
    }
  );
}

/**
 * Checks opening balance + entries = closing balance, with balances signed as printed. Of several currencies, returns
 * the first that does not add up, else the first. Returns undefined for a document without balances.
 */
export function checkBalances(accounts: Account[], evidence: BalanceEvidence): BalanceCheck | undefined {
  const currencies = [...new Set(accounts.map(({ currency }) => currency))];
  const checks = currencies.flatMap((currency) => {
    const currencyAccounts = accounts.filter((account) => account.currency === currency);
    const check = checkCurrency(currencyAccounts, evidence);
    // With several currencies, a printed balance that does not fit may be in another of them.
    const isInconclusive = currencies.length > 1 && Number(check?.difference) !== 0;
    return (
      (isInconclusive ? checkCurrency(currencyAccounts, { ...evidence, openings: [], closings: [] }) : check) ?? []
    );
  });
  return checks.find(({ difference }) => Number(difference) !== 0) ?? checks[0];
}
