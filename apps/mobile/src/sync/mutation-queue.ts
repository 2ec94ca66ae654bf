import {
  countMutationRows,
  MAX_PUSH_MUTATIONS,
  MAX_PUSH_ROWS,
  type Mutation,
  type MutationRequest,
  type MutationResult,
} from '@expense-tracker/domain';

import { type KeyValueStorage, readJson } from '../device/key-value-storage';
import { omitLostDrafts } from './recovery/draft-recovery';

export type QueueEntry = {
  mutation: Mutation;
  sequenceNumber: number;
  createdAt: string;
  /** An applied entry stays until a pull has included it; a rejected one, until the user edits or discards it. */
  status: 'pending' | 'applied' | 'rejected';
  /** The reason for the status `rejected`, written for the user. */
  error?: string;
};

/** The device's persistent list of unconfirmed writes. Each change reaches storage before it is visible. */
export type MutationQueue = {
  /** Oldest first. */
  listEntries: () => QueueEntry[];
  addMutation: (request: MutationRequest) => void;
  /**
   * After a database restore: puts `requests` before every entry, and makes the applied entries pending again, because
   * neither the replica nor the restored database necessarily has them.
   */
  addRecoveryMutations: (requests: MutationRequest[], serverDraftIds: Set<string>) => void;
  /** Returns the oldest pending mutations that fit into one push. */
  getNextBatch: () => Mutation[];
  recordResult: (result: MutationResult) => void;
  removeEntry: (entry: QueueEntry) => void;
};

export function openMutationQueue(storage: KeyValueStorage, generateId: () => string): MutationQueue {
  const entriesById = new Map(storage.getAllKeys().map((id) => [id, readJson(storage, id) as QueueEntry]));
  let lastSequenceNumber = listEntries().at(-1)?.sequenceNumber ?? 0;

  function listEntries(): QueueEntry[] {
    return [...entriesById.values()].sort((left, right) => left.sequenceNumber - right.sequenceNumber);
  }

  function saveEntry(entry: QueueEntry): void {
    storage.set(entry.mutation.id, JSON.stringify(entry));
    entriesById.set(entry.mutation.id, entry);
  }

  function removeEntry({ mutation }: QueueEntry): void {
    storage.remove(mutation.id);
    entriesById.delete(mutation.id);
  }

  function saveRequest(request: MutationRequest, sequenceNumber: number): void {
    const rowCount = countMutationRows(request);
    if (rowCount > MAX_PUSH_ROWS) {
      throw new RangeError(`request must have at most ${MAX_PUSH_ROWS} rows, received ${rowCount}`);
    }
    const mutation = { ...request, id: generateId() };
    saveEntry({ mutation, sequenceNumber, createdAt: new Date().toISOString(), status: 'pending' });
  }

  function addMutation(request: MutationRequest): void {
    lastSequenceNumber += 1;
    saveRequest(request, lastSequenceNumber);
  }

  function addRecoveryMutations(requests: MutationRequest[], serverDraftIds: Set<string>): void {
    const entries = listEntries();
    const firstSequenceNumber = (entries[0]?.sequenceNumber ?? lastSequenceNumber) - requests.length;
    requests.forEach((request, index) => saveRequest(request, firstSequenceNumber + index));
    for (const entry of entries.filter(({ status }) => status !== 'rejected')) {
      saveEntry({ ...entry, mutation: omitLostDrafts(entry.mutation, serverDraftIds), status: 'pending' });
    }
  }

  function getNextBatch(): Mutation[] {
    const batch: Mutation[] = [];
    let rowCount = 0;
    for (const { mutation } of listEntries().filter(({ status }) => status === 'pending')) {
      rowCount += countMutationRows(mutation);
      if (rowCount > MAX_PUSH_ROWS || batch.length === MAX_PUSH_MUTATIONS) {
        break;
      }
      batch.push(mutation);
      // recordResult may split this mutation, and its parts must still precede later edits of their rows.
      if (mutation.type === 'createTransactions') {
        break;
      }
    }
    return batch;
  }

  function recordResult({ id, ...outcome }: MutationResult): void {
    const entry = entriesById.get(id);
    if (!entry) {
      return;
    }
    if (outcome.status === 'applied' || entry.mutation.type !== 'createTransactions') {
      saveEntry({ ...entry, ...outcome });
      return;
    }
    // The server rejects the rows of an import together. Sent one by one, only the invalid rows stay rejected.
    for (const payload of entry.mutation.payload.transactions) {
      saveEntry({ ...entry, mutation: { id: generateId(), type: 'createTransaction', payload } });
    }
    removeEntry(entry);
  }

  return { listEntries, addMutation, addRecoveryMutations, getNextBatch, recordResult, removeEntry };
}
