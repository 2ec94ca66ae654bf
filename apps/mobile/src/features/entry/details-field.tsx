import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Button, RowGroup, Sheet, useSheet } from '../../ui';
import { PickerRow } from './fields/field-row';
import { NoteField } from './fields/note-field';
import { TagsField } from './fields/tags-field';
import { TaxField } from './fields/tax-field';
import { RefundField } from './fields/type-fields';
import type { FieldProps } from './transaction-form';

/** One row for the fields that a usual expense does not need. */
export function DetailsField({ form }: FieldProps): ReactNode {
  const { openSheet, control } = useSheet();
  const { errors } = useFormState({ control: form.control });
  const [isRefund, taxAmount, tagNames, note] = useWatch({
    control: form.control,
    name: ['isRefund', 'taxAmount', 'tagNames', 'note'],
  });
  const summary = compact([isRefund && 'Refund', taxAmount && `Tax ${taxAmount}`, ...tagNames, note]).join(' · ');
  return (
    <>
      <PickerRow
        label="Tax, tags and note"
        value={summary}
        error={errors.taxAmount?.message ?? errors.note?.message}
        onPress={openSheet}
      />
      <Sheet title="Details" {...control}>
        <RowGroup>
          <TaxField form={form} />
          <NoteField form={form} />
          <TagsField form={form} />
          <RefundField form={form} />
        </RowGroup>
        <Button label="Done" onPress={control.onClose} />
      </Sheet>
    </>
  );
}
