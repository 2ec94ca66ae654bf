import { type CalendarDate, CURRENCIES } from '@expense-tracker/domain';

// Every other ISO 4217 code starts with the ISO 3166 code of its only country.
const SHARED_CURRENCY_COUNTRIES = {
  EUR: 'AD AT AX BE BG CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MQ MT NL PT RE SI SK SM VA XK YT',
  USD: 'AS BQ EC FM GU MH MP PA PR PW SV TC TL VG VI',
  AUD: 'KI NR TV',
  NZD: 'CK NU',
  CHF: 'LI',
  DKK: 'FO GL',
  GBP: 'GG IM JE',
  ILS: 'PS',
  XAF: 'CF CG CM GA GQ TD',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XCD: 'AG AI DM GD KN LC MS VC',
  XCG: 'CW SX',
  XPF: 'NC PF WF',
};
const NON_NATIONAL_CODE_PATTERN = /^(?:X..|EUR|CNH|MXV)$/;

/** The circulating currency of each country, by ISO 3166 code. */
export const CURRENCIES_BY_COUNTRY: ReadonlyMap<string, string> = new Map([
  ...CURRENCIES.filter(({ code, isWithdrawn }) => !isWithdrawn && !NON_NATIONAL_CODE_PATTERN.test(code)).map(
    ({ code }) => [code.slice(0, 2), code] as const,
  ),
  ...Object.entries(SHARED_CURRENCY_COUNTRIES).flatMap(([currency, countries]) =>
    countries.split(' ').map((country) => [country, currency] as const),
  ),
]);

const FORMER_CURRENCIES: Partial<Record<string, { currency: string; replacedOn: CalendarDate }>> = {
  BG: { currency: 'BGN', replacedOn: '2026-01-01' },
  HR: { currency: 'HRK', replacedOn: '2023-01-01' },
};

/** Returns the currency that `country` used on `date`, if it has been replaced since. */
export function getFormerCurrency(country: string, date: CalendarDate): string | undefined {
  const former = FORMER_CURRENCIES[country];
  return former && date < former.replacedOn ? former.currency : undefined;
}
