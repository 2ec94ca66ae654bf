import { getMonth } from '@expense-tracker/domain';
import { describe, expect, it } from 'vitest';

import { generateDemoHistory } from './demo-history';

describe('generateDemoHistory', () => {
  it('is deterministic', () => {
    expect(generateDemoHistory('2026-03-24')).toEqual(generateDemoHistory('2026-03-24'));
  });

  it('covers 14 months', () => {
    expect(new Set(generateDemoHistory('2026-03-24').map(({ date }) => getMonth(date))).size).toBe(14);
  });

  it('uses several currencies', () => {
    const currencies = new Set(generateDemoHistory('2026-03-24').map(({ currency }) => currency));

    expect(currencies).toEqual(new Set(['EUR', 'USD', 'GBP', 'JPY', 'VND']));
  });

  it('has spending in every budgeted category on the first day of a month', () => {
    const entries = generateDemoHistory('2026-03-01').filter(({ date }) => date === '2026-03-01');

    expect(entries.map(({ category }) => category)).toEqual(
      expect.arrayContaining(['groceries', 'dining', 'transport', 'utilities', 'software']),
    );
  });
});
