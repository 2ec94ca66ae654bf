import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { advanceClock } from '@expense-tracker/api/test/test-clock';
import { buildDraftFields } from '@expense-tracker/domain/test';
import sharp from 'sharp';
import { expect, it, vi } from 'vitest';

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
import { createStateRecorder, OUTPUT_DIRECTORY } from './capture';

const backend = await startBackend();
const captureState = createStateRecorder('scan');
const RECEIPT_PATH = getSamplePath('receipt-cafe-linden.jpg');

/** Returns options for `openApp` with which the camera shows the sample receipt. */
async function createCameraOptions() {
  const videoPath = path.join(OUTPUT_DIRECTORY, 'camera.mjpeg');
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  // One JPEG is a valid MJPEG video. It is mirrored in advance, because expo-camera mirrors Chromium's camera.
  await sharp(RECEIPT_PATH).resize(480).flop().jpeg().toFile(videoPath);
  return {
    permissions: ['camera'],
    browserArguments: ['--use-fake-ui-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`],
  };
}

it('captures the Add sheet when options are unavailable', async () => {
  const { page, user } = await openAppAsUser(backend);
  await page.context().setOffline(true);
  await tapControl(page, 'Add');
  await captureState(page, 'add-sheet-offline', 'Needs connection');

  await user.expireTrial();
  await page.context().setOffline(false);
  await page.reload();
  await tapControl(page, 'Add');
  await captureState(page, 'add-sheet-free', /Scan receipt.*Pro/);
});

it('captures a successful scan', async () => {
  const { page } = await openAppAsUser(backend, await createCameraOptions());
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

it('captures an extraction that times out', async () => {
  let finishExtraction;
  const extract = vi.spyOn(backend.extractor, 'extract');
  extract.mockReturnValue(new Promise((resolve) => (finishExtraction = resolve)));
  const { page } = await openAppAsUser(backend);
  await scanPhotos(page, RECEIPT_PATH);
  await expect.poll(() => extract).toHaveBeenCalled();

  advanceClock({ minutes: 10 });
  await captureState(page, 'timed-out', 'Try again in a moment');
  finishExtraction({ drafts: [buildDraftFields()] });
});
