import { buildExtractionContext } from '@expense-tracker/domain/test';
import { describe, expect, it } from 'vitest';

import { formatTranscript } from './format-transcript';

describe('formatTranscript', () => {
  it.each([
    ['i paid a hundred and five dollars at ikea on friday', 'I paid 105 dollars at IKEA on Friday'],
    ['twelve euros and fifty cents', '12.50 euros'],
    ['fifty pence', '0.50 GBP'],
    ['one coffee four fifty', 'One coffee 4.50'],
    ['ten dollars on march twenty first', '10 dollars on March 21st'],
    ['sixty euros with twenty percent tax', '60 euros with 20% tax'],
    ['lunch for four one hundred and ten', 'Lunch for 4, 110'],
    ['taxi nine hashtag work', 'Taxi 9 #work'],
  ])('writes "%s" as "%s"', (words, expected) => {
    expect(formatTranscript(words, buildExtractionContext())).toBe(expected);
  });
});
