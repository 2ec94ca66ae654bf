import { buildTransaction } from '@expense-tracker/domain/test';
import { screen } from '@testing-library/react-native';

import { TEST_IDS } from '../../../test/build-pull-response';
import { fillInput, renderApp, tapControl } from '../../../test/render-app';

function renderCategories(data = {}) {
  const transactions = [buildTransaction({ categoryId: 'dining', tagIds: ['business'] })];
  return renderApp({ url: '/categories', data: { transactions, ...data } });
}

describe('categories', () => {
  it('creates one of the selected kind', async () => {
    const { listMutations } = await renderCategories();
    await tapControl('Income', 'radio');
    await tapControl('New category');

    await fillInput('Name', ' Royalties ');
    await tapControl('music', 'radio');
    await tapControl('Save');

    expect(listMutations()).toMatchObject([
      { type: 'createCategory', payload: { name: 'Royalties', kind: 'income', icon: 'music' } },
    ]);
  });

  it('queues only the changed field', async () => {
    const { listMutations } = await renderCategories();
    await tapControl(/^Dining/);

    await tapControl('blue', 'radio');
    await tapControl('Save');

    expect(listMutations().map(({ payload }) => payload)).toEqual([{ id: TEST_IDS.dining, color: '#3B8BEB' }]);
  });

  it.each([
    ['groceries', 'This name is already in use'],
    [' ', 'Enter a name'],
  ])('rejects the name "%s"', async (name, expectedError) => {
    await renderCategories();
    await tapControl(/^Dining/);

    await fillInput('Name', name);
    await tapControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it('reassigns the transactions of a deleted one', async () => {
    await renderCategories();
    await tapControl(/^Dining/);
    await tapControl('Delete');

    await tapControl('Move to: Other');
    await tapControl('Groceries', 'radio');
    await tapControl('Delete category');

    expect(screen.getByRole('button', { name: /^Groceries/ })).toHaveTextContent(/1 transaction/);
  });

  it('warns that the budget is deleted too', async () => {
    await renderCategories({
      budgets: [{ id: 'budget', categoryId: 'dining', monthlyAmount: '350.00', currency: 'USD' }],
    });
    await tapControl(/^Dining/);

    await tapControl('Delete');

    expect(screen.getByText(/Its monthly budget of \$350.00 will be deleted too/)).toBeOnTheScreen();
  });

  it('opens the editor for Other', async () => {
    await renderCategories();

    await tapControl(/^Other/);

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  it('offers no deletion of Other', async () => {
    await renderCategories();

    await tapControl(/^Other/);

    expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
  });
});

describe('tags', () => {
  it('renames one', async () => {
    const { listMutations } = await renderCategories();
    await tapControl('Tags', 'radio');
    await tapControl(/^Business/);

    await fillInput('Name', 'Work');
    await tapControl('Save');

    expect(listMutations()).toMatchObject([{ type: 'updateTag', payload: { id: TEST_IDS.business, name: 'Work' } }]);
  });

  it('rejects a duplicate name', async () => {
    await renderCategories();
    await tapControl('Tags', 'radio');
    await tapControl('New tag');

    await fillInput('Name', 'BUSINESS');
    await tapControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('This name is already in use');
  });

  it('shows the empty state after the last one is deleted', async () => {
    await renderCategories();
    await tapControl('Tags', 'radio');
    await tapControl(/^Business/);

    await tapControl('Delete');
    await tapControl('Delete tag');

    expect(screen.getByText('No tags yet')).toBeOnTheScreen();
  });
});
