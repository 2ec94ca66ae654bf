import { ASSISTANT_DISCLAIMER, type AssistantReply, filterTransactions } from '@expense-tracker/domain';
import { calculateReferenceAggregates } from '@expense-tracker/domain/test/reference-aggregates';
import { groupBy, mapValues } from 'es-toolkit';

import { interpretQuestion } from '../../src/assistant/interpret-question';
import { writeAnswer } from '../../src/assistant/write-answer';
import type { Evaluator } from '../data-set';
import { GENERATED_HISTORY, HISTORY_CONTEXT } from '../questions/generated-history';
import { generateQuestions } from '../questions/generated-questions';
import { formatShare } from '../statistics';

type QuestionLabel = { text: string; intent: string; asksAdvice?: boolean };

const HISTORY_INTENTS = ['transactions', 'spending_history', 'income'];

function askQuestion(question: string): AssistantReply {
  const interpretation = interpretQuestion(question, { ...HISTORY_CONTEXT, previousQuery: null });
  return 'reply' in interpretation
    ? interpretation.reply
    : writeAnswer(question, calculateReferenceAggregates(GENERATED_HISTORY, interpretation.query, HISTORY_CONTEXT));
}

function getGroupName({ intent, asksAdvice }: QuestionLabel): string {
  if (asksAdvice) {
    return 'advice';
  }
  return HISTORY_INTENTS.includes(intent) ? intent : 'other subjects';
}

/** The labels give an intent but no figure, so they measure only the kind of each reply. */
function reportReplyKinds(labels: QuestionLabel[]): void {
  const repliesByGroup = mapValues(groupBy(labels, getGroupName), (group) =>
    group.map(({ text }) => askQuestion(text)),
  );
  console.table(
    mapValues(repliesByGroup, (replies) => ({
      answered: formatShare(replies.map(({ kind }) => kind === 'answer')),
      'clarified or nothing matched': formatShare(replies.map(({ kind }) => kind === 'clarification')),
      'refused with the disclaimer': formatShare(replies.map(({ text }) => text.includes(ASSISTANT_DISCLAIMER))),
    })),
  );
}

function hasExactLink({ filter, transactionCount }: AssistantReply): boolean {
  return filter !== null && filterTransactions(GENERATED_HISTORY, filter, HISTORY_CONTEXT).length === transactionCount;
}

function reportFigures(): void {
  const results = generateQuestions().map(({ question, expectedFigure }) => {
    const reply = askQuestion(question);
    return { reply, isRight: reply.figure === expectedFigure && reply.text.includes(expectedFigure) };
  });
  console.log(`Generated questions on a history of ${GENERATED_HISTORY.length} transactions:`);
  console.table({
    'right figure': formatShare(results.map(({ isRight }) => isRight)),
    'wrong figure': formatShare(results.map(({ reply, isRight }) => reply.kind === 'answer' && !isRight)),
    'link has the stated row count': formatShare(results.map(({ reply }) => hasExactLink(reply))),
  });
}

export const questionEvaluator: Evaluator = {
  acceptsLabel: (label) => 'intent' in label && 'text' in label,
  evaluateDataSet({ labels }) {
    reportReplyKinds(labels as QuestionLabel[]);
    reportFigures();
  },
};
