import { type DecimalString, getCurrency, normalizeAmount } from '@expense-tracker/domain';

/** Gives `value` the minor digits of `currency`. Returns null when it has more: "12.5" is no amount in JPY. */
export function toCurrencyAmount(value: DecimalString, currency: string): DecimalString | null {
  const [, fractionDigits = ''] = value.split('.');
  const excessDigits = fractionDigits.slice(getCurrency(currency).minorDigits);
  return Number(excessDigits) === 0 ? normalizeAmount(value, currency) : null;
}
