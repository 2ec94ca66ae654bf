import type { CategoryKey } from '@expense-tracker/domain';

import { COUNTRY_PROFILES } from '../lexicon/countries';
import { countLetters } from '../readers/text-span';
import { hasLabel } from './document-amounts';
import type { ParsedDocument } from './read-document';

type ReceiptForm = { document: ParsedDocument; itemCount: number; countLines: (pattern: RegExp) => number };
type FormRule = { key: CategoryKey; score: number; matchesForm: (form: ReceiptForm) => boolean };

const MIN_ITEM_LETTER_COUNT = 2;
const BASKET_ITEM_COUNT = 5;
const LONG_RECEIPT_ITEM_COUNT = 10;
const PACKAGE_WEIGHT_PATTERN = /(?<![\d.,#-])\d{2,4} ?(?:g|gr|gm|gms|г|гр|克)(?![\p{L}\d])/iu; // 500g
const PACKAGE_VOLUME_PATTERN =
  /\p{L}{3} ?(?:\d{1,2}(?:\.\d{1,2})? ?oz|[12](?:[.,]\d{1,2})? ?(?:l|lt|ltr|л))(?![\p{L}\d])/iu; // 1,5 l
const DOSAGE_PATTERN = /\d ?(?:mg|mcg|мг|tabs?|tabl|tbl|caps|kaps|cpr|таб)(?!\p{L})/iu; // 500mg, 20 tabs
const LOOSE_WEIGHT_PATTERN = /\d[.,]\d{2,3} ?(?:kg|кг|lb)|\/ ?(?:kg|кг|lb)|\b0[.,]\d{3} ?[x*×]/i; // 0,845 kg
const FUEL_PRICE_PATTERN = /\d[.,]\d{2,3} ?[^\d\s]{0,3} ?\/ ?(?:l|lt|ltr|lit\w{1,3}|gal)\b/i; // 1,749 EUR/l
const ARTICLE_CODE_PATTERN = /^\d{6,13}(?: |$)|(?:^| )\d{12,13} /;
const RETURN_PERIOD_PATTERN =
  /(?<!\d)(?:14|15|28|30|60|90|365) ?(?:days|tage|jours|d[ií]as|giorni|dag|dni|g[üu]n|дней)/i;
const LEADING_QUANTITY_PATTERN = /^[1-9] ?[x×]? ?\p{L}{3}/iu; // 2 x Soup
const TIME_PATTERN = /\d:[0-5]\d/;

/** A rate up to this share of the standard rate is a reduced one, and not a former standard rate. */
const MAX_REDUCED_RATE_SHARE = 0.75;

/** Where food has a reduced tax rate, a receipt with only the standard rate lists other goods. */
function hasOnlyStandardTaxRate({ country, lines }: ParsedDocument): boolean {
  const countryRates = COUNTRY_PROFILES[country?.code ?? '']?.taxRates ?? [];
  const isReduced = (rate: number): boolean => rate <= MAX_REDUCED_RATE_SHARE * Math.max(...countryRates);
  const printedRates = lines.flatMap(({ percentages }) => percentages).filter((rate) => countryRates.includes(rate));
  return countryRates.some(isReduced) && printedRates.length > 0 && !printedRates.some(isReduced);
}

const FORM_RULES: FormRule[] = [
  { key: 'groceries', score: 2, matchesForm: ({ countLines }) => countLines(PACKAGE_WEIGHT_PATTERN) > 0 },
  { key: 'groceries', score: 1, matchesForm: ({ countLines }) => countLines(PACKAGE_VOLUME_PATTERN) > 0 },
  { key: 'health', score: 3, matchesForm: ({ countLines, itemCount }) => 3 * countLines(DOSAGE_PATTERN) > itemCount },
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
  {
    key: 'shopping',
    score: 0.8,
    matchesForm: ({ document, itemCount }) => itemCount > 0 && hasOnlyStandardTaxRate(document),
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
