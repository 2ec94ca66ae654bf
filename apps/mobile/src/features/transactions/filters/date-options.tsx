import {
  addDays,
  type CalendarDate,
  getMaxTransactionDate,
  getPeriod,
  MIN_TRANSACTION_DATE,
  type Period,
  type PeriodUnit,
} from '@expense-tracker/domain';
import type { ReactNode } from 'react';

import { useDeviceAdapters } from '../../../device/device-adapters';
import type { DatePickerProps } from '../../../device/native-date-picker';
import { Button, Chip, ChipGroup, PickerRow, RowGroup, useFormatters, useSheet } from '../../../ui';
import type { FilterOptionsProps } from './filter-options';

type BoundaryRowProps = Omit<DatePickerProps, 'isOpen' | 'onClose'> & { isSet: boolean };

const PRESET_UNITS: PeriodUnit[] = ['month', 'quarter', 'year'];

function listPresets(today: CalendarDate): { title: string; period: Period }[] {
  return PRESET_UNITS.flatMap((unit) => {
    const currentPeriod = getPeriod(today, unit);
    return [
      { title: `This ${unit}`, period: currentPeriod },
      { title: `Last ${unit}`, period: getPeriod(addDays(currentPeriod.from, -1), unit) },
    ];
  });
}

function BoundaryRow({ isSet, ...pickerProps }: BoundaryRowProps): ReactNode {
  const { DatePicker } = useDeviceAdapters();
  const { formatDate } = useFormatters();
  const { openSheet, control } = useSheet();
  return (
    <>
      <PickerRow
        label={pickerProps.title}
        value={isSet ? formatDate(pickerProps.date) : 'Any date'}
        onPress={openSheet}
      />
      <DatePicker {...control} {...pickerProps} />
    </>
  );
}

export function DateOptions({ filter: { from, to }, onChange, onDone }: FilterOptionsProps): ReactNode {
  const { today } = useFormatters();
  // A preset can end after the latest date that a transaction may have.
  const maxDate = getPeriod(getMaxTransactionDate(today), 'year').to;

  function selectPreset(period: Period): void {
    onChange(period);
    onDone();
  }

  return (
    <>
      <ChipGroup>
        {listPresets(today).map(({ title, period }) => (
          <Chip
            key={title}
            label={title}
            variant={period.from === from && period.to === to ? 'selected' : 'surface'}
            onPress={() => selectPreset(period)}
          />
        ))}
      </ChipGroup>
      <RowGroup>
        <BoundaryRow
          title="From"
          isSet={from !== undefined}
          date={from ?? to ?? today}
          minDate={MIN_TRANSACTION_DATE}
          maxDate={to ?? today}
          onSelect={(date) => onChange({ from: date })}
        />
        <BoundaryRow
          title="To"
          isSet={to !== undefined}
          date={to ?? today}
          minDate={from ?? MIN_TRANSACTION_DATE}
          maxDate={maxDate}
          onSelect={(date) => onChange({ to: date })}
        />
      </RowGroup>
      <Button label="Done" onPress={onDone} />
    </>
  );
}
