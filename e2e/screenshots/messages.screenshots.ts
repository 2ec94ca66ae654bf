import { it, vi } from 'vitest';

import { expectText, findControl, openAddOption, openAppAsUser, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';
import { holdRecordButton, MICROPHONE_OPTIONS, sendMessage } from '../support/draft-actions';
import { createStateRecorder } from './capture';

const backend = await startBackend();
const captureState = createStateRecorder('messages');

it('captures Chat after the microphone was denied', async () => {
  const { page } = await openAppAsUser(backend, { homeCurrency: 'EUR' });
  await openAddOption(page, 'Voice');
  await captureState(page, 'voice-permission-request', 'Add by speaking');
  await tapControl(page, 'Continue');
  await captureState(page, 'voice-permission-denied', 'Microphone access is off');
  await tapControl(page, 'Type instead');
  await page.context().setOffline(true);
  await captureState(page, 'chat-offline', 'Needs connection');
  await page.context().setOffline(false);
  await captureState(page, 'chat-examples', 'Say it your way');

  const heldRequest = new Promise((resolve) => page.route('**/extract?*', resolve, { times: 1 }));
  await sendMessage(page, 'lunch with the team');
  await captureState(page, 'chat-waiting', 'Reading your message');
  await (await heldRequest).abort();
  await captureState(page, 'chat-failed', 'Retry');
  await tapControl(page, 'Retry');
  await expectText(page, 'How much was it?');
  await sendMessage(page, 'lunch at Harbor Deli 42.50');
  await captureState(page, 'chat-no-amount-then-one-draft', 'I found 1 expense');
  await tapControl(page, 'Review');
  await tapControl(page, 'Save');
  await sendMessage(page, 'taxi 2400 yen and ramen 1100 yen yesterday');
  await captureState(page, 'chat-several', 'I found 2 expenses');
});

it('captures Voice', async () => {
  let failTranscription;
  vi.spyOn(backend.transcriber, 'transcribe').mockReturnValueOnce(
    new Promise((_resolve, reject) => (failTranscription = reject)),
  );
  // The sample repeats, so that the meter shows speech in each variant.
  const browserArguments = MICROPHONE_OPTIONS.browserArguments.map((argument) => argument.replace('%noloop', ''));
  const { page } = await openAppAsUser(backend, { ...MICROPHONE_OPTIONS, browserArguments });
  await openAddOption(page, 'Voice');
  await captureState(page, 'voice-idle', '0:00');
  await findControl(page, 'Record').click({ delay: 200 });
  await captureState(page, 'voice-too-short', 'too short');
  await holdRecordButton(page, 1);
  await captureState(page, 'voice-recording');
  await page.mouse.up();
  await captureState(page, 'voice-transcribing', 'Transcribing');
  failTranscription(new Error('The model service is unavailable'));
  await captureState(page, 'voice-failed', "Couldn't transcribe");

  await tapControl(page, 'Record again');
  await holdRecordButton(page, 1);
  await page.mouse.up();
  await captureState(page, 'voice-transcript', 'You said');
  await tapControl(page, /^You said/);
  await page.getByLabel('What you said').fill('Paid for groceries');
  await captureState(page, 'voice-correction');
  await tapControl(page, 'Read it again');
  await captureState(page, 'voice-no-amount', 'No amount found');
});
