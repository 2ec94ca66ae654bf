import type { AssistantContext, AssistantQuery } from '@expense-tracker/domain';

import {
  ADVICE_FORM_PATTERN,
  GENERAL_QUESTION_PATTERN,
  HISTORY_FORM_PATTERN,
} from '../lexicon/assistant/advice-patterns';
import { POLITE_REQUEST_PATTERN } from '../lexicon/assistant/request-patterns';
import { maskSpans } from '../readers/text-span';
import { PURCHASE_METRICS } from './query/apply-defaults';
import { findNames, isProductWord } from './terms/names';

/** A word character, so that a masked name is still one word of the sentence. */
const NAME_MASK = '_';
/** The statement in "I paid a lot last month, what now?", which does not make the question one about the history. */
const LEADING_STATEMENT_PATTERN = /^.* , (?=(?:so )?(?:what|how|where|which|is|am|are|do)\b)/;

/** Any unknown word becomes a keyword, so it counts only as a product whose purchases are ranked, counted or dated. */
function isFullyUnderstood({ metric, filter, groupBy }: AssistantQuery): boolean {
  const isAboutPurchases = [...PURCHASE_METRICS, 'share'].includes(metric) || (filter.from ?? groupBy) !== undefined;
  return !filter.keywords || (isAboutPurchases && filter.keywords.every(isProductWord));
}

/**
 * True when the normalised question `text` has the form of a request for advice, or is about money but not about the
 * history. `query` is its interpretation, if it has one.
 */
export function isAdviceRequest(text: string, query: AssistantQuery | undefined, context: AssistantContext): boolean {
  // The merchant "Best Buy" is no verdict, and "could you" is no hypothesis.
  const sentence = maskSpans(text, findNames(text, context), NAME_MASK).replace(POLITE_REQUEST_PATTERN, '').trim();
  if (ADVICE_FORM_PATTERN.test(sentence)) {
    return true;
  }
  if ((query && isFullyUnderstood(query)) || HISTORY_FORM_PATTERN.test(text.replace(LEADING_STATEMENT_PATTERN, ''))) {
    return false;
  }
  return GENERAL_QUESTION_PATTERN.test(text.replace(POLITE_REQUEST_PATTERN, '').trim());
}
