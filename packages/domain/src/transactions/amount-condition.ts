import Big from 'big.js';

import type { DecimalString } from '../money/minor-units';

export const AMOUNT_OPERATORS = ['>', '>=', '=', '<=', '<'] as const;
export type AmountOperator = (typeof AMOUNT_OPERATORS)[number];

/** A condition on `amountHome`. */
export type AmountCondition = { operator: AmountOperator; amount: DecimalString };

export const AMOUNT_OPERATOR_LABELS: Record<AmountOperator, string> = {
  '>': 'Over',
  '>=': 'At least',
  '=': 'Exactly',
  '<=': 'At most',
  '<': 'Under',
};

const ACCEPTED_COMPARISONS: Record<AmountOperator, number[]> = {
  '>': [1],
  '>=': [0, 1],
  '=': [0],
  '<=': [-1, 0],
  '<': [-1],
};

export function meetsAmountCondition(amountHome: DecimalString, { operator, amount }: AmountCondition): boolean {
  return ACCEPTED_COMPARISONS[operator].includes(new Big(amountHome).cmp(amount));
}
