import {
  type AnswerPoint,
  type AssistantAggregates,
  type FilterAggregates,
  getGroupDimension,
  MAX_GROUP_COUNT,
  type QueryFilter,
} from '@expense-tracker/domain';
import Big from 'big.js';
import { compact, partition, union, upperFirst } from 'es-toolkit';

import type { AnswerContent } from './answer-content';
import { describeConditions, describeFilter, getGroupName } from './describe-filter';
import { EMPTY_TOTALS, formatValue, type Measurement, measureTotals } from './measure';
import { describeFigure } from './scalar-answer';
import { describePeriod, formatNumber, formatPercent, joinWords } from './wording';

const MAX_DRIVER_COUNT = 3;

function describeDifference(current: Measurement, baseline: Measurement, aggregates: AssistantAggregates): string {
  const { query, context } = aggregates;
  const isRate = query.metric === 'savingsRate' || query.metric === 'taxRate';
  // The difference is that of the rounded figures, so that the three numbers of the sentence agree.
  const decimalCount = isRate || query.metric === 'count' ? 1 : 0;
  const difference = current.value.round(decimalCount).minus(baseline.value.round(decimalCount));
  const direction = difference.gt(0) ? 'more' : 'less';
  if (difference.eq(0)) {
    return 'There is no difference.';
  }
  if (isRate) {
    return `That is ${formatNumber(difference.abs().toNumber(), context)} percentage points ${direction}.`;
  }
  const hasPercentage = baseline.value.gt(0) && current.value.gt(0);
  const percentText =
    hasPercentage && `(${formatPercent(difference.abs().div(baseline.value).times(100).toNumber(), context)})`;
  return `That is ${compact([formatValue(difference.abs(), aggregates), percentText, direction]).join(' ')}.`;
}

/** Names the groups that changed most between two periods. */
function describeDrivers(
  baseline: FilterAggregates,
  baselineFilter: QueryFilter,
  aggregates: AssistantAggregates,
): string {
  const { query, groups, context } = aggregates;
  // A group that is missing from a truncated list would count as zero.
  const isTruncated = Math.max(groups.length, baseline.groups.length) >= MAX_GROUP_COUNT;
  if (isTruncated || !['total', 'count', 'tax', 'net'].includes(query.metric)) {
    return '';
  }
  const currentGroups = new Map(groups.map((group) => [group.key, group]));
  const baselineGroups = new Map(baseline.groups.map((group) => [group.key, group]));
  const keys = union([...currentGroups.keys()], [...baselineGroups.keys()]);
  const changes = keys.map((key) => {
    const currentValue =
      measureTotals(currentGroups.get(key) ?? EMPTY_TOTALS, query.filter, aggregates)?.value ?? new Big(0);
    const baselineValue =
      measureTotals(baselineGroups.get(key) ?? EMPTY_TOTALS, baselineFilter, aggregates)?.value ?? 0;
    return { key, difference: currentValue.minus(baselineValue) };
  });
  const largestFirst = changes
    .filter(({ difference }) => !difference.eq(0))
    .toSorted((left, right) => right.difference.abs().cmp(left.difference.abs()));
  // A question such as "which category rose most" needs the largest changes of each direction.
  const lists = query.groupBy ? partition(largestFirst, ({ difference }) => difference.gt(0)) : [largestFirst];
  // "Up" and "down" imply that the baseline is the earlier period.
  const isChronological = (baselineFilter.from ?? '') <= (query.filter.from ?? '');
  const drivers = lists
    .flatMap((list) => list.slice(0, MAX_DRIVER_COUNT))
    .map(({ key, difference }) => {
      const name = getGroupName(getGroupDimension(query), key, context);
      const amountText = formatValue(difference.abs(), aggregates);
      return isChronological
        ? `${name} (${difference.gt(0) ? 'up' : 'down'} ${amountText})`
        : `${name} (${amountText} ${difference.gt(0) ? 'more' : 'less'})`;
    });
  const heading = isChronological ? 'What changed most' : 'The largest differences';
  return keys.length > 1 && drivers.length > 0 ? `${heading}: ${joinWords(drivers)}.` : '';
}

export function writeComparisonAnswer(
  baseline: FilterAggregates,
  baselineFilter: QueryFilter,
  aggregates: AssistantAggregates,
): AnswerContent {
  const { query, totals, context } = aggregates;
  const current = measureTotals(totals, query.filter, aggregates);
  const previous = measureTotals(baseline.totals, baselineFilter, aggregates);
  if (!current || !previous) {
    const scope = describeFilter(current ? baselineFilter : query.filter, context);
    return { text: `I can't compare them, because there is nothing to work that figure out from ${scope}.` };
  }

  const hasSamePeriod = query.filter.from === baselineFilter.from && query.filter.to === baselineFilter.to;
  const hasSameConditions = describeConditions(query.filter, context) === describeConditions(baselineFilter, context);
  const describeSide = (filter: QueryFilter): string =>
    compact([
      !hasSameConditions && describeConditions(filter, context),
      !hasSamePeriod && describePeriod(filter, context),
    ]).join(' ');
  const buildPoint = ({ value, text }: Measurement, filter: QueryFilter): AnswerPoint => ({
    label: upperFirst(describeSide(filter).replace(/^(?:in|on|at|for|from) /, '')),
    value: value.toNumber(),
    valueText: text,
    filter,
    categoryId: filter.categoryIds?.length === 1 ? filter.categoryIds[0] : undefined,
  });

  const sentences = [
    `${describeFigure(current.text, aggregates)}, compared with ${previous.text} ${describeSide(baselineFilter)}.`,
    describeDifference(current, previous, aggregates),
    hasSameConditions && describeDrivers(baseline, baselineFilter, aggregates),
  ];
  return {
    figure: current.text,
    text: compact(sentences).join(' '),
    chart: {
      style: 'bars',
      points: [buildPoint(current, query.filter), { ...buildPoint(previous, baselineFilter), isBaseline: true }],
    },
  };
}
