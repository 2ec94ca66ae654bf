import { existsSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

// The API inspects no more of these formats than a PDF's header.
export const PDF_BYTES = Buffer.from('%PDF-1.7');
export const CSV_BYTES = Buffer.from('date,amount');
export const AUDIO_BYTES = Buffer.from('audio');

export function createBlankImage({ width = 40, height = 60 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

export function buildImage() {
  return createBlankImage().jpeg().toBuffer();
}

export function hasStoredFile(testServer, userId, attachmentId) {
  return existsSync(path.join(testServer.attachmentDirectory, userId, attachmentId));
}
