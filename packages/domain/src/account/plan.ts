import { clamp } from 'es-toolkit';

import { MILLISECONDS_PER_DAY } from '../dates/calendar-date';

export type Plan = 'free' | 'trial' | 'pro';

/** ISO 8601 instants. `proUntil` is the latest `currentPeriodEnd` among the user's active subscriptions. */
export type PlanDates = { trialEndsAt: string; proUntil: string | null };

export const TRIAL_DAYS = 15;

/** Pro outranks the trial, so a purchase during the trial shows as Pro. */
export function getCurrentPlan({ trialEndsAt, proUntil }: PlanDates, now: Date): Plan {
  if (proUntil !== null && now < new Date(proUntil)) {
    return 'pro';
  }
  return now < new Date(trialEndsAt) ? 'trial' : 'free';
}

export function hasProAccess(plan: Plan): boolean {
  return plan !== 'free';
}

/** Rounds up. The cap keeps a device whose clock is behind the server's from showing an extra day. */
export function countTrialDaysLeft({ trialEndsAt }: PlanDates, now: Date): number {
  const daysLeft = Math.ceil((Date.parse(trialEndsAt) - now.getTime()) / MILLISECONDS_PER_DAY);
  return clamp(daysLeft, 0, TRIAL_DAYS);
}
