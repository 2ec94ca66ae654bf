import {
  type AnswerPoint,
  type AssistantAggregates,
  isMoneyIn,
  type RankedTransaction,
  type RowMetric,
  toMinorUnits,
} from '@expense-tracker/domain';
import { compact } from 'es-toolkit';

import { describeMissingRank, describeRank, selectRanked } from '../ranks';
import type { AnswerContent } from './answer-content';
import { describeFilter, getGroupName, getTransactionNoun } from './describe-filter';
import { getTotalAmount, toPeriodTotals } from './measure';
import { describeFigure, describeNoMatch } from './scalar-answer';
import { formatAmount, formatCount, formatDate, joinWords } from './wording';

function buildRowPoint(
  row: RankedTransaction,
  { query, context }: AssistantAggregates,
): AnswerPoint & { caption: string } {
  const amount = toMinorUnits(row.amountHome, context.homeCurrency);
  // A sign is needed only where money in and money out can be mixed.
  const needsSign = isMoneyIn(row) && query.filter.type !== 'income' && !query.filter.isRefund;
  return {
    label: row.merchant || getGroupName('category', row.categoryId, context),
    caption: formatDate(row.date, context),
    value: Number(amount),
    valueText: `${needsSign ? '+' : ''}${formatAmount(amount, context)}`,
    filter: { from: row.date, to: row.date, ids: [row.id] },
    categoryId: row.categoryId,
  };
}

function describeRow(row: RankedTransaction, aggregates: AssistantAggregates): string {
  const { label, caption, valueText } = buildRowPoint(row, aggregates);
  const expensePreposition = row.merchant === '' ? 'for' : 'at';
  return `${valueText} ${row.type === 'income' || row.isRefund ? 'from' : expensePreposition} ${label} on ${caption}`;
}

function writeListSummary(aggregates: AssistantAggregates): AnswerContent {
  const { query, totals, context } = aggregates;
  const countText = formatCount(totals.count, 'transaction', context);
  if (query.filter.type) {
    const figure = formatAmount(getTotalAmount(totals, query.filter, context), context);
    return { figure, text: `${describeFigure(figure, aggregates)}, in ${countText}.` };
  }
  const { income, expenses } = toPeriodTotals(totals, context);
  const sums = compact([
    (expenses !== 0n || income === 0n) && `spent ${formatAmount(expenses, context)}`,
    income !== 0n && `received ${formatAmount(income, context)}`,
  ]);
  return {
    figure: countText,
    text: `You had ${countText} ${describeFilter(query.filter, context)}: you ${joinWords(sums)}.`,
  };
}

export function writeRowAnswer(metric: RowMetric, aggregates: AssistantAggregates): AnswerContent {
  const { query, totals, context } = aggregates;
  const transactions = selectRanked(aggregates.transactions, query.rank);
  const points = transactions.map((row) => buildRowPoint(row, aggregates));
  const [firstRow] = transactions;
  if (!firstRow) {
    return { text: totals.count === 0 ? describeNoMatch(aggregates) : describeMissingRank(totals.count) };
  }
  if (metric === 'list') {
    return { ...writeListSummary(aggregates), chart: { style: 'list', points } };
  }

  const [noun, scope] = [getTransactionNoun(query.filter), describeFilter(query.filter, context)];
  const rowsText = joinWords(transactions.map((row) => describeRow(row, aggregates)));
  const link = { filter: { ...query.filter, ids: transactions.map(({ id }) => id) }, transactionCount: points.length };
  if (points.length === 1) {
    const text = `Your ${describeRank(metric, query.rank)} ${noun} ${scope} was ${rowsText}.`;
    return { ...link, figure: points[0]?.valueText, text };
  }

  const lead = `Your ${points.length} ${metric} ${noun}s ${scope}`;
  const chart = { style: 'list', points } as const;
  if (transactions.some(({ type, isRefund }) => type !== firstRow.type || isRefund !== firstRow.isRefund)) {
    return { ...link, chart, text: `${lead} are below.`, chartText: `They are ${rowsText}.` };
  }
  const sum = transactions.reduce(
    (total, { amountHome }) => total + toMinorUnits(amountHome, context.homeCurrency),
    0n,
  );
  const figure = formatAmount(sum, context);
  return { ...link, chart, figure, text: `${lead} add up to ${figure}.`, chartText: `They are ${rowsText}.` };
}
