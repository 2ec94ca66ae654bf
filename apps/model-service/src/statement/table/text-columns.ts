import { maxBy, sortBy, sumBy, uniq } from 'es-toolkit';

import type { TitleLabel } from '../../lexicon/statement/statement-lexicon';
import { countLetters } from '../../readers/text-span';
import { hasLabel } from '../vocabulary';
import { type Column, sortByRank } from './column-profile';

export type TextRole = 'merchant' | 'payer' | 'description' | 'note' | 'type' | 'status' | 'category' | 'tags';

/** Titles that can stand above descriptions: "Memo", "Reference", "Expense". */
const DESCRIPTION_LIKE_LABELS: TitleLabel[] = ['note', 'merchant', 'identifier', 'debit', 'payment'];

/** `excludedLabels` rule out a title of several words: "Account name" is no merchant. */
function findByLabel(columns: Column[], label: TitleLabel, ...excludedLabels: TitleLabel[]): Column[] {
  return sortByRank(columns).filter(
    ({ title }) => hasLabel(title, label) && (title.isExact || !hasLabel(title, ...excludedLabels)),
  );
}

function findDescriptions(columns: Column[]): Column[] {
  const described = findByLabel(columns, 'description', 'status', 'category', 'account').filter(
    ({ title, sample }) => !hasLabel(title, 'identifier', 'date') || sample.some((cell) => /\p{L} \p{L}/u.test(cell)),
  );
  // A title such as the German "Buchungstext" names the description in one bank and the kind of payment in another.
  const specific = described.filter(({ title }) => !hasLabel(title, 'type'));
  return sortBy(specific.length > 0 ? specific : described, [
    ({ title }) => Number(hasLabel(title, 'secondary')),
    'index',
  ]);
}

/** Returns the column with the most varied words among those that have no other role. */
function findUntitledDescription(columns: Column[]): Column[] {
  const candidates = columns.filter(({ title }) =>
    [...title.labels].every((label) => DESCRIPTION_LIKE_LABELS.includes(label)),
  );
  const countWordLetters = ({ sample }: Column): number =>
    sumBy(uniq(sample), (cell) => countLetters(cell.replace(/\w+/g, (word) => (/\d/.test(word) ? '' : word))));
  const column = maxBy(candidates, countWordLetters);
  return column && !hasLabel(column.title, 'note') ? [column] : [];
}

export function selectTextColumns(columns: Column[]): Record<TextRole, Column[]> {
  const description = findDescriptions(columns);
  // Beside a description, a title such as "Member name" is more likely the user's name than a merchant's.
  const merchant = findByLabel(columns, 'merchant', 'identifier', 'account', 'category', 'type', 'description').filter(
    ({ title }) => title.isExact || description.length === 0,
  );
  const isDescribed = [...merchant, ...description].some(({ content }) => content === 'text');
  return {
    merchant,
    payer: findByLabel(columns, 'payer').filter(({ title }) => title.isExact),
    description: isDescribed ? description : findUntitledDescription(columns),
    note: findByLabel(columns, 'note', 'description'),
    type: findByLabel(columns, 'type', 'account', 'description'),
    status: findByLabel(columns, 'status', 'account'),
    category: findByLabel(columns, 'category', 'identifier').slice(0, 1),
    tags: findByLabel(columns, 'tags', 'note').slice(0, 1),
  };
}
