import { type CalendarMonth, getMonth, type Period } from '@expense-tracker/domain';
import type { ReactNode } from 'react';

import type { ReplicaView } from '../../sync/replica-view';
import { useReplicaView } from '../account/use-account';

function MonthPreloader({ view, month }: { view: ReplicaView; month: CalendarMonth }): ReactNode {
  view.getMonthTransactions(month);
  return null;
}

/**
 * Fills the replica's cache with the months of `period`. React can pause a deferred render only between components, so
 * one component for each month keeps a period of several years from blocking touches.
 */
export function PeriodPreloader({ period }: { period: Period }): ReactNode {
  const view = useReplicaView();
  const months = view.months.filter((month) => month >= getMonth(period.from) && month <= getMonth(period.to));
  return months.map((month) => <MonthPreloader key={month} view={view} month={month} />);
}
