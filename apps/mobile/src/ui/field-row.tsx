import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Chevron } from './list-row';
import { Text } from './text';
import { FieldError } from './text-field';
import { TextInput, type TextInputProps } from './text-input';
import { SIZES, SPACING, useColors } from './theme';
import { Touchable } from './touchable';
import { FONT_FAMILIES } from './typography';
import { useIsTextLarge } from './use-is-text-large';

/** How Review marks a field that the user has not changed yet. */
export type FieldMark = 'uncertain' | 'missing';

type FieldFrameProps = { mark?: FieldMark; error?: string; children: ReactNode };
type FieldRowProps = FieldFrameProps & { label: string };
type InputRowProps = Omit<FieldRowProps, 'children'> & TextInputProps & { unit?: string };
type PickerRowProps = Omit<FieldRowProps, 'children'> & {
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  value: string;
  leading?: ReactNode;
  onPress: () => void;
};

const MARK_BACKGROUNDS = { uncertain: 'warningMuted', missing: 'dangerMuted' } as const;

export function UncertaintyNotice({ message = 'Check this' }: { message?: string }): ReactNode {
  return (
    <Row gap="tight">
      <Icon icon={TriangleAlert} color="warning" size={15} />
      <Text variant="caption" weight="medium" color="warning">
        {message}
      </Text>
    </Row>
  );
}

export function FieldFrame({ mark, error, children }: FieldFrameProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.frame, mark && { backgroundColor: colors[MARK_BACKGROUNDS[mark]] }]}>
      {children}
      {error !== undefined && (
        <Column style={styles.message}>
          <FieldError message={error} />
        </Column>
      )}
    </View>
  );
}

function FieldRow({ label, mark, error, children }: FieldRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <FieldFrame mark={mark} error={error}>
      <Row gap="small" style={styles.row}>
        <Text variant="secondary" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {mark === 'uncertain' && !isTextLarge && <UncertaintyNotice />}
        {mark === 'missing' && <Icon icon={CircleAlert} color="danger" size={15} />}
        {children}
      </Row>
      {mark === 'uncertain' && isTextLarge && (
        <Column style={styles.message}>
          <UncertaintyNotice />
        </Column>
      )}
    </FieldFrame>
  );
}

export function InputRow({ mark, error, unit, ...inputProps }: InputRowProps): ReactNode {
  const colors = useColors();
  return (
    <FieldRow label={inputProps.label} mark={mark} error={error}>
      <TextInput
        placeholderTextColor={mark === 'missing' ? colors.danger : colors.textSecondary}
        enterKeyHint="done"
        style={styles.input}
        {...inputProps}
      />
      {unit !== undefined && (
        <Text variant="label" color="textSecondary">
          {unit}
        </Text>
      )}
    </FieldRow>
  );
}

export function PickerRow({ accessibilityLabel, value, leading, onPress, ...rowProps }: PickerRowProps): ReactNode {
  const { label, mark } = rowProps;
  const maxLineCount = useIsTextLarge() ? 2 : 1;
  return (
    <Touchable
      aria-label={`${accessibilityLabel ?? label}: ${value}${mark === 'uncertain' ? '. Check this' : ''}`}
      onPress={onPress}
    >
      <FieldRow {...rowProps}>
        <Row gap="small" justify="flex-end" isFlexible>
          {leading}
          <Text weight="medium" color={mark === 'missing' ? 'danger' : 'text'} numberOfLines={maxLineCount}>
            {value}
          </Text>
          <Chevron />
        </Row>
      </FieldRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.margin },
  row: { minHeight: SIZES.fieldRow - 2 },
  label: { flexShrink: 0 },
  input: { flex: 1, fontFamily: FONT_FAMILIES.medium, textAlign: 'right' },
  message: { paddingBottom: SPACING.gap },
});
