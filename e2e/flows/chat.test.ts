import { expect, it } from 'vitest';

import { expectText, findInput, openAddOption, openAppAsUser, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';
import { MICROPHONE_OPTIONS, recordSentence, sendMessage } from '../support/draft-actions';

const backend = await startBackend();

async function openChat() {
  const session = await openAppAsUser(backend);
  await openAddOption(session.page, 'Chat');
  return session;
}

it('saves only the reviewed one of two drafts in a message', async () => {
  const { page, user } = await openChat();
  await sendMessage(page, 'taxi 2400 yen and ramen 1100 yen yesterday');

  await tapControl(page, 'Review');
  await tapControl(page, 'Save');

  await expect
    .poll(() => user.pullChanges())
    .toMatchObject({ transactions: [{ amount: '1100', currency: 'JPY', source: 'chat' }] });
});

it('leaves nothing to review after a message without an amount', async () => {
  const { page, user } = await openChat();

  await sendMessage(page, 'lunch with the team');

  await expectText(page, 'How much was it?');
  await expect.poll(() => user.listDrafts()).toEqual([]);
});

it('sends a message again after a failed request', async () => {
  const { page } = await openChat();
  await page.route('**/extract?*', (route) => route.abort(), { times: 1 });
  await sendMessage(page, 'coffee 4.50');

  await tapControl(page, 'Retry');

  await expectText(page, 'I found 1 expense');
});

it('replaces a voice draft when its transcript is corrected', async () => {
  const { page, user } = await openAppAsUser(backend, MICROPHONE_OPTIONS);
  await recordSentence(page);

  await tapControl(page, /^You said/);
  await findInput(page, 'What you said').fill('Paid 18 dollars for groceries');
  await tapControl(page, 'Read it again');

  await expect.poll(() => findInput(page, 'Amount').inputValue()).toBe('18.00');
  await expect.poll(() => user.listDrafts()).toMatchObject([{ source: 'voice', fields: { amount: '18.00' } }]);
});
