import { describe, expect, it } from 'vitest';

import { createFormatters } from '../../ui/formatters';
import { formatChange } from './change-text';

describe('formatChange', () => {
  it.each([
    [0n, 0, 'No change'],
    [2800n, 28, '↑ 28%'],
    [-40n, -0.2, '↓ $0.40'],
    [48200n, 48200, '↑ $482.00'],
    [-136000n, -166, '↓ $1,360.00'],
    [1500n, null, '↑ $15.00'],
  ])('describes a difference of %s at %s percent as "%s"', (difference, percentChange, expected) => {
    expect(formatChange(createFormatters('en-US', '2027-03-24'), { difference, percentChange }, 'USD')).toBe(expected);
  });
});
