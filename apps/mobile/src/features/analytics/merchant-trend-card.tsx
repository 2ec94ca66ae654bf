import {
  calculateMerchantTrends,
  CATEGORY_COLORS,
  getMonth,
  listTrailingMonths,
  MERCHANT_TREND_MONTH_COUNT,
} from '@expense-tracker/domain';
import { orderBy, xor } from 'es-toolkit';
import { memo, type ReactNode, useMemo, useState } from 'react';

import { Button, Column, playSelectionHaptic, showToast, useFormatters, useSheet } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { BreakdownRow } from '../charts/breakdown-row';
import { ChartCard, ChartNote } from '../charts/chart-card';
import { LegendDot } from '../charts/chart-marks';
import { LineChart } from '../charts/line-chart';
import { MerchantSheet } from './merchant-sheet';
import { usePointFormatters } from './use-point-formatters';

const DEFAULT_LINE_COUNT = 3;
const LINE_COLORS = [
  CATEGORY_COLORS.green,
  CATEGORY_COLORS.orange,
  CATEGORY_COLORS.blue,
  CATEGORY_COLORS.pink,
  CATEGORY_COLORS.violet,
];

/** Memoised, because the selected period does not affect it. */
export const MerchantTrendCard = memo(function MerchantTrendCard(): ReactNode {
  const view = useReplicaView();
  const { currentMonth, formatDateFields, formatMonth } = useFormatters();
  const { buildSegment, formatAmount, formatCompactAmount } = usePointFormatters();
  const { openSheet, control } = useSheet();
  const [chosenKeys, setChosenKeys] = useState<string[] | null>(null);

  const merchants = useMemo(() => calculateMerchantTrends(view, currentMonth), [view, currentMonth]);
  const months = listTrailingMonths(currentMonth, MERCHANT_TREND_MONTH_COUNT);

  // The most visited merchants are the default. The largest are often fixed costs, whose lines are flat.
  const shownMerchants =
    chosenKeys?.flatMap((chosenKey) => merchants.filter(({ key }) => key === chosenKey)) ??
    orderBy(merchants, ['transactionCount'], ['desc']).slice(0, DEFAULT_LINE_COUNT);
  const shownKeys = shownMerchants.map(({ key }) => key);
  const lines = shownMerchants.map((merchant, index) => {
    const color = LINE_COLORS[index] ?? CATEGORY_COLORS.grey;
    const points = merchant.points.map((point) =>
      buildSegment(point, `${merchant.name} · ${formatMonth(getMonth(point.filter.from))}`, color),
    );
    return { ...merchant, color, points };
  });

  function toggleMerchant(key: string): void {
    const keys = xor(shownKeys, [key]);
    if (keys.length > LINE_COLORS.length) {
      showToast('error', `The chart fits ${LINE_COLORS.length} merchants. Remove one first.`);
      return;
    }
    playSelectionHaptic();
    setChosenKeys(keys);
  }

  return (
    <ChartCard title="Merchant trends" accessory={`${months.length} months`}>
      <LineChart
        summary={[
          `Line chart of monthly spending by merchant over ${months.length} months.`,
          ...lines.map(({ name, amount }) => `${name}: ${formatAmount(amount)}.`),
        ].join(' ')}
        lines={lines}
        labels={months.map((month) => formatDateFields(`${month}-01`, { month: 'short' }))}
        formatValue={(value) => formatCompactAmount(BigInt(Math.round(value)))}
      />
      {lines.length > 0 && (
        <Column>
          {lines.map(({ key, name, amount, color, filter }) => (
            <BreakdownRow
              key={key}
              leading={<LegendDot color={color} />}
              title={name}
              amountText={formatAmount(amount)}
              filter={filter}
            />
          ))}
        </Column>
      )}
      {merchants.length === 0 ? (
        <ChartNote>Expenses with a merchant name will show their trend here.</ChartNote>
      ) : (
        <Button isCompact variant="secondary" label="Choose merchants" onPress={openSheet} />
      )}
      <MerchantSheet
        {...control}
        merchants={merchants}
        selectedKeys={shownKeys}
        maxSelectedCount={LINE_COLORS.length}
        onToggle={toggleMerchant}
      />
    </ChartCard>
  );
});
