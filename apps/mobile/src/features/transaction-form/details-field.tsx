import { compact } from 'es-toolkit';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Button, Chip, Column, Icon, PickerRow, RowGroup, Sheet, useSheet } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { ChargedAmountField } from './charged-amount-field';
import { NoteField } from './note-field';
import { TagsField } from './tags-field';
import { TaxField } from './tax-field';
import type { ResponsiveFieldProps } from './transaction-form';
import { RefundField } from './type-fields';

type DetailsFieldProps = ResponsiveFieldProps & { allowsCharge?: boolean };

const LABEL = 'Tax, tags and note';

/** One control for the fields that a usual expense does not need. */
export function DetailsField({ form, isCompact, allowsCharge = true }: DetailsFieldProps): ReactNode {
  const { homeCurrency } = useReplicaView().profile;
  const { openSheet, control } = useSheet();
  const { errors, submitCount } = useFormState({ control: form.control });
  const [currency, isRefund, taxAmount, tagNames, note] = useWatch({
    control: form.control,
    name: ['currency', 'isRefund', 'taxAmount', 'tagNames', 'note'],
  });
  const error = errors.taxAmount?.message ?? errors.chargedAmount?.message ?? errors.note?.message;
  const summary = compact([isRefund && 'Refund', taxAmount && `Tax ${currency} ${taxAmount}`, ...tagNames, note]).join(
    ' · ',
  );

  // A Save that fails on one of these fields opens the sheet, where the error stands beside its input.
  const [handledSubmitCount, setHandledSubmitCount] = useState(submitCount);
  if (submitCount !== handledSubmitCount) {
    setHandledSubmitCount(submitCount);
    if (error !== undefined) {
      openSheet();
    }
  }

  return (
    <>
      {isCompact ? (
        <Column isFlexible align="flex-start">
          <Chip
            label={error ?? (summary || 'Tax, tags')}
            accessibilityLabel={`${LABEL}: ${error ?? summary}`}
            variant={error ? 'danger' : 'muted'}
            leading={<Icon icon={SlidersHorizontal} color="textSecondary" size={16} />}
            onPress={openSheet}
          />
        </Column>
      ) : (
        <PickerRow
          label={summary ? 'Details' : LABEL}
          accessibilityLabel={LABEL}
          value={summary}
          mark={error ? 'missing' : undefined}
          onPress={openSheet}
        />
      )}
      <Sheet title="Details" {...control}>
        <RowGroup>
          <TaxField form={form} />
          {allowsCharge && (currency !== homeCurrency || errors.chargedAmount) && <ChargedAmountField form={form} />}
          <NoteField form={form} />
          <TagsField form={form} />
          <RefundField form={form} />
        </RowGroup>
        <Button label="Done" onPress={control.onClose} />
      </Sheet>
    </>
  );
}
