import {
  calculateCurrencyTotals,
  CATEGORY_COLORS,
  type CurrencyTotal,
  getAbsoluteValue,
  getCurrency,
  type Period,
} from '@expense-tracker/domain';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Column, Text, useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { BreakdownRow } from '../charts/breakdown-row';
import { ChartCard, ChartNote, ExpandableRows } from '../charts/chart-card';
import { LegendDot } from '../charts/chart-marks';
import { ShareBar } from '../charts/share-bar';
import { getConversionCostLabel } from '../transaction-form/charge-texts';
import { usePointFormatters } from './use-point-formatters';

type CurrencySectionProps = {
  title: 'Income' | 'Spending';
  totals: CurrencyTotal[];
  getColor: (currency: string) => string;
};

const CURRENCY_COLORS = Object.values(CATEGORY_COLORS);

function CurrencySection({ title, totals, getColor }: CurrencySectionProps): ReactNode {
  const { homeCurrency } = useReplicaView().profile;
  const { formatCount, formatMoney } = useFormatters();
  const { buildSegment, formatAmount } = usePointFormatters();
  const conversionCost = totals.reduce((sum, total) => sum + total.conversionCost, 0n);
  return (
    <Column>
      <Text variant="caption" weight="semibold" color="textSecondary">
        {title}
      </Text>
      <ShareBar
        summary={`Chart of ${title.toLowerCase()} in ${formatCount(totals.length, 'currency', 'currencies')}.`}
        segments={totals.map((total) => buildSegment(total, `${title} in ${total.currency}`, getColor(total.currency)))}
      />
      {totals.length === 0 && <ChartNote>{`No ${title.toLowerCase()} in this period.`}</ChartNote>}
      <ExpandableRows
        items={totals}
        itemsName="currencies"
        renderItem={({ currency, amount, originalAmount, filter }) => (
          <BreakdownRow
            key={currency}
            leading={<LegendDot color={getColor(currency)} />}
            title={getCurrency(currency).name}
            amountText={formatAmount(amount)}
            amountCaption={
              currency === homeCurrency ? undefined : formatMoney(originalAmount, currency, { currencyDisplay: 'code' })
            }
            filter={filter}
          />
        )}
      />
      {conversionCost !== 0n && (
        <ChartNote>{`${getConversionCostLabel(conversionCost)} ${formatAmount(getAbsoluteValue(conversionCost))} against the day's rates`}</ChartNote>
      )}
    </Column>
  );
}

/** Income and spending by currency, with the original amounts beside the converted ones. */
export function CurrencyCard({ period }: { period: Period }): ReactNode {
  const view = useReplicaView();
  const { homeCurrency } = view.profile;
  const incomeTotals = calculateCurrencyTotals(view, period, 'income', homeCurrency);
  const expenseTotals = calculateCurrencyTotals(view, period, 'expense', homeCurrency);
  const currencies = uniq([homeCurrency, ...[...incomeTotals, ...expenseTotals].map(({ currency }) => currency)]);
  const getColor = (currency: string): string => CURRENCY_COLORS[currencies.indexOf(currency)] ?? CATEGORY_COLORS.grey;
  return (
    <ChartCard title="Currencies" accessory={`In ${homeCurrency}`}>
      <CurrencySection title="Income" totals={incomeTotals} getColor={getColor} />
      <CurrencySection title="Spending" totals={expenseTotals} getColor={getColor} />
    </ChartCard>
  );
}
