import { type Handle, loadVoskLibrary, type VoskLibrary } from './vosk-library';

/** `start` and `end` are in seconds. */
export type RecognizedWord = { word: string; start: number; end: number; conf: number };

export type Recognizer = {
  /** Blocks until `samples`, from −1 to 1, are decoded. No state carries over to the next call. */
  recognizeWords: (samples: Float32Array) => RecognizedWord[];
  dispose: () => void;
};

export type SpeechModel = {
  /** With `phrases`, the recognizer has only their words, and prefers their word pairs. */
  createRecognizer: (phrases?: readonly string[]) => Recognizer;
  hasWord: (word: string) => boolean;
};

export const SAMPLE_RATE = 16_000;

// A recognizer's cache of the decoding graph only grows, so it is reused for only this much audio.
// With the open vocabulary, the cache grows by over 1 MB for each second.
const MAX_OPEN_DECODING_SECONDS = 45;
const MAX_PHRASE_DECODING_SECONDS = 180;
const MAX_INT16 = 2 ** 15 - 1;
// Warnings can quote the words of a phrase list, which include the user's merchants.
const ERRORS_ONLY_LOG_LEVEL = -2;

function wrapRecognizer(vosk: VoskLibrary, maxDecodedSeconds: number, createHandle: () => Handle): Recognizer {
  let handle: Handle = null;
  let decodedSeconds = 0;
  const dispose = (): void => {
    vosk.freeRecognizer(handle);
    vosk.trimHeap(0);
    handle = null;
    decodedSeconds = 0;
  };
  return {
    dispose,
    recognizeWords(samples) {
      const durationSeconds = samples.length / SAMPLE_RATE;
      if (decodedSeconds + durationSeconds > maxDecodedSeconds) {
        dispose();
      }
      handle ??= createHandle();
      if (!handle) {
        throw new Error('Vosk returned a null recognizer');
      }
      vosk.enableWords(handle, 1);
      const integerSamples = new Int16Array(samples.map((sample) => sample * MAX_INT16));
      const status = vosk.acceptSamples(handle, integerSamples, samples.length);
      // The final result also resets the decoder, so it is read even after a failure.
      const { result = [] } = JSON.parse(vosk.getFinalResult(handle)) as { result?: RecognizedWord[] };
      // Vosk counts time from the first sample that a recognizer ever received.
      const offsetSeconds = decodedSeconds;
      decodedSeconds += durationSeconds;
      if (decodedSeconds > maxDecodedSeconds) {
        dispose();
      }
      if (status < 0) {
        throw new Error(`Vosk failed to decode ${samples.length} samples`);
      }
      return result.map((word) => ({ ...word, start: word.start - offsetSeconds, end: word.end - offsetSeconds }));
    },
  };
}

/** Loads a Vosk model for the lifetime of the process. */
export function loadSpeechModel(directory: string): SpeechModel {
  const vosk = loadVoskLibrary();
  vosk.setLogLevel(ERRORS_ONLY_LOG_LEVEL);
  const model = vosk.createModel(directory);
  if (!model) {
    throw new Error(`SPEECH_MODEL_DIRECTORY must contain a Vosk model, received "${directory}"`);
  }
  return {
    createRecognizer(phrases) {
      if (!phrases) {
        return wrapRecognizer(vosk, MAX_OPEN_DECODING_SECONDS, () => vosk.createRecognizer(model, SAMPLE_RATE));
      }
      return wrapRecognizer(vosk, MAX_PHRASE_DECODING_SECONDS, () =>
        vosk.createPhraseRecognizer(model, SAMPLE_RATE, JSON.stringify(phrases)),
      );
    },
    hasWord: (word) => vosk.findWord(model, word) >= 0,
  };
}
