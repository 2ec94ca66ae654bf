import { EXTRACTION_TIMEOUT_MS } from '@expense-tracker/domain';
import { sql } from 'kysely';
import { DateTime } from 'luxon';

import type { Scope } from '../../database/scope';

// Ends the wait of a draft whose job a worker had locked, but not started, when it was killed.
const MAX_QUEUE_MINUTES = 10;

export function calculateDeadline(): Date {
  return new Date(Date.now() + EXTRACTION_TIMEOUT_MS);
}

/**
 * Restarts the timeout of every user's queued drafts. Each worker calls it periodically, so a queued draft times out
 * when no worker runs, but not because other drafts are ahead of it.
 */
export async function postponeQueuedDeadlines({ databaseTransaction }: Scope): Promise<void> {
  const now = DateTime.utc();
  const earliestQueuedAt = now.minus({ minutes: MAX_QUEUE_MINUTES });
  // This statement holds no user's write lock, so it skips locked rows rather than risk a deadlock.
  await sql`
    update drafts set deadline = ${calculateDeadline()}
    where (user_id, id) in (
      select user_id, id from drafts
      where status = 'processing' and queued_at > ${earliestQueuedAt.toJSDate()} and deadline > ${now.toJSDate()}
      for update skip locked
    )
  `.execute(databaseTransaction);
}
