import { describe, expect, it } from 'vitest';

import { getText } from './recognition';
import { recognizeText } from './recognize-text';

const REGION = { center: { x: 100, y: 20 }, width: 100, height: 25, angle: 0, curvature: 0 };

/** `results` maps the height of a crop to its `[text, confidence]`. */
function createFakeReader(results) {
  return async (region, { height }) => {
    const [line, confidence] = results[height];
    return { region, glyphs: [...line].map((text, index) => ({ text, position: index / line.length, confidence })) };
  };
}

describe('recognizeText', () => {
  it.each([
    ['accepts a confident first result', { 32: ['18.95', 0.99] }],
    ['reads a doubtful number again at a higher resolution', { 32: ['1895', 0.7], 48: ['18.95', 0.95] }],
    ['keeps the first result when the second loses characters', { 32: ['18.95', 0.75], 48: ['1', 0.95] }],
  ])('%s', async (_description, results) => {
    const [{ glyphs }] = await recognizeText(createFakeReader(results), [REGION]);

    expect(getText(glyphs)).toBe('18.95');
  });

  it('rejects a page with too much text before reading it', async () => {
    const recognition = recognizeText(createFakeReader({}), Array(1501).fill(REGION));

    await expect(recognition).rejects.toMatchObject({ code: 'limit_exceeded' });
  });
});
