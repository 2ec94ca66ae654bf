import { type AssistantQuery, TIME_UNITS } from '@expense-tracker/domain';

import type { QuestionRole } from '../lexicon/assistant/question-phrases';
import { isFragment, isQuestionWithoutScope } from './query/detect-follow-up';
import { isCondition } from './query/read-conditions';
import { hasRole, includesRole, type Term } from './terms/term';

// Each keyword costs a scan of the history, and a question about money has few.
const MAX_KEYWORD_COUNT = 4;

const TRANSACTION_ROLES: QuestionRole[] = ['expense', 'income', 'possibleIncome', 'refund', 'list', 'items'];
const FINANCE_ROLES: QuestionRole[] = ['net', 'savingsRate', 'tax', 'taxRate', 'budget'];
const REPORT_ROLES: QuestionRole[] = ['category', 'merchant', 'tag', 'currency', 'breakdown', 'compare', 'versus'];
const QUANTITY_ROLES: QuestionRole[] = ['sum', 'count', 'average', 'largest', 'smallest', 'change'];
const FOLLOW_UP_ROLES: QuestionRole[] = [
  'latest',
  'precedingPeriod',
  'followingPeriod',
  'yearEarlier',
  'reference',
  'per',
  'frequency',
  'where',
  'merchant',
];

/** False for a greeting or a question on another subject, which would otherwise be read as a request for a total. */
export function isAboutHistory(terms: readonly Term[], previousQuery: AssistantQuery | null): boolean {
  const keywordCount = terms.filter(({ topic }) => topic?.field === 'keywords').length;
  if (keywordCount > MAX_KEYWORD_COUNT) {
    return false;
  }
  const contentTerms = terms.filter(({ text }) => !text.startsWith('who'));
  const hasMoneyWord =
    terms.some(({ text }) => text === 'money' || text === 'payment') ||
    includesRole(contentTerms, ...TRANSACTION_ROLES, ...FINANCE_ROLES, ...REPORT_ROLES);
  if (hasMoneyWord || terms.filter(isCondition).length > keywordCount) {
    return true;
  }
  const hasPeriod = terms.some(({ period }) => period);
  const hasQuantity = includesRole(terms, ...QUANTITY_ROLES);
  if (keywordCount > 0) {
    const asksForOwnPurchase = includesRole(terms, 'latest') && includesRole(terms, 'subject');
    return (
      hasPeriod || hasQuantity || asksForOwnPurchase || hasRole(terms[0], 'continuation', 'narrowing', 'exclusion')
    );
  }
  if (previousQuery && (isFragment(terms) || isQuestionWithoutScope(terms) || includesRole(terms, 'reference'))) {
    return hasPeriod || hasQuantity || includesRole(terms, ...FOLLOW_UP_ROLES);
  }
  return hasQuantity && (hasPeriod || includesRole(terms, ...TIME_UNITS, 'weekday'));
}
