import { type DraftFields, findAmountError, isMoneyIn, toMinorUnits } from '@expense-tracker/domain';
import type { ReactNode } from 'react';

import { AmountColumn, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';

type SignedAmountProps = { fields: Pick<DraftFields, 'type' | 'isRefund' | 'amount' | 'currency'>; caption?: string };

export function SignedAmount({ fields, caption }: SignedAmountProps): ReactNode {
  const { homeCurrency } = useReplicaView().profile;
  const { formatMoney } = useFormatters();
  const { amount, currency } = fields;
  const sign = isMoneyIn(fields) ? 1n : -1n;
  const currencyDisplay = currency === homeCurrency ? 'symbol' : 'code';
  const text =
    amount === null || findAmountError(amount, currency)
      ? '—'
      : formatMoney(sign * toMinorUnits(amount, currency), currency, { currencyDisplay, showPlusSign: true });
  return <AmountColumn text={text} caption={caption} isIncome={sign > 0n} />;
}
