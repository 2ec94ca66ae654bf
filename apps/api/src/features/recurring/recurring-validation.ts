import {
  calendarDateSchema,
  createScheduleSchema,
  createTransactionSchema,
  getLatestToday,
  idSchema,
  type NewRecurringRule,
  type RecurringRuleChange,
  type RecurringRuleUpdate,
  type TransactionTemplate,
} from '@expense-tracker/domain';
import { boolean, mixed, object, type ObjectSchema } from 'yup';

export const ruleChangeSchema: ObjectSchema<RecurringRuleChange> = object({
  id: idSchema.required(),
  changedOn: calendarDateSchema.test('not-future', "Check your phone's date", (date) => date <= getLatestToday()),
});

export function parseTemplate(input: unknown): TransactionTemplate {
  return createTransactionSchema(getLatestToday())
    .omit(['date', 'chargedAmount', 'chargedCurrency'])
    .validateSync(input, { stripUnknown: true });
}

export function parseNewRule(input: unknown): NewRecurringRule {
  const schema = createScheduleSchema(getLatestToday()).shape({
    id: idSchema.required(),
    firstOccurrence: object({ id: idSchema.required(), date: calendarDateSchema }).nullable().default(null),
  });
  return { ...schema.validateSync(input, { stripUnknown: true }), ...parseTemplate(input) };
}

/** `template` is validated later, after it has been merged into the stored rule. */
export function parseRuleUpdate(input: unknown): RecurringRuleUpdate {
  const schema = ruleChangeSchema.shape({
    template: mixed<Partial<TransactionTemplate>>(),
    schedule: createScheduleSchema(getLatestToday())
      .shape({ replacedDate: calendarDateSchema })
      .optional()
      .default(undefined),
    isPaused: boolean(),
  });
  return schema.validateSync(input, { stripUnknown: true });
}
