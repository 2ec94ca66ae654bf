import { CURRENCIES, type DecimalString } from '@expense-tracker/domain';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { type ReactNode, useState } from 'react';

import { getErrorMessage } from '../../api/network-error';
import { showToast } from '../../ui';
import { saveProfile } from '../account/save-profile';
import { useAccount } from '../account/use-account';
import { BudgetStep } from './budget-step';
import { CurrencyStep } from './currency-step';

function getDeviceCurrency(): string {
  const [{ currencyCode }] = getLocales();
  return CURRENCIES.find(({ code, isWithdrawn }) => code === currencyCode && !isWithdrawn)?.code ?? 'USD';
}

/** The layout replaces this screen with Home once the replica has the saved profile. */
export function OnboardingScreen(): ReactNode {
  const account = useAccount();
  const [homeCurrency, setHomeCurrency] = useState(getDeviceCurrency);
  const [step, setStep] = useState<'currency' | 'budget'>('currency');

  const completion = useMutation({
    async mutationFn(monthlyAmount: DecimalString | null) {
      await saveProfile(account, { homeCurrency });
      if (monthlyAmount !== null) {
        const budget = { id: randomUUID(), categoryId: null, monthlyAmount, currency: homeCurrency };
        account.syncClient.enqueueMutations({ type: 'setBudget', payload: budget });
      }
    },
    onError: (error) => showToast('error', getErrorMessage(error)),
  });

  if (step === 'currency') {
    return <CurrencyStep currency={homeCurrency} onChange={setHomeCurrency} onContinue={() => setStep('budget')} />;
  }
  return (
    <BudgetStep
      currency={homeCurrency}
      isSaving={completion.isPending}
      onBack={() => setStep('currency')}
      onFinish={completion.mutate}
    />
  );
}
