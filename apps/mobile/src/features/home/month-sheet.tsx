import { type CalendarMonth, listTrailingMonths, toDateTime } from '@expense-tracker/domain';
import { chunk } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  playSelectionHaptic,
  RADII,
  Row,
  Sheet,
  type SheetControl,
  SIZES,
  Text,
  Touchable,
  useColors,
  useFormatters,
} from '../../ui';
import { useReplicaView } from '../account/use-account';
import { Stepper } from '../charts/stepper';

type MonthSheetProps = SheetControl & { selectedMonth: CalendarMonth; onSelect: (month: CalendarMonth) => void };

const MONTHS_PER_YEAR = 12;
const MONTHS_PER_ROW = 3;

function getYear(month: CalendarMonth): number {
  return toDateTime(`${month}-01`).year;
}

export function MonthSheet({ selectedMonth, onSelect, isOpen, onClose }: MonthSheetProps): ReactNode {
  const colors = useColors();
  const { currentMonth, formatDateFields } = useFormatters();
  const [browsedYear, setBrowsedYear] = useState<number | null>(null);
  const year = browsedYear ?? getYear(selectedMonth);
  // A transaction dated tomorrow can be in the next month.
  const knownMonths = [currentMonth, selectedMonth, ...useReplicaView().months].sort();
  const firstMonth = knownMonths.at(0) ?? currentMonth;
  const lastMonth = knownMonths.at(-1) ?? currentMonth;

  function closeSheet(): void {
    setBrowsedYear(null);
    onClose();
  }

  function selectMonth(month: CalendarMonth): void {
    playSelectionHaptic();
    onSelect(month);
    closeSheet();
  }

  function renderMonth(month: CalendarMonth): ReactNode {
    const isSelected = month === selectedMonth;
    const isDisabled = month > lastMonth;
    const backgroundColor = isSelected ? colors.primary : colors.surface;
    const borderColor = month === currentMonth ? colors.primary : backgroundColor;
    return (
      <Touchable
        key={month}
        role="radio"
        aria-label={formatDateFields(`${month}-01`, { month: 'long', year: 'numeric' })}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => selectMonth(month)}
        style={[styles.month, { backgroundColor, borderColor }, isDisabled && styles.disabled]}
      >
        <Text weight="semibold" color={isSelected ? 'onPrimary' : 'text'}>
          {formatDateFields(`${month}-01`, { month: 'short' })}
        </Text>
      </Touchable>
    );
  }

  const yearStepper = (
    <Stepper
      label={String(year)}
      unitName="year"
      hasPrevious={year > getYear(firstMonth)}
      hasNext={year < getYear(lastMonth)}
      onStep={(direction) => setBrowsedYear(year + direction)}
    />
  );
  return (
    <Sheet title="Month" action={yearStepper} isOpen={isOpen} onClose={closeSheet}>
      {chunk(listTrailingMonths(`${year}-12`, MONTHS_PER_YEAR), MONTHS_PER_ROW).map((months) => (
        <Row key={months[0]} gap="gap">
          {months.map(renderMonth)}
        </Row>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  month: {
    flex: 1,
    minHeight: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.control,
  },
  disabled: { opacity: 0.4 },
});
