import { getCurrency } from './currencies';

/** A decimal number with "." as its separator and no grouping, such as "1234.50". */
export type DecimalString = string;

const DECIMAL_PATTERN = /^(-?\d+)(?:\.(\d+))?$/;

/** Converts "12.5" USD to 1250n. Throws when `amount` has more significant decimals than `currency` allows. */
export function toMinorUnits(amount: DecimalString, currency: string): bigint {
  const [, integerDigits, fractionDigits = ''] = DECIMAL_PATTERN.exec(amount) ?? [];
  if (integerDigits === undefined) {
    throw new RangeError(`amount must be a decimal string, received "${amount}"`);
  }
  const { minorDigits } = getCurrency(currency);
  if (Number(fractionDigits.slice(minorDigits)) !== 0) {
    throw new RangeError(`amount must have at most ${minorDigits} decimals in ${currency}, received "${amount}"`);
  }
  return BigInt(integerDigits + fractionDigits.slice(0, minorDigits).padEnd(minorDigits, '0'));
}

/** Converts 1250n USD to "12.50". */
export function toDecimalString(minorUnits: bigint, currency: string): DecimalString {
  const { minorDigits } = getCurrency(currency);
  if (minorDigits === 0) {
    return minorUnits.toString();
  }
  const sign = minorUnits < 0n ? '-' : '';
  const digits = String(getAbsoluteValue(minorUnits)).padStart(minorDigits + 1, '0');
  return `${sign}${digits.slice(0, -minorDigits)}.${digits.slice(-minorDigits)}`;
}

/** Gives `amount` exactly the minor digits of `currency`: "12.500" USD becomes "12.50". */
export function normalizeAmount(amount: DecimalString, currency: string): DecimalString {
  return toDecimalString(toMinorUnits(amount, currency), currency);
}

/** Returns a floating-point approximation, for chart geometry and abbreviated labels only. */
export function toMajorUnits(minorUnits: bigint, currency: string): number {
  return Number(minorUnits) / 10 ** getCurrency(currency).minorDigits;
}

export function getAbsoluteValue(value: bigint): bigint {
  return value < 0n ? -value : value;
}
