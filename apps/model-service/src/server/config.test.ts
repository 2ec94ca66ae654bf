import { describe, expect, it } from 'vitest';

import { parseConfig } from './config';

const TOKEN = '0123456789abcdef0123456789abcdef';

describe('parseConfig', () => {
  it('has a default for each variable except the token', () => {
    expect(parseConfig({ MODEL_SERVICE_TOKEN: TOKEN })).toEqual({
      token: TOKEN,
      host: '127.0.0.1',
      port: 3001,
      workerCount: 1,
      logLevel: 'info',
    });
  });

  it('reads the listening address', () => {
    const config = parseConfig({ MODEL_SERVICE_TOKEN: TOKEN, MODEL_SERVICE_HOST: '::1', MODEL_SERVICE_PORT: '8080' });

    expect(config).toMatchObject({ host: '::1', port: 8080 });
  });

  it.each([
    [{ MODEL_SERVICE_TOKEN: undefined }, 'MODEL_SERVICE_TOKEN is required'],
    [{ MODEL_SERVICE_TOKEN: 'secret' }, 'MODEL_SERVICE_TOKEN must be at least 32 characters'],
    [{ MODEL_SERVICE_HOST: '' }, 'MODEL_SERVICE_HOST must not be empty'],
    [{ MODEL_SERVICE_PORT: 'http' }, 'MODEL_SERVICE_PORT must be a number'],
    [{ MODEL_SERVICE_WORKER_COUNT: '0' }, 'MODEL_SERVICE_WORKER_COUNT must be greater than or equal to 1'],
    [{ SPEECH_MODEL_DIRECTORY: import.meta.dirname }, 'SPEECH_MODEL_DIRECTORY must be an unpacked Vosk model'],
    [{ LOG_LEVEL: 'verbose' }, 'LOG_LEVEL must be one of'],
  ])('rejects %o', (variables, expectedMessage) => {
    expect(() => parseConfig({ MODEL_SERVICE_TOKEN: TOKEN, ...variables })).toThrow(expectedMessage);
  });
});
