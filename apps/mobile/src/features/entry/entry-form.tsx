import type { Transaction } from '@expense-tracker/domain';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import {
  Button,
  Column,
  navigateBack,
  playSuccessHaptic,
  playWarningHaptic,
  RowGroup,
  Screen,
  ScreenHeader,
  showToast,
  UnsavedChangesGuard,
} from '../../ui';
import { AmountDisplay } from './amount-display';
import { ConvertedAmount } from './converted-amount';
import { DetailsField } from './details-field';
import { CategoryChips } from './fields/category-field';
import { CurrencyField } from './fields/currency-field';
import { DateField } from './fields/date-field';
import { MerchantField } from './fields/merchant-field';
import { TypeField } from './fields/type-fields';
import { Keypad } from './keypad';
import { type EntryPhoto, PhotoField } from './photo-field';
import {
  SAVE_FAILED_MESSAGE,
  type SubmittedFields,
  type TransactionFormValues,
  useTransactionForm,
} from './transaction-form';
import { useLeaveScreen } from './use-leave-screen';

type EntryFormProps = {
  initialValues: TransactionFormValues;
  initialPhoto: EntryPhoto | null;
  /** The transaction being edited. */
  stored?: Transaction;
  onSave: (fields: SubmittedFields, photo: EntryPhoto | null) => Promise<void>;
};

export function EntryForm({ initialValues, initialPhoto, stored, onSave }: EntryFormProps): ReactNode {
  const form = useTransactionForm(initialValues);
  const { isDirty, isSubmitting } = form.formState;
  const [type, isRefund] = useWatch({ control: form.control, name: ['type', 'isRefund'] });
  const [changedPhoto, setChangedPhoto] = useState<EntryPhoto | null>();
  const photo = changedPhoto === undefined ? initialPhoto : changedPhoto;
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const { isLeaving, leaveScreen } = useLeaveScreen();

  async function saveEntry(fields: SubmittedFields): Promise<void> {
    try {
      await onSave(fields, photo);
      playSuccessHaptic();
      leaveScreen(navigateBack);
    } catch {
      showToast('error', SAVE_FAILED_MESSAGE);
    }
  }

  const header = (
    <ScreenHeader
      exit="close"
      title={
        <Column style={styles.typeField}>
          <TypeField form={form} />
        </Column>
      }
      action={<PhotoField photo={photo} onChange={setChangedPhoto} />}
    />
  );
  const footer = (
    <>
      {!isKeyboardVisible && <Keypad form={form} />}
      <Button
        label={`Save ${isRefund ? 'refund' : (type ?? '')}`}
        isDisabled={isSubmitting || isLeaving}
        onPress={() => void form.handleSubmit(saveEntry, playWarningHaptic)()}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Column align="center" justify="center" style={styles.amount}>
        <CurrencyField form={form} />
        <AmountDisplay form={form} />
        <ConvertedAmount form={form} stored={stored} />
      </Column>
      <CategoryChips key={type} form={form} />
      <RowGroup>
        <MerchantField form={form} />
        <DateField form={form} />
        <DetailsField form={form} />
      </RowGroup>
      <UnsavedChangesGuard hasChanges={(isDirty || changedPhoto !== undefined) && !isLeaving} />
    </Screen>
  );
}

const styles = StyleSheet.create({ typeField: { minWidth: 176 }, amount: { flexGrow: 1 } });
