import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Column } from './layout';
import { RADII, useColors } from './theme';

/** Decorative: the row around it has the role `checkbox`. */
export function Checkbox({ isChecked }: { isChecked: boolean }): ReactNode {
  const { primary, textSecondary } = useColors();
  const colorStyle = isChecked ? { borderColor: primary, backgroundColor: primary } : { borderColor: textSecondary };
  return (
    <Column align="center" justify="center" style={[styles.checkbox, colorStyle]}>
      {isChecked && <Icon icon={Check} color="onPrimary" size={16} />}
    </Column>
  );
}

const styles = StyleSheet.create({ checkbox: { width: 24, height: 24, borderWidth: 2, borderRadius: RADII.pill } });
