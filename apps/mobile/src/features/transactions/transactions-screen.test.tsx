import { buildTransaction } from '@expense-tracker/domain/test';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_IDS, TODAY } from '../../../test/build-pull-response';
import { failConnection, rejectMutations } from '../../../test/fake-api';
import { advanceTimers, fillInput, renderApp, tapControl } from '../../../test/render-app';
import { openTransactionList } from '../history/transaction-list-route';

const CAFE = buildTransaction({
  merchant: 'Café Linden',
  amount: '23.80',
  date: TODAY,
  categoryId: 'dining',
  tagIds: ['business'],
});
const HOTEL = buildTransaction({
  merchant: 'Hotel Sakura',
  amount: '30000',
  currency: 'JPY',
  amountHome: '200.00',
  date: '2027-03-02',
  categoryId: 'travel',
  note: 'Workshop',
});
const SALARY = buildTransaction({
  merchant: 'Nordlicht',
  type: 'income',
  amount: '1000.00',
  date: '2027-02-26',
  categoryId: 'salary',
});

function renderList(options = {}) {
  return renderApp({ url: '/transactions', data: { transactions: [CAFE, HOTEL, SALARY] }, ...options });
}

function listMerchants() {
  return screen.queryAllByText(/^(Café Linden|Hotel Sakura|Nordlicht)$/).map(({ props }) => props.children);
}

async function enqueueMutation({ getAccount }, type, payload) {
  act(() => getAccount().syncClient.enqueueMutations({ type, payload }));
  await advanceTimers(0);
}

describe('the list', () => {
  it('invites the first transaction', async () => {
    await renderList({ data: {} });

    expect(screen.getByText('No transactions yet')).toBeOnTheScreen();
  });

  it('summarises the matches', async () => {
    await renderList();

    expect(screen.getByText('3 transactions · Net +$776.20')).toBeOnTheScreen();
  });

  it('completes a query that needs several time slices', async () => {
    await renderList();
    let elapsedMs = 0;
    const clockSpy = jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 100));

    await fillInput(/^Search/, 'l');
    await advanceTimers(10);
    clockSpy.mockRestore();

    expect(screen.getByText('3 transactions · Net +$776.20')).toBeOnTheScreen();
  });

  it.each([
    ['CAFE', 'Café Linden'],
    ['workshop', 'Hotel Sakura'],
    ['salary', 'Nordlicht'],
    ['business', 'Café Linden'],
    ['23,80', 'Café Linden'],
  ])('finds "%s"', async (searchText, expectedMerchant) => {
    await renderList();

    await fillInput(/^Search/, searchText);

    expect(listMerchants()).toEqual([expectedMerchant]);
  });

  it.each([
    ['date', 'Last month', 'button', 'Nordlicht'],
    ['type', 'Income', 'radio', 'Nordlicht'],
    ['category', /^Dining$/, 'button', 'Café Linden'],
    ['tag', 'Business', 'button', 'Café Linden'],
    ['currency', 'JPY', 'button', 'Hotel Sakura'],
  ])('filters by %s', async (filterName, option, role, expectedMerchant) => {
    await renderList();

    await tapControl(`Filter by ${filterName}`);
    await tapControl(option, role);

    expect(listMerchants()).toEqual([expectedMerchant]);
  });

  it('filters from a chosen date', async () => {
    await renderList();
    await tapControl('Filter by date');

    await tapControl('From: Any date');
    await fillInput('Selected date', '2027-03-02');

    expect(listMerchants()).toEqual(['Café Linden', 'Hotel Sakura']);
  });

  it('exports only the matches', async () => {
    const shareText = jest.fn();
    await renderList({ adapters: { fileSharing: { shareText } } });
    await fillInput(/^Search/, 'sakura');

    await tapControl('Export as CSV');
    await advanceTimers(10);

    const [, csv] = shareText.mock.lastCall;
    expect(csv.match(/Café Linden|Hotel Sakura|Nordlicht/g)).toEqual(['Hotel Sakura']);
  });

  it('recovers from a search without a match', async () => {
    await renderList();
    await fillInput(/^Search/, 'zeppelin');

    await tapControl('Show all transactions');

    expect(listMerchants()).toHaveLength(3);
  });
});

describe('openTransactionList', () => {
  it('drops its title once the filter has changed', async () => {
    await renderList();
    act(() => openTransactionList({ currencies: ['JPY'] }, 'Spent in yen'));

    await tapControl('Remove filter: JPY');

    expect(screen.getByRole('heading', { name: 'Transactions' })).toBeOnTheScreen();
  });

  it.each([
    ['March', { from: '2027-03-01', to: '2027-03-31' }],
    ['Until Mar 2', { to: '2027-03-02' }],
    ['Expenses', { type: 'expense' }],
    ['Travel', { categoryIds: [TEST_IDS.travel] }],
    ['Business', { tagIds: [TEST_IDS.business] }],
    ['JPY', { currencies: ['JPY'] }],
    ['Café Linden', { merchantKeys: ['cafelinden'] }],
  ])('shows the removable chip "%s"', async (label, filter) => {
    await renderList();
    act(() => openTransactionList(filter));

    await tapControl(`Remove filter: ${label}`);

    expect(listMerchants()).toHaveLength(3);
  });
});

describe('"Pending sync"', () => {
  it.each([
    [500, 0],
    [2500, 1],
  ])('after %i ms of a request is shown on %i rows', async (elapsedMs, expectedCount) => {
    await enqueueMutation(await renderList(), 'updateTransaction', { id: CAFE.id, note: 'Lunch' });

    await advanceTimers(elapsedMs);

    expect(screen.queryAllByText('Pending sync')).toHaveLength(expectedCount);
  });

  it('is shown at once without a connection', async () => {
    const app = await renderList({ routes: { 'POST /sync/push': failConnection } });

    await enqueueMutation(app, 'updateTransaction', { id: CAFE.id, note: 'Lunch' });

    expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  });
});

describe('a rejected rename', () => {
  async function openRejection() {
    const app = await renderList({ routes: { 'POST /sync/push': rejectMutations('This name is already in use') } });
    await enqueueMutation(app, 'updateTag', { id: TEST_IDS.business, name: 'Work' });
    await tapControl("1 change couldn't be synced");
  }

  it.each(['Rename “Business” to “Work”', 'This name is already in use'])('is explained by "%s"', async (text) => {
    await openRejection();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('disappears when it is discarded', async () => {
    await openRejection();

    await tapControl('Discard');

    expect(screen.queryByText(/couldn't be synced/)).not.toBeOnTheScreen();
  });
});

describe('bulk edit', () => {
  async function selectAll() {
    await tapControl('Select');
    await tapControl('Select all');
  }

  it('starts with a long press', async () => {
    await renderList();

    fireEvent(screen.getByText('Hotel Sakura'), 'longPress');

    expect(screen.getByRole('checkbox', { name: /Hotel Sakura/ })).toBeChecked();
  });

  it('adds a new tag beside the existing ones', async () => {
    await renderList();
    await selectAll();
    await tapControl('Tag selected');

    await fillInput('Find or create a tag', 'Tokyo');
    await tapControl('Apply tags');

    expect(screen.getAllByText(/Tokyo/).map(({ props }) => props.children)).toEqual([
      'Dining · Business · Tokyo',
      'Travel · Tokyo',
      'Salary · Tokyo',
    ]);
  });

  it('removes a tag that the selection shares', async () => {
    const { listMutations } = await renderList();
    fireEvent(screen.getByText('Café Linden'), 'longPress');
    await tapControl('Tag selected');

    await tapControl('Business');
    await tapControl('Apply tags');

    expect(listMutations()).toMatchObject([{ payload: { addedTagIds: [], removedTagIds: [TEST_IDS.business] } }]);
  });

  it('moves only the expenses to an expense category', async () => {
    await renderList();
    await selectAll();

    await tapControl('Categorise selected');
    await tapControl('Office', 'radio');

    expect(screen.getAllByText(/^(Office|Salary)/).map(({ props }) => props.children)).toEqual([
      'Office · Business',
      'Office',
      'Salary',
    ]);
  });

  it('never deletes a selected row that the filter hides', async () => {
    const { listMutations } = await renderList();
    await selectAll();
    await fillInput(/^Search/, 'sakura');

    await tapControl('Delete selected');
    await tapControl('Delete 1 transaction');

    expect(listMutations()).toMatchObject([{ type: 'deleteTransactions', payload: { transactionIds: [HOTEL.id] } }]);
  });

  it('splits a large selection at the row limit of a push', async () => {
    const transactions = Array.from({ length: 1001 }, () => buildTransaction());
    const { listMutations } = await renderList({ data: { transactions } });
    await selectAll();

    await tapControl('Delete selected');
    await tapControl('Delete 1,001 transactions');

    expect(listMutations().map(({ payload }) => payload.transactionIds.length)).toEqual([1000, 1]);
  });
});
