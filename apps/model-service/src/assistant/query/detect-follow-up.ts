import type { QuestionRole } from '../../lexicon/assistant/question-phrases';
import { hasRole, includesRole, type Term } from '../terms/term';

/** Roles with which a question says itself which transactions it is about. */
const SCOPE_ROLES: QuestionRole[] = ['subject', 'expense', 'income', 'refund', 'net', 'savingsRate', 'budget'];
const QUESTION_ROLES: QuestionRole[] = ['which', 'where', 'largest', 'smallest', 'latest', 'tax', 'taxRate'];
const FIGURE_ROLES: QuestionRole[] = ['sum', 'count', 'average'];

/** True for "how much of that", but not for "list my groceries and sum them", which has its own antecedent. */
export function hasReference(terms: readonly Term[]): boolean {
  const index = terms.findIndex((term) => hasRole(term, 'reference'));
  const termsBefore = terms.slice(0, index);
  const hasAntecedent = termsBefore.some(({ topic }) => topic) && includesRole(termsBefore.slice(1), 'conjunction');
  return index >= 0 && !hasAntecedent;
}

/** "Which merchant was the biggest?", "how many times?" and "show the transactions" do not say which transactions. */
export function isQuestionWithoutScope(terms: readonly Term[]): boolean {
  // "The largest purchase" is one of the previous answer's transactions, unlike "my largest purchase".
  const scopeTerms = terms.filter((term) => !(hasRole(term, 'expense') && hasRole(term, 'item', 'items')));
  const hasScope = terms.some(({ period, topic }) => period ?? topic) || includesRole(scopeTerms, ...SCOPE_ROLES);
  const namesWholeHistory = terms.some(
    (term, index) => term.text === 'all' || (hasRole(term, 'latest') && hasRole(terms[index + 1], 'list')),
  );
  const isListRequest = includesRole(terms, 'list') && terms.every((term) => hasRole(term, 'list', 'filler'));
  const isQuestion = hasRole(terms[0], 'which', 'where', 'when', 'count', 'sum') || hasRole(terms.at(-1), 'where');
  return (isQuestion || isListRequest) && !hasScope && !namesWholeHistory;
}

/** True for a terse question that stands alone: "groceries last month", "total by tag", "May vs June". */
function isComplete(terms: readonly Term[]): boolean {
  const periodCount = terms.filter(({ period }) => period).length;
  const comparisonIndex = terms.findIndex((term) => hasRole(term, 'versus', 'compare', 'change'));
  const namesFirstSide = terms.some(({ period }, index) => period && index < comparisonIndex);
  const startsWithTopic = terms[0]?.topic !== undefined && terms.length > 1;
  const parts = [
    periodCount > 0,
    terms.some(({ topic }) => topic),
    includesRole(terms, ...FIGURE_ROLES),
    // The unit of "monthly average" belongs to the figure.
    includesRole(terms, 'breakdown') || (includesRole(terms, 'per', 'frequency') && !includesRole(terms, 'average')),
    includesRole(terms, 'precedingPeriod', 'yearEarlier'),
  ];
  return periodCount > 1 || namesFirstSide || startsWithTopic || parts.filter(Boolean).length > 1;
}

/** True for a question that only changes a part of the previous one: "and in January?", "by merchant". */
export function isFragment(terms: readonly Term[]): boolean {
  if (hasRole(terms[0], 'continuation', 'narrowing') || hasRole(terms.at(-1), 'continuation', 'narrowing')) {
    const isSentence = terms.some(({ text }) => /^(?:i|ive|we)\b/.test(text));
    return !isSentence && !includesRole(terms, 'which');
  }
  return !includesRole(terms, 'items', ...SCOPE_ROLES, ...QUESTION_ROLES) && !isComplete(terms);
}
