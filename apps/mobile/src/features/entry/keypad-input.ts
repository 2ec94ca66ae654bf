import { type DecimalSeparator, MAX_AMOUNT_INTEGER_DIGITS } from '@expense-tracker/domain';

export const BACKSPACE_KEY = 'backspace';

type AmountFormat = { decimalSeparator: DecimalSeparator; minorDigits: number };

/** Returns the amount text after `key`. A key that would make it invalid is ignored. */
export function applyKey(text: string, key: string, { decimalSeparator, minorDigits }: AmountFormat): string {
  if (key === BACKSPACE_KEY) {
    return text.slice(0, -1);
  }
  const [integerDigits = '', fractionDigits] = text.split(decimalSeparator);
  if (key === decimalSeparator) {
    return fractionDigits === undefined && minorDigits > 0 ? (integerDigits || '0') + key : text;
  }
  if (fractionDigits !== undefined) {
    return fractionDigits.length < minorDigits ? text + key : text;
  }
  if (integerDigits === '0') {
    return key;
  }
  return integerDigits.length < MAX_AMOUNT_INTEGER_DIGITS ? text + key : text;
}
