import { createRequire } from 'node:module';

import { noop } from 'es-toolkit';
import koffi from 'koffi';

/** A C pointer. */
export type Handle = bigint | null;

export type VoskLibrary = {
  setLogLevel: (level: number) => void;
  createModel: (directory: string) => Handle;
  findWord: (model: Handle, word: string) => number;
  createRecognizer: (model: Handle, sampleRate: number) => Handle;
  createPhraseRecognizer: (model: Handle, sampleRate: number, phrasesJson: string) => Handle;
  enableWords: (recognizer: Handle, isEnabled: number) => void;
  acceptSamples: (recognizer: Handle, samples: Int16Array, sampleCount: number) => number;
  getFinalResult: (recognizer: Handle) => string;
  freeRecognizer: (recognizer: Handle) => void;
  /** Returns the memory that Vosk has freed to the system. glibc would keep it. */
  trimHeap: (paddingBytes: number) => void;
};

const LIBRARY_PATHS: Partial<Record<string, string>> = {
  'linux-x64': 'linux-x86_64/libvosk.so',
  'darwin-x64': 'osx-universal/libvosk.dylib',
  'darwin-arm64': 'osx-universal/libvosk.dylib',
};

/** Binds the shared library of the `vosk` package, whose own wrapper needs ffi-napi, which does not build. */
export function loadVoskLibrary(): VoskLibrary {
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
    trimHeap: process.platform === 'linux' ? koffi.load('libc.so.6').func('int malloc_trim(size_t)') : noop,
  };
}
