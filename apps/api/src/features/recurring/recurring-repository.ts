import type { CalendarDate, RecurringRule } from '@expense-tracker/domain';
import { type Expression, sql } from 'kysely';

import type { Scope, UserScope, WriteScope } from '../../database/scope';
import { isAfterPosition, type SyncPosition } from '../sync/sync-position';

/** `nextDate` is the earliest among the user's active rules. */
type ScheduledUser = { userId: string; timeZone: string; nextDate: CalendarDate };

function listRules(
  { databaseTransaction, userId }: UserScope,
  condition: Expression<boolean>,
): Promise<RecurringRule[]> {
  return databaseTransaction
    .selectFrom('recurringRules')
    .select(['id', 'type', 'isRefund', 'amount', 'currency', 'taxAmount', 'merchant', 'categoryId', 'tagIds', 'note'])
    .select(['frequency', 'dayOfMonth', 'nextDate', 'lastDate', 'isPaused'])
    .where('userId', '=', userId)
    .where(condition)
    .execute();
}

export async function findRule(scope: UserScope, id: string): Promise<RecurringRule | undefined> {
  const [rule] = await listRules(scope, sql`id = ${id}`);
  return rule;
}

export function listChangedRules(scope: UserScope, start: SyncPosition): Promise<RecurringRule[]> {
  return listRules(scope, isAfterPosition(start));
}

export function listDueRules(scope: UserScope, today: CalendarDate): Promise<RecurringRule[]> {
  return listRules(scope, sql`not is_paused and next_date <= ${today}`);
}

/** Lists the users who have an active rule whose next date is `endDate` or earlier. */
export function listScheduledUsers({ databaseTransaction }: Scope, endDate: CalendarDate): Promise<ScheduledUser[]> {
  return databaseTransaction
    .selectFrom('recurringRules')
    .innerJoin('profiles', 'profiles.id', 'userId')
    .select(({ fn }) => ['userId', 'timeZone', fn.min('nextDate').as('nextDate')])
    .where('isPaused', '=', false)
    .where('nextDate', '<=', endDate)
    .groupBy(['userId', 'timeZone'])
    .execute();
}

export async function upsertRule(
  { databaseTransaction, userId, version }: WriteScope,
  { id, ...columns }: RecurringRule,
): Promise<void> {
  await databaseTransaction
    .insertInto('recurringRules')
    .values({ ...columns, id, userId, version })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet({ ...columns, version }))
    .execute();
}

export async function reassignRuleCategory(
  { databaseTransaction, userId, version }: WriteScope,
  categoryId: string,
  replacementId: string,
): Promise<void> {
  await databaseTransaction
    .updateTable('recurringRules')
    .set({ categoryId: replacementId, version })
    .where('userId', '=', userId)
    .where('categoryId', '=', categoryId)
    .execute();
}

export async function linkTransactionToRule(
  { databaseTransaction, userId, version }: WriteScope,
  transactionId: string,
  recurringRuleId: string,
): Promise<void> {
  await databaseTransaction
    .updateTable('transactions')
    .set({ recurringRuleId, version })
    .where('userId', '=', userId)
    .where('id', '=', transactionId)
    .execute();
}

export async function deleteRuleRow({ databaseTransaction, userId }: WriteScope, id: string): Promise<void> {
  await databaseTransaction.deleteFrom('recurringRules').where('userId', '=', userId).where('id', '=', id).execute();
}
