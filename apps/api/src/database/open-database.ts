import type { Logger } from 'pino';

import { throwConnectionError } from './connection-error';
import { createDatabase, createPool, type Database } from './database';
import { migrateDatabase } from './migrate';

/** Migrates the database at `databaseUrl` and returns a connection pool for it. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  await migrateDatabase(databaseUrl, logger).catch((error: unknown) => throwConnectionError(error, databaseUrl));
  return createDatabase(createPool(databaseUrl, logger));
}
