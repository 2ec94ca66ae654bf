import {
  type CalendarDate,
  getCalendarDate,
  getFollowingDate,
  listOccurrenceDates,
  NO_CHARGE,
  type RecurringRule,
  toTransactionTemplate,
} from '@expense-tracker/domain';
import { v5 as deriveUuid } from 'uuid';

import type { WriteScope } from '../../database/scope';
import { createTransactions } from '../transactions/transaction-service';
import { listDueRules, upsertRule } from './recurring-repository';

export function getUserToday({ timeZone }: { timeZone: string }): CalendarDate {
  return getCalendarDate(new Date(), timeZone);
}

/**
 * Creates the occurrences of `rule` up to `endDate` and returns the advanced rule. Each is created exactly once:
 * `rule` was read under the user's write lock, and its new `nextDate` commits together with the transactions.
 */
export async function createOccurrences(
  scope: WriteScope,
  rule: RecurringRule,
  endDate: CalendarDate,
): Promise<RecurringRule> {
  const dates = rule.isPaused ? [] : listOccurrenceDates(rule, endDate);
  const lastDate = dates.at(-1);
  if (lastDate === undefined) {
    return rule;
  }

  const fields = { ...toTransactionTemplate(rule), ...NO_CHARGE, recurringRuleId: rule.id };
  // An occurrence that is created again after a database restore gets the id that the user's devices already have.
  const occurrences = dates.map((date) => ({ ...fields, id: deriveUuid(date, rule.id), date }));
  const advancedRule = { ...rule, lastDate, nextDate: getFollowingDate(rule, lastDate) };
  await createTransactions(scope, occurrences);
  await upsertRule(scope, advancedRule);
  return advancedRule;
}

/** Creates every occurrence whose date has begun in the user's time zone. */
export async function createDueOccurrences(scope: WriteScope): Promise<void> {
  const today = getUserToday(scope);
  for (const rule of await listDueRules(scope, today)) {
    await createOccurrences(scope, rule, today);
  }
}
