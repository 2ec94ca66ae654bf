import { ApiError } from '@expense-tracker/domain';
import { sql } from 'kysely';
import { DateTime } from 'luxon';

import type { Scope } from '../database/scope';

export type RateLimit = {
  /** What is counted, as a plural noun. It appears in the refusal. */
  resource: string;
  maxCount: number;
  window: 'minute' | 'hour' | 'day';
};

/**
 * Counts one request by `subject` against each fixed window, and throws `rate_limited` past a limit. The counts are in
 * PostgreSQL, so they hold across processes and restarts.
 */
export async function enforceRateLimits(
  { databaseTransaction }: Scope,
  subject: string,
  limits: readonly RateLimit[],
): Promise<void> {
  const now = DateTime.utc();
  const isWindowOpen = sql`rate_limit_windows.ends_at > ${now.toJSDate()}`;

  for (const { resource, maxCount, window } of limits) {
    const { requestCount } = await databaseTransaction
      .insertInto('rateLimitWindows')
      .values({
        subject,
        limitName: `${resource} per ${window}`,
        requestCount: 1,
        endsAt: now.plus({ [window]: 1 }).toJSDate(),
      })
      .onConflict((conflict) =>
        conflict.columns(['subject', 'limitName']).doUpdateSet({
          requestCount: sql`case when ${isWindowOpen} then rate_limit_windows.request_count + 1 else 1 end`,
          endsAt: sql`case when ${isWindowOpen} then rate_limit_windows.ends_at else excluded.ends_at end`,
        }),
      )
      .returning('requestCount')
      .executeTakeFirstOrThrow();
    if (requestCount > maxCount) {
      throw new ApiError(
        'rate_limited',
        `The limit is ${maxCount.toLocaleString('en-US')} ${resource} per ${window}. Try again later.`,
      );
    }
  }
}

export async function deleteEndedRateLimitWindows({ databaseTransaction }: Scope): Promise<void> {
  await databaseTransaction.deleteFrom('rateLimitWindows').where('endsAt', '<', new Date()).execute();
}
