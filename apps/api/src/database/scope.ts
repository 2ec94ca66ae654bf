import { ApiError } from '@expense-tracker/domain';
import { type IsolationLevel, sql, type Transaction } from 'kysely';

import type { Database } from './database';
import type { Schema } from './schema';

/** An open SQL transaction under one of the two unprivileged roles. */
export type Scope = { databaseTransaction: Transaction<Schema> };

/** Row-level security limits this scope to the rows of `userId`. */
export type UserScope = Scope & { userId: string };

/** Holds the user's write lock. Changed rows are stamped with `version`. */
export type WriteScope = UserScope & { version: number; homeCurrency: string; timeZone: string };

type RoleSettings = { role: string; userId: string; isolationLevel: IsolationLevel };

const USER_ROLE = 'expense_tracker_user';
const SYSTEM_ROLE = 'expense_tracker_system';
const LOCK_TIMEOUT = '15s';
const STATEMENT_TIMEOUT = '60s';

function runAsRole<Result>(
  database: Database,
  settings: RoleSettings,
  callback: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .setIsolationLevel(settings.isolationLevel)
    .execute(async (databaseTransaction) => {
      // set_config(…, true) is SET LOCAL with parameters: nothing outlives the SQL transaction.
      await sql`
        select
          set_config('role', ${settings.role}, true),
          set_config('app.user_id', ${settings.userId}, true),
          set_config('lock_timeout', ${LOCK_TIMEOUT}, true),
          set_config('statement_timeout', ${STATEMENT_TIMEOUT}, true)
      `.execute(databaseTransaction);
      return callback({ databaseTransaction });
    });
}

/** Runs work that has no single user: sign-in, webhooks and scheduled jobs. */
export function runAsSystem<Result>(database: Database, callback: (scope: Scope) => Promise<Result>): Promise<Result> {
  return runAsRole(database, { role: SYSTEM_ROLE, userId: '', isolationLevel: 'read committed' }, callback);
}

/** Reads a user's rows. All queries of `callback` see the same snapshot. */
export function runAsUser<Result>(
  database: Database,
  userId: string,
  callback: (scope: UserScope) => Promise<Result>,
): Promise<Result> {
  return runAsRole(database, { role: USER_ROLE, userId, isolationLevel: 'repeatable read' }, (scope) =>
    callback({ ...scope, userId }),
  );
}

/**
 * Locks and increments the user's version counter. The lock is held until commit, so versions become visible in order
 * and a pull cannot skip a row that commits late.
 */
export async function acquireWriteLock(scope: UserScope): Promise<WriteScope> {
  const profile = await scope.databaseTransaction
    .updateTable('profiles')
    .set((expression) => ({ version: expression('version', '+', 1) }))
    .where('id', '=', scope.userId)
    .returning(['version', 'homeCurrency', 'timeZone'])
    .executeTakeFirst();
  if (!profile) {
    throw createAccountDeletedError();
  }
  return { ...scope, ...profile };
}

/** Changes a user's rows while holding that user's write lock. */
export function writeAsUser<Result>(
  database: Database,
  userId: string,
  callback: (scope: WriteScope) => Promise<Result>,
): Promise<Result> {
  return runAsRole(database, { role: USER_ROLE, userId, isolationLevel: 'read committed' }, async (scope) =>
    callback(await acquireWriteLock({ ...scope, userId })),
  );
}

export function createAccountDeletedError(): ApiError {
  return new ApiError('account_deleted', 'This account was deleted');
}
