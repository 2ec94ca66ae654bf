import type { CurrencySubtotal, ReportFigure } from '@expense-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, SIZES, SPACING, Text, Touchable, useColors, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { BreakdownRow } from '../charts/breakdown-row';
import { openTransactionList } from '../history/transaction-list-route';

type FigureRowProps = { title: string; figure: ReportFigure; leading: ReactNode };

const ICON_TILE_SIZE = 40;

function SubtotalRow({ title, subtotal }: { title: string; subtotal: CurrencySubtotal }): ReactNode {
  const colors = useColors();
  const { homeCurrency } = useReplicaView().profile;
  const { formatMoney } = useFormatters();
  const { amount, currency, filter, originalAmount } = subtotal;
  const listTitle = `${title} in ${currency}`;
  const originalText = formatMoney(originalAmount, currency, { currencyDisplay: 'code' });
  const homeText = formatMoney(amount, homeCurrency);
  return (
    <Touchable
      aria-label={`${listTitle}: ${originalText}, ${homeText}`}
      onPress={() => openTransactionList(filter, listTitle)}
      style={[styles.subtotal, { borderColor: colors.border }]}
    >
      <Text variant="label" weight="regular" color="textSecondary" isTabular>
        {originalText}
      </Text>
      <Text variant="label" weight="regular" color="textSecondary" isTabular>
        {homeText}
      </Text>
    </Touchable>
  );
}

/** A figure in the home currency. It opens its transactions. */
export function FigureRow({ title, figure, leading }: FigureRowProps): ReactNode {
  const { homeCurrency } = useReplicaView().profile;
  const { formatCount, formatMoney } = useFormatters();
  return (
    <BreakdownRow
      leading={leading}
      title={title}
      subtitle={formatCount(figure.transactionCount, 'transaction')}
      amountText={formatMoney(figure.amount, homeCurrency)}
      filter={figure.filter}
    />
  );
}

/** A figure followed by its subtotal in each original currency, unless all of it is in the home currency. */
export function FigureWithSubtotals(props: FigureRowProps): ReactNode {
  const { homeCurrency } = useReplicaView().profile;
  const { subtotals } = props.figure;
  return (
    <>
      <FigureRow {...props} />
      {subtotals.some(({ currency }) => currency !== homeCurrency) && (
        <Column style={styles.subtotals}>
          {subtotals.map((subtotal) => (
            <SubtotalRow key={subtotal.currency} title={props.title} subtotal={subtotal} />
          ))}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligned with the figure's title.
  subtotals: { paddingLeft: ICON_TILE_SIZE + SPACING.gap },
  subtotal: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
