import { buildDraft, buildDraftFields } from '@expense-tracker/domain/test';
import { fireEvent, screen } from '@testing-library/react-native';
import { getRecordingPermissionsAsync, setIsAudioActiveAsync, useAudioRecorder } from 'expo-audio';

import { buildPullResponse } from '../../../test/build-pull-response';
import { failConnection } from '../../../test/fake-api';
import { advanceTimers, renderApp, tapControl } from '../../../test/render-app';

async function renderVoice({ permission = { granted: true }, draftOverrides = {} } = {}) {
  const recorder = {
    uri: 'file:///recording.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    getStatus: () => ({ durationMillis: 0, metering: -20 }),
  };
  useAudioRecorder.mockReturnValue(recorder);
  getRecordingPermissionsAsync.mockResolvedValue(permission);
  const fields = buildDraftFields({ merchant: null, taxAmount: null });
  const draft = buildDraft({ source: 'voice', documentType: null, fields, ...draftOverrides });
  const uploadRecording = jest.fn(() => ({}));
  await renderApp({
    url: '/voice',
    routes: {
      'POST /transcribe': uploadRecording,
      'GET /drafts': () => ({ drafts: [draft], transcript: 'lunch 23.80' }),
    },
  });
  return { recorder, uploadRecording };
}

async function recordFor(durationMs, startEvent = 'pressIn', stopEvent = 'pressOut') {
  fireEvent(await screen.findByRole('button', { name: 'Record' }), startEvent);
  await advanceTimers(durationMs);
  if (stopEvent) {
    fireEvent(screen.getByRole('button', { name: 'Stop recording' }), stopEvent);
  }
}

describe('Voice', () => {
  it.each([
    ['a hold', 'pressIn', 'pressOut'],
    ['two VoiceOver taps', 'accessibilityTap', 'accessibilityTap'],
    ['two TalkBack taps', 'accessibilityAction', 'accessibilityAction'],
  ])('shows the transcript after %s', async (_, startEvent, stopEvent) => {
    await renderVoice();

    await recordFor(2000, startEvent, stopEvent);

    expect(await screen.findByText('“lunch 23.80”')).toBeOnTheScreen();
  });

  it.each([
    [59_900, 0],
    [60_100, 1],
  ])('after %i ms has stopped the recorder %i times', async (durationMs, expectedCount) => {
    const { recorder } = await renderVoice();

    await recordFor(durationMs, 'pressIn', null);

    expect(recorder.stop).toHaveBeenCalledTimes(expectedCount);
  });

  it('releases the audio session after a recording', async () => {
    await renderVoice();

    await recordFor(2000);
    await advanceTimers(0);

    expect(setIsAudioActiveAsync).toHaveBeenCalledWith(false);
  });

  it('rejects a recording that is too short', async () => {
    await renderVoice();

    await recordFor(300);

    expect(await screen.findByText('That was too short')).toBeOnTheScreen();
  });

  it('uploads nothing when it is closed during a recording', async () => {
    const { uploadRecording } = await renderVoice();
    await recordFor(2000, 'accessibilityTap', null);

    await tapControl('Close');
    await advanceTimers(1000);

    expect(uploadRecording).not.toHaveBeenCalled();
  });

  it('reports a microphone that cannot be opened', async () => {
    const { recorder } = await renderVoice();
    recorder.prepareToRecordAsync.mockRejectedValue(new Error('The audio session is busy'));

    await recordFor(0, 'pressIn', null);

    expect(await screen.findByText("Couldn't record")).toBeOnTheScreen();
  });

  it('offers Settings after a denial', async () => {
    await renderVoice({ permission: { granted: false, canAskAgain: true } });

    await tapControl('Continue');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('does not mark a blank tax as missing', async () => {
    await renderVoice();

    await recordFor(2000);

    expect(await screen.findByLabelText('Tax')).toHaveProp('placeholder', 'Included in the amount');
  });

  it('leads to Chat when transcription fails', async () => {
    await renderVoice({ draftOverrides: { status: 'failed', fields: null, errorCode: 'transcription_failed' } });
    await recordFor(2000);

    await tapControl('Type instead');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });
});

describe.each(['/voice', '/chat', '/import', '/scan'])('a link to %s', (url) => {
  it('shows the lock to a free user', async () => {
    await renderApp({ url, data: { profile: { trialEndsAt: '2027-01-01T00:00:00.000Z' } } });

    expect(await screen.findByText('This is part of Pro')).toBeOnTheScreen();
  });

  it('shows "Needs connection" offline', async () => {
    const pullOnce = jest.fn(failConnection).mockReturnValueOnce(buildPullResponse({ resetReason: 'firstSync' }));
    await renderApp({ url, routes: { 'GET /sync/pull': pullOnce } });

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });
});
