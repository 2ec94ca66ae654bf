import { describe, expect, it } from 'vitest';

import { expectText, findInput, openAppAsUser } from '../support/actions';
import { startBackend } from '../support/backend';
import { MICROPHONE_OPTIONS, recordSentence } from '../support/draft-actions';

const SAMPLE_DURATION_SECONDS = 5;
const hasSpeechModel = Boolean(process.env.SPEECH_MODEL_DIRECTORY);
const backend = await startBackend();
const speechBackend = hasSpeechModel ? await startBackend({ hasSpeechModel }) : null;

async function speakSampleSentence(selectedBackend) {
  const { page } = await openAppAsUser(selectedBackend, {
    homeCurrency: 'EUR',
    ...MICROPHONE_OPTIONS,
  });
  await recordSentence(page, SAMPLE_DURATION_SECONDS);
  return page;
}

async function expectGroceriesDraft(page) {
  expect(await findInput(page, 'Amount').inputValue()).toBe('80.00');
  await expectText(page, 'Type: Expense');
  await expectText(page, 'Currency: USD');
  await expectText(page, 'Category: Groceries');
}

it('acceptance check 5: a spoken sentence becomes an expense of 80 USD in Groceries', async () => {
  await expectGroceriesDraft(await speakSampleSentence(backend));
});

describe.runIf(hasSpeechModel)('with the speech model', () => {
  it('acceptance check 5: synthesised speech becomes an expense of 80 USD in Groceries', async () => {
    await expectGroceriesDraft(await speakSampleSentence(speechBackend));
  });
});
