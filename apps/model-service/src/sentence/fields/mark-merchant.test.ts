import { describe, expect, it } from 'vitest';

import { parseDraft } from '../../../test/parse-test-message';

describe('the merchant', () => {
  it.each([
    ['spotify 11', 'Spotify'],
    ['kroger milk 4', 'Kroger'],
    ['starbuks 5', 'Starbucks'],
    ["lunch at Olga's Diner with Sarah 23", "Olga's Diner"],
    ['18 at green heron on coffee', 'Green Heron'],
    ['900 from Hale & Partners', 'Hale & Partners'],
    ['Payment received: GBP 750 from NORTHWIND LTD', 'NORTHWIND LTD'],
    ['Acme paid me 900', 'Acme'],
    ['Hotel Seeblick 140', 'Hotel Seeblick'],
    ['Xbox at Target 300', 'Target'],
    ['Uber to IKEA 14', 'Uber'],
    ['CARD CHARGED USD 6.75 AT TIN CUP ON 03/17', 'TIN CUP'],
    ['12 Euro bei Krämer', 'Krämer'],
    ['スタバでコーヒー550円', 'スタバ'],
    ['在老王面馆花了30元', '老王面馆'],
  ])('of "%s" is %s', (message, expected) => {
    expect(parseDraft(message).merchant).toBe(expected);
  });

  it.each([
    '9 at the bakery',
    'Widgets 12',
    'lunch with Sarah 23',
    'birthday gift for Emma 45',
    'pub quiz 5',
    'train from Leeds 30',
    'hotel en Madrid 90',
    'grab a coffee 4',
    'flight BA117 540',
  ])('is absent from "%s"', (message) => {
    expect(parseDraft(message).merchant).toBeNull();
  });

  it('has the spelling that the user saved', () => {
    const merchants = [{ name: 'Studio 54', categoryId: 'any' }];

    expect(parseDraft('studio 54 cover 30', { merchants })).toMatchObject({ merchant: 'Studio 54', amount: '30.00' });
  });
});
