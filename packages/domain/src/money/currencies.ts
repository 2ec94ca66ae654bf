import currencyTable from './currencies.json';

export type Currency = {
  code: string;
  name: string;
  /** ISO 4217 minor digits. `Intl` disagrees for some currencies, so always pass this value to it. */
  minorDigits: number;
  /** A withdrawn currency is accepted on old documents but cannot be the home currency. */
  isWithdrawn: boolean;
};

export const CURRENCIES: readonly Currency[] = currencyTable;

const CURRENCIES_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return CURRENCIES_BY_CODE.has(code);
}

export function getCurrency(code: string): Currency {
  const currency = CURRENCIES_BY_CODE.get(code);
  if (!currency) {
    throw new RangeError(`code must be a supported currency code, received "${code}"`);
  }
  return currency;
}
