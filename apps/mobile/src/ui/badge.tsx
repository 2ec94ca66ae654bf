import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADII, SPACING, type Tone, TONES, useColors } from './theme';

type BadgeProps = { label: string; tone?: Tone; icon?: LucideIcon };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="tight" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={12} />}
      <Text variant="caption" weight="semibold" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: SPACING.small, paddingVertical: 2, borderRadius: RADII.pill },
  label: { fontSize: 12 },
});
