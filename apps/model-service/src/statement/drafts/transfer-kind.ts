import type { TransferKind } from '@expense-tracker/domain';

import type { Entry } from '../entries/entry';
import { getRowText, isTrueCell } from '../table/row-fields';
import { hasLabel, readTitle } from '../vocabulary';

// How trackers name the other side of a transfer: "Transfer : Savings".
const TRACKER_TRANSFER_PATTERN = /^transfer ?:/i;

function isMarkedAsTransfer({ fields }: Entry): boolean {
  // A bank's type "Transfer" can go to anyone, unlike a tracker's, which stands beside "Income" and "Expense".
  const isTransferWord = [fields.category, fields.direction.replace(/[- ](?:in|out)$/i, '')]
    .filter((cell) => cell !== '')
    .map(readTitle)
    .some((title) => title.isExact && hasLabel(title, 'transfer'));
  return isTransferWord || isTrueCell(fields.isTransfer) || TRACKER_TRANSFER_PATTERN.test(fields.merchant);
}

function isCardRepayment({ phrases, direction, fields }: Entry, isCardStatement: boolean): boolean {
  if (direction === 'out') {
    return !isCardStatement && phrases.has('cardRepayment');
  }
  const isPayment = isCardStatement && !phrases.has('refund') && hasLabel(readTitle(getRowText(fields)), 'payment');
  return isPayment || (isCardStatement && phrases.has('repaymentReceived')) || phrases.has('cardRepayment');
}

/** Returns why an entry probably moves money between the user's own accounts. A fee for doing so is an expense. */
export function findTransferKind(entry: Entry, isCardStatement: boolean): TransferKind | undefined {
  const { phrases, direction } = entry;
  if (entry.isFee || phrases.has('fee')) {
    return undefined;
  }
  if (isCardRepayment(entry, isCardStatement)) {
    return 'cardRepayment';
  }
  if (phrases.has('currencyExchange')) {
    return 'currencyExchange';
  }
  if (phrases.has('cashWithdrawal') && direction === 'out') {
    return 'cashWithdrawal';
  }
  const isStartingBalance = phrases.has('opening') && hasLabel(readTitle(getRowText(entry.fields)), 'balance');
  return phrases.has('ownAccount') || isStartingBalance || isMarkedAsTransfer(entry) ? 'ownAccount' : undefined;
}
