import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { createStore, useStore } from 'zustand';

import { Column } from './layout';

const openSheetCount = createStore(() => 0);

/** Hides `SheetUnderlay` from TalkBack while `isOpen`. Android has no equivalent of `accessibilityViewIsModal`. */
export function useHiddenUnderlay(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return;
    }
    openSheetCount.setState((count) => count + 1);
    return () => openSheetCount.setState((count) => count - 1);
  }, [isOpen]);
}

/** Wraps the screens that sheets cover. Not collapsable, because a change of flattening would detach the native stack. */
export function SheetUnderlay({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useStore(openSheetCount, (count) => count > 0);
  return (
    <Column isFlexible collapsable={false} importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}>
      {children}
    </Column>
  );
}
