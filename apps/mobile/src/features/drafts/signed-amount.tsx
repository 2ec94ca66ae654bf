import { type DraftFields, findAmountError, isMoneyIn, toMinorUnits } from '@expense-tracker/domain';
import type { ReactNode } from 'react';

import { Column, Text, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';

type SignedAmountProps = { fields: Pick<DraftFields, 'type' | 'isRefund' | 'amount' | 'currency'>; caption?: string };

export function SignedAmount({ fields, caption }: SignedAmountProps): ReactNode {
  const { homeCurrency } = useReplicaView().profile;
  const { formatMoney } = useFormatters();
  const { amount, currency } = fields;
  const sign = isMoneyIn(fields) ? 1n : -1n;
  const currencyDisplay = currency === homeCurrency ? 'symbol' : 'code';
  return (
    <Column align="flex-end">
      <Text weight="semibold" color={sign > 0n ? 'income' : 'text'} isTabular>
        {amount === null || findAmountError(amount, currency)
          ? '—'
          : formatMoney(sign * toMinorUnits(amount, currency), currency, { currencyDisplay, showPlusSign: true })}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary" isTabular>
          {caption}
        </Text>
      )}
    </Column>
  );
}
