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

/** Returns the ids of `tagNames`, creating the tags that are new. The ids are sorted, as the server returns them. */
export function resolveTagIds(syncClient: SyncClient, tagNames: string[]): string[] {
  return uniqBy(tagNames, getNameKey)
    .map((name) => findOrCreateTag(syncClient, name))
    .sort();
}

export function resolveTags(syncClient: SyncClient, { tagNames, ...fields }: SubmittedFields): TransactionFields {
  return { ...fields, tagIds: resolveTagIds(syncClient, tagNames) };
}
