import { getLatestToday } from '@expense-tracker/domain';

import { runAsSystem, writeAsUser } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { createDueOccurrences, getUserToday } from './occurrence-service';
import { listScheduledUsers } from './recurring-repository';

/** Creates the due occurrences of all users. A failure for one user does not delay the others. */
export async function runRecurringRules({
  database,
  logger,
}: Pick<Dependencies, 'database' | 'logger'>): Promise<void> {
  const scheduledUsers = await runAsSystem(database, (scope) => listScheduledUsers(scope, getLatestToday()));
  for (const { userId } of scheduledUsers.filter((user) => user.nextDate <= getUserToday(user))) {
    try {
      await writeAsUser(database, userId, createDueOccurrences);
    } catch (error) {
      logger.error(error, 'Creating the occurrences of a user failed; the next run of recurring-rules will retry it');
    }
  }
}
