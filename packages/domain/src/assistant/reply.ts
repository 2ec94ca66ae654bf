import { object } from 'yup';

import type { BudgetLevel } from '../budgets/budget';
import type { CalendarDate } from '../dates/calendar-date';
import { MAX_MESSAGE_LENGTH } from '../limits';
import type { TransactionFilter } from '../transactions/transaction-filter';
import { createTextSchema } from '../validation/field-schemas';

export const ASSISTANT_DISCLAIMER = 'Informational only, not financial advice';

export const EXAMPLE_QUESTIONS = [
  'What did I spend on food last month?',
  'Where did my money go this month?',
  'Compare this month with last month',
  'What were my biggest expenses?',
  'Am I within my budget?',
];

export type AnswerPoint = {
  label: string;
  /** A second line in a row, or the axis label of a column. */
  caption?: string;
  /** For geometry only. */
  value: number;
  valueText: string;
  filter: TransactionFilter;
  /** The category whose colour the point takes. */
  categoryId?: string;
  /** Marks the side of a comparison that is only context for the other. */
  isBaseline?: boolean;
  /** Set for a budget, whose `value` is the spent fraction of its limit. */
  budgetLevel?: BudgetLevel;
};

/** The values of `columns` are minor units of `currency`. */
export type AnswerChart =
  | { style: 'shares' | 'bars' | 'list'; points: AnswerPoint[] }
  | { style: 'columns'; points: AnswerPoint[]; currency: string };

export type AssistantReply = {
  kind: 'answer' | 'refusal' | 'clarification';
  /** A second line, if there is one, gives the values of `chart` in words. */
  text: string;
  periodFrom: CalendarDate | null;
  periodTo: CalendarDate | null;
  /** Selects exactly the `transactionCount` transactions behind `figure`. */
  filter: TransactionFilter | null;
  transactionCount: number;
  /** The formatted main number, which `text` also contains. */
  figure: string | null;
  chart: AnswerChart | null;
  /** Questions to ask next. */
  suggestions: string[];
};

export type AssistantMessage = { id: string } & (
  { role: 'user'; text: string } | ({ role: 'assistant' } & AssistantReply)
);

/** The JSON body of `POST /ask`. PostgreSQL cannot store the NUL character. */
export const questionSchema = object({
  question: createTextSchema(MAX_MESSAGE_LENGTH)
    .required('Type a question')
    .matches(/^[^\0]*$/, 'The question has a character that is not allowed'),
});

/** Builds a reply that has no figure. */
export function buildTextReply(kind: AssistantReply['kind'], text: string, suggestions: string[]): AssistantReply {
  const scope = { periodFrom: null, periodTo: null, filter: null, transactionCount: 0 };
  return { kind, text, ...scope, figure: null, chart: null, suggestions };
}
