import { toMinorUnits } from '../money/minor-units';
import { convertAmount } from '../rates/conversion';
import { getMerchantKey } from '../text/merchant-key';
import { normalizeText } from '../text/normalize-text';
import type { Transaction } from './transaction';

/** A transaction with the values that filters and aggregates read, derived once. */
export type IndexedTransaction = Transaction & {
  /** `amountHome` in minor units; negative for a refund. */
  homeMinorUnits: bigint;
  /** `taxAmount` at this row's rate, in home minor units; negative for a refund. */
  homeTaxMinorUnits: bigint;
  merchantKey: string;
  /** The normalised merchant and note. */
  searchKey: string;
};

export function getSearchKey({ merchant, note }: Pick<Transaction, 'merchant' | 'note'>): string {
  return normalizeText(`${merchant} ${note}`);
}

function calculateHomeTax({ taxAmount, currency, rateToHome }: Transaction, homeCurrency: string): bigint {
  if (taxAmount === null) {
    return 0n;
  }
  // Most rows are in the home currency, and skip the slow decimal multiplication.
  const homeTax = currency === homeCurrency ? taxAmount : convertAmount(taxAmount, rateToHome, homeCurrency);
  return toMinorUnits(homeTax, homeCurrency);
}

export function indexTransaction(transaction: Transaction, homeCurrency: string): IndexedTransaction {
  const { amountHome, taxAmount, rateToHome, merchant, note } = transaction;
  const sign = transaction.isRefund ? -1n : 1n;
  // Listing the fields gives all rows one hidden class. With spread syntax, each later read is several times slower.
  return {
    id: transaction.id,
    type: transaction.type,
    isRefund: transaction.isRefund,
    amount: transaction.amount,
    currency: transaction.currency,
    taxAmount,
    chargedAmount: transaction.chargedAmount,
    chargedCurrency: transaction.chargedCurrency,
    date: transaction.date,
    merchant,
    categoryId: transaction.categoryId,
    tagIds: transaction.tagIds,
    note,
    rateToHome,
    rateDate: transaction.rateDate,
    isRateEstimated: transaction.isRateEstimated,
    amountHome,
    source: transaction.source,
    attachmentId: transaction.attachmentId,
    documentType: transaction.documentType,
    recurringRuleId: transaction.recurringRuleId,
    createdAt: transaction.createdAt,
    updatedAt: transaction.updatedAt,
    homeMinorUnits: sign * toMinorUnits(amountHome, homeCurrency),
    homeTaxMinorUnits: sign * calculateHomeTax(transaction, homeCurrency),
    merchantKey: getMerchantKey(merchant),
    searchKey: getSearchKey(transaction),
  };
}

/** Returns the effect on the net amount in home minor units: positive for money in, negative for money out. */
export function getCashFlow({ type, homeMinorUnits }: Pick<IndexedTransaction, 'type' | 'homeMinorUnits'>): bigint {
  return type === 'income' ? homeMinorUnits : -homeMinorUnits;
}
