import {
  type AssistantQuery,
  isRowMetric,
  MAX_RANKING_LENGTH,
  type Metric,
  type RowMetric,
} from '@expense-tracker/domain';

import { findRank } from '../ranks';
import { hasRole, includesRole, joinTerms, type Term } from '../terms/term';
import { createUnclearTermError, UnclearQuestionError } from '../unclear-question-error';
import { type Grouping, readGrouping } from './read-grouping';

/** What a query computes, without the transactions that it applies to. */
export type QueryShape = Omit<AssistantQuery, 'filter' | 'baselineFilter'>;

const DEFAULT_ROW_COUNT = 5;

/** True for "income vs expenses" and "did I spend more than I earned". */
export function contrastsIncomeWithExpenses(terms: readonly Term[]): boolean {
  const incomeIndex = terms.findIndex((term) => hasRole(term, 'income', 'possibleIncome'));
  const expenseIndex = terms.findIndex((term) => hasRole(term, 'expense'));
  const links = terms.slice(Math.min(incomeIndex, expenseIndex), Math.max(incomeIndex, expenseIndex));
  const isLinked = includesRole(links, 'versus', 'conjunction') || includesRole(terms, 'compare');
  return incomeIndex >= 0 && expenseIndex >= 0 && isLinked;
}

function readNamedMetric(terms: readonly Term[], { averageUnit, groupBy }: Grouping): Metric | undefined {
  const hasShare = includesRole(terms, 'share');
  const candidates: [Metric, boolean][] = [
    ['budget', includesRole(terms, 'budget')],
    ['savingsRate', includesRole(terms, 'savingsRate') || (hasShare && includesRole(terms, 'net'))],
    ['taxRate', includesRole(terms, 'taxRate') || (hasShare && includesRole(terms, 'tax'))],
    // Each group of a breakdown shows its share.
    ['share', hasShare && !groupBy],
    ['tax', includesRole(terms, 'tax')],
    ['net', includesRole(terms, 'net') || contrastsIncomeWithExpenses(terms)],
    ['count', includesRole(terms, 'count')],
    ['average', includesRole(terms, 'average') && !averageUnit],
    [
      'average',
      terms.some(({ text }, index) => /^(?:per|each|every)$/.test(text) && hasRole(terms[index + 1], 'item')),
    ],
    [
      'count',
      terms.some(
        (term, index) =>
          hasRole(term, 'most', 'least', 'change') &&
          hasRole(terms[index + 1], 'items') &&
          terms[index + 1]?.text !== 'expenses',
      ),
    ],
  ];
  return candidates.find(([, isNamed]) => isNamed)?.[0];
}

function readRowMetric(terms: readonly Term[], { groupBy, averageUnit }: Grouping): RowMetric | undefined {
  // "My biggest expense category" ranks groups, while "the store of my biggest expense" ranks transactions.
  const namesOneItem = terms.some(
    (term, index) => hasRole(term, 'item') && !(groupBy && hasRole(terms[index + 1], groupBy)),
  );
  if (averageUnit || (groupBy && !namesOneItem && !includesRole(terms, 'latest'))) {
    return undefined;
  }
  const asksForSum = includesRole(terms, 'sum');
  const candidates: [RowMetric, boolean][] = [
    ['largest', includesRole(terms, 'largest', 'most')],
    ['smallest', includesRole(terms, 'smallest', 'least')],
    ['earliest', includesRole(terms, 'earliest')],
    ['latest', includesRole(terms, 'latest') || (includesRole(terms, 'when') && !asksForSum)],
    ['list', includesRole(terms, 'list') && !asksForSum && !groupBy && !includesRole(terms, 'versus', 'compare')],
  ];
  return candidates.find(([, isNamed]) => isNamed)?.[0];
}

/** Reads the 5 of "top 5". Throws for any other number that is neither an amount condition nor a date. */
function readLimit(terms: readonly Term[]): number | undefined {
  const limits = terms.flatMap((term, index) => {
    if (!term.number) {
      return [];
    }
    const { value, currencies, hasFraction } = term.number;
    const neighbours = terms.slice(Math.max(index - 1, 0), index + 2);
    const isCount = includesRole(neighbours, 'largest', 'smallest', 'latest', 'earliest', 'which', 'most');
    if (!isCount || currencies || hasFraction || value.lt(1)) {
      throw createUnclearTermError(term);
    }
    return value.toNumber();
  });
  if (limits.some((limit) => limit > MAX_RANKING_LENGTH)) {
    throw new UnclearQuestionError(`I can list at most ${MAX_RANKING_LENGTH} at a time.`);
  }
  return limits[0];
}

export function readShape(terms: readonly Term[]): QueryShape {
  const grouping = readGrouping(terms);
  const rank = findRank(terms);
  const limit = rank ?? readLimit(terms);
  const metric = readNamedMetric(terms, grouping) ?? readRowMetric(terms, grouping) ?? 'total';
  if (isRowMetric(metric)) {
    // "Which of my orders was the largest" asks for one.
    const isSingular = includesRole(terms, 'item') || /^which of .* (?:is|was) /.test(joinTerms(terms));
    const isPlural = metric === 'list' || (includesRole(terms, 'items') && !isSingular);
    return { metric, rank, limit: limit ?? (isPlural ? DEFAULT_ROW_COUNT : 1) };
  }
  if (metric === 'budget' && grouping.averageUnit === 'month') {
    return { metric };
  }
  if (includesRole(terms, 'smallest', 'least')) {
    return { metric, ...grouping, rank, limit, order: 'ascending' };
  }
  return { metric, ...grouping, rank, limit, order: includesRole(terms, 'largest', 'most') ? 'descending' : undefined };
}
