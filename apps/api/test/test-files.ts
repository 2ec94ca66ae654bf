import { existsSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

export function createBlankImage({ width = 40, height = 60 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

export function buildImage() {
  return createBlankImage().jpeg().toBuffer();
}

export function hasStoredFile(testServer, userId, attachmentId) {
  return existsSync(path.join(testServer.attachmentDirectory, userId, attachmentId));
}
