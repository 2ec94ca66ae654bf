import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { type ColorName, PaletteContext, RADII, SIZES, SPACING, useColors } from './theme';

type ToastContentProps = { icon: LucideIcon; iconColor: ColorName; message: string | undefined };

const TOAST_DURATIONS_MS = { success: 2000, error: 5000 };

function ToastContent({ icon, iconColor, message }: ToastContentProps): ReactNode {
  const colors = useColors();
  return (
    <Row aria-hidden gap="small" justify="center" style={[styles.toast, { backgroundColor: colors.surfaceMuted }]}>
      <Icon icon={icon} color={iconColor} size={18} />
      <Text variant="label">{message}</Text>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastContent icon={CircleCheck} iconColor="accent" message={text1} />,
  error: ({ text1 }) => <ToastContent icon={CircleAlert} iconColor="danger" message={text1} />,
};

export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: TOAST_DURATIONS_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <PaletteContext value="dark">
      <Toast config={TOAST_CONFIG} topOffset={top + SPACING.small} />
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: SIZES.touchTarget,
    // Wide enough to cover a screen's title.
    minWidth: 208,
    maxWidth: '90%',
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.small,
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.16)',
    borderRadius: RADII.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
});
