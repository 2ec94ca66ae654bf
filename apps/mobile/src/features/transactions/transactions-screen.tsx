import type { TransactionFilter } from '@expense-tracker/domain';
import { isEqual } from 'es-toolkit';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, ScreenFrame, ScreenHeader, SearchField, SPACING, TabHeader, useBottomPadding } from '../../ui';
import { useTransactionListRoute } from '../history/transaction-list-route';
import { EMPTY_FILTER, useTransactionQuery } from '../history/use-transaction-query';
import { NotFoundScreen } from '../not-found/not-found-screen';
import { RejectionsBanner } from '../rejections/rejections-banner';
import { BulkActions } from './bulk-edit/bulk-actions';
import { SelectionHeader } from './bulk-edit/selection-header';
import { useSelection } from './bulk-edit/use-selection';
import { ExportButton } from './export-button';
import { FilterBar } from './filters/filter-bar';
import { isFilterEmpty } from './filters/filter-chips';
import { ListEmptyState } from './list-empty-state';
import { ListSummary } from './list-summary';
import { TransactionList } from './transaction-list';

type TransactionsViewProps = { initialTitle?: string; initialFilter: TransactionFilter; isTab?: boolean };

function TransactionsView({ initialTitle, initialFilter, isTab = false }: TransactionsViewProps): ReactNode {
  const [filter, setFilter] = useState(initialFilter);
  // Deferred, so that a keystroke is shown before its results are.
  const query = useTransactionQuery(useDeferredValue(filter));
  const selection = useSelection(query.transactions);
  const bottomPadding = useBottomPadding();
  const isSelecting = selection.selectedIds !== null;
  const hasMatches = query.transactions.length > 0;
  const isHistoryEmpty = query.isComplete && !hasMatches && isFilterEmpty(query.filter);
  // A title such as "Dining" describes only the filter that it came with.
  const title = (isEqual(filter, initialFilter) && initialTitle) || 'Transactions';
  const Header = isTab ? TabHeader : ScreenHeader;

  function updateFilter(changes: TransactionFilter): void {
    setFilter((current) => ({ ...current, ...changes }));
  }

  return (
    <ScreenFrame>
      {isSelecting ? (
        <SelectionHeader selection={selection} />
      ) : (
        <Header title={title} action={hasMatches && <ExportButton filter={filter} />} />
      )}
      <Column gap="small" style={styles.controls}>
        <RejectionsBanner />
        {!isHistoryEmpty && (
          <>
            <SearchField
              label="Search name, note or amount"
              value={filter.searchText ?? ''}
              onChangeText={(searchText) => updateFilter({ searchText })}
            />
            <View>
              <FilterBar filter={filter} onChange={updateFilter} />
              <ListSummary query={query} selection={selection} />
            </View>
          </>
        )}
      </Column>
      <TransactionList
        query={query}
        selection={selection}
        emptyState={<ListEmptyState query={query} onClearFilter={() => setFilter(EMPTY_FILTER)} />}
      />
      {isSelecting && <BulkActions selection={selection} paddingBottom={isTab ? SPACING.margin : bottomPadding} />}
    </ScreenFrame>
  );
}

export function TransactionsScreen(): ReactNode {
  return <TransactionsView isTab initialFilter={EMPTY_FILTER} />;
}

/** The screen that `openTransactionList` pushes. */
export function FilteredTransactionsScreen(): ReactNode {
  const route = useTransactionListRoute();
  return route ? <TransactionsView initialTitle={route.title} initialFilter={route.filter} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: SPACING.margin } });
