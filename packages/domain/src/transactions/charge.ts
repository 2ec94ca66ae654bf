import { isMoneyIn } from '../drafts/draft';
import { toMinorUnits } from '../money/minor-units';
import { convertAmount } from '../rates/conversion';
import type { Charge, Transaction, TransactionFields } from './transaction';

type Money = Pick<TransactionFields, 'amount' | 'currency'>;
type CostFields = Pick<Transaction, 'type' | 'isRefund' | 'amount' | 'rateToHome' | 'amountHome' | 'chargedAmount'>;

export const NO_CHARGE: Charge = { chargedAmount: null, chargedCurrency: null };

/** "12.5" equals "12.50". An amount has at most 15 digits, so distinct amounts are distinct numbers. */
export function isSameMoney(left: Money, right: Money): boolean {
  return left.currency === right.currency && Number(left.amount) === Number(right.amount);
}

/** Applies `changes`. A charge belongs to one amount and currency, so changing either removes it unless it is resent. */
export function mergeTransactionChanges<Row extends TransactionFields>(
  stored: Row,
  changes: Partial<TransactionFields>,
): Row {
  const edited = { ...stored, ...changes };
  return isSameMoney(stored, edited) ? edited : { ...stored, ...NO_CHARGE, ...changes };
}

/** Returns what `amountHome` would be without a charge, in minor units. */
export function getAmountAtDayRate({ amount, rateToHome }: CostFields, homeCurrency: string): bigint {
  return toMinorUnits(convertAmount(amount, rateToHome, homeCurrency), homeCurrency);
}

/** Returns what the bank's conversion cost compared with the day's rate, in home minor units; negative for a gain. */
export function getConversionCost(transaction: CostFields, homeCurrency: string): bigint {
  if (transaction.chargedAmount === null) {
    return 0n;
  }
  const excess = toMinorUnits(transaction.amountHome, homeCurrency) - getAmountAtDayRate(transaction, homeCurrency);
  return isMoneyIn(transaction) ? -excess : excess;
}
