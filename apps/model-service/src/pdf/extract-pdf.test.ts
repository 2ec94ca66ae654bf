import { readFile } from 'node:fs/promises';

import { afterAll, describe, expect, it } from 'vitest';

import { buildFacturX } from '../../test/factur-x';
import { drawTexts, generatePdf, scanPage } from '../../test/generate-pdf';
import { buildInvoiceContext, layOutSketch, readSketch } from '../../test/invoice-page';
import { createOcrEngine } from '../ocr/ocr-engine';
import { extractPdf } from './extract-pdf';

const STATEMENT = `
^Account statement

Date            Description          Amount        Balance
1 Mar 2026      Opening balance                    €900.00
2 Mar 2026      Corner Shop          -€12.50       €887.50
5 Mar 2026      Salary               €2,000.00     €2,887.50`;

const ocrEngine = await createOcrEngine();

afterAll(() => ocrEngine.close());

function extractBytes(bytes, options?) {
  return extractPdf({ bytes, options }, buildInvoiceContext(), ocrEngine);
}

describe('extractPdf', () => {
  it.each([
    ['hosting', { merchant: 'Fernhill Hosting Ltd', amount: '252.00', currency: 'GBP', taxAmount: '42.00' }],
    ['credit-note', { merchant: 'Falkner Bürobedarf GmbH', amount: '71.40', date: '2026-10-14', isRefund: true }],
    ['scanned', { merchant: 'Imprimerie Delorme SARL', amount: '204.00', currency: 'EUR', date: '2026-09-21' }],
    ['protected', { amount: '252.00', date: '2026-10-05' }],
  ])('reads the sample invoice-%s.pdf', async (name, expectedFields) => {
    const bytes = await readFile(new URL(`../../../../samples/invoice-${name}.pdf`, import.meta.url));

    expect(await extractBytes(bytes, { password: 'sample' })).toMatchObject({ drafts: [expectedFields] });
  });

  it.each([
    ['statement', 'a bank statement', STATEMENT],
    ['invoice', 'a hotel bill with dated items', readSketch('ca-hotel')],
    ['invoice', 'a utility bill with a previous balance', readSketch('uk-utility')],
  ])('gives the document type %s to %s', async (documentType, _, sketch) => {
    expect(await extractBytes(await generatePdf([layOutSketch(sketch)]))).toMatchObject({ documentType });
  });

  it('reads an attached e-invoice', async () => {
    const bytes = await generatePdf([
      (document) => {
        drawTexts(document, layOutSketch('^Invoice\n\nTotal    119.00'));
        document.file(Buffer.from(buildFacturX()), { name: 'factur-x.xml' });
      },
    ]);

    expect(await extractBytes(bytes)).toMatchObject({ drafts: [{ merchant: 'Nordlicht GmbH', taxAmount: '19.00' }] });
  });

  it('reads the seller from a letterhead that is a picture', async () => {
    const drawLetterhead = await scanPage(layOutSketch('^Kestrel Joinery Ltd\n\n3 Mill Lane\nPhone 0117 555 0142'));
    const body = layOutSketch(`${'\n'.repeat(10)}Moss Garden\n31 Elm Avenue\n\n^Invoice\n\nTotal    £480.00`);
    const bytes = await generatePdf([(document) => drawTexts(drawLetterhead(document), body)]);

    expect(await extractBytes(bytes)).toMatchObject({ drafts: [{ merchant: 'Kestrel Joinery Ltd' }] });
  });

  it('rejects a document without a transaction', async () => {
    const bytes = await generatePdf([layOutSketch('Minutes of the meeting')]);

    await expect(extractBytes(bytes)).rejects.toThrow("Couldn't read this document");
  });
});
