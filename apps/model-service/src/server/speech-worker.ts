// Runs in the child process of the speech pool.
import type { Transcription, TranscriptionRequest } from '@expense-tracker/domain';

import { createTranscriber } from '../speech/transcriber';
import { loadSpeechModel } from '../speech/vosk';
import { registerTasks } from './register-tasks';

export type SpeechTasks = typeof tasks;

const transcribeAudio = createTranscriber(loadSpeechModel(process.env.SPEECH_MODEL_DIRECTORY ?? ''));

const tasks = {
  transcribeAudio({ audioBase64, context }: TranscriptionRequest): Promise<Transcription> {
    return transcribeAudio(Buffer.from(audioBase64, 'base64'), context);
  },
};

registerTasks(tasks);
