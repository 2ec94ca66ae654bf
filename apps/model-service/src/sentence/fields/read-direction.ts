import type { TransactionType } from '@expense-tracker/domain';

import type { Entry } from '../entries/split-entries';
import { getGovernor, hasRole, includesRole, isContentWord, type Token } from '../tokens/token';
import { type CategoryVote, rankCategories } from './rank-categories';

export type Direction = { type: TransactionType; isRefund: boolean };

export const EXPENSE: Direction = { type: 'expense', isRefund: false };
const INCOME: Direction = { type: 'income', isRefund: false };

/** True for "got 50 back", "gave me back 50" and "50 back from Zara", but not for "taxi back 20". */
function isPaidBack({ tokens, price }: Entry): boolean {
  const index = tokens.indexOf(price);
  const isVerbAt = (offset: number): boolean => hasRole(tokens[index + offset], 'income', 'incomeBeforeAmount');
  if (hasRole(tokens[index - 1], 'refundBesideAmount')) {
    // "Amazon return 19"
    return isVerbAt(-2) || tokens[index - 2]?.knownName?.categoryKey === 'shopping';
  }
  const namesPayer = hasRole(tokens[index + 2], 'source', 'income');
  return hasRole(tokens[index + 1], 'refundBesideAmount') && (isVerbAt(-1) || namesPayer);
}

/** True for "earned 50", "got 50" and "+50", but not for "received the gas bill" or "coffee 4 + 12 lunch". */
function hasIncomeVerb({ tokens, price }: Entry, [vote]: CategoryVote[]): boolean {
  const previous = tokens[tokens.indexOf(price) - 1];
  const hasPlusSign = previous?.text === '+' && previous.end === price.start;
  const firstVerb = tokens.find((token) => hasRole(token, 'income', 'expense') && !hasRole(token, 'transfer'));
  const hasVerb = hasRole(previous, 'incomeBeforeAmount') || (hasRole(firstVerb, 'income') && !firstVerb?.isMisspelled);
  const isBill = includesRole(tokens, 'bill') || (vote?.key === 'utilities' && vote.isStrong);
  return hasPlusSign || (hasVerb && !isBill);
}

/** True for "grandma sent 100", "100 from dad" and "rent from my tenant", but not for "pizza from Luigi 20". */
function hasOtherPayer({ tokens, price }: Entry, votes: CategoryVote[]): boolean {
  const incomeVotes = votes.filter(({ kind }) => kind === 'income');
  if (incomeVotes.some(({ index }) => hasRole(getGovernor(tokens, index), 'source')) && votes[0]?.key !== 'transport') {
    return true;
  }
  const incomeIndexes = new Set(incomeVotes.map(({ index }) => index));
  if (votes.some(({ index }) => !incomeIndexes.has(index))) {
    return false;
  }
  const verbIndex = tokens.findIndex((token) => hasRole(token, 'expense'));
  const priceIndex = tokens.indexOf(price);
  if (verbIndex < 0) {
    const isUndescribed = !tokens.slice(0, priceIndex).some(isContentWord);
    return incomeVotes.length > 0
      ? includesRole(tokens, 'source')
      : isUndescribed && hasRole(tokens[priceIndex + 1], 'source');
  }
  const subject = tokens.slice(0, verbIndex).findLast((token) => !hasRole(token, 'adverb'));
  return hasRole(tokens[verbIndex], 'transfer') && verbIndex < priceIndex && isContentWord(subject);
}

/** True for "salary 4200" and "invoice 12 was paid", but not for "paid the cleaner's wages" or "factura de la luz". */
function hasIncomeTopic(tokens: Token[], [vote, ...otherVotes]: CategoryVote[]): boolean {
  if (vote?.kind !== 'income') {
    return false;
  }
  const verbIndex = tokens.findIndex((token) => hasRole(token, 'expense'));
  if (verbIndex >= 0) {
    return vote.index < verbIndex;
  }
  const isIssuedInvoice = hasRole(tokens[vote.index], 'label') && otherVotes[0]?.kind !== 'expense';
  return vote.isStrong || isIssuedInvoice || includesRole(tokens, 'customer');
}

/** Returns the direction that `entry` states or implies, or null when it gives no evidence. */
export function readDirection(entry: Entry): Direction | null {
  const { tokens } = entry;
  if (includesRole(tokens, 'refund') || isPaidBack(entry)) {
    const customerIndex = tokens.findIndex((token) => hasRole(token, 'customer'));
    const isToCustomer = hasRole(getGovernor(tokens, customerIndex), 'refund', 'destination');
    return { type: isToCustomer ? 'income' : 'expense', isRefund: true };
  }
  const votes = rankCategories(tokens);
  if (hasIncomeVerb(entry, votes) || hasIncomeTopic(tokens, votes) || hasOtherPayer(entry, votes)) {
    return INCOME;
  }
  return votes.length > 0 || includesRole(tokens, 'expense', 'bill') ? EXPENSE : null;
}
