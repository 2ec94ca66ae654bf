import type { DraftsResponse, ReadyDraft } from '@expense-tracker/domain';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Banner,
  ChipBar,
  Column,
  IconButton,
  ScreenFrame,
  ScreenHeader,
  SPACING,
  useBottomPadding,
  useColors,
  useFormatters,
} from '../../../ui';
import { BatchSummary } from '../batch-summary';
import { BulkEditChips } from './bulk-edit-chips';
import { CurrencyNotice } from './currency-notice';
import { getRowFlag } from './review-row';
import { RowList } from './row-list';
import { SaveControls } from './save-controls';
import { SelectionChip } from './selection-chip';
import { useReviewRows } from './use-review-rows';

/** Review for a batch of several drafts: a statement, a CSV file or a message. */
export function RowsReview({ batch, drafts }: { batch: DraftsResponse; drafts: ReadyDraft[] }): ReactNode {
  const colors = useColors();
  const paddingBottom = useBottomPadding();
  const { formatCount } = useFormatters();
  const { rows, hasChanges, actions } = useReviewRows(batch, drafts);
  const [isFilterOn, setIsFilterOn] = useState(false);
  const selectedRows = rows.filter(({ isSelected }) => isSelected);
  const flaggedRows = rows.filter((row) => getRowFlag(row) !== null);
  const canFilter = flaggedRows.length > 0 && flaggedRows.length < rows.length;
  const isFiltered = canFilter && isFilterOn;

  const filterButton = canFilter && (
    <IconButton
      icon={ListFilter}
      label={isFiltered ? 'Show all rows' : 'Show only rows to check'}
      isActive={isFiltered}
      onPress={() => setIsFilterOn(!isFiltered)}
    />
  );
  const listHeader = (
    <Column gap="gap" style={styles.listHeader}>
      <BatchSummary batch={batch} />
      <CurrencyNotice rows={rows} actions={actions} />
      {isFiltered && (
        <Banner
          tone="neutral"
          icon={ListFilter}
          message={`Showing ${formatCount(flaggedRows.length, 'row')} to check`}
        />
      )}
    </Column>
  );
  return (
    <ScreenFrame>
      <ScreenHeader title={`Review ${formatCount(rows.length, 'row')}`} action={filterButton} />
      {/* The key returns the list to its top when the filter changes. */}
      <RowList key={String(isFiltered)} header={listHeader} rows={isFiltered ? flaggedRows : rows} actions={actions} />
      <Column gap="small" style={[styles.footer, { borderColor: colors.border, paddingBottom }]}>
        <ChipBar>
          <SelectionChip actions={actions} />
          {selectedRows.length > 0 && <BulkEditChips selectedRows={selectedRows} actions={actions} />}
        </ChipBar>
        <SaveControls rows={rows} hasChanges={hasChanges} actions={actions} />
      </Column>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACING.gap },
  footer: { paddingHorizontal: SPACING.margin, paddingTop: SPACING.small, borderTopWidth: 1 },
});
