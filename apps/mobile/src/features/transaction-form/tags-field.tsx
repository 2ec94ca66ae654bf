import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FormSheet, PickerRow, useSheet } from '../../ui';
import { TagPicker } from '../categories/tag-picker';
import type { FieldProps } from './transaction-form';

export function TagsField({ form }: FieldProps): ReactNode {
  const { field } = useController({ control: form.control, name: 'tagNames' });
  const { openSheet, control } = useSheet();
  return (
    <>
      <PickerRow label="Tags" value={field.value.join(', ') || 'None'} onPress={openSheet} />
      <FormSheet title="Tags" {...control}>
        <TagPicker selectedNames={field.value} onChange={field.onChange} onDone={control.onClose} />
      </FormSheet>
    </>
  );
}
