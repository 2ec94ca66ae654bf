import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Holds the attachments and keys of development. Git ignores it. */
export const DATA_DIRECTORY = path.resolve(import.meta.dirname, '../../../.data');

/** Returns the secret called `name`, generated on first use. The dev API is on the local network, so none is fixed. */
export function loadDevSecret(name: string): string {
  const secretPath = path.join(DATA_DIRECTORY, name);
  if (!existsSync(secretPath)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
}
