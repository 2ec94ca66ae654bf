import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, SPACING } from '../../../ui';
import { ChargedAmountOffer } from '../../charged-amount/charged-amount-offer';
import { DuplicateSheet } from '../duplicate-sheet';
import type { ReviewRow } from './review-row';
import { RowCell } from './row-cell';
import { openRowEditor } from './row-editor-route';
import type { RowActions } from './use-review-rows';

type RowListProps = { header: ReactElement; rows: ReviewRow[]; actions: RowActions };

/** `row` stays while the sheet closes. */
type Comparison = { row: ReviewRow; isOpen: boolean };

function RowDuplicateSheet({
  row,
  actions,
  ...control
}: Comparison & { actions: RowActions; onClose: () => void }): ReactNode {
  function setSelected(isSelected: boolean): void {
    control.onClose();
    actions.setRowSelected(row.id, isSelected);
  }

  function markUsedAsCharge(): void {
    control.onClose();
    actions.markUsedAsCharge(row.id);
  }

  function editRow(): void {
    control.onClose();
    openRowEditor(row, actions);
  }

  return (
    row.duplicate && (
      <DuplicateSheet fields={row.fields} match={row.duplicate} {...control}>
        <ChargedAmountOffer draft={row} transactionId={row.duplicate.transaction.id} onAccepted={markUsedAsCharge} />
        <Button label="Skip this row" onPress={() => setSelected(false)} />
        <Row gap="gap">
          <Button isFlexible variant="secondary" label="Edit row" onPress={editRow} />
          <Button isFlexible variant="secondary" label="Keep both" onPress={() => setSelected(true)} />
        </Row>
      </DuplicateSheet>
    )
  );
}

export function RowList({ header, rows, actions }: RowListProps): ReactNode {
  const [comparison, setComparison] = useState<Comparison | null>(null);
  const compareRow = useCallback((row: ReviewRow) => setComparison({ row, isOpen: true }), []);
  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RowCell
            row={item}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            actions={actions}
            onCompare={compareRow}
          />
        )}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {comparison && (
        <RowDuplicateSheet
          {...comparison}
          actions={actions}
          onClose={() => setComparison({ ...comparison, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.margin, paddingBottom: SPACING.gap } });
