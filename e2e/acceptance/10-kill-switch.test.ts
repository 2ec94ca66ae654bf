import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { buildImage } from '@expense-tracker/api/test/test-files';
import { expect, it } from 'vitest';

import { completeOnboarding, openSettings } from '../support/account-actions';
import { expectText, findInput, getToday, openAppAsUser, signInByEmail, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';

const backend = await startBackend();

async function createTransactionWithPhoto(user) {
  const { id } = await user.createTransaction({ date: getToday() });
  await user.uploadFile(`/attachments/${randomUUID()}?transactionId=${id}`, await buildImage());
}

it('acceptance check 10: the kill switch leaves nothing for the next sign-in', async () => {
  const { page, user } = await openAppAsUser(backend, { seedData: createTransactionWithPhoto });
  expect(await readdir(backend.attachmentDirectory)).toEqual([user.id]);

  await openSettings(page, 'Delete everything');
  await findInput(page, 'Type DELETE to confirm').fill('DELETE');
  await tapControl(page, 'Delete everything');

  await expectText(page, 'Continue with email');
  expect(await readdir(backend.attachmentDirectory)).toEqual([]);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(['preview-api-url']);
  await signInByEmail(page, backend, user.email);
  await completeOnboarding(page);
  await expectText(page, 'No transactions yet');
});
