import type { TaskList } from 'graphile-worker';

import { runAsSystem } from '../database/scope';
import type { Dependencies } from '../dependencies';
import { deleteOrphanedFiles } from '../features/attachments/orphaned-files';
import { deleteExpiredSessions } from '../features/auth/session-repository';
import { deleteExpiredSignInCodes } from '../features/auth/sign-in-code-repository';
import { discardExpiredDrafts } from '../features/drafts/draft-service';
import { runExtraction } from '../features/extraction/extraction-job';
import { deleteExpiredChallenges } from '../features/passkeys/passkey-challenges';
import { backfillRates, enqueueRateBackfills, syncRates } from '../features/rates/rate-jobs';
import { runRecurringRules } from '../features/recurring/recurring-job';
import { deleteEndedRateLimitWindows } from '../http/rate-limit';

export function createTaskList(dependencies: Dependencies): TaskList {
  const { attachmentStorage, database } = dependencies;
  return {
    extract: ({ userId, batchId }) => runExtraction(dependencies, userId, batchId),
    'delete-files': ({ storageKeys }) => attachmentStorage.deleteFiles(storageKeys),
    'delete-expired-rows': async () => {
      await runAsSystem(database, deleteExpiredSessions);
      await runAsSystem(database, deleteExpiredSignInCodes);
      await runAsSystem(database, deleteExpiredChallenges);
      await runAsSystem(database, deleteEndedRateLimitWindows);
      await discardExpiredDrafts(database);
    },
    'delete-orphaned-files': () => deleteOrphanedFiles(dependencies),
    'delete-user-directory': ({ userId }) => attachmentStorage.deleteUserDirectory(userId),
    'rates-backfill': ({ date }) => backfillRates(dependencies, date),
    'rates-request': ({ dates }) => enqueueRateBackfills(database, dates),
    'rates-sync': () => syncRates(dependencies),
    'recurring-rules': () => runRecurringRules(dependencies),
  };
}
