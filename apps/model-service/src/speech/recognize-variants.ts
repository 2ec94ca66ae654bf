import { resampleAudio } from './decode-audio';
import { type RecognizedWord, type Recognizer, SAMPLE_RATE } from './vosk';

const PAUSE_SAMPLE_COUNT = 0.25 * SAMPLE_RATE;
const ADAPTATION_SAMPLE_COUNT = 2 * SAMPLE_RATE;

/** Decodes `prefix`, a pause and `samples`, and returns the words of `samples` with their times in `samples`. */
function recognizeAfterPrefix(recognizer: Recognizer, prefix: Float32Array, samples: Float32Array): RecognizedWord[] {
  const offset = prefix.length + PAUSE_SAMPLE_COUNT;
  const joinedSamples = new Float32Array(offset + samples.length);
  joinedSamples.set(prefix);
  joinedSamples.set(samples, offset);
  const offsetSeconds = offset / SAMPLE_RATE;
  return recognizer
    .recognizeWords(joinedSamples)
    .map((word) => ({ ...word, start: word.start - offsetSeconds, end: word.end - offsetSeconds }))
    .filter(({ start, end }) => (start + end) / 2 > 0);
}

/** Without a leading pause, the open decoding loses a word that the user says as the recording starts. */
export function recognizeAfterPause(recognizer: Recognizer, samples: Float32Array): RecognizedWord[] {
  return recognizeAfterPrefix(recognizer, new Float32Array(), samples);
}

/**
 * Decodes `samples` played at `speed`. Vosk adapts to a voice while it decodes, which is too late for the first words,
 * so it receives the start of the recording twice.
 */
export async function recognizeAfterAdaptation(
  recognizer: Recognizer,
  samples: Float32Array,
  speed: number,
): Promise<RecognizedWord[]> {
  const resampled = await resampleAudio(samples, Math.round(SAMPLE_RATE * speed));
  const words = recognizeAfterPrefix(recognizer, resampled.subarray(0, ADAPTATION_SAMPLE_COUNT), resampled);
  return words.map((word) => ({ ...word, start: word.start * speed, end: word.end * speed }));
}
