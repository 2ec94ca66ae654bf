import {
  type AssistantAggregates,
  calculatePercentage,
  getGroupDimension,
  type QueryFilter,
} from '@expense-tracker/domain';
import { compact } from 'es-toolkit';

import type { AnswerContent } from './answer-content';
import { describeConditions, describeFilter, getTransactionNoun } from './describe-filter';
import { buildGroupPoints } from './group-points';
import { countUnits, EMPTY_TOTALS, getTotalAmount, measureTotals, toPeriodTotals } from './measure';
import { formatAmount, formatCount, formatPercent, joinWords } from './wording';

const MAX_NAMED_PART_COUNT = 3;

function getVerb({ type, isRefund }: QueryFilter): string {
  if (isRefund) {
    return 'got back';
  }
  return type === 'income' ? 'received' : 'spent';
}

/** Starts a sentence that gives `figure` as the value of the query's metric: "You spent $5.00 on Dining in May 2026". */
export function describeFigure(figure: string, { query, context }: AssistantAggregates): string {
  const { metric, filter, averageUnit } = query;
  const scope = compact([averageUnit && `a ${averageUnit} on average`, describeFilter(filter, context)]).join(' ');
  const noun = getTransactionNoun(filter);
  switch (metric) {
    case 'count':
      return `You had ${figure} ${noun}${figure === '1' ? '' : 's'} ${scope}`;
    case 'average':
      return `Your average ${noun} ${scope} was ${figure}`;
    case 'net':
      return `Your net was ${figure} ${scope}`;
    case 'savingsRate':
      return `Your savings rate was ${figure} ${scope}`;
    case 'taxRate':
      return `Tax made up ${figure} of your spending ${scope}`;
    case 'tax':
      return `Your ${filter.type === 'income' ? 'income' : 'expenses'} included ${figure} of tax ${scope}`;
    default:
      return `You ${getVerb(filter)} ${figure} ${scope}`;
  }
}

export function describeNoMatch({ query, context }: AssistantAggregates): string {
  return `Nothing matched: you have no ${getTransactionNoun(query.filter)}s ${describeFilter(query.filter, context)}.`;
}

/** Continues `describeFigure` with the numbers that the figure was derived from. */
function describeDerivation(aggregates: AssistantAggregates): string {
  const { query, totals, groups, context } = aggregates;
  const { income, expenses, expenseTax } = toPeriodTotals(totals, context);
  const totalText = formatAmount(getTotalAmount(totals, query.filter, context), context);
  if (query.averageUnit) {
    const isUnfinished = query.filter.to === undefined || query.filter.to > context.today;
    const countText = formatCount(countUnits(query.filter, query.averageUnit, context), query.averageUnit, context);
    const unitsText = isUnfinished ? `${countText} so far` : countText;
    return query.metric === 'total' ? `: ${totalText} over ${unitsText}` : `, over ${unitsText}`;
  }
  if (query.metric === 'net' || query.metric === 'savingsRate') {
    return `: you received ${formatAmount(income, context)} and spent ${formatAmount(expenses, context)}`;
  }
  if (query.metric === 'taxRate') {
    return `: ${formatAmount(expenseTax, context)} of ${formatAmount(expenses, context)}`;
  }
  if (query.metric === 'count') {
    return query.filter.type ? `, for ${totalText} in total` : '';
  }
  if (query.metric === 'average') {
    return `: ${totalText} in ${formatCount(totals.count, 'transaction', context)}`;
  }
  const namesSeveralCategories = getGroupDimension(query) === 'category' && query.filter.categoryIds;
  if (!namesSeveralCategories || groups.length < 2 || groups.length > MAX_NAMED_PART_COUNT) {
    return '';
  }
  const preposition = query.filter.type === 'income' ? 'from' : 'on';
  return `: ${joinWords(buildGroupPoints(groups, aggregates).map((point) => `${point.valueText} ${preposition} ${point.label}`))}`;
}

export function writeScalarAnswer(aggregates: AssistantAggregates): AnswerContent {
  const { query, totals, groups, context } = aggregates;
  const figure = measureTotals(totals, query.filter, aggregates)?.text;
  if (figure === undefined) {
    const missingType = query.metric === 'savingsRate' ? 'income' : 'spending';
    const reason = `There is no rate to work out, because you have no ${missingType} ${describeFilter(query.filter, context)}.`;
    return { text: totals.count === 0 ? describeNoMatch(aggregates) : reason };
  }
  if (totals.count === 0) {
    return { figure, text: `${describeFigure(figure, aggregates)}. No transactions matched.` };
  }
  const hasShares = query.metric === 'total' && getGroupDimension(query) === 'category' && groups.length > 1;
  const keywordNote = query.filter.keywords ? ' I matched the merchant and the note.' : '';
  return {
    figure,
    text: `${describeFigure(figure, aggregates)}${describeDerivation(aggregates)}.${keywordNote}`,
    chart: hasShares ? { style: 'shares', points: buildGroupPoints(groups, aggregates) } : null,
  };
}

export function writeShareAnswer(aggregates: AssistantAggregates): AnswerContent {
  const { query, totals, baseline, context } = aggregates;
  const { filter, baselineFilter = {} } = query;
  const part = getTotalAmount(totals, filter, context);
  const whole = getTotalAmount(baseline?.totals ?? EMPTY_TOTALS, baselineFilter, context);
  const percent = calculatePercentage(part, whole);
  const partText = describeFigure(formatAmount(part, context), aggregates);
  const wholeText =
    `the ${formatAmount(whole, context)} that you ${getVerb(baselineFilter)} ${describeConditions(baselineFilter, context)}`.trim();
  if (percent === null) {
    return { text: `${partText}, which is no share of ${wholeText}.` };
  }
  const figure = formatPercent(percent, context);
  return { figure, text: `${partText}. That is ${figure} of ${wholeText}.` };
}
