import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every tappable element: a button role and a pressed state. Its text, or `aria-label`, names it. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps): ReactNode {
  return <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
