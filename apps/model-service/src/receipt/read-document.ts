import type { ExtractionContext } from '@expense-tracker/domain';

import { getFormerCurrency } from '../country/country-currencies';
import { listDocumentLanguages } from '../country/document-languages';
import { inferCountry, type InferredCountry } from '../country/infer-country';
import type { TextLine } from '../layout/text-page';
import { COUNTRY_PROFILES } from '../lexicon/countries';
import type { ReceiptKeyword } from '../lexicon/receipt-keywords';
import type { CurrencyMatch } from '../readers/currencies';
import { type DocumentAmount, readAmounts } from './document-amounts';
import { type DocumentLine, getTextHeight, hasRole, readLine } from './document-line';
import { selectDate } from './select-date';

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

type DocumentContext = Pick<ExtractionContext, 'timeZone' | 'today'>;

const SHORT_WORD_PATTERN = /^[^\p{Lo}\p{Sc}]{1,5}$/u;
const MAX_TAX_RATE = 28;
const MAX_TAX_RATE_COUNT = 12;

/** Infers the country, with the currency that it had on the document's date. */
function inferDatedCountry(lines: DocumentLine[], context: DocumentContext): InferredCountry | null {
  const country = inferCountry(lines, context.timeZone);
  const date = country && selectDate({ lines, country }, context);
  return date ? { ...country, currency: getFormerCurrency(country.code, date.value) ?? country.currency } : country;
}

/** A short or misread keyword of another country is a coincidence: "bar" means cash only in German. */
function isPlausibleKeyword(keyword: ReceiptKeyword, word: string, country: InferredCountry | null): boolean {
  const languages = listDocumentLanguages(country?.code);
  if (keyword.languages.some((language) => languages.includes(language))) {
    return true;
  }
  const isDistinctive = !SHORT_WORD_PATTERN.test(word) || (word.length > 3 && hasRole(keyword, 'total', 'tax'));
  return keyword.isExact && (isDistinctive || !country?.isCertain);
}

/** Letters such as "SR" beside a price are a tax code unless they are the symbol of the country's currency. */
function isPlausibleCurrency(
  { kind, currencies }: CurrencyMatch,
  word: string,
  country: InferredCountry | null,
): boolean {
  return !country || kind !== 'symbol' || currencies.includes(country.currency) || !SHORT_WORD_PATTERN.test(word);
}

function dropForeignMatches(line: DocumentLine, country: InferredCountry | null): DocumentLine {
  return {
    ...line,
    keywords: line.keywords.filter((keyword) =>
      isPlausibleKeyword(keyword, line.text.slice(keyword.start, keyword.end), country),
    ),
    currencies: line.currencies.filter((match) =>
      isPlausibleCurrency(match, line.text.slice(match.start, match.end), country),
    ),
  };
}

/** OCR drops faint decimal points, so "Total 742" is 7.42 when the document also prints 7.42. */
function restoreDecimalPoints(amounts: DocumentAmount[]): DocumentAmount[] {
  const pricesByDigits = new Map(
    amounts.filter(({ decimalCount }) => decimalCount === 2).map((price) => [price.value.replace('.', ''), price]),
  );
  const printedValues = new Set([...pricesByDigits.values()].map(({ thousandths }) => thousandths));
  return amounts.map((amount) => {
    const price =
      amount.isMoney || printedValues.has(amount.thousandths) ? undefined : pricesByDigits.get(amount.value);
    return price
      ? { ...amount, value: price.value, thousandths: price.thousandths, decimalCount: 2, isMoney: true }
      : amount;
  });
}

export function readDocument(textLines: readonly TextLine[], context: DocumentContext): ParsedDocument {
  const multilingualLines = textLines.map(readLine);
  const country = inferDatedCountry(multilingualLines, context);
  const lines = multilingualLines.map((line) => dropForeignMatches(line, country));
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
    amounts: hasDecimalPrices
      ? restoreDecimalPoints(amounts.filter(({ isMoney, label }) => isMoney || label))
      : amounts,
    country,
    hasDecimalPrices,
    taxRates: [...new Set(rates)].filter((rate) => rate > 0 && rate <= MAX_TAX_RATE).slice(0, MAX_TAX_RATE_COUNT),
    medianTextHeight: heights[Math.floor(heights.length / 2)] ?? 0,
  };
}
