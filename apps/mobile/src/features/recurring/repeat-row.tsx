import type { Frequency, Transaction } from '@expense-tracker/domain';
import type { ReactNode } from 'react';

import { PickerRow, tryWrite, useFormatters, useSheet } from '../../ui';
import { useAccount, useReplicaView } from '../account/use-account';
import { FREQUENCY_LABELS } from './frequency-labels';
import { FrequencySheet } from './frequency-sheet';
import { openRuleEditor } from './recurring-routes';
import { buildRepeatMutation } from './rule-mutations';

/** The row in Detail that opens the transaction's rule, or creates one. */
export function RepeatRow({ transaction }: { transaction: Transaction }): ReactNode {
  const { syncClient } = useAccount();
  const { formatDate, today } = useFormatters();
  const { openSheet, control } = useSheet();
  const rule = useReplicaView().recurringRules.find(({ id }) => id === transaction.recurringRuleId);

  function repeatTransaction(frequency: Frequency | null): void {
    if (frequency !== null) {
      tryWrite(() => syncClient.enqueueMutations(buildRepeatMutation(transaction, frequency, today)));
    }
  }

  return (
    <>
      {rule ? (
        <PickerRow
          label="Repeat"
          value={`${FREQUENCY_LABELS[rule.frequency]}, ${rule.isPaused ? 'paused' : `next ${formatDate(rule.nextDate, 'short')}`}`}
          onPress={() => openRuleEditor(rule.id)}
        />
      ) : (
        <PickerRow label="Repeat" value="Never" onPress={openSheet} />
      )}
      <FrequencySheet
        {...control}
        date={transaction.date}
        selected={rule?.frequency ?? null}
        onSelect={repeatTransaction}
      />
    </>
  );
}
