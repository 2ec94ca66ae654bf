import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { createTestServer } from '../../test/test-server';
import { createTestUser } from '../../test/test-user';
import { runAsUser, writeAsUser } from './scope';

const testServer = await createTestServer();
const { database } = testServer;

describe('row-level security', () => {
  it("hides other users' rows from a query without its user_id filter", async () => {
    const user = await createTestUser(testServer);
    const otherUser = await createTestUser(testServer);
    await user.createTransaction({ merchant: 'Own' });
    await otherUser.createTransaction({ merchant: 'Foreign' });

    const rows = await runAsUser(database, user.id, ({ databaseTransaction }) =>
      databaseTransaction.selectFrom('transactions').select('merchant').execute(),
    );

    expect(rows).toEqual([{ merchant: 'Own' }]);
  });

  it('refuses to insert a row for another user', async () => {
    const user = await createTestUser(testServer);
    const otherUser = await createTestUser(testServer);
    const foreignTag = { userId: otherUser.id, id: randomUUID(), name: 'Trip', nameKey: 'trip', version: 1 };

    const insertion = writeAsUser(database, user.id, ({ databaseTransaction }) =>
      databaseTransaction.insertInto('tags').values(foreignTag).execute(),
    );

    await expect(insertion).rejects.toThrow('violates row-level security policy');
  });

  it('denies the user role the sign-in codes', async () => {
    const selection = runAsUser(database, randomUUID(), ({ databaseTransaction }) =>
      databaseTransaction.selectFrom('signInCodes').selectAll().execute(),
    );

    await expect(selection).rejects.toThrow('permission denied');
  });

  it('is forced on every table that holds user data', async () => {
    const { rows } = await sql`
      select relname from pg_class
      where relnamespace = 'public'::regnamespace and relkind = 'r' and not (relrowsecurity and relforcerowsecurity)
      order by relname
    `.execute(database);

    expect(rows.map(({ relname }) => relname)).toEqual([
      'database_epoch',
      'kysely_migration',
      'kysely_migration_lock',
      'rate_snapshots',
    ]);
  });
});
