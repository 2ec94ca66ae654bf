import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { ListRow } from './list-row';
import { useColors } from './theme';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the control, so the touch target is larger than the native switch. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch value={isOn} thumbColor="white" trackColor={{ false: colors.textSecondary, true: colors.incomeFill }} />
    </View>
  );
  return <ListRow role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} trailing={indicator} {...props} />;
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
