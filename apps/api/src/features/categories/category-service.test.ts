import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';

const testServer = await createTestServer();

async function createCategory(user, name) {
  const id = randomUUID();
  await user.pushMutation('createCategory', { id, name, kind: 'expense', color: '#2FA36B', icon: 'paw-print' });
  return id;
}

describe('createCategory', () => {
  it('merges into a category of the same name', async () => {
    const user = await createTestUser(testServer);
    const firstId = await createCategory(user, 'Pets');
    const secondId = await createCategory(user, ' PETS ');

    const transaction = await user.createTransaction({ categoryId: secondId });

    expect(transaction.categoryId).toBe(firstId);
  });
});

describe('updateCategory', () => {
  it('keeps the key of a renamed default category', async () => {
    const user = await createTestUser(testServer);
    const id = await user.getCategoryId('dining');

    await user.pushMutation('updateCategory', { id, name: 'Eating out' });

    const { categories } = await user.pullChanges();
    expect(categories).toContainEqual({
      id,
      key: 'dining',
      name: 'Eating out',
      kind: 'expense',
      color: '#F0763B',
      icon: 'utensils',
    });
  });

  it('rejects a name that is in use', async () => {
    const user = await createTestUser(testServer);

    const { error } = await user.pushMutation('updateCategory', {
      id: await user.getCategoryId('dining'),
      name: 'travel',
    });

    expect(error).toBe('This name is already in use');
  });
});

describe('deleteCategory', () => {
  it.each([
    ['the chosen category', 'groceries', 'groceries'],
    ['Other when the chosen category has another kind', 'salary', 'other'],
  ])('reassigns its transactions to %s', async (_, replacementKey, expectedKey) => {
    const user = await createTestUser(testServer);
    const categoryId = await user.getCategoryId('dining');
    const { id } = await user.createTransaction({ categoryId });

    await user.pushMutation('deleteCategory', {
      id: categoryId,
      replacementId: await user.getCategoryId(replacementKey),
    });

    expect(await user.findTransaction(id)).toMatchObject({ categoryId: await user.getCategoryId(expectedKey) });
  });

  it('redirects a late transaction through successive reassignments', async () => {
    const user = await createTestUser(testServer);
    const [diningId, groceriesId, shoppingId] = await Promise.all(
      ['dining', 'groceries', 'shopping'].map(user.getCategoryId),
    );
    await user.pushMutation('deleteCategory', { id: diningId, replacementId: groceriesId });
    await user.pushMutation('deleteCategory', { id: groceriesId, replacementId: shoppingId });

    const transaction = await user.createTransaction({ categoryId: diningId });

    expect(transaction.categoryId).toBe(shoppingId);
  });

  it('deletes its budget', async () => {
    const user = await createTestUser(testServer);
    const categoryId = await user.getCategoryId('dining');
    await user.pushMutation('setBudget', { id: randomUUID(), categoryId, monthlyAmount: '300', currency: 'USD' });

    await user.pushMutation('deleteCategory', { id: categoryId });

    const { tombstones } = await user.pullChanges();
    expect(tombstones.map(({ type }) => type).sort()).toEqual(['budget', 'category']);
  });

  it.each(['other', 'otherIncome'])('rejects the fallback category %s', async (key) => {
    const user = await createTestUser(testServer);

    const { error } = await user.pushMutation('deleteCategory', { id: await user.getCategoryId(key) });

    expect(error).toBe("This category can't be deleted");
  });
});
