import { getCashFlow, resolveCategory } from '@expense-tracker/domain';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Paperclip from 'lucide-react-native/icons/paperclip';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalTransaction } from '../../sync/transaction-overlay';
import {
  AmountColumn,
  Badge,
  CategoryIcon,
  Checkbox,
  Column,
  Icon,
  ListRow,
  Row,
  SPACING,
  Text,
  useFormatters,
  useIsTextLarge,
} from '../../ui';
import { useReplicaView } from '../account/use-account';
import { RowInsertion } from './row-insertion';
import { useIsSyncDelayed } from './use-is-sync-delayed';

type TransactionRowProps = {
  transaction: LocalTransaction;
  /** Shows the date instead of the tags, in a list that is not grouped by day. */
  showDate?: boolean;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  /** Called on a long press, and on a tap while the row is a checkbox. */
  onToggleSelection?: () => void;
};

type RowAmountsProps = { transaction: Pick<LocalTransaction, 'type' | 'amount' | 'currency' | 'homeMinorUnits'> };

function RowSubtitle({ transaction, text }: { transaction: LocalTransaction; text: string }): ReactNode {
  const { attachmentId, isPending, rejections } = transaction;
  const isSyncDelayed = useIsSyncDelayed();
  const badge = rejections ? (
    <Badge tone="danger" icon={CircleAlert} label="Not synced" />
  ) : (
    isPending && isSyncDelayed && <Badge icon={RefreshCw} label="Pending sync" />
  );
  return (
    <Row style={[styles.subtitle, badge && styles.wrapping]}>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {text}
      </Text>
      {attachmentId !== null && <Icon icon={Paperclip} color="textSecondary" size={13} />}
      {badge}
    </Row>
  );
}

export function RowAmounts({ transaction }: RowAmountsProps): ReactNode {
  const { homeCurrency } = useReplicaView().profile;
  const { formatMoney, formatOriginalAmount } = useFormatters();
  const cashFlow = getCashFlow(transaction);
  const { amount, currency } = transaction;
  return (
    <AmountColumn
      text={formatMoney(cashFlow, homeCurrency, { showPlusSign: true })}
      caption={currency === homeCurrency ? undefined : formatOriginalAmount(amount, currency)}
      isIncome={cashFlow > 0n}
    />
  );
}

export function TransactionRow({
  transaction,
  showDate,
  isSelected,
  onToggleSelection,
}: TransactionRowProps): ReactNode {
  const { categories, tags } = useReplicaView();
  const { formatRelativeDate } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const { id, categoryId, date, isRefund, merchant, tagIds, type } = transaction;
  const category = resolveCategory(categories, categoryId, type);
  const tagNames = tags.filter((tag) => tagIds.includes(tag.id)).map(({ name }) => name);
  const details = [isRefund && 'Refund', category.name, ...(showDate ? [formatRelativeDate(date, 'short')] : tagNames)];
  const isCheckbox = isSelected !== undefined;

  // With large text, the icon's space goes to the name.
  const leading = (isCheckbox || !isTextLarge) && (
    <Column align="center" style={styles.leading}>
      {isCheckbox ? <Checkbox isChecked={isSelected} /> : <CategoryIcon category={category} />}
    </Column>
  );
  return (
    <RowInsertion id={id} createdAt={transaction.createdAt}>
      <ListRow
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        leading={leading}
        title={merchant || category.name}
        subtitle={<RowSubtitle transaction={transaction} text={compact(details).join(' · ')} />}
        trailing={<RowAmounts transaction={transaction} />}
        onPress={isCheckbox ? onToggleSelection : () => router.navigate(`/transaction/${id}`)}
        onLongPress={onToggleSelection}
      />
    </RowInsertion>
  );
}

const styles = StyleSheet.create({
  leading: { width: 40 },
  subtitle: { columnGap: SPACING.tight },
  wrapping: { flexWrap: 'wrap' },
});
