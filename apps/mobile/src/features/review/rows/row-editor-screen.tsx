import { Redirect } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactNode, useEffect, useState } from 'react';

import {
  Banner,
  Button,
  navigateBack,
  playWarningHaptic,
  Screen,
  ScreenHeader,
  UnsavedChangesGuard,
  useFormatters,
  useLeaveScreen,
} from '../../../ui';
import { type SubmittedFields, useTransactionForm } from '../../transaction-form/transaction-form';
import { DraftFieldsCard } from '../draft-fields-card';
import { toDraftFormValues, toReviewedFields } from '../draft-values';
import { type RowEditorRequest, rowEditorStore } from './row-editor-route';

const TRANSFER_MESSAGE = 'This seems to only move your own money. Saving it could count the same money twice.';

function RowEditor({ row, onSubmit }: RowEditorRequest): ReactNode {
  const { decimalSeparator } = useFormatters();
  const { isLeaving, leaveScreen } = useLeaveScreen();
  const form = useTransactionForm(toDraftFormValues(row.fields, decimalSeparator));

  function submitRow(fields: SubmittedFields): void {
    onSubmit(toReviewedFields(row.fields, fields));
    leaveScreen(navigateBack);
  }

  return (
    <Screen
      header={<ScreenHeader title="Edit row" />}
      footer={<Button label="Done" onPress={() => void form.handleSubmit(submitRow, playWarningHaptic)()} />}
    >
      {row.fields.transferKind && <Banner tone="neutral" icon={Repeat} message={TRANSFER_MESSAGE} />}
      <DraftFieldsCard form={form} draft={row} />
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isLeaving} />
    </Screen>
  );
}

/** Edits one row of a batch. Nothing is saved until the list is. */
export function RowEditorScreen(): ReactNode {
  const [{ request }] = useState(rowEditorStore.getState);
  useEffect(() => rowEditorStore.setState({ request: null }), []);
  return request ? <RowEditor {...request} /> : <Redirect href="/drafts" />;
}
