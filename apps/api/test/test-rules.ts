import { buildRecurringRule } from '@expense-tracker/domain/test';

import { freezeClock } from './test-clock';
import { createTestUser } from './test-user';

/** Holds the clock at noon UTC of `date`. A session lasts 90 days, which limits how far a test can advance. */
export function setToday(date) {
  freezeClock(new Date(`${date}T12:00:00Z`));
}

/** On 15 January 2026, creates a user with a rule that is monthly from 1 February unless `overrides` differ. */
export async function createUserWithRule(testServer, overrides = {}) {
  setToday('2026-01-15');
  const user = await createTestUser(testServer);
  const rule = buildRecurringRule({ nextDate: '2026-02-01', ...overrides });
  return {
    user,
    rule,
    creationResult: await user.pushMutation('createRecurringRule', rule),
    updateRule: (changedOn, changes) =>
      user.pushMutation('updateRecurringRule', { id: rule.id, changedOn, ...changes }),
    runWorker(date) {
      setToday(date);
      return testServer.runScheduledJob('recurring-rules');
    },
  };
}

/** Lists one field of the user's transactions, oldest first. */
export async function listTransactionValues(user, fieldName) {
  const { transactions } = await user.pullChanges();
  return transactions.toSorted((left, right) => left.date.localeCompare(right.date)).map((row) => row[fieldName]);
}
