// Both scores estimate how likely a token is right, on one scale from 0 to 1.
import type { Script } from './scripts';
import type { Token } from './token';

const LATIN_WORD_PATTERN = /^(?:[A-Z]{2,}|[A-Za-z][a-z]{2,}(?:[A-Z][a-z]{2,})*)$/;
/** Latin letters without a Cyrillic or Greek homoglyph. */
const DISTINCTLY_LATIN_PATTERN = /[DFGLQRSUVdfghijlmqstvwz]/;
const FORMATTED_NUMBER_PATTERN = /\d[.,:/-]\d/;
const DATE_UNIT_PATTERN = /[年月日時分]/;
const NUMBER_OR_SYMBOL_PATTERN = /^(?:\d{2,}|[^\p{L}\d])$/u;
const SINGLE_DIGIT_WEIGHT = 0.65;
const IMPLAUSIBLE_WORD_WEIGHT = 0.45;

const SCRIPT_WORD_SCORE = { base: 0.3, confidenceWeight: 0.6 };
const OTHER_TESSERACT_TOKEN_WEIGHT = 0.4;

export function scorePaddleToken({ text, confidence }: Token, { language, homoglyphFamily }: Script): number {
  if (FORMATTED_NUMBER_PATTERN.test(text) || (language === 'jpn' && DATE_UNIT_PATTERN.test(text))) {
    return confidence;
  }
  // PaddleOCR returns the simplified Chinese form of a kanji, and a similar Chinese character for other scripts.
  if (/\p{sc=Han}/u.test(text)) {
    return 0;
  }
  const isLatinWord = LATIN_WORD_PATTERN.test(text) && (!homoglyphFamily || DISTINCTLY_LATIN_PATTERN.test(text));
  // For letters outside its alphabet, PaddleOCR invents characters with a confidence of up to about 0.8.
  const score = confidence ** 4;
  if (isLatinWord || NUMBER_OR_SYMBOL_PATTERN.test(text)) {
    return score;
  }
  return score * (/\d/.test(text) ? SINGLE_DIGIT_WEIGHT : IMPLAUSIBLE_WORD_WEIGHT);
}

export function scoreTesseractToken(token: Token, { weight = 1 }: Script): number {
  return isScriptWord(token)
    ? SCRIPT_WORD_SCORE.base + SCRIPT_WORD_SCORE.confidenceWeight * Math.min(1, weight * token.confidence)
    : OTHER_TESSERACT_TOKEN_WEIGHT * token.confidence;
}

export function isScriptWord({ text }: Token): boolean {
  return /^(?![A-Za-z])[\p{L}\p{M}]/u.test(text);
}
