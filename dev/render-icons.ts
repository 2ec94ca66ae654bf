import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const ASSET_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile/assets');
const ICON_SIZE = 1024;

// Android's launchers guarantee only a central circle of 66/108 of the width, which must contain the mark's corners.
const ADAPTIVE_ICON_PADDING = 192;

function loadSource(name: string): Sharp {
  return sharp(path.join(ASSET_DIRECTORY, 'source', `${name}.svg`));
}

const mark = await loadSource('mark').toBuffer();
const adaptiveMark = await loadSource('mark')
  .resize(ICON_SIZE - 2 * ADAPTIVE_ICON_PADDING)
  .extend({
    top: ADAPTIVE_ICON_PADDING,
    right: ADAPTIVE_ICON_PADDING,
    bottom: ADAPTIVE_ICON_PADDING,
    left: ADAPTIVE_ICON_PADDING,
    background: 'transparent',
  })
  .toBuffer();

const imagesByName = {
  // The App Store rejects a default icon that has an alpha channel.
  icon: loadSource('background')
    .composite([{ input: mark }])
    .removeAlpha(),
  'icon-tinted': sharp(mark).flatten({ background: 'black' }).greyscale(),
  // The splash image, and the dark icon of iOS, which supplies the background.
  mark: sharp(mark),
  'adaptive-background': loadSource('background'),
  'adaptive-foreground': sharp(adaptiveMark),
  // Sets each colour channel to white and keeps the alpha channel.
  'adaptive-monochrome': sharp(adaptiveMark).linear(0, 255),
  'shortcut-scan': loadSource('shortcut-scan'),
  'shortcut-manual': loadSource('shortcut-manual'),
};

for (const [name, image] of Object.entries(imagesByName)) {
  await image.png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, `${name}.png`));
}
