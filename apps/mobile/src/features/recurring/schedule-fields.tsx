import {
  type CalendarDate,
  editSchedule,
  FREQUENCIES,
  getFollowingDate,
  getNextDateRange,
  type Schedule,
} from '@expense-tracker/domain';
import type { ReactNode } from 'react';

import { useDeviceAdapters } from '../../device/device-adapters';
import { DetailRow, PickerRow, RowGroup, SegmentedControl, useFormatters, useSheet } from '../../ui';
import { FREQUENCY_LABELS } from './frequency-labels';

type ScheduleFieldsProps = {
  schedule: Schedule;
  minDate: CalendarDate;
  onChange: (schedule: Schedule) => void;
  /** Further rows of the card. */
  children?: ReactNode;
};

const FREQUENCY_OPTIONS = FREQUENCIES.map((value) => ({ value, label: FREQUENCY_LABELS[value] }));

export function ScheduleFields({ schedule, minDate, onChange, children }: ScheduleFieldsProps): ReactNode {
  const { DatePicker } = useDeviceAdapters();
  const { formatDate, formatRelativeDate, today } = useFormatters();
  const { openSheet, control } = useSheet();
  const { frequency, nextDate } = schedule;
  const secondDate = getFollowingDate(schedule, nextDate);
  const thirdDate = getFollowingDate(schedule, secondDate);
  return (
    <>
      <SegmentedControl
        label="Repeat"
        options={FREQUENCY_OPTIONS}
        value={frequency}
        onChange={(value) => onChange(editSchedule(schedule, value, nextDate))}
      />
      <RowGroup>
        <PickerRow label="Next date" value={formatRelativeDate(nextDate)} onPress={openSheet} />
        <DetailRow label="Then" value={`${formatDate(secondDate, 'short')} · ${formatDate(thirdDate, 'short')}`} />
        {children}
      </RowGroup>
      <DatePicker
        {...control}
        title="Next date"
        date={nextDate}
        minDate={minDate}
        maxDate={getNextDateRange(today).to}
        onSelect={(date) => onChange(editSchedule(schedule, frequency, date))}
      />
    </>
  );
}
