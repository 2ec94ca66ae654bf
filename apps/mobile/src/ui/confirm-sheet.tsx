import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './button';
import { playWarningHaptic } from './haptics';
import { Sheet } from './sheet';
import type { SheetControl } from './sheet-modal';
import { Text } from './text';
import { SPACING } from './theme';

type ConfirmSheetProps = SheetControl & {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Options of the action, shown above the buttons. */
  children?: ReactNode;
};

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  children,
  ...control
}: ConfirmSheetProps): ReactNode {
  function confirmAction(): void {
    playWarningHaptic();
    control.onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} {...control}>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {children}
      <Button variant="danger" label={confirmLabel} onPress={confirmAction} />
      <Button variant="secondary" label={cancelLabel} onPress={control.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: SPACING.tight, paddingBottom: SPACING.small } });
