import type { CalendarDate } from '@expense-tracker/domain';
import { sql } from 'kysely';

import type { Scope } from '../database/scope';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- graphile-worker reads payload types from this namespace.
  namespace GraphileWorker {
    /** A payload holds ids only. A job that concerns a user has `userId`, by which account deletion finds it. */
    // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- Only an interface can be merged.
    interface Tasks {
      extract: { userId: string; batchId: string };
      'delete-files': { userId: string; storageKeys: string[] };
      'delete-expired-rows': object;
      'delete-orphaned-files': object;
      'delete-user-directory': { userId: string };
      'rates-backfill': { date: CalendarDate };
      'rates-request': { dates: CalendarDate[] };
      'rates-sync': object;
      'recurring-rules': object;
    }
  }
}

type JobOptions = {
  /** A job replaces a waiting job with the same key. */
  key?: string;
  /** Lower values run first. Default: 0. */
  priority?: number;
};

/** The priority of work that no user is waiting for. */
export const BACKGROUND_PRIORITY = 10_000;

/** Adds a job in the SQL transaction of `scope`, so that it exists exactly when that transaction commits. */
export async function enqueueJob<Name extends keyof GraphileWorker.Tasks>(
  { databaseTransaction }: Scope,
  name: Name,
  payload: GraphileWorker.Tasks[Name],
  { key, priority = 0 }: JobOptions = {},
): Promise<void> {
  await sql`select enqueue_job(${name}, ${JSON.stringify(payload)}, ${key ?? null}, ${priority})`.execute(
    databaseTransaction,
  );
}
