import {
  addDays,
  createSchedule,
  type RecurringRule,
  type Schedule,
  toTransactionTemplate,
} from '@expense-tracker/domain';
import { isEqual, pick } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import {
  Button,
  ConfirmSheet,
  navigateBack,
  playSuccessHaptic,
  playWarningHaptic,
  Row,
  Screen,
  ScreenHeader,
  showToast,
  SwitchRow,
  tryWrite,
  UnsavedChangesGuard,
  useFormatters,
  useLeaveScreen,
  useSheet,
} from '../../ui';
import { useAccount, useReplicaView } from '../account/use-account';
import { resolveTags } from '../transaction-form/resolve-tags';
import {
  createBlankValues,
  type SubmittedFields,
  toFormValues,
  useTransactionForm,
} from '../transaction-form/transaction-form';
import { TypeField } from '../transaction-form/type-fields';
import { type RuleValues, toTransactionFields } from './rule-mutations';
import { ScheduleFields } from './schedule-fields';
import { TemplateFields } from './template-fields';

/** `rule` is undefined for a new rule. */
type RuleFormProps = { rule: RecurringRule | undefined; onSave: (values: RuleValues) => void; onDelete: () => void };

export function RuleForm({ rule, onSave, onDelete }: RuleFormProps): ReactNode {
  const { syncClient } = useAccount();
  const view = useReplicaView();
  const { decimalSeparator, today } = useFormatters();
  const { isLeaving, leaveScreen } = useLeaveScreen();
  const deleteSheet = useSheet();
  const form = useTransactionForm(
    rule
      ? toFormValues(toTransactionFields(rule, today), view, decimalSeparator)
      : createBlankValues(view.profile.homeCurrency, today),
  );
  const initialSchedule = rule ? pick(rule, ['frequency', 'nextDate', 'dayOfMonth']) : createSchedule('monthly', today);
  const wasPaused = rule?.isPaused ?? false;
  const [schedule, setSchedule] = useState<Schedule>(initialSchedule);
  const [isPaused, setIsPaused] = useState(wasPaused);
  const hasChanges = form.formState.isDirty || isPaused !== wasPaused || !isEqual(schedule, initialSchedule);
  const minDate = rule?.lastDate && rule.lastDate >= today ? addDays(rule.lastDate, 1) : today;

  function saveRule(fields: SubmittedFields): void {
    onSave({ template: toTransactionTemplate(resolveTags(syncClient, fields)), schedule, isPaused });
    playSuccessHaptic();
    showToast('success', 'Recurring entry saved');
    leaveScreen(navigateBack);
  }

  function deleteRule(): void {
    onDelete();
    showToast('success', 'Recurring entry deleted');
    leaveScreen(navigateBack);
  }

  const submitForm = form.handleSubmit((fields) => tryWrite(() => saveRule(fields)), playWarningHaptic);
  const footer = (
    <Row gap="gap">
      {rule && <Button variant="danger" label="Delete" isDisabled={isLeaving} onPress={deleteSheet.openSheet} />}
      <Button isFlexible label="Save" isDisabled={isLeaving} onPress={() => void submitForm()} />
    </Row>
  );
  return (
    <Screen header={<ScreenHeader title={rule ? 'Edit recurring entry' : 'New recurring entry'} />} footer={footer}>
      <TypeField form={form} />
      <TemplateFields form={form} />
      <ScheduleFields schedule={schedule} minDate={minDate} onChange={setSchedule}>
        {rule && (
          <SwitchRow title="Pause" subtitle="Skips dates until you resume" isOn={isPaused} onChange={setIsPaused} />
        )}
      </ScheduleFields>
      <ConfirmSheet
        {...deleteSheet.control}
        title="Delete this recurring entry?"
        message="It will stop repeating. The transactions it has already added stay."
        confirmLabel="Delete recurring entry"
        onConfirm={() => tryWrite(deleteRule)}
      />
      <UnsavedChangesGuard hasChanges={hasChanges && !isLeaving} />
    </Screen>
  );
}
