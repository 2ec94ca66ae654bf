import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { Banner } from '../../ui';
import { useIsOffline } from './use-account';

/** Explains a control that is disabled while offline. It renders nothing while there is a connection. */
export function OfflineBanner(): ReactNode {
  return useIsOffline() && <Banner icon={CloudOff} tone="neutral" message="Needs connection" />;
}
