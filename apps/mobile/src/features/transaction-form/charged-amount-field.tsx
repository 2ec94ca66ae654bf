import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { InputRow } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { getChargeLabel } from './charge-texts';
import type { TransactionForm } from './transaction-form';

export function ChargedAmountField({ form, autoFocus }: { form: TransactionForm; autoFocus?: boolean }): ReactNode {
  const { homeCurrency } = useReplicaView().profile;
  const { field, fieldState } = useController({ control: form.control, name: 'chargedAmount' });
  const [type, isRefund, storedCurrency] = useWatch({
    control: form.control,
    name: ['type', 'isRefund', 'chargedCurrency'],
  });
  const chargedCurrency = storedCurrency ?? homeCurrency;

  function changeAmount(text: string): void {
    form.setValue('chargedCurrency', chargedCurrency);
    // Marks the field as touched, which exempts it from useStaleChargeRemoval.
    field.onBlur();
    field.onChange(text);
  }

  return (
    <InputRow
      label={getChargeLabel({ type, isRefund })}
      placeholder="Add amount"
      unit={chargedCurrency}
      error={fieldState.error?.message}
      value={field.value}
      onChangeText={changeAmount}
      autoFocus={autoFocus}
      inputMode="decimal"
    />
  );
}
