import { isPlainObject } from 'es-toolkit';

import type { Evaluator } from '../data-set';
import { EVALUATION_CONTEXT } from '../evaluation-context';
import { evaluateMessages } from '../message-report';
import { parseDrafts } from '../parse-drafts';

type AmountLabel = { text: string; language: string; expected: { amount: string; currency: string | null } };

export const amountEvaluator: Evaluator = {
  acceptsLabel: ({ text, expected }) => typeof text === 'string' && isPlainObject(expected) && 'amount' in expected,

  evaluateDataSet({ labels }) {
    evaluateMessages(labels as AmountLabel[], 'one draft, with the right amount and currency', ({ text, expected }) => {
      const [draft, extraDraft] = parseDrafts(text, EVALUATION_CONTEXT);
      const hasCurrency = expected.currency === null || draft?.currency === expected.currency;
      return !extraDraft && hasCurrency && Number(draft?.amount) === Number(expected.amount);
    });
  },
};
