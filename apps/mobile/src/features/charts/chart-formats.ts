import {
  formatMoneyParts,
  getCurrencySymbol,
  getMonth,
  getPeriod,
  MINUS_SIGN,
  type Period,
  toDateTime,
  toMajorUnits,
  type TrendUnit,
} from '@expense-tracker/domain';

import type { Formatters } from '../../ui/formatters';

const MAGNITUDES = [
  { divisor: 1e12, suffix: 'T' },
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];

// 999,500 rounds to "1M", not to "1,000k".
const ROUND_UP_RATIO = 0.9995;

// A longer symbol, such as "CHF", does not fit above a bar.
const MAX_SYMBOL_LENGTH = 2;

/** Abbreviates an amount for a chart label: "€4.6k", "₫125M". Hermes ignores the compact notation of `Intl`. */
export function formatCompactMoney({ locale, formatNumber }: Formatters, minorUnits: bigint, currency: string): string {
  const value = Math.abs(toMajorUnits(minorUnits, currency));
  const magnitude = MAGNITUDES.find(({ divisor }) => value >= divisor * ROUND_UP_RATIO) ?? { divisor: 1, suffix: '' };
  const scaledValue = value / magnitude.divisor;
  const numberText = formatNumber(scaledValue, scaledValue < 10 ? 1 : 0) + magnitude.suffix;
  const sign = minorUnits < 0n ? MINUS_SIGN : '';
  if (getCurrencySymbol(currency, locale).length > MAX_SYMBOL_LENGTH) {
    return sign + numberText;
  }
  const zeroParts = formatMoneyParts(0n, currency, { locale });
  return sign + zeroParts.integerPart.replace('0', numberText) + zeroParts.suffix;
}

function formatDateRange({ formatDate, formatDateFields }: Formatters, { from, to }: Period): string {
  if (from === to) {
    return formatDate(to, 'short');
  }
  const isOneYear = toDateTime(from).year === toDateTime(to).year;
  const startText = isOneYear ? formatDateFields(from, { day: 'numeric', month: 'short' }) : formatDate(from, 'short');
  return `${startText} – ${formatDate(to, 'short')}`;
}

/** Names a period in the shortest exact way: "March", "Q1 2027", "2027", "Mar 24" or "Mar 1 – Mar 24". */
export function formatPeriod(formatters: Formatters, { from, to }: Period): string {
  const { quarter, year } = toDateTime(from);
  const unit = (['month', 'quarter', 'year'] as const).find((candidate) => {
    const calendarPeriod = getPeriod(from, candidate);
    return calendarPeriod.from === from && calendarPeriod.to === to;
  });
  switch (unit) {
    case 'month':
      return formatters.formatMonth(getMonth(from));
    case 'quarter':
      return `Q${quarter} ${year}`;
    case 'year':
      return String(year);
    case undefined:
      return formatDateRange(formatters, { from, to });
  }
}

export function formatAxisLabel({ formatDateFields }: Formatters, { from }: Period, unit: TrendUnit): string {
  switch (unit) {
    case 'day':
    case 'week':
      return formatDateFields(from, { day: 'numeric', month: 'short' });
    case 'month':
      return formatDateFields(from, { month: 'short' });
    case 'quarter':
      return `Q${toDateTime(from).quarter} ’${from.slice(2, 4)}`;
    case 'year':
      return String(toDateTime(from).year);
  }
}
