import type { Transaction } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Divider, Row, SPACING } from '../../ui';
import { CategoryChips } from '../transaction-form/category-field';
import { CurrencyField } from '../transaction-form/currency-field';
import { DateField } from '../transaction-form/date-field';
import { DetailsField } from '../transaction-form/details-field';
import { MerchantField } from '../transaction-form/merchant-field';
import type { TransactionForm } from '../transaction-form/transaction-form';
import { AmountDisplay } from './amount-display';

type EntryFieldsProps = { form: TransactionForm; stored?: Transaction; isCompact: boolean; repeatField: ReactNode };

/** Both layouts have the same tree, so that resizing the window keeps the focus and any open sheet. */
export function EntryFields({ form, stored, isCompact, repeatField }: EntryFieldsProps): ReactNode {
  const type = useWatch({ control: form.control, name: 'type' });
  const styles = isCompact ? compactStyles : regularStyles;
  return (
    <View style={styles.fields}>
      <View style={styles.currencyAndAmount}>
        <CurrencyField form={form} />
        <View style={styles.amount}>
          <AmountDisplay form={form} stored={stored} isCompact={isCompact} />
        </View>
      </View>
      <CategoryChips key={type} form={form} />
      <Card style={regularStyles.card}>
        <MerchantField form={form} />
        <View style={isCompact && compactStyles.dateAndDetails}>
          {!isCompact && <Divider isInset />}
          <Row gap={isCompact ? 'tight' : undefined}>
            <Column isFlexible={!isCompact}>
              <DateField form={form} isCompact={isCompact} />
            </Column>
            {repeatField}
          </Row>
          {!isCompact && <Divider isInset />}
          <DetailsField form={form} isCompact={isCompact} />
        </View>
      </Card>
    </View>
  );
}

const regularStyles = StyleSheet.create({
  fields: { flexGrow: 1, gap: SPACING.gap },
  currencyAndAmount: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  amount: { alignSelf: 'stretch', alignItems: 'center' },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
});

const compactStyles = StyleSheet.create({
  fields: { flexGrow: 1 },
  currencyAndAmount: { flexGrow: 1, flexDirection: 'row-reverse', alignItems: 'center', gap: SPACING.small },
  amount: { flex: 1 },
  dateAndDetails: {
    flexDirection: 'row',
    gap: SPACING.tight,
    paddingHorizontal: SPACING.small,
    paddingBottom: SPACING.tight,
  },
});
