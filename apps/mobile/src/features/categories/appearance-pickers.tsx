import { type Category, CATEGORY_COLORS, CATEGORY_ICONS, type CategoryIconName } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryGlyph, Column, RADII, Row, SIZES, SPACING, Text, Touchable, useColors } from '../../ui';

type OptionProps = { label: string; color: string; isSelected: boolean; onPress: () => void; children: ReactNode };
type ColorPickerProps = { selectedColor: string; onSelect: (color: string) => void };
type IconPickerProps = { selected: Pick<Category, 'color' | 'icon'>; onSelect: (icon: CategoryIconName) => void };

function Option({ label, color, isSelected, onPress, children }: OptionProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && { borderColor: color }]}
    >
      {children}
    </Touchable>
  );
}

function OptionGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Column role="radiogroup" aria-label={label} gap="tight">
      <Text variant="label" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Row style={styles.options}>{children}</Row>
    </Column>
  );
}

export function ColorPicker({ selectedColor, onSelect }: ColorPickerProps): ReactNode {
  return (
    <OptionGroup label="Colour">
      {Object.entries(CATEGORY_COLORS).map(([name, color]) => (
        <Option
          key={name}
          label={name}
          color={color}
          isSelected={color === selectedColor}
          onPress={() => onSelect(color)}
        >
          <View style={[styles.swatch, { backgroundColor: color }]} />
        </Option>
      ))}
    </OptionGroup>
  );
}

export function IconPicker({ selected, onSelect }: IconPickerProps): ReactNode {
  const colors = useColors();

  function renderOption(icon: CategoryIconName): ReactNode {
    const isSelected = icon === selected.icon;
    const color = isSelected ? selected.color : colors.textSecondary;
    return (
      <Option
        key={icon}
        label={icon.replace('-', ' ')}
        color={color}
        isSelected={isSelected}
        onPress={() => onSelect(icon)}
      >
        <CategoryGlyph category={{ icon, color }} size={22} />
      </Option>
    );
  }

  return <OptionGroup label="Icon">{CATEGORY_ICONS.map(renderOption)}</OptionGroup>;
}

const styles = StyleSheet.create({
  label: { paddingLeft: SPACING.tight },
  options: { flexWrap: 'wrap' },
  option: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.pill,
  },
  swatch: { width: 32, height: 32, borderRadius: RADII.pill },
});
