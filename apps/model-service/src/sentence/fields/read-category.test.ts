import { TEST_CATEGORIES } from '@expense-tracker/domain/test';
import { describe, expect, it } from 'vitest';

import { parseDraft } from '../../../test/parse-test-message';

describe('the category', () => {
  it.each([
    ['the last word of a compound', 'hotel breakfast 15', 'Dining'],
    ['a strong modifier', 'train tickets 15', 'Transport'],
    ['the purchase, not the destination', 'to the hotel by taxi 15', 'Transport'],
    ['the purchase, not the venue', 'at the hospital, parking 15', 'Transport'],
    ['the brand, not a weak word', 'Netflix subscription 15', 'Entertainment'],
    ['the item, not a general retailer', 'pens from Amazon 15', 'Office'],
    ['a misspelled word', 'pharmcy 15', 'Health'],
    ['an emoji', '🍕 15', 'Dining'],
    ['the kind of the transaction', 'earned 15 tutoring', 'Freelance'],
    ['the fallback without evidence', 'widgets 15', 'Other'],
  ])('follows %s: "%s"', (_rule, message, expected) => {
    expect(parseDraft(message).category).toBe(expected);
  });

  it('is the one last saved for the merchant', () => {
    const { id } = TEST_CATEGORIES.find(({ key }) => key === 'office');

    expect(parseDraft('coffee at Starbucks 5', { merchants: [{ name: 'Starbucks', categoryId: id }] }).category).toBe(
      'Office',
    );
  });

  it('is one that the user created when the message names it', () => {
    const categories = [...TEST_CATEGORIES, { id: 'coffee', key: null, name: 'Coffee', kind: 'expense' }];

    expect(parseDraft('coffee 5', { categories }).category).toBe('Coffee');
  });

  it('is never one that the user deleted', () => {
    const categories = TEST_CATEGORIES.filter(({ key }) => key !== 'dining');

    expect(parseDraft('lunch 5', { categories }).category).toBe('Other');
  });
});
