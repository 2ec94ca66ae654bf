import { runAsSystem } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/enqueue-job';
import { deleteUserJobs, deleteUserRows } from './deletion-repository';

/**
 * Deletes the user's rows, jobs and files. Files are only written under the user's write lock, so none can appear once
 * the rows are gone. The job commits together with the rows, and deletes the files should this process fail to.
 */
export async function deleteAccount(
  { attachmentStorage, database, logger }: Pick<Dependencies, 'attachmentStorage' | 'database' | 'logger'>,
  userId: string,
): Promise<void> {
  await runAsSystem(database, async (scope) => {
    await deleteUserRows(scope, userId);
    await deleteUserJobs(scope, userId);
    await enqueueJob(scope, 'delete-user-directory', { userId });
  });

  try {
    await attachmentStorage.deleteUserDirectory(userId);
    await runAsSystem(database, (scope) => deleteUserJobs(scope, userId));
  } catch (error) {
    logger.warn(error, 'File deletion failed; the job delete-user-directory will retry it');
  }
}
