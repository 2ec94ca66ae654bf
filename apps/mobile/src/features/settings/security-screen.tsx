import type { ReactNode } from 'react';

import { Screen, ScreenHeader } from '../../ui';
import { AppLockSection } from '../app-lock/app-lock-section';
import { PasskeySection } from '../passkeys/passkey-section';

export function SecurityScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Passkeys and app lock" />}>
      <PasskeySection />
      <AppLockSection />
    </Screen>
  );
}
