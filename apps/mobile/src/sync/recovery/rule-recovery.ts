import {
  type CalendarDate,
  type MutationRequest,
  type RecurringRule,
  skipDatesBefore,
  toTransactionTemplate,
  type Transaction,
} from '@expense-tracker/domain';
import { isEqual, omit, pick } from 'es-toolkit';

import { type Comparison, pairRows } from './comparison';

function listCreationWrites(rule: RecurringRule, transactions: Transaction[], today: CalendarDate): MutationRequest[] {
  const { id, isPaused, lastDate } = rule;
  const schedule = skipDatesBefore(rule, isPaused ? today : rule.nextDate);
  const occurrence = transactions.findLast(({ recurringRuleId }) => recurringRuleId === id);
  // The date of firstOccurrence becomes the rule's lastDate.
  const firstOccurrence = occurrence && lastDate !== null ? { id: occurrence.id, date: lastDate } : null;
  const creation: MutationRequest = {
    type: 'createRecurringRule',
    payload: { ...toTransactionTemplate(rule), ...schedule, id, firstOccurrence },
  };
  return isPaused
    ? [creation, { type: 'updateRecurringRule', payload: { id, changedOn: today, isPaused } }]
    : [creation];
}

function listUpdateWrites(rule: RecurringRule, serverRule: RecurringRule, today: CalendarDate): MutationRequest[] {
  // The server advances these two dates by itself.
  if (isEqual(omit(rule, ['nextDate', 'lastDate']), omit(serverRule, ['nextDate', 'lastDate']))) {
    return [];
  }
  const hasSameInterval = rule.frequency === serverRule.frequency && rule.dayOfMonth === serverRule.dayOfMonth;
  const schedule = { ...pick(rule, ['frequency', 'nextDate', 'dayOfMonth']), replacedDate: serverRule.nextDate };
  const changes = { template: toTransactionTemplate(rule), schedule: hasSameInterval ? undefined : schedule };
  return [
    { type: 'updateRecurringRule', payload: { ...changes, id: rule.id, changedOn: today, isPaused: rule.isPaused } },
  ];
}

export function listRuleWrites({ device, server, isDeviceAhead }: Comparison, today: CalendarDate): MutationRequest[] {
  const writes: MutationRequest[] = server.recurringRules
    .filter(({ id }) => device.deletedIds.has(id))
    .map(({ id }) => ({ type: 'deleteRecurringRule', payload: { id, changedOn: today } }));
  for (const { deviceRow, serverRow } of pairRows(device.recurringRules, server.recurringRules, server.deletedIds)) {
    if (!serverRow) {
      writes.push(...listCreationWrites(deviceRow, device.transactions, today));
    } else if (isDeviceAhead) {
      writes.push(...listUpdateWrites(deviceRow, serverRow, today));
    }
  }
  return writes;
}
