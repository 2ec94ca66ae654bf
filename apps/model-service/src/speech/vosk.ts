import { createRequire } from 'node:module';

import koffi from 'koffi';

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

type Handle = bigint | null;
type VoskLibrary = {
  setLogLevel: (level: number) => void;
  createModel: (directory: string) => Handle;
  findWord: (model: Handle, word: string) => number;
  createRecognizer: (model: Handle, sampleRate: number) => Handle;
  createPhraseRecognizer: (model: Handle, sampleRate: number, phrasesJson: string) => Handle;
  enableWords: (recognizer: Handle, isEnabled: number) => void;
  acceptSamples: (recognizer: Handle, samples: Int16Array, sampleCount: number) => number;
  getFinalResult: (recognizer: Handle) => string;
  freeRecognizer: (recognizer: Handle) => void;
};

export const SAMPLE_RATE = 16_000;

/** A recognizer's cache of the decoding graph only grows, so it is replaced after this much audio. */
const MAX_RECOGNIZER_AGE_SECONDS = 180;
const MAX_INT16 = 2 ** 15 - 1;
// Warnings can quote the words of a phrase list, which include the user's merchants.
const ERRORS_ONLY_LOG_LEVEL = -2;
const LIBRARY_PATHS: Partial<Record<string, string>> = {
  'linux-x64': 'linux-x86_64/libvosk.so',
  'darwin-x64': 'osx-universal/libvosk.dylib',
  'darwin-arm64': 'osx-universal/libvosk.dylib',
};

/** Binds the shared library of the `vosk` package, whose own wrapper needs ffi-napi, which does not build. */
function loadLibrary(): VoskLibrary {
  const platform = `${process.platform}-${process.arch}`;
  const libraryPath = LIBRARY_PATHS[platform];
  if (!libraryPath) {
    throw new Error(
      `platform must be one of ${Object.keys(LIBRARY_PATHS).join(', ')} for speech, received ${platform}`,
    );
  }
  const library = koffi.load(createRequire(import.meta.url).resolve(`vosk/lib/${libraryPath}`));
  return {
    setLogLevel: library.func('void vosk_set_log_level(int)'),
    createModel: library.func('void *vosk_model_new(const char *)'),
    findWord: library.func('int vosk_model_find_word(void *, const char *)'),
    createRecognizer: library.func('void *vosk_recognizer_new(void *, float)'),
    createPhraseRecognizer: library.func('void *vosk_recognizer_new_grm(void *, float, const char *)'),
    enableWords: library.func('void vosk_recognizer_set_words(void *, int)'),
    acceptSamples: library.func('int vosk_recognizer_accept_waveform_s(void *, const int16_t *, int)'),
    getFinalResult: library.func('const char *vosk_recognizer_final_result(void *)'),
    freeRecognizer: library.func('void vosk_recognizer_free(void *)'),
  };
}

function wrapRecognizer(vosk: VoskLibrary, createHandle: () => Handle): Recognizer {
  let handle: Handle = null;
  let decodedSeconds = 0;
  const dispose = (): void => {
    vosk.freeRecognizer(handle);
    handle = null;
    decodedSeconds = 0;
  };
  return {
    dispose,
    recognizeWords(samples) {
      if (decodedSeconds > MAX_RECOGNIZER_AGE_SECONDS) {
        dispose();
      }
      handle ??= createHandle();
      if (!handle) {
        throw new Error('Vosk returned a null recognizer');
      }
      vosk.enableWords(handle, 1);
      const status = vosk.acceptSamples(
        handle,
        new Int16Array(samples.map((sample) => sample * MAX_INT16)),
        samples.length,
      );
      // The final result also resets the decoder, so it is read even after a failure.
      const { result = [] } = JSON.parse(vosk.getFinalResult(handle)) as { result?: RecognizedWord[] };
      // Vosk counts time from the first sample that a recognizer ever received.
      const offset = decodedSeconds;
      decodedSeconds += samples.length / SAMPLE_RATE;
      if (status < 0) {
        throw new Error(`Vosk failed to decode ${samples.length} samples`);
      }
      return result.map((word) => ({ ...word, start: word.start - offset, end: word.end - offset }));
    },
  };
}

/** Loads a Vosk model for the lifetime of the process. */
export function loadSpeechModel(directory: string): SpeechModel {
  const vosk = loadLibrary();
  vosk.setLogLevel(ERRORS_ONLY_LOG_LEVEL);
  const model = vosk.createModel(directory);
  if (!model) {
    throw new Error(`SPEECH_MODEL_DIRECTORY must contain a Vosk model, received "${directory}"`);
  }
  return {
    createRecognizer: (phrases) =>
      wrapRecognizer(vosk, () =>
        phrases
          ? vosk.createPhraseRecognizer(model, SAMPLE_RATE, JSON.stringify(phrases))
          : vosk.createRecognizer(model, SAMPLE_RATE),
      ),
    hasWord: (word) => vosk.findWord(model, word) >= 0,
  };
}
