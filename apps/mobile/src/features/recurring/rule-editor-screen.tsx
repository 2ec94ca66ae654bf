import { skipDatesBefore } from '@expense-tracker/domain';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useFormatters } from '../../ui';
import { useAccount, useReplicaView } from '../account/use-account';
import { NotFoundScreen } from '../not-found/not-found-screen';
import { RuleForm } from './rule-form';
import { buildRuleUpdate, type RuleValues } from './rule-mutations';

export function RuleEditorScreen(): ReactNode {
  const { ruleId } = useLocalSearchParams<{ ruleId?: string }>();
  const { syncClient } = useAccount();
  const { recurringRules } = useReplicaView();
  const { today } = useFormatters();
  // One id for the life of the screen, so that saving twice cannot create a second rule.
  const [id] = useState(() => ruleId ?? randomUUID());
  // Fixed at the first render, so that a change arriving from another device is not mistaken for the user's own.
  const [original] = useState(() => {
    const rule = recurringRules.find((candidate) => candidate.id === id);
    return rule && { ...rule, ...skipDatesBefore(rule, today) };
  });
  if (ruleId !== undefined && !original) {
    return <NotFoundScreen />;
  }

  function saveRule(values: RuleValues): void {
    syncClient.enqueueMutations(
      original
        ? buildRuleUpdate(original, values, today)
        : {
            type: 'createRecurringRule',
            payload: { ...values.template, ...values.schedule, id, firstOccurrence: null },
          },
    );
  }

  function deleteRule(): void {
    syncClient.enqueueMutations({ type: 'deleteRecurringRule', payload: { id, changedOn: today } });
  }

  return <RuleForm rule={original} onSave={saveRule} onDelete={deleteRule} />;
}
