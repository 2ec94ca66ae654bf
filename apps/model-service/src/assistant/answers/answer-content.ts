import type { AssistantReply } from '@expense-tracker/domain';

/** An answer gives `filter` and `transactionCount` only when its figure covers less than the query's filter. */
export type AnswerContent = Partial<Pick<AssistantReply, 'figure' | 'chart' | 'filter' | 'transactionCount'>> & {
  text: string;
  /** The values of `chart` in words. */
  chartText?: string;
};
