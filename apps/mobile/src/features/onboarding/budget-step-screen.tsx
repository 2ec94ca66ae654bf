import { budgetSchema } from '@expense-tracker/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { AmountField, Button, Screen, ScreenHeader, ScreenIntro, useFormatters } from '../../ui';
import { createAmountResolver } from '../transaction-form/amount-resolver';
import { useOnboardingCompletion } from './use-onboarding-completion';

export function BudgetStepScreen(): ReactNode {
  const { currency } = useLocalSearchParams<{ currency: string }>();
  const { mutate: finishOnboarding, isPending: isSaving } = useOnboardingCompletion(currency);
  const { decimalSeparator } = useFormatters();
  const defaultValues = { monthlyAmount: '', currency };
  const { control, handleSubmit } = useForm({
    defaultValues,
    resolver: createAmountResolver<typeof defaultValues, typeof defaultValues>(
      budgetSchema,
      ['monthlyAmount'],
      decimalSeparator,
    ),
  });
  const { field, fieldState } = useController({ control, name: 'monthlyAmount' });
  const submitBudget = handleSubmit(({ monthlyAmount }) => finishOnboarding(monthlyAmount));

  const footer =
    field.value === '' ? (
      <Button variant="secondary" label="Skip for now" isLoading={isSaving} onPress={() => finishOnboarding(null)} />
    ) : (
      <Button label="Set budget" isLoading={isSaving} onPress={() => void submitBudget()} />
    );
  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <ScreenIntro
        title="A monthly budget?"
        message="Home will show how much of it is left. It's optional, and easy to change."
      />
      <AmountField
        label={`Monthly budget in ${currency}`}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        autoFocus
      />
    </Screen>
  );
}
