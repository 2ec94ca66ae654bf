import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, RADII, Row, SPACING, Text, Touchable, useColors, useSheet } from '../../ui';
import { AddSheet } from '../add/add-sheet';

type Tab = { routeName: string; label: string; icon: LucideIcon };

const LEADING_TABS: Tab[] = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'transactions', label: 'Transactions', icon: List },
];
const TRAILING_TABS: Tab[] = [
  { routeName: 'analytics', label: 'Analytics', icon: ChartColumn },
  { routeName: 'assistant', label: 'Assistant', icon: Sparkles },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const addSheet = useSheet();

  function renderTab({ routeName, label, icon }: Tab): ReactNode {
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? 'primary' : 'textSecondary';
    return (
      <Touchable
        key={routeName}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(routeName)}
        style={styles.tab}
      >
        <Icon icon={icon} color={color} size={24} />
        <Text variant="small" weight={isSelected ? 'semibold' : 'medium'} color={color} allowFontScaling={false}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {LEADING_TABS.map(renderTab)}
      <Touchable
        aria-label="Add"
        onPress={addSheet.openSheet}
        style={[styles.addButton, { backgroundColor: colors.primary }]}
      >
        <Icon icon={Plus} color="onPrimary" size={26} />
      </Touchable>
      {TRAILING_TABS.map(renderTab)}
      <AddSheet {...addSheet.control} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: SPACING.tight },
  addButton: {
    top: -12,
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.tight,
    borderRadius: RADII.pill,
    boxShadow: '0 6px 16px rgba(10, 46, 39, 0.25)',
  },
});
