import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';

const testServer = await createTestServer();
await testServer.insertRateSnapshot({ date: '2026-12-01', rates: { EUR: '0.92', JPY: '150' } });

function buildBudget(overrides = {}) {
  return { id: randomUUID(), categoryId: null, monthlyAmount: '500', currency: 'USD', ...overrides };
}

describe('budgets', () => {
  it('keeps one budget when two devices each create it', async () => {
    const user = await createTestUser(testServer);

    await user.pushMutation('setBudget', buildBudget());
    await user.pushMutation('setBudget', buildBudget({ monthlyAmount: '600' }));

    expect(await user.pullChanges()).toMatchObject({ budgets: [{ monthlyAmount: '600.00' }] });
  });

  it('converts an edit that was queued in a previous home currency', async () => {
    const user = await createTestUser(testServer, { homeCurrency: 'EUR' });

    await user.pushMutation('setBudget', buildBudget({ monthlyAmount: '500', currency: 'USD' }));

    expect(await user.pullChanges()).toMatchObject({ budgets: [{ monthlyAmount: '460.00', currency: 'EUR' }] });
  });

  it('converts at the latest rate when the home currency changes', async () => {
    const user = await createTestUser(testServer);
    await user.pushMutation('setBudget', buildBudget());

    await user.sendRequest('PATCH', '/profile', { homeCurrency: 'JPY' });

    expect(await user.pullChanges()).toMatchObject({ budgets: [{ monthlyAmount: '75000', currency: 'JPY' }] });
  });

  it('lets a deletion win over a later edit', async () => {
    const user = await createTestUser(testServer);
    const budget = buildBudget();
    await user.pushMutation('setBudget', budget);
    await user.pushMutation('deleteBudget', { categoryId: null });

    await user.pushMutation('setBudget', { ...budget, monthlyAmount: '600' });

    expect(await user.pullChanges()).toMatchObject({ budgets: [] });
  });

  it('rejects an income category', async () => {
    const user = await createTestUser(testServer);

    const { error } = await user.pushMutation(
      'setBudget',
      buildBudget({ categoryId: await user.getCategoryId('salary') }),
    );

    expect(error).toBe('Only an expense category can have a budget');
  });
});
