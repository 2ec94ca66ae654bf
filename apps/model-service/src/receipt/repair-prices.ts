import { normalizeDigits } from '@expense-tracker/domain';

// Full-width Latin, half-width kana, ligatures and Arabic presentation forms.
const WIDTH_VARIANT_PATTERN = /[\u3000\ufb00-\uffef]+/g;
const PRICE_WITH_LETTER_O_PATTERN = /(?<![\p{L}\d])[\dOo]{1,6}[.,][\dOo]{2}(?![\p{L}\d])/gu; // 1O.5O
const EURO_AS_SEPARATOR_PATTERN = /(?<=\d)€(\d{2})(?![\d.,])/g; // 2€50
const RAISED_POINT_PATTERN = /(?<=\d)(?<!:\d{2})·(?=\d)/g; // 0·34, but not 12:41·05
const LOST_POINT_PATTERN = /(?<=^\d{1,4}) (?=\d{2}$)/; // 6 00
const SPACED_SEPARATOR_PATTERN = /(?<=\d) ?([.,]) ?(?=\d{2,3}(?![\d:/]|[.,]\d{2}(?!\d)))/g; // 2, 90

/** Corrects what OCR commonly does to the prices in one segment's `text`. */
export function repairPrices(text: string): string {
  return normalizeDigits(text.replace(WIDTH_VARIANT_PATTERN, (characters) => characters.normalize('NFKC')))
    .replace(PRICE_WITH_LETTER_O_PATTERN, (price) => (/\d/.test(price) ? price.replace(/o/gi, '0') : price))
    .replace(EURO_AS_SEPARATOR_PATTERN, '.$1€')
    .replace(RAISED_POINT_PATTERN, '.')
    .replace(LOST_POINT_PATTERN, '.')
    .replace(SPACED_SEPARATOR_PATTERN, '$1');
}
