import { readFile } from 'node:fs/promises';

import { buildExtractionContext } from '@expense-tracker/domain/test';
import { beforeAll, describe, expect, it } from 'vitest';

import { parseDraft } from '../../test/parse-test-message';
import { buildWav, buildWords } from '../../test/speech-fixtures';
import { createTranscriber } from './transcriber';
import { loadSpeechModel, SAMPLE_RATE } from './vosk';

const CONTEXT = buildExtractionContext();
const { SPEECH_MODEL_DIRECTORY } = process.env;

/** Each recognizer reports its text in the last two seconds of the samples that it receives. */
function createFakeModel(openText, biasedText) {
  const createRecognizer = (phrases) => ({
    dispose: () => undefined,
    recognizeWords(samples) {
      const offset = samples.length / SAMPLE_RATE - 2;
      const words = buildWords(phrases ? biasedText : openText);
      return words.map((word) => ({ ...word, start: word.start + offset, end: word.end + offset }));
    },
  });
  return { createRecognizer, hasWord: () => true };
}

describe('the transcriber', () => {
  const transcribeWords = (openText, biasedText) =>
    createTranscriber(createFakeModel(openText, biasedText))(buildWav({ seconds: 2 }), CONTEXT);

  it('has high confidence when the decodings agree', async () => {
    expect(await transcribeWords('lunch nine dollars', '[unk] nine dollars')).toEqual({
      text: 'Lunch 9 dollars',
      amountConfidence: 0.95,
    });
  });

  it('has low confidence when the decodings disagree', async () => {
    expect(await transcribeWords('lunch nine dollars', '[unk] ninety dollars')).toEqual({
      text: 'Lunch 90 dollars',
      amountConfidence: 0.6,
    });
  });

  it('has low confidence in "twelve fifty", which the digits no longer show', async () => {
    expect((await transcribeWords('rent twelve fifty', 'rent twelve fifty')).amountConfidence).toBe(0.6);
  });

  it('returns speech without an amount, so that the user can complete it', async () => {
    expect((await transcribeWords('lunch today', 'lunch today')).text).toBe('Lunch today');
  });

  it('fails on a stray short word', async () => {
    await expect(transcribeWords('huh', '[unk]')).rejects.toMatchObject({ code: 'transcription_failed' });
  });
});

describe.runIf(SPEECH_MODEL_DIRECTORY)('the transcriber with the Vosk model', () => {
  let transcribeAudio;
  let sample;

  beforeAll(async () => {
    transcribeAudio = createTranscriber(loadSpeechModel(SPEECH_MODEL_DIRECTORY));
    sample = await readFile(new URL('../../../../samples/voice-groceries.wav', import.meta.url));
  });

  it('turns the sample into an expense of 80 USD for groceries', async () => {
    const { text } = await transcribeAudio(sample, CONTEXT);

    expect(parseDraft(text)).toMatchObject({
      type: 'expense',
      amount: '80.00',
      currency: 'USD',
      category: 'Groceries',
    });
  });

  it('transcribes a recording independently of the previous one', async () => {
    await transcribeAudio(
      sample,
      buildExtractionContext({ merchants: [{ name: 'Blue Kettle', categoryId: 'dining' }] }),
    );

    expect((await transcribeAudio(sample, CONTEXT)).text).toBe('Paid 80 dollars for groceries at a supermarket');
  });

  it.each([
    ['silence', () => 0],
    ['white noise', (time) => (Math.sin(time * 1e9) * 1e4) % 0.3],
  ])('fails on %s', async (_description, getSample) => {
    await expect(transcribeAudio(buildWav({ seconds: 2, getSample }), CONTEXT)).rejects.toMatchObject({
      code: 'transcription_failed',
      message: "Couldn't transcribe",
    });
  });
});
