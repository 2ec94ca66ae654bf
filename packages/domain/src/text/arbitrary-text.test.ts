import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getNameKey } from '../catalog/name-key';
import { isCalendarDate } from '../dates/calendar-date';
import { parseTagList, unescapeFormula } from '../export/csv-cells';
import { parseAmountInput } from '../money/amount-input';
import { buildKeywordPattern } from '../transactions/keyword-pattern';
import { createSearchPredicate } from '../transactions/transaction-search';
import { findAmountError } from '../validation/field-schemas';
import { getMerchantKey } from './merchant-key';

const fragment = fc.oneof(
  fc.nat(2600).map(String),
  fc.constantFrom(...' .,-#€٣"\'=\\([*\n'),
  fc.string({ unit: 'binary', maxLength: 3 }),
);
const arbitraryText = fc.array(fragment).map((fragments) => fragments.join(''));

function assertForAnyText(checkText) {
  fc.assert(fc.property(arbitraryText, checkText), { seed: 1, numRuns: 500 });
}

describe('on arbitrary text', () => {
  it('parseAmountInput returns a decimal string or null', () => {
    assertForAnyText((text) => {
      expect(String(parseAmountInput(text, ','))).toMatch(/^(null|(0|[1-9]\d*)(\.\d+)?)$/);
    });
  });

  it.each([
    ['buildKeywordPattern', (text) => new RegExp(buildKeywordPattern([text]))],
    ['createSearchPredicate', (text) => createSearchPredicate(text, { categories: [], tags: [] })],
    ['findAmountError', (text) => findAmountError(text, 'USD')],
    ['getMerchantKey', getMerchantKey],
    ['getNameKey', getNameKey],
    ['isCalendarDate', isCalendarDate],
    ['parseTagList', parseTagList],
    ['unescapeFormula', unescapeFormula],
  ])('%s raises no exception', (_name, parseText) => {
    assertForAnyText((text) => {
      expect(() => parseText(text)).not.toThrow();
    });
  });
});
