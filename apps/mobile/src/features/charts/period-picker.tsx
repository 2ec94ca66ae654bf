import {
  type CalendarDate,
  countPeriodDays,
  MIN_TRANSACTION_DATE,
  type PeriodSelection,
  selectPeriod,
  shiftPeriod,
} from '@expense-tracker/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDeviceAdapters } from '../../device/device-adapters';
import { Chip, Row, SegmentedControl, Text, useFormatters, useSheet } from '../../ui';
import { formatPeriod } from './chart-formats';
import { Stepper } from './stepper';

type PeriodPickerProps = { selection: PeriodSelection; onChange: (selection: PeriodSelection) => void };

type DateChipProps = { title: string; date: CalendarDate; onSelect: (date: CalendarDate) => void };

const UNIT_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
  { value: 'custom', label: 'Custom' },
] as const;

/** Names the selected period between Previous and Next buttons. It fits beside a screen's title. */
export function PeriodStepper({ selection, onChange }: PeriodPickerProps): ReactNode {
  const formatters = useFormatters();

  function getLabel(): string {
    switch (selection.unit) {
      case 'month':
        return formatters.formatDateFields(selection.from, { month: 'short', year: 'numeric' });
      case 'custom':
        return formatters.formatCount(countPeriodDays(selection), 'day');
      default:
        return formatPeriod(formatters, selection);
    }
  }

  return (
    <Stepper
      label={getLabel()}
      unitName="period"
      hasPrevious={shiftPeriod(selection, -1).from >= MIN_TRANSACTION_DATE}
      hasNext={selection.to < formatters.today}
      onStep={(direction) => onChange(shiftPeriod(selection, direction))}
    />
  );
}

function DateChip({ title, date, onSelect }: DateChipProps): ReactNode {
  const { DatePicker } = useDeviceAdapters();
  const { formatDate, today } = useFormatters();
  const { openSheet, control } = useSheet();
  const label = formatDate(date, 'short');
  return (
    <>
      <Chip label={label} accessibilityLabel={`${title}: ${label}`} trailingIcon={ChevronDown} onPress={openSheet} />
      <DatePicker
        {...control}
        title={title}
        date={date}
        minDate={MIN_TRANSACTION_DATE}
        maxDate={date > today ? date : today}
        onSelect={onSelect}
      />
    </>
  );
}

/** Switches between month, quarter, year and custom, and shows the two dates of a custom period. */
export function PeriodUnitPicker({ selection, onChange }: PeriodPickerProps): ReactNode {
  const { today } = useFormatters();
  const { from, to } = selection;

  function selectUnit(unit: PeriodSelection['unit']): void {
    const lastDate = to < today ? to : today;
    onChange(unit === 'custom' ? { unit, from, to: lastDate < from ? to : lastDate } : selectPeriod(lastDate, unit));
  }

  // A date that passes the other end moves that end too, so the period is never reversed.
  const selectStart = (date: CalendarDate): void => onChange({ unit: 'custom', from: date, to: date > to ? date : to });
  const selectEnd = (date: CalendarDate): void =>
    onChange({ unit: 'custom', from: date < from ? date : from, to: date });

  return (
    <>
      <SegmentedControl label="Period" options={UNIT_OPTIONS} value={selection.unit} onChange={selectUnit} />
      {selection.unit === 'custom' && (
        <Row gap="small" justify="center" style={styles.dates}>
          <DateChip title="Start date" date={from} onSelect={selectStart} />
          <Text aria-hidden variant="label" color="textSecondary">
            to
          </Text>
          <DateChip title="End date" date={to} onSelect={selectEnd} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ dates: { flexWrap: 'wrap' } });
