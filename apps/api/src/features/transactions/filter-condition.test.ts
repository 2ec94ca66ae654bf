import { expect, it } from 'vitest';

import { createTransactionWithPhoto } from '../../../test/test-export';
import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';
import { runAsUser } from '../../database/scope';
import { buildFilterCondition } from './filter-condition';

const testServer = await createTestServer();
const user = await createTestUser(testServer);
await createTransactionWithPhoto(user, { merchant: 'With receipt' });
await user.createTransaction({ merchant: 'With tax', taxAmount: '0.00' });

it.each([
  [{ hasReceipt: true }, 'With receipt'],
  [{ hasReceipt: false }, 'With tax'],
  [{ hasTaxAmount: true }, 'With tax'],
  [{ hasTaxAmount: false }, 'With receipt'],
])('buildFilterCondition with %j selects %j', async (filter, expectedMerchant) => {
  const rows = await runAsUser(testServer.database, user.id, ({ databaseTransaction }) =>
    databaseTransaction
      .selectFrom('transactions')
      .select('merchant')
      .where(buildFilterCondition(user.id, filter))
      .execute(),
  );

  expect(rows).toEqual([{ merchant: expectedMerchant }]);
});
