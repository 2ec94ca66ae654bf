import type { DecimalString } from '@expense-tracker/domain';

// No currency has more than three minor digits, and amounts are below 10^12, so thousandths are safe integers.
export const THOUSANDTHS_PER_UNIT = 1000;
export const THOUSANDTHS_PER_CENT = 10;

/** Converts "12.5" to 12500. */
export function toThousandths(value: DecimalString): number {
  const [integerDigits = '', fractionDigits = ''] = value.split('.');
  return Number(integerDigits + fractionDigits.padEnd(3, '0').slice(0, 3));
}

/** Converts 12500 to "12.500". */
export function formatThousandths(thousandths: number): DecimalString {
  const digits = String(thousandths).padStart(4, '0');
  return `${digits.slice(0, -3)}.${digits.slice(-3)}`;
}

export function sumThousandths(amounts: readonly { thousandths: number }[]): number {
  return amounts.reduce((sum, { thousandths }) => sum + thousandths, 0);
}
