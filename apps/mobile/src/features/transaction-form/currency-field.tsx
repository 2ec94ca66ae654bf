import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip, type ChipVariant, useSheet } from '../../ui';
import { CurrencySheet } from '../currencies/currency-sheet';
import { type TransactionForm, USER_CHOICE_OPTIONS } from './transaction-form';

export function CurrencyField({ form, variant }: { form: TransactionForm; variant?: ChipVariant }): ReactNode {
  const currency = useWatch({ control: form.control, name: 'currency' });
  const { openSheet, control } = useSheet();

  function selectCurrency(code: string): void {
    form.setValue('currency', code, USER_CHOICE_OPTIONS);
    // The currency decides how many decimals the amounts may have.
    if (form.formState.isSubmitted) {
      void form.trigger(['amount', 'taxAmount']);
    }
  }

  return (
    <>
      <Chip
        label={currency}
        accessibilityLabel={`Currency: ${currency}`}
        variant={variant}
        trailingIcon={ChevronDown}
        onPress={openSheet}
      />
      <CurrencySheet {...control} selectedCode={currency} onSelect={selectCurrency} />
    </>
  );
}
