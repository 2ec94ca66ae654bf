import { randomUUID } from 'node:crypto';

import {
  type Category,
  type CategoryKey,
  type Charge,
  convertAmount,
  createRepeatSchedule,
  getCalendarDate,
  getExchangeRate,
  type NewTransaction,
  NO_CHARGE,
  type RateSnapshot,
  type Tag,
  toTransactionTemplate,
} from '@expense-tracker/domain';
import { groupBy, partition } from 'es-toolkit';

import { acquireWriteLock, runAsSystem, type WriteScope } from '../../src/database/scope';
import type { Dependencies } from '../../src/dependencies';
import { setBudget } from '../../src/features/budgets/budget-service';
import { listCategories } from '../../src/features/categories/category-repository';
import { findProfileId } from '../../src/features/profile/profile-repository';
import { findOrCreateProfile, updateProfile } from '../../src/features/profile/profile-service';
import { getLatestRateSnapshot } from '../../src/features/rates/rate-repository';
import { createRecurringRule } from '../../src/features/recurring/recurring-service';
import { listTags } from '../../src/features/tags/tag-repository';
import { createTag } from '../../src/features/tags/tag-service';
import { createTransactions } from '../../src/features/transactions/transaction-service';
import { type DemoEntry, generateDemoHistory } from './demo-history';
import { DEMO_BUDGETS, DEMO_EMAIL, DEMO_HOME_CURRENCY } from './demo-patterns';

function getCategory(categories: Category[], key: CategoryKey): Category {
  const category = categories.find((candidate) => candidate.key === key);
  if (!category) {
    throw new RangeError(`categories must include the key "${key}"`);
  }
  return category;
}

function calculateCharge({ amount, chargeRatio, currency, date }: DemoEntry, rateSnapshot: RateSnapshot): Charge {
  if (chargeRatio === undefined) {
    return NO_CHARGE;
  }
  const { rateToHome } = getExchangeRate([rateSnapshot], { currency, homeCurrency: DEMO_HOME_CURRENCY, date });
  const bankRate = String(Number(rateToHome) * chargeRatio);
  return { chargedAmount: convertAmount(amount, bankRate, DEMO_HOME_CURRENCY), chargedCurrency: DEMO_HOME_CURRENCY };
}

function toNewTransaction(
  entry: DemoEntry,
  categories: Category[],
  tags: Tag[],
  rateSnapshot: RateSnapshot,
): NewTransaction {
  const { amount, currency, taxAmount, date, merchant, note = '', isRefund = false } = entry;
  const { id: categoryId, kind: type } = getCategory(categories, entry.category);
  const tagIds = tags.filter(({ name }) => entry.tags?.includes(name)).map(({ id }) => id);
  const fields = { type, isRefund, amount, currency, taxAmount, date, merchant, categoryId, tagIds, note };
  return { ...fields, ...calculateCharge(entry, rateSnapshot), id: randomUUID() };
}

/** Inserts `occurrences`, which are sorted by date, and the monthly rule that continues them. */
async function insertRecurringSeries(scope: WriteScope, occurrences: NewTransaction[]): Promise<void> {
  const recurringRuleId = randomUUID();
  const latest = occurrences.at(-1);
  if (latest) {
    const schedule = createRepeatSchedule('monthly', latest.date, latest.date);
    await createRecurringRule(scope, {
      ...toTransactionTemplate(latest),
      ...schedule,
      id: recurringRuleId,
      firstOccurrence: latest,
    });
  }
  await createTransactions(
    scope,
    occurrences.map((occurrence) => ({ ...occurrence, recurringRuleId })),
  );
}

async function insertDemoRows(scope: WriteScope): Promise<void> {
  const entries = generateDemoHistory(getCalendarDate(new Date()));
  for (const name of new Set(entries.flatMap((entry) => entry.tags ?? []))) {
    await createTag(scope, { id: randomUUID(), name });
  }
  const categories = await listCategories(scope);
  const tags = await listTags(scope);
  const rateSnapshot = await getLatestRateSnapshot(scope);
  const convertEntry = (entry: DemoEntry): NewTransaction => toNewTransaction(entry, categories, tags, rateSnapshot);
  const [recurringEntries, otherEntries] = partition(entries, ({ isRecurring = false }) => isRecurring);
  await createTransactions(scope, otherEntries.map(convertEntry));
  for (const series of Object.values(groupBy(recurringEntries, ({ merchant }) => merchant))) {
    await insertRecurringSeries(scope, series.map(convertEntry));
  }

  for (const { category, monthlyAmount } of DEMO_BUDGETS) {
    const categoryId = category && getCategory(categories, category).id;
    await setBudget(scope, { id: randomUUID(), categoryId, monthlyAmount, currency: DEMO_HOME_CURRENCY });
  }
}

/** Creates the demo account unless it exists. */
export async function seedDemoAccount({ database }: Pick<Dependencies, 'database'>, email = DEMO_EMAIL): Promise<void> {
  await runAsSystem(database, async (systemScope) => {
    if (await findProfileId(systemScope, email)) {
      return;
    }
    const scope = { ...systemScope, userId: await findOrCreateProfile(systemScope, email) };
    await updateProfile(await acquireWriteLock(scope), { homeCurrency: DEMO_HOME_CURRENCY });
    await insertDemoRows(await acquireWriteLock(scope));
  });
}
