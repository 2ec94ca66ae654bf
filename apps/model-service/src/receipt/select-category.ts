import { type CategoryKey, getMerchantKey } from '@expense-tracker/domain';

import { type CategorySuggestion, suggestCategory } from '../category/suggest-category';
import type { CategoryContext } from '../category/user-categories';
import { countLetters, maskSpans } from '../readers/text-span';
import { findPriceLines, hasLabel } from './document-amounts';
import { type DocumentLine, hasRole } from './document-line';
import type { ParsedDocument } from './read-document';

const MIN_GROCERY_ITEM_COUNT = 10;
const MIN_ITEM_LETTER_COUNT = 3;
// An EAN-13 or UPC code.
const BARCODE_PATTERN = /(?:^| )\d{12,13}(?: |$)/;

/** Most till receipts are from restaurants or food shops, and those of shops are long or list barcodes. */
function getLikelyCategory({ lines, amounts }: ParsedDocument): CategoryKey {
  const items = amounts.filter(({ label, line }) => !label && countLetters(line.text) >= MIN_ITEM_LETTER_COUNT);
  const isLong = new Set(items.map(({ line }) => line)).size >= MIN_GROCERY_ITEM_COUNT;
  const hasBarcodes = lines.some(({ text, keywords }) => keywords.length === 0 && BARCODE_PATTERN.test(text));
  const hasTableService = amounts.some((amount) => hasLabel(amount, 'tip', 'service'));
  return (isLong || hasBarcodes) && !hasTableService ? 'groceries' : 'dining';
}

/** Removes what says nothing about the purchase: "Thank you for shopping", or the address "12 College Road". */
function describePurchase(line: DocumentLine, priceLines: ReadonlySet<DocumentLine>): string {
  const isAddress = hasRole(line, 'address') && /\d/.test(line.text) && !priceLines.has(line);
  const phrases = line.keywords.filter((keyword) => hasRole(keyword, 'greeting', 'merchantLabel', 'card', 'tax'));
  return isAddress ? '' : maskSpans(line.text, phrases);
}

export function selectCategory(
  document: ParsedDocument,
  merchant: string | null,
  context: CategoryContext,
): CategorySuggestion | null {
  const priceLines = findPriceLines(document.amounts);
  const merchantKey = getMerchantKey(merchant ?? '');
  const otherLines = document.lines.filter(({ text }) => getMerchantKey(text) !== merchantKey);
  const details = otherLines.map((line) => describePurchase(line, priceLines)).join('\n');
  return suggestCategory(
    { type: 'expense', merchant, details, country: document.country?.code, likelyKey: getLikelyCategory(document) },
    context,
  );
}
