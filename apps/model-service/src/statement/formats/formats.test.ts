import { describe, expect, it } from 'vitest';

import { importCsv } from '../../../test/statements/statement-helpers';

function importDates(dates, { heading = '', header = 'Date,Description,Amount', amount = '-1.00', ...options } = {}) {
  const rows = dates.map((date, index) => `${date},Shop ${index},${amount}`);
  return importCsv([heading, header, ...rows].join('\n'), options).drafts;
}

describe('date order', () => {
  it.each([
    ['a day above 12', ['03/04/2026', '04/13/2026'], {}, '2026-03-04'],
    ['a day above 12 in the heading', ['03/04/2026'], { heading: 'Exported 25/06/2026' }, '2026-04-03'],
    ['the period', ['03/04/2026'], { heading: '1 March 2026 to 31 March 2026' }, '2026-03-04'],
    ['the spacing of dates', ['03/04/2026', '03/06/2026', '03/09/2026'], {}, '2026-03-04'],
    ['the order of rows', ['01/09/2026', '04/02/2026', '08/05/2026'], {}, '2026-01-09'],
    ['the language', ['03/04/2026'], { header: 'Fecha,Concepto,Importe' }, '2026-04-03'],
    ['the currency', ['03/04/2026'], { amount: '-£1.00' }, '2026-04-03'],
    ['points', ['03.04.2026'], {}, '2026-04-03'],
    ['a repeated leading year', ['26/09/03', '26/09/15', '26/09/21'], {}, '2026-09-03'],
    ["the user's answer", ['03/04/2026'], { dateOrder: 'monthFirst' }, '2026-03-04'],
  ])('follows %s', (_, dates, options, expected) => {
    expect(importDates(dates, options)[0].date).toBe(expected);
  });

  it('highlights a date that only the currency decided', () => {
    expect(importDates(['03/04/2026'], { amount: '-£1.00' })[0].confidence.date).toBe(0.6);
  });

  it('asks about the first ambiguous value', () => {
    expect(() => importDates(['02/02/2026', '03/04/2026'])).toThrow(
      expect.objectContaining({
        code: 'ambiguous_date_order',
        message: 'Does the day or the month come first in "03/04/2026" on line 3?',
      }),
    );
  });

  it('asks about a payment that may be monthly', () => {
    const text = 'Date,Description,Amount\n01/01/2026,Rent,900\n02/01/2026,Rent,900\n03/01/2026,Rent,900';

    expect(() => importCsv(text)).toThrow(expect.objectContaining({ code: 'ambiguous_date_order' }));
  });
});

describe('dates without a year', () => {
  it.each([
    ['Statement date 15 January 2026', ['28 Dec', '3 Jan'], ['2025-12-28', '2026-01-03']],
    ['Statement date 4 January 2026', ['5 Dec', '28 Dec'], ['2025-12-05', '2025-12-28']],
    ['Statement January 2026', ['3 Jan', '28 Dec'], ['2026-01-03', '2025-12-28']],
    ['Statement February 2024', ['1 Feb', '29 Feb'], ['2024-02-01', '2024-02-29']],
    ['Call 1-800-555-2028 about 2025', ['5 May'], ['2025-05-05']],
  ])('take their year from "%s"', (heading, dates, expected) => {
    expect(importDates(dates, { heading }).map(({ date }) => date)).toEqual(expected);
  });

  it('are highlighted when the document names no year', () => {
    expect(importDates(['5 May'])[0]).toMatchObject({ date: '2026-05-05', confidence: { date: 0.6 } });
  });
});

describe('decimal separator', () => {
  function importAmounts(amounts, currency, options) {
    const rows = amounts.map((amount) => `2026-09-21;Shop;${amount};${currency}`);
    return importCsv(['Date;Description;Amount;Currency', ...rows].join('\n'), options).drafts;
  }

  it.each([
    ['another amount', ['1.234', '5,60'], '', {}, '1234.00'],
    ['an amount without decimals', ['1.234', '500'], '', {}, '1234.00'],
    ['a currency with two decimals', ['1.234'], 'EUR', {}, '1234.00'],
    ['a currency with three decimals', ['1.234'], 'KWD', {}, '1.234'],
    ["the user's answer", ['1.250'], '', { decimalSeparator: '.' }, '1.25'],
  ])('follows %s', (_, amounts, currency, options, expected) => {
    expect(importAmounts(amounts, currency, options)[0].amount).toBe(expected);
  });

  it('asks about an ambiguous value', () => {
    expect(() => importAmounts(['1.250'], '')).toThrow(
      expect.objectContaining({
        code: 'ambiguous_decimal_separator',
        message: '"1.250" on line 2 can be read in two ways. Does this file write decimals with a point or a comma?',
      }),
    );
  });
});

describe('currency', () => {
  it.each([
    ['the title', { header: 'Date,Description,Amount (CHF)' }, 'CHF'],
    ['the heading', { heading: 'Currency: SEK' }, 'SEK'],
    ['the IBAN', { heading: 'IBAN GB29 NWBK 6016 1331 9268 19' }, 'GBP'],
    ['the amount', { amount: '-1.00 zł' }, 'PLN'],
    ['a heading that explains the symbol', { heading: 'CAD account', amount: '-$1.00' }, 'CAD'],
  ])('comes from %s', (_, options, expected) => {
    expect(importDates(['2026-09-21'], options)[0]).toMatchObject({ currency: expected, isCurrencyDefaulted: false });
  });

  it.each([
    ['no evidence', {}],
    ['an advertisement', { heading: 'Open a USD account with us today' }],
    ['a title that is also a currency', { header: 'Date,Description,Sum' }],
  ])('defaults to the home currency with %s', (_, options) => {
    expect(importDates(['2026-09-21'], options)[0]).toMatchObject({ currency: 'ZAR', isCurrencyDefaulted: true });
  });

  it('comes from the column that holds the amount', () => {
    const { drafts } = importCsv('Date,Description,CAD$,USD$\n2026-09-21,Oak,-4.20,\n2026-09-22,Elm,,-9.00');

    expect(drafts.map(({ amount, currency }) => `${amount} ${currency}`)).toEqual(['4.20 CAD', '9.00 USD']);
  });

  it('can differ from row to row', () => {
    const { drafts } = importCsv('Date,Name,Amount,Currency\n2026-09-21,Oak,-4.20,eur\n2026-09-22,Elm,-900,JPY');

    expect(drafts.map(({ amount, currency }) => `${amount} ${currency}`)).toEqual(['4.20 EUR', '900 JPY']);
  });
});
