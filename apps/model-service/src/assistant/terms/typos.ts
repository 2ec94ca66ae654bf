import type { AssistantContext } from '@expense-tracker/domain';
import { distance } from 'fastest-levenshtein';

import { CATEGORY_SYNONYMS } from '../../lexicon/assistant/category-synonyms';
import { listKeywordEntries, splitKeywords } from '../../lexicon/keyword-list';
import { isKeyboardError } from '../../sentence/tokens/spelling';
import { MONTH_NAMES } from '../periods/period-words';
import { isProductWord } from './names';
import { normalizeQuestion } from './normalize-question';

// A short word has many neighbours that are real words, so only swapped or doubled letters are corrected in it.
const MIN_LENGTH_FOR_ONE_EDIT = 7;

const ABBREVIATIONS = new Map(
  Object.entries({
    spnd: 'spend',
    mnth: 'month',
    mth: 'month',
    mo: 'month',
    mos: 'months',
    wk: 'week',
    wks: 'weeks',
    yr: 'year',
    yrs: 'years',
    qtr: 'quarter',
    txn: 'transaction',
    txns: 'transactions',
  }),
);

const CORRECTED_WORDS = [
  ...splitKeywords(`how, much, many, what, did, the, this, last, spend, spent, spending, expense, expenses, transaction,
    transactions, purchase, purchases, income, earn, earned, receive, received, total, average, biggest, largest, budget,
    compare, category, categories, merchant, merchants, current, savings, recently, today, yesterday, week, month,
    months, quarter, year`),
  ...MONTH_NAMES,
  ...listKeywordEntries(CATEGORY_SYNONYMS).map(([phrase]) => phrase),
];

function isTypo(typed: string, word: string): boolean {
  if (!word.startsWith(typed.charAt(0)) || Math.abs(typed.length - word.length) > 1) {
    return false;
  }
  return isKeyboardError(typed, word) || (word.length >= MIN_LENGTH_FOR_ONE_EDIT && distance(typed, word) === 1);
}

/** Returns the question word or the name that the unknown word `typed` misspells, or else `typed`. */
export function correctTypo(typed: string, { categories, tags, merchants }: AssistantContext): string {
  const expansion = ABBREVIATIONS.get(typed);
  if (expansion) {
    return expansion;
  }
  if (/\d/.test(typed) || isProductWord(typed) || merchants.some(({ key }) => key.includes(typed))) {
    return typed;
  }
  const names = [...categories, ...tags].map(({ name }) => normalizeQuestion(name));
  return (
    [...CORRECTED_WORDS, ...names, ...merchants.map(({ key }) => key)].find((word) => isTypo(typed, word)) ?? typed
  );
}
