import type { Transaction } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Column, Row, RowGroup } from '../../ui';
import { AmountDisplay } from './amount-display';
import { DetailsField } from './details-field';
import { CategoryChips } from './fields/category-field';
import { CurrencyField } from './fields/currency-field';
import { DateField } from './fields/date-field';
import { MerchantField } from './fields/merchant-field';
import type { TransactionForm } from './transaction-form';

type EntryFieldsProps = { form: TransactionForm; stored?: Transaction };

export function RegularEntryFields({ form, stored }: EntryFieldsProps): ReactNode {
  const type = useWatch({ control: form.control, name: 'type' });
  return (
    <>
      <Column align="center" justify="center" style={styles.growing}>
        <CurrencyField form={form} />
        <AmountDisplay form={form} stored={stored} />
      </Column>
      <CategoryChips key={type} form={form} />
      <RowGroup>
        <MerchantField form={form} />
        <DateField form={form} />
        <DetailsField form={form} />
      </RowGroup>
    </>
  );
}

/** For a short screen: the currency sits beside the amount, and date and details share one line. */
export function CompactEntryFields({ form, stored }: EntryFieldsProps): ReactNode {
  const type = useWatch({ control: form.control, name: 'type' });
  return (
    <Column style={styles.growing}>
      <Row gap="small" style={styles.growing}>
        <Column isFlexible>
          <AmountDisplay isCompact form={form} stored={stored} />
        </Column>
        <CurrencyField form={form} />
      </Row>
      <CategoryChips key={type} form={form} />
      <RowGroup>
        <MerchantField form={form} />
      </RowGroup>
      <Row gap="small" align="flex-start">
        <DateField isCompact form={form} />
        <DetailsField isCompact form={form} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
