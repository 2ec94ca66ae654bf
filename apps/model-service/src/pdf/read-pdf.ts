import { BYTES_PER_MEGABYTE, ExtractionError, MAX_PDF_OCR_PAGES } from '@expense-tracker/domain';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { TextPage } from '../layout/text-page';
import type { OcrEngine, OcrHints } from '../ocr/ocr-engine';
import { limitMemoryGrowth, MAX_PARSING_MEMORY_BYTES } from './limit-memory';
import { type PdfFile, withPdfDocument } from './open-pdf';
import { type JpegFormat, renderJpeg } from './render-page';
import { readTextLayers } from './text-layer';
import { needsOcr } from './text-quality';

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
const OCR_FORMAT: JpegFormat = { pixelCount: 3_900_000, quality: 95 };
/** An A4 page that is 600 pixels wide. */
const THUMBNAIL_FORMAT: JpegFormat = { pixelCount: 508_000, quality: 75 };
const MAX_XML_BYTES = 5 * BYTES_PER_MEGABYTE;

// pdf.js draws a page whose content is corrupt as a blank one.
const EMPTY_MESSAGE = "This PDF is empty. If it shouldn't be, download it again.";
const TOO_MANY_SCANS_MESSAGE = `This PDF has more than ${MAX_PDF_OCR_PAGES} scanned pages. Import it in parts.`;

async function readPageSources(document: PDFDocumentProxy): Promise<PageSource[]> {
  const textLayers = await readTextLayers(document);
  const sources: PageSource[] = [...textLayers];
  const textlessPageCount = textLayers.filter(({ lines }) => lines.length === 0).length;
  let scanCount = 0;
  for (const [index, textLayer] of textLayers.entries()) {
    const page = await document.getPage(index + 1);
    if (await needsOcr(page, textLayer)) {
      scanCount += 1;
      // Once one page is a scan, all pages without text count as scans, so the refusal needs no further decoding.
      if (Math.max(scanCount, textlessPageCount) > MAX_PDF_OCR_PAGES) {
        throw new ExtractionError('limit_exceeded', TOO_MANY_SCANS_MESSAGE);
      }
      sources[index] = await renderJpeg(page, OCR_FORMAT);
    }
    // Releases the decoded images. The thumbnail still needs those of the first page.
    if (index > 0) {
      page.cleanup();
    }
  }
  if (scanCount === 0 && textlessPageCount === textLayers.length) {
    throw new ExtractionError('invalid_file', EMPTY_MESSAGE);
  }
  return sources;
}

async function renderFirstPage(document: PDFDocumentProxy, format: JpegFormat): Promise<Buffer> {
  return renderJpeg(await document.getPage(1), format);
}

async function readXmlFiles(document: PDFDocumentProxy): Promise<string[]> {
  const files = (await limitMemoryGrowth(document.getAttachments(), MAX_PARSING_MEMORY_BYTES)) as EmbeddedFiles | null;
  return Object.values(files ?? {}).flatMap(({ filename, content }) =>
    content && content.length <= MAX_XML_BYTES && /\.xml$/i.test(filename) ? new TextDecoder().decode(content) : [],
  );
}

/** Reads each page from its text layer, or by OCR where that is absent or garbled. Throws `ExtractionError`. */
export async function readPdf(file: PdfFile, ocrEngine: OcrEngine, hints: OcrHints): Promise<PdfContent> {
  const { sources, thumbnail, xmlFiles } = await withPdfDocument(file, async (document) => ({
    sources: await readPageSources(document),
    thumbnail: await renderFirstPage(document, THUMBNAIL_FORMAT),
    xmlFiles: await readXmlFiles(document),
  }));
  const pages: TextPage[] = [];
  for (const source of sources) {
    pages.push(Buffer.isBuffer(source) ? await ocrEngine.recognizePage(source, hints) : source);
  }
  const recognizeFirstPage = async (): Promise<TextPage> => {
    const image = await withPdfDocument(file, (document) => renderFirstPage(document, OCR_FORMAT));
    return ocrEngine.recognizePage(image, hints);
  };
  return { pages, thumbnail, xmlFiles, recognizeFirstPage: Buffer.isBuffer(sources[0]) ? null : recognizeFirstPage };
}
