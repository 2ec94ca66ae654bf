import { getCurrency } from './currencies';
import { getAbsoluteValue } from './minor-units';

export type MoneyFormatOptions = {
  locale: string;
  /** `code` writes "USD 42.50", which is unambiguous where "$" and "¥" are not. Default: `symbol`. */
  currencyDisplay?: 'symbol' | 'code';
  /** Prefixes a positive amount with "+". */
  showPlusSign?: boolean;
};

/** "−1.234,50 €" is `{ integerPart: '−1.234', fractionPart: ',50', suffix: ' €' }`. */
export type MoneyParts = { integerPart: string; fractionPart: string; suffix: string };

export const MINUS_SIGN = '−';

const DIGIT_PLACEHOLDER = '#';
const templateCache = new Map<string, string>();

/**
 * Returns the locale's layout for an amount with `integerDigitCount` digits, such as "#.###,## €". Filling a cached
 * template keeps amounts above 2^53 exact and needs neither `formatToParts` nor bigint support from Hermes' `Intl`.
 */
function getTemplate(integerDigitCount: number, currency: string, options: MoneyFormatOptions): string {
  const { locale, currencyDisplay = 'symbol' } = options;
  const cacheKey = `${locale} ${currency} ${currencyDisplay} ${integerDigitCount}`;
  const cachedTemplate = templateCache.get(cacheKey);
  if (cachedTemplate !== undefined) {
    return cachedTemplate;
  }

  const { minorDigits } = getCurrency(currency);
  const numberFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay,
    minimumFractionDigits: minorDigits,
    maximumFractionDigits: minorDigits,
  });
  const template = numberFormat.format(2 * 10 ** (integerDigitCount - 1)).replace(/\p{Nd}/gu, DIGIT_PLACEHOLDER);
  templateCache.set(cacheKey, template);
  return template;
}

function getSign(minorUnits: bigint, { showPlusSign = false }: MoneyFormatOptions): string {
  if (minorUnits < 0n) {
    return MINUS_SIGN;
  }
  return showPlusSign && minorUnits > 0n ? '+' : '';
}

export function formatMoneyParts(minorUnits: bigint, currency: string, options: MoneyFormatOptions): MoneyParts {
  const { minorDigits } = getCurrency(currency);
  const digits = String(getAbsoluteValue(minorUnits)).padStart(minorDigits + 1, '0');
  const integerDigitCount = digits.length - minorDigits;

  // One literal precedes each digit (a symbol, a separator or nothing), and the last one follows the number.
  const literals = getTemplate(integerDigitCount, currency, options).split(DIGIT_PLACEHOLDER);
  const segments = literals.map((literal, index) => literal + digits.charAt(index));
  return {
    integerPart: getSign(minorUnits, options) + segments.slice(0, integerDigitCount).join(''),
    fractionPart: segments.slice(integerDigitCount, digits.length).join(''),
    suffix: segments.slice(digits.length).join(''),
  };
}

export function formatMoney(minorUnits: bigint, currency: string, options: MoneyFormatOptions): string {
  const { integerPart, fractionPart, suffix } = formatMoneyParts(minorUnits, currency, options);
  return integerPart + fractionPart + suffix;
}

/** Returns "€" for EUR, or the ISO code when `locale` has no symbol for `currency`. */
export function getCurrencySymbol(currency: string, locale: string): string {
  const literals = getTemplate(1, currency, { locale }).split(DIGIT_PLACEHOLDER);
  return [literals.at(0), literals.at(-1)].join('').trim();
}
