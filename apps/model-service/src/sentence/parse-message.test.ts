import { ExtractionError, isCalendarDate, toMinorUnits } from '@expense-tracker/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseDraft, parseDrafts } from '../../test/parse-test-message';
import { splitKeywords } from '../lexicon/keyword-list';
import { SENTENCE_LEXICONS } from '../lexicon/sentence';

describe('parseMessage', () => {
  it('reads every field of a message', () => {
    expect(parseDraft('Team lunch at Nando’s £48 incl. 8 VAT yesterday #business')).toMatchObject({
      type: 'expense',
      isRefund: false,
      amount: '48.00',
      currency: 'GBP',
      date: '2026-03-23',
      merchant: "Nando's",
      taxAmount: '8.00',
      category: 'Dining',
      note: 'Team lunch',
      tagNames: ['business'],
    });
  });

  it.each([
    ['I spent 20 on a taxi to the station', 'Taxi to the station'],
    ['bought 2 lamps for 30', '2 lamps'],
    ['spotify 11', null],
    ['Your card was charged $5.00 at TIN CUP. Thank you for banking with us', null],
  ])('gives "%s" the note %j', (message, expected) => {
    expect(parseDraft(message).note).toBe(expected);
  });

  it.each([
    ['lunch 12 #work #Work #q1', ['work', 'q1']],
    ['invoice #1043 paid, 900', []],
  ])('reads the tags of "%s"', (message, expected) => {
    expect(parseDraft(message).tagNames).toEqual(expected);
  });

  it.each(['', 'hello', 'dinner for two', 'bought 3 lamps', 'meeting at 3pm on the 5th', 'coffee 0'])(
    'asks for the amount of "%s"',
    (message) => {
      expect(() => parseDrafts(message)).toThrow(
        expect.objectContaining({ code: 'no_amount', message: expect.stringContaining('How much') }),
      );
    },
  );

  it('rejects a declined payment', () => {
    expect(() => parseDrafts('Your payment of $20.00 at SHELL was declined')).toThrow('That payment was declined');
  });

  it('rejects a message of more than 1,000 characters', () => {
    expect(() => parseDrafts('1'.repeat(1001))).toThrow('A message can have up to 1,000 characters');
  });
});

describe('parseMessage on arbitrary text', () => {
  const symbols = fc.constantFrom(...'$€£¥円元,.;:/-+#%@x\n', 'KWD', 'dollars', 'March', 'Uber', 'constructor');
  const numbers = fc.oneof(fc.nat(40), fc.maxSafeNat(), fc.double()).map(String);
  const messages = fc.constantFrom(...Object.values(SENTENCE_LEXICONS)).chain((lexicon) => {
    const { values, scales, suffixes, connectors, decimalPoints } = lexicon.numbers;
    const keywords = fc
      .constantFrom(...Object.values(lexicon.roles))
      .chain((list) => fc.constantFrom(...splitKeywords(list)));
    const numberWords = fc.constantFrom(
      ...Object.keys({ ...values, ...scales, ...suffixes }),
      connectors,
      decimalPoints,
    );
    const fragments = fc.oneof(symbols, numbers, keywords, numberWords, fc.string({ unit: 'binary', maxLength: 4 }));
    return fc.array(fc.tuple(fragments, fc.constantFrom(' ', ' ', ''))).map((parts) => parts.flat().join(''));
  });

  function isValidDraft({ amount, currency, date }) {
    return isCalendarDate(date) && (amount === null || toMinorUnits(amount, currency) > 0n);
  }

  it('returns valid drafts unless it throws an ExtractionError', () => {
    const property = fc.property(messages, (message) => {
      try {
        return parseDrafts(message).every(isValidDraft);
      } catch (error) {
        return error instanceof ExtractionError;
      }
    });

    fc.assert(property, { seed: 8, numRuns: 300 });
  });
});
