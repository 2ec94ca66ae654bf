import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from './theme';

type LayoutProps = ViewProps & {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
};

export function Column({ gap, align, justify, isFlexible, style, ...props }: LayoutProps): ReactNode {
  const layoutStyle = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layoutStyle, isFlexible && { flex: 1 }, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: LayoutProps): ReactNode {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
