import { number, object, type ObjectSchema, string } from 'yup';

import type { TransactionFilter } from '../transactions/transaction-filter';
import { transactionFilterSchema } from '../transactions/transaction-filter-schema';

/** Metrics whose answer is single transactions. */
const ROW_METRICS = ['list', 'largest', 'smallest', 'latest', 'earliest'] as const;
/** Metrics that give one number for any set of transactions, so they can be grouped and compared. */
const SCALAR_METRICS = ['total', 'count', 'average', 'net', 'savingsRate', 'tax', 'taxRate'] as const;
const METRICS = [...ROW_METRICS, ...SCALAR_METRICS, 'share', 'budget'] as const;

export const TIME_UNITS = ['day', 'week', 'month', 'quarter', 'year'] as const;
export const GROUP_DIMENSIONS = ['category', 'merchant', 'tag', 'currency', 'weekday', ...TIME_UNITS] as const;

export const MAX_RANKING_LENGTH = 50;

export type RowMetric = (typeof ROW_METRICS)[number];
export type Metric = (typeof METRICS)[number];
export type TimeUnit = (typeof TIME_UNITS)[number];
export type GroupDimension = (typeof GROUP_DIMENSIONS)[number];

export type QueryFilter = Omit<TransactionFilter, 'ids' | 'searchText'>;

/** What a question asks for. */
export type AssistantQuery = {
  metric: Metric;
  filter: QueryFilter;
  /** The whole for the metric `share`; otherwise the other side of a comparison. */
  baselineFilter?: QueryFilter;
  groupBy?: GroupDimension;
  /** Ranks the groups. Without it, periods are presented in calendar order and other groups in descending order. */
  order?: 'ascending' | 'descending';
  /** The number of groups or transactions to name. */
  limit?: number;
  /** Names only the entry at this 1-based index of the ranking: 2 for "the second largest". It equals `limit`. */
  rank?: number;
  /** Divides the metric by the number of these units in the period. The metric `average` divides by transactions. */
  averageUnit?: TimeUnit;
};

const queryFilterSchema = transactionFilterSchema.omit(['ids', 'searchText']).noUnknown();

/** Strict, so that a condition that the API does not know fails instead of being dropped. */
export const assistantQuerySchema: ObjectSchema<AssistantQuery> = object({
  metric: string().required().oneOf(METRICS),
  filter: queryFilterSchema.required(),
  baselineFilter: queryFilterSchema.optional(),
  groupBy: string().oneOf(GROUP_DIMENSIONS),
  order: string().oneOf(['ascending', 'descending'] as const),
  limit: number().integer().min(1).max(MAX_RANKING_LENGTH),
  rank: number().integer().min(2).max(MAX_RANKING_LENGTH),
  averageUnit: string().oneOf(TIME_UNITS),
})
  .noUnknown()
  .strict();

export function isRowMetric(metric: Metric): metric is RowMetric {
  return ROW_METRICS.some((rowMetric) => rowMetric === metric);
}

export function isScalarMetric(metric: Metric): boolean {
  return SCALAR_METRICS.some((scalarMetric) => scalarMetric === metric);
}

export function isTimeUnit(dimension: string | undefined): dimension is TimeUnit {
  return TIME_UNITS.some((unit) => unit === dimension);
}

/** A query without `groupBy` is grouped too, to show the parts of a total or the cause of a change. */
export function getGroupDimension({ groupBy, filter, metric }: AssistantQuery): GroupDimension {
  return groupBy ?? (filter.categoryIds?.length === 1 && metric !== 'budget' ? 'merchant' : 'category');
}
