import { countLetters, maskSpans } from '../../readers/text-span';
import type { Direction, TextCells } from '../statement-document';
import { findPhrases, findTitleWords, getTitleDirection, hasLabel, readTitle } from '../vocabulary';

/** The rows under one heading. `payments` are money out on a bank account and money in on a card account. */
export type Section = { kind: Direction | 'payments' | 'mixed' | 'ignored' };

const MAX_HEADING_LENGTH = 60;
/** Keywords make up at least this share of a heading's letters, unlike those of a sentence that mentions a deposit. */
const MIN_KEYWORD_SHARE = 0.3;

/** Returns the section that a line such as "Deposits and other credits" starts, or null when it is no heading. */
export function readSectionHeading([text = '']: TextCells): Section | null {
  const heading = text.replace(/\(.*\)|\bcontinued\b/gi, '');
  if (heading.length > MAX_HEADING_LENGTH) {
    return null;
  }
  const phrases = findPhrases(heading);
  if (phrases.some(({ labels, start }) => start === 0 && labels.includes('ignoredSection'))) {
    return { kind: 'ignored' };
  }
  const otherLetterCount = countLetters(maskSpans(heading, findTitleWords(heading)));
  if (
    phrases.some(({ labels }) => labels.includes('total')) ||
    /\bcredit card|\d[.,]\d/i.test(heading) ||
    otherLetterCount > (1 - MIN_KEYWORD_SHARE) * countLetters(heading)
  ) {
    return null;
  }
  const title = readTitle(heading);
  const direction = getTitleDirection(title);
  if (direction) {
    return { kind: direction };
  }
  if (hasLabel(title, 'debit', 'description')) {
    return { kind: 'mixed' };
  }
  if (hasLabel(title, 'fee')) {
    return { kind: 'out' };
  }
  return title.isExact && hasLabel(title, 'payment') ? { kind: 'payments' } : null;
}
