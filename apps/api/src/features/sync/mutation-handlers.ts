import {
  budgetSchema,
  categorySchema,
  idSchema,
  type MutationType,
  tagSchema,
  TRANSACTION_TYPES,
} from '@expense-tracker/domain';
import { array, object, type Schema, string } from 'yup';

import type { WriteScope } from '../../database/scope';
import { deleteBudget, setBudget } from '../budgets/budget-service';
import { createCategory, deleteCategory, updateCategory } from '../categories/category-service';
import { attachDraft, discardDrafts } from '../drafts/draft-service';
import { createRecurringRule, deleteRecurringRule, updateRecurringRule } from '../recurring/recurring-service';
import { parseNewRule, parseRuleUpdate, ruleChangeSchema } from '../recurring/recurring-validation';
import { createTag, deleteTag, updateTag } from '../tags/tag-service';
import { categorizeTransactions, tagTransactions } from '../transactions/bulk-edit-service';
import { metadataListSchema, restoreTransactionMetadata } from '../transactions/restore-metadata';
import { createTransactions, deleteTransactions, updateTransaction } from '../transactions/transaction-service';
import { parseNewTransactions } from '../transactions/transaction-validation';

/** Validates `payload` and applies it. It throws `ValidationError` or `ApiError` to reject the mutation. */
type MutationHandler = (scope: WriteScope, payload: unknown) => Promise<void>;

const id = idSchema.required();
const ids = array(id).required();
const entitySchema = object({ id });
const selectionSchema = object({ transactionIds: ids });

function createHandler<Payload>(
  schema: Schema<Payload>,
  applyPayload: (scope: WriteScope, payload: NoInfer<Payload>) => Promise<void>,
): MutationHandler {
  return (scope, payload) => applyPayload(scope, schema.validateSync(payload, { stripUnknown: true }));
}

export const MUTATION_HANDLERS: Record<MutationType, MutationHandler> = {
  createTransaction: (scope, payload) => createTransactions(scope, parseNewTransactions([payload])),
  createTransactions: createHandler(object({ transactions: array().required() }), (scope, { transactions }) =>
    createTransactions(scope, parseNewTransactions(transactions)),
  ),
  // The changed fields are validated after they have been merged into the stored row.
  updateTransaction: (scope, payload) => updateTransaction(scope, entitySchema.validateSync(payload)),
  deleteTransaction: createHandler(entitySchema, (scope, payload) => deleteTransactions(scope, [payload.id])),
  restoreTransactionMetadata: createHandler(metadataListSchema, restoreTransactionMetadata),

  tagTransactions: createHandler(selectionSchema.shape({ addedTagIds: ids, removedTagIds: ids }), tagTransactions),
  categorizeTransactions: createHandler(
    selectionSchema.shape({ type: string().required().oneOf(TRANSACTION_TYPES), categoryId: id }),
    categorizeTransactions,
  ),
  deleteTransactions: createHandler(selectionSchema, (scope, { transactionIds }) =>
    deleteTransactions(scope, transactionIds),
  ),

  createCategory: createHandler(categorySchema.shape({ id }), createCategory),
  updateCategory: createHandler(categorySchema.omit(['kind']).partial().shape({ id }), updateCategory),
  deleteCategory: createHandler(object({ id, replacementId: idSchema.nullable().default(null) }), deleteCategory),

  createTag: createHandler(tagSchema.shape({ id }), createTag),
  updateTag: createHandler(tagSchema.shape({ id }), updateTag),
  deleteTag: createHandler(entitySchema, deleteTag),

  setBudget: createHandler(budgetSchema.shape({ id }), setBudget),
  deleteBudget: createHandler(object({ categoryId: idSchema.nullable().defined() }), deleteBudget),

  createRecurringRule: (scope, payload) => createRecurringRule(scope, parseNewRule(payload)),
  updateRecurringRule: (scope, payload) => updateRecurringRule(scope, parseRuleUpdate(payload)),
  deleteRecurringRule: createHandler(ruleChangeSchema, deleteRecurringRule),

  attachDraft: createHandler(object({ transactionId: id, draftId: id }), attachDraft),
  discardDrafts: createHandler(object({ draftIds: ids }), discardDrafts),
};
