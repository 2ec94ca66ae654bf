import {
  BUNDLED_RATE_SNAPSHOT,
  convertAmount,
  findAmountError,
  getExchangeRate,
  isSnapshotStale,
  needsNewRate,
  parseAmountInput,
  toMinorUnits,
  type Transaction,
} from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Text, UncertaintyNotice, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { getChargeLabel } from './charge-texts';
import type { TransactionForm } from './transaction-form';

type ConvertedAmountProps = {
  form: TransactionForm;
  /** The transaction being edited, whose rate applies while its date and currency are unchanged. */
  stored?: Transaction;
};

/** Shows a foreign amount in the home currency as it is typed. */
export function ConvertedAmount({ form, stored }: ConvertedAmountProps): ReactNode {
  const { decimalSeparator, formatDate, formatMoney, formatOriginalAmount, today } = useFormatters();
  const { profile, rateSnapshot } = useReplicaView();
  const [amountText, currency, date] = useWatch({ control: form.control, name: ['amount', 'currency', 'date'] });
  const [type, isRefund, chargedText, chargedCurrency] = useWatch({
    control: form.control,
    name: ['type', 'isRefund', 'chargedAmount', 'chargedCurrency'],
  });
  const { homeCurrency } = profile;
  if (currency === homeCurrency) {
    return null;
  }
  const chargedAmount = parseAmountInput(chargedText, decimalSeparator) ?? '';
  if (chargedCurrency !== null && findAmountError(chargedAmount, chargedCurrency) === null) {
    return (
      <Text variant="label" weight="regular" color="textSecondary">
        {`${getChargeLabel({ type, isRefund })} ${formatOriginalAmount(chargedAmount, chargedCurrency)}`}
      </Text>
    );
  }

  const request = { currency, homeCurrency, date: date || today };
  const rate =
    stored && !needsNewRate(stored, request) ? stored : getExchangeRate([rateSnapshot, BUNDLED_RATE_SNAPSHOT], request);
  const amountHome = convertAmount(
    parseAmountInput(amountText, decimalSeparator) ?? '0',
    rate.rateToHome,
    homeCurrency,
  );
  const formattedAmount = formatMoney(toMinorUnits(amountHome, homeCurrency), homeCurrency);
  if (rate !== stored && rate.isRateEstimated && isSnapshotStale(rateSnapshot, today)) {
    return (
      <UncertaintyNotice message={`About ${formattedAmount} · rates from ${formatDate(rate.rateDate, 'short')}`} />
    );
  }
  const rateName = rate.rateDate === today ? "today's rate" : `the rate of ${formatDate(rate.rateDate, 'short')}`;
  return (
    <Text variant="label" weight="regular" color="textSecondary">
      {rate.isRateEstimated ? `About ${formattedAmount}` : `${formattedAmount} at ${rateName}`}
    </Text>
  );
}
