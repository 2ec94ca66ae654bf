import type { Budget } from '../budgets/budget';
import type { DecimalString } from '../money/minor-units';
import type { Transaction } from '../transactions/transaction';
import type { AssistantContext } from './interpretation';
import type { AssistantQuery } from './query';

export const MAX_GROUP_COUNT = 1000;

/** Sums in the home currency, net of refunds. */
export type AggregateTotals = {
  count: number;
  income: DecimalString;
  expenses: DecimalString;
  incomeTax: DecimalString;
  expenseTax: DecimalString;
};

/** `key` is an id, a merchant key, a currency code, a weekday number or the first date of a period. */
export type AggregateGroup = AggregateTotals & { key: string };

export type FilterAggregates = {
  totals: AggregateTotals;
  /** The first `MAX_GROUP_COUNT` groups, ranked by the query's metric. */
  groups: AggregateGroup[];
};

export type RankedTransaction = Pick<
  Transaction,
  'id' | 'type' | 'isRefund' | 'amountHome' | 'date' | 'merchant' | 'categoryId'
>;

/** Everything that an answer is written from. */
export type AssistantAggregates = FilterAggregates & {
  query: AssistantQuery;
  /** Lists only the merchants that the query or a group refers to. */
  context: AssistantContext;
  /** The aggregates of the query's `baselineFilter`. */
  baseline: FilterAggregates | null;
  /** Empty unless the query has a row metric. */
  transactions: RankedTransaction[];
  budgets: Budget[];
  /** The query's keywords that occur in none of the user's transactions. */
  unmatchedKeywords: string[];
};

/** The JSON body of the model service's `POST /answer`. */
export type AnswerRequest = { question: string; aggregates: AssistantAggregates };
