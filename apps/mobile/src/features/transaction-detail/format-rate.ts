import type { Transaction } from '@expense-tracker/domain';

import type { Formatters } from '../../ui';

/** Quotes one unit of the more valuable currency, "EUR 1 = JPY 163.04", so that the rate is never a tiny fraction. */
export function formatRate(
  { currency, rateToHome }: Pick<Transaction, 'currency' | 'rateToHome'>,
  homeCurrency: string,
  { formatNumber }: Formatters,
): string {
  const rate = Number(rateToHome);
  const [baseCurrency, quoteCurrency, quote] =
    rate >= 1 ? [currency, homeCurrency, rate] : [homeCurrency, currency, 1 / rate];
  return `${baseCurrency} 1 = ${quoteCurrency} ${formatNumber(quote, quote < 100 ? 4 : 2)}`;
}
