import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADII, SIZES, SPACING, TONES, useColors } from './theme';
import { Touchable } from './touchable';

const VARIANTS = {
  surface: { foreground: 'text', background: 'surface' },
  muted: { foreground: 'text', background: 'surfaceMuted' },
  selected: { foreground: 'background', background: 'text' },
  warning: TONES.warning,
  danger: TONES.danger,
} as const;

export type ChipVariant = keyof typeof VARIANTS;

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  variant?: ChipVariant;
  leading?: ReactNode;
  trailingIcon?: LucideIcon;
};

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'surface',
  leading,
  trailingIcon,
}: ChipProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={variant === 'selected'}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <Row style={[styles.chip, { backgroundColor: colors[background] }]}>
        {leading}
        <Text variant="label" color={foreground} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={foreground} size={15} />}
      </Row>
    </Touchable>
  );
}

/** One line of chips that scrolls under the screen's margins. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <Row style={styles.group}>{children}</Row>;
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: { minHeight: 36, gap: 6, paddingHorizontal: 13, borderRadius: RADII.pill },
  group: { flexWrap: 'wrap', columnGap: SPACING.small },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.margin },
  barContent: { gap: SPACING.small, paddingHorizontal: SPACING.margin },
});
