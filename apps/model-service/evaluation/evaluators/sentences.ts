import { addDays, type DraftFields, type TransactionType } from '@expense-tracker/domain';

import type { Evaluator } from '../data-set';
import { EVALUATION_CONTEXT } from '../evaluation-context';
import { evaluateMessages } from '../message-report';
import { parseDrafts } from '../parse-drafts';
import { matchesMerchant } from '../score-fields';

type ExpectedDraft = {
  type: TransactionType;
  isRefund?: boolean;
  amount: string;
  currency: string;
  category: string | null;
  daysAgo: number | null;
  merchant: string | null;
  taxAmount: string | null;
};
type SentenceLabel = { text: string; language: string; homeCurrency: string; expected: ExpectedDraft[] };

/** A null expected value is not scored. */
function matchesDraft(draft: DraftFields | undefined, expected: ExpectedDraft): boolean {
  return (
    draft?.type === expected.type &&
    draft.isRefund === (expected.isRefund ?? false) &&
    Number(draft.amount) === Number(expected.amount) &&
    draft.currency === expected.currency &&
    (expected.category === null || draft.categoryId === expected.category) &&
    (expected.daysAgo === null || draft.date === addDays(EVALUATION_CONTEXT.today, -expected.daysAgo)) &&
    (expected.merchant === null || matchesMerchant(draft.merchant ?? '', expected.merchant)) &&
    (expected.taxAmount === null || Number(draft.taxAmount) === Number(expected.taxAmount))
  );
}

export const sentenceEvaluator: Evaluator = {
  acceptsLabel: ({ text, expected }) => typeof text === 'string' && Array.isArray(expected),

  evaluateDataSet({ labels }) {
    evaluateMessages(labels as SentenceLabel[], 'every field right', ({ text, homeCurrency, expected }) => {
      const drafts = parseDrafts(text, { ...EVALUATION_CONTEXT, homeCurrency });
      return (
        drafts.length === expected.length && expected.every((fields, index) => matchesDraft(drafts[index], fields))
      );
    });
  },
};
