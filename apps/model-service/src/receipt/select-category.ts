import { getMerchantKey } from '@expense-tracker/domain';

import { type CategorySuggestion, suggestCategory } from '../category/suggest-category';
import type { CategoryContext } from '../category/user-categories';
import { maskSpans } from '../readers/text-span';
import { findPriceLines } from './document-amounts';
import { type DocumentLine, hasRole } from './document-line';
import { scoreReceiptForm } from './form-scores';
import type { ParsedDocument } from './read-document';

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
    { type: 'expense', merchant, details, country: document.country?.code, formScores: scoreReceiptForm(document) },
    context,
  );
}
