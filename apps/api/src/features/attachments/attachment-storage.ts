import { mkdirSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { idSchema } from '@expense-tracker/domain';

type StoredFile = { storageKey: string; modifiedAt: Date };

/**
 * A storage key is `userId/attachmentId`, `userId/attachmentId.thumbnail` or `userId/batchId.upload`. The server builds
 * it from validated UUIDs, never from a file name.
 */
export type AttachmentStorage = {
  writeFile: (storageKey: string, bytes: Uint8Array) => Promise<void>;
  readFile: (storageKey: string) => Promise<Buffer>;
  deleteFiles: (storageKeys: string[]) => Promise<void>;
  /** A missing directory is not an error. */
  deleteUserDirectory: (userId: string) => Promise<void>;
  listUserIds: () => Promise<string[]>;
  listFiles: (userId: string) => Promise<StoredFile[]>;
};

const OWNER_ONLY_DIRECTORY_MODE = 0o700;

export function createDiskAttachmentStorage(rootDirectory: string): AttachmentStorage {
  const getPath = (storageKey: string): string => path.join(rootDirectory, storageKey);
  mkdirSync(rootDirectory, { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });

  return {
    async writeFile(storageKey, bytes) {
      await mkdir(path.dirname(getPath(storageKey)), { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
      // Flushed, because the row that refers to the file commits next.
      await writeFile(getPath(storageKey), bytes, { flush: true });
    },

    readFile: (storageKey) => readFile(getPath(storageKey)),

    async deleteFiles(storageKeys) {
      await Promise.all(storageKeys.map((storageKey) => rm(getPath(storageKey), { force: true })));
    },

    deleteUserDirectory: (userId) => rm(getPath(userId), { recursive: true, force: true }),

    async listUserIds() {
      const directoryNames = await readdir(rootDirectory);
      return directoryNames.filter((name) => idSchema.isValidSync(name));
    },

    async listFiles(userId) {
      const files: StoredFile[] = [];
      for (const fileName of await readdir(getPath(userId))) {
        const storageKey = `${userId}/${fileName}`;
        const { mtime } = await stat(getPath(storageKey));
        files.push({ storageKey, modifiedAt: mtime });
      }
      return files;
    },
  };
}
