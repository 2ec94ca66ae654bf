import sharp from 'sharp';

const SCREEN = { width: 585, height: 1266, radius: 72 };
const BEZEL_WIDTH = 12;
const FRAME_GAP = 40;
const FRAME = { width: SCREEN.width + 2 * BEZEL_WIDTH, height: SCREEN.height + 2 * BEZEL_WIDTH };

function buildSvg({ width, height }, content) {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`);
}

const SCREEN_MASK = buildSvg(SCREEN, `<rect width="100%" height="100%" rx="${SCREEN.radius}"/>`);
const BEZEL = buildSvg(FRAME, `<rect width="100%" height="100%" rx="${SCREEN.radius + BEZEL_WIDTH}" fill="#2B3431"/>`);
const CAMERA_CUTOUT = buildSvg(FRAME, `<rect x="${FRAME.width / 2 - 72}" y="28" width="144" height="40" rx="20"/>`);

async function addPhoneFrame(image) {
  const screenImage = await sharp(image)
    .resize(SCREEN.width, SCREEN.height)
    .composite([{ input: SCREEN_MASK, blend: 'dest-in' }])
    .toBuffer();
  return sharp(BEZEL)
    .composite([{ input: screenImage }, { input: CAMERA_CUTOUT }])
    .toBuffer();
}

/** Writes `images` side by side in phone frames, as an indexed PNG with a transparent background. */
export async function writeImageStrip(filePath, images) {
  const framedImages = await Promise.all(images.map(addPhoneFrame));
  const columnWidth = FRAME.width + FRAME_GAP;
  const size = { width: columnWidth * images.length - FRAME_GAP, height: FRAME.height };
  return sharp({ create: { ...size, channels: 4, background: 'transparent' } })
    .composite(framedImages.map((input, index) => ({ input, left: index * columnWidth, top: 0 })))
    .png({ palette: true, dither: 0.5 })
    .toFile(filePath);
}
