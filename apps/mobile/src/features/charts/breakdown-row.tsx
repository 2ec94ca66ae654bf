import type { TransactionFilter } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, SIZES, Text, Touchable } from '../../ui';
import { openTransactionList } from '../history/transaction-list-route';

type BreakdownRowProps = {
  title: string;
  amountText: string;
  filter: TransactionFilter;
  leading?: ReactNode;
  subtitle?: string;
  /** Shown below the amount. */
  amountCaption?: string;
  /** Shown below the texts, at full width. */
  children?: ReactNode;
};

/** One line of a chart card with its exact amount. It opens the transactions of `filter`. */
export function BreakdownRow({
  title,
  amountText,
  filter,
  leading,
  subtitle,
  amountCaption,
  children,
}: BreakdownRowProps): ReactNode {
  return (
    <Touchable onPress={() => openTransactionList(filter, title)} style={styles.row}>
      <Row gap="gap">
        {leading}
        <Column isFlexible>
          <Text variant="secondary" weight="medium" numberOfLines={1}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </Column>
        <Column align="flex-end">
          <Text variant="secondary" weight="semibold" isTabular>
            {amountText}
          </Text>
          {amountCaption !== undefined && (
            <Text variant="caption" color="textSecondary" isTabular>
              {amountCaption}
            </Text>
          )}
        </Column>
      </Row>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, justifyContent: 'center', gap: 6, paddingVertical: 6 },
});
