import { randomUUID } from 'node:crypto';

import type { DraftFields } from '@expense-tracker/domain';
import { type Insertable, sql, type Updateable } from 'kysely';

import type { Schema } from '../../database/schema';
import type { WriteScope } from '../../database/scope';
import { matchAnyId, toRecordSet } from '../../database/sql-helpers';
import type { DraftRow } from './draft-queries';

export async function insertDraft(
  { databaseTransaction, userId }: WriteScope,
  draft: Omit<Insertable<Schema['drafts']>, 'userId'>,
): Promise<void> {
  await databaseTransaction
    .insertInto('drafts')
    .values({ ...draft, userId })
    .execute();
}

export async function updateDrafts(
  { databaseTransaction, userId }: WriteScope,
  ids: string[],
  changes: Updateable<Schema['drafts']>,
): Promise<void> {
  await databaseTransaction
    .updateTable('drafts')
    .set(changes)
    .where('userId', '=', userId)
    .where('id', '=', matchAnyId(ids))
    .execute();
}

/** Makes `firstDraft` ready with the first fields, and adds a ready draft to its batch for each of the others. */
export async function saveExtractedDrafts(
  { databaseTransaction, userId }: WriteScope,
  firstDraft: DraftRow,
  extractedFields: DraftFields[],
): Promise<void> {
  const { batchId, attachmentId, deadline } = firstDraft;
  const rows = extractedFields.map((fields, rowIndex) => ({
    id: rowIndex === 0 ? firstDraft.id : randomUUID(),
    rowIndex,
    fields,
  }));
  await sql`
    insert into drafts (user_id, batch_id, attachment_id, deadline, status, id, row_index, fields)
    select ${userId}::uuid, ${batchId}::uuid, ${attachmentId}::uuid, ${deadline}::timestamptz, 'ready', source.*
    from ${toRecordSet(rows, { id: 'uuid', rowIndex: 'integer', fields: 'jsonb' })}
    on conflict (user_id, id) do update set status = excluded.status, fields = excluded.fields
  `.execute(databaseTransaction);
}
