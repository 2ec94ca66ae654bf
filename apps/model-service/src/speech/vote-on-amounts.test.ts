import { buildExtractionContext } from '@expense-tracker/domain/test';
import { describe, expect, it } from 'vitest';

import { buildWords } from '../../test/speech-fixtures';
import { tokenizeSpeech } from './spoken-tokens';
import { haveSameAmounts, voteOnAmounts } from './vote-on-amounts';

function buildTokens(text) {
  return tokenizeSpeech(buildWords(text), buildExtractionContext());
}

function listSelectedAmounts(openText, biasedTexts) {
  return voteOnAmounts(buildTokens(openText), biasedTexts.map(buildTokens)).map(({ text }) => text);
}

describe('haveSameAmounts', () => {
  it.each([
    ['lunch ninety dollars', true],
    ['nine dollars', false],
    ['ninety euros', false],
    ['[unk]', false],
  ])('compares "ninety dollars" with "%s"', (text, expected) => {
    expect(haveSameAmounts(buildTokens('ninety dollars'), buildTokens(text))).toBe(expected);
  });
});

describe('voteOnAmounts', () => {
  it('replaces an amount that two biased decodings read otherwise', () => {
    expect(listSelectedAmounts('nine dollars', ['ninety dollars', 'ninety dollars', '[unk]'])).toEqual([
      'ninety dollars',
    ]);
  });

  it('keeps the open amount in a tie', () => {
    expect(listSelectedAmounts('nine dollars', ['ninety dollars', 'ninety dollars', 'nine dollars'])).toEqual([
      'nine dollars',
    ]);
  });

  it('prefers a well-formed amount to two numbers in a row', () => {
    const biasedTexts = Array(3).fill('eight eighty dollars');

    expect(listSelectedAmounts('is eighty dollars', biasedTexts)).toEqual(['eighty dollars']);
  });

  it('finds an amount in doubtful words', () => {
    expect(listSelectedAmounts('payday? learn?', ['eighty dollars', 'eighty dollars'])).toEqual(['eighty dollars']);
  });

  it('does not find an amount in certain words without a unanimous vote', () => {
    expect(listSelectedAmounts('for scholars', ['four dollars', 'four dollars', '[unk]'])).toEqual([]);
  });

  it('votes on each amount of a recording separately', () => {
    const biasedTexts = Array(2).fill('[unk] [unk] and sixty euros');

    expect(listSelectedAmounts('ten dollars and sixteen euros', biasedTexts)).toEqual(['sixty euros', 'ten dollars']);
  });
});
