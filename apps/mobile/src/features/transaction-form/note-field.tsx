import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { InputRow } from '../../ui';
import type { FieldProps } from './transaction-form';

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
