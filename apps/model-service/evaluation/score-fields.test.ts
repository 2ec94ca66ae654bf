import { buildDraftFields } from '@expense-tracker/domain/test';
import { describe, expect, it } from 'vitest';

import { matchesMerchant, scoreFields } from './score-fields';

describe('matchesMerchant', () => {
  it.each([
    ['CAFE LINDEN GmbH', true],
    ['Linden', true],
    ['Cafe Lindan', true],
    ['Caf', false],
    ['Bistro Nord', false],
  ])('compares %s with Café Linden: %s', (actual, expected) => {
    expect(matchesMerchant(actual, 'Café Linden')).toBe(expected);
  });
});

describe('scoreFields', () => {
  it('skips a field without an expected value', () => {
    expect(scoreFields(buildDraftFields(), { expected: { date: null } })).toEqual({});
  });

  it('matches a blank tax with zero', () => {
    expect(scoreFields(buildDraftFields({ taxAmount: null }), { expected: { taxAmount: '0.00' } })).toEqual({
      taxAmount: true,
    });
  });

  it('rejects a total in the wrong direction', () => {
    expect(scoreFields(buildDraftFields(), { expected: { amount: '23.80', isRefund: true } })).toEqual({
      amount: false,
    });
  });

  it('counts a failed extraction as wrong', () => {
    expect(scoreFields(null, { expected: { taxAmount: '0.00' } })).toEqual({ taxAmount: false });
  });
});
