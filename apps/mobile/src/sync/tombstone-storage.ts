import type { Tombstone } from '@expense-tracker/domain';
import { groupBy, union } from 'es-toolkit';

import { type KeyValueStorage, readJson } from '../device/key-value-storage';

function readIds(storage: KeyValueStorage, key: string): string[] {
  return (readJson(storage, key) as string[] | undefined) ?? [];
}

/** Stores the ids under 16 keys, by their first digit, so that one deletion rewrites few of them. */
export function writeDeletedIds(storage: KeyValueStorage, keyPrefix: string, tombstones: Tombstone[]): void {
  const deletedIds = tombstones.map(({ id }) => id);
  for (const [key, ids] of Object.entries(groupBy(deletedIds, (id) => `${keyPrefix}deleted/${id.charAt(0)}`))) {
    storage.set(key, JSON.stringify(union(readIds(storage, key), ids)));
  }
}

export function readDeletedIds(storage: KeyValueStorage, keyPrefix: string): string[] {
  const keys = storage.getAllKeys().filter((key) => key.startsWith(`${keyPrefix}deleted/`));
  return keys.flatMap((key) => readIds(storage, key));
}
