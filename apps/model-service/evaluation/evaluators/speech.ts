import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { ExtractionError, isLowConfidence, type Transcription } from '@expense-tracker/domain';
import { median } from 'es-toolkit';

import { decodeAudio } from '../../src/speech/decode-audio';
import { createTranscriber, type TranscribeAudio } from '../../src/speech/transcriber';
import { loadSpeechModel, SAMPLE_RATE } from '../../src/speech/vosk';
import type { Evaluator } from '../data-set';
import { EVALUATION_CONTEXT } from '../evaluation-context';
import { parseDrafts } from '../parse-drafts';
import { formatShare } from '../statistics';

type SpeechLabel = { file: string; expected: { amount: string } };
type ClipResult = { isRight: boolean; isHighlighted: boolean; realTimeFactor: number; cpuTimeFactor: number };

async function measureClip(audio: Uint8Array, amount: string, transcribeAudio: TranscribeAudio): Promise<ClipResult> {
  const clipSeconds = (await decodeAudio(audio)).length / SAMPLE_RATE;
  const startTime = performance.now();
  const startUsage = process.cpuUsage();
  const { text, amountConfidence } = await transcribeAudio(audio, EVALUATION_CONTEXT).catch(
    (error: unknown): Transcription => {
      if (error instanceof ExtractionError) {
        return { text: '', amountConfidence: 0 };
      }
      throw error;
    },
  );
  const [draft, extraDraft] = parseDrafts(text, EVALUATION_CONTEXT);
  const { user, system } = process.cpuUsage(startUsage);
  return {
    isRight: !extraDraft && Number(draft?.amount) === Number(amount),
    isHighlighted: isLowConfidence(Math.min(amountConfidence, draft?.confidence.amount ?? 0)),
    realTimeFactor: (performance.now() - startTime) / 1000 / clipSeconds,
    cpuTimeFactor: (user + system) / 1e6 / clipSeconds,
  };
}

function formatFactors(factors: number[]): string {
  return `median ${median(factors).toFixed(2)}, maximum ${Math.max(...factors).toFixed(2)}`;
}

export const speechEvaluator: Evaluator = {
  acceptsLabel: ({ transcript }) => typeof transcript === 'string',

  async evaluateDataSet({ directory, labels }) {
    const transcribeAudio = createTranscriber(loadSpeechModel(process.env.SPEECH_MODEL_DIRECTORY ?? ''));
    const results: ClipResult[] = [];
    for (const { file, expected } of labels as SpeechLabel[]) {
      results.push(await measureClip(await readFile(path.join(directory, file)), expected.amount, transcribeAudio));
    }
    const rightResults = results.filter(({ isRight }) => isRight);
    console.table({
      'right amount': formatShare(results.map(({ isRight }) => isRight)),
      'wrong amount, not highlighted': formatShare(
        results.map(({ isRight, isHighlighted }) => !isRight && !isHighlighted),
      ),
      'right amounts that are highlighted': formatShare(rightResults.map(({ isHighlighted }) => isHighlighted)),
      'time / clip duration': formatFactors(results.map(({ realTimeFactor }) => realTimeFactor)),
      'CPU time / clip duration': formatFactors(results.map(({ cpuTimeFactor }) => cpuTimeFactor)),
    });
  },
};
