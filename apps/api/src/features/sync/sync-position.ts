import { type RawBuilder, sql } from 'kysely';

/** A position in a user's changes. One write gives many rows the same version, so the id breaks ties. */
export type SyncPosition = { version: number; id: string };

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** Returns the position after every row of `version`. */
export function getVersionEnd(version: number): SyncPosition {
  return { version, id: MAX_UUID };
}

export const START_POSITION = getVersionEnd(0);

/** The planner needs the plain comparison of `version` to use the partial indexes on that column. */
export function isAfterPosition({ version, id }: SyncPosition): RawBuilder<boolean> {
  return sql`version >= ${version} and (version, id) > (${version}, ${id})`;
}

export function isUpToPosition({ version, id }: SyncPosition): RawBuilder<boolean> {
  return sql`(version, id) <= (${version}, ${id})`;
}
