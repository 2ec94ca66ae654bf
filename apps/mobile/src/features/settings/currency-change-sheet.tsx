import { type Budget, convertBudget } from '@expense-tracker/domain';
import { useMutation } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/network-error';
import {
  AmountColumn,
  Button,
  ListRow,
  SettingsSection,
  Sheet,
  type SheetControl,
  showToast,
  SPACING,
  Text,
  useFormatters,
} from '../../ui';
import { OfflineBanner } from '../account/offline-banner';
import { saveProfile } from '../account/save-profile';
import { useAccount, useIsOffline, useReplicaView } from '../account/use-account';

function ConvertedBudgetRow({ budget, currency }: { budget: Budget; currency: string }): ReactNode {
  const { formatOriginalAmount } = useFormatters();
  const { categories, rateSnapshot } = useReplicaView();
  const amounts = (
    <AmountColumn
      text={formatOriginalAmount(convertBudget(budget, currency, rateSnapshot).monthlyAmount, currency)}
      caption={`was ${formatOriginalAmount(budget.monthlyAmount, budget.currency)}`}
    />
  );
  return (
    <ListRow title={categories.find(({ id }) => id === budget.categoryId)?.name ?? 'Overall'} trailing={amounts} />
  );
}

export function CurrencyChangeSheet({ currency, ...control }: SheetControl & { currency: string }): ReactNode {
  const account = useAccount();
  const isOffline = useIsOffline();
  const budgets = sortBy(useReplicaView().budgets, [({ categoryId }) => categoryId !== null]);
  const change = useMutation({
    mutationFn: () => saveProfile(account, { homeCurrency: currency }),
    onSuccess() {
      control.onClose();
      showToast('success', `Your home currency is now ${currency}`);
    },
    onError: (error) => showToast('error', getErrorMessage(error)),
  });

  return (
    <Sheet title={`Switch to ${currency}?`} {...control}>
      <Text color="textSecondary" style={styles.message}>
        Totals will be shown in {currency}, with each transaction converted at the rate of its own date. The original
        amounts stay as they are.
      </Text>
      {budgets.length > 0 && (
        <SettingsSection title="Your budgets at the latest rate">
          {budgets.map((budget) => (
            <ConvertedBudgetRow key={budget.id} budget={budget} currency={currency} />
          ))}
        </SettingsSection>
      )}
      <OfflineBanner />
      <Button
        label={`Switch to ${currency}`}
        isDisabled={isOffline}
        isLoading={change.isPending}
        onPress={() => change.mutate()}
      />
      <Button variant="secondary" label="Cancel" isDisabled={change.isPending} onPress={control.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: SPACING.tight } });
