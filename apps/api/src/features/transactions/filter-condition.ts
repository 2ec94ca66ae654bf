import { buildKeywordPattern, type QueryFilter, RECEIPT_DOCUMENT_TYPES } from '@expense-tracker/domain';
import { compact } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';

import { matchAnyId } from '../../database/sql-helpers';

type Condition = RawBuilder<unknown>;

function listValueConditions(
  included: string[] | undefined = [],
  excluded: string[] | undefined = [],
  matchAny: (values: string[]) => Condition,
): Condition[] {
  return compact([included.length > 0 && matchAny(included), excluded.length > 0 && sql`not (${matchAny(excluded)})`]);
}

/** The SQL equivalent of `filterTransactions`, as a condition on the table `transactions`. */
export function buildFilterCondition(userId: string, filter: QueryFilter): RawBuilder<boolean> {
  const { from, to, type, isRefund, hasReceipt, hasTaxAmount, weekdays = [], amountConditions = [] } = filter;
  const conditions = compact([
    sql`transactions.user_id = ${userId}`,
    from !== undefined && sql`date >= ${from}`,
    to !== undefined && sql`date <= ${to}`,
    type !== undefined && sql`type = ${type}`,
    isRefund !== undefined && sql`is_refund = ${isRefund}`,
    hasTaxAmount !== undefined && sql`(tax_amount is not null) = ${hasTaxAmount}`,
    hasReceipt !== undefined &&
      sql`exists (
        select from attachments
        where attachments.user_id = ${userId} and attachments.id = transactions.attachment_id
          and document_type = any(${RECEIPT_DOCUMENT_TYPES})
      ) = ${hasReceipt}`,
    weekdays.length > 0 && sql`extract(isodow from date)::integer = any(${weekdays}::integer[])`,
    ...amountConditions.map(({ operator, amount }) => sql`amount_home ${sql.raw(operator)} ${amount}::numeric`),
    ...listValueConditions(
      filter.categoryIds,
      filter.excludedCategoryIds,
      (ids) => sql`category_id = ${matchAnyId(ids)}`,
    ),
    ...listValueConditions(filter.currencies, filter.excludedCurrencies, (codes) => sql`currency = any(${codes})`),
    ...listValueConditions(
      filter.merchantKeys,
      filter.excludedMerchantKeys,
      (keys) => sql`merchant_key = any(${keys})`,
    ),
    ...listValueConditions(
      filter.keywords,
      filter.excludedKeywords,
      (keywords) => sql`search_key ~ ${buildKeywordPattern(keywords)}`,
    ),
    ...listValueConditions(
      filter.tagIds,
      filter.excludedTagIds,
      (ids) => sql`exists (
        select from transaction_tags as link
        where link.user_id = ${userId} and link.transaction_id = transactions.id and link.tag_id = ${matchAnyId(ids)}
      )`,
    ),
  ]);
  return sql<boolean>`${sql.join(conditions, sql` and `)}`;
}
