import type { Canvas } from '@napi-rs/canvas';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { TextPage } from '../layout/text-page';
import { renderPage } from './render-page';

/** A scanner app's stamp, or a browser's header and footer, is shorter than this. */
const MIN_COMPLETE_LENGTH = 200;
const MAX_UNMAPPED_SHARE = 0.05;
const MAX_SCRAMBLED_SHARE = 0.4;
const PREVIEW_PIXEL_COUNT = 120_000;
const MAX_INK_BRIGHTNESS = 215;
/** The share of a page's height that a logo and ruled lines can fill. */
const MAX_DECORATION_SHARE = 0.12;
const BYTES_PER_PIXEL = 4;

// What a font without a Unicode map yields: `!"#$%&` when its glyphs are numbered in order of use.
const SCRAMBLED_WORD_PATTERN = /[!"#$%&*+;<=>?@[\\\]^`{|}~]\S*?[!"#$%&*+;<=>?@[\\\]^`{|}~]/;
const RULED_LINE_PATTERN = /(.)\1{3}/;

function getText({ lines }: TextPage): string {
  return lines.map(({ text }) => text).join(' ');
}

/** Detects a text layer whose characters are not those that the page shows. */
function isGarbled(page: TextPage): boolean {
  const text = getText(page);
  const unmappedCount = text.match(/\ufffd/g)?.length ?? 0;
  const scrambledWords = text
    .split(' ')
    .filter((word) => SCRAMBLED_WORD_PATTERN.test(word) && !RULED_LINE_PATTERN.test(word));
  return (
    unmappedCount > MAX_UNMAPPED_SHARE * text.length ||
    scrambledWords.join(' ').length > MAX_SCRAMBLED_SHARE * text.length
  );
}

function measureInkedRowShare(canvas: Canvas): number {
  const { data, width, height } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  const rowLength = width * BYTES_PER_PIXEL;
  let inkedRowCount = 0;
  for (let start = 0; start < data.length; start += rowLength) {
    if (data.subarray(start, start + rowLength).some((channel) => channel < MAX_INK_BRIGHTNESS)) {
      inkedRowCount += 1;
    }
  }
  return inkedRowCount / height;
}

/** Distinguishes a scan, or text drawn as outlines, from a page that is as empty as its text layer. */
function showsMoreThanText(rendering: Canvas, page: TextPage): boolean {
  const textHeight = page.lines.reduce((sum, { box }) => sum + box.bottom - box.top, 0);
  const explainedShare = page.lines.length === 0 ? 0 : textHeight / page.height + MAX_DECORATION_SHARE;
  return measureInkedRowShare(rendering) > explainedShare;
}

export async function needsOcr(page: PDFPageProxy, textLayer: TextPage): Promise<boolean> {
  if (isGarbled(textLayer)) {
    return true;
  }
  const isSparse = getText(textLayer).length < MIN_COMPLETE_LENGTH;
  return isSparse && showsMoreThanText(await renderPage(page, PREVIEW_PIXEL_COUNT), textLayer);
}
