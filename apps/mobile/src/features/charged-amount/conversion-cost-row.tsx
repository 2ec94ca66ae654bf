import {
  calculatePercentage,
  getAbsoluteValue,
  getAmountAtDayRate,
  getConversionCost,
  type Transaction,
} from '@expense-tracker/domain';
import type { ReactNode } from 'react';

import { DetailRow, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { getConversionCostLabel } from '../transaction-form/charge-texts';

/** The difference between the charged amount and the amount at the day's rate. */
export function ConversionCostRow({ transaction }: { transaction: Transaction }): ReactNode {
  const { homeCurrency } = useReplicaView().profile;
  const { formatMoney, formatPercent } = useFormatters();
  const conversionCost = getConversionCost(transaction, homeCurrency);
  const difference = getAbsoluteValue(conversionCost);
  return (
    <DetailRow
      label={getConversionCostLabel(conversionCost)}
      value={formatMoney(difference, homeCurrency)}
      annotation={formatPercent(calculatePercentage(difference, getAmountAtDayRate(transaction, homeCurrency)), 1)}
    />
  );
}
