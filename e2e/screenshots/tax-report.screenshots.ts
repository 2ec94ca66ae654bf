import { createTransactionWithPhoto } from '@expense-tracker/api/test/test-export';
import { it, vi } from 'vitest';

import { findControl, getToday, openAppAsUser, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';
import { openAppWithDemoData } from '../support/demo-user';
import { createStateRecorder } from './capture';
import { seedExtremeValues } from './chart-fixtures';

const backend = await startBackend();
const captureState = createStateRecorder('tax-report');

async function openTaxReport(page) {
  await tapControl(page, 'Analytics', 'tab');
  await tapControl(page, /^Tax report/);
}

function scrollToHeading(page, name) {
  return findControl(page, name, 'heading').evaluate((heading) => heading.scrollIntoView());
}

async function seedReceipts(user) {
  for (const merchant of ['Café Linden', 'Kiosk']) {
    await createTransactionWithPhoto(user, { merchant, date: getToday(), taxAmount: '1.60' });
  }
}

it('captures a filled report', async () => {
  const { page } = await openAppWithDemoData(backend);
  await tapControl(page, 'Analytics', 'tab');
  await findControl(page, /^Tax report/).waitFor();
  await captureState(page, 'link');
  await tapControl(page, /^Tax report/);
  await tapControl(page, 'Previous period');
  await tapControl(page, 'Tag: All transactions');
  await captureState(page, 'tag-picker');
  await tapControl(page, 'Business', 'radio');
  await captureState(page, 'filled');
  await scrollToHeading(page, 'Totals');
  await captureState(page, 'currencies');
  await scrollToHeading(page, 'Expenses by category');
  await captureState(page, 'categories');
  await tapControl(page, /^No receipt/);
  await captureState(page, 'no-receipt-list');
});

it('captures large amounts', async () => {
  const { page } = await openAppAsUser(backend, { homeCurrency: 'VND', seedData: seedExtremeValues });
  await openTaxReport(page);
  await tapControl(page, 'Custom', 'radio');
  await captureState(page, 'large-amounts');
});

it('captures an export', async () => {
  const { page } = await openAppAsUser(backend, { seedData: seedReceipts });
  await openTaxReport(page);
  await tapControl(page, 'Previous period');
  await captureState(page, 'empty');
  await tapControl(page, 'Next period');

  // The second receipt stays unread, which holds the download partway.
  const { readFile } = backend.attachmentStorage;
  let rejectRead;
  vi.spyOn(backend.attachmentStorage, 'readFile')
    .mockImplementationOnce(readFile)
    .mockReturnValueOnce(new Promise((_resolve, reject) => (rejectRead = reject)));
  await tapControl(page, 'Export with receipts');
  await page.getByText(/\d\d% downloaded/).waitFor();
  await captureState(page, 'exporting');
  rejectRead(new Error('EIO'));
  await findControl(page, 'Retry').waitFor();
  await captureState(page, 'export-failed');
});

it('captures the free plan', async () => {
  const { page } = await openAppAsUser(backend, {
    async seedData(user) {
      await seedReceipts(user);
      await user.expireTrial();
    },
  });
  await openTaxReport(page);
  await captureState(page, 'locked');
  await tapControl(page, /^Export with receipts/);
  await page.context().setOffline(true);
  await captureState(page, 'free-export-offline');
});
