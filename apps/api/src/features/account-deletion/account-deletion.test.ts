import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { getCalendarDate } from '@expense-tracker/domain';
import { buildRecurringRule } from '@expense-tracker/domain/test';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';

import { addPasskey } from '../../../test/fake-authenticator';
import { PDF_BYTES } from '../../../test/test-files';
import { submitPurchase } from '../../../test/test-purchases';
import { createTestServer } from '../../../test/test-server';
import { createTestUser, requestSignInCode } from '../../../test/test-user';
import { runAsSystem } from '../../database/scope';

const testServer = await createTestServer();
const { attachmentStorage, database, extractor } = testServer;

function deleteAccount(user, confirmation = 'DELETE') {
  return user.sendRequest('POST', '/delete-account', { confirmation });
}

/** Searches the rows of every table in the catalogue, and the attachment volume, for the user's id or address. */
async function findTraces({ id, email }) {
  const { rows: tables } = await sql`
    select schemaname, tablename, row_security_active(format('%I.%I', schemaname, tablename)) as is_protected
    from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(database);
  const traces = existsSync(path.join(testServer.attachmentDirectory, id)) ? ['attachment directory'] : [];
  for (const { schemaname, tablename, isProtected } of tables) {
    const query = sql`select from ${sql.id(schemaname, tablename)} as entry where entry::text like any(${[`%${id}%`, `%${email}%`]})`;
    // Row-level security hides every row from the table's owner.
    const { rows } = await (isProtected
      ? runAsSystem(database, ({ databaseTransaction }) => query.execute(databaseTransaction))
      : query.execute(database));
    if (rows.length > 0) {
      traces.push(tablename);
    }
  }
  return traces;
}

async function createUserWithData() {
  const user = await createTestUser(testServer);
  const { categories, tags } = await user.pullChanges();
  const categoryId = categories.find(({ key }) => key === 'dining').id;
  await user.createTransaction({ categoryId, tagIds: [tags[0].id] });
  await user.pushMutation('setBudget', { id: randomUUID(), categoryId, monthlyAmount: '50.00', currency: 'USD' });
  await user.pushMutation('deleteTransaction', { id: (await user.createTransaction()).id });
  await user.pushMutation('createRecurringRule', buildRecurringRule({ nextDate: getCalendarDate(new Date()) }));
  await user.submitBatch('/extract', PDF_BYTES);
  await user.uploadReceipt();
  await user.sendRequest('POST', '/ask', { question: 'What did I spend last month?' });
  await submitPurchase(user);
  await addPasskey(user);
  await user.sendRequest('POST', '/passkeys/options');
  await requestSignInCode(testServer, user.email);
  return user;
}

async function countBlockedQueries() {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.length;
}

describe('POST /delete-account', () => {
  it('leaves no trace of the user in any table or on disk', async () => {
    const user = await createUserWithData();

    await deleteAccount(user);

    expect(await findTraces(user)).toEqual([]);
  });

  it("keeps another user's data", async () => {
    const otherUser = await createUserWithData();

    await deleteAccount(await createTestUser(testServer));

    expect(await findTraces(otherUser)).toEqual(
      expect.arrayContaining([
        'attachment directory',
        '_private_jobs',
        'budgets',
        'drafts',
        'passkey_challenges',
        'passkeys',
        'rate_limit_windows',
        'recurring_rules',
        'sign_in_codes',
        'subscriptions',
        'transactions',
      ]),
    );
  });

  it.each(['', 'delete', 'yes'])('keeps the account when the confirmation is "%s"', async (confirmation) => {
    const user = await createTestUser(testServer);

    await deleteAccount(user, confirmation);

    expect(await user.getJson('/profile')).toMatchObject({ id: user.id });
  });

  it('is completed by a job when the process fails after deleting the rows', async () => {
    const user = await createTestUser(testServer);
    await user.uploadReceipt();
    vi.spyOn(attachmentStorage, 'deleteUserDirectory').mockRejectedValueOnce(new Error('Process ended'));
    await deleteAccount(user);

    await testServer.runQueuedJobs();

    await expect.poll(() => findTraces(user)).toEqual([]);
  });

  it('leaves nothing of an extraction in progress', async () => {
    await testServer.runQueuedJobs();
    const user = await createTestUser(testServer);
    vi.spyOn(extractor, 'extract').mockImplementationOnce(async (...parameters) => {
      await deleteAccount(user);
      return { ...(await extractor.extract(...parameters)), thumbnailBase64: 'AAAA' };
    });

    await user.submitBatch('/extract', PDF_BYTES);

    expect(await findTraces(user)).toEqual([]);
  });

  it('leaves nothing of an upload whose file is being written', async () => {
    const user = await createTestUser(testServer);
    let deletion;
    vi.spyOn(attachmentStorage, 'writeFile').mockImplementationOnce(async (storageKey, bytes) => {
      deletion = Promise.resolve(deleteAccount(user));
      await vi.waitUntil(countBlockedQueries, { timeout: 10_000 });
      await attachmentStorage.writeFile(storageKey, bytes);
    });

    await user.uploadReceipt();
    await deletion;

    expect(await findTraces(user)).toEqual([]);
  });

  it("refuses a second phone's queue, also after the address has signed up again", async () => {
    const user = await createTestUser(testServer);
    const secondPhone = await createTestUser(testServer, { email: user.email });
    await deleteAccount(user);
    await createTestUser(testServer, { email: user.email });

    const mutation = { id: randomUUID(), type: 'createTag', payload: { id: randomUUID(), name: 'Trip' } };
    const response = await secondPhone.sendRequest('POST', '/sync/push', { mutations: [mutation] });

    expect(response.json().code).toBe('account_deleted');
  });
});
