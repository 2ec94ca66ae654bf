import {
  ASSISTANT_DISCLAIMER,
  buildTextReply,
  EXAMPLE_QUESTIONS,
  type Interpretation,
  type QuestionContext,
} from '@expense-tracker/domain';
import { trimEnd } from 'es-toolkit';

import { isAdviceRequest } from './detect-advice';
import { buildQuery } from './query/build-query';
import { isAboutHistory } from './question-scope';
import { normalizeQuestion } from './terms/normalize-question';
import { readTerms } from './terms/read-terms';
import { UnclearQuestionError } from './unclear-question-error';

const REFUSAL_TEXT = `I can't give advice, but I can tell you what your own numbers say. ${ASSISTANT_DISCLAIMER}.`;
const OUT_OF_SCOPE_TEXT =
  'I answer questions in English about your spending, income, tax and budgets. Try one of these.';
const SUGGESTIONS = EXAMPLE_QUESTIONS.slice(0, 3);

function readQuery(question: string, text: string, context: QuestionContext): Interpretation {
  try {
    const terms = readTerms(text, context);
    return isAboutHistory(terms, context.previousQuery)
      ? { query: buildQuery(terms, context) }
      : { reply: buildTextReply('clarification', OUT_OF_SCOPE_TEXT, SUGGESTIONS) };
  } catch (error) {
    if (error instanceof UnclearQuestionError) {
      const rewordings = error.completions.map((completion) => `${trimEnd(question, [' ', '?', '.'])} ${completion}?`);
      return {
        reply: buildTextReply('clarification', error.message, rewordings.length > 0 ? rewordings : SUGGESTIONS),
      };
    }
    throw error;
  }
}

/** Turns `question` into a query that accounts for each of its words, or else into a refusal or a clarification. */
export function interpretQuestion(question: string, context: QuestionContext): Interpretation {
  const text = normalizeQuestion(question);
  const interpretation = readQuery(question, text, context);
  const query = 'query' in interpretation ? interpretation.query : undefined;
  return isAdviceRequest(text, query, context)
    ? { reply: buildTextReply('refusal', REFUSAL_TEXT, SUGGESTIONS) }
    : interpretation;
}
