import { addDays, type CalendarDate } from '../dates/calendar-date';
import type { Charge, TransactionFields } from '../transactions/transaction';
import { type Schedule, skipDatesBefore } from './schedule';

/** The fields that each occurrence copies. */
export type TransactionTemplate = Omit<TransactionFields, 'date' | keyof Charge>;

export type RecurringRule = TransactionTemplate &
  Schedule & {
    id: string;
    /** The date of the latest occurrence, deleted or not. `nextDate` is always later, so no date is created twice. */
    lastDate: CalendarDate | null;
    isPaused: boolean;
  };

export type NewRecurringRule = TransactionTemplate &
  Schedule & {
    id: string;
    /** The existing transaction that the rule repeats. */
    firstOccurrence: { id: string; date: CalendarDate } | null;
  };

/** `changedOn` is the device's date of the change. A queued change can reach the server days later. */
export type RecurringRuleChange = { id: string; changedOn: CalendarDate };

/** `replacedDate` is the rule's `nextDate` as the device knew it. */
type ScheduleEdit = Schedule & { replacedDate: CalendarDate };

export type RecurringRuleUpdate = RecurringRuleChange & {
  template?: Partial<TransactionTemplate>;
  schedule?: ScheduleEdit;
  isPaused?: boolean;
};

export function toTransactionTemplate(fields: TransactionTemplate): TransactionTemplate {
  const { type, isRefund, amount, currency, taxAmount, merchant, categoryId, tagIds, note } = fields;
  return { type, isRefund, amount, currency, taxAmount, merchant, categoryId, tagIds, note };
}

export function toRecurringRule({ firstOccurrence, ...fields }: NewRecurringRule): RecurringRule {
  return { ...fields, lastDate: firstOccurrence?.date ?? null, isPaused: false };
}

function resolveScheduleEdit({ lastDate }: RecurringRule, { replacedDate, ...schedule }: ScheduleEdit): Schedule {
  if (lastDate === null) {
    return schedule;
  }
  // The edit moves the occurrence of replacedDate. If that was created while the edit was queued, it is not repeated.
  const remainingSchedule =
    lastDate >= replacedDate ? skipDatesBefore(schedule, addDays(schedule.nextDate, 1)) : schedule;
  return skipDatesBefore(remainingSchedule, addDays(lastDate, 1));
}

/** The app and the API both use it. Resuming skips the dates that passed during the pause. */
export function applyRuleUpdate(rule: RecurringRule, update: RecurringRuleUpdate): RecurringRule {
  const { changedOn, template, schedule, isPaused = rule.isPaused } = update;
  const edited = { ...rule, ...template, ...(schedule && resolveScheduleEdit(rule, schedule)), isPaused };
  const isResumed = rule.isPaused && !isPaused;
  return isResumed ? { ...edited, ...skipDatesBefore(edited, changedOn) } : edited;
}
