import {
  type AssistantContext,
  type AssistantQuery,
  getPeriod,
  isTimeUnit,
  type Metric,
  type Period,
  type QueryFilter,
  type TimeUnit,
  toDateTime,
} from '@expense-tracker/domain';

import { getTrailingPeriod, toPeriod } from '../periods/named-period';

const TWO_SIDED_METRICS: Metric[] = ['net', 'savingsRate'];
const ANY_TYPE_METRICS: Metric[] = ['list', 'count', 'latest', 'earliest'];
/** A refund is not a purchase, so it is neither counted, averaged nor ranked as one. */
export const PURCHASE_METRICS: Metric[] = ['count', 'average', 'largest', 'smallest', 'latest', 'earliest'];

/** The history up to the last complete `unit`, because an unfinished one would lower the average. */
function getDefaultAveragePeriod(unit: TimeUnit, { today, firstDate }: AssistantContext): Period {
  if (unit === 'year') {
    return getTrailingPeriod(toDateTime(today), { years: 1 });
  }
  const start = toDateTime(firstDate !== null && firstDate < today ? firstDate : today).startOf(unit);
  const lastCompleteDay = toDateTime(today).startOf(unit).minus({ days: 1 });
  return toPeriod(start, unit === 'day' || lastCompleteDay < start ? toDateTime(today) : lastCompleteDay);
}

/** Leaves out the unfinished `unit`, which would otherwise be "the cheapest month" only because it is shorter. */
function omitUnfinishedUnit(filter: QueryFilter, unit: TimeUnit, { today, firstDate }: AssistantContext): QueryFilter {
  const lastCompleteDate = toDateTime(today).startOf(unit).minus({ days: 1 }).toISODate();
  const { from = firstDate ?? today, to = today } = filter;
  return from <= lastCompleteDate && lastCompleteDate < to ? { ...filter, from, to: lastCompleteDate } : filter;
}

function completeFilter(
  filter: QueryFilter,
  { metric, averageUnit }: AssistantQuery,
  context: AssistantContext,
): QueryFilter {
  const completed = { ...filter };
  if (TWO_SIDED_METRICS.includes(metric)) {
    completed.type = undefined;
  } else if (!ANY_TYPE_METRICS.includes(metric)) {
    completed.type ??= 'expense';
  }
  if (PURCHASE_METRICS.includes(metric) && completed.type) {
    completed.isRefund ??= false;
  }
  if (filter.from !== undefined || filter.to !== undefined) {
    return completed;
  }
  if (averageUnit) {
    return { ...completed, ...getDefaultAveragePeriod(averageUnit, context) };
  }
  return metric === 'budget' ? { ...completed, ...getPeriod(context.today, 'month') } : completed;
}

/** Fills in what a question leaves unsaid. */
export function applyDefaults(query: AssistantQuery, context: AssistantContext): AssistantQuery {
  const { filter, baselineFilter, groupBy } = query;
  const completedFilter = completeFilter(filter, query, context);
  const ranksLowestPeriod = isTimeUnit(groupBy) && query.order === 'ascending';
  return {
    ...query,
    // "Break down my groceries" asks for more than one group.
    groupBy:
      groupBy === 'category' && filter.categoryIds?.length === 1 && query.metric !== 'budget' ? 'merchant' : groupBy,
    filter: ranksLowestPeriod ? omitUnfinishedUnit(completedFilter, groupBy, context) : completedFilter,
    baselineFilter: baselineFilter && completeFilter(baselineFilter, query, context),
  };
}
