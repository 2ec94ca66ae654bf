import { calculateMean } from '../statistics';

/** `left` and `right` are fractions of the region's width, and `confidence` is from 0 to 1. */
type Character = { text: string; left: number; right: number; confidence: number };

/** A number, a run of letters or one other character: the unit in which the results of two engines are compared. */
export type Token = Character & { startsWord: boolean };

const NUMBER = String.raw`\d+(?:[.,:/-]\d+)*`;
const LATIN_LETTERS = '[A-Za-z]+';
const HAN_CHARACTER = String.raw`\p{sc=Han}`;
const OTHER_LETTERS = String.raw`(?:(?![A-Za-z]|${HAN_CHARACTER})[\p{L}\p{M}])+`;
const SYMBOL = String.raw`[^\s\p{Bidi_Control}]`;
// Splits "합계:9,000원" into "합계", ":", "9,000" and "원".
const TOKEN_PATTERN = new RegExp(String.raw`${NUMBER}|${LATIN_LETTERS}|${OTHER_LETTERS}|${SYMBOL}`, 'gu');

export function splitIntoTokens(characters: Character[]): Token[] {
  const text = characters.map((character) => character.text).join('');
  const charactersByOffset = characters.flatMap((character) => Array<Character>(character.text.length).fill(character));
  return Array.from(text.matchAll(TOKEN_PATTERN), ({ 0: tokenText, index }) => {
    const members = charactersByOffset.slice(index, index + tokenText.length);
    return {
      text: tokenText,
      left: Math.min(...members.map(({ left }) => left)),
      right: Math.max(...members.map(({ right }) => right)),
      confidence: calculateMean(members.map(({ confidence }) => confidence)),
      startsWord: index === 0 || text[index - 1] === ' ',
    };
  });
}
