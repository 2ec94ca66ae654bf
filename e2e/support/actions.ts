import path from 'node:path';

import { createTestUser } from '@expense-tracker/api/test/test-user';
import { getCalendarDate } from '@expense-tracker/domain';
import { expect } from 'vitest';

import { openApp } from './browser';

export function getSamplePath(fileName) {
  return path.resolve(import.meta.dirname, '../../samples', fileName);
}

/** Today in the browser's time zone. */
export function getToday() {
  return getCalendarDate(new Date(), 'utc');
}

/** A string must equal the whole name. The last match is the topmost, because sheets are rendered last. */
export function findControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last();
}

export function tapControl(page, name, role = 'button') {
  return findControl(page, name, role).click();
}

export function findInput(page, label) {
  return findControl(page, label, 'textbox');
}

/** Returns the screen as assistive technology reads it, without the screens underneath. */
export function readScreen(page) {
  return page.locator('body').ariaSnapshot();
}

export function expectText(page, text) {
  return expect.poll(() => readScreen(page)).toMatch(text);
}

export function expectNoText(page, text) {
  return expect.poll(() => readScreen(page)).not.toMatch(text);
}

export async function requestCode(page, email) {
  await tapControl(page, 'Continue with email');
  await findInput(page, 'Email').fill(email);
  await tapControl(page, 'Send code');
}

export async function signInByEmail(page, backend, email) {
  await requestCode(page, email);
  await findInput(page, 'Code').waitFor();
  await findInput(page, 'Code').fill(backend.mailer.findLatestCode(email));
}

/** Creates an onboarded user through the API, lets `seedData` prepare it, then signs in to Home. */
export async function openAppAsUser(backend, { email, homeCurrency, seedData, ...appOptions } = {}) {
  const user = await createTestUser(backend, { email, homeCurrency });
  await seedData?.(user);
  const page = await openApp(backend, appOptions);
  await signInByEmail(page, backend, user.email);
  await findControl(page, 'Add').waitFor();
  return { page, user };
}

export async function openAddOption(page, title) {
  await tapControl(page, 'Add');
  await tapControl(page, new RegExp(`^${title}`));
}

export async function chooseFiles(page, buttonName, filePaths) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tapControl(page, buttonName)]);
  await fileChooser.setFiles(filePaths);
}

export async function scanPhotos(page, filePaths) {
  await openAddOption(page, 'Scan receipt');
  await chooseFiles(page, 'Choose from gallery', filePaths);
}

export async function typeOnKeypad(page, amount) {
  for (const character of amount) {
    await tapControl(page, /\d/.test(character) ? character : 'Decimal separator');
  }
}
