import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';
import { RADII, SIZES, SPACING, useColors } from './theme';
import { FONT_FAMILIES } from './typography';

type TextFieldProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & { error?: string };

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (message === undefined) {
    return null;
  }
  return (
    <Row gap="tight" accessible role="alert" aria-live="polite">
      <Icon icon={CircleAlert} color="danger" size={15} />
      <Text variant="label" color="danger">
        {message}
      </Text>
    </Row>
  );
}

/** A framed input with its label above and its error below. */
export function TextField({ error, style, ...props }: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const borderColor = error === undefined ? validBorderColor : colors.danger;
  return (
    <Column gap="small">
      <Text aria-hidden variant="label" color="textSecondary" style={styles.caption}>
        {props.label}
      </Text>
      <TextInput
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { backgroundColor: colors.surface, borderColor }, style]}
        {...props}
      />
      {error !== undefined && (
        <Column style={styles.caption}>
          <FieldError message={error} />
        </Column>
      )}
    </Column>
  );
}

/** A `TextField` for the amount that is the main figure of its screen. */
export function AmountField(props: Omit<TextFieldProps, 'style'>): ReactNode {
  return <TextField inputMode="decimal" placeholder="0" style={styles.amountInput} {...props} />;
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SPACING.tight },
  amountInput: { minHeight: 72, fontFamily: FONT_FAMILIES.semibold, fontSize: 32, letterSpacing: -0.8 },
  input: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.margin,
    borderWidth: 1.5,
    borderRadius: RADII.control,
    fontSize: 17,
  },
});
