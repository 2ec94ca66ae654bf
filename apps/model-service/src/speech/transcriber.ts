import {
  type ExtractionContext,
  ExtractionError,
  type Transcription,
  TRANSCRIPTION_FAILED_MESSAGE,
} from '@expense-tracker/domain';
import { isEqual } from 'es-toolkit';

import { CONFIDENCE } from '../sentence/tokens/token';
import { decodeAudio, resampleAudio } from './decode-audio';
import { formatTranscript } from './format-transcript';
import { isReliableWord, mergeDecodings } from './merge-decodings';
import { ENTRY_PHRASES } from './phrase-list';
import { areSameAmounts, findSpokenAmounts, joinWords, voteOnAmounts } from './spoken-amounts';
import { listUserPhrases } from './user-phrases';
import { type RecognizedWord, type Recognizer, SAMPLE_RATE, type SpeechModel } from './vosk';

export type TranscribeAudio = (audio: Uint8Array, context: ExtractionContext) => Promise<Transcription>;

/** A recording that is played at another speed gives other errors, so these decodings can outvote a wrong one. */
const TIEBREAK_SPEEDS = [0.9, 1.1];
/** Noise is decoded as nothing, or as a word such as "the" or "huh". */
const MAX_NOISE_WORD_LENGTH = 3;

async function recognizeAtSpeed(
  recognizer: Recognizer,
  samples: Float32Array,
  speed: number,
): Promise<RecognizedWord[]> {
  const words = recognizer.recognizeWords(await resampleAudio(samples, Math.round(SAMPLE_RATE * speed)));
  return words.map((word) => ({ ...word, start: word.start * speed, end: word.end * speed }));
}

/** Keeps the last recognizer, because a reused one is several times faster than a new one. */
function createRecognizerCache(model: SpeechModel): (userPhrases: string[]) => Recognizer {
  let cached = { userPhrases: [] as string[], recognizer: model.createRecognizer(ENTRY_PHRASES) };
  return (userPhrases) => {
    if (!isEqual(userPhrases, cached.userPhrases)) {
      const recognizer = model.createRecognizer([...ENTRY_PHRASES, ...userPhrases]);
      cached.recognizer.dispose();
      cached = { userPhrases, recognizer };
    }
    return cached.recognizer;
  };
}

/**
 * Each recording is decoded with the open vocabulary, which knows most words, and with a phrase list, which is better
 * at amounts. The recognizers are shared, so a call must finish before the next one starts.
 */
export function createTranscriber(model: SpeechModel): TranscribeAudio {
  const openRecognizer = model.createRecognizer();
  const getBiasedRecognizer = createRecognizerCache(model);

  return async (audio, context) => {
    const samples = await decodeAudio(audio);
    const openWords = openRecognizer.recognizeWords(samples);
    const openAmounts = findSpokenAmounts(openWords, context);
    const biasedRecognizer = getBiasedRecognizer(listUserPhrases(context, model.hasWord));
    const biasedWords = biasedRecognizer.recognizeWords(samples);
    const biasedAmounts = findSpokenAmounts(biasedWords, context);

    const hasAgreement = areSameAmounts(openAmounts, biasedAmounts);
    for (const speed of hasAgreement ? [] : TIEBREAK_SPEEDS) {
      biasedAmounts.push(...findSpokenAmounts(await recognizeAtSpeed(biasedRecognizer, samples, speed), context));
    }
    const amounts = voteOnAmounts(openWords, openAmounts, biasedAmounts);
    const hasSpeech = openWords.some((word) => isReliableWord(word) && word.word.length > MAX_NOISE_WORD_LENGTH);
    if (amounts.length === 0 && !hasSpeech) {
      throw new ExtractionError('transcription_failed', TRANSCRIPTION_FAILED_MESSAGE);
    }
    const words = mergeDecodings(
      amounts.flatMap((amount) => amount.words),
      openWords,
      biasedWords,
    );
    const isCertain = hasAgreement && !amounts.some(({ isAmbiguous }) => isAmbiguous);
    return {
      text: formatTranscript(joinWords(words), context),
      amountConfidence: isCertain ? CONFIDENCE.stated : CONFIDENCE.uncertain,
    };
  };
}
