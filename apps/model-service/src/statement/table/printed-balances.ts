import type { PhraseLabel } from '../../lexicon/statement/statement-lexicon';
import { findAmounts } from '../../readers/amounts';
import { END_OF_LEAP_YEAR, findDates } from '../../readers/dates';
import { maskSpans } from '../../readers/text-span';
import { readAmountCell } from '../formats/amount-cell';
import { isDateCell } from '../formats/date-cell';
import type { TextCells } from '../statement-document';
import { findPhrases, hasLabel, readTitle } from '../vocabulary';

/**
 * `unspecified` is a balance with only a date, "Balance on 1 May", which can be the opening or the closing one.
 * `qualified` is another kind, such as "Available balance", which may equal the closing balance but opens no period.
 */
export type PrintedBalance = { kind: 'opening' | 'closing' | 'unspecified' | 'qualified'; cell: string };

const MAX_LABEL_LENGTH = 120;

/** Returns the first amount of `text` with its sign and marker: "-$5.00" from "on 1 May: -$5.00". */
function findAmountText(text: string): string | undefined {
  const undatedText = maskSpans(text, findDates(text, { latestYearlessDate: END_OF_LEAP_YEAR }));
  const amount = findAmounts(undatedText).find(({ start, end }) => /\D/.test(undatedText.slice(start, end)));
  if (!amount) {
    return undefined;
  }
  const [marker = ''] = /^ ?(?:CR|DR|[CDSH])\b/i.exec(undatedText.slice(amount.end)) ?? [];
  return (amount.isNegative ? '-' : '') + undatedText.slice(amount.start, amount.end) + marker;
}

function readBalanceKind(phrase: string, labels: PhraseLabel[]): PrintedBalance['kind'] | undefined {
  const kind = (['opening', 'closing'] as const).find((label) => labels.includes(label));
  if (kind || !labels.includes('total')) {
    return kind;
  }
  const title = readTitle(phrase);
  if (!hasLabel(title, 'balance')) {
    return undefined;
  }
  return title.isExact ? 'unspecified' : 'qualified';
}

/** Finds the balances in a line. Each amount follows its label, in the same cell or a later one. */
export function findPrintedBalances(cells: TextCells): PrintedBalance[] {
  return cells.flatMap((text, index) =>
    (text.length <= MAX_LABEL_LENGTH ? findPhrases(text) : []).flatMap(({ labels, start, end }): PrintedBalance[] => {
      const kind = readBalanceKind(text.slice(start, end), labels);
      if (!kind) {
        return [];
      }
      const cell =
        findAmountText(text.slice(end)) ??
        cells.slice(index + 1).find((other) => readAmountCell(other) && !isDateCell(other));
      return cell === undefined ? [] : [{ kind, cell }];
    }),
  );
}
