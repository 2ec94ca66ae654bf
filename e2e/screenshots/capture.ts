import path from 'node:path';

import { chunk } from 'es-toolkit';
import sharp from 'sharp';
import { afterAll, expect } from 'vitest';

import { expectText } from '../support/actions';
import { PHONE_SCREENS } from '../support/browser';
import { findInaccessibleControls } from './control-check';
import { emulateColorScheme, emulateScreen } from './emulation';

export const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const STATES_PER_CONTACT_SHEET = 4;
const CONTACT_SHEET_GAP = 16;
const SCREENS_BY_VARIANT = { dark: PHONE_SCREENS.regular, light: PHONE_SCREENS.regular, small: PHONE_SCREENS.small };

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
 * With `expectedText` as a third argument, it first waits for that text. An inaccessible control fails the test.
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
          SCREENS_BY_VARIANT[variantName].viewport,
        );
      }
    }
  });

  async function saveImage(page, stateName, variantName) {
    const filePath = path.join(groupDirectory, `${stateName}-${variantName}.png`);
    imagesByVariant[variantName].push(await page.screenshot({ path: filePath }));
  }

  return async function captureState(page, stateName, expectedText?) {
    if (expectedText) {
      await expectText(page, expectedText);
    }
    await emulateScreen(page, PHONE_SCREENS.regular);
    for (const colorScheme of ['dark', 'light']) {
      await emulateColorScheme(page, colorScheme);
      await saveImage(page, stateName, colorScheme);
    }
    await emulateScreen(page, PHONE_SCREENS.small);
    await saveImage(page, stateName, 'small');
    expect.soft(await findInaccessibleControls(page), `Inaccessible controls in ${stateName}`).toEqual([]);
    await emulateScreen(page, PHONE_SCREENS.regular);
  };
}
