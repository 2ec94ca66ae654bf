import { existsSync } from 'node:fs';
import path from 'node:path';

import { number, object, string } from 'yup';

export type Config = {
  token: string;
  host: string;
  port: number;
  workerCount: number;
  logLevel: string;
  speechModelDirectory?: string;
};

const MIN_TOKEN_LENGTH = 32;
const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'];

const integerSchema = number().typeError('${path} must be a number').integer();

const environmentSchema = object({
  MODEL_SERVICE_TOKEN: string()
    .required('${path} is required; generate it with `openssl rand -hex 32` and give the API the same value')
    .min(MIN_TOKEN_LENGTH),
  MODEL_SERVICE_HOST: string().min(1, '${path} must not be empty').default('127.0.0.1'),
  MODEL_SERVICE_PORT: integerSchema.min(0).max(65_535).default(3001),
  MODEL_SERVICE_WORKER_COUNT: integerSchema.min(1).default(1),
  SPEECH_MODEL_DIRECTORY: string().test(
    'speech-model',
    '${path} must be an unpacked Vosk model, which contains am/final.mdl',
    (directory) => !directory || existsSync(path.join(directory, 'am', 'final.mdl')),
  ),
  LOG_LEVEL: string().oneOf(LOG_LEVELS).default('info'),
});

/** Throws a `ValidationError` whose `errors` name each invalid variable. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = environmentSchema.validateSync({ ...environment }, { abortEarly: false, stripUnknown: true });
  return {
    token: variables.MODEL_SERVICE_TOKEN,
    host: variables.MODEL_SERVICE_HOST,
    port: variables.MODEL_SERVICE_PORT,
    workerCount: variables.MODEL_SERVICE_WORKER_COUNT,
    logLevel: variables.LOG_LEVEL,
    speechModelDirectory: variables.SPEECH_MODEL_DIRECTORY,
  };
}
