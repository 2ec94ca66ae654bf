import {
  type Budget,
  budgetSchema,
  type DecimalSeparator,
  findAmountError,
  formatAmountInput,
  parseAmountInput,
  toMinorUnits,
} from '@expense-tracker/domain';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import {
  Button,
  ConfirmSheet,
  navigateBack,
  playSuccessHaptic,
  Row,
  Screen,
  ScreenHeader,
  showToast,
  AmountField,
  UnsavedChangesGuard,
  useFormatters,
  useLeaveScreen,
  useSheet,
} from '../../ui';
import { useAccount, useReplicaView } from '../account/use-account';
import { createAmountResolver } from '../transaction-form/amount-resolver';
import { BudgetHistoryCard } from './budget-history-card';
import { useBudgetRoute } from './budget-routes';
import { BudgetScopeField, listUnbudgetedCategoryIds } from './budget-scope-field';

type BudgetValues = Omit<Budget, 'id'>;

/** Returns the minor units of `text`, or null while it is not a valid amount. */
function parseLimit(text: string, currency: string, decimalSeparator: DecimalSeparator): bigint | null {
  const amount = parseAmountInput(text, decimalSeparator);
  return amount === null || findAmountError(amount, currency) !== null ? null : toMinorUnits(amount, currency);
}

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

  const saveBudget = handleSubmit((values) => {
    syncClient.enqueueMutations({ type: 'setBudget', payload: { ...values, id: savedBudget?.id ?? randomUUID() } });
    playSuccessHaptic();
    showToast('success', 'Budget saved');
    leaveScreen(navigateBack);
  });

  function deleteBudget(): void {
    syncClient.enqueueMutations({ type: 'deleteBudget', payload: { categoryId: scopeField.value } });
    showToast('success', 'Budget deleted');
    leaveScreen(navigateBack);
  }

  const footer = (
    <Row gap="gap">
      {savedBudget && <Button variant="danger" label="Delete" isDisabled={isLeaving} onPress={deleteSheet.openSheet} />}
      <Button isFlexible label="Save budget" isDisabled={isLeaving} onPress={() => void saveBudget()} />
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
        limit={parseLimit(amountField.value, currency, decimalSeparator)}
      />
      <ConfirmSheet
        {...deleteSheet.control}
        title="Delete this budget?"
        message="Your transactions stay as they are."
        confirmLabel="Delete budget"
        onConfirm={deleteBudget}
      />
      <UnsavedChangesGuard hasChanges={formState.isDirty && !isLeaving} />
    </Screen>
  );
}
