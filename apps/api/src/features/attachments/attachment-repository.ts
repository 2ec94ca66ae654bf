import type { Selectable } from 'kysely';

import type { Schema } from '../../database/schema';
import type { UserScope, WriteScope } from '../../database/scope';
import { matchAnyId } from '../../database/sql-helpers';

export type Attachment = Omit<Selectable<Schema['attachments']>, 'userId'>;

type StorageKeys = Pick<Attachment, 'storageKey' | 'thumbnailStorageKey'>;

function flattenStorageKeys(attachments: StorageKeys[]): string[] {
  return attachments.flatMap((keys) => [keys.storageKey, keys.thumbnailStorageKey]).filter((key) => key !== null);
}

export async function insertAttachment(
  { databaseTransaction, userId }: WriteScope,
  attachment: Attachment,
): Promise<void> {
  await databaseTransaction
    .insertInto('attachments')
    .values({ ...attachment, userId })
    .execute();
}

export async function updateAttachment(
  { databaseTransaction, userId }: WriteScope,
  id: string,
  changes: Partial<Attachment>,
): Promise<void> {
  await databaseTransaction
    .updateTable('attachments')
    .set(changes)
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
}

export function findAttachment(
  { databaseTransaction, userId }: UserScope,
  id: string,
): Promise<Attachment | undefined> {
  return databaseTransaction
    .selectFrom('attachments')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function listStorageKeys({ databaseTransaction, userId }: UserScope): Promise<string[]> {
  const attachments = await databaseTransaction
    .selectFrom('attachments')
    .select(['storageKey', 'thumbnailStorageKey'])
    .where('userId', '=', userId)
    .execute();
  return flattenStorageKeys(attachments);
}

export async function sumAttachmentBytes({ databaseTransaction, userId }: UserScope): Promise<number> {
  const { totalBytes } = await databaseTransaction
    .selectFrom('attachments')
    .select(({ fn }) => fn.sum<number | null>('sizeBytes').as('totalBytes'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return totalBytes ?? 0;
}

/** Deletes those of `ids` that no transaction or draft references, and returns their storage keys. */
export async function deleteUnreferencedAttachments(
  { databaseTransaction, userId }: WriteScope,
  ids: string[],
): Promise<string[]> {
  let query = databaseTransaction
    .deleteFrom('attachments')
    .where('userId', '=', userId)
    .where('id', '=', matchAnyId(ids));
  for (const table of ['transactions', 'drafts'] as const) {
    query = query.where((expression) => {
      const references = expression
        .selectFrom(table)
        .select('attachmentId')
        .where('userId', '=', userId)
        .whereRef('attachmentId', '=', 'attachments.id');
      return expression.not(expression.exists(references));
    });
  }
  const deletedAttachments = await query.returning(['storageKey', 'thumbnailStorageKey']).execute();
  return flattenStorageKeys(deletedAttachments);
}
