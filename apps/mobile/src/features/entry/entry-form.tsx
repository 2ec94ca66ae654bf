import type { Frequency, Transaction } from '@expense-tracker/domain';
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
  SAVE_FAILED_MESSAGE,
  Screen,
  ScreenHeader,
  showToast,
  UnsavedChangesGuard,
  useIsCompactLayout,
  useLeaveScreen,
} from '../../ui';
import { RepeatField } from '../recurring/repeat-field';
import {
  type SubmittedFields,
  type TransactionFormValues,
  useTransactionForm,
} from '../transaction-form/transaction-form';
import { TypeField } from '../transaction-form/type-fields';
import { EntryFields } from './entry-fields';
import { Keypad } from './keypad';
import { type EntryPhoto, PhotoField } from './photo-field';

type EntryFormProps = {
  initialValues: TransactionFormValues;
  initialPhoto: EntryPhoto | null;
  /** The transaction being edited. */
  stored?: Transaction;
  onSave: (fields: SubmittedFields, photo: EntryPhoto | null, frequency: Frequency | null) => Promise<void>;
};

export function EntryForm({ initialValues, initialPhoto, stored, onSave }: EntryFormProps): ReactNode {
  const form = useTransactionForm(initialValues);
  const { isDirty, isSubmitting } = form.formState;
  const [type, isRefund] = useWatch({ control: form.control, name: ['type', 'isRefund'] });
  const [changedPhoto, setChangedPhoto] = useState<EntryPhoto | null>();
  const photo = changedPhoto === undefined ? initialPhoto : changedPhoto;
  const [frequency, setFrequency] = useState<Frequency | null>(null);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const { isLeaving, leaveScreen } = useLeaveScreen();
  const isCompact = useIsCompactLayout();

  async function saveEntry(fields: SubmittedFields): Promise<void> {
    try {
      await onSave(fields, photo, frequency);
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
      {!isKeyboardVisible && <Keypad form={form} isCompact={isCompact} />}
      <Button
        label={`Save ${isRefund ? 'refund' : (type ?? '')}`}
        isCompact={isCompact}
        isDisabled={isSubmitting || isLeaving}
        onPress={() => void form.handleSubmit(saveEntry, playWarningHaptic)()}
      />
    </>
  );
  const repeatField = !stored && (
    <RepeatField form={form} isCompact={isCompact} frequency={frequency} onChange={setFrequency} />
  );
  return (
    <Screen header={header} footer={footer}>
      <EntryFields form={form} stored={stored} isCompact={isCompact} repeatField={repeatField} />
      <UnsavedChangesGuard hasChanges={(isDirty || changedPhoto !== undefined || frequency !== null) && !isLeaving} />
    </Screen>
  );
}

const styles = StyleSheet.create({ typeField: { minWidth: 176 } });
