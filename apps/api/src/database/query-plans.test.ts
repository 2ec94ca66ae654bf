import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { createTestServer } from '../../test/test-server';
import { isAfterPosition, START_POSITION } from '../features/sync/sync-position';
import { runAsUser } from './scope';

const { database } = await createTestServer();

describe('query plans for a user without statistics', () => {
  it.each([
    ['transactions_pkey', sql`id = ${randomUUID()}`],
    ['transactions_by_date', sql`date between '2026-03-01' and '2026-03-31'`],
    ['transactions_by_version', isAfterPosition(START_POSITION)],
  ])('uses the index %s for its own columns', async (indexName, condition) => {
    const userId = randomUUID();
    const query = sql`explain select * from transactions where user_id = ${userId} and ${condition}`;

    const { rows } = await runAsUser(database, userId, (scope) => query.execute(scope.databaseTransaction));

    expect(JSON.stringify(rows)).toContain(indexName);
  });
});
