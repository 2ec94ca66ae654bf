import { expect, it } from 'vitest';

import { interpretTestQuestion } from '../../../test/ask-test-question';

function readPeriod(phrase, context?) {
  const { from, to } = interpretTestQuestion(`What did I spend ${phrase}?`, context).query.filter;
  return [from, to];
}

it.each([
  ['today', '2027-03-24', '2027-03-24'],
  ['3 days ago', '2027-03-21', '2027-03-21'],
  ['last Friday', '2027-03-19', '2027-03-19'],
  ['last weekend', '2027-03-20', '2027-03-21'],
  ['last week', '2027-03-15', '2027-03-21'],
  ['in the last week', '2027-03-18', '2027-03-24'],
  ['last month', '2027-02-01', '2027-02-28'],
  ['in the past three months', '2026-12-25', '2027-03-24'],
  ['in the last 2 full months', '2027-01-01', '2027-02-28'],
  ['lately', '2027-02-23', '2027-03-24'],
  ['year to date', '2027-01-01', '2027-03-24'],
  ['in May', '2026-05-01', '2026-05-31'],
  ['last March', '2026-03-01', '2026-03-31'],
  ["in Sept '25", '2025-09-01', '2025-09-30'],
  ['in the last quarter of 2025', '2025-10-01', '2025-12-31'],
  ['in the first half of last year', '2026-01-01', '2026-06-30'],
  ['in the first week of February', '2027-02-01', '2027-02-07'],
  ['in the week of March 10', '2027-03-08', '2027-03-14'],
  ['last summer', '2026-06-01', '2026-08-31'],
  ['on the 30th of January', '2027-01-30', '2027-01-30'],
  ['March 1-15', '2027-03-01', '2027-03-15'],
  ['from November to February', '2026-11-01', '2027-02-28'],
  ['in April, May and June 2025', '2025-04-01', '2025-06-30'],
  ['since December', '2026-12-01', '2027-03-24'],
  ["since New Year's", '2027-01-01', '2027-03-24'],
  ['on the third of March', '2027-03-03', '2027-03-03'],
  ['before 2027', undefined, '2026-12-31'],
  ['in total', undefined, undefined],
])('reads "%s"', (phrase, from, to) => {
  expect(readPeriod(phrase)).toEqual([from, to]);
});

it('reads a numeric date in the order of the locale', () => {
  expect(readPeriod('on 5/6/2026', { locale: 'en-GB' })).toEqual(['2026-06-05', '2026-06-05']);
});

it('reads a season in the hemisphere of the time zone', () => {
  expect(readPeriod('last summer', { timeZone: 'Australia/Sydney' })).toEqual(['2026-12-01', '2027-02-28']);
});
