import { getMaxTransactionDate, MIN_TRANSACTION_DATE } from '@expense-tracker/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useDeviceAdapters } from '../../device/device-adapters';
import { Chip, Icon, PickerRow, useFormatters, useSheet } from '../../ui';
import { type ResponsiveFieldProps, USER_CHOICE_OPTIONS } from './transaction-form';

export function DateField({ form, mark, isCompact }: ResponsiveFieldProps): ReactNode {
  const { DatePicker } = useDeviceAdapters();
  const { formatRelativeDate, today } = useFormatters();
  const { field, fieldState } = useController({ control: form.control, name: 'date' });
  const { openSheet, control } = useSheet();
  const value = field.value === '' ? 'Add a date' : formatRelativeDate(field.value, isCompact ? 'short' : 'medium');
  const error = fieldState.error?.message;
  return (
    <>
      {isCompact ? (
        <Chip
          label={error ?? value}
          accessibilityLabel={`Date: ${error ?? value}`}
          variant={error ? 'danger' : 'muted'}
          leading={<Icon icon={Calendar} color="textSecondary" size={16} />}
          onPress={openSheet}
        />
      ) : (
        <PickerRow label="Date" value={value} mark={mark} error={error} onPress={openSheet} />
      )}
      <DatePicker
        {...control}
        title="Date"
        date={field.value || today}
        minDate={MIN_TRANSACTION_DATE}
        maxDate={getMaxTransactionDate(today)}
        onSelect={(date) => form.setValue('date', date, USER_CHOICE_OPTIONS)}
      />
    </>
  );
}
