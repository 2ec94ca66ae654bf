import { describe, expect, it } from 'vitest';

import { getBudgetLevel } from './budget';

describe('getBudgetLevel', () => {
  it.each([
    ['exactly 80%', 'normal', 40000n],
    ['just above 80%', 'warning', 40001n],
    ['exactly 100%', 'warning', 50000n],
    ['just above 100%', 'exceeded', 50001n],
  ])('at %s is %s', (_, expected, spent) => {
    expect(getBudgetLevel(spent, 50000n)).toBe(expected);
  });
});
