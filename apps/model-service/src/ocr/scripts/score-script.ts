import { sum } from 'es-toolkit';

import { listKeywordEntries } from '../../lexicon/keyword-list';
import { createKeywordMatcher } from '../../lexicon/keyword-matcher';
import { RECEIPT_LEXICONS } from '../../lexicon/receipt';
import type { TextRegion } from '../text-region';
import { type Script, SCRIPTS } from './scripts';
import type { TokenReader } from './tesseract-tokens';
import type { Token } from './token';

const KEYWORD_SCORE = 0.06;
/** In letters, or in the parts of Korean syllables. A shorter keyword often occurs by chance. */
const MIN_KEYWORD_LENGTH = 3;

const matchKeywords = createKeywordMatcher(
  SCRIPTS.flatMap((script) =>
    script.locales
      .flatMap((locale) => listKeywordEntries(RECEIPT_LEXICONS[locale] ?? {}))
      .map(([keyword]) => [keyword, script] as const),
  ),
  { toleratesOcrErrors: true },
);

/** The score is the share of the regions' width that is confidently read as words, plus a bonus for each keyword. */
export async function scoreScript(readTokens: TokenReader, script: Script, regions: TextRegion[]): Promise<number> {
  const lines = await Promise.all(
    regions.map(async (region) => ({ width: region.width, tokens: await readTokens(region, script.language) })),
  );
  const readWidth = sum(lines.map(({ width, tokens }) => width * measureReadShare(tokens, script)));
  const readShare = readWidth / sum(lines.map(({ width }) => width));
  const keywords = new Set(lines.flatMap(({ tokens }) => findKeywords(tokens, script)));
  return (script.weight ?? 1) * readShare + KEYWORD_SCORE * keywords.size;
}

function measureReadShare(tokens: Token[], script: Script): number {
  const words = tokens.filter(({ text }) => countLetters(text, script) >= (script.isUnspaced ? 1 : 2));
  // A wrong script often reaches a confidence of 0.6 and seldom 0.9; the fourth power separates the two.
  return sum(words.map(({ left, right, confidence }) => (right - left) * confidence ** 4));
}

function findKeywords(tokens: Token[], script: Script): string[] {
  const text = tokens.map((token) => token.text).join(' ');
  return matchKeywords(text)
    .filter(({ labels }) => labels.includes(script))
    .map(({ start, end }) => text.slice(start, end))
    .filter((keyword) => countLetters(keyword, script) > 0 && keyword.normalize('NFD').length >= MIN_KEYWORD_LENGTH);
}

function countLetters(text: string, { letterPattern }: Script): number {
  return text.match(letterPattern)?.length ?? 0;
}
