import pg from 'pg';

import { throwConnectionError } from '../src/database/connection-error';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/expense_tracker';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement in the server's maintenance database, where other databases can be created and dropped. */
export async function runAdminQuery(databaseUrl: string, text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    return throwConnectionError(error, databaseUrl);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await runAdminQuery(databaseUrl, 'select from pg_database where datname = $1', [databaseName]);
  if (rowCount === 0) {
    await runAdminQuery(
      databaseUrl,
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
}
