import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';

import PdfDocument from 'pdfkit';

import type { TextPage } from '../src/layout/text-page';
import { withPdfDocument } from '../src/pdf/open-pdf';
import { renderJpeg } from '../src/pdf/render-page';
import { readTextLayers } from '../src/pdf/text-layer';

/** Coordinates are points from the top left of an A4 page (595 × 842). With `align: 'right'`, `x` is the right edge. */
export type PdfText = { text: string; x: number; y: number; size?: number; align?: 'left' | 'right' };

/** A page is its texts, or a function that draws it. */
export type PdfPage = PdfText[] | ((document: PDFKit.PDFDocument) => void);

const FONT_PATH = createRequire(import.meta.url).resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf');
const DEFAULT_FONT_SIZE = 9;
const SCAN_FORMAT = { pixelCount: 3_000_000, quality: 80 };

export function generatePdf(pages: PdfPage[], { password }: { password?: string } = {}): Promise<Buffer> {
  const document = new PdfDocument({ autoFirstPage: false, font: FONT_PATH, userPassword: password });
  for (const page of pages) {
    document.addPage({ size: 'A4', margin: 0 });
    if (Array.isArray(page)) {
      drawTexts(document, page);
    } else {
      page(document);
    }
  }
  document.end();
  return buffer(document);
}

export function drawTexts(document: PDFKit.PDFDocument, texts: PdfText[]): void {
  for (const { text, x, y, size = DEFAULT_FONT_SIZE, align } of texts) {
    document.fontSize(size);
    document.text(text, align === 'right' ? x - document.widthOfString(text) : x, y, { lineBreak: false });
  }
}

/** Reads the text layer of every page, without OCR. */
export function readPdfText(bytes: Uint8Array, password?: string): Promise<TextPage[]> {
  return withPdfDocument({ bytes, password }, readTextLayers);
}

/** Returns a page that shows `texts` as a picture, without a text layer. */
export async function scanPage(texts: PdfText[]): Promise<(document: PDFKit.PDFDocument) => PDFKit.PDFDocument> {
  const bytes = await generatePdf([texts]);
  const image = await withPdfDocument({ bytes }, async (document) =>
    renderJpeg(await document.getPage(1), SCAN_FORMAT),
  );
  return (document) => document.image(image, 0, 0, { width: document.page.width });
}
