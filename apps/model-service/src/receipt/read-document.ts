import type { ExtractionContext } from '@expense-tracker/domain';

import { inferCountry, type InferredCountry } from '../country/infer-country';
import type { TextLine } from '../layout/text-page';
import { COUNTRY_PROFILES } from '../lexicon/countries';
import { type DocumentAmount, readAmounts } from './document-amounts';
import { type DocumentLine, getTextHeight, readLine } from './document-line';

/** The candidates of a receipt or an invoice, from which each field's selector chooses. */
export type ParsedDocument = {
  lines: DocumentLine[];
  amounts: DocumentAmount[];
  country: InferredCountry | null;
  /** True when prices are printed with decimals, so that an integer is probably not a price. */
  hasDecimalPrices: boolean;
  /** The printed percentages and the country's tax rates. */
  taxRates: number[];
  medianTextHeight: number;
};

const MAX_TAX_RATE = 28;
const MAX_TAX_RATE_COUNT = 12;

export function readDocument(
  textLines: readonly TextLine[],
  context: Pick<ExtractionContext, 'timeZone'>,
): ParsedDocument {
  const lines = textLines.map(readLine);
  const country = inferCountry(lines, context.timeZone);
  const amounts = readAmounts(lines, country?.currency);

  const decimalPriceCount = amounts.filter(({ decimalCount }) => decimalCount > 0).length;
  const integerPriceCount = amounts.filter(
    ({ decimalCount, isMoney, label }) => decimalCount === 0 && (isMoney || label),
  ).length;
  const hasDecimalPrices = decimalPriceCount > 0 && decimalPriceCount >= integerPriceCount;

  const rates = [
    ...lines.flatMap(({ percentages }) => percentages),
    ...(COUNTRY_PROFILES[country?.code ?? '']?.taxRates ?? []),
  ];
  const heights = textLines.map(({ segments }) => getTextHeight(segments)).sort((first, second) => first - second);
  return {
    lines,
    amounts: hasDecimalPrices ? amounts.filter(({ isMoney, label }) => isMoney || label) : amounts,
    country,
    hasDecimalPrices,
    taxRates: [...new Set(rates)].filter((rate) => rate > 0 && rate <= MAX_TAX_RATE).slice(0, MAX_TAX_RATE_COUNT),
    medianTextHeight: heights[Math.floor(heights.length / 2)] ?? 0,
  };
}
