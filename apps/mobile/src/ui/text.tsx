import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, useColors } from './theme';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_STYLES } from './typography';

type TextProps = NativeTextProps & {
  variant?: keyof typeof TEXT_STYLES;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Uses digits of equal width, for a column of amounts. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && styles.tabular,
        props.adjustsFontSizeToFit && styles.fitted,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  // iOS scales the font but not a fixed line height, so a frame that rounding made shorter reduces the font to 4 pt.
  fitted: { lineHeight: undefined },
});
