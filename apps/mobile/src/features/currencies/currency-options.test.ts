import { describe, expect, it } from 'vitest';

import { listCurrencyOptions } from './currency-options';

function listCodes(searchText, options = {}) {
  return listCurrencyOptions(searchText, { preferredCodes: [], ...options }).map(({ code }) => code);
}

describe('listCurrencyOptions', () => {
  it.each([
    ['franc', 'CHF'],
    ['dollar', 'USD'],
    ['pound', 'GBP'],
    ['rupee', 'INR'],
    ['peso', 'MXN'],
    ['kwd ', 'KWD'],
  ])('ranks the search "%s" with %s first', (searchText, expectedCode) => {
    expect(listCodes(searchText)[0]).toBe(expectedCode);
  });

  it("ranks the user's own currency above a widely used one", () => {
    expect(listCodes('dollar', { preferredCodes: ['FJD'] }).slice(0, 2)).toEqual(['FJD', 'USD']);
  });

  it('offers no withdrawn currency as the home currency', () => {
    expect(listCodes('HRK', { isHomeCurrency: true })).toEqual([]);
  });
});
