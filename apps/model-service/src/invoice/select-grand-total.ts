import { type DocumentAmount, hasLabel } from '../receipt/document-amounts';
import type { ParsedDocument } from '../receipt/read-document';
import type { TotalSelection } from '../receipt/select-total';
import { CONFIDENCE, groupItems, rankCandidates, scoreFeatures } from '../receipt/selection';
import { listTotalCandidates } from '../receipt/total/total-features';

// The features of a receipt's total, without those of cash payments. On an invoice the label matters more than a sum.
const FEATURE_WEIGHTS = {
  labelStrength: 6,
  hasOtherLabel: -3,
  isRepeated: 1,
  isRepeatedAsPayment: 1,
  isColumnSum: 1,
  isAdjustedTotal: 2,
  isSuperseded: -4,
  includesPrintedTax: 1.5,
  isLargeType: 1,
  relativeSize: 5,
  /** A postcode, a quantity or a reference number. */
  isPlainNumber: -5,
  /** It is not in the currency of most prices, like a total that is converted for the tax office. */
  isConversion: -6,
};
const MIN_CLEAR_MARGIN = 2;
const MIN_LEGIBLE_CONFIDENCE = 0.95;

function findMainCurrencies(amounts: DocumentAmount[]): string[] {
  const currencyLists = amounts.flatMap(({ currency }) => (currency ? [currency.currencies] : []));
  return groupItems(currencyLists, String).sort((first, second) => second.length - first.length)[0]?.[0] ?? [];
}

/** Selects the total of an invoice whose `amounts` exclude balances. Returns null when it has no amount. */
export function selectGrandTotal(document: ParsedDocument): TotalSelection | null {
  const mainCurrencies = findMainCurrencies(document.amounts);
  const isConverted = ({ currency }: DocumentAmount): boolean =>
    currency !== null && !currency.currencies.some((code) => mainCurrencies.includes(code));
  const hasUnconvertedTotal = document.amounts.some(
    (amount) => hasLabel(amount, 'total', 'payable') && !isConverted(amount),
  );

  const candidates = listTotalCandidates(document).map(({ amount, occurrences, features: receiptFeatures }) => {
    const features = {
      ...receiptFeatures,
      isPlainNumber: occurrences.every(
        ({ isMoney, label }) => !isMoney && (document.hasDecimalPrices || !label?.isClear),
      ),
      isConversion: hasUnconvertedTotal && isConverted(amount),
    };
    return {
      amount,
      occurrences,
      features,
      score: scoreFeatures<keyof typeof FEATURE_WEIGHTS>(features, FEATURE_WEIGHTS),
    };
  });
  const [best, secondBest] = rankCandidates(candidates);
  if (!best) {
    return null;
  }

  const { amount, occurrences, features } = best;
  const isConfirmed = [
    features.isRepeated,
    features.isColumnSum,
    features.isAdjustedTotal,
    features.includesPrintedTax,
  ].some(Boolean);
  const isLegible = amount.segments.every(({ confidence }) => confidence >= MIN_LEGIBLE_CONFIDENCE);
  const isLabelled = amount.label?.isClear === true && hasLabel(amount, 'total', 'payable', 'paid');
  const isLikely =
    isLabelled && (isConfirmed || isLegible) && best.score - (secondBest?.score ?? 0) >= MIN_CLEAR_MARGIN;
  const confidence = isLikely ? CONFIDENCE.likely : CONFIDENCE.uncertain;
  return { value: amount.value, confidence, segments: amount.segments, amount, occurrences };
}
