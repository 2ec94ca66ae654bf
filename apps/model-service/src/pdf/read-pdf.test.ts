import { deflateSync } from 'node:zlib';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { drawTexts, generatePdf, scanPage } from '../../test/generate-pdf';
import { buildReceiptPage } from '../../test/receipt-page';
import { readPdf } from './read-pdf';

const TEXT_PAGE = [{ text: 'Total 12.50', x: 40, y: 100 }];
const PARAGRAPH = Array.from({ length: 30 }, (_, index) => ({ text: 'Printed line', x: 40, y: 100 + 15 * index }));
const fakeOcrEngine = { recognizePage: async () => buildReceiptPage('Recognized') };
const scannedPage = await scanPage(PARAGRAPH);

function readContent(bytes, password?) {
  return readPdf({ bytes, password }, fakeOcrEngine, { locale: 'en-US' });
}

async function readFirstLines(bytes, password?) {
  const { pages } = await readContent(bytes, password);
  return pages.map(({ lines }) => lines[0]?.text);
}

/** Returns a page whose content stream inflates to `content`. */
function createCompressedPage(content) {
  return (document) => {
    const stream = document.ref({ Filter: 'FlateDecode' });
    stream.end(deflateSync(content));
    document.page.dictionary.data.Contents = stream;
  };
}

describe('readPdf', () => {
  it('uses OCR for scanned pages only', async () => {
    const bytes = await generatePdf([TEXT_PAGE, scannedPage, []]);

    expect(await readFirstLines(bytes)).toEqual(['Total 12.50', 'Recognized', undefined]);
  });

  it("uses OCR for a scan whose only text is the scanner's stamp", async () => {
    const stamp = [{ text: 'Scanned with a phone', x: 40, y: 820 }];
    const bytes = await generatePdf([(document) => drawTexts(scannedPage(document), stamp)]);

    expect(await readFirstLines(bytes)).toEqual(['Recognized']);
  });

  it.each(['!"#$ %&"\'( )*+#,', '\uef00\uef01\uef02 12'])('uses OCR for the garbled text %j', async (text) => {
    expect(await readFirstLines(await generatePdf([[{ text, x: 40, y: 100 }]]))).toEqual(['Recognized']);
  });

  it('reads the values of a filled form', async () => {
    const bytes = await generatePdf([
      (document) => {
        drawTexts(document, [{ text: 'Total', x: 40, y: 100 }]);
        document.initForm().formText('total', 200, 97, 80, 16, { value: '12.50' });
      },
    ]);

    expect(await readFirstLines(bytes)).toEqual(['Total 12.50']);
  });

  it('renders the first page as a thumbnail', async () => {
    const { thumbnail } = await readContent(await generatePdf([TEXT_PAGE]));

    expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 600, height: 848 });
  });

  it('opens a protected PDF with its password', async () => {
    const bytes = await generatePdf([TEXT_PAGE], { password: 'secret' });

    expect(await readFirstLines(bytes, 'secret')).toEqual(['Total 12.50']);
  });

  it.each([
    [undefined, 'password_required'],
    ['wrong', 'wrong_password'],
  ])('rejects a protected PDF given the password %s', async (password, code) => {
    const bytes = await generatePdf([TEXT_PAGE], { password: 'secret' });

    await expect(readContent(bytes, password)).rejects.toMatchObject({ code });
  });

  it.each([
    ['a truncated file', async () => (await generatePdf([TEXT_PAGE])).subarray(0, 500), 'This PDF is damaged'],
    ['blank pages', () => generatePdf([[], []]), 'This PDF is empty'],
    ['101 pages', () => generatePdf(Array(101).fill([])), 'This PDF has 101 pages. The limit is 100.'],
    ['9 scanned pages', () => generatePdf(Array(9).fill(scannedPage)), 'more than 8 scanned pages'],
    [
      'a stream that inflates to 500 MB',
      () => generatePdf([createCompressedPage(Buffer.alloc(500_000_000))]),
      'This PDF unpacks to more data than can be read',
    ],
    [
      'a page with 120,000 characters',
      () => generatePdf([Array(1200).fill({ text: 'i'.repeat(100), x: 40, y: 100 })]),
      'This PDF unpacks to more data than can be read',
    ],
  ])('rejects %s', async (_, buildBytes, expectedMessage) => {
    await expect(readContent(await buildBytes())).rejects.toThrow(expectedMessage);
  });
});
