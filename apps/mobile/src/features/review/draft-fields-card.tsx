import type { ExtractedFieldName, ReadyDraft } from '@expense-tracker/domain';
import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { RowGroup } from '../../ui';
import { CategoryField } from '../transaction-form/category-field';
import { ChargedAmountField } from '../transaction-form/charged-amount-field';
import { DateField } from '../transaction-form/date-field';
import { MerchantField } from '../transaction-form/merchant-field';
import { NoteField } from '../transaction-form/note-field';
import { TagsField } from '../transaction-form/tags-field';
import { TaxField } from '../transaction-form/tax-field';
import type { TransactionForm } from '../transaction-form/transaction-form';
import { AmountSection } from './amount-section';
import { getFieldMark, hasOwnDocument, REQUIRED_FIELDS } from './draft-values';

/** The editable fields of a draft, with the missing and the uncertain ones marked. */
export function DraftFieldsCard({ form, draft }: { form: TransactionForm; draft: ReadyDraft }): ReactNode {
  const { fields } = draft;
  const values = useWatch({ control: form.control });
  const { dirtyFields, touchedFields } = useFormState({ control: form.control });
  // A sentence or a bank row rarely states a tax or a merchant, so there a blank one is no error.
  const isExpected = (name: ExtractedFieldName): boolean => hasOwnDocument(draft) || REQUIRED_FIELDS.includes(name);
  const marks = mapValues(fields.confidence, (_confidence, name) => {
    const value = values[name] ?? null;
    const isConfirmed = Boolean(dirtyFields[name]) || Boolean(touchedFields[name]);
    return !value && !isExpected(name) ? undefined : getFieldMark(fields, name, { value, isConfirmed });
  });
  return (
    <RowGroup>
      <AmountSection form={form} fields={fields} marks={marks} />
      <MerchantField form={form} mark={marks.merchant} />
      <DateField form={form} mark={marks.date} />
      <CategoryField
        form={form}
        mark={marks.categoryId}
        placeholder={fields.newCategoryName && `${fields.newCategoryName} (new)`}
      />
      <TaxField form={form} mark={marks.taxAmount} />
      {Boolean(fields.chargedAmount) && <ChargedAmountField form={form} />}
      <TagsField form={form} />
      <NoteField form={form} />
    </RowGroup>
  );
}
