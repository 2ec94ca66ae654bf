import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useEffect } from 'react';

import { useDeviceAdapters } from '../../device/device-adapters';
import { Button, Column, EmptyState, IconTile, PaletteContext, ScreenFrame, SPACING, useBottomPadding } from '../../ui';

type LockScreenProps = { isLocked: boolean; onUnlock: () => void };

/** Opens the system's prompt as soon as `isLocked` is true. */
export function LockScreen({ isLocked, onUnlock }: LockScreenProps): ReactNode {
  const { deviceSecurity } = useDeviceAdapters();
  const paddingBottom = useBottomPadding();
  const { mutate: verifyUser, isPending } = useMutation({
    mutationFn: () => deviceSecurity.verifyUser('Unlock AI Expense Tracker'),
    onSuccess(result) {
      // `unavailable` also unlocks: the passcode was removed, which only its owner can do.
      if (result !== 'failed') {
        onUnlock();
      }
    },
  });

  useEffect(() => {
    if (isLocked) {
      verifyUser();
    }
  }, [isLocked, verifyUser]);

  return (
    <PaletteContext value="brand">
      <ScreenFrame>
        <Column isFlexible style={{ paddingHorizontal: SPACING.margin, paddingBottom }}>
          <EmptyState
            illustration={<IconTile icon={Lock} size={72} />}
            title="Locked"
            message="Use your face, fingerprint or passcode to continue."
          />
          <Button label="Unlock" isLoading={isPending} onPress={() => verifyUser()} />
        </Column>
      </ScreenFrame>
    </PaletteContext>
  );
}
