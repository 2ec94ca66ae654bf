import Big from 'big.js';

import { addDays, MILLISECONDS_PER_DAY } from '../dates/calendar-date';
import { isDateInPeriod, type Period } from '../dates/period';
import type { DecimalString } from '../money/minor-units';
import { convertAmount } from '../rates/conversion';
import { getMerchantKey } from '../text/merchant-key';
import type { IndexedTransaction } from '../transactions/indexed-transaction';
import type { Transaction, TransactionFields } from '../transactions/transaction';
import { type DraftFields, findDraftPeriod, isMoneyIn, type ReadyDraft } from './draft';
import {
  type DuplicateReason,
  type DuplicateRule,
  MAX_INVOICE_PAYMENT_DAYS,
  OTHER_CURRENCY_RULES,
  type Payment,
  SAME_AMOUNT_RULES,
} from './duplicate-rules';

export type DuplicateMatch = { reason: DuplicateReason; transaction: IndexedTransaction };

type TransactionHistory = {
  queryTransactions: (period: Period) => IndexedTransaction[];
  getRateToHome: (fields: Pick<DraftFields, 'currency' | 'date'>) => DecimalString;
};

type DraftPayment = { payment: Payment; draftId: string; match?: DuplicateMatch };
type SavedPayment = { payment: Payment; transaction: IndexedTransaction; isMatched: boolean };
type PaymentsByDay = Map<number, SavedPayment[]>;
type PaymentSource = Pick<Transaction, 'source' | 'documentType'>;
type PaymentFields = Pick<DraftFields, 'type' | 'isRefund' | 'amount' | 'currency' | 'date' | 'categoryId'>;

// Keeps the time linear when thousands of rows share one amount and date.
const MAX_COMPARISONS_PER_DAY = 20;

function getOrigin({ source, documentType }: PaymentSource): Payment['origin'] {
  if (source === 'csv' || documentType === 'statement') {
    return 'tableRow';
  }
  return documentType === 'invoice' ? 'invoice' : 'other';
}

function toPayment(fields: PaymentFields, source: PaymentSource, merchantKey: string, rateToHome: string): Payment {
  const { currency, categoryId } = fields;
  const amount = Number(fields.amount);
  const direction = isMoneyIn(fields) ? 'in' : 'out';
  return {
    dayNumber: Date.parse(fields.date ?? '') / MILLISECONDS_PER_DAY,
    direction,
    currency,
    amountKey: `${direction} ${currency} ${amount}`,
    approximateAmountHome: amount * Number(rateToHome),
    merchantKey,
    categoryId,
    origin: getOrigin(source),
  };
}

/**
 * Whether a transaction outside the batch's dates can be a duplicate. The coffee that ends one statement is not the one
 * that starts the next, and the coffee in today's message is not the one that the user entered yesterday.
 */
function canDateDiffer(draft: PaymentSource, transaction: PaymentSource): boolean {
  if (draft.source === 'chat' || draft.source === 'voice') {
    return getOrigin(transaction) !== 'other';
  }
  return getOrigin(draft) !== 'tableRow' || getOrigin(transaction) !== 'tableRow';
}

/** A bank's fee can put the charged amount outside the tolerance around the day's rate. */
function getPaidRate({ amount, amountHome, chargedAmount, rateToHome }: IndexedTransaction): string {
  return chargedAmount === null ? rateToHome : String(Number(amountHome) / Number(amount));
}

function listSavedPayments(drafts: ReadyDraft[], history: TransactionHistory): SavedPayment[] {
  const period = findDraftPeriod(drafts);
  const [firstDraft] = drafts;
  if (!period || !firstDraft) {
    return [];
  }
  return history
    .queryTransactions({
      from: addDays(period.from, -MAX_INVOICE_PAYMENT_DAYS),
      to: addDays(period.to, MAX_INVOICE_PAYMENT_DAYS),
    })
    .filter((transaction) => isDateInPeriod(transaction.date, period) || canDateDiffer(firstDraft, transaction))
    .map((transaction) => ({
      payment: toPayment(transaction, transaction, transaction.merchantKey, getPaidRate(transaction)),
      transaction,
      isMatched: false,
    }));
}

function indexPayments(savedPayments: SavedPayment[], rule: DuplicateRule): Map<string, PaymentsByDay> {
  const index = new Map<string, PaymentsByDay>();
  for (const saved of savedPayments.filter(({ isMatched }) => !isMatched)) {
    const [key] = rule.listKeys(saved.payment);
    const paymentsByDay = index.get(key) ?? new Map<number, SavedPayment[]>();
    const payments = paymentsByDay.get(saved.payment.dayNumber) ?? [];
    payments.push(saved);
    index.set(key, paymentsByDay.set(saved.payment.dayNumber, payments));
  }
  return index;
}

/** Matches `draft` to one of `candidates`, which is then removed from that list. */
function takeMatch(draft: DraftPayment, candidates: SavedPayment[] | undefined, rule: DuplicateRule): void {
  if (draft.match || !candidates) {
    return;
  }
  const saved = candidates.slice(-MAX_COMPARISONS_PER_DAY).find(({ payment }) => rule.isMatch(draft.payment, payment));
  if (saved) {
    candidates.splice(candidates.lastIndexOf(saved), 1);
    saved.isMatched = true;
    draft.match = { reason: rule.reason, transaction: saved.transaction };
  }
}

/** Pairs the closest dates first. */
function applyRule(rule: DuplicateRule, drafts: DraftPayment[], savedPayments: SavedPayment[]): void {
  const index = indexPayments(savedPayments, rule);
  const lookups = drafts
    .filter(({ match }) => !match)
    .flatMap((draft) => rule.listKeys(draft.payment).map((key) => ({ draft, paymentsByDay: index.get(key) })))
    .filter(({ paymentsByDay }) => paymentsByDay);
  for (let dayDistance = 0; dayDistance <= rule.maxDayDistance; dayDistance += 1) {
    for (const { draft, paymentsByDay } of lookups) {
      takeMatch(draft, paymentsByDay?.get(draft.payment.dayNumber - dayDistance), rule);
      takeMatch(draft, paymentsByDay?.get(draft.payment.dayNumber + dayDistance), rule);
    }
  }
}

/** Pairs the `drafts` of one batch, one to one, with the transactions that they probably repeat. Keys are draft ids. */
export function matchDuplicates(drafts: ReadyDraft[], history: TransactionHistory): Map<string, DuplicateMatch> {
  const datedDrafts = drafts.filter(({ fields }) => fields.amount !== null && fields.date !== null);
  const draftPayments = datedDrafts.map((draft): DraftPayment => {
    const { merchant } = draft.fields;
    const payment = toPayment(draft.fields, draft, getMerchantKey(merchant ?? ''), history.getRateToHome(draft.fields));
    return { payment, draftId: draft.id };
  });
  const savedPayments = listSavedPayments(datedDrafts, history);
  const isInvoiceBatch = drafts.some(({ documentType }) => documentType === 'invoice');
  const amountKeys = new Set(draftPayments.map(({ payment }) => payment.amountKey));

  // Each rule indexes its candidates, so the payments that none of `rules` can match are removed first.
  function applyRules(rules: DuplicateRule[], isCandidate: (payment: Payment) => boolean): void {
    const candidates = savedPayments.filter(({ payment }) => isCandidate(payment));
    const invoiceCounterparts = candidates.filter(({ payment }) => (payment.origin === 'invoice') !== isInvoiceBatch);
    for (const rule of rules) {
      applyRule(rule, draftPayments, rule.reason === 'invoicePayment' ? invoiceCounterparts : candidates);
    }
  }

  applyRules(SAME_AMOUNT_RULES, ({ amountKey }) => amountKeys.has(amountKey));
  const currencies = [...new Set(draftPayments.filter(({ match }) => !match).map(({ payment }) => payment.currency))];
  applyRules(OTHER_CURRENCY_RULES, (payment) => currencies.some((currency) => currency !== payment.currency));
  return new Map(draftPayments.flatMap(({ draftId, match }) => (match ? [[draftId, match]] : [])));
}

/** Returns the tax of `receipt` as the same share of `transaction`, whose currency and amount may differ. */
export function scaleTaxAmount(
  receipt: { amount: DecimalString; taxAmount: DecimalString },
  transaction: Pick<TransactionFields, 'amount' | 'currency'>,
): DecimalString {
  const taxShare = new Big(receipt.taxAmount).div(receipt.amount).toFixed();
  return convertAmount(transaction.amount, taxShare, transaction.currency);
}
