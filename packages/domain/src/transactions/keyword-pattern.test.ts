import { expect, it } from 'vitest';

import { buildKeywordPattern } from './keyword-pattern';

it.each([
  ['car', 'rental cars', true],
  ['car', 'gift card', false],
  ['lunches', 'team lunch', true],
  ['lunch', 'school lunches', true],
  ['gas', 'ga tolls', false],
  ['dog food', 'dog-food', true],
  ['Café', 'cafe linden', true],
  ['a.*z', 'abcz', false],
])('keyword %s against "%s" gives %s', (keyword, searchKey, expected) => {
  expect(new RegExp(buildKeywordPattern([keyword])).test(searchKey)).toBe(expected);
});
