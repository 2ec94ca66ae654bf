import { calculateTotals } from '@expense-tracker/domain';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { IconButton, RowGroup, Screen, TabHeader, useFormatters } from '../../ui';
import { SyncRefreshControl } from '../account/sync-refresh-control';
import { useReplicaView } from '../account/use-account';
import { NoTransactionsCard } from '../add/no-transactions-card';
import { TransactionRow } from '../transactions/transaction-row';
import { HomeNotices } from './home-notices';
import { SummaryCard } from './summary-card';
import { useHomeMonth } from './use-home-month';

const RECENT_TRANSACTION_COUNT = 5;

export function HomeScreen(): ReactNode {
  const view = useReplicaView();
  const { formatMonth } = useFormatters();
  const [month] = useHomeMonth();
  const transactions = view.getMonthTransactions(month);
  const hasHistory = view.months.some((storedMonth) => view.getMonthTransactions(storedMonth).length > 0);

  const header = (
    <TabHeader
      title={formatMonth(month)}
      action={<IconButton icon={Settings} label="Settings" onPress={() => router.push('/settings')} />}
    />
  );
  return (
    <Screen header={header} refreshControl={<SyncRefreshControl />}>
      <HomeNotices />
      <SummaryCard month={month} totals={calculateTotals(transactions)} currency={view.profile.homeCurrency} />
      {!hasHistory && <NoTransactionsCard />}
      <RowGroup>
        {transactions.slice(0, RECENT_TRANSACTION_COUNT).map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} showDate />
        ))}
      </RowGroup>
    </Screen>
  );
}
