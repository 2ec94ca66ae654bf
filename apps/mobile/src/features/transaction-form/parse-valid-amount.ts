import { type DecimalSeparator, type DecimalString, findAmountError, parseAmountInput } from '@expense-tracker/domain';

/** For a preview of typed text. Returns null while `text` is not a valid amount of `currency`. */
export function parseValidAmount(
  text: string,
  currency: string,
  decimalSeparator: DecimalSeparator,
): DecimalString | null {
  const amount = parseAmountInput(text, decimalSeparator);
  return amount !== null && findAmountError(amount, currency) === null ? amount : null;
}
