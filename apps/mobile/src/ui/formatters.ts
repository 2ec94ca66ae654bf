import {
  addDays,
  type CalendarDate,
  type CalendarMonth,
  type DecimalSeparator,
  type DecimalString,
  formatMoney,
  getMonth,
  MINUS_SIGN,
  type MoneyFormatOptions,
  normalizeDigits,
  toMinorUnits,
} from '@expense-tracker/domain';
import { invariant, memoize } from 'es-toolkit';
import { createContext, use } from 'react';

const DATE_STYLES = {
  /** "22 Mar" */
  short: { day: 'numeric', month: 'short' },
  /** "22 March" */
  medium: { day: 'numeric', month: 'long' },
  /** "Monday, 22 March" */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Formats values for the device's locale. Dates and months include the year unless it is the current one. */
export type Formatters = {
  locale: string;
  decimalSeparator: DecimalSeparator;
  today: CalendarDate;
  currentMonth: CalendarMonth;
  formatMoney: (minorUnits: bigint, currency: string, options?: Omit<MoneyFormatOptions, 'locale'>) => string;
  /** "JPY 2,400": an amount in its own currency, with the ISO code. */
  formatOriginalAmount: (amount: DecimalString, currency: string) => string;
  formatNumber: (value: number, maximumFractionDigits?: number) => string;
  /** Formats 25 as "25%", and null as "—". */
  formatPercent: (percent: number | null, maximumFractionDigits?: number) => string;
  /** "1 transaction", "1,200 transactions". */
  formatCount: (count: number, singular: string, plural?: string) => string;
  formatDate: (date: CalendarDate, style?: DateStyle) => string;
  /** "Today", "Yesterday", "Tomorrow", or else the date. */
  formatRelativeDate: (date: CalendarDate, style?: DateStyle) => string;
  formatMonth: (month: CalendarMonth) => string;
  /** Formats exactly the fields in `options`. */
  formatDateFields: (date: CalendarDate, options: Intl.DateTimeFormatOptions) => string;
};

export function createFormatters(locale: string, today: CalendarDate): Formatters {
  // Constructing an Intl formatter is slow in Hermes.
  const getDateFormat = memoize(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' }),
    { getCacheKey: (options) => JSON.stringify(options) },
  );
  const getNumberFormat = memoize(
    (maximumFractionDigits: number) => new Intl.NumberFormat(locale, { maximumFractionDigits }),
  );
  const relativeDateNames = { [addDays(today, -1)]: 'Yesterday', [today]: 'Today', [addDays(today, 1)]: 'Tomorrow' };

  // Latin digits in every locale, like those of the keypad and of amounts.
  function formatNumber(value: number, maximumFractionDigits = 0): string {
    return normalizeDigits(getNumberFormat(maximumFractionDigits).format(value)).replace('-', MINUS_SIGN);
  }

  function formatDateFields(date: CalendarDate, options: Intl.DateTimeFormatOptions): string {
    return getDateFormat(options).format(new Date(`${date}T00:00:00Z`));
  }

  function formatWithOptionalYear(date: CalendarDate, options: Intl.DateTimeFormatOptions): string {
    const isCurrentYear = date.startsWith(today.slice(0, 'YYYY'.length));
    return formatDateFields(date, isCurrentYear ? options : { ...options, year: 'numeric' });
  }

  function formatDate(date: CalendarDate, style: DateStyle = 'medium'): string {
    return formatWithOptionalYear(date, DATE_STYLES[style]);
  }

  return {
    locale,
    decimalSeparator: formatNumber(0.5, 1).includes(',') ? ',' : '.',
    today,
    currentMonth: getMonth(today),
    formatMoney: (minorUnits, currency, options) => formatMoney(minorUnits, currency, { locale, ...options }),
    formatOriginalAmount: (amount, currency) =>
      formatMoney(toMinorUnits(amount, currency), currency, { locale, currencyDisplay: 'code' }),
    formatNumber,
    formatPercent: (percent, maximumFractionDigits = 0) =>
      percent === null ? '—' : `${formatNumber(percent, maximumFractionDigits)}%`,
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatNumber(count)} ${count === 1 ? singular : plural}`,
    formatDate,
    formatRelativeDate: (date, style) => relativeDateNames[date] ?? formatDate(date, style),
    formatMonth: (month) => formatWithOptionalYear(`${month}-01`, { month: 'long' }),
    formatDateFields,
  };
}

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  invariant(formatters, 'useFormatters must be called inside FormattersContext');
  return formatters;
}
