import {
  type AnswerPoint,
  type AssistantAggregates,
  type Budget,
  calculatePercentage,
  getAbsoluteValue,
  getBudgetLevel,
  toMinorUnits,
} from '@expense-tracker/domain';
import { compact, sortBy } from 'es-toolkit';

import type { AnswerContent } from './answer-content';
import { getGroupName } from './describe-filter';
import { EMPTY_TOTALS, getTotalAmount } from './measure';
import { describeFigure } from './scalar-answer';
import { describePeriod, formatAmount, formatPercent, joinWords } from './wording';

type BudgetStatus = { sentence: string; point: AnswerPoint; transactionCount: number };

function buildStatus({ categoryId, monthlyAmount, currency }: Budget, aggregates: AssistantAggregates): BudgetStatus {
  const { query, groups, context } = aggregates;
  const totals =
    categoryId === null ? aggregates.totals : (groups.find(({ key }) => key === categoryId) ?? EMPTY_TOTALS);
  const [spent, limit] = [getTotalAmount(totals, query.filter, context), toMinorUnits(monthlyAmount, currency)];
  const spentPercent = Math.max(calculatePercentage(spent, limit) ?? 0, 0);
  const name = categoryId === null ? 'overall' : getGroupName('category', categoryId, context);
  const [spentText, limitText] = [formatAmount(spent, context), formatAmount(limit, context)];
  const balanceText = `${formatAmount(getAbsoluteValue(limit - spent), context)} ${spent > limit ? 'over' : 'left'}`;
  const usageText = `${spentText} (${formatPercent(spentPercent, context)}) of your ${limitText} ${name} budget`;
  return {
    sentence: `You spent ${usageText} ${describePeriod(query.filter, context)}: ${balanceText}.`,
    transactionCount: totals.count,
    point: {
      label: categoryId === null ? 'All spending' : name,
      caption: `${spentText} of ${limitText}`,
      value: spentPercent / 100,
      valueText: balanceText,
      filter: categoryId === null ? query.filter : { ...query.filter, categoryIds: [categoryId] },
      budgetLevel: getBudgetLevel(spent, limit),
    },
  };
}

export function writeBudgetAnswer(aggregates: AssistantAggregates): AnswerContent {
  const { query, totals, context } = aggregates;
  const { categoryIds } = query.filter;
  const budgets = aggregates.budgets.filter(({ categoryId }) => !categoryIds || categoryIds.includes(categoryId ?? ''));
  // The overall budget comes first, then the most used one.
  const statuses = sortBy(
    budgets.map((budget) => buildStatus(budget, aggregates)),
    [({ point }) => point.filter.categoryIds?.length ?? 0, ({ point }) => -point.value],
  );
  const [first, ...others] = statuses;
  if (!first) {
    const figure = formatAmount(getTotalAmount(totals, query.filter, context), context);
    return {
      figure,
      text: `You haven't set a budget${categoryIds ? ' for that' : ''}. ${describeFigure(figure, aggregates)}.`,
    };
  }

  const exceededNames = others.filter(({ point }) => point.budgetLevel === 'exceeded').map(({ point }) => point.label);
  return {
    figure: first.point.valueText,
    text: compact([
      first.sentence,
      exceededNames.length > 0 && `You are over budget on ${joinWords(exceededNames)}.`,
    ]).join(' '),
    chartText: others.map(({ sentence }) => sentence).join(' '),
    filter: first.point.filter,
    transactionCount: first.transactionCount,
    chart: { style: 'bars', points: statuses.map(({ point }) => point) },
  };
}
