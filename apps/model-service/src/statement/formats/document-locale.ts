import type { ExtractionContext } from '@expense-tracker/domain';

import { CURRENCIES_BY_COUNTRY } from '../../country/country-currencies';
import { getCountryDateOrder } from '../../country/date-order';
import { inferCountry, type InferredCountry } from '../../country/infer-country';
import { findReceiptKeywords } from '../../lexicon/receipt-keywords';
import { findCurrencies, resolveCurrency, type ResolvedCurrency } from '../../readers/currencies';
import type { DateOrder } from '../../readers/date-formats';
import { maskSpans } from '../../readers/text-span';
import { CONFIDENCE } from '../confidence';
import { findMostFrequent } from '../majority';
import type { TextCells } from '../statement-document';
import { findLabelLanguages, findTitleWords, hasLabel, listPhraseLabels, readTitle } from '../vocabulary';

const IBAN_PATTERN = /\b([A-Z]{2})\d{2} ?[A-Z\d]{4}(?: ?\d{4}){2}/;
const MAX_DECLARATION_LENGTH = 100;
// Four words in lower case.
const SENTENCE_PATTERN = /^(?:(?:(?! \p{Ll}).)* \p{Ll}){4}/u;

/** Returns the country of the account, from its IBAN or else from the addresses and terms in `lines`. */
export function findAccountCountry(lines: string[]): InferredCountry | null {
  const [, code = ''] = IBAN_PATTERN.exec(lines.join('\n')) ?? [];
  const currency = CURRENCIES_BY_COUNTRY.get(code);
  if (currency) {
    return { code, currency, isCertain: true };
  }
  const evidenceLines = lines.map((text) => ({
    text,
    keywords: findReceiptKeywords(text),
    currencies: findCurrencies(text).filter(({ isBesideNumber }) => isBesideNumber),
    percentages: [],
  }));
  // The device's time zone says where the user is, not where the account is.
  return inferCountry(evidenceLines, 'UTC');
}

/** Returns the currencies that a line such as "Currency: GBP" or "USD savings account" can mean; empty for any other. */
export function findDeclaredCurrencies(cells: TextCells): string[] {
  // The currency of an amount, such as a limit or an equivalent, need not be that of the account.
  const labels = cells.filter((cell) => !/\d[.,]\d{2,4}(?![\d./-])/.test(cell) && !SENTENCE_PATTERN.test(cell));
  const text = labels.join('  ');
  const matches = text.length <= MAX_DECLARATION_LENGTH ? findCurrencies(text) : [];
  const match = matches.find(({ kind }) => kind === 'code') ?? matches.find(({ kind }) => kind === 'name');
  if (!match) {
    return [];
  }
  const title = readTitle(text);
  // A name in lower case can be an ordinary word: "real", "won".
  const isCapitalized = !/^\p{Ll}/u.test(text.slice(match.start));
  const namesAccount = hasLabel(title, 'account', 'amount') || listPhraseLabels(text).has('statement');
  return hasLabel(title, 'currency') || (isCapitalized && namesAccount) ? match.currencies : [];
}

/** Returns the currencies that a title or a currency cell can mean: "Amount (SGD)", "eur" or "zł". */
export function findLabelCurrencies(label: string): string[] {
  // Some titles are also currencies, such as "Sum".
  const text = maskSpans(label, findTitleWords(label))
    .replace(/[()（）_[\]]/g, ' ')
    .trim();
  // A lower-case code and a symbol made of letters are recognised only beside a number.
  return text === '' ? [] : (findCurrencies(`${text} 1`)[0]?.currencies ?? []);
}

/** Returns the currency of the amounts around the tables, else that of `country`, else null. */
export function findDocumentCurrency(
  lines: string[],
  country: InferredCountry | null,
  context: ExtractionContext,
): ResolvedCurrency | null {
  const matches = lines.flatMap((line) =>
    findCurrencies(line).filter(
      ({ kind, isBesideNumber }) =>
        (kind === 'code' && !SENTENCE_PATTERN.test(line)) || (isBesideNumber && /\d[.,]\d/.test(line)),
    ),
  );
  // A code on its own can come from the small print, so it does not outweigh a certain country.
  const evidence = matches.filter(({ isBesideNumber }) => isBesideNumber || !country?.isCertain);
  const currencies = findMostFrequent(evidence.map((match) => match.currencies.join()))?.split(',');
  if (currencies) {
    // A code explains a shared symbol: "$" beside "CAD".
    const code = matches.find(
      ({ kind, currencies: [candidate = ''] }) => kind === 'code' && currencies.includes(candidate),
    );
    return resolveCurrency(currencies, context, code?.currencies[0] ?? country?.currency);
  }
  return (
    country && {
      currency: country.currency,
      confidence: country.isCertain ? CONFIDENCE.inferred : CONFIDENCE.uncertain,
    }
  );
}

function findLanguageCountry(tableLabels: string[]): string | undefined {
  const languages = tableLabels
    .flatMap(findLabelLanguages)
    .flatMap(({ labels }) => (labels.includes('en') ? [] : labels));
  const language = findMostFrequent(languages);
  return language && new Intl.Locale(language).maximize().region;
}

/** Returns the date order of the language of `tableLabels` unless it is English, else of `country` or `currency`. */
export function findLocalDateOrder(
  tableLabels: string[],
  country: InferredCountry | null,
  currency: string | null,
): DateOrder | null {
  const currencyCountry = currency === 'EUR' ? 'DE' : currency?.slice(0, 2);
  const countryCode = findLanguageCountry(tableLabels) ?? country?.code ?? currencyCountry;
  return countryCode && CURRENCIES_BY_COUNTRY.has(countryCode) ? getCountryDateOrder(countryCode) : null;
}
