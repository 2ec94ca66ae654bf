import type { Draft, DraftSource, DraftStatus } from '@expense-tracker/domain';
import { type Expression, type Selectable, sql } from 'kysely';

import type { Schema } from '../../database/schema';
import type { Scope, UserScope } from '../../database/scope';
import { matchAnyId } from '../../database/sql-helpers';

export type DraftRow = Selectable<Schema['drafts']>;

export const OPEN_DRAFT_STATUSES: DraftStatus[] = ['processing', 'ready', 'failed'];

export const TIMEOUT_FAILURE = { status: 'failed', errorCode: 'timeout', error: 'This took too long to read' } as const;

export function hasTimedOut({ status, deadline }: Pick<DraftRow, 'status' | 'deadline'>): boolean {
  return status === 'processing' && deadline <= new Date();
}

async function listDrafts(
  { databaseTransaction, userId }: UserScope,
  condition: Expression<boolean>,
): Promise<Draft[]> {
  const rows = await databaseTransaction
    .selectFrom('drafts')
    .innerJoin('batches', (join) => join.on('batches.userId', '=', userId).onRef('batches.id', '=', 'batchId'))
    .leftJoin('attachments', (join) =>
      join.on('attachments.userId', '=', userId).onRef('attachments.id', '=', 'attachmentId'),
    )
    .select(['drafts.id', 'batchId', 'source', 'status', 'fields', 'error', 'errorCode', 'deadline'])
    .select(['attachmentId', 'documentType', 'batches.createdAt'])
    .where('drafts.userId', '=', userId)
    .where(condition)
    .orderBy('batches.createdAt')
    .orderBy('rowIndex')
    .execute();

  return rows.map(({ deadline, ...row }) => {
    const draft = { ...row, createdAt: row.createdAt.toISOString() };
    return hasTimedOut({ status: row.status, deadline }) ? { ...draft, ...TIMEOUT_FAILURE } : draft;
  });
}

export function findDrafts(scope: UserScope, ids: string[]): Promise<Draft[]> {
  return listDrafts(scope, sql`drafts.id = ${matchAnyId(ids)}`);
}

export function listBatchDrafts(scope: UserScope, batchId: string): Promise<Draft[]> {
  return listDrafts(scope, sql`batch_id = ${batchId}`);
}

export function listOpenDrafts(scope: UserScope): Promise<Draft[]> {
  return listDrafts(scope, sql`status = any(${OPEN_DRAFT_STATUSES})`);
}

export function countOpenDraftsByBatch({
  databaseTransaction,
  userId,
}: UserScope): Promise<{ firstDraftId: string; openDraftCount: number }[]> {
  return databaseTransaction
    .selectFrom('drafts')
    .select(sql<string>`(array_agg(id order by row_index))[1]`.as('firstDraftId'))
    .select(({ fn }) => fn.countAll<number>().as('openDraftCount'))
    .where('userId', '=', userId)
    .where('status', 'in', OPEN_DRAFT_STATUSES)
    .groupBy('batchId')
    .execute();
}

/** Until extraction succeeds a batch has only its first draft, which holds the state of the extraction. */
export function findFirstDraft(
  { databaseTransaction, userId }: UserScope,
  batchId: string,
): Promise<DraftRow | undefined> {
  return databaseTransaction
    .selectFrom('drafts')
    .selectAll()
    .where('userId', '=', userId)
    .where('batchId', '=', batchId)
    .where('rowIndex', '=', 0)
    .executeTakeFirst();
}

export async function countProcessingDrafts(
  { databaseTransaction, userId }: UserScope,
  source: DraftSource,
): Promise<number> {
  const { draftCount } = await databaseTransaction
    .selectFrom('drafts')
    .innerJoin('batches', (join) => join.on('batches.userId', '=', userId).onRef('batches.id', '=', 'batchId'))
    .select(({ fn }) => fn.countAll<number>().as('draftCount'))
    .where('drafts.userId', '=', userId)
    .where('source', '=', source)
    .where('status', '=', 'processing')
    .where('deadline', '>', new Date())
    .executeTakeFirstOrThrow();
  return draftCount;
}

/** Lists all users' drafts whose last extraction attempt ended without success before `cutoff`. */
export function listDraftsFailedBefore(
  { databaseTransaction }: Scope,
  cutoff: Date,
): Promise<Pick<DraftRow, 'userId' | 'id'>[]> {
  return databaseTransaction
    .selectFrom('drafts')
    .select(['userId', 'id'])
    .where('status', 'in', ['processing', 'failed'])
    .where('deadline', '<', cutoff)
    .execute();
}
