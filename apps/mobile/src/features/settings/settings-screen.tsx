import { hasProAccess } from '@expense-tracker/domain';
import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import Repeat from 'lucide-react-native/icons/repeat';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { Screen, ScreenHeader, SettingsRow, SettingsSection } from '../../ui';
import { usePlan } from '../account/use-account';
import { AccountSections } from './account-sections';
import { HomeCurrencyRow } from './home-currency-row';
import { PlanCard } from './plan-card';

export function SettingsScreen(): ReactNode {
  const isFreePlan = !hasProAccess(usePlan());
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <PlanCard />
      <SettingsSection title="Money">
        <HomeCurrencyRow />
        <SettingsRow icon={Wallet} title="Budgets" onPress={() => router.navigate('/budgets')} />
        <SettingsRow icon={Repeat} title="Recurring" onPress={() => router.navigate('/recurring')} />
        <SettingsRow icon={Tag} title="Categories & Tags" onPress={() => router.navigate('/categories')} />
        <SettingsRow
          icon={Landmark}
          title="Tax report"
          isLocked={isFreePlan}
          onPress={() => router.navigate('/tax-report')}
        />
      </SettingsSection>
      <AccountSections />
    </Screen>
  );
}
