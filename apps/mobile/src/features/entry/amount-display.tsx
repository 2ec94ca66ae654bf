import { getCurrencySymbol } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { FieldError, LargeFigure, useFormatters } from '../../ui';
import type { FieldProps } from './transaction-form';

/** The amount that the keypad edits, with digit grouping. */
export function AmountDisplay({ form }: FieldProps): ReactNode {
  const { decimalSeparator, formatNumber, locale } = useFormatters();
  const { field, fieldState } = useController({ control: form.control, name: 'amount' });
  const currency = useWatch({ control: form.control, name: 'currency' });
  const [integerDigits, ...fractionDigits] = field.value.split(decimalSeparator);
  const text = [formatNumber(Number(integerDigits)), ...fractionDigits].join(decimalSeparator);
  return (
    <>
      <LargeFigure
        prefix={getCurrencySymbol(currency, locale)}
        text={text}
        color={field.value === '' ? 'textSecondary' : 'text'}
        maxFontSize={60}
        align="center"
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
