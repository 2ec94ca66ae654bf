import type { ExtractionContext } from '@expense-tracker/domain';

import type { InferredCountry } from '../country/infer-country';
import { type CurrencyMatch, resolveCurrency } from '../readers/currencies';
import type { ParsedDocument } from './read-document';
import type { TotalSelection } from './select-total';
import { CONFIDENCE, groupItems } from './selection';

export type CurrencySelection = { currency: string; confidence: number; isDefaulted: boolean };

function getMostFrequent(matches: CurrencyMatch[]): CurrencyMatch | undefined {
  const groups = groupItems(matches, ({ currencies }) => currencies.join());
  return groups.sort((first, second) => second.length - first.length)[0]?.[0];
}

/** Returns a code beside the total, or a code elsewhere that explains its symbol: "All amounts in CAD". */
function findTotalCode(totalMatches: CurrencyMatch[], codes: CurrencyMatch[]): CurrencyMatch | undefined {
  const totalCurrencies = new Set(totalMatches.flatMap(({ currencies }) => currencies));
  const explainingCodes = codes.filter(({ currencies }) => currencies.some((code) => totalCurrencies.has(code)));
  return totalMatches.find(({ kind }) => kind === 'code') ?? getMostFrequent(explainingCodes);
}

/** Returns the confidence in the country's currency, or null when the printed `symbol` outweighs the country. */
function weighCountry(
  country: InferredCountry,
  symbol: CurrencyMatch | undefined,
  isExactText: boolean,
): number | null {
  const confidence = country.isCertain ? CONFIDENCE.likely : CONFIDENCE.uncertain;
  if (!symbol) {
    return confidence;
  }
  if (symbol.currencies.includes(country.currency)) {
    // "$" alone suggests the United States, which must not overrule the user's own dollar.
    return country.isCertain || symbol.currencies[0] !== country.currency ? confidence : null;
  }
  // OCR invents and confuses symbols, so only a PDF's text layer can contradict a certain country.
  return country.isCertain && !isExactText ? CONFIDENCE.uncertain : null;
}

/** Selects the first of: a code beside the total, the country's currency, the prices' symbol, the home currency. */
export function selectCurrency(
  { amounts, lines, country }: ParsedDocument,
  total: Pick<TotalSelection, 'occurrences'> | null,
  context: Pick<ExtractionContext, 'homeCurrency' | 'timeZone'>,
): CurrencySelection {
  const occurrences = total?.occurrences ?? [];
  const totalMatches = occurrences.flatMap(({ currency }) => currency ?? []);
  const codes = lines.flatMap(({ currencies }) => currencies).filter(({ kind }) => kind === 'code');
  const totalCode = findTotalCode(totalMatches, codes);
  const symbol = getMostFrequent(totalMatches) ?? getMostFrequent(amounts.flatMap(({ currency }) => currency ?? []));

  if (country && !totalCode) {
    const isExactText = occurrences.some(
      ({ currency, segments }) => currency !== null && segments.every(({ confidence }) => confidence === 1),
    );
    const confidence = weighCountry(country, symbol, isExactText);
    if (confidence !== null) {
      return { currency: country.currency, confidence, isDefaulted: false };
    }
  }
  const match = totalCode ?? symbol ?? getMostFrequent(codes);
  return match
    ? { ...resolveCurrency(match.currencies, context), isDefaulted: false }
    : { currency: context.homeCurrency, confidence: CONFIDENCE.weak, isDefaulted: true };
}
