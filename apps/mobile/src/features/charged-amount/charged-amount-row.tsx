import { isMoneyIn, toMinorUnits } from '@expense-tracker/domain';
import type { ReactNode } from 'react';

import type { LocalTransaction } from '../../sync/transaction-overlay';
import { FormSheet, PickerRow, useFormatters, useSheet } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { getChargeLabel } from '../transaction-form/charge-texts';
import { ChargedAmountForm } from './charged-amount-form';

/** The row in Detail that shows and edits the charged amount of a foreign transaction. */
export function ChargedAmountRow({ transaction }: { transaction: LocalTransaction }): ReactNode {
  const { homeCurrency } = useReplicaView().profile;
  const { formatMoney } = useFormatters();
  const { openSheet, control } = useSheet();
  const { chargedAmount, chargedCurrency } = transaction;
  const currencyDisplay = chargedCurrency === homeCurrency ? 'symbol' : 'code';
  const value =
    chargedAmount === null || chargedCurrency === null
      ? 'Add amount'
      : formatMoney(toMinorUnits(chargedAmount, chargedCurrency), chargedCurrency, { currencyDisplay });
  return (
    <>
      <PickerRow label={getChargeLabel(transaction)} value={value} onPress={openSheet} />
      <FormSheet title={isMoneyIn(transaction) ? 'Amount received' : 'Amount charged'} {...control}>
        <ChargedAmountForm transaction={transaction} onSaved={control.onClose} />
      </FormSheet>
    </>
  );
}
