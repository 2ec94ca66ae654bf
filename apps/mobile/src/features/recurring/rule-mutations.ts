import {
  type CalendarDate,
  createRepeatSchedule,
  type Frequency,
  getChangedFields,
  type MutationRequest,
  NO_CHARGE,
  type RecurringRule,
  type Schedule,
  toTransactionTemplate,
  type TransactionFields,
  type TransactionTemplate,
} from '@expense-tracker/domain';
import { randomUUID } from 'expo-crypto';

/** What the editor submits. */
export type RuleValues = { template: TransactionTemplate; schedule: Schedule; isPaused: boolean };

/** Makes `transaction` the first occurrence of a new rule. */
export function buildRepeatMutation(
  transaction: TransactionFields & { id: string },
  frequency: Frequency,
  today: CalendarDate,
): MutationRequest {
  const { id, date } = transaction;
  const fields = { ...toTransactionTemplate(transaction), ...createRepeatSchedule(frequency, date, today) };
  return { type: 'createRecurringRule', payload: { ...fields, id: randomUUID(), firstOccurrence: { id, date } } };
}

/** Completes `template`, so that the transaction form can edit it. */
export function toTransactionFields(template: TransactionTemplate, date: CalendarDate): TransactionFields {
  return { ...toTransactionTemplate(template), ...NO_CHARGE, date };
}

/** Carries only what differs from `original`, so that edits to different fields on two devices both survive. */
export function buildRuleUpdate(original: RecurringRule, edited: RuleValues, today: CalendarDate): MutationRequest {
  const { template, schedule, isPaused } = edited;
  const isRescheduled = schedule.frequency !== original.frequency || schedule.nextDate !== original.nextDate;
  return {
    type: 'updateRecurringRule',
    payload: {
      id: original.id,
      changedOn: today,
      template: getChangedFields(toTransactionFields(original, today), toTransactionFields(template, today)),
      ...(isRescheduled && { schedule: { ...schedule, replacedDate: original.nextDate } }),
      ...(isPaused !== original.isPaused && { isPaused }),
    },
  };
}
