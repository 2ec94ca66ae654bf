import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  replaceDatabaseName,
  runAdminQuery,
} from '../dev/database-admin';

const ENV_FILE_PATH = path.resolve(import.meta.dirname, '../../../.env');
if (existsSync(ENV_FILE_PATH)) {
  process.loadEnvFile(ENV_FILE_PATH);
}

const serverUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

/** Creates a temporary database on the server of `DATABASE_URL`: a copy of `templateName`, or else an empty one. */
export async function createTestDatabase(templateName?: string) {
  const name = `expense_tracker_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(serverUrl, name);
  if (templateName) {
    await runAdminQuery(serverUrl, `create database ${name} template ${templateName}`);
  } else {
    await createDatabaseIfMissing(url);
  }
  await runAdminQuery(serverUrl, `alter database ${name} set synchronous_commit = off`);

  async function dropDatabase() {
    await runAdminQuery(
      serverUrl,
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [name],
    );
    await runAdminQuery(serverUrl, `drop database ${name}`);
  }
  return { name, url, dropDatabase };
}
