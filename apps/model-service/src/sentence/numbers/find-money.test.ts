import { describe, expect, it } from 'vitest';

import { parseDraft } from '../../../test/parse-test-message';

describe('amounts in a message', () => {
  it.each([
    ['tea 3.80', '3.80'],
    ['3,80 tea', '3.80'],
    ['tea3.8', '3.80'],
    ['sofa 1,450', '1450.00'],
    ['sofa 1.450,90', '1450.90'],
    ['canapé pour 1 450 €', '1450.00'],
    ['家賃７２，０００円', '72000'],
  ])('reads the digits of "%s"', (message, expected) => {
    expect(parseDraft(message).amount).toBe(expected);
  });

  it.each([
    ['rent 1.2k', '1200.00'],
    ['two grand for a laptop', '2000.00'],
    ['a grand and a half on rent', '1500.00'],
    ['half a million dong', '500000'],
    ['1.5 lakh rupees', '150000.00'],
    ['2,5 Mio Euro', '2500000.00'],
    ['8万5千円', '85000'],
    ['8万5000円', '85000'],
    ['房租两千五', '2500.00'],
    ['一百零五元', '105.00'],
  ])('applies the scale in "%s"', (message, expected) => {
    expect(parseDraft(message).amount).toBe(expected);
  });

  it.each([
    ['a hundred and forty-two dollars', '142.00'],
    ['fifteen hundred for rent', '1500.00'],
    ['three point seven five euros', '3.75'],
    ['three point twenty five euros', '3.25'],
    ['mil doscientos treinta y cinco euros', '1235.00'],
    ['quatre-vingt-dix-sept euros', '97.00'],
    ['soixante et onze euros', '71.00'],
    ['zweihundertfünfundzwanzig Euro', '225.00'],
    ['cento e vinte reais', '120.00'],
    ['duemilatrecentoventotto euro', '2328.00'],
    ['tweeënveertig euro', '42.00'],
    ['三千二百円', '3200'],
  ])('reads the number words of "%s"', (message, expected) => {
    expect(parseDraft(message).amount).toBe(expected);
  });

  it.each([
    ['nine dollars and five cents', '9.05'],
    ['8 euros 20 for a salad', '8.20'],
    ['8 euros con 20', '8.20'],
    ['4€50', '4.50'],
    ['奶茶十五块五', '15.50'],
    ['99 cents', '0.99'],
    ['gum 80p', '0.80'],
    ['twelve fifty for lunch', '12.50'],
  ])('reads the minor units of "%s"', (message, expected) => {
    expect(parseDraft(message).amount).toBe(expected);
  });

  it('reads three decimals in a currency that has them', () => {
    expect(parseDraft('taxi 2.750 BHD').amount).toBe('2.750');
  });

  it.each(['sofa 1.450', 'twelve fifty for lunch'])('has low confidence in the ambiguous "%s"', (message) => {
    expect(parseDraft(message).confidence.amount).toBe(0.6);
  });

  it.each(['ramen 12.5 yen', '5000 billion dollars'])('leaves the impossible amount of "%s" blank', (message) => {
    expect(parseDraft(message).amount).toBeNull();
  });
});

describe('currencies in a message', () => {
  it.each([
    ['£12 lunch', 'GBP'],
    ['lunch 12usd', 'USD'],
    ['twelve usd', 'USD'],
    ['twenty quid', 'GBP'],
    ['A$18 toast', 'AUD'],
    ['HK $ 68', 'HKD'],
    ['$20 CAD', 'CAD'],
    ['12 swiss francs', 'CHF'],
    ['table for 2 $30', 'USD'],
    ['card 4412 GBP 27.80', 'GBP'],
    ['R250 petrol', 'ZAR'],
  ])('reads the currency of "%s"', (message, expected) => {
    expect(parseDraft(message).currency).toBe(expected);
  });

  it.each(['lunch 12', 'won 20 at bingo', '2 pounds of apples 4.50', 'Q1 taxes 3200', 'a real bargain for 20'])(
    'defaults to the home currency in "%s"',
    (message) => {
      expect(parseDraft(message)).toMatchObject({ currency: 'EUR', isCurrencyDefaulted: true });
    },
  );

  it('reads "dollars" as the home dollar with low confidence', () => {
    const draft = parseDraft('20 dollars', { homeCurrency: 'CAD' });

    expect([draft.currency, draft.confidence.currency]).toEqual(['CAD', 0.6]);
  });
});
