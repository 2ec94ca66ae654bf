import { buildTextReply, getPeriod } from '@expense-tracker/domain';

import type { Assistant } from '../src/features/assistant/assistant';

/** Reads every question as "What did I spend this month?". */
export function createFakeAssistant(): Assistant {
  return {
    interpretQuestion: (_question, { today }) =>
      Promise.resolve({ query: { metric: 'total', filter: { ...getPeriod(today, 'month'), type: 'expense' } } }),

    answer(_question, { query: { filter }, totals, context }) {
      const figure = `${context.homeCurrency} ${totals.expenses}`;
      return Promise.resolve({
        ...buildTextReply('answer', `Sample answer: you spent ${figure} this month.`, []),
        periodFrom: filter.from ?? null,
        periodTo: filter.to ?? null,
        filter,
        transactionCount: totals.count,
        figure,
      });
    },
  };
}
