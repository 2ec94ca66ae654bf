import { type AssistantAggregates, type AssistantReply, buildTextReply, isRowMetric } from '@expense-tracker/domain';
import { compact, without } from 'es-toolkit';

import type { AnswerContent } from './answers/answer-content';
import { writeBudgetAnswer } from './answers/budget-answer';
import { writeComparisonAnswer } from './answers/comparison-answer';
import { writeGroupAnswer } from './answers/group-answer';
import { measureTotals } from './answers/measure';
import { writeRowAnswer } from './answers/row-answer';
import { writeScalarAnswer, writeShareAnswer } from './answers/scalar-answer';
import { suggestAlternatives, suggestFollowUps } from './answers/suggestions';
import { joinWords } from './answers/wording';

function writeContent(aggregates: AssistantAggregates): AnswerContent {
  const { query, totals, baseline } = aggregates;
  if (isRowMetric(query.metric)) {
    return writeRowAnswer(query.metric, aggregates);
  }
  if (query.metric === 'budget') {
    return writeBudgetAnswer(aggregates);
  }
  if (query.metric === 'share') {
    return writeShareAnswer(aggregates);
  }
  if (baseline && query.baselineFilter) {
    return writeComparisonAnswer(baseline, query.baselineFilter, aggregates);
  }
  const whole = measureTotals(totals, query.filter, aggregates);
  return query.groupBy && whole && totals.count > 0
    ? writeGroupAnswer(query.groupBy, whole, aggregates)
    : writeScalarAnswer(aggregates);
}

/** Writes the reply to `question`. Every number in it comes from `aggregates`. */
export function writeAnswer(question: string, aggregates: AssistantAggregates): AssistantReply {
  const { query, totals, unmatchedKeywords } = aggregates;
  if (unmatchedKeywords.length > 0) {
    const names = joinWords(
      unmatchedKeywords.map((keyword) => `“${keyword}”`),
      'disjunction',
    );
    const text = `Nothing matched ${names} in your merchants, notes, categories or tags.`;
    return buildTextReply('clarification', text, without(suggestAlternatives(aggregates), question));
  }

  const content = writeContent(aggregates);
  return {
    kind: 'answer',
    text: compact([content.text, content.chartText]).join('\n'),
    periodFrom: query.filter.from ?? null,
    periodTo: query.filter.to ?? null,
    filter: content.filter ?? query.filter,
    transactionCount: content.transactionCount ?? totals.count,
    figure: content.figure ?? null,
    chart: content.chart ?? null,
    suggestions: without(suggestFollowUps(aggregates), question),
  };
}
