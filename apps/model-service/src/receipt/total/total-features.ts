import { type DocumentAmount, hasLabel } from '../document-amounts';
import { getTextHeight } from '../document-line';
import type { ParsedDocument } from '../read-document';
import { groupItems, scoreFeatures } from '../selection';
import { isTaxAtRate } from '../tax-rate';
import { findIdentities } from './identities';
import { findLargestPrice, getLabelStrength, hasOtherLabel, hasUsualFormat, isForeign } from './price-evidence';

const FEATURE_WEIGHTS = {
  /** The strongest label among the value's occurrences. */
  labelStrength: 5,
  /** Every occurrence is labelled as something else, such as tax or change. */
  hasOtherLabel: -3,
  /** It is printed on several lines. */
  isRepeated: 1,
  /** One of those lines is a payment. */
  isRepeatedAsPayment: 1.5,
  isNetPayment: 4,
  isTendered: -4,
  isColumnSum: 2.75,
  isAdjustedTotal: 2,
  isSuperseded: -5,
  /** All its occurrences are above another value that is labelled as the final total. */
  precedesPayable: -3,
  /** Another amount is the tax that this value includes at one of the document's rates. */
  includesPrintedTax: 1.5,
  /** In much of Asia "net amount" is the final total, which shows in that no price exceeds it. */
  isFinalNet: 2.5,
  isLargeType: 1,
  /** Its ratio to the largest price of the document. */
  relativeSize: 3,
  /** An integer among prices with decimals, or the reverse. */
  hasUnusualFormat: -3,
  /** It is a conversion into a currency other than the country's. */
  isSecondCurrency: -3,
};

export type TotalCandidate = {
  /** The occurrence with the strongest label. */
  amount: DocumentAmount;
  occurrences: DocumentAmount[];
  features: Record<keyof typeof FEATURE_WEIGHTS, boolean | number>;
  score: number;
};

const LARGE_TYPE_RATIO = 1.35;
const MAX_TAX_CANDIDATES = 100;

/** Returns the distinct positive values of a document, each with its features and score. */
export function listTotalCandidates(document: ParsedDocument): TotalCandidate[] {
  const amounts = document.amounts.filter(({ thousandths }) => thousandths > 0);
  const identities = findIdentities(document.amounts, document.taxRates);
  const taxCandidates = amounts
    .filter((amount) => !amount.label || hasLabel(amount, 'tax', 'taxTotal'))
    .slice(-MAX_TAX_CANDIDATES);
  const groups = groupItems(amounts, ({ thousandths }) => thousandths);
  const largestPrice = findLargestPrice(groups, identities, document);
  const totals = amounts.filter((amount) => hasLabel(amount, 'total', 'payable'));
  const hasClearTotal = totals.some(
    (total) => total.label?.isClear && !identities.supersededTotals.has(total.thousandths),
  );
  const payableIndex = amounts.find((amount) => hasLabel(amount, 'payable') && amount.label?.isClear)?.line.index ?? 0;
  const hasLocalPrices = totals.some((total) => !isForeign(total, document));

  return groups.map((occurrences) => {
    const amount = occurrences.reduce((best, next) => (getLabelStrength(next) > getLabelStrength(best) ? next : best));
    const value = amount.thousandths;
    const isRepeated = occurrences.some(({ line }) => line !== amount.line);
    const isPayment = occurrences.some((occurrence) => hasLabel(occurrence, 'paid', 'card', 'cash'));
    const isPaidOut = amount.isNegative && occurrences.some((occurrence) => hasLabel(occurrence, 'change'));
    const features = {
      labelStrength: getLabelStrength(amount),
      hasOtherLabel: occurrences.every(hasOtherLabel),
      isRepeated,
      isRepeatedAsPayment: isRepeated && (isPayment || isPaidOut),
      isNetPayment: identities.netPayments.has(value),
      isTendered: identities.tendered.has(value),
      isColumnSum: identities.columnSums.has(value),
      isAdjustedTotal: identities.adjustedTotals.has(value),
      isSuperseded: identities.supersededTotals.has(value),
      precedesPayable: occurrences.every(({ line }) => line.index < payableIndex),
      includesPrintedTax: taxCandidates.some((tax) =>
        document.taxRates.some((rate) => isTaxAtRate(tax, value - tax.thousandths, rate)),
      ),
      isLargeType: occurrences.some(
        ({ segments }) => getTextHeight(segments) >= LARGE_TYPE_RATIO * document.medianTextHeight,
      ),
      isFinalNet: hasLabel(amount, 'net') && value >= largestPrice && !hasClearTotal,
      relativeSize: Math.min(1, value / largestPrice),
      hasUnusualFormat:
        !identities.adjustedTotals.has(value) &&
        !occurrences.some((occurrence) => hasUsualFormat(occurrence, document)),
      isSecondCurrency: isForeign(amount, document) && hasLocalPrices,
    };
    return { amount, occurrences, features, score: scoreFeatures(features, FEATURE_WEIGHTS) };
  });
}
