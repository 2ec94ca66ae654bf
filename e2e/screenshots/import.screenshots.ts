import { it, vi } from 'vitest';

import { chooseFiles, expectText, getSamplePath, openAddOption, openAppAsUser, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';
import { buildCsvFile, importCsv, importPdf } from '../support/draft-actions';
import { createStateRecorder } from './capture';
import { ExtractionError, UNREADABLE_DOCUMENT_MESSAGE } from '@expense-tracker/domain';
import { buildDraftFields } from '@expense-tracker/domain/test';

const backend = await startBackend();
const captureState = createStateRecorder('import');

async function captureOnText(page, text, stateName) {
  await expectText(page, text);
  await captureState(page, stateName);
}

it('captures the import of a statement', async () => {
  const { page } = await openAppAsUser(backend, {
    homeCurrency: 'EUR',
    seedData: (user) => user.createTransaction({ amount: '46.18', date: '2026-09-01', merchant: 'Lidl' }),
  });
  await openAddOption(page, 'Import PDF');
  await captureOnText(page, 'Choose a PDF', 'picker');
  await chooseFiles(page, 'Choose a PDF', getSamplePath('no-receipt.jpg'));
  await captureOnText(page, "isn't a PDF", 'wrong-type');
  await chooseFiles(page, 'Choose a PDF', {
    name: 'year.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(11e6),
  });
  await captureOnText(page, 'larger than the limit', 'too-large');

  await chooseFiles(page, 'Choose a PDF', getSamplePath('statement-september-2026.pdf'));
  await captureOnText(page, 'Rows add up', 'statement');
  await tapControl(page, /Possible duplicate/);
  await captureOnText(page, 'Already saved', 'row-duplicate');
  await tapControl(page, 'Edit row');
  await captureOnText(page, 'Done', 'row-editor');
  await tapControl(page, 'Done');
  await tapControl(page, /Birchwood/, 'checkbox');
  await tapControl(page, 'Show only rows to check');
  await captureOnText(page, 'Showing 3 rows', 'rows-to-check');
  await tapControl(page, /^Save \d/);
  await captureOnText(page, 'Save and keep the rest', 'unselected-rows');
});

it('captures a protected invoice that was already paid', async () => {
  const { page } = await openAppAsUser(backend, {
    homeCurrency: 'GBP',
    seedData: (user) => user.createTransaction({ amount: '252.00', date: '2026-11-02', merchant: 'Fernhill' }),
  });
  await importPdf(page, getSamplePath('invoice-protected.pdf'));
  await captureOnText(page, 'This PDF is protected', 'password');
  await page.getByLabel('Password').fill('wrong');
  await tapControl(page, 'Unlock');
  await captureOnText(page, "doesn't open", 'wrong-password');
  await page.getByLabel('Password').fill('sample');
  await tapControl(page, 'Unlock');
  await captureOnText(page, 'Possible duplicate', 'invoice');
  await tapControl(page, /^Possible duplicate/);
  await captureOnText(page, 'Already saved', 'invoice-duplicate');
});

it('captures a CSV import on the free plan', async () => {
  const { page } = await openAppAsUser(backend, { seedData: (user) => user.expireTrial() });
  await page.goto('/import');
  await captureOnText(page, 'part of Pro', 'locked');
  await tapControl(page, 'Import a CSV file instead');
  await captureOnText(page, 'Choose a CSV file', 'csv-picker');
  await chooseFiles(page, 'Choose a CSV file', buildCsvFile(['Name,City', 'Ada,London']));
  await captureOnText(page, 'No transactions found', 'csv-unreadable');
  await importCsv(page, getSamplePath('ambiguous-dates.csv'));
  await captureOnText(page, 'How are dates written?', 'date-question');
});

it('captures the results of a failed or doubtful extraction', async () => {
  let failExtraction;
  const rows = [{ date: null }, { merchant: 'City Transit', confidence: { amount: 0.5 } }, { merchant: 'Markthalle' }];
  vi.spyOn(backend.extractor, 'extract')
    .mockReturnValueOnce(new Promise((_resolve, reject) => (failExtraction = reject)))
    .mockResolvedValueOnce({
      documentType: 'statement',
      drafts: rows.map((row) => buildDraftFields({ isCurrencyDefaulted: true, ...row })),
      balanceCheck: { currency: 'EUR', openingBalance: '500.00', closingBalance: '416.20', difference: '12.40' },
    });
  const { page } = await openAppAsUser(backend, { homeCurrency: 'EUR' });
  await importPdf(page, getSamplePath('invoice-hosting.pdf'));
  await captureOnText(page, 'Reading your PDF', 'extracting');
  failExtraction(new ExtractionError('unreadable', UNREADABLE_DOCUMENT_MESSAGE));
  await captureOnText(page, "Couldn't read this document", 'unreadable');

  await tapControl(page, 'Back');
  await importPdf(page, getSamplePath('statement-september-2026.pdf'));
  await captureOnText(page, 'off the closing balance', 'balance-mismatch');
  await tapControl(page, 'Back');
  await tapControl(page, '2 to review');
  await captureOnText(page, '3 rows', 'to-review');
});
