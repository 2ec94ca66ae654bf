import { normalizeDigits } from '../text/normalize-text';
import type { DecimalString } from './minor-units';

export type DecimalSeparator = '.' | ',';

// "1234", "1,234,567" or the Indian "12,34,567", with "," standing for either grouping separator.
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})$/;

function parseWithSeparator(text: string, decimalSeparator: DecimalSeparator): DecimalString | null {
  const [integerText = '', fractionDigits = '', ...extraParts] = text.split(decimalSeparator);
  const isIntegerValid = INTEGER_PATTERN.test(integerText.replaceAll('.', ','));
  if (!isIntegerValid || /\D/.test(fractionDigits) || extraParts.length > 0) {
    return null;
  }
  const integerDigits = integerText.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return fractionDigits === '' ? integerDigits : `${integerDigits}.${fractionDigits}`;
}

/**
 * Parses an amount that a user typed or pasted, or returns null when `input` is not an unsigned number. Both
 * separators are accepted; `decimalSeparator`, that of the device, decides the ambiguous "1,234".
 */
export function parseAmountInput(input: string, decimalSeparator: DecimalSeparator): DecimalString | null {
  const text = normalizeDigits(input).replace(/[\s'’]/g, '');
  if (!/\d/.test(text)) {
    return null;
  }
  const otherSeparator = decimalSeparator === '.' ? ',' : '.';
  return parseWithSeparator(text, decimalSeparator) ?? parseWithSeparator(text, otherSeparator);
}

/** The inverse of `parseAmountInput`: the editable text for `amount`. */
export function formatAmountInput(amount: DecimalString, decimalSeparator: DecimalSeparator): string {
  return amount.replace('.', decimalSeparator);
}
