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
});
