import {
  AMOUNT_OPERATOR_LABELS,
  type AssistantContext,
  getWeekdayName,
  type GroupDimension,
  type QueryFilter,
  toMinorUnits,
} from '@expense-tracker/domain';
import { compact } from 'es-toolkit';

import { describePeriod, formatAmount, formatUnitName, joinWords } from './wording';

/** Returns the name that the user knows the group `key` by. */
export function getGroupName(dimension: GroupDimension, key: string, context: AssistantContext): string {
  switch (dimension) {
    case 'category':
      return context.categories.find(({ id }) => id === key)?.name ?? 'a deleted category';
    case 'tag':
      return context.tags.find(({ id }) => id === key)?.name ?? 'a deleted tag';
    case 'merchant':
      return key === '' ? 'No merchant' : (context.merchants.find((merchant) => merchant.key === key)?.name ?? key);
    case 'currency':
      return key;
    case 'weekday':
      return getWeekdayName(Number(key));
    default:
      return formatUnitName(key, dimension, context);
  }
}

/** Names every condition of `filter` except its type and period: "on Groceries at Aldi". */
export function describeConditions(filter: QueryFilter, context: AssistantContext): string {
  const listNames = (dimension: GroupDimension, keys: string[] = []): string[] =>
    keys.map((key) => getGroupName(dimension, key, context));
  const quoteKeywords = (keywords: string[] = []): string[] => keywords.map((keyword) => `“${keyword}”`);
  const amounts = (filter.amountConditions ?? []).map(({ operator, amount }) => {
    const amountText = formatAmount(toMinorUnits(amount, context.homeCurrency), context);
    return `${AMOUNT_OPERATOR_LABELS[operator].toLowerCase()} ${amountText}`;
  });
  const exclusions = [
    ...listNames('category', filter.excludedCategoryIds),
    ...listNames('merchant', filter.excludedMerchantKeys),
    ...listNames('tag', filter.excludedTagIds),
    ...listNames('currency', filter.excludedCurrencies),
    ...quoteKeywords(filter.excludedKeywords),
  ];
  const isIncome = filter.type === 'income';
  const phrases: [preposition: string, names: string[]][] = [
    [isIncome ? 'from' : 'on', listNames('category', filter.categoryIds)],
    [isIncome ? 'from' : 'for', quoteKeywords(filter.keywords)],
    [isIncome ? 'from' : 'at', listNames('merchant', filter.merchantKeys)],
    ['with the tag', listNames('tag', filter.tagIds)],
    ['in', listNames('currency', filter.currencies)],
    ['in amounts of', amounts],
    [filter.hasReceipt ? 'with' : 'without', filter.hasReceipt === undefined ? [] : ['a receipt']],
    ['on', (filter.weekdays ?? []).map((weekday) => `${getWeekdayName(weekday)}s`)],
    ['excluding', exclusions],
  ];
  return compact(phrases.map(([preposition, names]) => names.length > 0 && `${preposition} ${joinWords(names)}`)).join(
    ' ',
  );
}

/** "on Groceries at Aldi in March 2026" */
export function describeFilter(filter: QueryFilter, context: AssistantContext): string {
  return `${describeConditions(filter, context)} ${describePeriod(filter, context)}`.trim();
}

export function getTransactionNoun({ type, isRefund }: QueryFilter): string {
  if (isRefund) {
    return 'refund';
  }
  return type === undefined ? 'transaction' : { expense: 'expense', income: 'incoming payment' }[type];
}
