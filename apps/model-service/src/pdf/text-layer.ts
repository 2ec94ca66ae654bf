import { type PageViewport, type PDFPageProxy, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { groupSegmentsIntoLines } from '../layout/group-segments';
import type { TextPage } from '../layout/text-page';
import { type PositionedText, readFormFields } from './form-fields';
import { mergeTextRuns, type TextRun } from './merge-text-runs';

type Matrix = [scaleX: number, skewY: number, skewX: number, scaleY: number, x: number, y: number];

const PAGE_ROTATIONS_DEGREES = [0, 90, 180, 270];
/** Text that is steeper than this on the upright page is a watermark, a stamp or a note in the margin. */
const MAX_BASELINE_SLOPE = 0.1;

/** Reads a page in the rotation that makes most of its text upright. The page has no lines without a text layer. */
export async function readTextLayer(page: PDFPageProxy): Promise<TextPage> {
  const content = await page.getTextContent();
  const drawnItems = content.items.filter((item) => 'str' in item);
  const items = [...drawnItems, ...(await readFormFields(page))].filter(({ str }) => str.trim() !== '');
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
