import { describe, expect, it } from 'vitest';

import { drawTexts, generatePdf, type PdfPage, type PdfText, readPdfText } from '../../test/generate-pdf';

const TABLE: PdfText[] = [
  { text: '2 Mar', x: 40, y: 100 },
  { text: 'Corner Café Lisbon', x: 100, y: 100 },
  { text: '1 204,50', x: 400, y: 100, align: 'right' },
  { text: '3 Mar', x: 40, y: 114 },
];
const TABLE_CELLS = [['2 Mar', 'Corner Café Lisbon', '1 204,50'], ['3 Mar']];

async function readCells(page: PdfPage) {
  const [textPage] = await readPdfText(await generatePdf([page]));
  return textPage.lines.map(({ segments }) => segments.map(({ text }) => text));
}

describe('readTextLayer', () => {
  it('keeps the cells of a table separate', async () => {
    expect(await readCells(TABLE)).toEqual(TABLE_CELLS);
  });

  it('orders text by position, not by drawing order', async () => {
    expect(await readCells(TABLE.toReversed())).toEqual(TABLE_CELLS);
  });

  it('measures boxes in points from the top left', async () => {
    const [page] = await readPdfText(await generatePdf([TABLE]));

    expect(Object.values(page.lines[0].box).map(Math.round)).toEqual([40, 101, 400, 110]);
  });

  it.each([90, 180, 270])('reads text that is rotated by %i degrees', async (degrees) => {
    const cells = await readCells((document) => drawTexts(document.rotate(degrees, { origin: [290, 290] }), TABLE));

    expect(cells).toEqual(TABLE_CELLS);
  });

  it('joins a number whose font changes halfway', async () => {
    const cells = await readCells((document) => {
      document.text('Total 12', 40, 100, { continued: true }).font('Helvetica-Bold').text('.50', { baseline: -11 });
    });

    expect(cells).toEqual([['Total 12.50']]);
  });

  it('reads overprinted text once', async () => {
    const cells = await readCells([...TABLE, ...TABLE.map((text) => ({ ...text, x: text.x + 0.3 }))]);

    expect(cells).toEqual(TABLE_CELLS);
  });

  it('ignores a diagonal watermark', async () => {
    const cells = await readCells((document) => {
      drawTexts(document, TABLE);
      drawTexts(document.rotate(-30, { origin: [200, 100] }), [{ text: 'SPECIMEN', x: 200, y: 100, size: 40 }]);
    });

    expect(cells).toEqual(TABLE_CELLS);
  });
});
