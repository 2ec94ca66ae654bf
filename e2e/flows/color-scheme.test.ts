import { expect, it } from 'vitest';

import { findControl, findInput, openAddOption, openAppAsUser } from '../support/actions';
import { startBackend } from '../support/backend';

const DARK_PRIMARY_COLOR = 'rgb(195, 242, 126)';

const backend = await startBackend();

async function switchToDarkMode(page) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect
    .poll(() => findControl(page, 'Save expense').evaluate((button) => getComputedStyle(button).backgroundColor))
    .toBe(DARK_PRIMARY_COLOR);
}

it('keeps a half-filled form when the system switches to dark mode', async () => {
  const { page } = await openAppAsUser(backend);
  await openAddOption(page, 'Manual');
  await findInput(page, 'Merchant').fill('Bakery');

  await switchToDarkMode(page);

  expect(await findInput(page, 'Merchant').inputValue()).toBe('Bakery');
});
