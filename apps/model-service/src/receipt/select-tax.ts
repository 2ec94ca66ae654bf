import type { DecimalString } from '@expense-tracker/domain';
import { sumBy } from 'es-toolkit';

import { type DocumentAmount, hasLabel } from './document-amounts';
import type { ParsedDocument } from './read-document';
import { CONFIDENCE, groupItems, rankCandidates, scoreFeatures, type Selection } from './selection';
import { findTaxBreakdown } from './tax/tax-breakdown';
import { listTaxComponents, MAX_TAX_SHARE, type TaxComponent } from './tax/tax-components';
import { isTaxAtRate } from './tax-rate';
import { formatThousandths, sumThousandths, THOUSANDTHS_PER_CENT, toThousandths } from './thousandths';

const FEATURE_WEIGHTS = {
  /** total − tax is printed or is the sum of the items, before or after rounding and tip. */
  leavesPrintedNet: 3,
  /** The amounts that the components tax at their rates add up to the total. */
  coversTotal: 3,
  /** A line labelled as the sum of the taxes has this value. */
  isLabelledSum: 2,
  /** Several components add up to another one. */
  isPrintedSum: 3,
  /** It counts every distinct tax once. */
  isSumOfAll: 2,
  isZero: -2.5,
};
/** Reached only with at least one arithmetic feature. */
const CONFIRMED_SCORE = 5;
const MAX_COMPONENT_COUNT = 24;
const TOTAL_TOLERANCE = 0.015;

/** Returns the total, and what it was before each rounding, tip or service charge. */
function listGrossAmounts({ amounts }: ParsedDocument, total: number): number[] {
  const additions = amounts
    .filter((amount) => hasLabel(amount, 'rounding', 'tip', 'service'))
    .slice(0, MAX_COMPONENT_COUNT);
  return [
    total,
    ...additions.flatMap((amount) =>
      hasLabel(amount, 'rounding')
        ? [total - amount.thousandths, total + amount.thousandths]
        : [total - amount.thousandths],
    ),
  ];
}

/** Returns the amount that includes `tax` at `rate` percent. */
function toGross(tax: number, rate: number): number {
  return (tax * (100 + rate)) / rate;
}

function coversGross(components: TaxComponent[], gross: number, { taxRates }: ParsedDocument): boolean {
  const taxed = sumBy(components, ({ thousandths, rate }) => (rate ? toGross(thousandths, rate) : Infinity));
  // Each tax is rounded to a cent, which on a small receipt is a large share of it.
  const roundingError = sumBy(components, ({ rate }) => (rate ? toGross(THOUSANDTHS_PER_CENT / 2, rate) : 0));
  const tax = { thousandths: sumThousandths(components), decimalCount: components[0]?.decimalCount ?? 0 };
  return (
    Math.abs(taxed - gross) <= Math.max(TOTAL_TOLERANCE * gross, roundingError) ||
    taxRates.some((rate) => isTaxAtRate(tax, gross - tax.thousandths, rate))
  );
}

/** Returns every run of consecutive components, because a receipt may print its taxes twice. */
function listRuns(components: TaxComponent[]): TaxComponent[][] {
  const runs = components.flatMap((_, start) =>
    components.slice(start).map((__, offset) => components.slice(start, start + offset + 1)),
  );
  return runs.sort((first, second) => first.length - second.length);
}

function createSelection(amounts: DocumentAmount[], confidence: number): Selection<DecimalString> {
  return {
    value: formatThousandths(sumThousandths(amounts)),
    confidence,
    segments: amounts.flatMap(({ segments }) => segments),
  };
}

function getTaxName({ label, line }: TaxComponent): string | undefined {
  const keyword = label?.role === 'tax' ? label.keywords.find(({ roles }) => roles.includes('tax')) : undefined;
  return keyword && line.text.slice(keyword.start, keyword.end).toLowerCase();
}

/** Equal values are one tax printed twice, unless they are neighbours with different names, such as CGST and SGST. */
function listDistinctComponents(components: TaxComponent[]): TaxComponent[] {
  return groupItems(components, ({ thousandths }) => thousandths).flatMap(([first, second]) => {
    if (!second || second.line.index - first.line.index > 1) {
      return [first];
    }
    const names = new Set([getTaxName(first), getTaxName(second)]);
    return second.line === first.line || (names.size === 2 && !names.has(undefined)) ? [first, second] : [first];
  });
}

/** Selects the sum of all taxes in `totalValue`, with three decimals. Returns null when no tax is printed. */
export function selectTax(document: ParsedDocument, totalValue: DecimalString): Selection<DecimalString> | null {
  const total = toThousandths(totalValue);
  const grossAmounts = listGrossAmounts(document, total);
  const items = document.amounts.filter(({ label }) => !label?.isClear);
  const netAmounts = new Set([sumThousandths(items), ...document.amounts.map(({ thousandths }) => thousandths)]);
  const allComponents = listTaxComponents(document, total).slice(-MAX_COMPONENT_COUNT);
  const distinctComponents = listDistinctComponents(allComponents);

  const candidates = [...listRuns(allComponents), distinctComponents]
    .filter((components) => components.length > 0 && sumThousandths(components) <= MAX_TAX_SHARE * total)
    .map((components) => {
      const tax = sumThousandths(components);
      const positiveComponents = components.filter(({ thousandths }) => thousandths > 0);
      const equalComponents = allComponents.filter(({ thousandths }) => thousandths === tax);
      const features = {
        leavesPrintedNet: tax > 0 && grossAmounts.some((gross) => netAmounts.has(gross - tax)),
        coversTotal: grossAmounts.some((gross) => coversGross(positiveComponents, gross, document)),
        isLabelledSum: equalComponents.some((component) => hasLabel(component, 'taxTotal', 'total')),
        isPrintedSum: positiveComponents.length > 1 && equalComponents.length > 0,
        isSumOfAll: tax === sumThousandths(distinctComponents),
        isZero: tax === 0,
      };
      return { components, score: scoreFeatures(features, FEATURE_WEIGHTS) };
    });

  const [best] = rankCandidates(candidates);
  if (best && best.score >= CONFIRMED_SCORE) {
    return createSelection(best.components, CONFIDENCE.confirmed);
  }
  const breakdown = findTaxBreakdown(document, total);
  if (breakdown.length > 0) {
    return createSelection(breakdown, CONFIDENCE.likely);
  }
  return best ? createSelection(best.components, CONFIDENCE.uncertain) : null;
}
