import {
  type ExtractionContext,
  ExtractionError,
  type Transcription,
  TRANSCRIPTION_FAILED_MESSAGE,
} from '@expense-tracker/domain';
import { isEqual } from 'es-toolkit';

import { CONFIDENCE } from '../sentence/tokens/token';
import { decodeAudio } from './decode-audio';
import { formatTranscript } from './format-transcript';
import { isReliableWord, mergeDecodings } from './merge-decodings';
import { ENTRY_PHRASES } from './phrase-list';
import { recognizeAfterAdaptation, recognizeAfterPause } from './recognize-variants';
import { joinWords, tokenizeSpeech } from './spoken-tokens';
import { listUserPhrases } from './user-phrases';
import type { Recognizer, SpeechModel } from './vosk';
import { haveSameAmounts, voteOnAmounts } from './vote-on-amounts';

export type TranscribeAudio = (audio: Uint8Array, context: ExtractionContext) => Promise<Transcription>;

/** A recording that is played at another speed gives other errors, so these decodings can outvote a wrong one. */
const TIEBREAK_SPEEDS = [0.9, 1.1];
/** Noise is decoded as nothing, or as a word such as "the" or "huh". */
const MAX_NOISE_WORD_LENGTH = 3;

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
    const openWords = recognizeAfterPause(openRecognizer, samples);
    const openTokens = tokenizeSpeech(openWords, context);
    const biasedRecognizer = getBiasedRecognizer(listUserPhrases(context, model.hasWord));
    const biasedTokens = tokenizeSpeech(await recognizeAfterAdaptation(biasedRecognizer, samples, 1), context);

    const hasAgreement = haveSameAmounts(openTokens, biasedTokens);
    const biasedDecodings = [biasedTokens];
    for (const speed of hasAgreement ? [] : TIEBREAK_SPEEDS) {
      biasedDecodings.push(tokenizeSpeech(await recognizeAfterAdaptation(biasedRecognizer, samples, speed), context));
    }
    const amounts = voteOnAmounts(openTokens, biasedDecodings);
    const hasSpeech = openWords.some((word) => isReliableWord(word) && word.word.length > MAX_NOISE_WORD_LENGTH);
    if (amounts.length === 0 && !hasSpeech) {
      throw new ExtractionError('transcription_failed', TRANSCRIPTION_FAILED_MESSAGE);
    }
    const words = mergeDecodings(amounts, openTokens, biasedTokens);
    const isCertain = hasAgreement && !amounts.some(({ number }) => number?.isAmbiguous);
    return {
      text: formatTranscript(joinWords(words), context),
      amountConfidence: isCertain ? CONFIDENCE.stated : CONFIDENCE.uncertain,
    };
  };
}
