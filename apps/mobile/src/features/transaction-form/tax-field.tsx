import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { InputRow } from '../../ui';
import type { FieldProps } from './transaction-form';

export function TaxField({ form, mark }: FieldProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'taxAmount' });
  const currency = useWatch({ control: form.control, name: 'currency' });
  return (
    <InputRow
      label="Tax"
      placeholder={mark === 'missing' ? 'None found' : 'Included in the amount'}
      unit={field.value === '' ? undefined : currency}
      mark={mark}
      error={fieldState.error?.message}
      value={field.value}
      onChangeText={field.onChange}
      inputMode="decimal"
    />
  );
}
