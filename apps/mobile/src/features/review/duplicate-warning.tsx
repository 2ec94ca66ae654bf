import type { DraftFields, DraftsResponse, ReadyDraft, Transaction } from '@expense-tracker/domain';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner, Button, Text, useFormatters, useSheet } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { ChargedAmountOffer } from '../charged-amount/charged-amount-offer';
import { parseValidAmount } from '../transaction-form/parse-valid-amount';
import type { TransactionForm } from '../transaction-form/transaction-form';
import { hasOwnDocument } from './draft-values';
import { DuplicateSheet } from './duplicate-sheet';
import { findDuplicates } from './find-duplicates';

type DuplicateWarningProps = {
  form: TransactionForm;
  batch: DraftsResponse;
  draft: ReadyDraft;
  onAttach: (transaction: Transaction) => void;
  onUsedAsCharge: () => void;
};

/** Applies the form's type, amount, currency and date to `fields`, so that a correction updates the warning. */
function useCorrectedFields({ control }: TransactionForm, fields: DraftFields): DraftFields {
  const { decimalSeparator } = useFormatters();
  const [type, isRefund, amountText, currency, date] = useWatch({
    control,
    name: ['type', 'isRefund', 'amount', 'currency', 'date'],
  });
  const amount = parseValidAmount(amountText, currency, decimalSeparator);
  return useMemo(
    () => ({ ...fields, type, isRefund, amount, currency, date: date || null }),
    [fields, type, isRefund, amount, currency, date],
  );
}

export function DuplicateWarning({ form, batch, draft, onAttach, onUsedAsCharge }: DuplicateWarningProps): ReactNode {
  const view = useReplicaView();
  const { formatDate } = useFormatters();
  const { openSheet, control } = useSheet();
  const fields = useCorrectedFields(form, draft.fields);
  const match = useMemo(
    () => findDuplicates(view, batch, [{ ...draft, fields }]).get(draft.id),
    [view, batch, draft, fields],
  );
  if (!match) {
    return null;
  }

  const { transaction } = match;
  const attachDocument = (): void => {
    control.onClose();
    onAttach(transaction);
  };
  return (
    <>
      <Banner
        tone="warning"
        icon={Copy}
        message={`Possible duplicate of ${transaction.merchant || 'a transaction'} on ${formatDate(transaction.date, 'short')}`}
        onPress={openSheet}
      />
      <DuplicateSheet fields={fields} match={match} {...control}>
        <ChargedAmountOffer draft={{ ...draft, fields }} transactionId={transaction.id} onAccepted={onUsedAsCharge} />
        {hasOwnDocument(draft) && (
          <>
            <Text variant="caption" color="textSecondary" align="center">
              {transaction.attachmentId === null
                ? 'The saved one gets this file and its tax.'
                : 'The saved one gets this tax, and this file replaces its own.'}
            </Text>
            <Button label="Add to the saved one" onPress={attachDocument} />
          </>
        )}
        <Button variant="secondary" label="Keep them separate" onPress={control.onClose} />
      </DuplicateSheet>
    </>
  );
}
