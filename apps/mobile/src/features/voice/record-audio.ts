import { MAX_AUDIO_SECONDS } from '@expense-tracker/domain';
import {
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';

/** Mono AAC, about 360 kB a minute. The low-quality preset would be narrowband AMR on Android. */
export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
};

export const MAX_RECORDING_MS = MAX_AUDIO_SECONDS * 1000;
const MIN_RECORDING_MS = 700;

function waitForStop(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timeout = setTimeout(resolve, signal.aborted ? 0 : MAX_RECORDING_MS);
    signal.addEventListener('abort', () => {
      clearTimeout(timeout);
      resolve();
    });
  });
}

/** Records until `stopSignal` aborts or `MAX_RECORDING_MS` has passed. Returns the file's URI, or null if too short. */
export async function recordAudio(recorder: AudioRecorder, stopSignal: AbortSignal): Promise<string | null> {
  // iOS refuses `allowsRecording` without `playsInSilentMode`. By default it would record over the user's music.
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' });
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
    const startTime = Date.now();
    await waitForStop(stopSignal);
    const durationMs = Date.now() - startTime;
    await recorder.stop();
    return durationMs < MIN_RECORDING_MS ? null : recorder.uri;
  } finally {
    // Lets the interrupted app resume.
    await setIsAudioActiveAsync(false);
    await setAudioModeAsync({ allowsRecording: false });
  }
}
