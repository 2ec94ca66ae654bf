import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chunk } from 'es-toolkit';
import sharp from 'sharp';
import { afterAll } from 'vitest';

import { expectText } from '../support/actions';
import { PHONE_SCREENS } from '../support/browser';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const STATES_PER_CONTACT_SHEET = 4;
const CONTACT_SHEET_GAP = 16;
const LAYOUT_FRAME_COUNT = 8;

// A spinner never settles, so the number of captures is bounded.
const MAX_CAPTURE_ATTEMPTS = 6;

const VARIANTS = {
  dark: { colorScheme: 'dark', screen: PHONE_SCREENS.regular },
  small: { colorScheme: 'light', screen: PHONE_SCREENS.small },
  light: { colorScheme: 'light', screen: PHONE_SCREENS.regular },
};

const devToolsSessions = new WeakMap();

/** New insets and sizes reach the layout through a CSS transition and resize observers, which take some frames. */
function waitForFrames(page) {
  return page.evaluate(async (frameCount) => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  }, LAYOUT_FRAME_COUNT);
}

async function applyVariant(page, { colorScheme, screen }) {
  if (!devToolsSessions.has(page)) {
    devToolsSessions.set(page, await page.context().newCDPSession(page));
  }
  await devToolsSessions.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets: screen.insets });
  await waitForFrames(page);
  await page.setViewportSize(screen.viewport);
  await page.emulateMedia({ colorScheme });
}

/** Captures until two successive images are equal, when layout has settled. */
async function captureSettledImage(page) {
  let image = Buffer.alloc(0);
  for (let attemptCount = 0; attemptCount < MAX_CAPTURE_ATTEMPTS; attemptCount += 1) {
    const previousImage = image;
    await waitForFrames(page);
    image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}

function writeContactSheet(filePath, images, { width, height }) {
  const columnWidth = width + CONTACT_SHEET_GAP;
  const size = { width: columnWidth * images.length + CONTACT_SHEET_GAP, height: height + 2 * CONTACT_SHEET_GAP };
  return sharp({ create: { ...size, channels: 3, background: '#B9C0B9' } })
    .composite(
      images.map((input, index) => ({ input, left: CONTACT_SHEET_GAP + index * columnWidth, top: CONTACT_SHEET_GAP })),
    )
    .toFile(filePath);
}

/**
 * Returns `captureState(page, stateName)`, which writes `screenshots/<group>/<state>-<variant>.png` for each variant.
 * With `expectedText` as a third argument, it first waits for that text.
 * After the file's tests, the contact sheets `screenshots/<group>-<variant>-<number>.png` are written.
 */
export function createStateRecorder(groupName) {
  const groupDirectory = path.join(OUTPUT_DIRECTORY, groupName);
  const imagesByVariant = { dark: [], small: [], light: [] };

  afterAll(async () => {
    for (const [variantName, images] of Object.entries(imagesByVariant)) {
      for (const [index, sheetImages] of chunk(images, STATES_PER_CONTACT_SHEET).entries()) {
        await writeContactSheet(
          `${groupDirectory}-${variantName}-${index + 1}.png`,
          sheetImages,
          VARIANTS[variantName].screen.viewport,
        );
      }
    }
  });

  return async function captureState(page, stateName, expectedText?) {
    if (expectedText) {
      await expectText(page, expectedText);
    }
    await mkdir(groupDirectory, { recursive: true });
    for (const [variantName, variant] of Object.entries(VARIANTS)) {
      await applyVariant(page, variant);
      const image = await captureSettledImage(page);
      imagesByVariant[variantName].push(image);
      await writeFile(path.join(groupDirectory, `${stateName}-${variantName}.png`), image);
    }
  };
}
