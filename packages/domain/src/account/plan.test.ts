import { describe, expect, it } from 'vitest';

import { countTrialDaysLeft, getCurrentPlan } from './plan';

const trialEndsAt = '2026-03-16T00:00:00Z';

describe('getCurrentPlan', () => {
  it.each([
    ['trial', 'before the trial ends', '2026-03-15T23:59:59Z', null],
    ['free', 'when the trial ends', '2026-03-16T00:00:00Z', null],
    ['pro', 'after a purchase during the trial', '2026-03-02T00:00:00Z', '2026-04-02T00:00:00Z'],
    ['free', 'when the subscription ends', '2026-04-02T00:00:00Z', '2026-04-02T00:00:00Z'],
  ])('is %s %s', (expected, _, now, proUntil) => {
    expect(getCurrentPlan({ trialEndsAt, proUntil }, new Date(now))).toBe(expected);
  });
});

describe('countTrialDaysLeft', () => {
  it.each([
    ['2026-02-28T23:59:00Z', 15],
    ['2026-03-01T00:01:00Z', 15],
    ['2026-03-15T23:00:00Z', 1],
    ['2026-03-20T00:00:00Z', 0],
  ])('at %s is %i', (now, expected) => {
    expect(countTrialDaysLeft({ trialEndsAt, proUntil: null }, new Date(now))).toBe(expected);
  });
});
