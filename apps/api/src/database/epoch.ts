import type { Scope } from './scope';

/** Returns the value that changes when the database is restored from a backup. */
export async function getDatabaseEpoch({ databaseTransaction }: Scope): Promise<string> {
  const { epoch } = await databaseTransaction.selectFrom('databaseEpoch').select('epoch').executeTakeFirstOrThrow();
  return epoch;
}
