import { isSameMoney, parseAmountInput } from '@expense-tracker/domain';
import { useEffect } from 'react';

import { useFormatters } from '../../ui';
import type { TransactionForm } from './transaction-form';

/** Blanks a stored charged amount while the amount or currency differs from the stored one. A typed one stays. */
export function useStaleChargeRemoval(form: TransactionForm): void {
  const { decimalSeparator } = useFormatters();
  useEffect(() => {
    const { amount = '', currency = '', chargedAmount = '' } = form.formState.defaultValues ?? {};
    const parseAmount = (text: string): string => parseAmountInput(text, decimalSeparator) ?? '0';
    return form.subscribe({
      name: ['amount', 'currency'],
      exact: true,
      formState: { values: true },
      callback: ({ values }) => {
        const isUnchanged = isSameMoney(
          { amount: parseAmount(amount), currency },
          { amount: parseAmount(values.amount), currency: values.currency },
        );
        const validText = isUnchanged ? chargedAmount : '';
        if (values.chargedAmount !== validText && !form.getFieldState('chargedAmount').isTouched) {
          form.setValue('chargedAmount', validText);
        }
      },
    });
  }, [decimalSeparator, form]);
}
