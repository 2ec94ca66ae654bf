import { buildDraftFields } from '@expense-tracker/domain/test';
import { it, vi } from 'vitest';

import {
  chooseFiles,
  expectText,
  getSamplePath,
  openAddOption,
  openAppAsUser,
  scanPhotos,
  tapControl,
} from '../support/actions';
import { startBackend } from '../support/backend';
import { createStateRecorder } from './capture';

const backend = await startBackend();
const captureState = createStateRecorder('scan');
const RECEIPT_PATH = getSamplePath('receipt-cafe-linden.jpg');

it('captures a successful scan', async () => {
  const { page } = await openAppAsUser(backend, { permissions: ['camera'] });
  await tapControl(page, 'Add');
  await captureState(page, 'add-sheet');

  await tapControl(page, /^Scan receipt/);
  await expectText(page, 'Fit the whole receipt');
  await captureState(page, 'camera');

  await chooseFiles(page, 'Choose from gallery', RECEIPT_PATH);
  await expectText(page, 'Check AI-extracted values');
  await captureState(page, 'review-confident');

  await tapControl(page, 'View photo');
  await captureState(page, 'attachment-viewer');
});

it('captures the way to an unreadable photo', async () => {
  const { page } = await openAppAsUser(backend);
  await openAddOption(page, 'Scan receipt');
  await expectText(page, 'Scan with your camera');
  await captureState(page, 'permission-request');

  await tapControl(page, 'Continue');
  await expectText(page, 'Camera access is off');
  await captureState(page, 'permission-denied');

  const heldUpload = new Promise((resolve) => page.route('**/extract?*', resolve, { times: 1 }));
  await chooseFiles(page, 'Choose from gallery', getSamplePath('no-receipt.jpg'));
  await expectText(page, 'Uploading');
  await captureState(page, 'uploading');

  await page.context().setOffline(true);
  await (await heldUpload).abort();
  await expectText(page, "Couldn't upload");
  await captureState(page, 'upload-failed');

  await page.context().setOffline(false);
  await expectText(page, "Couldn't read this document");
  await captureState(page, 'unreadable');
});

it('captures a draft with doubts', async () => {
  let finishExtraction;
  const extraction = new Promise((resolve) => (finishExtraction = resolve));
  vi.spyOn(backend.extractor, 'extract').mockReturnValue(extraction);
  const { page } = await openAppAsUser(backend, { homeCurrency: 'EUR' });
  await scanPhotos(page, RECEIPT_PATH);
  await expectText(page, 'Reading your receipt');
  await captureState(page, 'extracting');

  finishExtraction({
    drafts: [buildDraftFields({ date: null, isCurrencyDefaulted: true, confidence: { taxAmount: 0.5 } })],
  });
  await expectText(page, 'Add a date');
  await captureState(page, 'review-uncertain');

  await tapControl(page, 'Back');
  await tapControl(page, '1 to review');
  await captureState(page, 'drafts');
});
