import {
  getChangedFields,
  MAX_PUSH_ROWS,
  type MutationRequest,
  type NewTransaction,
  toTransactionTemplate,
  type Transaction,
  type TransactionMetadata,
} from '@expense-tracker/domain';
import { chunk, pick } from 'es-toolkit';

import { type Comparison, pairRows } from './comparison';

function toNewTransaction(transaction: Transaction): NewTransaction {
  return {
    ...toTransactionTemplate(transaction),
    ...pick(transaction, ['id', 'date', 'chargedAmount', 'chargedCurrency']),
  };
}

function toMetadata(transaction: Transaction): TransactionMetadata {
  return pick(transaction, ['id', 'source', 'recurringRuleId', 'createdAt', 'updatedAt']);
}

function isDeviceRowNewer(deviceRow: Transaction, serverRow: Transaction, isDeviceAhead: boolean): boolean {
  // A recurring rule has created its occurrence again since the restore.
  if (serverRow.createdAt > deviceRow.createdAt) {
    return true;
  }
  // A bulk tag change and the deletion of a category keep updatedAt.
  return deviceRow.updatedAt === serverRow.updatedAt ? isDeviceAhead : deviceRow.updatedAt > serverRow.updatedAt;
}

export function listTransactionWrites({ device, server, isDeviceAhead }: Comparison): MutationRequest[] {
  const missingRows: NewTransaction[] = [];
  const updates: MutationRequest[] = [];
  const metadata: TransactionMetadata[] = [];
  for (const { deviceRow, serverRow } of pairRows(device.transactions, server.transactions, server.deletedIds)) {
    if (!serverRow) {
      missingRows.push(toNewTransaction(deviceRow));
      metadata.push(toMetadata(deviceRow));
      continue;
    }
    const changes = getChangedFields(serverRow, deviceRow);
    if (Object.keys(changes).length > 0 && isDeviceRowNewer(deviceRow, serverRow, isDeviceAhead)) {
      updates.push({ type: 'updateTransaction', payload: { ...changes, id: deviceRow.id } });
      metadata.push(toMetadata(deviceRow));
    }
  }
  const deletedIds = server.transactions.map(({ id }) => id).filter((id) => device.deletedIds.has(id));

  return [
    ...chunk(missingRows, MAX_PUSH_ROWS).map((transactions): MutationRequest => ({
      type: 'createTransactions',
      payload: { transactions },
    })),
    ...updates,
    ...chunk(metadata, MAX_PUSH_ROWS).map((transactions): MutationRequest => ({
      type: 'restoreTransactionMetadata',
      payload: { transactions },
    })),
    ...chunk(deletedIds, MAX_PUSH_ROWS).map((transactionIds): MutationRequest => ({
      type: 'deleteTransactions',
      payload: { transactionIds },
    })),
  ];
}
