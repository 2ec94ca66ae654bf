import { noop } from 'es-toolkit';
import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';

import { Sheet } from './sheet';
import type { SheetControl } from './sheet-modal';
import { UnsavedChangesSheet } from './unsaved-changes-guard';

type FormSheetProps = SheetControl & { title: string; children: ReactNode };

const SetHasChangesContext = createContext<(hasChanges: boolean) => void>(noop);

/** Tells the enclosing `FormSheet` whether its form has unsaved changes. */
export function useFormSheetGuard(hasChanges: boolean): void {
  const setHasChanges = use(SetHasChangesContext);
  useEffect(() => {
    setHasChanges(hasChanges);
    return () => setHasChanges(false);
  }, [hasChanges, setHasChanges]);
}

/** A sheet that asks before the user dismisses it with unsaved changes. Its form calls `useFormSheetGuard`. */
export function FormSheet({ children, ...sheetProps }: FormSheetProps): ReactNode {
  const [hasChanges, setHasChanges] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const openConfirmation = useCallback(() => setIsConfirming(true), []);
  // The backdrop still reports taps while a saved form slides away.
  if (isConfirming && !sheetProps.isOpen) {
    setIsConfirming(false);
  }
  return (
    <>
      <Sheet {...sheetProps} onDismissAttempt={hasChanges ? openConfirmation : undefined}>
        <SetHasChangesContext value={setHasChanges}>{children}</SetHasChangesContext>
      </Sheet>
      <UnsavedChangesSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={sheetProps.onClose}
      />
    </>
  );
}
