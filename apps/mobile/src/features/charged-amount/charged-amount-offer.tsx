import {
  findAmountError,
  getAmountAtDayRate,
  isMoneyIn,
  type ReadyDraft,
  toMinorUnits,
  type Transaction,
} from '@expense-tracker/domain';
import type { ReactNode } from 'react';

import { Button, Card, playSuccessHaptic, showToast, Text, tryWrite, useFormatters } from '../../ui';
import { useAccount, useReplicaView } from '../account/use-account';

type ChargedAmountOfferProps = { draft: ReadyDraft; transactionId: string; onAccepted: () => void };

/** Returns the amount of `draft` when it is a bank's row in the home currency for the foreign `transaction`. */
function findOfferedAmount(draft: ReadyDraft, transaction: Transaction, homeCurrency: string): string | null {
  const { amount, currency } = draft.fields;
  const isBankRow = draft.documentType === 'statement' || draft.source === 'csv';
  const isConversion = currency === homeCurrency && transaction.currency !== homeCurrency;
  const isValid = Number(amount) > 0 && findAmountError(amount ?? '', currency) === null;
  return isBankRow && isConversion && isValid && amount !== transaction.chargedAmount ? amount : null;
}

/** Offers the amount of a statement row as the charged amount of the saved transaction that it duplicates. */
export function ChargedAmountOffer({ draft, transactionId, onAccepted }: ChargedAmountOfferProps): ReactNode {
  const { syncClient } = useAccount();
  const view = useReplicaView();
  const { formatMoney } = useFormatters();
  const { homeCurrency } = view.profile;
  const transaction = view.findTransaction(transactionId);
  const chargedAmount = transaction && findOfferedAmount(draft, transaction, homeCurrency);
  if (!chargedAmount) {
    return null;
  }

  const acceptOffer = (): void => {
    const { id, amount, currency, taxAmount } = transaction;
    const payload = { id, amount, currency, taxAmount, chargedAmount, chargedCurrency: homeCurrency };
    syncClient.enqueueMutations({ type: 'updateTransaction', payload });
    playSuccessHaptic();
    showToast('success', 'Saved transaction updated');
    onAccepted();
  };

  const chargedText = formatMoney(toMinorUnits(chargedAmount, homeCurrency), homeCurrency);
  const dayRateText = formatMoney(getAmountAtDayRate(transaction, homeCurrency), homeCurrency);
  return (
    <Card>
      <Text variant="secondary" color="textSecondary">
        {`${isMoneyIn(transaction) ? 'You received' : 'Your bank charged'} ${chargedText}. At the day's rate it would be ${dayRateText}.`}
      </Text>
      <Button isCompact variant="tonal" label="Use the bank's amount" onPress={() => tryWrite(acceptOffer)} />
    </Card>
  );
}
