import { type CalendarDate, getCalendarDate } from '@expense-tracker/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button, Sheet, useColors } from '../ui';

export type DatePickerProps = {
  isOpen: boolean;
  title: string;
  date: CalendarDate;
  minDate: CalendarDate;
  maxDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  /** Called after a selection too. */
  onClose: () => void;
};

/** The native pickers work with instants in the system zone. Noon exists on every date, unlike midnight. */
function toLocalNoon(date: CalendarDate): Date {
  return DateTime.fromISO(date).set({ hour: 12 }).toJSDate();
}

/** Uses the imperative API, because the component resets the open dialog to `date` on each render. */
function AndroidDateDialog({ date, minDate, maxDate, onSelect, onClose }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: toLocalNoon(date),
      minimumDate: toLocalNoon(minDate),
      maximumDate: toLocalNoon(maxDate),
      onValueChange(_event, instant) {
        onClose();
        onSelect(getCalendarDate(instant));
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** Needs Done, because the calendar also reports a change when the user only turns to another month or year. */
function IosCalendar({ date, minDate, maxDate, onSelect, onClose }: DatePickerProps): ReactNode {
  const colors = useColors();
  const [selectedDate, setSelectedDate] = useState(date);

  function confirmDate(): void {
    onClose();
    onSelect(selectedDate);
  }

  return (
    <>
      <DateTimePicker
        display="inline"
        accentColor={colors.primary}
        value={toLocalNoon(selectedDate)}
        minimumDate={toLocalNoon(minDate)}
        maximumDate={toLocalNoon(maxDate)}
        onValueChange={(_event, instant) => setSelectedDate(getCalendarDate(instant))}
        style={styles.calendar}
      />
      <Button label="Done" onPress={confirmDate} />
    </>
  );
}

export function NativeDatePicker(props: DatePickerProps): ReactNode {
  if (Platform.OS === 'android') {
    return props.isOpen && <AndroidDateDialog {...props} />;
  }
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <IosCalendar {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
