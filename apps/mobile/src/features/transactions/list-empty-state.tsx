import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, EmptyState, IconTile, SIZES, Skeleton, SPACING } from '../../ui';
import { NoTransactionsCard } from '../add/no-transactions-card';
import type { TransactionQuery } from '../history/transaction-query';
import { isFilterEmpty } from './filters/filter-chips';

type ListEmptyStateProps = { query: TransactionQuery; onClearFilter: () => void };

export function ListEmptyState({ query, onClearFilter }: ListEmptyStateProps): ReactNode {
  if (!query.isComplete) {
    return <Skeleton height={3 * SIZES.listRow} />;
  }
  if (isFilterEmpty(query.filter)) {
    return <NoTransactionsCard />;
  }
  return (
    <Card style={styles.card}>
      <EmptyState
        illustration={<IconTile icon={SearchX} size={72} />}
        title="Nothing matches"
        message="Try another word or remove a filter."
        action={<Button variant="tonal" label="Show all transactions" onPress={onClearFilter} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.small } });
