import {
  type DecimalSeparator,
  type DecimalString,
  MAX_AMOUNT_INTEGER_DIGITS,
  normalizeDigits,
} from '@expense-tracker/domain';

import type { TextSpan } from './text-span';

/** A number in a text. The span covers its digits and separators, without sign or currency. */
export type AmountMatch = TextSpan & {
  /** Without sign or grouping, and with the decimals as written: "1.234,50-" gives "1234.50". */
  value: DecimalString;
  /** True for "-5.00", "-$5.00", "5.00-" and "(5.00)". */
  isNegative: boolean;
  decimalCount: number;
};

export type AmountOptions = {
  /** Decides only "1,234" and "1.234", which are otherwise read as 1234. See `inferDecimalSeparator`. */
  decimalSeparator?: DecimalSeparator | null;
  /** Reads "2 120,00" as two numbers. A no-break space always groups. */
  splitsAtSpaces?: boolean;
};

type NumberParts = { integerDigits: string; fractionDigits: string };

function createNumberPattern(groupingSpaces: string): RegExp {
  const spaceGrouped = String.raw`[1-9]\d{0,2}(?:[${groupingSpaces}]\d{3}){1,3}(?:[.,]\d{1,3})?(?![.,:/-]?\d)`; // 1 234,50
  const unspaced = String.raw`\d+(?:[.,'’]\d+)*`; // 1,234.50
  const fractionOnly = String.raw`(?<![\p{L}.])\.\d{2}(?![.,]?\d)`; // .99
  return new RegExp(String.raw`(?<!\d)(?:(?<!\d[:/-])${spaceGrouped}|${unspaced}|${fractionOnly})`, 'gu');
}

const NO_BREAK_SPACES = '\u00a0\u202f\u2009';
const NUMBER_PATTERN = createNumberPattern(` ${NO_BREAK_SPACES}`);
const UNSPACED_NUMBER_PATTERN = createNumberPattern(NO_BREAK_SPACES);
// "1234", "1,234,567" or the Indian "12,34,567".
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d{0,2}(?:\D\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})$/;
// One separator before exactly three digits, which may be grouping or decimals: "1,234".
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

// These patterns run on the CONTEXT_LENGTH characters before or after a number.
const CONTEXT_LENGTH = 8;
const CURRENCY = String.raw`(?:[A-Z]{0,2}\p{Sc}|[A-Z]{2,3})`;
const LEADING_MINUS_PATTERN = new RegExp(String.raw`(?:(?<![\d-])[-−–△▲]|^[-−–] )(?:${CURRENCY} ?)?$`, 'u');
const TRAILING_MINUS_PATTERN = /^(?:[-−–](?![\d-]|\p{L}{2})| [-−–]$)/u;
const OPENING_PARENTHESIS_PATTERN = new RegExp(String.raw`\((?:${CURRENCY})? ?$`, 'u');
const CLOSING_PARENTHESIS_PATTERN = new RegExp(String.raw`^ ?(?:${CURRENCY})?\)`, 'u');
const COMPOUND_PREFIX_PATTERN = /\d[:/-]$/;
const COMPOUND_SUFFIX_PATTERN = /^[:/-]\d/;
const PERCENT_SUFFIX_PATTERN = /^ ?[%％٪]/;

function splitNumber(text: string, decimalSeparator: DecimalSeparator | null | undefined): NumberParts | null {
  const separatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text.charAt(separatorIndex);
  const hasDecimals = AMBIGUOUS_NUMBER_PATTERN.test(text)
    ? separator === decimalSeparator
    : separatorIndex >= 0 && text.indexOf(separator) === separatorIndex;
  const integerText = hasDecimals ? text.slice(0, separatorIndex) : text;
  const integerDigits = integerText.replace(/\D/g, '').replace(/^0+/, '') || '0';
  if (integerDigits.length > MAX_AMOUNT_INTEGER_DIGITS || !INTEGER_PATTERN.test(integerText)) {
    return null;
  }
  return { integerDigits, fractionDigits: hasDecimals ? text.slice(separatorIndex + 1) : '' };
}

function hasNegativeSign(before: string, after: string): boolean {
  const isParenthesized = OPENING_PARENTHESIS_PATTERN.test(before) && CLOSING_PARENTHESIS_PATTERN.test(after);
  return isParenthesized || LEADING_MINUS_PATTERN.test(before) || TRAILING_MINUS_PATTERN.test(after);
}

/** Finds the numbers that can be amounts, in the digits of any script. Skips percentages, times and numeric dates. */
export function findAmounts(text: string, options: AmountOptions = {}): AmountMatch[] {
  const asciiText = normalizeDigits(text);
  const pattern = options.splitsAtSpaces ? UNSPACED_NUMBER_PATTERN : NUMBER_PATTERN;
  return [...asciiText.matchAll(pattern)].flatMap((match) => {
    const start = match.index;
    const end = start + match[0].length;
    const before = asciiText.slice(Math.max(0, start - CONTEXT_LENGTH), start);
    const after = asciiText.slice(end, end + CONTEXT_LENGTH);
    const parts = splitNumber(match[0], options.decimalSeparator);
    if (!parts || PERCENT_SUFFIX_PATTERN.test(after)) {
      return [];
    }
    const decimalCount = parts.fractionDigits.length;
    if (decimalCount === 0 && (COMPOUND_PREFIX_PATTERN.test(before) || COMPOUND_SUFFIX_PATTERN.test(after))) {
      return [];
    }
    const value = decimalCount === 0 ? parts.integerDigits : `${parts.integerDigits}.${parts.fractionDigits}`;
    return [{ value, isNegative: hasNegativeSign(before, after), decimalCount, start, end }];
  });
}

/** Reads a table cell. Returns null unless `text` holds exactly one number. */
export function parseAmount(text: string, options: AmountOptions = {}): AmountMatch | null {
  const [amount, secondAmount] = findAmounts(text, options);
  return amount && !secondAmount ? amount : null;
}

/** Returns the separator that most unambiguous numbers of a document use, or null without a majority. */
export function inferDecimalSeparator(texts: readonly string[]): DecimalSeparator | null {
  let pointMajority = 0;
  for (const text of texts) {
    for (const { start, end, decimalCount } of findAmounts(text)) {
      const numberText = normalizeDigits(text.slice(start, end));
      const lastSeparator = numberText.replace(/[^.,]/g, '').at(-1);
      if (lastSeparator && !AMBIGUOUS_NUMBER_PATTERN.test(numberText)) {
        const impliesPoint = lastSeparator === (decimalCount > 0 ? '.' : ',');
        pointMajority += impliesPoint ? 1 : -1;
      }
    }
  }
  if (pointMajority === 0) {
    return null;
  }
  return pointMajority > 0 ? '.' : ',';
}
