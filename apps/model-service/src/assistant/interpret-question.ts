import {
  ASSISTANT_DISCLAIMER,
  buildTextReply,
  EXAMPLE_QUESTIONS,
  type Interpretation,
  type QuestionContext,
} from '@expense-tracker/domain';

import { ADVICE_PATTERNS } from '../lexicon/assistant/advice-patterns';
import type { QuestionRole } from '../lexicon/assistant/question-phrases';
import { buildQuery } from './query/build-query';
import { isFragment } from './query/follow-up';
import { isCondition } from './query/read-conditions';
import { normalizeQuestion } from './terms/normalize-question';
import { readTerms } from './terms/read-terms';
import { hasRole, includesRole, type Term } from './terms/term';
import { UnclearQuestionError } from './unclear-question-error';

const REFUSAL_TEXT = `I can't give advice, but I can tell you what your own numbers say. ${ASSISTANT_DISCLAIMER}.`;
const OUT_OF_SCOPE_TEXT =
  'I answer questions in English about your spending, income, tax and budgets. Try one of these.';
const SUGGESTIONS = EXAMPLE_QUESTIONS.slice(0, 3);

// Each keyword costs a scan of the history, and a question about money has few.
const MAX_KEYWORD_COUNT = 4;
const MONEY_ROLES: QuestionRole[] = [
  'expense',
  'income',
  'possibleIncome',
  'refund',
  'list',
  'items',
  'net',
  'savingsRate',
  'tax',
  'taxRate',
  'budget',
  'category',
  'merchant',
  'tag',
  'currency',
  'breakdown',
  'compare',
  'versus',
];
const FOLLOW_UP_ROLES: QuestionRole[] = [
  'sum',
  'count',
  'average',
  'largest',
  'smallest',
  'latest',
  'change',
  'precedingPeriod',
  'yearEarlier',
  'reference',
  'per',
  'frequency',
];

function isAboutHistory(terms: readonly Term[], { previousQuery }: QuestionContext): boolean {
  const keywordCount = terms.filter(({ topic }) => topic?.field === 'keywords').length;
  if (keywordCount > MAX_KEYWORD_COUNT) {
    return false;
  }
  const conditionCount = terms.filter(isCondition).length;
  const hasPeriod = terms.some(({ period }) => period);
  const isFollowUp = previousQuery !== null && (isFragment(terms) || includesRole(terms, 'reference'));
  return (
    includesRole(terms, ...MONEY_ROLES) ||
    terms.some(({ text }) => text === 'money') ||
    conditionCount > keywordCount ||
    [
      hasPeriod,
      conditionCount > 0,
      includesRole(terms, 'sum', 'count', 'largest', 'smallest') ||
        hasRole(terms[0], 'continuation', 'narrowing', 'exclusion'),
    ].filter(Boolean).length > 1 ||
    (isFollowUp && keywordCount === 0 && (hasPeriod || includesRole(terms, ...FOLLOW_UP_ROLES)))
  );
}

/** Turns `question` into a query that accounts for each of its words, or else into a refusal or a clarification. */
export function interpretQuestion(question: string, context: QuestionContext): Interpretation {
  const text = normalizeQuestion(question);
  if (ADVICE_PATTERNS.some((pattern) => pattern.test(text))) {
    return { reply: buildTextReply('refusal', REFUSAL_TEXT, SUGGESTIONS) };
  }
  try {
    const terms = readTerms(text, context);
    return isAboutHistory(terms, context)
      ? { query: buildQuery(terms, context) }
      : { reply: buildTextReply('clarification', OUT_OF_SCOPE_TEXT, SUGGESTIONS) };
  } catch (error) {
    if (error instanceof UnclearQuestionError) {
      return { reply: buildTextReply('clarification', error.message, SUGGESTIONS) };
    }
    throw error;
  }
}
