import { describe, expect, it } from 'vitest';

import { findCurrencies, resolveCurrency } from './currencies';

describe('findCurrencies', () => {
  it.each([
    ['SUMME EUR', 'EUR'],
    ['17 chf', 'CHF'],
    ['€5', 'EUR'],
    ['R$ 5', 'BRL'],
    ['CAD$5', 'CAD'],
    ['TAX$5', 'USD'],
    ['RM12.00', 'MYR'],
    ['12,50 zł', 'PLN'],
    ['Rs. 50', 'INR'],
    ['300円', 'JPY'],
    ['20 euros', 'EUR'],
    ['5 Canadian dollars', 'CAD'],
    ['ten quid', 'GBP'],
    ['TRY 50', 'TRY'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(findCurrencies(text).map(({ currencies }) => currencies[0])).toEqual([expected]);
  });

  it.each(['TRY OUR NEW MENU', '1 cup of tea', 'Kr Store'])('finds no currency in "%s"', (text) => {
    expect(findCurrencies(text)).toEqual([]);
  });
});

describe('resolveCurrency', () => {
  const [{ currencies: dollars }] = findCurrencies('$5');

  it.each([
    ['EUR', 'UTC', { currency: 'USD', confidence: 0.9 }],
    ['AUD', 'UTC', { currency: 'AUD', confidence: 0.6 }],
    ['EUR', 'America/Toronto', { currency: 'CAD', confidence: 0.6 }],
  ])('resolves $ with the home currency %s in %s to %j', (homeCurrency, timeZone, expected) => {
    expect(resolveCurrency(dollars, { homeCurrency, timeZone })).toEqual(expected);
  });

  it("prefers the document's currency to the home currency", () => {
    expect(resolveCurrency(dollars, { homeCurrency: 'AUD', timeZone: 'UTC' }, 'MXN').currency).toBe('MXN');
  });
});
