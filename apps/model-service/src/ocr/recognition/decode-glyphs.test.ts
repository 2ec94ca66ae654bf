import { describe, expect, it } from 'vitest';

import { decodeGlyphs } from './decode-glyphs';
import { getText } from './recognition';

const SPECIAL_STEPS = {
  _: [{ text: '', probability: 1 }],
  '~': [
    { text: '', probability: 0.9 },
    { text: ' ', probability: 0.1 },
  ],
};

/** Each character of `notation` is a time step: "_" is a blank, and "~" a blank with a space as second candidate. */
function decodeText(notation) {
  return getText(decodeGlyphs([...notation].map((text) => SPECIAL_STEPS[text] ?? [{ text, probability: 1 }])));
}

describe('decodeGlyphs', () => {
  it.each([
    ['collapses a character that spans two steps', 'TTa_x_', 'Tax'],
    ['keeps equal characters that a blank separates', '1_0_0_', '100'],
    ['converts full-width characters', '１_２_￥_', '12¥'],
    ['inserts an improbable space into a wide gap', 'T_o_~_p_a_y_', 'To pay'],
    ['ignores an improbable space at the normal pitch', 'T_o~t_a_l_', 'Total'],
    ['separates the numbers around an unread symbol', '4_,_4_2_______1_1_', '4,42 11'],
    ['ignores a space after a decimal separator', '2_0_, 7_6_', '20,76'],
  ])('%s', (_description, notation, expectedText) => {
    expect(decodeText(notation)).toBe(expectedText);
  });
});
