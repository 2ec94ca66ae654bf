import { describe, expect, it } from 'vitest';

import { buildWav } from '../../test/speech-fixtures';
import { decodeAudio } from './decode-audio';

function createTone(amplitude) {
  return (time) => amplitude * Math.sin(2 * Math.PI * 440 * time);
}

describe('decodeAudio', () => {
  it.each([
    { sampleRate: 8000, channelCount: 1 },
    { sampleRate: 44_100, channelCount: 2 },
  ])('converts one second of %o to 16,000 samples', async (format) => {
    const samples = await decodeAudio(buildWav({ ...format, getSample: createTone(0.5) }));

    expect(samples.length).toBeCloseTo(16_000, -1);
  });

  it('amplifies a quiet recording', async () => {
    expect(Math.max(...(await decodeAudio(buildWav({ getSample: createTone(0.02) }))))).toBeCloseTo(0.5);
  });

  it('does not amplify the noise floor', async () => {
    expect(Math.max(...(await decodeAudio(buildWav({ getSample: createTone(0.0005) }))))).toBe(0);
  });

  it('accepts 62 seconds', async () => {
    expect((await decodeAudio(buildWav({ seconds: 62 }))).length).toBe(992_000);
  });

  it('rejects 63 seconds', async () => {
    await expect(decodeAudio(buildWav({ seconds: 63 }))).rejects.toMatchObject({
      code: 'limit_exceeded',
      message: 'A recording can be up to 60 seconds long',
    });
  });

  it.each([
    ['no bytes', Buffer.alloc(0)],
    ['text', Buffer.from('not a recording')],
    ['a truncated header', buildWav().subarray(0, 20)],
  ])('rejects %s', async (_description, bytes) => {
    await expect(decodeAudio(bytes)).rejects.toMatchObject({ code: 'transcription_failed' });
  });
});
