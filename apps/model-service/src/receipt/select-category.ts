import { getMerchantKey } from '@expense-tracker/domain';

import { findBusinessWords } from '../category/category-words';
import { type CategorySuggestion, suggestCategory } from '../category/suggest-category';
import type { CategoryContext } from '../category/user-categories';
import { maskSpans } from '../readers/text-span';
import { findPriceLines, hasLabel } from './document-amounts';
import { type DocumentLine, hasRole } from './document-line';
import { scoreReceiptForm } from './form-scores';
import type { ParsedDocument } from './read-document';

const MIN_SENTENCE_WORD_COUNT = 5;

/** Removes what says nothing about the purchase: "Thank you for shopping", or the address "12 College Road". */
function describePurchase(line: DocumentLine, priceLines: ReadonlySet<DocumentLine>): string {
  const isAddress = hasRole(line, 'address') && /\d/.test(line.text) && !priceLines.has(line);
  const phrases = line.keywords.filter((keyword) => hasRole(keyword, 'greeting', 'merchantLabel', 'card', 'tax'));
  return isAddress ? '' : maskSpans(line.text, phrases);
}

/** A sentence below the total advertises, or states terms: "Ask our pharmacy about travel insurance". */
function maskAdvertisedBusinesses(text: string, country: string | undefined): string {
  const isSentence = text.trim().split(/ +/).length >= MIN_SENTENCE_WORD_COUNT;
  return isSentence ? maskSpans(text, findBusinessWords(text, country)) : text;
}

export function selectCategory(
  document: ParsedDocument,
  merchant: string | null,
  context: CategoryContext,
): CategorySuggestion | null {
  const priceLines = findPriceLines(document.amounts);
  const merchantKey = getMerchantKey(merchant ?? '');
  const otherLines = document.lines.filter(({ text }) => getMerchantKey(text) !== merchantKey);
  const country = document.country?.code;
  const lastSumIndex =
    document.amounts.findLast((amount) => hasLabel(amount, 'payable', 'total'))?.line.index ?? Infinity;
  const details = otherLines
    .map((line) => {
      const text = describePurchase(line, priceLines);
      return line.index > lastSumIndex ? maskAdvertisedBusinesses(text, country) : text;
    })
    .join('\n');
  return suggestCategory(
    { type: 'expense', merchant, details, country, formScores: scoreReceiptForm(document) },
    context,
  );
}
