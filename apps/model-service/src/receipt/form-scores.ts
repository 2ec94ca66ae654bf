import type { CategoryKey } from '@expense-tracker/domain';

import { countLetters } from '../readers/text-span';
import { hasLabel } from './document-amounts';
import type { ParsedDocument } from './read-document';

type ReceiptForm = { document: ParsedDocument; itemCount: number; countLines: (pattern: RegExp) => number };
type FormRule = { key: CategoryKey; score: number; matchesForm: (form: ReceiptForm) => boolean };

const MIN_ITEM_LETTER_COUNT = 2;
const BASKET_ITEM_COUNT = 5;
const LONG_RECEIPT_ITEM_COUNT = 10;
const PACKAGE_WEIGHT_PATTERN = /(?<![\d.,#-])\d{2,4} ?(?:g|gr|gm|gms|г|гр|克)(?![\p{L}\d])/iu; // 500g
const LOOSE_WEIGHT_PATTERN = /\d[.,]\d{2,3} ?(?:kg|кг|lb)|\/ ?(?:kg|кг|lb)|\b0[.,]\d{3} ?[x*×]/i; // 0,845 kg
const FUEL_PRICE_PATTERN = /\d[.,]\d{2,3} ?[^\d\s]{0,3} ?\/ ?(?:l|lt|ltr|lit\w{1,3}|gal)\b/i; // 1,749 EUR/l
const ARTICLE_CODE_PATTERN = /^\d{6,13}(?: |$)|(?:^| )\d{12,13} /;
const RETURN_PERIOD_PATTERN =
  /(?<!\d)(?:14|15|28|30|60|90|365) ?(?:days|tage|jours|d[ií]as|giorni|dag|dni|g[üu]n|дней)/i;
const LEADING_QUANTITY_PATTERN = /^[1-9] ?[x×]? ?\p{L}{3}/iu; // 2 x Soup
const TIME_PATTERN = /\d:[0-5]\d/;

const FORM_RULES: FormRule[] = [
  { key: 'groceries', score: 2, matchesForm: ({ countLines }) => countLines(PACKAGE_WEIGHT_PATTERN) > 0 },
  { key: 'groceries', score: 3, matchesForm: ({ countLines }) => countLines(LOOSE_WEIGHT_PATTERN) > 0 },
  { key: 'groceries', score: 0.8, matchesForm: ({ itemCount }) => itemCount >= LONG_RECEIPT_ITEM_COUNT },
  { key: 'groceries', score: 0.3, matchesForm: ({ itemCount }) => itemCount > 0 },
  {
    key: 'shopping',
    score: 0.9,
    matchesForm: ({ countLines, itemCount }) => itemCount > 0 && 2 * countLines(ARTICLE_CODE_PATTERN) >= itemCount,
  },
  {
    key: 'groceries',
    score: 0.8,
    matchesForm: ({ countLines }) => countLines(ARTICLE_CODE_PATTERN) >= BASKET_ITEM_COUNT,
  },
  { key: 'shopping', score: 1.5, matchesForm: ({ countLines }) => countLines(RETURN_PERIOD_PATTERN) > 0 },
  {
    key: 'dining',
    score: 2,
    matchesForm: ({ document }) => document.amounts.some((amount) => hasLabel(amount, 'tip', 'service')),
  },
  {
    key: 'dining',
    score: 0.9,
    matchesForm: ({ countLines, itemCount }) => itemCount > 0 && 2 * countLines(LEADING_QUANTITY_PATTERN) >= itemCount,
  },
  {
    key: 'transport',
    score: 3,
    matchesForm: ({ countLines, itemCount }) =>
      countLines(FUEL_PRICE_PATTERN) > 0 && itemCount < LONG_RECEIPT_ITEM_COUNT,
  },
  // A ticket lists no items, and one for parking or a ride has a start and an end.
  {
    key: 'transport',
    score: 0.9,
    matchesForm: ({ countLines, itemCount }) => itemCount <= 1 && countLines(TIME_PATTERN) >= 2,
  },
];

/** Scores categories by the form of a receipt, which holds in every language. A score of 1 equals one item word. */
export function scoreReceiptForm(document: ParsedDocument): Map<CategoryKey, number> {
  const items = document.amounts.filter(
    ({ label, line }) => !label && (line.cells.length > 1 || countLetters(line.text) >= MIN_ITEM_LETTER_COUNT),
  );
  const form: ReceiptForm = {
    document,
    itemCount: new Set(items.map(({ line }) => line)).size,
    countLines: (pattern) => document.lines.filter(({ text }) => pattern.test(text)).length,
  };
  const scores = new Map<CategoryKey, number>();
  for (const { key, score } of FORM_RULES.filter(({ matchesForm }) => matchesForm(form))) {
    scores.set(key, (scores.get(key) ?? 0) + score);
  }
  return scores;
}
