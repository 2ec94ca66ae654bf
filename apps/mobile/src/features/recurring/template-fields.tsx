import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Column, InputRow, Row, RowGroup, SIZES, SPACING } from '../../ui';
import { CategoryField } from '../transaction-form/category-field';
import { CurrencyField } from '../transaction-form/currency-field';
import { DetailsField } from '../transaction-form/details-field';
import { MerchantField } from '../transaction-form/merchant-field';
import type { FieldProps } from '../transaction-form/transaction-form';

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
