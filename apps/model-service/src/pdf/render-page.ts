import { type Canvas, createCanvas } from '@napi-rs/canvas';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

export type JpegFormat = { pixelCount: number; quality: number };

const MAX_SIDE_PIXELS = 16_000;

/** Draws `page` on white. The size is an area, so that a till roll stays legible and a poster stays small. */
export async function renderPage(page: PDFPageProxy, pixelCount: number): Promise<Canvas> {
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(Math.sqrt(pixelCount / (width * height)), MAX_SIDE_PIXELS / Math.max(width, height));
  const viewport = page.getViewport({ scale });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

export async function renderJpeg(page: PDFPageProxy, { pixelCount, quality }: JpegFormat): Promise<Buffer> {
  const canvas = await renderPage(page, pixelCount);
  const jpeg = await canvas.encode('jpeg', quality);
  // Frees the pixels now. Otherwise the canvases of all pages would stay until the next garbage collection.
  // This use also keeps `canvas` alive during `encode`, which crashes the process if the canvas is collected.
  canvas.height = 1;
  return jpeg;
}
