import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from './confirm-sheet';
import type { SheetControl } from './sheet-modal';

export function UnsavedChangesSheet(props: SheetControl & { onConfirm: () => void }): ReactNode {
  return (
    <ConfirmSheet
      {...props}
      title="Leave without saving?"
      message="What you entered here will be lost."
      confirmLabel="Leave"
      cancelLabel="Keep editing"
    />
  );
}

/** Asks before the screen is left, by any button or gesture, while `hasChanges` is true. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function leaveScreen(): void {
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <UnsavedChangesSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onConfirm={leaveScreen}
    />
  );
}
