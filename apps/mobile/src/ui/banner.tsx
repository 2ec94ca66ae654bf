import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { RADII, SIZES, SPACING, type Tone, TONES, useColors } from './theme';
import { Touchable } from './touchable';

type BannerProps = { icon: LucideIcon; message: string; tone?: Tone; onPress?: () => void };

export function Banner({ icon, message, tone = 'primary', onPress }: BannerProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const style = [styles.banner, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon icon={icon} color={foreground} size={18} />
      <Text variant="label" color={foreground} style={styles.message}>
        {message}
      </Text>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon icon={ChevronRight} color={foreground} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
  message: { flex: 1 },
});
