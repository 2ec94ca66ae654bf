import { type CalendarDate, convertTransactionAmounts } from '@expense-tracker/domain';

import type { WriteScope } from '../../database/scope';
import { loadRateLookup, requestMissingRates } from '../rates/rate-lookup';
import { listConversionInputs, updateConversions } from './conversion-repository';

/** Recomputes every transaction in `scope.homeCurrency`, each from its original amount at the rate of its own date. */
export async function convertAllTransactions(scope: WriteScope): Promise<void> {
  const rows = await listConversionInputs(scope);
  const getRate = await loadRateLookup(scope, rows);
  const convertedRows = rows.map((row) => ({
    ...row,
    ...convertTransactionAmounts(row, getRate, scope.homeCurrency),
  }));
  await updateConversions(scope, convertedRows);
  await requestMissingRates(scope, convertedRows);
}

/**
 * Gives the estimated rows of `date` their final rate, from the snapshot of `snapshotDate` or a closer one. A row whose
 * currency that snapshot lacks stays estimated.
 */
export async function correctEstimatedRates(
  scope: WriteScope,
  date: CalendarDate,
  snapshotDate: CalendarDate,
): Promise<void> {
  const rows = await listConversionInputs(scope, { date, isRateEstimated: true });
  const getRate = await loadRateLookup(scope, rows);
  const correctedRows = rows
    .map((row) => ({
      ...row,
      ...convertTransactionAmounts(row, getRate, scope.homeCurrency),
      isRateEstimated: false,
    }))
    .filter(({ rateDate }) => rateDate >= snapshotDate && rateDate <= date);
  await updateConversions(scope, correctedRows);
}
