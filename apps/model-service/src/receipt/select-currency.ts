import type { ExtractionContext } from '@expense-tracker/domain';

import { type CurrencyMatch, resolveCurrency } from '../readers/currencies';
import type { ParsedDocument } from './read-document';
import type { TotalSelection } from './select-total';
import { CONFIDENCE, groupItems } from './selection';

export type CurrencySelection = { currency: string; confidence: number; isDefaulted: boolean };

function getMostFrequent(matches: CurrencyMatch[]): CurrencyMatch | undefined {
  const groups = groupItems(matches, ({ currencies }) => currencies.join());
  return groups.sort((first, second) => second.length - first.length)[0]?.[0];
}

/**
 * Selects, in order of precedence: a code beside the total, the country's currency unless the prices name another, the
 * symbol of the prices, and last the home currency.
 */
export function selectCurrency(
  { amounts, lines, country }: ParsedDocument,
  total: Pick<TotalSelection, 'occurrences'> | null,
  context: Pick<ExtractionContext, 'homeCurrency' | 'timeZone'>,
): CurrencySelection {
  const occurrences = total?.occurrences ?? [];
  const totalMatches = occurrences.flatMap(({ currency }) => currency ?? []);
  const codes = lines.flatMap(({ currencies }) => currencies).filter(({ kind }) => kind === 'code');
  const priceMatch =
    getMostFrequent(totalMatches) ?? getMostFrequent(amounts.flatMap(({ currency }) => currency ?? []));
  // A code elsewhere explains a shared symbol: "All amounts in CAD".
  const explainingCodes = codes.filter(({ currencies: [code = ''] }) =>
    totalMatches.some(({ currencies }) => currencies.includes(code)),
  );
  const code = totalMatches.find(({ kind }) => kind === 'code') ?? getMostFrequent(explainingCodes);
  if (code) {
    return { ...resolveCurrency(code.currencies, context), isDefaulted: false };
  }

  if (country) {
    const isConfirmed = priceMatch?.currencies[0] === country.currency;
    // OCR invents and confuses symbols, so only a PDF's text layer can contradict a certain country.
    const isExactText =
      totalMatches.length > 0 &&
      occurrences.every(({ segments }) => segments.every(({ confidence }) => confidence === 1));
    const namesOtherCurrency = priceMatch !== undefined && !priceMatch.currencies.includes(country.currency);
    if (!namesOtherCurrency || (country.isCertain && !isExactText)) {
      const isLikely = isConfirmed || (country.isCertain && !(namesOtherCurrency && totalMatches.length > 0));
      return {
        currency: country.currency,
        confidence: isLikely ? CONFIDENCE.likely : CONFIDENCE.uncertain,
        isDefaulted: false,
      };
    }
  }

  const match = priceMatch ?? getMostFrequent(codes);
  return match
    ? { ...resolveCurrency(match.currencies, context), isDefaulted: false }
    : { currency: context.homeCurrency, confidence: CONFIDENCE.weak, isDefaulted: true };
}
