import type { ExtractionContext } from '@expense-tracker/domain';

import { CURRENCIES_BY_COUNTRY } from '../../country/country-currencies';
import { getCountryDateOrder } from '../../country/date-order';
import { inferCountry, type InferredCountry } from '../../country/infer-country';
import { findReceiptKeywords } from '../../lexicon/receipt-keywords';
import { findCurrencies, resolveCurrency, type ResolvedCurrency } from '../../readers/currencies';
import type { DateOrder } from '../../readers/date-formats';
import { CONFIDENCE } from '../confidence';
import { findMostFrequent } from '../majority';
import type { TextCells } from '../statement-document';
import { findTitleLanguages, hasLabel, listPhraseLabels, readTitle } from '../vocabulary';

const IBAN_PATTERN = /\b([A-Z]{2})\d{2} ?[A-Z\d]{4}(?: ?\d{4}){2}/;
const MAX_DECLARATION_LENGTH = 100;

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
  const text = cells.filter((cell) => !/\d[.,]\d{2,4}(?![\d./-])/.test(cell)).join('  ');
  const [match] =
    text.length <= MAX_DECLARATION_LENGTH ? findCurrencies(text).filter(({ kind }) => kind !== 'symbol') : [];
  const isDeclaration =
    match && (hasLabel(readTitle(text), 'currency', 'account', 'amount') || listPhraseLabels(text).has('statement'));
  return isDeclaration ? match.currencies : [];
}

/** Returns the currencies that a title or a currency cell can mean: "Amount (SGD)", "eur" or "zł". */
export function findLabelCurrencies(label: string): string[] {
  // A lower-case code and a symbol made of letters are recognised only beside a number.
  return label === '' ? [] : (findCurrencies(`${label.replace(/[()（）_[\]]/g, ' ').trim()} 1`)[0]?.currencies ?? []);
}

/** Returns the currency of the amounts around the tables, else that of `country`, else null. */
export function findDocumentCurrency(
  lines: string[],
  country: InferredCountry | null,
  context: ExtractionContext,
): ResolvedCurrency | null {
  const matches = lines.flatMap((line) =>
    findCurrencies(line).filter(
      ({ kind, isBesideNumber }) => kind === 'code' || (isBesideNumber && /\d[.,]\d/.test(line)),
    ),
  );
  const currencies = findMostFrequent(matches.map((match) => match.currencies.join()))?.split(',');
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

function findLanguageCountry(titles: string[]): string | undefined {
  const languages = titles.flatMap(findTitleLanguages).flatMap(({ labels }) => (labels.includes('en') ? [] : labels));
  const language = findMostFrequent(languages);
  return language && new Intl.Locale(language).maximize().region;
}

/** Returns the date order of the titles' language unless it is English, else that of the country or the currency. */
export function findLocalDateOrder(
  titles: string[],
  country: InferredCountry | null,
  currency: string | null,
): DateOrder | null {
  const currencyCountry = currency === 'EUR' ? 'DE' : currency?.slice(0, 2);
  const countryCode = findLanguageCountry(titles) ?? country?.code ?? currencyCountry;
  return countryCode && CURRENCIES_BY_COUNTRY.has(countryCode) ? getCountryDateOrder(countryCode) : null;
}
