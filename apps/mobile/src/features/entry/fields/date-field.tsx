import { getMaxTransactionDate, MIN_TRANSACTION_DATE } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useDeviceAdapters } from '../../../device/device-adapters';
import { useFormatters, useSheet } from '../../../ui';
import { type FieldProps, USER_CHOICE_OPTIONS } from '../transaction-form';
import { PickerRow } from './field-row';

export function DateField({ form, mark }: FieldProps): ReactNode {
  const { DatePicker } = useDeviceAdapters();
  const { formatRelativeDate, today } = useFormatters();
  const { field, fieldState } = useController({ control: form.control, name: 'date' });
  const { openSheet, control } = useSheet();
  return (
    <>
      <PickerRow
        label="Date"
        value={field.value === '' ? 'Add a date' : formatRelativeDate(field.value)}
        mark={mark}
        error={fieldState.error?.message}
        onPress={openSheet}
      />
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
