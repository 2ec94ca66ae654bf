import { describe, expect, it, vi } from 'vitest';

import { runDetectorInStrips } from './run-in-strips';

const IMAGE = { width: 640, height: 1984, pixels: new Uint8Array(640 * 1984).map((_, index) => index % 251) };

function createIdentityDetector() {
  return { runInference: vi.fn(async ({ pixels }) => new Float32Array(pixels)) };
}

describe('runDetectorInStrips', () => {
  it('divides a large image into overlapping strips', async () => {
    const detector = createIdentityDetector();

    await runDetectorInStrips(detector, IMAGE);

    expect(detector.runInference.mock.calls.map(([{ height }]) => height)).toEqual([704, 736, 672]);
  });

  it('returns each output at the index of its pixel', async () => {
    const output = await runDetectorInStrips(createIdentityDetector(), IMAGE);

    expect(output.findIndex((value, index) => value !== IMAGE.pixels[index])).toBe(-1);
  });
});
