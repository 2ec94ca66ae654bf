import type { TransactionFields } from './transaction';

// The fields of a group are sent together, so that edits from two devices cannot combine into an invalid row.
const FIELD_GROUPS: (keyof TransactionFields)[][] = [
  ['amount', 'currency', 'taxAmount', 'chargedAmount', 'chargedCurrency'],
  ['type', 'categoryId'],
  ['isRefund'],
  ['date'],
  ['merchant'],
  ['tagIds'],
  ['note'],
];

/** Returns the fields that an `updateTransaction` mutation must carry to turn `stored` into `edited`. */
export function getChangedFields(stored: TransactionFields, edited: TransactionFields): Partial<TransactionFields> {
  const changedGroups = FIELD_GROUPS.filter((group) =>
    group.some((field) => JSON.stringify(stored[field]) !== JSON.stringify(edited[field])),
  );
  return Object.fromEntries(changedGroups.flat().map((field) => [field, edited[field]]));
}
