import {
  ASSISTANT_DISCLAIMER,
  buildTextReply,
  EXAMPLE_QUESTIONS,
  type Interpretation,
  type QuestionContext,
} from '@expense-tracker/domain';

import {
  ADVICE_HINT_PATTERN,
  ADVICE_PATTERNS,
  HISTORY_PATTERN,
  OPINION_PATTERN,
} from '../lexicon/assistant/advice-patterns';
import { buildQuery } from './query/build-query';
import { isAboutHistory } from './question-scope';
import { isProductWord } from './terms/names';
import { normalizeQuestion } from './terms/normalize-question';
import { readTerms } from './terms/read-terms';
import { UnclearQuestionError } from './unclear-question-error';

const REFUSAL_TEXT = `I can't give advice, but I can tell you what your own numbers say. ${ASSISTANT_DISCLAIMER}.`;
const OUT_OF_SCOPE_TEXT =
  'I answer questions in English about your spending, income, tax and budgets. Try one of these.';
const SUGGESTIONS = EXAMPLE_QUESTIONS.slice(0, 3);

function readQuery(text: string, context: QuestionContext): Interpretation {
  try {
    const terms = readTerms(text, context);
    return isAboutHistory(terms, context.previousQuery)
      ? { query: buildQuery(terms, context) }
      : { reply: buildTextReply('clarification', OUT_OF_SCOPE_TEXT, SUGGESTIONS) };
  } catch (error) {
    if (error instanceof UnclearQuestionError) {
      return { reply: buildTextReply('clarification', error.message, SUGGESTIONS) };
    }
    throw error;
  }
}

function isAdviceRequest(text: string, interpretation: Interpretation): boolean {
  if (ADVICE_PATTERNS.some((pattern) => pattern.test(text))) {
    return true;
  }
  const query = 'query' in interpretation ? interpretation.query : undefined;
  const keywords = query?.filter.keywords;
  if ((query && !keywords) || HISTORY_PATTERN.test(text)) {
    return false;
  }
  const hasKnownMeaning = query?.baselineFilter !== undefined || keywords?.every(isProductWord) === true;
  return ADVICE_HINT_PATTERN.test(text) || (OPINION_PATTERN.test(text) && !hasKnownMeaning);
}

/** Turns `question` into a query that accounts for each of its words, or else into a refusal or a clarification. */
export function interpretQuestion(question: string, context: QuestionContext): Interpretation {
  const text = normalizeQuestion(question);
  const interpretation = readQuery(text, context);
  return isAdviceRequest(text, interpretation)
    ? { reply: buildTextReply('refusal', REFUSAL_TEXT, SUGGESTIONS) }
    : interpretation;
}
