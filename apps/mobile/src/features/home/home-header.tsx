import type { CalendarMonth } from '@expense-tracker/domain';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Icon,
  IconButton,
  SIZES,
  SPACING,
  TabHeader,
  Text,
  Touchable,
  useFormatters,
  useSheet,
} from '../../ui';
import { MonthSheet } from './month-sheet';

type HomeHeaderProps = { month: CalendarMonth; onSelectMonth: (month: CalendarMonth) => void };

/** The month picker. Any month but the current one adds a banner that leads back and does not scroll away. */
export function HomeHeader({ month, onSelectMonth }: HomeHeaderProps): ReactNode {
  const { currentMonth, formatDateFields, formatMonth } = useFormatters();
  const { openSheet, control } = useSheet();
  const isCurrentYear = month.startsWith(currentMonth.slice(0, 'YYYY'.length));
  const monthButton = (
    <Touchable aria-label={`Month: ${formatMonth(month)}`} onPress={openSheet} style={styles.monthButton}>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {isCurrentYear ? formatMonth(month) : formatDateFields(`${month}-01`, { month: 'short', year: 'numeric' })}
      </Text>
      <Icon icon={ChevronDown} color="textSecondary" />
    </Touchable>
  );
  return (
    <>
      <TabHeader
        title={monthButton}
        action={<IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />}
      />
      {month !== currentMonth && (
        <View style={styles.banner}>
          <Banner
            icon={CalendarClock}
            message={`${month < currentMonth ? 'Past' : 'Future'} month · Back to ${formatMonth(currentMonth)}`}
            onPress={() => onSelectMonth(currentMonth)}
          />
        </View>
      )}
      <MonthSheet {...control} selectedMonth={month} onSelect={onSelectMonth} />
    </>
  );
}

const styles = StyleSheet.create({
  monthButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    minHeight: SIZES.touchTarget,
  },
  banner: { paddingHorizontal: SPACING.margin, paddingBottom: SPACING.gap },
});
