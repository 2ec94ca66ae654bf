import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from './layout';
import { useBottomPadding } from './screen';
import { type SheetControl, type SheetDismissal, SheetModal } from './sheet-modal';
import { Text } from './text';
import { SPACING } from './theme';

type SheetProps = SheetDismissal & { title: string; action?: ReactNode; children: ReactNode };

/** Holds whether a sheet is open. Spread `control` into the sheet. */
export function useSheet(): { openSheet: () => void; control: SheetControl } {
  const [isOpen, setIsOpen] = useState(false);
  return { openSheet: () => setIsOpen(true), control: { isOpen, onClose: () => setIsOpen(false) } };
}

function SheetContent({
  title,
  action,
  isOpen,
  onClose,
  onDismissAttempt,
  isFlexible,
  children,
}: SheetProps & { isFlexible?: boolean }): ReactNode {
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const paddingBottom = Math.max(useBottomPadding(), keyboardHeight + SPACING.gap);
  return (
    <Column
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onDismissAttempt ?? onClose}
      gap="gap"
      isFlexible={isFlexible}
      style={[styles.content, { paddingBottom }, !isOpen && styles.closing]}
    >
      <Row gap="small" justify="space-between" style={styles.title}>
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

/** A sheet as tall as its contents. It rises with the keyboard, and scrolls when it reaches the top of the screen. */
export function Sheet(props: SheetProps): ReactNode {
  // Less than the full height, because the library does not move a sheet to position 0 when the window is resized.
  const maxHeight = useWindowDimensions().height - useSafeAreaInsets().top - SPACING.margin;
  return (
    <SheetModal {...props} maxHeight={maxHeight}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" showsVerticalScrollIndicator={false}>
        <SheetContent {...props} />
      </BottomSheetScrollView>
    </SheetModal>
  );
}

/** A full-height sheet whose children bring their own virtualised list. */
export function ListSheet(props: SheetProps): ReactNode {
  return (
    <SheetModal {...props} isFullHeight>
      <SheetContent isFlexible {...props} />
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.margin },
  // A second tap must not repeat an action while the sheet slides away.
  closing: { pointerEvents: 'none' },
  title: { paddingLeft: SPACING.tight, paddingTop: SPACING.tight },
});
