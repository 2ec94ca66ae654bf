import { randomUUID } from 'node:crypto';

import {
  type Category,
  type CategoryKey,
  getCalendarDate,
  type NewTransaction,
  type Tag,
} from '@expense-tracker/domain';

import { acquireWriteLock, runAsSystem, type WriteScope } from '../../src/database/scope';
import type { Dependencies } from '../../src/dependencies';
import { setBudget } from '../../src/features/budgets/budget-service';
import { listCategories } from '../../src/features/categories/category-repository';
import { findProfileId } from '../../src/features/profile/profile-repository';
import { findOrCreateProfile, updateProfile } from '../../src/features/profile/profile-service';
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

function toNewTransaction(entry: DemoEntry, categories: Category[], tags: Tag[]): NewTransaction {
  const { amount, currency, taxAmount, date, merchant, note = '', isRefund = false } = entry;
  const { id: categoryId, kind: type } = getCategory(categories, entry.category);
  const tagIds = tags.filter(({ name }) => entry.tags?.includes(name)).map(({ id }) => id);
  return { id: randomUUID(), type, isRefund, amount, currency, taxAmount, date, merchant, categoryId, tagIds, note };
}

async function insertDemoRows(scope: WriteScope): Promise<void> {
  const entries = generateDemoHistory(getCalendarDate(new Date()));
  for (const name of new Set(entries.flatMap((entry) => entry.tags ?? []))) {
    await createTag(scope, { id: randomUUID(), name });
  }
  const categories = await listCategories(scope);
  const tags = await listTags(scope);
  const transactions = entries.map((entry) => toNewTransaction(entry, categories, tags));
  await createTransactions(scope, transactions);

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
