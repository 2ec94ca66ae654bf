import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, it } from 'vitest';

import { expectText, getSamplePath, scanPhotos, tapControl } from '../support/actions';
import { askQuestion } from '../support/assistant-actions';
import { startBackend } from '../support/backend';
import { PHONE_SCREENS } from '../support/browser';
import { scrollToCard } from '../support/chart-actions';
import { openAppWithDemoData } from '../support/demo-user';
import { importPdf } from '../support/draft-actions';
import { emulateColorScheme, emulateScreen } from './emulation';
import { writeImageStrip } from './image-strip';

const OUTPUT_PATH = path.resolve(import.meta.dirname, '../../docs/images/screenshots.png');
const MAX_OUTPUT_BYTES = 600_000;

const backend = await startBackend();

async function captureImage(page, expectedText, colorScheme = 'light') {
  await expectText(page, expectedText);
  await emulateScreen(page, PHONE_SCREENS.regular);
  await emulateColorScheme(page, colorScheme);
  return page.screenshot();
}

it('writes the image strip of the README', async () => {
  const { page } = await openAppWithDemoData(backend, { deviceScaleFactor: 2 });
  const home = await captureImage(page, 'of budget');

  await tapControl(page, 'Analytics', 'tab');
  await expectText(page, 'Merchant trends');
  await scrollToCard(page, 'Categories by month');
  const analytics = await captureImage(page, 'Housing', 'dark');

  await tapControl(page, 'Assistant', 'tab');
  await askQuestion(page, 'Dining by month for the last 6 full months');
  const assistant = await captureImage(page, 'See the');

  await scanPhotos(page, getSamplePath('receipt-cafe-linden.jpg'));
  const receipt = await captureImage(page, 'Check AI-extracted values');

  await tapControl(page, 'Back');
  const buffer = await readFile(getSamplePath('statement-september-2026.pdf'));
  await importPdf(page, { name: 'statement.pdf', mimeType: 'application/pdf', buffer });
  const statement = await captureImage(page, 'Rows add up');

  const { size } = await writeImageStrip(OUTPUT_PATH, [home, receipt, statement, analytics, assistant]);
  expect(size).toBeLessThan(MAX_OUTPUT_BYTES);
});
