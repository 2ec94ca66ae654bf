import { normalizeDigits, SIGN_IN_CODE_LENGTH } from '@expense-tracker/domain';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, RADII, Row, Text, TextInput, useColors } from '../../ui';

type CodeInputProps = { code: string; hasError: boolean; onChange: (code: string) => void };

/** One box for each digit, under a single transparent input so that pasting and autofill work. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactNode {
  const colors = useColors();

  function getBorderColor(index: number): string {
    if (hasError) {
      return colors.danger;
    }
    return index === code.length ? colors.primary : colors.border;
  }

  return (
    <View>
      <Row aria-hidden gap="small">
        {range(SIGN_IN_CODE_LENGTH).map((index) => (
          <Column
            key={index}
            isFlexible
            align="center"
            justify="center"
            style={[styles.box, { backgroundColor: colors.surface, borderColor: getBorderColor(index) }]}
          >
            <Text variant="figure">{code.charAt(index)}</Text>
          </Column>
        ))}
      </Row>
      <TextInput
        label="Code"
        value={code}
        onChangeText={(text) => onChange(normalizeDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        autoFocus
        autoComplete="one-time-code"
        caretHidden
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 60, borderWidth: 1.5, borderRadius: RADII.control },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
});
