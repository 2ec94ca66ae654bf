import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, RADII, Row, SPACING, Text, useBottomPadding, useColors, useFormatters } from '../../ui';
import { SyncRefreshControl } from '../account/sync-refresh-control';
import { useReplicaView } from '../account/use-account';
import type { TransactionQuery } from '../history/transaction-query';
import type { Selection } from './bulk-edit/use-selection';
import { buildListItems, type DayItem, type ListItem, type TransactionItem } from './list-items';
import { TransactionRow } from './transaction-row';

type TransactionListProps = { query: TransactionQuery; selection: Selection; emptyState: ReactElement };

// FlashList computes a layout for every item, so it receives the rows a page at a time.
const PAGE_ROW_COUNT = 200;

function DayHeader({ item: { date, net } }: { item: DayItem }): ReactNode {
  const { formatMoney, formatRelativeDate } = useFormatters();
  const { homeCurrency } = useReplicaView().profile;
  return (
    <Row accessible role="heading" gap="small" justify="space-between" style={styles.dayHeader}>
      <Text variant="caption" weight="semibold" color="textSecondary">
        {formatRelativeDate(date, 'long')}
      </Text>
      <Text variant="caption" weight="semibold" color="textSecondary" isTabular style={styles.dayTotal}>
        {formatMoney(net, homeCurrency, { showPlusSign: true })}
      </Text>
    </Row>
  );
}

function TransactionCell({ item, selection }: { item: TransactionItem; selection: Selection }): ReactNode {
  const colors = useColors();
  const { transaction, isFirstOfDay, isLastOfDay } = item;
  return (
    <View
      style={[{ backgroundColor: colors.surface }, isFirstOfDay && styles.firstCell, isLastOfDay && styles.lastCell]}
    >
      {!isFirstOfDay && <Divider isInset />}
      <TransactionRow
        transaction={transaction}
        isSelected={selection.selectedIds?.has(transaction.id)}
        onToggleSelection={() => selection.toggleTransaction(transaction.id)}
      />
    </View>
  );
}

export function TransactionList({ query, selection, emptyState }: TransactionListProps): ReactNode {
  const { filter, transactions } = query;
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const paddingBottom = useBottomPadding();
  const [pagination, setPagination] = useState({ filter, rowCount: PAGE_ROW_COUNT });
  const rowCount = pagination.filter === filter ? pagination.rowCount : PAGE_ROW_COUNT;
  const items = useMemo(() => buildListItems(transactions, rowCount), [transactions, rowCount]);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filter]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) =>
        item.kind === 'day' ? <DayHeader item={item} /> : <TransactionCell item={item} selection={selection} />
      }
      ListEmptyComponent={emptyState}
      onEndReached={() => setPagination({ filter, rowCount: items.length + PAGE_ROW_COUNT })}
      onEndReachedThreshold={4}
      // Otherwise a new transaction is inserted above the top edge, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<SyncRefreshControl />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SPACING.margin, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  dayHeader: { paddingHorizontal: 6, paddingBottom: SPACING.small },
  dayTotal: { flexShrink: 0 },
  firstCell: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastCell: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card, marginBottom: SPACING.margin },
});
