import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { chooseFiles, findControl, getSamplePath, getToday, openAppAsUser, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';
import { createStateRecorder } from './capture';

const backend = await startBackend();
const captureState = createStateRecorder('detail');

const CAFE_ID = randomUUID();

async function seedData(user) {
  const { tags } = await user.pullChanges();
  const date = getToday();
  await user.createTransaction({
    merchant: 'Hotel Sakura',
    amount: '34565',
    taxAmount: '3142',
    currency: 'JPY',
    date,
    categoryId: await user.getCategoryId('travel'),
    tagIds: [tags[0].id],
    note: 'Client workshop, 2 nights',
  });
  const categoryId = await user.getCategoryId('dining');
  await user.createTransaction({
    id: CAFE_ID,
    merchant: 'Café Linden',
    amount: '23.80',
    taxAmount: '3.80',
    date,
    categoryId,
  });
  const photo = await readFile(getSamplePath('receipt-cafe-linden.jpg'));
  await user.uploadFile(`/attachments/${randomUUID()}?transactionId=${CAFE_ID}`, photo);
}

it('captures the detail of a transaction', async () => {
  const { page, user } = await openAppAsUser(backend, { homeCurrency: 'EUR', seedData });
  await tapControl(page, 'Transactions', 'tab');
  await tapControl(page, /^Café Linden/);
  await findControl(page, 'View photo').waitFor();
  await captureState(page, 'home-currency-with-photo');
  await tapControl(page, 'Delete');
  await captureState(page, 'delete-confirmation');
  await tapControl(page, 'Cancel');

  await page.context().setOffline(true);
  await user.pushMutation('deleteTransaction', { id: CAFE_ID });
  await page.context().setOffline(false);
  await findControl(page, 'Go back').waitFor();
  await captureState(page, 'deleted-elsewhere');
  await tapControl(page, 'Go back');

  await tapControl(page, /^Hotel Sakura/);
  await captureState(page, 'foreign');

  await page.context().setOffline(true);
  await tapControl(page, 'Edit');
  await tapControl(page, /^Date/);
  await page.getByLabel('Selected date').fill('2026-03-02');
  await tapControl(page, 'Done');
  await tapControl(page, 'Save expense');
  await captureState(page, 'estimated-rate');

  await tapControl(page, 'Edit');
  await tapControl(page, 'Attach a photo');
  await chooseFiles(page, 'Choose from gallery', getSamplePath('receipt-cafe-linden.jpg'));
  await findControl(page, 'Change attachment').waitFor();
  await tapControl(page, 'Save expense');
  await findControl(page, 'View photo').scrollIntoViewIfNeeded();
  await captureState(page, 'photo-waiting');
});

async function seedInvoice(user) {
  const batchId = randomUUID();
  await user.uploadFile(`/extract?batchId=${batchId}`, await readFile(getSamplePath('invoice-hosting.pdf')));
  await expect.poll(() => user.listDrafts(batchId)).toMatchObject([{ status: 'ready' }]);
  const [draft] = await user.listDrafts(batchId);
  await user.createTransaction({ ...draft.fields, merchant: 'Cloud hosting', draftId: draft.id });
}

it('captures a transaction with a PDF', async () => {
  const { page } = await openAppAsUser(backend, { homeCurrency: 'EUR', seedData: seedInvoice });
  await tapControl(page, 'Transactions', 'tab');
  await tapControl(page, /^Cloud hosting/);
  await captureState(page, 'pdf');
});
