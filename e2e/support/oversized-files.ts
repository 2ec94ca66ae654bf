import { constants, deflateRawSync } from 'node:zlib';

import { buildImage } from '@expense-tracker/api/test/test-files';

const JPEG_FRAME_MARKER = Buffer.from([0xff, 0xc0]);
const ZLIB_HEADER = Buffer.from([0x78, 0x9c]);

export function buildPaddedFile(header, megabytes) {
  return Buffer.concat([Buffer.from(header)], megabytes * 1024 * 1024 + 1);
}

/** A small JPEG whose header declares 65,000 × 65,000 pixels. */
export async function buildHugeImage() {
  const bytes = await buildImage();
  const frameOffset = bytes.indexOf(JPEG_FRAME_MARKER);
  bytes.writeUInt16BE(65_000, frameOffset + 5);
  bytes.writeUInt16BE(65_000, frameOffset + 7);
  return bytes;
}

/** A PDF of about 4 MB whose only page inflates to 4 GB of spaces. */
export function buildExpandingPdf() {
  const megabyteBlock = deflateRawSync(Buffer.alloc(1024 * 1024, ' '), { finishFlush: constants.Z_FULL_FLUSH });
  const stream = Buffer.concat([ZLIB_HEADER, ...Array(4096).fill(megabyteBlock), deflateRawSync('')]);
  const header = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R>> endobj
4 0 obj <</Filter /FlateDecode /Length ${stream.length}>> stream\n`;
  return Buffer.concat([
    Buffer.from(header),
    stream,
    Buffer.from('\nendstream endobj\ntrailer <</Root 1 0 R>>\n%%EOF'),
  ]);
}
