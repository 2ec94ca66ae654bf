import {
  type AggregateGroup,
  type AggregateTotals,
  type AssistantAggregates,
  type AssistantContext,
  type AssistantQuery,
  calculateEffectiveTaxRate,
  calculateSavingsRate,
  calculateTotals,
  type FilterAggregates,
  filterTransactions,
  getGroupDimension,
  getWeekday,
  type GroupDimension,
  type IndexedTransaction,
  isRowMetric,
  type QueryFilter,
  type RowMetric,
  toDateTime,
  toDecimalString,
} from '../src';

type Rows = readonly IndexedTransaction[];

function sumTax(rows: Rows, type: IndexedTransaction['type']): bigint {
  return rows.filter((row) => row.type === type).reduce((sum, row) => sum + row.homeTaxMinorUnits, 0n);
}

function sumRows(rows: Rows, currency: string): AggregateTotals {
  const { income, expenses, expenseTax } = calculateTotals(rows);
  return {
    count: rows.length,
    income: toDecimalString(income, currency),
    expenses: toDecimalString(expenses, currency),
    incomeTax: toDecimalString(sumTax(rows, 'income'), currency),
    expenseTax: toDecimalString(expenseTax, currency),
  };
}

function listGroupKeys(row: IndexedTransaction, dimension: GroupDimension): string[] {
  switch (dimension) {
    case 'category':
      return [row.categoryId];
    case 'merchant':
      return [row.merchantKey];
    case 'tag':
      return row.tagIds;
    case 'currency':
      return [row.currency];
    case 'weekday':
      return [String(getWeekday(row.date))];
    default:
      return [toDateTime(row.date).startOf(dimension).toISODate()];
  }
}

function calculateRankingValue(rows: Rows, { metric, filter }: AssistantQuery): number | null {
  const totals = calculateTotals(rows);
  const amount = Number(filter.type === 'income' ? totals.income : totals.expenses) * (filter.isRefund ? -1 : 1);
  switch (metric) {
    case 'count':
      return rows.length;
    case 'average':
      return amount / rows.length;
    case 'net':
      return Number(totals.net);
    case 'savingsRate':
      return calculateSavingsRate(totals);
    case 'tax':
      return Number(sumTax(rows, filter.type ?? 'expense'));
    case 'taxRate':
      return calculateEffectiveTaxRate(totals);
    default:
      return amount;
  }
}

function rankGroups(rows: Rows, query: AssistantQuery, currency: string): AggregateGroup[] {
  const rowsByKey = new Map<string, Rows>();
  for (const row of rows) {
    for (const key of listGroupKeys(row, getGroupDimension(query))) {
      rowsByKey.set(key, [...(rowsByKey.get(key) ?? []), row]);
    }
  }
  const direction = query.order === 'ascending' ? 1 : -1;
  return [...rowsByKey]
    .map(([key, groupRows]) => {
      const value = calculateRankingValue(groupRows, query);
      return { key, groupRows, rank: value === null ? Number.MAX_VALUE : direction * value };
    })
    .sort((left, right) => left.rank - right.rank || (left.key < right.key ? -1 : 1))
    .map(({ key, groupRows }) => ({ key, ...sumRows(groupRows, currency) }));
}

function rankRows(rows: Rows, metric: RowMetric): Rows {
  const newestFirst = [...rows].sort((left, right) =>
    (right.date + right.createdAt).localeCompare(left.date + left.createdAt),
  );
  switch (metric) {
    case 'earliest':
      return newestFirst.reverse();
    case 'largest':
      return newestFirst.sort((left, right) => Number(right.amountHome) - Number(left.amountHome));
    case 'smallest':
      return newestFirst.sort((left, right) => Number(left.amountHome) - Number(right.amountHome));
    default:
      return newestFirst;
  }
}

/** Computes with the domain's functions what the API computes in SQL. */
export function calculateReferenceAggregates(
  history: Rows,
  query: AssistantQuery,
  context: AssistantContext,
): AssistantAggregates {
  const { metric, filter, baselineFilter, limit = 1 } = query;
  const selectRows = (rowFilter: QueryFilter): Rows => filterTransactions(history, rowFilter, context);
  const aggregateRows = (rows: Rows): FilterAggregates => ({
    totals: sumRows(rows, context.homeCurrency),
    groups: isRowMetric(metric) ? [] : rankGroups(rows, query, context.homeCurrency),
  });
  const allKeywords = [filter, baselineFilter ?? {}].flatMap(({ keywords = [], excludedKeywords = [] }) => [
    ...keywords,
    ...excludedKeywords,
  ]);
  return {
    query,
    context,
    ...aggregateRows(selectRows(filter)),
    baseline: baselineFilter ? aggregateRows(selectRows(baselineFilter)) : null,
    transactions: isRowMetric(metric) ? rankRows(selectRows(filter), metric).slice(0, limit) : [],
    budgets: [],
    unmatchedKeywords: [...new Set(allKeywords)].filter((keyword) => selectRows({ keywords: [keyword] }).length === 0),
  };
}
