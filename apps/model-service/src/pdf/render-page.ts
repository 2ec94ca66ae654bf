import { type Canvas, createCanvas } from '@napi-rs/canvas';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Draws `page` on white. The size is an area, so that neither a poster nor a till roll can exceed it. */
export async function renderPage(page: PDFPageProxy, pixelCount: number): Promise<Canvas> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: Math.sqrt(pixelCount / (width * height)) });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas, viewport }).promise;
  // Releases the page's decoded images.
  page.cleanup();
  return canvas;
}
