import { BottomSheetBackdrop, type BottomSheetBackdropProps, BottomSheetModal } from '@gorhom/bottom-sheet';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHiddenUnderlay } from './sheet-underlay';
import { applyOpacity, PaletteContext, SPACING, useColors, usePaletteName } from './theme';

export type SheetControl = { isOpen: boolean; onClose: () => void };

export type SheetDismissal = SheetControl & {
  /** When set, a swipe cannot close the sheet, and the backdrop and back button call this instead of closing it. */
  onDismissAttempt?: () => void;
};

type SheetModalProps = SheetDismissal & { isFullHeight?: boolean; maxHeight?: number; children: ReactNode };

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const OPEN_SNAP_INDEX = 0;
const SHEET_ANIMATION = { duration: 250 };

function Backdrop(props: BottomSheetBackdropProps & { onPress?: () => void }): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={OPEN_SNAP_INDEX}
      disappearsOnIndex={-1}
      // With "none", the library would not call `onPress`.
      pressBehavior={props.onPress ? OPEN_SNAP_INDEX : 'close'}
      accessibilityLabel="Close sheet"
    />
  );
}

/** Keeps VoiceOver inside the sheet. A modal view hides only its siblings, and this one is a sibling of the screens. */
function ModalContainer({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

/** While `isOpen`, Android's back button calls `onClose` instead of leaving the screen. */
export function useAndroidBack({ isOpen, onClose }: SheetControl): void {
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);
}

/** A declarative bottom sheet. Its contents render in a portal, outside the contexts of the screen that opens it. */
export function SheetModal({
  isOpen,
  onClose,
  onDismissAttempt,
  isFullHeight = false,
  maxHeight,
  children,
}: SheetModalProps): ReactNode {
  const colors = useColors();
  const paletteName = usePaletteName();
  const { top } = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // The library never presents a modal again once it has been dismissed while closed.
  const isPresentedRef = useRef(false);
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <Backdrop {...props} onPress={onDismissAttempt} />,
    [onDismissAttempt],
  );
  useAndroidBack({ isOpen, onClose: onDismissAttempt ?? onClose });
  useHiddenUnderlay(isOpen);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={SHEET_ANIMATION}
      backdropComponent={renderBackdrop}
      backgroundStyle={[styles.background, { backgroundColor: colors.background, borderColor: colors.border }]}
      containerComponent={ModalContainer}
      enableDynamicSizing={!isFullHeight}
      enablePanDownToClose={!onDismissAttempt}
      handleIndicatorStyle={[styles.handle, { backgroundColor: applyOpacity(colors.textSecondary, 0.3) }]}
      maxDynamicContentSize={maxHeight}
      onDismiss={handleDismiss}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      stackBehavior="push"
      topInset={top + SPACING.gap}
    >
      <PaletteContext value={paletteName}>{children}</PaletteContext>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: { borderRadius: 0, borderTopLeftRadius: 32, borderTopRightRadius: 32, borderTopWidth: 1 },
  handle: { width: 40, height: 5 },
});
