import { randomUUID } from 'node:crypto';

import {
  DEFAULT_CATEGORIES,
  DEFAULT_TAG_NAME,
  type Profile,
  type ProfileUpdate,
  TRIAL_DAYS,
} from '@expense-tracker/domain';
import { DateTime } from 'luxon';

import { acquireWriteLock, type Scope, type WriteScope } from '../../database/scope';
import { convertBudgets, setBudget } from '../budgets/budget-service';
import { insertCategories } from '../categories/category-repository';
import { insertTag } from '../tags/tag-repository';
import { convertAllTransactions } from '../transactions/transaction-conversion';
import { findProfileId, getProfile, insertProfile, updateProfileRow } from './profile-repository';

// Applies until onboarding sets the user's choice.
const INITIAL_HOME_CURRENCY = 'USD';

/** Returns the profile id of a verified address. A new profile gets the trial and the default categories. */
export async function findOrCreateProfile(scope: Scope, email: string): Promise<string> {
  const existingId = await findProfileId(scope, email);
  if (existingId !== undefined) {
    return existingId;
  }

  const userId = randomUUID();
  const trialEndsAt = DateTime.utc().plus({ days: TRIAL_DAYS }).toJSDate();
  await insertProfile(scope, { id: userId, authSubject: email, homeCurrency: INITIAL_HOME_CURRENCY, trialEndsAt });

  const writeScope = await acquireWriteLock({ ...scope, userId });
  const categories = DEFAULT_CATEGORIES.map((category) => ({ ...category, id: randomUUID() }));
  await insertCategories(writeScope, categories);
  await insertTag(writeScope, { id: randomUUID(), name: DEFAULT_TAG_NAME });
  return userId;
}

async function setHomeCurrency(scope: WriteScope, homeCurrency: string): Promise<void> {
  await updateProfileRow(scope, { homeCurrency, isOnboarded: true });
  if (homeCurrency === scope.homeCurrency) {
    return;
  }
  const convertedScope = { ...scope, homeCurrency };
  await convertAllTransactions(convertedScope);
  await convertBudgets(convertedScope);
  await updateProfileRow(scope, { resetVersion: scope.version });
}

export async function updateProfile(
  scope: WriteScope,
  { homeCurrency, businessName, budget }: ProfileUpdate,
): Promise<Profile> {
  if (homeCurrency !== undefined) {
    await setHomeCurrency(scope, homeCurrency);
  }
  if (businessName !== undefined) {
    await updateProfileRow(scope, { businessName });
  }
  if (budget !== undefined) {
    await setBudget({ ...scope, homeCurrency: homeCurrency ?? scope.homeCurrency }, { ...budget, id: randomUUID() });
  }
  return getProfile(scope);
}
