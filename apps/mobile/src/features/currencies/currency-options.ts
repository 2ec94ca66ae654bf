import { CURRENCIES, type Currency, normalizeText } from '@expense-tracker/domain';
import { sortBy } from 'es-toolkit';

export type CurrencyListOptions = {
  /** Listed first, in this order. */
  preferredCodes: string[];
  /** Omits the withdrawn currencies. */
  isHomeCurrency?: boolean;
};

// Roughly in order of trading volume.
const WIDELY_USED_CODES =
  'USD EUR JPY GBP CNY CHF AUD CAD HKD SGD INR KRW SEK MXN NZD NOK TWD BRL ZAR PLN DKK IDR TRY THB AED'.split(' ');

function getRank(rankedCodes: string[], code: string): number {
  return rankedCodes.includes(code) ? rankedCodes.indexOf(code) : rankedCodes.length;
}

/** Orders by: a match on the code, the preferred currencies, the widely used, those in circulation, and the name. */
export function listCurrencyOptions(
  searchText: string,
  { preferredCodes, isHomeCurrency = false }: CurrencyListOptions,
): Currency[] {
  const term = normalizeText(searchText).trim();
  const matches = CURRENCIES.filter(
    ({ code, name, isWithdrawn }) =>
      !(isHomeCurrency && isWithdrawn) && normalizeText(`${code} ${name}`).includes(term),
  );
  return sortBy(matches, [
    ({ code }) => (code.toLowerCase().startsWith(term) ? 0 : 1),
    ({ code }) => getRank(preferredCodes, code),
    ({ code }) => getRank(WIDELY_USED_CODES, code),
    ({ isWithdrawn }) => (isWithdrawn ? 1 : 0),
    'name',
  ]);
}
