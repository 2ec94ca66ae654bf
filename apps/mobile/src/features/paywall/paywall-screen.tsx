import type { ReactNode } from 'react';

import { useDeviceAdapters } from '../../device/device-adapters';
import { Button, navigateBack, PaletteContext, Screen, ScreenHeader } from '../../ui';
import { usePlan } from '../account/use-account';
import { OfferView } from './offer-view';
import { PaywallIntro } from './paywall-intro';
import { PaywallLinks } from './paywall-links';

function SubscriberView(): ReactNode {
  const { billing } = useDeviceAdapters();
  const footer = (
    <>
      <Button label="Done" onPress={navigateBack} />
      <Button variant="secondary" label="Manage subscription" onPress={() => void billing.openSubscriptionSettings()} />
      <PaywallLinks />
    </>
  );
  return (
    <Screen header={<ScreenHeader exit="close" />} footer={footer}>
      <PaywallIntro firstLine="You're on Pro." secondLine="It's all yours." />
    </Screen>
  );
}

export function PaywallScreen(): ReactNode {
  return <PaletteContext value="brand">{usePlan() === 'pro' ? <SubscriberView /> : <OfferView />}</PaletteContext>;
}
