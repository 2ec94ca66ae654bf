import { describe, expect, it } from 'vitest';

import { parseDraft, parseDrafts } from '../../../test/parse-test-message';

describe('numbers that are not amounts', () => {
  it.each([
    ['a count', '3 beers 18'],
    ['a count in another clause', '2 coffees and a bagel 18'],
    ['a count after the merchant', 'Starbucks 3 lattes 18'],
    ['a count above the price', '100 envelopes 18'],
    ['a party size', 'dinner for 6 at the pub 18'],
    ['a measure', '40 litres of water 18'],
    ['a time', 'taxi at 11pm 18'],
    ['a label', 'room 204 minibar 18'],
    ['a model', 'PS5 game 18'],
    ['a route', 'bus 42 to work 18.00'],
    ['a year', 'the ticket cost $18 in 2019'],
    ['a percentage', 'shirt 18, 30% off'],
    ['a former price', 'shirt 18 instead of 30'],
    ['a brand', '7-Eleven 18'],
    ['a card number', 'card ending 4412 charged 18'],
    ['a masked account', 'XX9021 debited 18'],
    ['a balance', 'You spent €18 at Bolt. Your balance is €233.10'],
    ['a threshold', 'A charge of $18.00 at SHELL exceeded your $10.00 alert threshold'],
    ['a confirmation number', 'Paid $18.00 to Comcast. Receipt 88213345'],
    ['a conversion', 'lunch 18 EUR (19.50 USD)'],
  ])('ignores %s: "%s"', (_kind, message) => {
    expect(parseDraft(message).amount).toBe('18.00');
  });

  it('does not group a party size with the amount', () => {
    expect(parseDraft('dinner for 4 120').amount).toBe('120.00');
  });

  it('keeps the largest number when each looks like a count', () => {
    expect(parseDraft('paid by card 45 for 2 pizzas').amount).toBe('45.00');
  });
});

describe('several transactions in a message', () => {
  it.each([
    'lunch 12, taxi 30',
    'lunch 12 and taxi 30',
    'lunch 12 taxi 30',
    'lunch 12\ntaxi 30',
    '12 lunch 30 taxi',
    '12 for fish and chips and 30 for a taxi',
    'lunch 12 with Tom and Anna, taxi 30',
    '12 euros on lunch and 30 on a taxi',
    'lunch 12, taxi 30, total 42',
    '午饭12，打车30',
  ])('splits %j', (message) => {
    expect(parseDrafts(message)).toMatchObject([
      { amount: '12.00', category: 'Dining' },
      { amount: '30.00', category: 'Transport' },
    ]);
  });

  it('repeats the description for an amount that has none', () => {
    expect(parseDrafts('uber 11 yesterday and 14 today').map(({ merchant }) => merchant)).toEqual(['Uber', 'Uber']);
  });

  it('does not read a price as the count of the next item', () => {
    expect(parseDrafts('burger 9 fries 4').map(({ amount }) => amount)).toEqual(['9.00', '4.00']);
  });

  it.each([
    ['yesterday lunch 12, taxi 30', ['2026-03-23', '2026-03-23']],
    ['lunch 12 and taxi 30 yesterday', ['2026-03-23', '2026-03-23']],
    ['lunch 12 today and taxi 30 yesterday', ['2026-03-24', '2026-03-23']],
    ['lunch 12, and yesterday taxi 30', ['2026-03-24', '2026-03-23']],
    ['lunch 12\ntaxi 30 yesterday', ['2026-03-24', '2026-03-23']],
  ])('gives each transaction of %j its date', (message, expected) => {
    expect(parseDrafts(message).map(({ date }) => date)).toEqual(expected);
  });

  it.each(['lunch £12, taxi 30', 'lunch 12 and taxi 30 pounds'])('shares the currency of "%s"', (message) => {
    expect(parseDrafts(message).map(({ currency }) => currency)).toEqual(['GBP', 'GBP']);
  });

  it.each([
    ['received 500 from Acme and 300 from Globex', ['income', 'income']],
    ['salary 3000 and rent 900', ['income', 'expense']],
  ])('gives each transaction of "%s" its type', (message, expected) => {
    expect(parseDrafts(message).map(({ type }) => type)).toEqual(expected);
  });

  it.each([
    ['lunch 12, taxi 30 #trip', [['trip'], ['trip']]],
    ['lunch 12 #team, taxi 30 #trip', [['team'], ['trip']]],
  ])('gives each transaction of "%s" its tags', (message, expected) => {
    expect(parseDrafts(message).map(({ tagNames }) => tagNames)).toEqual(expected);
  });
});
