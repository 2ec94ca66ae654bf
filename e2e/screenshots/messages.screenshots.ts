import { it, vi } from 'vitest';

import { expectText, getSamplePath, openAddOption, openAppAsUser, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';
import { holdRecordButton, sendMessage } from '../support/draft-actions';
import { createStateRecorder } from './capture';

const backend = await startBackend();
const captureState = createStateRecorder('messages');

async function captureOnText(page, text, stateName) {
  await expectText(page, text);
  await captureState(page, stateName);
}

it('captures Chat after the microphone was denied', async () => {
  const { page } = await openAppAsUser(backend, { homeCurrency: 'EUR' });
  await openAddOption(page, 'Voice');
  await captureOnText(page, 'Add by speaking', 'voice-permission-request');
  await tapControl(page, 'Continue');
  await captureOnText(page, 'Microphone access is off', 'voice-permission-denied');
  await tapControl(page, 'Type instead');
  await page.context().setOffline(true);
  await captureOnText(page, 'Needs connection', 'chat-offline');
  await page.context().setOffline(false);
  await captureOnText(page, 'Say it your way', 'chat-examples');

  const heldRequest = new Promise((resolve) => page.route('**/extract?*', resolve, { times: 1 }));
  await sendMessage(page, 'lunch with the team');
  await captureOnText(page, 'Reading your message', 'chat-waiting');
  await (await heldRequest).abort();
  await captureOnText(page, 'Retry', 'chat-failed');
  await tapControl(page, 'Retry');
  await expectText(page, 'How much was it?');
  await sendMessage(page, 'lunch at Harbor Deli 42.50');
  await captureOnText(page, 'I found 1 expense', 'chat-no-amount-then-one-draft');
  await tapControl(page, 'Review');
  await tapControl(page, 'Save');
  await sendMessage(page, 'taxi 2400 yen and ramen 1100 yen yesterday');
  await captureOnText(page, 'I found 2 expenses', 'chat-several');
});

it('captures Voice', async () => {
  let failTranscription;
  vi.spyOn(backend.transcriber, 'transcribe').mockReturnValueOnce(
    new Promise((_resolve, reject) => (failTranscription = reject)),
  );
  const { page } = await openAppAsUser(backend, {
    permissions: ['microphone'],
    browserArguments: [`--use-file-for-fake-audio-capture=${getSamplePath('voice-groceries.wav')}`],
  });
  await openAddOption(page, 'Voice');
  await captureOnText(page, '0:00', 'voice-idle');
  await tapControl(page, 'Record');
  await captureOnText(page, 'too short', 'voice-too-short');
  await holdRecordButton(page, 1);
  await captureState(page, 'voice-recording');
  await page.mouse.up();
  await captureOnText(page, 'Transcribing', 'voice-transcribing');
  failTranscription(new Error('The model service is unavailable'));
  await captureOnText(page, "Couldn't transcribe", 'voice-failed');

  await tapControl(page, 'Record again');
  await holdRecordButton(page, 1);
  await page.mouse.up();
  await captureOnText(page, 'You said', 'voice-transcript');
  await tapControl(page, /^You said/);
  await page.getByLabel('What you said').fill('Paid for groceries');
  await captureState(page, 'voice-correction');
  await tapControl(page, 'Read it again');
  await captureOnText(page, 'No amount found', 'voice-no-amount');
});
