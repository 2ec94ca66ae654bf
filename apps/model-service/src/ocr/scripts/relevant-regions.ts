// Tesseract takes several times as long as PaddleOCR for a line, so it reads only the regions that can add something.
import { getText, isReliable, type Recognition } from '../recognition/recognition';
import { rotatePoint, type TextRegion } from '../text-region';
import { hasHomoglyphWord, measureUnreadWidth } from './page-evidence';

/** A shorter region is one character, and a longer one is often a dashed rule. */
const [MIN_TEXT_ELONGATION, MAX_TEXT_ELONGATION] = [1.5, 14];
const MIN_UNREAD_WIDTH = 0.5;
const MIN_RELIABLE_LETTER_SHARE = 0.6;
const AMOUNT_PATTERN = /\d[.,]\d{2,3}(?![\d.,])/;

const HEADER_REGION_COUNT = 30;
const FOOTER_REGION_COUNT = 70;

/** Returns the regions to read in the page's script. On a very long receipt, it skips the middle of the item list. */
export function selectRegionsForScript(recognitions: Recognition[]): Recognition[] {
  const candidates = recognitions.filter(canContainWords);
  return candidates.filter(
    (_, index) => index < HEADER_REGION_COUNT || index >= candidates.length - FOOTER_REGION_COUNT,
  );
}

/** False for a region that PaddleOCR has read completely, and that holds only numbers and punctuation. */
function canContainWords(recognition: Recognition): boolean {
  const { glyphs } = recognition;
  return !/^\P{L}+$/u.test(getText(glyphs)) || !glyphs.every(isReliable) || measureUnreadWidth(recognition) > 0;
}

export function isPoorlyReadText(recognition: Recognition): boolean {
  const { region, glyphs } = recognition;
  const elongation = region.width / region.height;
  const letters = glyphs.filter(({ text }) => /\p{L}/u.test(text));
  const hasUnreliableLetters = letters.filter(isReliable).length < MIN_RELIABLE_LETTER_SHARE * letters.length;
  return (
    elongation >= MIN_TEXT_ELONGATION &&
    elongation <= MAX_TEXT_ELONGATION &&
    (hasUnreliableLetters || hasHomoglyphWord(recognition) || measureUnreadWidth(recognition) >= MIN_UNREAD_WIDTH)
  );
}

/** Returns the poorly read regions that share a row with an amount. */
export function findLabels(recognitions: Recognition[]): Recognition[] {
  const amounts = recognitions.filter(({ glyphs }) => AMOUNT_PATTERN.test(getText(glyphs)));
  return recognitions.filter(
    (recognition) =>
      isPoorlyReadText(recognition) && amounts.some(({ region }) => isSameRow(recognition.region, region)),
  );
}

function isSameRow(first: TextRegion, second: TextRegion): boolean {
  const offset = rotatePoint(
    { x: second.center.x - first.center.x, y: second.center.y - first.center.y },
    -first.angle,
  );
  return Math.abs(offset.y) < first.height / 2;
}
