import { buildExtractionContext, TEST_CATEGORIES } from '@expense-tracker/domain/test';
import { describe, expect, it } from 'vitest';

import { suggestCategory } from './suggest-category';

function suggestCategoryId(query, contextOverrides) {
  return suggestCategory({ type: 'expense', merchant: null, ...query }, buildExtractionContext(contextOverrides))
    ?.categoryId;
}

function addCustomCategory(name) {
  return { categories: [...TEST_CATEGORIES, { id: 'custom', key: null, name, kind: 'expense' }] };
}

describe('suggestCategory', () => {
  it.each([
    ['CARD PAYMENT TESCO STORES 2041', 'groceries'],
    ['UBER *TRIP', 'transport'],
    ['UBER *EATS', 'dining'],
    ['GITHUB, INC.', 'software'],
    ['Hornbach', 'shopping'],
    ['Stadtapotheke Nord', 'health'],
    ['Star Dental', 'health'],
    ['Harbour Parking', 'transport'],
    ['Monthly fee', 'fees'],
  ])('categorizes %s as %s', (merchant, expected) => {
    expect(suggestCategoryId({ merchant })).toBe(expected);
  });

  it.each([
    ['ACME PAYROLL', 'salary'],
    ['Upwork', 'freelance'],
    ['Interest paid', 'interest'],
  ])('categorizes income from %s as %s', (merchant, expected) => {
    expect(suggestCategoryId({ type: 'income', merchant })).toBe(expected);
  });

  it('uses the items when the merchant says nothing', () => {
    expect(suggestCategoryId({ merchant: 'Marlow', details: 'Toner\nEnvelopes' })).toBe('office');
  });

  it("selects a brand's side business by the items", () => {
    expect(suggestCategoryId({ merchant: 'Tesco', details: 'Pump 4\nUnleaded\nFuel' })).toBe('transport');
  });

  it("ignores a short word of another country's language", () => {
    expect(suggestCategoryId({ details: 'Cena', country: 'CZ' })).toBeUndefined();
  });

  it('ignores a short word that parts of other words spell', () => {
    expect(suggestCategoryId({ merchant: 'Pop-In-N-Go' })).toBeUndefined();
  });

  it('knows the kinds of business of a language that has only a derived vocabulary', () => {
    expect(suggestCategoryId({ merchant: 'Bensínstöð Marlow', country: 'IS' })).toBe('transport');
  });

  it("accepts a misread word of the country's language", () => {
    expect(suggestCategoryId({ details: 'Ziemniakt', country: 'PL' })).toBe('groceries');
  });

  it('suggests nothing without evidence', () => {
    expect(suggestCategoryId({ merchant: 'Qwzx' })).toBeUndefined();
  });

  it("prefers the merchant's last category to its brand", () => {
    const merchants = [{ name: 'Tesco', categoryId: 'office' }];

    expect(suggestCategoryId({ merchant: 'TESCO #12' }, { merchants })).toBe('office');
  });

  it('skips a last category of the other kind', () => {
    const merchants = [{ name: 'Tesco', categoryId: 'salary' }];

    expect(suggestCategoryId({ merchant: 'Tesco' }, { merchants })).toBe('groceries');
  });

  it('finds a renamed default category', () => {
    const categories = [{ id: 'food', key: 'groceries', name: 'Essen', kind: 'expense' }];

    expect(suggestCategoryId({ merchant: 'Lidl' }, { categories })).toBe('food');
  });

  it.each([
    ['Sailing', { details: 'sailing gloves' }],
    ['Petrol', { merchant: 'Shell' }],
    ['Pets', { merchant: 'Marlow Veterinary Clinic' }],
  ])("suggests the user's category %s for %j", (name, query) => {
    expect(suggestCategoryId(query, addCustomCategory(name))).toBe('custom');
  });

  it("does not take the user's category from one item of a receipt", () => {
    expect(suggestCategoryId({ merchant: 'Lidl', details: 'Milk\nCoffee' }, addCustomCategory('Coffee'))).toBe(
      'groceries',
    );
  });
});
