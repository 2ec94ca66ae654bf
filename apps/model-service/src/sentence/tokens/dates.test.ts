import { describe, expect, it } from 'vitest';

import { parseDraft } from '../../../test/parse-test-message';

describe('relative dates, on Tuesday 24 March', () => {
  it.each([
    ['taxi 20', '2026-03-24'],
    ['taxi 20 last night', '2026-03-23'],
    ['taxi 20 yesturday', '2026-03-23'],
    ['the day before yesterday taxi 20', '2026-03-22'],
    ['taxi 20 4 days ago', '2026-03-20'],
    ['taxi 20 euros 10 days ago', '2026-03-14'],
    ['a week ago taxi 20', '2026-03-17'],
    ['taxi 20 on Friday', '2026-03-20'],
    ['taxi 20 on Tuesday', '2026-03-24'],
    ['taxi 20 last Tuesday', '2026-03-17'],
    ['taxi 20 Monday last week', '2026-03-16'],
    ['taxi 20 on the 14th', '2026-03-14'],
    ['taxi 20 on the 30th', '2026-01-30'],
    ['taxi 20 hace tres días', '2026-03-21'],
    ['taxi 20 samedi dernier', '2026-03-21'],
    ['vor 2 Wochen Taxi 20', '2026-03-10'],
    ['uber 20 anteontem', '2026-03-22'],
    ['taxi 20 due giorni fa', '2026-03-22'],
    ['taxi 20 eergisteren', '2026-03-22'],
    ['一昨日タクシー20ユーロ', '2026-03-22'],
    ['上周一打车20元', '2026-03-16'],
  ])('dates "%s" %s', (message, date) => {
    expect(parseDraft(message)).toMatchObject({ amount: '20.00', date });
  });

  it.each(['2nd hand bike 90', 'rent for last month 900', 'sun cream 9'])('finds no date in "%s"', (message) => {
    expect(parseDraft(message).date).toBe('2026-03-24');
  });

  it.each(['taxi 20 last week', 'taxi 20 tomorrow'])('has low confidence in the date of "%s"', (message) => {
    expect(parseDraft(message).confidence.date).toBe(0.6);
  });
});

describe('written dates', () => {
  it.each([
    ['taxi 20 on March 3', '2026-03-03'],
    ['taxi 20 March 3rd', '2026-03-03'],
    ['€20 March 3', '2026-03-03'],
    ['taxi on 3 March 20', '2026-03-03'],
    ['March 3, 20 for a taxi', '2026-03-03'],
    ['taxi 20 on 24 December', '2025-12-24'],
    ['2025-11-02 taxi 20', '2025-11-02'],
    ['taxi 20 el 3 de febrero', '2026-02-03'],
  ])('dates "%s" %s', (message, date) => {
    expect(parseDraft(message)).toMatchObject({ amount: '20.00', date });
  });

  it.each([
    ['en-US', '2026-02-03'],
    ['en-GB', '2026-03-02'],
  ])('reads 02/03 in the order of %s', (locale, expected) => {
    expect(parseDraft('taxi 20 on 02/03', { locale }).date).toBe(expected);
  });

  it('prefers a recent reading to the order of the locale', () => {
    expect(parseDraft('taxi 20 on 11/03')).toMatchObject({ date: '2026-03-11', confidence: { date: 0.6 } });
  });

  it.each([
    ['night out 20', '20.00'],
    ['gym for March 25 euros', '25.00'],
    ['salaire de mars 2 850', '2850.00'],
    ['rent 1 March 1950', '1950.00'],
  ])('keeps the amount of "%s" out of a date', (message, expected) => {
    expect(parseDraft(message).amount).toBe(expected);
  });
});
