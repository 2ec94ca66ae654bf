import type { DecimalString } from '@expense-tracker/domain';

import { type DocumentAmount, hasLabel } from './document-amounts';
import { hasRole } from './document-line';
import type { ParsedDocument } from './read-document';
import { CONFIDENCE, rankCandidates, type Selection } from './selection';
import { listTotalCandidates, type TotalCandidate } from './total/total-features';

export type TotalSelection = Selection<DecimalString> & {
  /** The occurrence with the strongest label. */
  amount: DocumentAmount;
  occurrences: DocumentAmount[];
};

const MIN_CLEAR_MARGIN = 2;
const MIN_UNCONFIRMED_MARGIN = 4;
const MIN_LEGIBLE_CONFIDENCE = 0.95;

/** A card slip has a tip line and a second total below its printed amount, and both are filled in by hand. */
function hasTipLineBelow({ occurrences }: TotalCandidate, { lines }: ParsedDocument): boolean {
  return lines
    .slice((occurrences.at(-1)?.line.index ?? 0) + 1)
    .filter((line) => hasRole(line, 'tip') && !hasRole(line, 'suggestion', 'total'))
    .flatMap((tipLine) => lines.slice(tipLine.index + 1, tipLine.index + 3))
    .some((line) => hasRole(line, 'total', 'payable') && line.percentages.length === 0);
}

/** Confidence follows from the margin over the runner-up and from the number of independent confirmations. */
function estimateConfidence(candidate: TotalCandidate, margin: number, document: ParsedDocument): number {
  const { features, amount } = candidate;
  const confirmationCount = [
    features.isRepeated,
    features.isNetPayment,
    features.isColumnSum || features.isAdjustedTotal,
    features.includesPrintedTax,
  ].filter(Boolean).length;
  const isContradicted =
    features.isSuperseded ||
    features.precedesPayable ||
    features.isTendered ||
    features.hasUnusualFormat ||
    hasTipLineBelow(candidate, document);
  if (isContradicted || margin < MIN_CLEAR_MARGIN) {
    return confirmationCount > 0 ? CONFIDENCE.uncertain : CONFIDENCE.weak;
  }
  const hasTotalLabel = hasLabel(amount, 'payable', 'total') && amount.label?.isClear === true;
  const isLabelSufficient =
    hasTotalLabel || (amount.label !== null && features.isColumnSum && margin >= MIN_UNCONFIRMED_MARGIN);
  if (confirmationCount >= (isLabelSufficient ? 1 : 2)) {
    return CONFIDENCE.confirmed;
  }
  const isLegible = amount.segments.every(({ confidence }) => confidence >= MIN_LEGIBLE_CONFIDENCE);
  // A subtotal or a card payment should have confirmed the total, so one of them was misread.
  const shouldBeConfirmed = document.amounts.some((other) => other.isMoney && hasLabel(other, 'subtotal', 'card'));
  return hasTotalLabel && isLegible && !shouldBeConfirmed && margin >= MIN_UNCONFIRMED_MARGIN
    ? CONFIDENCE.likely
    : CONFIDENCE.uncertain;
}

/** Selects the amount paid, with tax, rounding and tip. Returns null for a document without amounts. */
export function selectTotal(document: ParsedDocument): TotalSelection | null {
  const [best, runnerUp] = rankCandidates(listTotalCandidates(document));
  if (!best) {
    return null;
  }
  const { amount, occurrences } = best;
  const confidence = estimateConfidence(best, best.score - (runnerUp?.score ?? 0), document);
  return { value: amount.value, confidence, segments: amount.segments, amount, occurrences };
}
