import type { PageViewport, PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextContent } from 'pdfjs-dist/types/src/display/api';

import { groupSegmentsIntoLines } from '../layout/group-segments';
import type { TextPage } from '../layout/text-page';
import { type PositionedText, readFormFields } from './form-fields';
import { createExcessiveContentError, limitMemoryGrowth, MAX_PARSING_MEMORY_BYTES } from './limit-memory';
import { mergeTextRuns, type TextRun } from './merge-text-runs';
import { Util } from './pdfjs';

type Matrix = [scaleX: number, skewY: number, skewX: number, scaleY: number, x: number, y: number];

const PAGE_ROTATIONS_DEGREES = [0, 90, 180, 270];
/** Text that is steeper than this on the upright page is a watermark, a stamp or a note in the margin. */
const MAX_BASELINE_SLOPE = 0.1;
/** A page of small print has about 20,000. */
const MAX_PAGE_CHARACTERS = 100_000;

/** Returns the text layer of each page. A page without one has no lines. */
export async function readTextLayers(document: PDFDocumentProxy): Promise<TextPage[]> {
  const pages: TextPage[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    pages.push(await limitMemoryGrowth(document.getPage(pageNumber).then(readTextLayer), MAX_PARSING_MEMORY_BYTES));
  }
  return pages;
}

async function readDrawnText(page: PDFPageProxy): Promise<PositionedText[]> {
  const stream = page.streamTextContent() as ReadableStream<TextContent>;
  const items: PositionedText[] = [];
  let characterCount = 0;
  // pdf.js throws on a chunk that arrives after a cancellation without a reason.
  for await (const chunk of stream.values({ preventCancel: true })) {
    const chunkItems = chunk.items.filter((item) => 'str' in item);
    characterCount += chunkItems.reduce((sum, { str }) => sum + str.length, 0);
    if (characterCount > MAX_PAGE_CHARACTERS) {
      throw createExcessiveContentError();
    }
    items.push(...chunkItems);
  }
  return items;
}

/** Reads a page in the rotation that makes most of its text upright. */
async function readTextLayer(page: PDFPageProxy): Promise<TextPage> {
  const items = [...(await readDrawnText(page)), ...(await readFormFields(page))].filter(
    ({ str }) => str.trim() !== '',
  );
  const { viewport, runs } = PAGE_ROTATIONS_DEGREES.map((rotation) => {
    const viewport = page.getViewport({ scale: 1, rotation });
    return { viewport, runs: items.flatMap((item) => createUprightRun(item, viewport) ?? []) };
  }).reduce((best, other) => (countCharacters(other.runs) > countCharacters(best.runs) ? other : best));
  return { width: viewport.width, height: viewport.height, lines: groupSegmentsIntoLines(mergeTextRuns(runs)) };
}

/** Returns null when `item` does not run from left to right in `viewport`. */
function createUprightRun(item: PositionedText, viewport: PageViewport): TextRun | null {
  const [scaleX, skewY, , scaleY, left, baseline] = Util.transform(viewport.transform, item.transform) as Matrix;
  if (Math.abs(skewY) >= MAX_BASELINE_SLOPE * scaleX) {
    return null;
  }
  return { text: item.str, left, right: left + item.width * viewport.userUnit, baseline, fontSize: Math.abs(scaleY) };
}

function countCharacters(runs: TextRun[]): number {
  return runs.reduce((sum, { text }) => sum + text.length, 0);
}
