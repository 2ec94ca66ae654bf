import { getNameKey, type TransactionFields } from '@expense-tracker/domain';
import { uniqBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import type { SyncClient } from '../../sync/sync-client';
import type { SubmittedFields } from './transaction-form';

function findOrCreateTag(syncClient: SyncClient, name: string): string {
  const existingTag = syncClient.state.getState().view.tags.find((tag) => getNameKey(tag.name) === getNameKey(name));
  if (existingTag) {
    return existingTag.id;
  }
  const id = randomUUID();
  syncClient.enqueueMutations({ type: 'createTag', payload: { id, name } });
  return id;
}

/** Replaces tag names with ids, creating the tags that are new. The ids are sorted, as the server returns them. */
export function resolveTags(syncClient: SyncClient, { tagNames, ...fields }: SubmittedFields): TransactionFields {
  const tagIds = uniqBy(tagNames, getNameKey).map((name) => findOrCreateTag(syncClient, name));
  return { ...fields, tagIds: tagIds.sort() };
}
