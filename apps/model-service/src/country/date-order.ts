import type { DateOrder } from '../readers/date-formats';

const ORDERS_BY_FIRST_PART: Partial<Record<string, DateOrder>> = {
  day: 'dayFirst',
  month: 'monthFirst',
  year: 'yearFirst',
};
// Countries whose tills do not follow the order that CLDR gives.
const PRINTED_ORDERS: Partial<Record<string, DateOrder>> = {
  CA: 'monthFirst',
  ZA: 'dayFirst',
  LK: 'dayFirst',
  NP: 'dayFirst',
};

/** Returns the order of a numeric date in the country with the ISO 3166 code `country`. */
export function getCountryDateOrder(country: string): DateOrder {
  const locale = `${new Intl.Locale(`und-${country}`).maximize().language}-${country}`;
  const [firstPart] = new Intl.DateTimeFormat(locale).formatToParts(0).filter(({ type }) => type !== 'literal');
  return PRINTED_ORDERS[country] ?? ORDERS_BY_FIRST_PART[firstPart?.type ?? ''] ?? 'dayFirst';
}
