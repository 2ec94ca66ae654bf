import { DEFAULT_CATEGORIES } from '@expense-tracker/domain';
import { maxBy, sumBy } from 'es-toolkit';

import { findBrands } from '../../category/brands';
import { scoreCategories } from '../../category/score-categories';
import { countMatches } from '../majority';
import type { Direction } from '../statement-document';
import { getRowText } from '../table/row-fields';
import type { ParsedRow } from './entry';

const SAMPLE_SIZE = 300;

// Evidence that a minus means money in. It must outweigh `prior`, because most accounts use it for money out.
const WEIGHTS = {
  prior: 2.5,
  cardStatement: 3,
  mostlyUnsigned: 1.5,
  mostlyNegative: -3,
  runningBalance: -4,
  descriptions: 4,
  labels: 8,
};

/** Returns the direction that a row's words suggest. */
function suggestDirection({ phrases, fields }: ParsedRow): Direction | null {
  if (phrases.has('income') || phrases.has('refund') || phrases.has('repaymentReceived')) {
    return 'in';
  }
  if (phrases.has('purchase') || phrases.has('fee') || phrases.has('cashWithdrawal')) {
    return 'out';
  }
  const text = `${getRowText(fields)} ${fields.category}`;
  const [categoryKey] = maxBy([...scoreCategories(text, findBrands(text), '')], ([, score]) => score) ?? [];
  const category = DEFAULT_CATEGORIES.find(({ key }) => key === categoryKey);
  if (!category) {
    return null;
  }
  return category.kind === 'income' ? 'in' : 'out';
}

function getLabelledDirection({ labelledDirection, section, phrases }: ParsedRow): Direction | null {
  const sectionDirection = section.kind === 'in' || section.kind === 'out' ? section.kind : null;
  return labelledDirection ?? (phrases.has('repaymentReceived') ? 'in' : sectionDirection);
}

/** From -1, when every row with a known direction has a minus for money out, to 1, when it has one for money in. */
function measureInversion(rows: ParsedRow[], getDirection: (row: ParsedRow) => Direction | null): number {
  const votes = rows.flatMap((row) => {
    const direction = getDirection(row);
    return direction ? [(direction === 'in') === (row.sign === '-')] : [];
  });
  return sumBy(votes, (isInverted) => (isInverted ? 1 : -1)) / (votes.length + 1);
}

/** True when a minus means money in, as on most card statements and in lists of expenses. */
export function hasInvertedSigns(rows: ParsedRow[], isCardStatement: boolean): boolean {
  const negativeCount = countMatches(rows, ({ sign }) => sign === '-');
  const otherCount = rows.length - negativeCount;
  // Where both directions are labelled and neither has a minus, the labels say nothing about the minus.
  const unsignedLabels = new Set(
    rows.flatMap(({ sign, labelledDirection }) => (sign === '-' ? [] : (labelledDirection ?? []))),
  );
  const labelledRows = unsignedLabels.size > 1 ? [] : rows;
  const hasBalances = rows.some(({ balance }) => balance !== null);
  const score =
    (isCardStatement ? WEIGHTS.cardStatement : 0) +
    (hasBalances && !isCardStatement ? WEIGHTS.runningBalance : 0) +
    (otherCount >= 2 * negativeCount ? WEIGHTS.mostlyUnsigned : 0) +
    (otherCount < negativeCount ? WEIGHTS.mostlyNegative : 0) +
    WEIGHTS.descriptions * measureInversion(rows.slice(0, SAMPLE_SIZE), suggestDirection) +
    WEIGHTS.labels * measureInversion(labelledRows, getLabelledDirection);
  return score > WEIGHTS.prior;
}
