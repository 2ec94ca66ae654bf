import { type CalendarMonth, getMonthPeriod } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Row, SPACING, Text, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { openTransactionList } from '../history/transaction-list-route';
import { TransactionRow } from '../transactions/transaction-row';

const RECENT_TRANSACTION_COUNT = 5;

export function RecentTransactionsCard({ month }: { month: CalendarMonth }): ReactNode {
  const { formatMonth } = useFormatters();
  const transactions = useReplicaView().getMonthTransactions(month).slice(0, RECENT_TRANSACTION_COUNT);
  if (transactions.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Row justify="space-between" style={styles.header}>
        <Text role="heading" variant="heading">
          Recent transactions
        </Text>
        <Button
          isCompact
          variant="plain"
          label="See all"
          onPress={() => openTransactionList(getMonthPeriod(month), formatMonth(month))}
        />
      </Row>
      {transactions.map((transaction) => (
        <TransactionRow key={transaction.id} transaction={transaction} showDate />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: 6 },
  header: { paddingLeft: SPACING.margin },
});
