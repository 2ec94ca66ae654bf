import { countLetters } from '../../readers/text-span';
import { type DocumentAmount, hasLabel } from '../document-amounts';
import { hasRole } from '../document-line';
import type { ParsedDocument } from '../read-document';
import { groupItems } from '../selection';
import { isTaxAtPrintedRate, isTaxAtRate } from '../tax-rate';
import { THOUSANDTHS_PER_UNIT } from '../thousandths';

/** A printed tax: that of one rate, or a sum of others. */
export type TaxComponent = DocumentAmount & {
  /** In percent, when the line states or implies it. */
  rate: number | undefined;
};

/** The highest rate, 28%, is 22% of a total. The remainder allows for discounts after tax and for combined taxes. */
export const MAX_TAX_SHARE = 0.4;
const MAX_TABLE_ROWS = 5;
const MAX_ROW_LETTER_COUNT = 14;
/** Rates are multiples of 0.1%. */
const RATE_STEP = THOUSANDTHS_PER_UNIT / 10;

function isBelowTaxHeading({ line }: DocumentAmount, { lines }: ParsedDocument): boolean {
  return lines
    .slice(Math.max(0, line.index - MAX_TABLE_ROWS), line.index + 1)
    .some((other) => hasRole(other, 'tax', 'taxTotal', 'net'));
}

/** Finds the tax in a table row by arithmetic: it is a rate of the row's net amount or of its gross amount less tax. */
function findRowTax(
  row: DocumentAmount[],
  taxes: DocumentAmount[],
  document: ParsedDocument,
): TaxComponent | undefined {
  const values = row.map(({ thousandths }) => thousandths);
  const isTableCell = (tax: DocumentAmount): boolean =>
    tax.label !== null || countLetters(tax.line.text) <= MAX_ROW_LETTER_COUNT || hasRole(tax.line, 'tax');
  const components = taxes
    .filter((tax) => tax.thousandths > 0 && isTableCell(tax))
    .flatMap((tax) => {
      const largerValues = values.filter((value) => value > tax.thousandths);
      const exactNet = largerValues.find((net) => values.includes(net + tax.thousandths));
      const nets = exactNet ? [exactNet] : largerValues.flatMap((value) => [value, value - tax.thousandths]);
      // A rate column often has no percent sign.
      const rates = [
        ...document.taxRates,
        ...row
          .filter((other) => other !== tax && other.thousandths % RATE_STEP === 0)
          .map(({ thousandths }) => thousandths / THOUSANDTHS_PER_UNIT),
      ];
      const rate =
        tax.line.percentages.find((printed) => nets.some((net) => isTaxAtPrintedRate(tax, net, printed))) ??
        rates.find((candidate) => nets.some((net) => isTaxAtRate(tax, net, candidate)));
      const evidenceCount = [rate, exactNet, isBelowTaxHeading(tax, document)].filter(Boolean).length;
      return evidenceCount >= 2 ? [{ ...tax, rate }] : [];
    });
  return components.find(({ rate }) => rate) ?? components[0];
}

/** "Total includes VAT of 0.35" is labelled as a total, and only its size shows that it is the tax. */
function hasTaxLabel(amount: DocumentAmount): boolean {
  const namesTax = amount.label !== null && hasRole(amount.label, 'tax') && hasRole(amount.label, 'including');
  return hasLabel(amount, 'tax', 'taxTotal') || (namesTax && hasLabel(amount, 'total', 'paid'));
}

function findLabelledTax(taxes: DocumentAmount[], { taxRates }: ParsedDocument): TaxComponent | undefined {
  const labelled = taxes.filter(hasTaxLabel);
  const tax =
    labelled.findLast(({ thousandths }) => thousandths > 0 && !taxRates.includes(thousandths / THOUSANDTHS_PER_UNIT)) ??
    labelled.at(-1);
  return tax && { ...tax, rate: tax.line.percentages[0] };
}

/** India prints its central and state taxes as two equal columns. A tax that equals its rate is not such a pair. */
function listEqualColumns(component: TaxComponent, row: DocumentAmount[]): TaxComponent[] {
  if (component.thousandths / THOUSANDTHS_PER_UNIT === component.rate) {
    return [component];
  }
  return row
    .filter(({ thousandths }) => thousandths === component.thousandths)
    .map((tax) => ({ ...tax, rate: component.rate }));
}

/** Returns the taxes of a document in reading order. `total` is in thousandths. */
export function listTaxComponents(document: ParsedDocument, total: number): TaxComponent[] {
  const prices = document.amounts.filter(({ isMoney }) => isMoney || !document.hasDecimalPrices);
  return groupItems(prices, ({ line }) => line).flatMap((row) => {
    const taxes = row.filter(
      (amount) =>
        amount.thousandths <= MAX_TAX_SHARE * total &&
        !hasLabel(amount, 'discount', 'tip', 'suggestion', 'service', 'change'),
    );
    const component = findRowTax(row, taxes, document) ?? findLabelledTax(taxes, document);
    return component ? listEqualColumns(component, row) : [];
  });
}
