import { getCurrencySymbol, type Transaction } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { FieldError, LargeFigure, useFormatters } from '../../ui';
import { ConvertedAmount } from '../transaction-form/converted-amount';
import type { ResponsiveFieldProps } from '../transaction-form/transaction-form';

type AmountDisplayProps = ResponsiveFieldProps & { stored?: Transaction };

/** The amount that the keypad edits, with digit grouping, above its error or its value in the home currency. */
export function AmountDisplay({ form, stored, isCompact }: AmountDisplayProps): ReactNode {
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
        maxFontSize={isCompact ? 36 : 60}
        align={isCompact ? undefined : 'center'}
      />
      {fieldState.error ? (
        <FieldError message={fieldState.error.message} />
      ) : (
        <ConvertedAmount form={form} stored={stored} />
      )}
    </>
  );
}
