import { getCashFlow, resolveCategory } from '@expense-tracker/domain';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Paperclip from 'lucide-react-native/icons/paperclip';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import type { LocalTransaction } from '../../sync/transaction-overlay';
import { Badge, CategoryIcon, Column, Icon, ListRow, Row, Text, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';

type TransactionRowProps = {
  transaction: LocalTransaction;
  /** Shows the date instead of the tags, in a list that is not grouped by day. */
  showDate?: boolean;
};

export function TransactionRow({ transaction, showDate = false }: TransactionRowProps): ReactNode {
  const { categories, profile, tags } = useReplicaView();
  const { formatMoney, formatOriginalAmount, formatRelativeDate } = useFormatters();
  const { id, amount, currency, date, merchant, isPending, isRefund, rejections } = transaction;
  const category = resolveCategory(categories, transaction.categoryId, transaction.type);
  const tagNames = tags.filter((tag) => transaction.tagIds.includes(tag.id)).map(({ name }) => name);
  const details = compact([
    isRefund && 'Refund',
    category.name,
    ...(showDate ? [formatRelativeDate(date, 'short')] : tagNames),
  ]);
  const cashFlow = getCashFlow(transaction);

  const subtitle = (
    <Row gap="tight">
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {isPending || rejections ? category.name : details.join(' · ')}
      </Text>
      {transaction.attachmentId !== null && <Icon icon={Paperclip} color="textSecondary" size={13} />}
      {rejections ? (
        <Badge tone="danger" icon={CircleAlert} label="Not synced" />
      ) : (
        isPending && <Badge icon={RefreshCw} label="Pending sync" />
      )}
    </Row>
  );
  const amounts = (
    <Column align="flex-end">
      <Text weight="semibold" color={cashFlow > 0n ? 'income' : 'text'} isTabular>
        {formatMoney(cashFlow, profile.homeCurrency, { showPlusSign: true })}
      </Text>
      {currency !== profile.homeCurrency && (
        <Text variant="caption" color="textSecondary" isTabular>
          {formatOriginalAmount(amount, currency)}
        </Text>
      )}
    </Column>
  );
  return (
    <ListRow
      leading={<CategoryIcon category={category} />}
      title={merchant || category.name}
      subtitle={subtitle}
      trailing={amounts}
      onPress={() => router.push(`/transaction/${id}`)}
    />
  );
}
