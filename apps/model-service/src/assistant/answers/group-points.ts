import {
  type AggregateGroup,
  type AnswerPoint,
  type AssistantAggregates,
  getGroupDimension,
  type GroupDimension,
  type QueryFilter,
  toDateTime,
} from '@expense-tracker/domain';

import { getUnitPeriod } from '../periods/named-period';
import { getGroupName } from './describe-filter';
import { measureTotals } from './measure';

function narrowFilter(filter: QueryFilter, dimension: GroupDimension, key: string): QueryFilter {
  switch (dimension) {
    case 'category':
      return { ...filter, categoryIds: [key] };
    case 'merchant':
      return { ...filter, merchantKeys: [key] };
    case 'tag':
      return { ...filter, tagIds: [key] };
    case 'currency':
      return { ...filter, currencies: [key] };
    case 'weekday':
      return { ...filter, weekdays: [Number(key)] };
    default: {
      const period = getUnitPeriod(toDateTime(key), dimension);
      const { from = period.from, to = period.to } = filter;
      return { ...filter, from: from > period.from ? from : period.from, to: to < period.to ? to : period.to };
    }
  }
}

/** Returns a point for each of `groups` for which the query's metric is defined. */
export function buildGroupPoints(groups: readonly AggregateGroup[], aggregates: AssistantAggregates): AnswerPoint[] {
  const { query, context } = aggregates;
  const dimension = getGroupDimension(query);
  return groups.flatMap((group) => {
    const measurement = measureTotals(group, query.filter, aggregates);
    const filter = narrowFilter(query.filter, dimension, group.key);
    if (!measurement) {
      return [];
    }
    return {
      label: getGroupName(dimension, group.key, context),
      value: measurement.value.toNumber(),
      valueText: measurement.text,
      filter,
      categoryId: filter.categoryIds?.length === 1 ? filter.categoryIds[0] : undefined,
    };
  });
}
