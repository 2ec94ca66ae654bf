import { type Budget, budgetSchema, formatAmountInput, toMinorUnits } from '@expense-tracker/domain';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import {
  AmountField,
  Button,
  ConfirmSheet,
  navigateBack,
  playSuccessHaptic,
  playWarningHaptic,
  Row,
  Screen,
  ScreenHeader,
  showToast,
  tryWrite,
  UnsavedChangesGuard,
  useFormatters,
  useLeaveScreen,
  useSheet,
} from '../../ui';
import { useAccount, useReplicaView } from '../account/use-account';
import { createAmountResolver } from '../transaction-form/amount-resolver';
import { parseValidAmount } from '../transaction-form/parse-valid-amount';
import { BudgetHistoryCard } from './budget-history-card';
import { useBudgetRoute } from './budget-routes';
import { BudgetScopeField, listUnbudgetedCategoryIds } from './budget-scope-field';

type BudgetValues = Omit<Budget, 'id'>;

export function BudgetEditorScreen(): ReactNode {
  const { syncClient } = useAccount();
  const view = useReplicaView();
  const { decimalSeparator } = useFormatters();
  const route = useBudgetRoute();
  const { isLeaving, leaveScreen } = useLeaveScreen();
  const deleteSheet = useSheet();
  // Read once, so that the screen does not change while it slides away after Save or Delete.
  const [savedBudget] = useState(view.budgets.find(({ categoryId }) => categoryId === route.categoryId));
  const [currency] = useState(view.profile.homeCurrency);

  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      categoryId: savedBudget ? savedBudget.categoryId : (listUnbudgetedCategoryIds(view)[0] ?? null),
      monthlyAmount: formatAmountInput(savedBudget?.monthlyAmount ?? '', decimalSeparator),
      currency,
    },
    resolver: createAmountResolver<BudgetValues, BudgetValues>(budgetSchema, ['monthlyAmount'], decimalSeparator),
  });
  const { field: scopeField } = useController({ control, name: 'categoryId' });
  const { field: amountField, fieldState: amountState } = useController({ control, name: 'monthlyAmount' });
  const typedAmount = parseValidAmount(amountField.value, currency, decimalSeparator);

  function saveBudget(values: BudgetValues): void {
    syncClient.enqueueMutations({ type: 'setBudget', payload: { ...values, id: savedBudget?.id ?? randomUUID() } });
    playSuccessHaptic();
    showToast('success', 'Budget saved');
    leaveScreen(navigateBack);
  }

  function deleteBudget(): void {
    syncClient.enqueueMutations({ type: 'deleteBudget', payload: { categoryId: scopeField.value } });
    showToast('success', 'Budget deleted');
    leaveScreen(navigateBack);
  }

  const submitForm = handleSubmit((values) => tryWrite(() => saveBudget(values)), playWarningHaptic);
  const footer = (
    <Row gap="gap">
      {savedBudget && <Button variant="danger" label="Delete" isDisabled={isLeaving} onPress={deleteSheet.openSheet} />}
      <Button isFlexible label="Save budget" isDisabled={isLeaving} onPress={() => void submitForm()} />
    </Row>
  );
  return (
    <Screen header={<ScreenHeader title={savedBudget ? 'Edit budget' : 'New budget'} />} footer={footer}>
      <BudgetScopeField categoryId={scopeField.value} onChange={savedBudget ? undefined : scopeField.onChange} />
      <AmountField
        label={`Monthly amount in ${currency}`}
        value={amountField.value}
        onChangeText={amountField.onChange}
        error={amountState.error?.message}
        autoFocus={!savedBudget}
        selectTextOnFocus
      />
      <BudgetHistoryCard
        categoryId={scopeField.value}
        lastMonth={route.month}
        limit={typedAmount === null ? null : toMinorUnits(typedAmount, currency)}
      />
      <ConfirmSheet
        {...deleteSheet.control}
        title="Delete this budget?"
        message="Your transactions stay as they are."
        confirmLabel="Delete budget"
        onConfirm={() => tryWrite(deleteBudget)}
      />
      <UnsavedChangesGuard hasChanges={formState.isDirty && !isLeaving} />
    </Screen>
  );
}
