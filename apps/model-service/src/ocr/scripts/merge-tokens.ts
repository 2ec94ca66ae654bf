import { calculatePitch, type Glyph, type Recognition } from '../recognition/recognition';
import { isScriptWord, scorePaddleToken, scoreTesseractToken } from './score-tokens';
import type { Script } from './scripts';
import { splitIntoTokens, type Token } from './token';

/** `score` estimates how likely the token is right, on one scale for both engines. */
type ScoredToken = Token & { engine: 'paddle' | 'tesseract'; score: number };

const MIN_SCORE = 0.2;
const MAX_OVERLAP_SHARE = 0.4;
// In multiples of the region's height.
const MIN_SPACE_WIDTH = 0.4;
const MAX_LATIN_WIDTH = 0.5;
const HAN_WIDTH = 0.6;

/** Combines PaddleOCR's numbers and Latin words with Tesseract's words in `script`, by their positions. */
export function mergeTokens(recognition: Recognition, tesseractTokens: Token[], script: Script): Recognition {
  if (!tesseractTokens.some(isScriptWord)) {
    return recognition;
  }
  const { region } = recognition;
  const minSpaceWidth = (MIN_SPACE_WIDTH * region.height) / region.width;
  const candidates = [
    ...splitPaddleTokens(recognition).map((token): ScoredToken => ({
      ...token,
      engine: 'paddle',
      score: scorePaddleToken(token, script),
    })),
    ...repairExtents(script.isRightToLeft ? tesseractTokens.toReversed() : tesseractTokens).map(
      (token): ScoredToken => ({ ...token, engine: 'tesseract', score: scoreTesseractToken(token, script) }),
    ),
  ];
  const accepted: ScoredToken[] = [];
  for (const candidate of candidates.sort((first, second) => second.score - first.score)) {
    if (
      candidate.score >= MIN_SCORE &&
      !accepted.some((token) => coverSameCharacters(token, candidate, minSpaceWidth))
    ) {
      accepted.push(candidate);
    }
  }
  return { region, glyphs: joinTokens(sortInLogicalOrder(accepted, script), minSpaceWidth, script) };
}

function splitPaddleTokens({ region, glyphs }: Recognition): Token[] {
  const heightShare = region.height / region.width;
  const latinWidth = Math.min(calculatePitch(glyphs) || 1, MAX_LATIN_WIDTH * heightShare);
  return splitIntoTokens(
    glyphs.map(({ text, position, confidence }) => {
      const width = /\p{sc=Han}/u.test(text) ? HAN_WIDTH * heightShare : latinWidth;
      return { text, left: position - width / 2, right: position + width / 2, confidence };
    }),
  );
}

/** Tesseract's order of characters is exact, but their boxes often overlap or are out of order. */
function repairExtents(leftToRight: Token[]): Token[] {
  const lefts = leftToRight.map(({ left }) => left).sort((first, second) => first - second);
  const rights = leftToRight.map(({ right }) => right).sort((first, second) => first - second);
  return leftToRight.map((token, index) => {
    const [left = 0, right = 0] = [lefts[index], rights[index]];
    const leftOverlap = Math.max(0, (rights[index - 1] ?? left) - left);
    const rightOverlap = Math.max(0, right - (lefts[index + 1] ?? right));
    return { ...token, left: left + leftOverlap / 2, right: right - rightOverlap / 2 };
  });
}

/** Whether two tokens are the engines' readings of the same characters. */
function coverSameCharacters(first: ScoredToken, second: ScoredToken, tolerance: number): boolean {
  const isSimilar = first.text === second.text || (/\d/.test(first.text) && /\d/.test(second.text));
  const narrowerWidth = Math.min(first.right - first.left, second.right - second.left);
  return (
    first.engine !== second.engine &&
    measureGap(first, second) < (isSimilar ? tolerance : -MAX_OVERLAP_SHARE * narrowerWidth)
  );
}

/** Negative for tokens that overlap. */
function measureGap(first: Token, second: Token): number {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

/** In a right-to-left line, each run of Latin words still reads from left to right. */
function sortInLogicalOrder(tokens: ScoredToken[], { isRightToLeft, letterPattern }: Script): ScoredToken[] {
  const leftToRight = tokens.toSorted((first, second) => first.left + first.right - second.left - second.right);
  if (!isRightToLeft || !tokens.some(({ text }) => text.match(letterPattern))) {
    return leftToRight;
  }
  const runs: ScoredToken[][] = [];
  for (const token of leftToRight) {
    const run = runs.at(-1);
    if (run && /[A-Za-z]/.test(run[0]?.text ?? '') && !token.text.match(letterPattern)) {
      run.push(token);
    } else {
      runs.push([token]);
    }
  }
  return runs.reverse().flat();
}

function joinTokens(tokens: ScoredToken[], minSpaceWidth: number, script: Script): Glyph[] {
  return tokens.flatMap((token, index) => {
    const previous = tokens[index - 1];
    const isTesseract = token.engine === 'tesseract';
    const position = (token.left + token.right) / 2;
    // Tesseract's word confidence is that of the worst character, so a right word often has less than 0.5.
    const glyph = {
      text: token.text,
      position,
      confidence: isTesseract ? 0.4 + 0.6 * token.confidence : token.confidence,
    };
    const startsWord = token.startsWord && !(isTesseract && script.isUnspaced);
    // A narrow kana leaves a gap in its square cell.
    const minGap = script.language === 'jpn' ? 2 * minSpaceWidth : minSpaceWidth;
    const followsSpace = previous && (startsWord || measureGap(previous, token) > minGap);
    return followsSpace ? [{ text: ' ', position, confidence: 1 }, glyph] : [glyph];
  });
}
