import { buildDraft, buildDraftFields, buildTransaction } from '@expense-tracker/domain/test';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { TEST_IDS } from '../../../test/build-pull-response';
import { holdRequest } from '../../../test/fake-api';
import { fillInput, renderApp, tapControl } from '../../../test/render-app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const FREE_PLAN_DATA = { profile: { trialEndsAt: '2027-01-01T00:00:00.000Z' } };
const SAVED_RENT = buildTransaction({ merchant: 'Rent', amount: '950.00' });
const INVALID_FILES = [
  [{ name: 'statement.pdf', size: 10_485_761 }, /larger than the limit of 10 MB/],
  [{ name: 'statement.pdf', size: 0 }, /file is empty/],
  [{ name: 'photo.jpg', mimeType: 'image/jpeg' }, /isn't a PDF/],
];

function mockPickedFile(file) {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///picked', size: 1000, ...file }] });
}

async function renderRows(rows, { transactions = [], balanceCheck } = {}) {
  const drafts = rows.map((row) =>
    buildDraft({
      source: 'csv',
      documentType: null,
      fields: buildDraftFields({ currency: 'USD', taxAmount: null, ...row }),
    }),
  );
  const routes = { 'GET /drafts': () => ({ drafts, balanceCheck }) };
  const { listMutations } = await renderApp({ url: '/review/batch-id', data: { transactions }, routes });
  await screen.findByText('Check AI-extracted values before saving');
  const listPayloads = (type) =>
    listMutations().flatMap((mutation) => (mutation.type === type ? mutation.payload : []));
  const listSavedRows = () => listPayloads('createTransactions').flatMap((payload) => payload.transactions);
  return { drafts, listPayloads, listSavedRows };
}

async function fillMissingDate(date) {
  await tapControl(/Needs a date/);
  await tapControl('Date: Add a date');
  await fillInput('Selected date', date);
  await tapControl('Done');
}

describe('Import', () => {
  it.each(INVALID_FILES)('explains why %o is rejected', async (file, expectedMessage) => {
    mockPickedFile(file);
    await renderApp({ url: '/import' });

    await tapControl('Choose a PDF');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each(INVALID_FILES)('queues no upload for %o', async (file) => {
    mockPickedFile(file);
    const { adapters } = await renderApp({ url: '/import' });

    await tapControl('Choose a PDF');

    expect(adapters.fileStorage.files.size).toBe(0);
  });

  it('lets a free user go from the lock to a CSV import', async () => {
    mockPickedFile({ name: 'export.csv' });
    await renderApp({ url: '/import', data: FREE_PLAN_DATA, routes: { 'POST /import-csv': holdRequest } });

    await tapControl('Import a CSV file instead');
    await tapControl('Choose a CSV file');

    expect(await screen.findByText('Uploading…')).toBeOnTheScreen();
  });

  it('sends the answer to the question about decimals', async () => {
    const draft = buildDraft({
      source: 'csv',
      status: 'failed',
      fields: null,
      errorCode: 'ambiguous_decimal_separator',
    });
    const retryImport = jest.fn();
    const routes = { 'GET /drafts': () => ({ drafts: [draft] }), 'POST /import-csv/retry': retryImport };
    await renderApp({ url: '/review/batch-id', routes });

    await tapControl(/^Decimal comma/);

    expect(retryImport.mock.lastCall[0].body).toEqual({ decimalSeparator: ',' });
  });
});

describe('Review of several rows', () => {
  it('discards the unselected duplicates and transfers on Save', async () => {
    const rows = [{ merchant: 'Rent', amount: '950.00' }, { transferKind: 'cardRepayment' }, {}];
    const { drafts, listPayloads } = await renderRows(rows, { transactions: [SAVED_RENT] });

    await tapControl('Save 1 transaction');

    expect(listPayloads('discardDrafts')).toEqual([{ draftIds: [drafts[0].id, drafts[1].id] }]);
  });

  it('selects a duplicate that the user keeps', async () => {
    await renderRows([{ merchant: 'Rent', amount: '950.00' }, {}], { transactions: [SAVED_RENT] });

    await tapControl(/Possible duplicate/);
    await tapControl('Keep both');

    expect(screen.getByRole('checkbox', { name: 'Rent' })).toBeChecked();
  });

  it('keeps an incomplete row open when the others are saved', async () => {
    await renderRows([{ date: null }, {}]);

    await tapControl('Save 1 transaction');
    await tapControl('Save and keep the rest');

    expect(screen.getByText('Review 1 row')).toBeOnTheScreen();
  });

  it('closes without a question after a partial save', async () => {
    await renderRows([{ date: null }, {}]);
    await tapControl('Save 1 transaction');
    await tapControl('Save and keep the rest');

    await tapControl('Back');

    expect(screen.queryByText('Leave without saving?')).toBeNull();
  });

  it('discards no row in a partial save', async () => {
    const { listPayloads } = await renderRows([{ date: null }, {}]);

    await tapControl('Save 1 transaction');
    await tapControl('Save and keep the rest');

    expect(listPayloads('discardDrafts')).toEqual([]);
  });

  it('saves a row once its missing date is filled', async () => {
    const { listSavedRows } = await renderRows([{ date: null }, {}]);

    await fillMissingDate('2027-03-20');
    await tapControl('Save 2 transactions');

    expect(listSavedRows()).toMatchObject([{ date: '2027-03-20' }, { date: '2026-03-02' }]);
  });

  it('finds a duplicate once the missing date of its row is filled', async () => {
    await renderRows([{ merchant: 'Rent', amount: '950.00', date: null }, {}], { transactions: [SAVED_RENT] });

    await fillMissingDate('2026-03-02');

    expect(await screen.findByText('Possible duplicate')).toBeOnTheScreen();
  });

  it('applies an expense category only to the selected expenses', async () => {
    const { listSavedRows } = await renderRows([{}, { type: 'income' }, { merchant: 'Bakery' }]);

    await tapControl('Bakery', 'checkbox');
    await tapControl('Categorise selected');
    await tapControl('Travel', 'radio');
    await tapControl('Select');
    await tapControl(/^Select all/);
    await tapControl('Save 3 transactions');

    expect(listSavedRows().map(({ categoryId }) => categoryId)).toEqual([TEST_IDS.travel, null, null]);
  });

  it('tags the selected rows', async () => {
    const { listSavedRows } = await renderRows([{}, {}]);

    await tapControl('Tag selected');
    await tapControl('Business');
    await tapControl('Apply tags');
    await tapControl('Save 2 transactions');

    expect(listSavedRows().map(({ tagIds }) => tagIds)).toEqual([[TEST_IDS.business], [TEST_IDS.business]]);
  });

  it('creates one category for the spellings of a new name', async () => {
    const { listPayloads } = await renderRows([{ newCategoryName: 'Pets' }, { newCategoryName: 'pets' }]);

    await tapControl('Save 2 transactions');

    expect(listPayloads('createCategory')).toMatchObject([{ name: 'Pets', kind: 'expense' }]);
  });

  it('saves in chunks within the push limit', async () => {
    const { listPayloads } = await renderRows(Array(1001).fill({}));

    await tapControl('Save 1,001 transactions');

    expect(listPayloads('createTransactions').map(({ transactions }) => transactions.length)).toEqual([1000, 1]);
  });

  it('shows the difference from the closing balance', async () => {
    const balanceCheck = { currency: 'USD', openingBalance: '100.00', closingBalance: '40.00', difference: '-12.40' };
    await renderRows([{}, {}], { balanceCheck });

    expect(screen.getByText('Rows are $12.40 off the closing balance')).toBeOnTheScreen();
  });
});
