import {
  type AggregateGroup,
  type AnswerPoint,
  type AssistantAggregates,
  type GroupDimension,
  isTimeUnit,
  type TimeUnit,
  toDateTime,
} from '@expense-tracker/domain';
import { upperFirst } from 'es-toolkit';
import { Interval } from 'luxon';

import { describeMissingRank, describeRank, selectRanked } from '../ranks';
import type { AnswerContent } from './answer-content';
import { describeFilter, getTransactionNoun } from './describe-filter';
import { buildGroupPoints } from './group-points';
import { EMPTY_TOTALS, type Measurement } from './measure';
import { describeFigure } from './scalar-answer';
import { formatDateAs, formatDay, formatPercent, joinWords } from './wording';

const MAX_SERIES_LENGTH = 31;
const MAX_NAMED_GROUP_COUNT = 20;
const DEFAULT_RANKING_LENGTH = 5;

const AXIS_FORMATS: Partial<Record<TimeUnit, string>> = { month: 'MMM', quarter: "'Q'q", year: 'yyyy' };

function listPoints(points: readonly AnswerPoint[]): string {
  return joinWords(points.map(({ label, valueText }) => `${label} (${valueText})`));
}

/** Lists each `unit` of the query's period up to today, empty ones included. Returns null when there are too many. */
function listSeriesGroups(unit: TimeUnit, { query, groups, context }: AssistantAggregates): AggregateGroup[] | null {
  const keys = groups.map(({ key }) => key).toSorted();
  const { from = keys[0] ?? context.today, to = context.today } = query.filter;
  const lastDate = [to < context.today ? to : context.today, ...keys].toSorted().at(-1) ?? to;
  const interval = Interval.fromDateTimes(toDateTime(from).startOf(unit), toDateTime(lastDate).endOf(unit));
  if (interval.length(unit) > MAX_SERIES_LENGTH) {
    return null;
  }
  return interval.splitBy({ [unit]: 1 }).map(({ start }) => {
    const key = start?.toISODate() ?? from;
    return groups.find((group) => group.key === key) ?? { ...EMPTY_TOTALS, key };
  });
}

function writeSeries(
  groups: AggregateGroup[],
  unit: TimeUnit,
  whole: Measurement,
  aggregates: AssistantAggregates,
): AnswerContent {
  const { query, context } = aggregates;
  const axisFormat = AXIS_FORMATS[unit];
  const points = buildGroupPoints(groups, aggregates);
  const highestPoints = buildGroupPoints(aggregates.groups.slice(0, 1), aggregates);
  const columns = points.map((point) => {
    const { from = context.today } = point.filter;
    return {
      ...point,
      label: upperFirst(point.label),
      caption: axisFormat ? formatDateAs(from, axisFormat) : formatDay(from, context),
    };
  });
  const isMoney = !['count', 'savingsRate', 'taxRate'].includes(query.metric);
  return {
    figure: whole.text,
    text: `${describeFigure(whole.text, aggregates)}. The highest was ${listPoints(highestPoints)}.`,
    chartText: `By ${unit}: ${listPoints(points)}.`,
    chart: isMoney ? { style: 'columns', points: columns, currency: context.homeCurrency } : { style: 'bars', points },
  };
}

function buildBars(
  points: AnswerPoint[],
  whole: Measurement,
  { query, context }: AssistantAggregates,
): AnswerContent['chart'] {
  const hasShares = ['total', 'count', 'tax'].includes(query.metric) && whole.value.gt(0);
  return {
    style: 'bars',
    points: points.map((point) => ({
      ...point,
      label: upperFirst(point.label),
      caption: hasShares ? formatPercent((100 * point.value) / whole.value.toNumber(), context) : undefined,
    })),
  };
}

function describeRankedValue({ metric, filter, averageUnit }: AssistantAggregates['query']): string {
  const names: Partial<Record<typeof metric, string>> = {
    count: `number of ${getTransactionNoun(filter)}s`,
    average: `average ${getTransactionNoun(filter)}`,
    net: 'net',
    savingsRate: 'savings rate',
    tax: 'tax',
    taxRate: 'tax rate',
  };
  const amountName = filter.type === 'income' ? 'income' : 'spending';
  const name = names[metric] ?? (filter.isRefund ? 'refunds' : amountName);
  return averageUnit ? `${name} a ${averageUnit}` : name;
}

function writeRanking(
  dimension: GroupDimension,
  whole: Measurement,
  aggregates: AssistantAggregates,
): AnswerContent | null {
  const { query, context } = aggregates;
  // Transactions without a merchant form a group, but not a merchant that can be ranked.
  const namedGroups = aggregates.groups.filter(({ key }) => key !== '');
  const groups = selectRanked(namedGroups.slice(0, query.limit ?? DEFAULT_RANKING_LENGTH), query.rank);
  const points = buildGroupPoints(groups, aggregates);
  const [first, ...others] = points;
  if (!first) {
    return namedGroups.length === 0 ? null : { text: describeMissingRank(namedGroups.length) };
  }
  const superlative = describeRank(query.order === 'ascending' ? 'lowest' : 'highest', query.rank);
  const extreme = `${superlative} ${describeRankedValue(query)}`;
  const noun = dimension === 'weekday' ? 'day of the week' : dimension;
  const lead = `The ${noun} with the ${extreme} ${describeFilter(query.filter, context)} was ${listPoints([first])}`;
  return {
    figure: first.valueText,
    text: query.order === 'ascending' ? `${lead}, among those with any transactions.` : `${lead}.`,
    chartText: others.length > 0 ? `Next came ${listPoints(others)}.` : undefined,
    filter: first.filter,
    transactionCount: groups[0]?.count,
    chart: others.length > 0 ? buildBars(points, whole, aggregates) : null,
  };
}

function writeBreakdown(dimension: GroupDimension, whole: Measurement, aggregates: AssistantAggregates): AnswerContent {
  const groups = aggregates.groups.slice(0, aggregates.query.limit ?? MAX_NAMED_GROUP_COUNT);
  const points = buildGroupPoints(groups, aggregates);
  const lead = describeFigure(whole.text, aggregates);
  if (groups.every(({ key }) => key === '')) {
    return { figure: whole.text, text: `${lead}. None of those transactions has a ${dimension}.` };
  }
  const heading = groups.length < aggregates.groups.length ? `The highest by ${dimension}` : `By ${dimension}`;
  return {
    figure: whole.text,
    text: `${lead}.`,
    chartText: `${heading}: ${listPoints(points)}.`,
    chart: buildBars(points, whole, aggregates),
  };
}

/** `whole` is the query's metric over all groups together. */
export function writeGroupAnswer(
  dimension: GroupDimension,
  whole: Measurement,
  aggregates: AssistantAggregates,
): AnswerContent {
  if (aggregates.query.order) {
    return writeRanking(dimension, whole, aggregates) ?? writeBreakdown(dimension, whole, aggregates);
  }
  const seriesGroups = isTimeUnit(dimension) && listSeriesGroups(dimension, aggregates);
  return seriesGroups
    ? writeSeries(seriesGroups, dimension, whole, aggregates)
    : writeBreakdown(dimension, whole, aggregates);
}
