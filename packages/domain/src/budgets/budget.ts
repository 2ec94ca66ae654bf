import { object } from 'yup';

import { type DecimalString, toDecimalString } from '../money/minor-units';
import { convertAtLatestRate } from '../rates/conversion';
import type { RateSnapshot } from '../rates/rate-snapshot';
import { currencySchema, idSchema, positiveAmountSchema } from '../validation/field-schemas';

/** A user has at most one budget for each `categoryId`. */
export type Budget = {
  id: string;
  /** Null for the overall budget. */
  categoryId: string | null;
  monthlyAmount: DecimalString;
  /** The home currency. A queued edit may carry a previous one, which is converted when the edit is applied. */
  currency: string;
};

export type BudgetLevel = 'normal' | 'warning' | 'exceeded';

const WARNING_THRESHOLD_PERCENT = 80n;

/** Compares unrounded minor units: exactly 80% is `normal`, and exactly 100% is `warning`. */
export function getBudgetLevel(spent: bigint, limit: bigint): BudgetLevel {
  if (spent > limit) {
    return 'exceeded';
  }
  return spent * 100n > limit * WARNING_THRESHOLD_PERCENT ? 'warning' : 'normal';
}

/** Converts `budget` at the latest rate. The result is at least one minor unit, so that it stays a valid budget. */
export function convertBudget(budget: Budget, homeCurrency: string, latestSnapshot: RateSnapshot): Budget {
  const convertedAmount = convertAtLatestRate(
    { amount: budget.monthlyAmount, currency: budget.currency },
    homeCurrency,
    latestSnapshot,
  );
  const monthlyAmount = Number(convertedAmount) === 0 ? toDecimalString(1n, homeCurrency) : convertedAmount;
  return { ...budget, monthlyAmount, currency: homeCurrency };
}

export const budgetSchema = object({
  categoryId: idSchema.nullable().default(null),
  monthlyAmount: positiveAmountSchema,
  currency: currencySchema,
});
