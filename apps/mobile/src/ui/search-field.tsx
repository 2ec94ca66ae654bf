import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Row } from './layout';
import { TextInput } from './text-input';
import { RADII, SIZES, SPACING, useColors } from './theme';
import { Touchable } from './touchable';
import { useIsTextLarge } from './use-is-text-large';

type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const colors = useColors();
  const placeholder = useIsTextLarge() ? 'Search' : label;
  return (
    <Row gap="small" style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon icon={Search} color="textSecondary" size={18} />
      <TextInput
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <Touchable aria-label="Clear search" onPress={() => onChangeText('')} style={styles.clearButton}>
          <Icon icon={CircleX} color="textSecondary" size={18} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 46, paddingLeft: SPACING.margin, paddingRight: SPACING.tight, borderRadius: RADII.pill },
  input: { flex: 1 },
  clearButton: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
