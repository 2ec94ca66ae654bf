import { describe, expect, it } from 'vitest';

import { listKeywordEntries } from './keyword-list';
import { createKeywordMatcher } from './keyword-matcher';

const ENTRIES = listKeywordEntries({
  total: 'total, 合計, итого, yhteensä',
  subtotal: 'sub total',
  cash: 'cash',
  shop: 'pizz*, *apotheke',
});

function findLabels(text, options) {
  return createKeywordMatcher(ENTRIES, options)(text).flatMap(({ labels }) => labels);
}

describe('createKeywordMatcher', () => {
  it.each([
    ['SUB-TOTAL', 'subtotal'],
    ['T O T A L', 'total'],
    ['YHTEENSA', 'total'],
    ['お買上合 計', 'total'],
    ['Pizzeria', 'shop'],
    ['Stadtapotheke', 'shop'],
  ])('labels "%s" as %s', (text, expected) => {
    expect(findLabels(text)).toEqual([expected]);
  });

  it.each(['Cashier', 'totally', 'T0TAL', 'Piz Zugspitze'])('does not match "%s" by default', (text) => {
    expect(findLabels(text)).toEqual([]);
  });

  it.each([
    ['T0TAI', 'total'],
    ['ИTOГO', 'total'],
    ['YHTEENSX', 'total'],
    ['合计', 'total'],
    ['TOTALAMOUNT', 'total'],
  ])('labels the misread "%s" as %s with toleratesOcrErrors', (text, expected) => {
    expect(findLabels(text, { toleratesOcrErrors: true })).toEqual([expected]);
  });

  it('reports positions in the original text', () => {
    expect(createKeywordMatcher(ENTRIES)('Große Sub Total: 5')).toMatchObject([{ start: 6, end: 15 }]);
  });
});
