import { buildTransaction } from '@expense-tracker/domain/test';
import { act, screen } from '@testing-library/react-native';

import { TEST_IDS, TODAY } from '../../../test/build-pull-response';
import { failConnection } from '../../../test/fake-api';
import { advanceTimers, renderApp, tapControl } from '../../../test/render-app';

const FREE_PROFILE = { trialEndsAt: '2027-01-01T00:00:00.000Z' };
const ROWS = [
  { merchant: 'Hotel', amount: '11000', currency: 'JPY', taxAmount: '1000', rateToHome: '0.007', amountHome: '77.00' },
  { merchant: 'Printer', amount: '50.00', attachmentId: 'invoice-id', documentType: 'invoice', tagIds: ['business'] },
  { merchant: 'Client', type: 'income', amount: '119.00', taxAmount: '19.00' },
];

function renderReport({ rows = ROWS, profile = {}, url = '/tax-report', routes = {} } = {}) {
  const transactions = rows.map((row) => buildTransaction({ date: TODAY, ...row }));
  return renderApp({
    url,
    data: { transactions, profile },
    routes: { 'GET /export/estimate': () => ({ sizeBytes: 8 * 1024 * 1024 }), 'GET /export': () => ({}), ...routes },
  });
}

function listShownMerchants() {
  return ROWS.map(({ merchant }) => merchant).filter((merchant) => screen.queryByText(merchant));
}

/** Starts an export whose download stays in progress until it is aborted. */
async function startSlowExport() {
  const { adapters } = await renderReport();
  const downloadFile = jest
    .spyOn(adapters.fileStorage, 'downloadFile')
    .mockImplementation(
      (_filePath, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  await tapControl('Export with receipts');
  const [, { signal }, onProgress] = downloadFile.mock.lastCall;
  return { signal, reportBytes: (receivedBytes) => act(() => onProgress(receivedBytes)) };
}

describe('tax report', () => {
  it.each(['/analytics', '/settings'])('opens from %s', async (url) => {
    await renderReport({ url });

    await tapControl(/^Tax report/);

    expect(screen.getByLabelText('Tax collected: $19.00')).toBeOnTheScreen();
  });

  it('is locked on the free plan', async () => {
    await renderReport({ profile: FREE_PROFILE });

    expect(screen.getByText('See Pro plans')).toBeOnTheScreen();
  });

  it.each([
    ['Tax collected: $19.00', ['Client']],
    [/^Tax paid in JPY: JPY.1,000, \$7.00/, ['Hotel']],
    [/^No receipt/, ['Hotel']],
    [/^No tax amount/, ['Printer']],
  ])('opens the transactions of %s', async (figureName, expectedMerchants) => {
    await renderReport();

    await tapControl(figureName);

    expect(listShownMerchants()).toEqual(expectedMerchants);
  });

  it('opens a list whose receipt condition can be removed', async () => {
    await renderReport();
    await tapControl(/^No receipt/);

    await tapControl(/No receipt/);

    expect(listShownMerchants()).toEqual(['Hotel', 'Printer']);
  });

  it('is limited to the chosen tag', async () => {
    await renderReport();

    await tapControl('Tag: All transactions');
    await tapControl('Business', 'radio');

    expect(screen.getByLabelText('Tax collected: $0.00')).toBeOnTheScreen();
  });

  it('confirms that no expense is incomplete', async () => {
    await renderReport({ rows: [{ taxAmount: '0.00', attachmentId: 'photo-id', documentType: 'receipt' }] });

    expect(screen.getByText('Every expense has a receipt and a tax amount.')).toBeOnTheScreen();
  });

  it('explains an empty period', async () => {
    await renderReport();

    await tapControl('Previous period');

    expect(screen.getByText('Nothing in this period')).toBeOnTheScreen();
  });
});

describe('export with receipts', () => {
  it('shares a ZIP from Settings on the free plan', async () => {
    const { adapters } = await renderReport({ url: '/settings/data', profile: FREE_PROFILE });
    await tapControl('Export with receipts');

    await tapControl('Export with receipts');

    expect(adapters.fileSharing.shareFile).toHaveBeenCalledWith(
      'transactions-2027-01-01-to-2027-03-31.zip',
      expect.any(String),
    );
  });

  it("requests the report's scope", async () => {
    const handleExport = jest.fn();
    await renderReport({ routes: { 'GET /export': handleExport } });
    await tapControl('Tag: All transactions');
    await tapControl('Business', 'radio');

    await tapControl('Export with receipts');

    expect(handleExport).toHaveBeenCalledWith({
      query: { from: '2027-01-01', to: '2027-03-31', tagId: TEST_IDS.business },
    });
  });

  it('shows the share that has arrived', async () => {
    const { reportBytes } = await startSlowExport();

    reportBytes(2 * 1024 * 1024);

    expect(screen.getByText('25% downloaded · 8 MB')).toBeOnTheScreen();
  });

  it('aborts the download on Cancel', async () => {
    const { signal } = await startSlowExport();

    await tapControl('Cancel');

    expect(signal.aborted).toBe(true);
  });

  it('outlasts the transfer timeout while bytes arrive', async () => {
    const { signal, reportBytes } = await startSlowExport();

    await advanceTimers(170_000);
    reportBytes(1024);
    await advanceTimers(170_000);

    expect(signal.aborted).toBe(false);
  });

  it('fails when the download stalls', async () => {
    await startSlowExport();

    await advanceTimers(181_000);

    expect(screen.getByText(/^Couldn't export/)).toBeOnTheScreen();
  });

  it('succeeds on a retry', async () => {
    const handleExport = jest.fn().mockImplementationOnce(failConnection);
    const { adapters } = await renderReport({ routes: { 'GET /export': handleExport } });
    await tapControl('Export with receipts');

    await tapControl('Retry');

    expect(adapters.fileSharing.shareFile).toHaveBeenCalledTimes(1);
  });
});
