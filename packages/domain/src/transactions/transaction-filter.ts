import type { CalendarDate } from '../dates/calendar-date';
import { getWeekday } from '../dates/weekday';
import { type AmountCondition, meetsAmountCondition } from './amount-condition';
import type { IndexedTransaction } from './indexed-transaction';
import { buildKeywordPattern } from './keyword-pattern';
import { hasReceipt } from './receipt';
import type { TransactionType } from './transaction';
import { createSearchPredicate, type SearchCatalog } from './transaction-search';

/**
 * Selects transactions for the list, chart taps, exports and the assistant. Every given field must match. A list
 * matches any of its values, an `excluded` list none of them, and an empty list does not restrict.
 */
export type TransactionFilter = {
  from?: CalendarDate;
  to?: CalendarDate;
  /** 1 is Monday and 7 is Sunday. */
  weekdays?: number[];
  type?: TransactionType;
  isRefund?: boolean;
  hasReceipt?: boolean;
  /** A recorded tax amount of 0 is present, not missing. */
  hasTaxAmount?: boolean;
  ids?: string[];
  categoryIds?: string[];
  tagIds?: string[];
  currencies?: string[];
  merchantKeys?: string[];
  /** Whole words or phrases of the merchant or note. */
  keywords?: string[];
  excludedCategoryIds?: string[];
  excludedTagIds?: string[];
  excludedCurrencies?: string[];
  excludedMerchantKeys?: string[];
  excludedKeywords?: string[];
  /** Unlike in the other lists, every entry must match. */
  amountConditions?: AmountCondition[];
  searchText?: string;
};

export const EXCLUSION_FIELDS = {
  categoryIds: 'excludedCategoryIds',
  merchantKeys: 'excludedMerchantKeys',
  keywords: 'excludedKeywords',
  tagIds: 'excludedTagIds',
  currencies: 'excludedCurrencies',
} as const;

export type ExcludableField = keyof typeof EXCLUSION_FIELDS;

function isValueAllowed(value: string, included: string[] | undefined, excluded?: string[]): boolean {
  return (!included?.length || included.includes(value)) && !excluded?.includes(value);
}

function hasAnyTag(transaction: IndexedTransaction, tagIds: string[]): boolean {
  return transaction.tagIds.some((tagId) => tagIds.includes(tagId));
}

function compileKeywords(keywords: string[] | undefined): RegExp | null {
  return keywords?.length ? new RegExp(buildKeywordPattern(keywords)) : null;
}

export function filterTransactions<Row extends IndexedTransaction>(
  transactions: readonly Row[],
  filter: TransactionFilter,
  catalog: SearchCatalog,
): Row[] {
  const { from, to, weekdays, type, isRefund, tagIds, excludedTagIds, amountConditions, searchText = '' } = filter;
  const matchesSearch = createSearchPredicate(searchText, catalog);
  const keywordPattern = compileKeywords(filter.keywords);
  const excludedKeywordPattern = compileKeywords(filter.excludedKeywords);
  return transactions.filter(
    (row) =>
      (from === undefined || row.date >= from) &&
      (to === undefined || row.date <= to) &&
      (type === undefined || row.type === type) &&
      (isRefund === undefined || row.isRefund === isRefund) &&
      (filter.hasReceipt === undefined || hasReceipt(row) === filter.hasReceipt) &&
      (filter.hasTaxAmount === undefined || (row.taxAmount !== null) === filter.hasTaxAmount) &&
      isValueAllowed(row.id, filter.ids) &&
      isValueAllowed(row.categoryId, filter.categoryIds, filter.excludedCategoryIds) &&
      isValueAllowed(row.currency, filter.currencies, filter.excludedCurrencies) &&
      isValueAllowed(row.merchantKey, filter.merchantKeys, filter.excludedMerchantKeys) &&
      (!tagIds?.length || hasAnyTag(row, tagIds)) &&
      (!excludedTagIds || !hasAnyTag(row, excludedTagIds)) &&
      (!keywordPattern || keywordPattern.test(row.searchKey)) &&
      !excludedKeywordPattern?.test(row.searchKey) &&
      (!weekdays?.length || weekdays.includes(getWeekday(row.date))) &&
      (!amountConditions || amountConditions.every((condition) => meetsAmountCondition(row.amountHome, condition))) &&
      (searchText === '' || matchesSearch(row)),
  );
}
