import { createRequire } from 'node:module';

import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

const FONT_PATHS = {
  monospace: 'dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf',
  sans: 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  devanagari: '@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-400-normal.woff2',
  japanese: '@fontsource/kosugi/files/kosugi-japanese-400-normal.woff2',
  korean: '@fontsource/gowun-dodum/files/gowun-dodum-korean-400-normal.woff2',
  thai: '@fontsource/noto-sans-thai-looped/files/noto-sans-thai-looped-thai-400-normal.woff2',
};
const PAPER_WIDTH = 640;
const MARGIN = 40;
const ROW_HEIGHT = 44;

const require = createRequire(import.meta.url);
for (const [name, path] of Object.entries(FONT_PATHS)) {
  GlobalFonts.registerFromPath(require.resolve(path), `receipt-${name}`);
}

/** Draws one row for each `[leftText, rightText]`. */
export function drawReceipt(rows, font = 'monospace') {
  const canvas = createFilledCanvas(PAPER_WIDTH, rows.length * ROW_HEIGHT + 2 * MARGIN, 'white');
  const context = canvas.getContext('2d');
  context.font = `28px "receipt-${font}", "receipt-sans"`;
  context.fillStyle = '#222';
  for (const [index, [leftText, rightText = '']] of rows.entries()) {
    const baseline = MARGIN + (index + 0.7) * ROW_HEIGHT;
    context.fillText(leftText, MARGIN, baseline);
    context.fillText(rightText, PAPER_WIDTH - MARGIN - context.measureText(rightText).width, baseline);
  }
  return canvas;
}

/** Draws `receipt` in the middle of a square, dark background, rotated clockwise. */
export function drawOnBackground(receipt, { size = 1100, degrees = 0 }) {
  const canvas = createFilledCanvas(size, size, '#654');
  const context = canvas.getContext('2d');
  context.translate(size / 2, size / 2);
  context.rotate((degrees * Math.PI) / 180);
  context.drawImage(receipt, -receipt.width / 2, -receipt.height / 2);
  return canvas;
}

/** Moves each pixel down by `getOffset(x, y)` rows of text, where `x` and `y` run from 0 to 1. */
export function warpReceipt(receipt, getOffset) {
  const { width, height } = receipt;
  const canvas = createFilledCanvas(width, height + 4 * ROW_HEIGHT, 'white');
  const context = canvas.getContext('2d');
  for (let x = 0; x < width; x++) {
    const [topOffset, bottomOffset] = [0, 1].map((y) => getOffset(x / width, y) * ROW_HEIGHT);
    context.drawImage(receipt, x, 0, 1, height, x, 2 * ROW_HEIGHT + topOffset, 1, height + bottomOffset - topOffset);
  }
  return canvas;
}

/** Covers the right half of `canvas` with a translucent `color`. */
export function tintRightHalf(canvas, color) {
  const context = canvas.getContext('2d');
  context.fillStyle = color;
  context.fillRect(canvas.width / 2, 0, canvas.width / 2, canvas.height);
  return canvas;
}

export function createFilledCanvas(width, height, color) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = color;
  context.fillRect(0, 0, width, height);
  return canvas;
}
