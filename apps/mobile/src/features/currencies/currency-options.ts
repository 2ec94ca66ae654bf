import { CURRENCIES, type Currency, normalizeText } from '@expense-tracker/domain';
import { sortBy } from 'es-toolkit';

export type CurrencyListOptions = {
  /** Listed first, in this order. */
  preferredCodes: string[];
  /** Omits the withdrawn currencies. */
  isHomeCurrency?: boolean;
};

/** Orders by: a match on the code, the preferred currencies, those in circulation, and the name. */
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
    ({ code }) => (preferredCodes.includes(code) ? preferredCodes.indexOf(code) : preferredCodes.length),
    ({ isWithdrawn }) => (isWithdrawn ? 1 : 0),
    'name',
  ]);
}
