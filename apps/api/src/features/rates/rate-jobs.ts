import {
  type CalendarDate,
  getLatestToday,
  type RateSnapshot,
  type RateTable,
  toRateSnapshot,
} from '@expense-tracker/domain';

import type { Database } from '../../database/database';
import { runAsSystem, writeAsUser } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { BACKGROUND_PRIORITY, enqueueJob } from '../../jobs/enqueue-job';
import { listEstimatedRateDates, listUsersWithEstimatedRates } from '../transactions/conversion-repository';
import { correctEstimatedRates } from '../transactions/transaction-conversion';
import { findRateSnapshot, getLatestRateDate, insertRateSnapshot } from './rate-repository';

type RateJobDependencies = Pick<Dependencies, 'database' | 'rateSource'>;

async function saveRateTable(database: Database, rateTable: RateTable): Promise<RateSnapshot> {
  const snapshot = toRateSnapshot(rateTable);
  if (snapshot.date > getLatestToday()) {
    throw new RangeError(`rateTable must not be dated in the future, received ${snapshot.date}`);
  }
  if (Object.keys(snapshot.rates).every((currency) => currency === snapshot.base)) {
    throw new RangeError(`rateTable of ${snapshot.date} must have at least one valid rate`);
  }
  await runAsSystem(database, (scope) => insertRateSnapshot(scope, snapshot));
  return snapshot;
}

/** Returns the snapshot that is final for `date`, or null while the source has none. */
async function obtainFinalSnapshot(
  { database, rateSource }: RateJobDependencies,
  date: CalendarDate,
): Promise<RateSnapshot | null> {
  const storedSnapshot = await runAsSystem(database, (scope) => findRateSnapshot(scope, date));
  if (storedSnapshot?.date === date) {
    return storedSnapshot;
  }
  const rateTable = await rateSource.fetchRates(date);
  if (!rateTable) {
    return null;
  }
  const snapshot = await saveRateTable(database, rateTable);
  // An earlier snapshot is final for a day without quotes, but not for a day that is yet to be published.
  const latestRateDate = await runAsSystem(database, getLatestRateDate);
  return date <= latestRateDate ? snapshot : null;
}

/** Fetches the snapshot of `date`, and corrects every user's estimated transactions of that date. */
export async function backfillRates(dependencies: RateJobDependencies, date: CalendarDate): Promise<void> {
  const { database } = dependencies;
  const snapshot = await obtainFinalSnapshot(dependencies, date);
  if (!snapshot) {
    return;
  }
  for (const userId of await runAsSystem(database, (scope) => listUsersWithEstimatedRates(scope, date))) {
    await writeAsUser(database, userId, (scope) => correctEstimatedRates(scope, date, snapshot.date));
  }
}

/** Each date gets its own job, so that one failing date does not hold up the others. */
export async function enqueueRateBackfills(database: Database, dates: CalendarDate[]): Promise<void> {
  for (const date of dates) {
    const options = { key: `rates-backfill:${date}`, priority: BACKGROUND_PRIORITY };
    await runAsSystem(database, (scope) => enqueueJob(scope, 'rates-backfill', { date }, options));
  }
}

/** Stores the latest rates. When it throws, the queue retries it and the last snapshot stays in use. */
export async function syncRates({ database, rateSource }: RateJobDependencies): Promise<void> {
  await saveRateTable(database, await rateSource.fetchLatestRates());
  await enqueueRateBackfills(database, await runAsSystem(database, listEstimatedRateDates));
}
