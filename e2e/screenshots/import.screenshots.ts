import { ExtractionError, UNREADABLE_DOCUMENT_MESSAGE } from '@expense-tracker/domain';
import { buildDraftFields } from '@expense-tracker/domain/test';
import { it, vi } from 'vitest';

import { chooseFiles, getSamplePath, openAddOption, openAppAsUser, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';
import { buildCsvFile, importCsv, importPdf } from '../support/draft-actions';
import { createStateRecorder } from './capture';

const backend = await startBackend();
const captureState = createStateRecorder('import');

it('captures the import of a statement', async () => {
  const { page } = await openAppAsUser(backend, {
    homeCurrency: 'EUR',
    seedData: (user) => user.createTransaction({ amount: '46.18', date: '2026-09-01', merchant: 'Lidl' }),
  });
  await openAddOption(page, 'Import PDF');
  await captureState(page, 'picker', 'Choose a PDF');
  await chooseFiles(page, 'Choose a PDF', getSamplePath('no-receipt.jpg'));
  await captureState(page, 'wrong-type', "isn't a PDF");
  await chooseFiles(page, 'Choose a PDF', {
    name: 'year.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(11e6),
  });
  await captureState(page, 'too-large', 'larger than the limit');

  await chooseFiles(page, 'Choose a PDF', getSamplePath('statement-september-2026.pdf'));
  await captureState(page, 'statement', 'Rows add up');
  await tapControl(page, /Possible duplicate/);
  await captureState(page, 'row-duplicate', 'Already saved');
  await tapControl(page, 'Edit row');
  await captureState(page, 'row-editor', 'Done');
  await tapControl(page, 'Done');
  await tapControl(page, /Birchwood/, 'checkbox');
  await tapControl(page, 'Show only rows to check');
  await captureState(page, 'rows-to-check', 'Showing 3 rows');
  await tapControl(page, /^Save \d/);
  await captureState(page, 'unselected-rows', 'Save and keep the rest');
});

it('captures a protected invoice that was already paid', async () => {
  const { page } = await openAppAsUser(backend, {
    homeCurrency: 'GBP',
    seedData: (user) => user.createTransaction({ amount: '252.00', date: '2026-11-02', merchant: 'Fernhill' }),
  });
  await importPdf(page, getSamplePath('invoice-protected.pdf'));
  await captureState(page, 'password', 'This PDF is protected');
  await page.getByLabel('Password').fill('wrong');
  await tapControl(page, 'Unlock');
  await captureState(page, 'wrong-password', "doesn't open");
  await page.getByLabel('Password').fill('sample');
  await tapControl(page, 'Unlock');
  await captureState(page, 'invoice', 'Possible duplicate');
  await tapControl(page, /^Possible duplicate/);
  await captureState(page, 'invoice-duplicate', 'Already saved');
});

it('captures a CSV import on the free plan', async () => {
  const { page } = await openAppAsUser(backend, { seedData: (user) => user.expireTrial() });
  await page.goto('/import');
  await captureState(page, 'locked', 'part of Pro');
  await tapControl(page, 'Import a CSV file instead');
  await captureState(page, 'csv-picker', 'Choose a CSV file');
  await chooseFiles(page, 'Choose a CSV file', buildCsvFile(['Name,City', 'Ada,London']));
  await captureState(page, 'csv-unreadable', 'No transactions found');
  await importCsv(page, getSamplePath('ambiguous-dates.csv'));
  await captureState(page, 'date-question', 'How are dates written?');
  await importCsv(page, buildCsvFile(['Date;Description;Amount', '2026-03-02;Markthalle;-1.250']));
  await captureState(page, 'decimal-question', 'How are amounts written?');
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
  await captureState(page, 'extracting', 'Reading your PDF');
  failExtraction(new ExtractionError('unreadable', UNREADABLE_DOCUMENT_MESSAGE));
  await captureState(page, 'unreadable', "Couldn't read this document");

  await tapControl(page, 'Back');
  await importPdf(page, getSamplePath('statement-september-2026.pdf'));
  await captureState(page, 'balance-mismatch', 'off the closing balance');
  await tapControl(page, 'Back');
  await tapControl(page, '2 to review');
  await captureState(page, 'to-review', '3 rows');
});
