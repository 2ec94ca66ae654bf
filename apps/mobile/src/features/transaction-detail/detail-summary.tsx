import { getCashFlow, resolveCategory } from '@expense-tracker/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalTransaction } from '../../sync/transaction-overlay';
import { Badge, CategoryIcon, Column, MoneyFigure, Row, SPACING, Text, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { useIsSyncDelayed } from '../transactions/use-is-sync-delayed';

export function DetailSummary({ transaction }: { transaction: LocalTransaction }): ReactNode {
  const { categories, profile } = useReplicaView();
  const { formatOriginalAmount } = useFormatters();
  const isSyncDelayed = useIsSyncDelayed();
  const { amount, categoryId, currency, isPending, isRefund, merchant, type } = transaction;
  const category = resolveCategory(categories, categoryId, type);
  const cashFlow = getCashFlow(transaction);
  return (
    <Column align="center">
      <CategoryIcon category={category} size={60} />
      <Text role="heading" variant="subtitle" weight="semibold" align="center" selectable style={styles.title}>
        {merchant || category.name}
      </Text>
      <MoneyFigure
        minorUnits={cashFlow}
        currency={profile.homeCurrency}
        color={cashFlow > 0n ? 'income' : 'text'}
        align="center"
        showPlusSign
      />
      {currency !== profile.homeCurrency && <Text color="textSecondary">{formatOriginalAmount(amount, currency)}</Text>}
      <Row gap="small" style={styles.badges}>
        {isRefund && <Badge tone="primary" icon={Undo2} label="Refund" />}
        {isPending && isSyncDelayed && <Badge icon={RefreshCw} label="Pending sync" />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: SPACING.gap }, badges: { paddingTop: SPACING.small } });
