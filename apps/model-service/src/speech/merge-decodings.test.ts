import { buildExtractionContext } from '@expense-tracker/domain/test';
import { describe, expect, it } from 'vitest';

import { buildWords } from '../../test/speech-fixtures';
import { mergeDecodings } from './merge-decodings';
import { joinWords, tokenizeSpeech } from './spoken-tokens';

const CONTEXT = buildExtractionContext({ merchants: [{ name: 'Blue Kettle', categoryId: 'dining' }] });

describe('mergeDecodings', () => {
  it.each([
    ['inserts the amount', 'paid late collars today', '[unk] eight dollars _', 'paid eight dollars today'],
    ['removes every word of a replaced amount', 'thousand nine dollars', '[unk] ninety dollars', 'ninety dollars'],
    ['restores the verb of a lost amount', 'they late collars', 'paid eight dollars', 'paid eight dollars'],
    ['replaces a doubtful word', 'for glossary?', 'for groceries', 'for groceries'],
    ['keeps a reliable word', 'at walmart', 'at market', 'at walmart'],
    ['keeps a doubtful word without a replacement', 'the plumber?', 'the [unk]', 'the plumber'],
    ["restores the user's merchant", 'at blue cattle', 'at blue kettle', 'at blue kettle'],
    ['does not invent a merchant', 'at home depot', 'at blue kettle', 'at home depot'],
  ])('%s', (_behavior, openText, biasedText, expected) => {
    const openTokens = tokenizeSpeech(buildWords(openText), CONTEXT);
    const biasedTokens = tokenizeSpeech(buildWords(biasedText), CONTEXT);
    const amounts = biasedTokens.filter(({ number }) => number);

    expect(joinWords(mergeDecodings(amounts, openTokens, biasedTokens))).toBe(expected);
  });
});
