import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { FieldProps } from '../transaction-form';
import { InputRow } from './field-row';

export function NoteField({ form }: FieldProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'note' });
  return (
    <InputRow
      label="Note"
      placeholder="Add a note"
      error={fieldState.error?.message}
      value={field.value}
      onChangeText={field.onChange}
    />
  );
}
