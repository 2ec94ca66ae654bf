import type { CalendarDate, RateRequest, RateSnapshot } from '@expense-tracker/domain';
import { sql } from 'kysely';

import type { Scope } from '../../database/scope';
import { toRecordSet } from '../../database/sql-helpers';

/** Keeps an existing snapshot of the same date, because transactions were converted with it. */
export async function insertRateSnapshot({ databaseTransaction }: Scope, snapshot: RateSnapshot): Promise<void> {
  await databaseTransaction
    .insertInto('rateSnapshots')
    .values(snapshot)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns the snapshot of `date`, else the closest earlier one. */
export function findRateSnapshot(
  { databaseTransaction }: Scope,
  date: CalendarDate,
): Promise<RateSnapshot | undefined> {
  return databaseTransaction
    .selectFrom('rateSnapshots')
    .select(['date', 'base', 'rates'])
    .where('date', '<=', date)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** A snapshot always exists, because migration stores the bundled one. */
export function getLatestRateSnapshot({ databaseTransaction }: Scope): Promise<RateSnapshot> {
  return databaseTransaction
    .selectFrom('rateSnapshots')
    .select(['date', 'base', 'rates'])
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
}

export async function getLatestRateDate({ databaseTransaction }: Scope): Promise<CalendarDate> {
  const { date } = await databaseTransaction
    .selectFrom('rateSnapshots')
    .select(({ fn }) => fn.max('date').as('date'))
    .executeTakeFirstOrThrow();
  return date;
}

/**
 * Adds to each request the closest snapshot on either side of its date that has both of its currencies. A snapshot is
 * reduced to those two rates.
 */
export async function findAdjacentSnapshots(
  { databaseTransaction }: Scope,
  requests: RateRequest[],
): Promise<(RateRequest & { snapshots: RateSnapshot[] })[]> {
  const usableSnapshots = sql`
    select date, base, json_build_object(
      source.currency, rates -> source.currency,
      source."homeCurrency", rates -> source."homeCurrency"
    ) as rates
    from rate_snapshots
    where rates ?& array[source.currency, source."homeCurrency"]
  `;
  const { rows } = await sql<RateRequest & { snapshots: RateSnapshot[] }>`
    select source.*, (
      select coalesce(json_agg(adjacent), '[]') from (
        (${usableSnapshots} and date <= source.date order by date desc limit 1)
        union all
        (${usableSnapshots} and date > source.date order by date limit 1)
      ) as adjacent
    ) as snapshots
    from ${toRecordSet(requests, { date: 'date', currency: 'text', homeCurrency: 'text' })}
  `.execute(databaseTransaction);
  return rows;
}
