import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Schema } from './schema';

export type Database = Kysely<Schema>;

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  // pg's default parses a date as local midnight, which shifts the day.
  types.setTypeParser(pg.types.builtins.DATE, String);
  // Versions and counts stay far below 2^53. Money is numeric, which pg returns as a string.
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, types });
  // Without listeners, a dropped connection would end the process. The pool replaces the connection.
  const logConnectionError = (error: Error): void => logger.warn(error, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Schema>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
