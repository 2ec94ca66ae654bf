import {
  type CashFlowSummary,
  getTrendAxis,
  isDateInPeriod,
  type Period,
  type PeriodSelection,
  summarizeCashFlow,
  type TrendUnit,
} from '@expense-tracker/domain';
import { useMemo } from 'react';

import { useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { formatAxisLabel, formatPeriod } from '../charts/chart-formats';

export type TrendStep = CashFlowSummary & {
  period: Period;
  periodName: string;
  axisLabel: string;
  /** False for an earlier month that is shown for comparison. */
  isSelected: boolean;
};

/** The cash flow of a selected period and of each step of its trend, which several cards share. */
export type PeriodReport = CashFlowSummary & {
  selection: PeriodSelection;
  periodName: string;
  trendUnit: TrendUnit;
  trend: TrendStep[];
};

export function usePeriodReport({ from, to, unit }: PeriodSelection): PeriodReport {
  const view = useReplicaView();
  const formatters = useFormatters();
  return useMemo(() => {
    const selection = { from, to, unit };
    const axis = getTrendAxis(selection, formatters.today);
    return {
      ...summarizeCashFlow(view, selection),
      selection,
      periodName: formatPeriod(formatters, selection),
      trendUnit: axis.unit,
      trend: axis.periods.map((period) => ({
        ...summarizeCashFlow(view, period),
        period,
        periodName: formatPeriod(formatters, period),
        axisLabel: formatAxisLabel(formatters, period, axis.unit),
        isSelected: isDateInPeriod(period.from, selection),
      })),
    };
  }, [view, formatters, from, to, unit]);
}
