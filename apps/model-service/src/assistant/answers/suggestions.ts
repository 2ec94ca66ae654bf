import {
  type AssistantAggregates,
  type AssistantContext,
  EXAMPLE_QUESTIONS,
  isScalarMetric,
  type QueryFilter,
} from '@expense-tracker/domain';
import { compact, uniq } from 'es-toolkit';

import { findWords } from '../../sentence/tokens/words';
import { findPeriodUnit, getPrecedingPeriod, isClosedPeriod } from '../periods/named-period';
import { describePeriod, formatUnitName } from './wording';

const MAX_SUGGESTION_COUNT = 3;

function findPrecedingPeriodName(filter: QueryFilter, context: AssistantContext): string | undefined {
  if (!isClosedPeriod(filter)) {
    return undefined;
  }
  const unit = findPeriodUnit(filter);
  return unit === undefined || unit === 'day' || unit === 'week'
    ? `the ${unit ?? 'period'} before`
    : formatUnitName(getPrecedingPeriod(filter).from, unit, context);
}

export function suggestFollowUps({ query, totals, context }: AssistantAggregates): string[] {
  const { metric, filter, groupBy, baselineFilter, averageUnit } = query;
  const precedingName = findPrecedingPeriodName(filter, context);
  const isComparable = isScalarMetric(metric) && totals.count > 0 && !groupBy && !averageUnit;
  const isDivisible = metric === 'total' && totals.count > 1 && !baselineFilter;
  const taxCategory = context.categories.find(({ key }) => key === 'taxes');
  return compact([
    filter.from === undefined && 'And this month?',
    precedingName && !baselineFilter && (isComparable ? `Compare with ${precedingName}` : `And ${precedingName}?`),
    isDivisible && groupBy !== 'merchant' && !filter.merchantKeys && 'By merchant',
    isDivisible && groupBy !== 'category' && !filter.categoryIds && 'By category',
    metric === 'tax' && taxCategory && `What did I spend on ${taxCategory.name} then?`,
  ]).slice(0, MAX_SUGGESTION_COUNT);
}

/** Offers the categories that the unmatched keywords belong to: Dining for "coffee". */
export function suggestAlternatives({ query: { filter }, unmatchedKeywords, context }: AssistantAggregates): string[] {
  const categoryKeys = unmatchedKeywords
    .flatMap((keyword) => findWords(keyword, { start: 0, end: keyword.length }, 'en'))
    .flatMap(({ hints }) => hints.map(({ key }) => key));
  const periodText = isClosedPeriod(filter) ? ` ${describePeriod(filter, context)}` : '';
  const categoryQuestions = context.categories
    .filter(({ key }) => key !== null && categoryKeys.includes(key))
    .map(({ name, kind }) => `What did I ${kind === 'income' ? 'earn from' : 'spend on'} ${name}${periodText}?`);
  const merchantQuestion = `What were my top merchants${periodText}?`;
  return uniq([...categoryQuestions, merchantQuestion, ...EXAMPLE_QUESTIONS]).slice(0, MAX_SUGGESTION_COUNT);
}
