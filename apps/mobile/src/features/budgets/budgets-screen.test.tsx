import { buildTransaction } from '@expense-tracker/domain/test';
import { screen } from '@testing-library/react-native';

import { TEST_IDS, TODAY } from '../../../test/build-pull-response';
import { fillInput, renderApp, tapControl } from '../../../test/render-app';

const AMOUNT_LABEL = 'Monthly amount in USD';

function renderDiningBudget(spentAmount = '100.00') {
  return renderApp({
    url: '/budgets',
    data: {
      budgets: [{ id: 'budget-id', categoryId: 'dining', monthlyAmount: '300.00', currency: 'USD' }],
      transactions: [buildTransaction({ amount: spentAmount, categoryId: 'dining', date: TODAY })],
    },
  });
}

describe('Budgets', () => {
  it('shows the amount for each remaining day', async () => {
    await renderDiningBudget('100.00');

    expect(screen.getByText('$25.00 a day for 8 days')).toBeOnTheScreen();
  });

  it('shows by how much a budget is exceeded', async () => {
    await renderDiningBudget('334.50');

    expect(screen.getByText('$34.50 over')).toBeOnTheScreen();
  });

  it.each([
    ['en-US', '1,250.50'],
    ['de-DE', '1.250,50'],
  ])('in %s creates the overall budget from "%s"', async (locale, text) => {
    const { listMutations } = await renderApp({ url: '/budgets', locale });

    await tapControl('Add budget');
    await fillInput(AMOUNT_LABEL, text);
    await tapControl('Save budget');

    expect(listMutations()).toMatchObject([
      { type: 'setBudget', payload: { categoryId: null, monthlyAmount: '1250.50', currency: 'USD' } },
    ]);
  });

  it('creates a budget for the chosen category', async () => {
    const { listMutations } = await renderApp({ url: '/budget-editor' });

    await tapControl(/^All spending/);
    await tapControl('Groceries', 'radio');
    await fillInput(AMOUNT_LABEL, '550');
    await tapControl('Save budget');

    expect(listMutations()).toMatchObject([{ payload: { categoryId: TEST_IDS.groceries } }]);
  });

  it('does not offer a category that has a budget', async () => {
    await renderDiningBudget();

    await tapControl('Add budget');
    await tapControl(/^All spending/);

    expect(screen.getAllByRole('radio', { name: /Groceries|Dining/ })).toHaveLength(1);
  });

  it('shows an edited amount at once', async () => {
    await renderDiningBudget();

    await tapControl(/^Dining/);
    await fillInput(AMOUNT_LABEL, '450');
    await tapControl('Save budget');

    expect(await screen.findByText('$350.00 left')).toBeOnTheScreen();
  });

  it('deletes a budget after confirmation', async () => {
    await renderDiningBudget();

    await tapControl(/^Dining/);
    await tapControl('Delete');
    await tapControl('Delete budget');

    expect(await screen.findByText('No budgets yet')).toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter an amount'],
    ['0', 'Enter an amount above zero'],
    ['abc', 'Enter a number'],
    ['10.1234', 'USD has at most 2 decimals'],
  ])('rejects the amount "%s" with "%s"', async (text, message) => {
    await renderApp({ url: '/budget-editor' });

    await fillInput(AMOUNT_LABEL, text);
    await tapControl('Save budget');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('reports a budget that the phone cannot store', async () => {
    const { adapters } = await renderApp({ url: '/budget-editor' });
    jest.spyOn(adapters.storageProvider.openStorage('profile-id.mutations'), 'set').mockImplementation(() => {
      throw new Error('No space left on device');
    });

    await fillInput(AMOUNT_LABEL, '450');
    await tapControl('Save budget');

    expect(screen.getByText(/^Couldn't save/, { hidden: true })).toBeOnTheScreen();
  });

  it('asks before leaving a changed amount', async () => {
    await renderDiningBudget();

    await tapControl(/^Dining/);
    await fillInput(AMOUNT_LABEL, '450');
    await tapControl('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});
