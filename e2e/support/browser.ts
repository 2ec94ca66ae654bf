import { chromium } from 'playwright-core';
import { inject, onTestFinished } from 'vitest';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const ACTION_TIMEOUT_MS = 45_000;

export const PHONE_SCREENS = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/**
 * Opens the app as on a fresh install, in a browser that closes with the test. The camera and microphone are simulated,
 * and denied unless `permissions` grants them. An uncaught error in the app fails the test.
 */
export async function openApp(backend, { browserArguments = [], ...contextOptions } = {}) {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--use-fake-device-for-media-stream', '--deny-permission-prompts', ...browserArguments],
  });
  const page = await browser.newPage({
    baseURL: inject('previewUrl'),
    viewport: PHONE_SCREENS.regular.viewport,
    locale: 'en-US',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  const uncaughtErrors = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  onTestFinished(async () => {
    await browser.close();
    if (uncaughtErrors.length > 0) {
      throw uncaughtErrors[0];
    }
  });

  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.addInitScript((apiUrl) => localStorage.setItem('preview-api-url', apiUrl), backend.apiUrl);
  await page.goto('/');
  return page;
}
