import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, SIZES, Skeleton, Text, Touchable, useFormatters, useIsTextLarge } from '../../ui';
import type { TransactionQuery } from '../history/transaction-query';
import type { Selection } from './bulk-edit/use-selection';

type ListSummaryProps = { query: TransactionQuery; selection: Selection };

function getSelectionAction({ query, selection }: ListSummaryProps): { label: string; onPress: () => void } {
  if (selection.selectedIds === null) {
    return { label: 'Select', onPress: selection.selectNone };
  }
  return selection.transactions.length === query.transactions.length
    ? { label: 'Deselect all', onPress: selection.selectNone }
    : { label: 'Select all', onPress: selection.selectAll };
}

/** The count and total of the matching transactions, beside the button that selects them. */
export function ListSummary({ query, selection }: ListSummaryProps): ReactNode {
  const { formatCount, formatMoney } = useFormatters();
  // An automatic line break would separate the total from its sign.
  const separator = useIsTextLarge() ? '\n' : ' · ';
  const { isComplete, net, transactions, view } = query;
  if (!isComplete) {
    return (
      <Row style={styles.summary}>
        <Skeleton height={14} width={200} />
      </Row>
    );
  }
  if (transactions.length === 0) {
    return null;
  }

  const action = getSelectionAction({ query, selection });
  const total = formatMoney(net, view.profile.homeCurrency, { showPlusSign: true });
  return (
    <Row gap="small" justify="space-between" style={styles.summary}>
      <Text aria-live="polite" variant="caption" color="textSecondary">
        {`${formatCount(transactions.length, 'transaction')}${separator}Net ${total}`}
      </Text>
      <Touchable onPress={action.onPress} style={styles.action}>
        <Text variant="label" weight="semibold" color="primary" align="right">
          {action.label}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: SIZES.touchTarget, paddingHorizontal: 6 },
  action: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
