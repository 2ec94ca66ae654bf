import { readFile } from 'node:fs/promises';

import { buildExtractionContext } from '@expense-tracker/domain/test';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createOcrEngine } from '../ocr/ocr-engine';
import { extractReceipt } from './extract-receipt';

const OCR_TIMEOUT_MS = 60_000;

describe('the sample photos', { timeout: OCR_TIMEOUT_MS }, () => {
  let engine;

  beforeAll(async () => {
    engine = await createOcrEngine();
  }, OCR_TIMEOUT_MS);

  afterAll(() => engine.close());

  async function extractSample(fileName) {
    const context = buildExtractionContext({ today: '2026-12-01', homeCurrency: 'USD' });
    const bytes = await readFile(new URL(`../../../../samples/${fileName}`, import.meta.url));
    return extractReceipt(await engine.recognizePage(bytes, context), context);
  }

  it('extracts the café receipt', async () => {
    expect(await extractSample('receipt-cafe-linden.jpg')).toMatchObject({
      merchant: 'Café Linden',
      amount: '23.80',
      currency: 'EUR',
      taxAmount: '3.80',
      date: '2026-10-02',
      categoryId: 'dining',
    });
  });

  it('rejects the photo without a receipt', async () => {
    await expect(extractSample('no-receipt.jpg')).rejects.toMatchObject({ code: 'unreadable' });
  });
});
