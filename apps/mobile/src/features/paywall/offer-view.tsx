import type { BillingPeriod } from '@expense-tracker/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { NetworkError } from '../../api/network-error';
import { Banner, Button, Column, Screen, ScreenHeader, Text, useIsCompactLayout, useIsTextLarge } from '../../ui';
import { PaywallIntro } from './paywall-intro';
import { PaywallLink, PaywallLinks } from './paywall-links';
import { PlanOptions, PlanOptionsSkeleton } from './plan-options';
import { useCheckout } from './use-checkout';
import { useStorePrices } from './use-store-prices';

export function OfferView(): ReactNode {
  const isCompact = useIsCompactLayout();
  const isTextLarge = useIsTextLarge();
  const [period, setPeriod] = useState<BillingPeriod>('year');
  const { runAction, runningAction, notice } = useCheckout();
  const prices = useStorePrices();
  const isRestoring = runningAction === 'restore';
  const priceErrorMessage =
    prices.error instanceof NetworkError ? 'Needs connection' : "The store isn't available right now";

  const purchaseControls = (
    <>
      {notice && <Banner icon={CircleAlert} {...notice} />}
      {prices.isPending && <PlanOptionsSkeleton />}
      {prices.isSuccess && <PlanOptions prices={prices.data} selectedPeriod={period} onSelect={setPeriod} />}
      {prices.isError ? (
        <>
          <Banner icon={CloudOff} tone="neutral" message={priceErrorMessage} />
          <Button icon={RefreshCw} label="Retry" isLoading={prices.isFetching} onPress={() => void prices.refetch()} />
        </>
      ) : (
        <Button
          label={period === 'month' ? 'Continue with monthly' : 'Continue with yearly'}
          isDisabled={prices.isPending || isRestoring}
          isLoading={runningAction !== null && !isRestoring}
          onPress={() => runAction(period)}
        />
      )}
      <Column>
        <Text variant="caption" color="textSecondary" align="center">
          {prices.isSuccess ? `${prices.data[period].displayPrice} a ${period}. ` : ''}Renews until you cancel.
        </Text>
        <PaywallLinks>
          <PaywallLink
            label={isRestoring ? 'Restoring…' : 'Restore purchases'}
            isDisabled={runningAction !== null}
            onPress={() => runAction('restore')}
          />
        </PaywallLinks>
      </Column>
    </>
  );

  // With large text the controls scroll, because they can be taller than a small screen.
  return (
    <Screen header={<ScreenHeader exit="close" />} footer={!isTextLarge && purchaseControls}>
      <PaywallIntro isCompact={isCompact || isTextLarge} firstLine="Let Pro do" secondLine="the typing." />
      {isTextLarge && (
        <Column gap="gap" style={styles.scrollingControls}>
          {purchaseControls}
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ scrollingControls: { marginTop: 'auto' } });
