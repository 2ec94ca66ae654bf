import { RECEIPT_DOCUMENT_TYPES, type ReportScope, type Transaction } from '@expense-tracker/domain';

import type { UserScope } from '../../database/scope';
import type { Attachment } from '../attachments/attachment-repository';
import { buildFilterCondition } from '../transactions/filter-condition';

export type ExportedReceipt = Pick<Attachment, 'id' | 'kind' | 'storageKey' | 'sizeBytes'> &
  Pick<Transaction, 'date' | 'merchant'>;

/** What one export contains. Both lists are oldest first. */
export type ExportManifest = { transactionIds: string[]; receipts: ExportedReceipt[] };

async function listTransactionIds({ databaseTransaction, userId }: UserScope, filter: ReportScope): Promise<string[]> {
  const rows = await databaseTransaction
    .selectFrom('transactions')
    .select('id')
    .where(buildFilterCondition(userId, filter))
    .orderBy('date')
    .orderBy('createdAt')
    .execute();
  return rows.map(({ id }) => id);
}

/** A document that several transactions share is listed once, with the date and merchant of the earliest. */
function listReceipts({ databaseTransaction, userId }: UserScope, filter: ReportScope): Promise<ExportedReceipt[]> {
  const earliestByAttachment = databaseTransaction
    .selectFrom('transactions')
    .distinctOn('attachmentId')
    .select(['attachmentId', 'date', 'merchant', 'createdAt'])
    .where(buildFilterCondition(userId, filter))
    .where('attachmentId', 'is not', null)
    .orderBy('attachmentId')
    .orderBy('date')
    .orderBy('createdAt');
  return databaseTransaction
    .selectFrom(earliestByAttachment.as('earliest'))
    .innerJoin('attachments', 'attachments.id', 'earliest.attachmentId')
    .select(['id', 'kind', 'storageKey', 'sizeBytes', 'date', 'merchant'])
    .where('userId', '=', userId)
    .where('documentType', 'in', RECEIPT_DOCUMENT_TYPES)
    .orderBy('date')
    .orderBy('createdAt')
    .execute();
}

export async function getExportManifest(scope: UserScope, filter: ReportScope): Promise<ExportManifest> {
  return { transactionIds: await listTransactionIds(scope, filter), receipts: await listReceipts(scope, filter) };
}
