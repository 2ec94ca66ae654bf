import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from './layout';
import { applyOpacity, type ColorName, SIZES, useColors } from './theme';

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number };

type IconTileProps = {
  icon: LucideIcon;
  /** A "#RRGGBB" colour. Default: the primary colour. */
  color?: string;
  backgroundColor?: string;
  size?: number;
};

const TILE_OPACITY = 0.13;
const TILE_RADIUS_RATIO = 13 / 40;

/** Decorative: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = SIZES.icon }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

export function IconTile({ icon: Glyph, color, backgroundColor, size = 40 }: IconTileProps): ReactNode {
  const colors = useColors();
  const tintColor = color === undefined ? colors.primaryMuted : applyOpacity(color, TILE_OPACITY);
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size * TILE_RADIUS_RATIO,
        backgroundColor: backgroundColor ?? tintColor,
      }}
    >
      <Glyph color={color ?? colors.primary} size={size / 2} />
    </Column>
  );
}
