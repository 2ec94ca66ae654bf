import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Column, Row, RowGroup, SIZES, SPACING } from '../../ui';
import { DetailsField } from '../entry/details-field';
import { CategoryField } from '../entry/fields/category-field';
import { CurrencyField } from '../entry/fields/currency-field';
import { InputRow } from '../entry/fields/field-row';
import { MerchantField } from '../entry/fields/merchant-field';
import type { FieldProps } from '../entry/transaction-form';

function AmountField({ form }: FieldProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'amount' });
  return (
    <Row align="flex-start">
      <Column isFlexible>
        <InputRow
          label="Amount"
          placeholder="0"
          error={fieldState.error?.message}
          value={field.value}
          onChangeText={field.onChange}
          inputMode="decimal"
          selectTextOnFocus
        />
      </Column>
      <Column justify="center" style={styles.currency}>
        <CurrencyField form={form} variant="muted" />
      </Column>
    </Row>
  );
}

/** The fields that each occurrence copies. */
export function TemplateFields({ form }: FieldProps): ReactNode {
  return (
    <RowGroup>
      <AmountField form={form} />
      <MerchantField form={form} />
      <CategoryField form={form} />
      <DetailsField form={form} allowsCharge={false} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ currency: { minHeight: SIZES.fieldRow, paddingRight: SPACING.gap } });
