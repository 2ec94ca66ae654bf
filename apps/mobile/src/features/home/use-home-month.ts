import { type CalendarMonth, getMonth } from '@expense-tracker/domain';
import { useEffect, useState } from 'react';

import { useFormatters } from '../../ui';
import { useAccount } from '../account/use-account';

/** The month that Home shows. It follows a newly saved transaction, so that an old receipt is seen to arrive. */
export function useHomeMonth(): [CalendarMonth, (month: CalendarMonth) => void] {
  const { syncClient } = useAccount();
  const { currentMonth } = useFormatters();
  // A selection lapses when a new month begins.
  const [selection, setSelection] = useState({ month: currentMonth, selectedIn: currentMonth });

  useEffect(
    () =>
      syncClient.state.subscribe(({ view }, previous) => {
        const mutation = view.queueEntries.at(-1)?.mutation;
        const isNew = !previous.view.queueEntries.some((entry) => entry.mutation.id === mutation?.id);
        if (isNew && mutation?.type === 'createTransaction') {
          setSelection({ month: getMonth(mutation.payload.date), selectedIn: currentMonth });
        }
      }),
    [syncClient, currentMonth],
  );

  const month = selection.selectedIn === currentMonth ? selection.month : currentMonth;
  return [month, (selectedMonth) => setSelection({ month: selectedMonth, selectedIn: currentMonth })];
}
