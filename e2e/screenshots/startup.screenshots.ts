import { readFile } from 'node:fs/promises';

import { createTestUser } from '@expense-tracker/api/test/test-user';
import { noop } from 'es-toolkit';
import { it } from 'vitest';

import appConfig from '../../apps/mobile/app.json';
import { openAppAsUser, signInByEmail } from '../support/actions';
import { startBackend } from '../support/backend';
import { openApp } from '../support/browser';
import { createStateRecorder } from './capture';

const backend = await startBackend();
const captureState = createStateRecorder('startup');

// The operating system draws the splash screen, so this page reproduces it from the settings in app.json.
it('captures the splash screen settings', async () => {
  const [, { backgroundColor, image, imageWidth }] = appConfig.expo.plugins.find(
    ([pluginName]) => pluginName === 'expo-splash-screen',
  );
  const imageData = await readFile(new URL(`../../apps/mobile/${image}`, import.meta.url), 'base64');
  const page = await openApp(backend);
  await page.addStyleTag({
    content: `body::after {
      content: ''; position: fixed; inset: 0;
      background: ${backgroundColor} url(data:image/png;base64,${imageData}) center / ${imageWidth}px no-repeat;
    }`,
  });
  await captureState(page, 'splash', 'Continue with email');
});

it('captures the first sync', async () => {
  const user = await createTestUser(backend);
  const page = await openApp(backend);
  await page.route('**/sync/pull*', noop);
  await signInByEmail(page, backend, user.email);
  await captureState(page, 'first-sync', 'Loading your history');
});

it('captures a render error', async () => {
  const { page } = await openAppAsUser(backend);
  // Home formats its month as it renders.
  await page.addInitScript(() => delete Intl.DateTimeFormat.prototype.format);
  await page.reload();
  await captureState(page, 'error-boundary', 'Something went wrong');
});
