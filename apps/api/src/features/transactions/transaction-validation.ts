import {
  createTransactionSchema,
  getLatestToday,
  idSchema,
  type NewTransaction,
  type TransactionFields,
} from '@expense-tracker/domain';
import type { ObjectSchema } from 'yup';

/** Uses the latest date on Earth as today, so that travel between entry and sync cannot invalidate a queued row. */
function createServerSchema(): ObjectSchema<TransactionFields> {
  return createTransactionSchema(getLatestToday());
}

export function parseTransactionFields(input: unknown): TransactionFields {
  return createServerSchema().validateSync(input, { stripUnknown: true });
}

export function parseNewTransactions(inputs: unknown[]): NewTransaction[] {
  const schema = createServerSchema().shape({ id: idSchema.required(), draftId: idSchema });
  return inputs.map((input) => schema.validateSync(input, { stripUnknown: true }));
}
