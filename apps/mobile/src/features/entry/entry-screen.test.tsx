import { buildTransaction } from '@expense-tracker/domain/test';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_RATE_SNAPSHOT, TODAY } from '../../../test/build-pull-response';
import { advanceTimers, fillInput, renderApp, tapControl } from '../../../test/render-app';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///photo.jpg', width: 300, height: 400 }] }),
}));

async function typeAmount(amount) {
  for (const character of amount) {
    await tapControl(/\d/.test(character) ? character : 'Decimal separator');
  }
}

async function selectCurrency(code) {
  await tapControl(/^Currency/);
  await fillInput('Search currencies', code);
  await tapControl(new RegExp(code), 'radio');
}

describe('manual entry', () => {
  it('saves a usual expense from its digits alone', async () => {
    const { listMutations } = await renderApp({ url: '/entry' });

    await typeAmount('4.5');
    await tapControl('Save expense');

    expect(listMutations()).toMatchObject([
      { type: 'createTransaction', payload: { type: 'expense', amount: '4.5', currency: 'USD', date: TODAY } },
    ]);
  });

  it('reads "12,50" typed in a German locale', async () => {
    const { listMutations } = await renderApp({ url: '/entry', locale: 'de-DE' });

    await typeAmount('12,50');
    await tapControl('Save expense');

    expect(listMutations()).toMatchObject([{ payload: { amount: '12.50' } }]);
  });

  it('shows the converted amount while typing', async () => {
    await renderApp({ url: '/entry' });

    await selectCurrency('EUR');
    await typeAmount('92');

    expect(screen.getByText("$100.00 at today's rate")).toBeOnTheScreen();
  });

  it('asks for an amount', async () => {
    await renderApp({ url: '/entry' });

    await tapControl('Save expense');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount');
  });

  it('rejects a tax above the amount', async () => {
    await renderApp({ url: '/entry' });
    await typeAmount('5');
    await tapControl(/^Tax, tags and note/);
    await fillInput('Tax', '6');
    await tapControl('Done');

    await tapControl('Save expense');

    expect(screen.getByRole('alert')).toHaveTextContent("Tax can't be more than the amount");
  });

  it('takes the last category of a suggested merchant', async () => {
    const transactions = [buildTransaction({ merchant: 'Café Linden', categoryId: 'dining' })];
    await renderApp({ url: '/entry', data: { transactions } });

    await fillInput('Merchant', 'cafe');
    await tapControl('Café Linden');

    expect(screen.getByRole('button', { name: 'Dining' })).toBeSelected();
  });

  it('creates a new tag before the transaction that uses it', async () => {
    const { listMutations } = await renderApp({ url: '/entry' });
    await typeAmount('5');
    await tapControl(/^Tax, tags and note/);
    await tapControl(/^Tags/);
    await fillInput('Find or create a tag', 'Lisbon');
    await tapControl('Create “Lisbon”');

    await tapControl('Save expense');

    const [tagCreation, transactionCreation] = listMutations();
    expect(tagCreation.payload).toEqual({ id: transactionCreation.payload.tagIds[0], name: 'Lisbon' });
  });

  it.each([
    ['JPY', `${TODAY}T08:00:00`],
    ['USD', '2027-03-22T08:00:00'],
  ])('starts in %s after a JPY entry at %s', async (expectedCurrency, createdAt) => {
    const transactions = [buildTransaction({ amount: '1500', currency: 'JPY', amountHome: '10.00', createdAt })];

    await renderApp({ url: '/entry', data: { transactions } });

    expect(screen.getByRole('button', { name: `Currency: ${expectedCurrency}` })).toBeOnTheScreen();
  });

  it('starts in the home currency after an import in another', async () => {
    const transactions = [buildTransaction({ currency: 'EUR', source: 'csv', createdAt: `${TODAY}T08:00:00` })];

    await renderApp({ url: '/entry', data: { transactions } });

    expect(screen.getByRole('button', { name: 'Currency: USD' })).toBeOnTheScreen();
  });

  it('warns that a foreign amount uses stale rates', async () => {
    const routes = { 'GET /rates/latest': () => ({ ...TEST_RATE_SNAPSHOT, date: '2027-03-20' }) };
    await renderApp({ url: '/entry', data: { latestRateDate: '2027-03-20' }, routes });

    await selectCurrency('EUR');
    await typeAmount('92');

    expect(screen.getByText('About $100.00 · rates from Mar 20')).toBeOnTheScreen();
  });

  it('closes the suggestions when the merchant field loses focus', async () => {
    await renderApp({ url: '/entry', data: { transactions: [buildTransaction({ merchant: 'Café Linden' })] } });
    await fillInput('Merchant', 'cafe');

    fireEvent(screen.getByLabelText('Merchant'), 'blur');
    await advanceTimers(1);

    expect(screen.queryByText('Café Linden')).not.toBeOnTheScreen();
  });

  it('saves a refund', async () => {
    const { listMutations } = await renderApp({ url: '/entry' });
    await typeAmount('5');
    await tapControl(/^Tax, tags and note/);
    await tapControl(/^Refund/, 'switch');
    await tapControl('Done');

    await tapControl('Save refund');

    expect(listMutations()).toMatchObject([{ payload: { type: 'expense', isRefund: true, amount: '5' } }]);
  });

  it('keeps a correction made after the photo failed to save', async () => {
    const compressPhoto = jest.fn(async ({ uri }) => uri).mockRejectedValueOnce(new Error('No space left on device'));
    const { getAccount } = await renderApp({ url: '/entry', adapters: { compressPhoto } });
    await typeAmount('5');
    await tapControl('Attach a photo');
    await tapControl('Choose from gallery');
    await tapControl('Save expense');

    await typeAmount('7');
    await tapControl('Save expense');

    expect(getAccount().syncClient.state.getState().view.queryTransactions({})).toMatchObject([
      { amountHome: '57.00' },
    ]);
  });

  it('asks before leaving a changed form', async () => {
    await renderApp({ url: '/entry' });
    await typeAmount('5');

    await tapControl('Close');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('removes a photo whose upload finished while the form was open', async () => {
    const transaction = buildTransaction();
    const data = { transactions: [transaction] };
    const { getAccount, listMutations } = await renderApp({ url: `/entry?editId=${transaction.id}`, data });
    Object.assign(data, {
      transactions: [{ ...transaction, attachmentId: 'photo-id', documentType: 'receipt' }],
      cursor: 'next',
    });
    await act(() => getAccount().syncClient.runSync());

    await tapControl('Change attachment');
    await tapControl('Remove photo');
    await tapControl('Save expense');

    expect(listMutations()).toMatchObject([{ payload: { attachmentId: null } }]);
  });

  it('queues only the changed field', async () => {
    const transaction = buildTransaction({ merchant: 'Markt' });
    const { listMutations } = await renderApp({
      url: `/entry?editId=${transaction.id}`,
      data: { transactions: [transaction] },
    });

    await fillInput('Merchant', 'Markthalle');
    await tapControl('Save expense');

    expect(listMutations().map(({ payload }) => payload)).toEqual([{ id: transaction.id, merchant: 'Markthalle' }]);
  });
});
