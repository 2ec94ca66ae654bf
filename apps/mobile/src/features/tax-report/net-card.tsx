import type { ReportFigure, TaxReport } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BrandCard, Divider, MoneyFigure, Row, SIZES, Text, Touchable, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { formatPeriod } from '../charts/chart-formats';
import { openTransactionList } from '../history/transaction-list-route';

function TaxFigure({ title, figure }: { title: string; figure: ReportFigure }): ReactNode {
  const { homeCurrency } = useReplicaView().profile;
  const amountText = useFormatters().formatMoney(figure.amount, homeCurrency);
  return (
    <Touchable
      aria-label={`${title}: ${amountText}`}
      onPress={() => openTransactionList(figure.filter, title)}
      style={styles.taxFigure}
    >
      <Text variant="caption" color="textSecondary">
        {title}
      </Text>
      <Text variant="heading">{amountText}</Text>
    </Touchable>
  );
}

export function NetCard({ report }: { report: TaxReport }): ReactNode {
  const { homeCurrency } = useReplicaView().profile;
  const { amount, filter } = report.net;
  const periodName = formatPeriod(useFormatters(), filter);
  return (
    <BrandCard>
      <Touchable onPress={() => openTransactionList(filter, periodName)}>
        <Text variant="caption" color="textSecondary">
          Income minus expenses
        </Text>
        <MoneyFigure minorUnits={amount} currency={homeCurrency} showPlusSign />
      </Touchable>
      <Divider />
      <Row gap="small" style={styles.taxFigures}>
        <TaxFigure title="Tax collected" figure={report.taxCollected} />
        <TaxFigure title="Tax paid" figure={report.taxPaid} />
      </Row>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  taxFigures: { flexWrap: 'wrap' },
  taxFigure: { flexGrow: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
