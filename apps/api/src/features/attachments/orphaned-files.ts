import { DateTime } from 'luxon';

import { runAsUser, type UserScope } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { listTemporaryStorageKeys } from '../drafts/batch-repository';
import { listStorageKeys } from './attachment-repository';

// A newer file may belong to an upload whose row has not committed yet.
const MIN_ORPHAN_AGE_HOURS = 1;

async function listReferencedKeys(scope: UserScope): Promise<string[]> {
  return [...(await listStorageKeys(scope)), ...(await listTemporaryStorageKeys(scope))];
}

/** Deletes the files that no row references. A crash between writing a file and committing its row leaves one. */
export async function deleteOrphanedFiles({
  attachmentStorage,
  database,
}: Pick<Dependencies, 'attachmentStorage' | 'database'>): Promise<void> {
  const cutoff = DateTime.utc().minus({ hours: MIN_ORPHAN_AGE_HOURS }).toJSDate();
  for (const userId of await attachmentStorage.listUserIds()) {
    const files = await attachmentStorage.listFiles(userId);
    const referencedKeys = new Set(await runAsUser(database, userId, listReferencedKeys));
    const orphans = files.filter(
      ({ storageKey, modifiedAt }) => modifiedAt < cutoff && !referencedKeys.has(storageKey),
    );
    await attachmentStorage.deleteFiles(orphans.map(({ storageKey }) => storageKey));
  }
}
