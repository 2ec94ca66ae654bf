import type { ChartPoint } from '@expense-tracker/domain';

import { useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import type { BarSegment } from '../charts/bar-layout';
import { formatCompactMoney } from '../charts/chart-formats';

type PointFormatters = {
  formatAmount: (minorUnits: bigint) => string;
  formatCompactAmount: (minorUnits: bigint) => string;
  buildSegment: (point: ChartPoint, title: string, color: string) => BarSegment;
};

/** Presents amounts in the home currency. A chart's values are minor units. */
export function usePointFormatters(): PointFormatters {
  const formatters = useFormatters();
  const { homeCurrency } = useReplicaView().profile;
  const formatAmount = (minorUnits: bigint): string => formatters.formatMoney(minorUnits, homeCurrency);
  return {
    formatAmount,
    formatCompactAmount: (minorUnits) => formatCompactMoney(formatters, minorUnits, homeCurrency),
    buildSegment: ({ amount, filter }, title, color) => ({
      value: Number(amount),
      color,
      details: { title, valueText: formatAmount(amount), filter },
    }),
  };
}
