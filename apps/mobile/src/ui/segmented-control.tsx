import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from './haptics';
import { Row } from './layout';
import { Text } from './text';
import { RADII, SIZES, SPACING, useColors, usePaletteName } from './theme';
import { Touchable } from './touchable';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const selectedColor = usePaletteName() === 'light' ? colors.surface : colors.background;

  function selectValue(selectedValue: Value): void {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <Row role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: selectedColor }]}>
              <Text
                variant="label"
                weight="semibold"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { paddingHorizontal: SPACING.tight, borderRadius: RADII.pill },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  segment: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
  },
});
