import { BYTES_PER_MEGABYTE, ExtractionError, MAX_PDF_OCR_PAGES } from '@expense-tracker/domain';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { TextPage } from '../layout/text-page';
import type { OcrEngine, OcrHints } from '../ocr/ocr-engine';
import { type PdfFile, withPdfDocument } from './open-pdf';
import { renderPage } from './render-page';
import { readTextLayer } from './text-layer';
import { isGarbled, isSparse, showsMoreThanText } from './text-quality';

export type PdfContent = {
  pages: TextPage[];
  /** The first page as a JPEG. */
  thumbnail: Buffer;
  /** The text of each attached XML file, which may be an e-invoice. */
  xmlFiles: string[];
  /** Reads the first page by OCR, which also sees the text in its pictures. Null when `pages` has that reading. */
  recognizeFirstPage: (() => Promise<TextPage>) | null;
};

/** A usable text layer, or else the page as a JPEG for OCR. */
type PageSource = TextPage | Buffer;
type EmbeddedFiles = Record<string, { filename: string; content: Uint8Array | null }>;

/** An A4 page at 200 dpi. */
const OCR_PIXEL_COUNT = 3_900_000;
const OCR_JPEG_QUALITY = 95;
/** An A4 page that is 600 pixels wide. */
const THUMBNAIL_PIXEL_COUNT = 508_000;
const THUMBNAIL_JPEG_QUALITY = 75;
const MAX_XML_BYTES = 5 * BYTES_PER_MEGABYTE;

const EMPTY_MESSAGE = 'This PDF is empty';
const TOO_MANY_SCANS_MESSAGE = `This PDF has more than ${MAX_PDF_OCR_PAGES} scanned pages. Import it in parts.`;

async function readPageSource(page: PDFPageProxy): Promise<PageSource> {
  const textLayer = await readTextLayer(page);
  const isUnusable = isGarbled(textLayer);
  if (!isUnusable && !isSparse(textLayer)) {
    return textLayer;
  }
  const rendering = await renderPage(page, OCR_PIXEL_COUNT);
  return isUnusable || showsMoreThanText(rendering, textLayer) ? rendering.encode('jpeg', OCR_JPEG_QUALITY) : textLayer;
}

async function readPageSources(document: PDFDocumentProxy): Promise<PageSource[]> {
  const sources: PageSource[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    sources.push(await readPageSource(await document.getPage(pageNumber)));
    if (sources.filter((source) => Buffer.isBuffer(source)).length > MAX_PDF_OCR_PAGES) {
      throw new ExtractionError('limit_exceeded', TOO_MANY_SCANS_MESSAGE);
    }
  }
  if (sources.every((source) => !Buffer.isBuffer(source) && source.lines.length === 0)) {
    throw new ExtractionError('invalid_file', EMPTY_MESSAGE);
  }
  return sources;
}

async function renderFirstPage(document: PDFDocumentProxy, pixelCount: number, jpegQuality: number): Promise<Buffer> {
  const rendering = await renderPage(await document.getPage(1), pixelCount);
  return rendering.encode('jpeg', jpegQuality);
}

async function readXmlFiles(document: PDFDocumentProxy): Promise<string[]> {
  const files = (await document.getAttachments()) as EmbeddedFiles | null;
  return Object.values(files ?? {}).flatMap(({ filename, content }) =>
    content && content.length <= MAX_XML_BYTES && /\.xml$/i.test(filename) ? new TextDecoder().decode(content) : [],
  );
}

/** Reads each page from its text layer, or by OCR where that is absent or garbled. Throws `ExtractionError`. */
export async function readPdf(file: PdfFile, ocrEngine: OcrEngine, hints: OcrHints): Promise<PdfContent> {
  const { sources, thumbnail, xmlFiles } = await withPdfDocument(file, async (document) => ({
    sources: await readPageSources(document),
    thumbnail: await renderFirstPage(document, THUMBNAIL_PIXEL_COUNT, THUMBNAIL_JPEG_QUALITY),
    xmlFiles: await readXmlFiles(document),
  }));
  const pages: TextPage[] = [];
  for (const source of sources) {
    pages.push(Buffer.isBuffer(source) ? await ocrEngine.recognizePage(source, hints) : source);
  }
  const recognizeFirstPage = async (): Promise<TextPage> => {
    const image = await withPdfDocument(file, (document) =>
      renderFirstPage(document, OCR_PIXEL_COUNT, OCR_JPEG_QUALITY),
    );
    return ocrEngine.recognizePage(image, hints);
  };
  return { pages, thumbnail, xmlFiles, recognizeFirstPage: Buffer.isBuffer(sources[0]) ? null : recognizeFirstPage };
}
