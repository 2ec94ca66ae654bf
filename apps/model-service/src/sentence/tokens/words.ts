import type { Language } from '../../lexicon/sentence';
import { EMOJI_CATEGORIES } from '../../lexicon/sentence/emoji';
import { maskSpans, type TextSpan } from '../../readers/text-span';
import { findKnownNames } from './known-names';
import { correctSpelling } from './spelling';
import { createToken, type Token } from './token';
import { findKeywords } from './vocabulary';

const SYMBOL_ROLES: Partial<Record<string, Token['roles']>> = {
  '\n': ['punctuation', 'lineBreak'],
  '&': ['conjunction', 'nameConnector'],
  '+': ['plus'],
  '@': ['venue', 'times'],
  '×': ['times'],
};
// A full stop separates sentences unless it ends an abbreviation: "Dr.", "incl.".
const FULL_STOP = String.raw`(?<!(?<!\p{L})(?:\p{L}{1,2}|in[ck]l?|excl|zzgl|ref|bal))\.(?=\s)`;
const SYMBOL_PATTERN = new RegExp(String.raw`[\n&+@×,;!?|、。]|${FULL_STOP}`, 'giu');
// The lookbehind skips the "'s" that remains of "this morning's".
const WORD_PATTERN = /(?!(?<=['’])s\b)\p{L}[\p{L}\p{M}]*(?:['’.-]\p{L}+)*|\p{Extended_Pictographic}/gu;
const LATIN_LETTER_PATTERN = /\p{sc=Latin}/u;

export function findSpans(text: string, pattern: RegExp): TextSpan[] {
  return [...text.matchAll(pattern)].map((match) => ({ start: match.index, end: match.index + match[0].length }));
}

export function findSymbols(text: string): Token[] {
  return findSpans(text, SYMBOL_PATTERN).map((span) =>
    createToken(text, span, { roles: SYMBOL_ROLES[text.charAt(span.start)] ?? ['punctuation'] }),
  );
}

/** Extends each stem such as "grocer*" to its whole word. In a compound of two stems, the first ends at the second. */
function extendToWords(text: string, keywords: Token[]): Token[] {
  let previousEnd = 0;
  return keywords.map(({ start, end, roles, hints }, index) => {
    const span = { start, end };
    const nextStart = keywords[index + 1]?.start ?? text.length;
    const isLatin = LATIN_LETTER_PATTERN.test(text.charAt(start));
    while (isLatin && span.start > previousEnd && LATIN_LETTER_PATTERN.test(text.charAt(span.start - 1))) {
      span.start -= 1;
    }
    while (isLatin && span.end < nextStart && LATIN_LETTER_PATTERN.test(text.charAt(span.end))) {
      span.end += 1;
    }
    previousEnd = span.end;
    return createToken(text, span, { roles, hints });
  });
}

function readUnknownWord(word: string, language: Language): Partial<Token> {
  const emojiCategory = EMOJI_CATEGORIES.get(word);
  if (emojiCategory) {
    return { hints: [{ key: emojiCategory, isStrong: false }] };
  }
  const correction = correctSpelling(word, language);
  if (correction === null) {
    return {};
  }
  const [match] = [...findKeywords(correction, language), ...findKnownNames(correction, language, [])];
  return match ? { roles: match.roles, hints: match.hints, knownName: match.knownName, isMisspelled: true } : {};
}

/** Tokenizes the part of `text` in `span`. Each part is matched alone, so that no phrase crosses a number or comma. */
export function findWords(text: string, span: TextSpan, language: Language): Token[] {
  const part = text.slice(span.start, span.end);
  const keywords = extendToWords(part, findKeywords(part, language));
  const unknownWords = findSpans(maskSpans(part, keywords), WORD_PATTERN).map((wordSpan) =>
    createToken(part, wordSpan, readUnknownWord(part.slice(wordSpan.start, wordSpan.end), language)),
  );
  return [...keywords, ...unknownWords].map((token) => ({
    ...token,
    start: span.start + token.start,
    end: span.start + token.end,
  }));
}
