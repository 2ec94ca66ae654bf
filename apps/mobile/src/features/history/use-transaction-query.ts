import type { TransactionFilter } from '@expense-tracker/domain';
import { useEffect, useMemo, useState } from 'react';

import { useReplicaView } from '../account/use-account';
import { readFirstSlice, readNextSlice, type TransactionQuery } from './transaction-query';

export const EMPTY_FILTER: TransactionFilter = {};

/**
 * Returns the newest matches at once and all of them later, so that a long history never blocks a tap. `filter` must
 * keep its identity between renders. A query that is not enabled reads nothing.
 */
export function useTransactionQuery(filter = EMPTY_FILTER, { isEnabled = true } = {}): TransactionQuery {
  const view = useReplicaView();
  const firstSlice = useMemo(
    () => readFirstSlice(view, filter, isEnabled ? view.months : []),
    [view, filter, isEnabled],
  );
  const [completedQuery, setCompletedQuery] = useState<TransactionQuery | null>(null);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function continueQuery(query: TransactionQuery): void {
      if (query.isComplete) {
        setCompletedQuery(query);
      } else {
        timeout = setTimeout(() => continueQuery(readNextSlice(query)));
      }
    }
    if (isEnabled) {
      continueQuery(firstSlice);
    }
    return () => clearTimeout(timeout);
  }, [firstSlice, isEnabled]);

  // After a change of the data, the previous result stays until the new one is complete, so a list keeps its position.
  const isRefreshing =
    !firstSlice.isComplete &&
    completedQuery?.filter === filter &&
    completedQuery.view.profile.homeCurrency === view.profile.homeCurrency;
  return isRefreshing ? completedQuery : firstSlice;
}
