import { describe, expect, it } from 'vitest';

import { findDates, inferDateOrder, parseDate } from './dates';

function findValues(text, options) {
  return findDates(text, options).map(({ date }) => date);
}

describe('findDates', () => {
  it.each([
    '02.10.2026',
    '2/10/26',
    '2026-10-02T12:41:00',
    '02.10.202612:41',
    'October 2nd, 2026',
    '02OCT26',
    "Oct02'26",
    '2 de octubre de 2026',
    '2. Okt. 2026',
    'Nr. 17 vom 02. Oktober 2026',
    '2026. okt. 2.',
    '2 октября 2026',
    '2026年10月2日',
    '2026년 10월 2일',
    '令和8年10月2日',
    '8年10月2日',
    '115/10/02',
    '2 ต.ค. 2569',
    '٢٠٢٦/١٠/٠٢',
  ])('reads %s', (text) => {
    expect(findValues(text)).toEqual(['2026-10-02']);
  });

  it.each(['31.02.2026', '12.50', '2 Cola 26', '192.168.10.26', '2 Oct'])('finds no date in %s', (text) => {
    expect(findDates(text)).toEqual([]);
  });

  it('prefers the given order', () => {
    expect(findDates('02/10/2026', { order: 'monthFirst' })).toMatchObject([
      { date: '2026-02-10', alternatives: ['2026-10-02'] },
    ]);
  });

  it('ignores an order in which the date is invalid', () => {
    expect(findValues('25/10/2026', { order: 'monthFirst' })).toEqual(['2026-10-25']);
  });

  it('reads a two-digit Buddhist year', () => {
    expect(findValues('02/10/69', { usesBuddhistYears: true })).toEqual(['2026-10-02']);
  });

  it.each([
    ['28 Dec', ['2025-12-28']],
    ['Jan 3', ['2026-01-03']],
    ['03.01. 12,50', ['2026-01-03']],
    ['3 Jan 12.50', ['2026-01-03']],
    ['01 Jan 02 Jan', ['2026-01-01', '2026-01-02']],
  ])('gives "%s" the latest possible year', (text, expected) => {
    expect(findValues(text, { latestYearlessDate: '2026-01-15' })).toEqual(expected);
  });

  it('reports the position of the date', () => {
    expect(findDates('Date: 02.10.2026 12:41')).toMatchObject([{ start: 6, end: 16 }]);
  });
});

describe('parseDate', () => {
  it('reads a cell without separators', () => {
    expect(parseDate('20261002').date).toBe('2026-10-02');
  });
});

describe('inferDateOrder', () => {
  it.each([
    [['02/10/2026', '25/10/2026'], 'dayFirst'],
    [['02/10', '02/25'], 'monthFirst'],
    [['02/10/26', '2026-10-25'], null],
  ])('infers from %j the order %s', (texts, expected) => {
    expect(inferDateOrder(texts)).toBe(expected);
  });
});
