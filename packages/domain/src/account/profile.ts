import { type InferType, object } from 'yup';

import { budgetSchema } from '../budgets/budget';
import { MAX_MERCHANT_LENGTH } from '../limits';
import { CURRENCIES } from '../money/currencies';
import { createTextSchema, currencySchema } from '../validation/field-schemas';
import type { Plan, PlanDates } from './plan';

export type Profile = PlanDates & {
  id: string;
  email: string;
  homeCurrency: string;
  /** The plan at the time of the response. A stored profile needs `getCurrentPlan`. */
  plan: Plan;
  /** True while the store awaits or retries a payment. That subscription grants no Pro, but can still be charged. */
  isPaymentPastDue: boolean;
  /** False until the user has chosen a home currency. */
  isOnboarded: boolean;
  /** An invoice whose seller has this name is income. Empty when unset. */
  businessName: string;
  createdAt: string;
};

const WITHDRAWN_CURRENCY_CODES = CURRENCIES.filter(({ isWithdrawn }) => isWithdrawn).map(({ code }) => code);

export const profileUpdateSchema = object({
  homeCurrency: currencySchema.notOneOf(WITHDRAWN_CURRENCY_CODES, 'This currency is no longer in use').optional(),
  businessName: createTextSchema(MAX_MERCHANT_LENGTH),
  // Onboarding sends its budget with homeCurrency, so that one SQL transaction stores both.
  budget: budgetSchema.optional().default(undefined),
});

export type ProfileUpdate = InferType<typeof profileUpdateSchema>;
