import { readdir, readFile } from 'node:fs/promises';

import { BUNDLED_RATE_SNAPSHOT } from '@expense-tracker/domain';
import { runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type { Logger } from 'pino';

import { insertRateSnapshot } from '../features/rates/rate-repository';
import { createJobLogger } from '../jobs/job-logger';
import { createDatabase, createPool } from './database';
import { runAsSystem } from './scope';

const MIGRATIONS_DIRECTORY = new URL('migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

/** Brings the job queue and the tables to the current version, and stores the bundled rate snapshot. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool(databaseUrl, logger);
  const lockClient = await pool.connect();
  try {
    // Processes that start together migrate one after another. Closing the connection releases the lock.
    await lockClient.query("select pg_advisory_lock(hashtext('expense_tracker_migrations'))");
    await runMigrations({ pgPool: pool, logger: createJobLogger(logger) });

    const database = createDatabase(pool);
    const { error } = await new Migrator({ db: database, provider: { getMigrations } }).migrateToLatest();
    if (error instanceof Error) {
      throw error;
    }
    await runAsSystem(database, (scope) => insertRateSnapshot(scope, BUNDLED_RATE_SNAPSHOT));
  } finally {
    lockClient.release();
    await pool.end();
  }
}
