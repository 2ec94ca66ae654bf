import { findBrands } from '../../category/brands';
import { findCurrencies } from '../../readers/currencies';
import { findDates } from '../../readers/dates';
import { countLetters, maskSpans } from '../../readers/text-span';
import { END_OF_LEAP_YEAR } from '../formats/date-cell';
import { findPhrases, findPrefixes, getTitleDirection, readTitle } from '../vocabulary';

export type SummaryLabel = 'opening' | 'closing' | 'total';

const SUMMARY_LABELS: SummaryLabel[] = ['opening', 'closing', 'total'];
/** Room for words such as "as of" or "statement" beside the label of a dated row. */
const MAX_OTHER_LETTER_COUNT = 9;

/**
 * Returns the kind of balance or total that `text` announces, or null for a transaction. A row that `isComplete`, with a
 * date and an amount, must consist of the label, because "Total" and "New Balance" are also merchants.
 */
export function findSummaryLabel(text: string, isComplete: boolean): SummaryLabel | null {
  const matches = findPhrases(text).filter(({ labels }) => SUMMARY_LABELS.some((label) => labels.includes(label)));
  const label = SUMMARY_LABELS.find((candidate) => matches.some(({ labels }) => labels.includes(candidate)));
  if (!label) {
    return null;
  }
  if (!isComplete) {
    // "Card payment Total Fitness" is a transaction also under a date that is printed once a day.
    const startsWithPayment = findPrefixes(text)[0]?.start === 0 && countLetters(text.slice(matches.at(-1)?.end)) > 0;
    return label === 'total' && startsWithPayment ? null : label;
  }
  const otherText = maskSpans(text, [
    ...matches,
    ...findCurrencies(text),
    ...findDates(text, { latestYearlessDate: END_OF_LEAP_YEAR }),
  ]);
  if (label === 'total' && matches[0]?.start === 0 && !text.includes('\n') && getTitleDirection(readTitle(otherText))) {
    return label;
  }
  const isWholeText = countLetters(otherText) <= (label === 'total' ? 'am'.length : MAX_OTHER_LETTER_COUNT);
  const isBrand = findBrands(text).some(({ start, end }) => start === 0 && end >= (matches[0]?.end ?? 0));
  return isWholeText && !isBrand ? label : null;
}
