import { findBrands } from '../../category/brands';
import { findCurrencies } from '../../readers/currencies';
import { END_OF_LEAP_YEAR, findDates } from '../../readers/dates';
import { countLetters, maskSpans, type TextSpan } from '../../readers/text-span';
import { findPhrases, findPrefixes, getTitleDirection, readTitle } from '../vocabulary';

export type SummaryLabel = 'opening' | 'closing' | 'total';

type RowValues = { hasDate?: boolean; hasAmount?: boolean; hasBalance?: boolean };

const SUMMARY_LABELS: SummaryLabel[] = ['opening', 'closing', 'total'];
/** Room for words such as "as of" or "statement" beside the label of a dated row. */
const MAX_OTHER_LETTER_COUNTS: Record<SummaryLabel, number> = { opening: 9, closing: 9, total: 2 };

/** True when `text` says nothing besides the `labelSpans`, a date and a currency, or is a total of one direction. */
function isOnlyLabel(text: string, labelSpans: TextSpan[], label: SummaryLabel, canBeMerchant: boolean): boolean {
  const dates = findDates(text, { latestYearlessDate: END_OF_LEAP_YEAR });
  const otherText = maskSpans(text, [...labelSpans, ...findCurrencies(text), ...dates]);
  if (
    label === 'total' &&
    labelSpans[0]?.start === 0 &&
    !text.includes('\n') &&
    getTitleDirection(readTitle(otherText))
  ) {
    return true;
  }
  const isBrand =
    canBeMerchant && findBrands(text).some(({ start, end }) => start === 0 && end >= (labelSpans[0]?.end ?? 0));
  return !isBrand && countLetters(otherText) <= MAX_OTHER_LETTER_COUNTS[label];
}

/**
 * Returns the kind of balance or total that a row's `text` announces, or null for a transaction. A row with the values
 * of a transaction must consist of the label, because "Total" and "New Balance" are also merchants.
 */
export function findSummaryLabel(
  text: string,
  { hasDate = false, hasAmount, hasBalance }: RowValues = {},
): SummaryLabel | null {
  const matches = findPhrases(text).filter(({ labels }) => SUMMARY_LABELS.some((label) => labels.includes(label)));
  const label = SUMMARY_LABELS.find((candidate) => matches.some(({ labels }) => labels.includes(candidate)));
  if (!label) {
    return null;
  }
  if (hasAmount && (hasDate || (hasBalance && label === 'total'))) {
    return isOnlyLabel(text, matches, label, hasDate) ? label : null;
  }
  // "Card payment Total Fitness" is a transaction also under a date that is printed once a day.
  const startsWithPayment = findPrefixes(text)[0]?.start === 0 && countLetters(text.slice(matches.at(-1)?.end)) > 0;
  return label === 'total' && startsWithPayment ? null : label;
}
