import { TRANSACTION_TYPES, type TransactionType } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SegmentedControl, SwitchRow } from '../../ui';
import { type FieldProps, USER_CHOICE_OPTIONS } from './transaction-form';

type TypeFieldProps = FieldProps & { onChange?: (type: TransactionType) => void };

export const TYPE_LABELS: Record<TransactionType, string> = { expense: 'Expense', income: 'Income' };

const TYPE_OPTIONS = TRANSACTION_TYPES.map((type) => ({ value: type, label: TYPE_LABELS[type] }));

export function TypeField({ form, onChange }: TypeFieldProps): ReactNode {
  const type = useWatch({ control: form.control, name: 'type' });

  function selectType(selectedType: TransactionType): void {
    form.setValue('type', selectedType, USER_CHOICE_OPTIONS);
    if (selectedType !== type) {
      // A category belongs to one type.
      form.setValue('categoryId', null, { shouldDirty: true });
      onChange?.(selectedType);
    }
  }

  return <SegmentedControl label="Type" options={TYPE_OPTIONS} value={type} onChange={selectType} />;
}

export function RefundField({ form }: FieldProps): ReactNode {
  const [type, isRefund] = useWatch({ control: form.control, name: ['type', 'isRefund'] });
  return (
    <SwitchRow
      title="Refund"
      subtitle={type === 'income' ? 'Income that you paid back' : 'Money back for a purchase'}
      isOn={isRefund}
      onChange={(isOn) => form.setValue('isRefund', isOn, USER_CHOICE_OPTIONS)}
    />
  );
}
