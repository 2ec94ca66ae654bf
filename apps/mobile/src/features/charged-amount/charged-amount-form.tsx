import { getAmountAtDayRate, isMoneyIn } from '@expense-tracker/domain';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { editTransaction } from '../../sync/edit-transaction';
import type { LocalTransaction } from '../../sync/transaction-overlay';
import {
  Button,
  DetailRow,
  playSuccessHaptic,
  playWarningHaptic,
  Row,
  RowGroup,
  SPACING,
  Text,
  tryWrite,
  useFormatters,
  useFormSheetGuard,
} from '../../ui';
import { useAccount, useReplicaView } from '../account/use-account';
import { ChargedAmountField } from '../transaction-form/charged-amount-field';
import { parseValidAmount } from '../transaction-form/parse-valid-amount';
import { resolveTags } from '../transaction-form/resolve-tags';
import { type SubmittedFields, toFormValues, useTransactionForm } from '../transaction-form/transaction-form';
import { ConversionCostRow } from './conversion-cost-row';

type ChargedAmountFormProps = { transaction: LocalTransaction; onSaved: () => void };

export function ChargedAmountForm({ transaction, onSaved }: ChargedAmountFormProps): ReactNode {
  const { syncClient } = useAccount();
  const view = useReplicaView();
  const { homeCurrency } = view.profile;
  const { decimalSeparator, formatMoney, formatOriginalAmount } = useFormatters();
  // Fixed at the first render, so that a change arriving from another device is not mistaken for the user's own.
  const [original] = useState(transaction);
  const form = useTransactionForm(toFormValues(original, view, decimalSeparator));
  const [text, chargedCurrency] = useWatch({ control: form.control, name: ['chargedAmount', 'chargedCurrency'] });
  const chargedAmount = parseValidAmount(text, homeCurrency, decimalSeparator);
  const isComparable = chargedCurrency === homeCurrency && chargedAmount !== null && Number(chargedAmount) > 0;
  const originalAmount = formatOriginalAmount(original.amount, original.currency);
  useFormSheetGuard(form.formState.dirtyFields.chargedAmount === true);

  function saveCharge(fields: SubmittedFields): void {
    editTransaction(syncClient, original, resolveTags(syncClient, fields));
    playSuccessHaptic();
    onSaved();
  }

  function submitForm(): void {
    void form.handleSubmit((fields) => tryWrite(() => saveCharge(fields)), playWarningHaptic)();
  }

  function removeCharge(): void {
    form.setValue('chargedAmount', '', { shouldTouch: true });
    submitForm();
  }

  return (
    <>
      <Text color="textSecondary" style={styles.message}>
        {`Enter what really ${isMoneyIn(original) ? 'reached' : 'left'} your account for ${originalAmount}. Your totals will use it.`}
      </Text>
      <RowGroup>
        <ChargedAmountField form={form} autoFocus />
        <DetailRow
          label="At the day's rate"
          value={formatMoney(getAmountAtDayRate(original, homeCurrency), homeCurrency)}
        />
        {isComparable ? (
          <ConversionCostRow transaction={{ ...original, chargedAmount, amountHome: chargedAmount }} />
        ) : (
          <DetailRow label="Conversion cost" value="—" />
        )}
      </RowGroup>
      <Row gap="gap">
        {original.chargedAmount !== null && <Button variant="danger" label="Remove" onPress={removeCharge} />}
        <Button isFlexible label="Save amount" onPress={submitForm} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: SPACING.tight } });
