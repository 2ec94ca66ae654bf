import { type DocumentAmount, hasLabel } from '../document-amounts';
import { hasRole } from '../document-line';
import type { ParsedDocument } from '../read-document';
import { groupItems } from '../selection';
import { isTaxAtRate } from '../tax-rate';
import { THOUSANDTHS_PER_CENT } from '../thousandths';

/** The tax at one rate, with the part of the total that includes it. */
type TaxedPart = { tax: DocumentAmount; rate: number; gross: number };

const MAX_AMOUNT_COUNT = 40;
const MAX_PART_COUNT = 30;
const MAX_RATE_COUNT = 3;

function isNearTaxText({ line }: DocumentAmount, { lines }: ParsedDocument): boolean {
  const nearbyLines = lines.slice(Math.max(0, line.index - 1), line.index + 2);
  return line.percentages.length > 0 || nearbyLines.some((other) => hasRole(other, 'tax', 'taxTotal'));
}

function listTaxedParts(document: ParsedDocument, total: number): TaxedPart[] {
  const amounts = document.amounts.slice(-MAX_AMOUNT_COUNT);
  const values = [...new Set([total, ...amounts.map(({ thousandths }) => thousandths)])];
  const parts = amounts
    .filter((tax) => !hasLabel(tax, 'tip', 'service', 'discount', 'suggestion', 'change'))
    .flatMap((tax) => {
      // A price may be any share of the total by chance, so it needs a printed net amount or a mention of tax.
      const nets = isNearTaxText(tax, document) ? values.flatMap((value) => [value, value - tax.thousandths]) : values;
      return document.taxRates.flatMap((rate) =>
        nets.filter((net) => isTaxAtRate(tax, net, rate)).map((net) => ({ tax, rate, gross: net + tax.thousandths })),
      );
    });
  return groupItems(parts, ({ tax, gross }) => `${tax.thousandths} ${gross}`)
    .map(([first]) => first)
    .slice(-MAX_PART_COUNT);
}

function findParts(parts: TaxedPart[], gross: number, partCount: number): TaxedPart[] | null {
  if (partCount === 0) {
    return Math.abs(gross) <= THOUSANDTHS_PER_CENT ? [] : null;
  }
  for (const part of parts) {
    const higherRateParts = parts.filter(({ tax, rate }) => tax !== part.tax && rate > part.rate);
    const otherParts = findParts(higherRateParts, gross - part.gross, partCount - 1);
    if (otherParts) {
      return [part, ...otherParts];
    }
  }
  return null;
}

/** Finds taxes without their labels: the fewest amounts, one for each rate, whose taxed parts add up to `total`. */
export function findTaxBreakdown(document: ParsedDocument, total: number): DocumentAmount[] {
  const parts = listTaxedParts(document, total);
  for (let partCount = 1; partCount <= MAX_RATE_COUNT; partCount += 1) {
    const breakdown = findParts(parts, total, partCount);
    if (breakdown) {
      return breakdown.map(({ tax }) => tax);
    }
  }
  return [];
}
