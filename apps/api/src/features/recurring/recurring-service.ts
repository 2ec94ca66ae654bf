import {
  applyRuleUpdate,
  type NewRecurringRule,
  normalizeAmount,
  type RecurringRule,
  type RecurringRuleChange,
  type RecurringRuleUpdate,
  toRecurringRule,
} from '@expense-tracker/domain';

import type { WriteScope } from '../../database/scope';
import { assertDeleted, insertTombstones, isDeleted, resolveMergedId } from '../sync/tombstone-repository';
import { loadReferenceResolver } from '../transactions/reference-resolver';
import { findTransactions } from '../transactions/transaction-queries';
import { createOccurrences, getUserToday } from './occurrence-service';
import { deleteRuleRow, findRule, linkTransactionToRule, upsertRule } from './recurring-repository';
import { parseTemplate } from './recurring-validation';

async function saveRule(scope: WriteScope, rule: RecurringRule): Promise<void> {
  const { amount, currency, taxAmount } = rule;
  const resolveReferences = await loadReferenceResolver(scope);
  await upsertRule(scope, {
    ...rule,
    ...resolveReferences(rule),
    amount: normalizeAmount(amount, currency),
    taxAmount: taxAmount && normalizeAmount(taxAmount, currency),
  });
}

async function findTransactionRule(scope: WriteScope, transactionId: string): Promise<RecurringRule | undefined> {
  const [transaction] = await findTransactions(scope, [transactionId]);
  return transaction?.recurringRuleId ? findRule(scope, transaction.recurringRuleId) : undefined;
}

/**
 * Returns the rule that `change` applies to, or undefined for a deleted one. The occurrences that were due when the
 * user made the change are created first, so that the result does not depend on when the worker last ran.
 */
async function prepareRuleChange(scope: WriteScope, change: RecurringRuleChange): Promise<RecurringRule | undefined> {
  const id = await resolveMergedId(scope, { type: 'rule', id: change.id });
  const rule = await findRule(scope, id);
  if (!rule) {
    await assertDeleted(scope, { type: 'rule', id });
    return undefined;
  }
  const today = getUserToday(scope);
  return createOccurrences(scope, rule, change.changedOn < today ? change.changedOn : today);
}

/** A rule that another device has created for the same transaction absorbs this one. */
export async function createRecurringRule(scope: WriteScope, newRule: NewRecurringRule): Promise<void> {
  const { id, firstOccurrence } = newRule;
  if ((await findRule(scope, id)) || (await isDeleted(scope, { type: 'rule', id }))) {
    return;
  }

  const duplicate = firstOccurrence && (await findTransactionRule(scope, firstOccurrence.id));
  if (duplicate) {
    return insertTombstones(scope, [{ type: 'rule', id, replacementId: duplicate.id, isMerged: true }]);
  }
  await saveRule(scope, toRecurringRule(newRule));
  if (firstOccurrence) {
    await linkTransactionToRule(scope, firstOccurrence.id, id);
  }
}

export async function updateRecurringRule(scope: WriteScope, update: RecurringRuleUpdate): Promise<void> {
  const rule = await prepareRuleChange(scope, update);
  if (rule) {
    const template = parseTemplate({ ...rule, ...update.template });
    await saveRule(scope, applyRuleUpdate(rule, { ...update, template }));
  }
}

export async function deleteRecurringRule(scope: WriteScope, change: RecurringRuleChange): Promise<void> {
  const rule = await prepareRuleChange(scope, change);
  if (rule) {
    await deleteRuleRow(scope, rule.id);
    await insertTombstones(scope, [{ type: 'rule', id: rule.id }]);
  }
}
