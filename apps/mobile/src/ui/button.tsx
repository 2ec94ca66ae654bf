import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { RADII, SIZES, SPACING, TONES, useColors } from './theme';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surfaceMuted' },
  tonal: TONES.primary,
  danger: TONES.danger,
  plain: { foreground: 'primary', background: null },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Takes the free space of a row. */
  isFlexible?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  isFlexible = false,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background } = VARIANTS[variant];
  // Dimmed text without a background would be illegible, and its label can carry a countdown.
  const foreground = isDisabled && !background ? 'textSecondary' : VARIANTS[variant].foreground;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        isDisabled && background && styles.disabled,
      ]}
    >
      {isLoading ? <ActivityIndicator color={colors[foreground]} /> : icon && <Icon icon={icon} color={foreground} />}
      <Text variant={isCompact ? 'secondary' : 'heading'} weight="semibold" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.section,
    paddingVertical: SPACING.small,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.margin },
  flexible: { flex: 1, paddingHorizontal: SPACING.margin },
  disabled: { opacity: 0.4 },
});
