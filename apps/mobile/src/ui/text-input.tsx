import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { SIZES, useColors, usePaletteName } from './theme';
import { FONT_FAMILIES, MAX_FONT_SCALE } from './typography';

export type TextInputProps = NativeTextInputProps & { label: string; ref?: Ref<NativeTextInput> };

/** A themed input without a frame. `label` names it for screen readers. */
export function TextInput({ label, style, ...props }: TextInputProps): ReactNode {
  const colors = useColors();
  const keyboardAppearance = usePaletteName() === 'light' ? 'light' : 'dark';
  return (
    <NativeTextInput
      aria-label={label}
      cursorColor={colors.primary}
      keyboardAppearance={keyboardAppearance}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
