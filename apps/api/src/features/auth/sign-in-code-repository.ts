import type { Selectable } from 'kysely';

import type { Schema } from '../../database/schema';
import type { Scope } from '../../database/scope';

export type SignInCode = Selectable<Schema['signInCodes']>;

export async function replaceSignInCode({ databaseTransaction }: Scope, signInCode: SignInCode): Promise<void> {
  await databaseTransaction
    .insertInto('signInCodes')
    .values(signInCode)
    .onConflict((conflict) => conflict.column('email').doUpdateSet(signInCode))
    .execute();
}

/** Increments the attempt count of the address's code and returns the updated row. */
export function recordSignInAttempt({ databaseTransaction }: Scope, email: string): Promise<SignInCode | undefined> {
  return databaseTransaction
    .updateTable('signInCodes')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .returningAll()
    .executeTakeFirst();
}

/** Deletes the code when `codeHash` matches. Of several concurrent calls, only one returns true. */
export async function consumeSignInCode(
  { databaseTransaction }: Scope,
  email: string,
  codeHash: Buffer,
): Promise<boolean> {
  const { numDeletedRows } = await databaseTransaction
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  return numDeletedRows > 0n;
}

export async function deleteExpiredSignInCodes({ databaseTransaction }: Scope): Promise<void> {
  await databaseTransaction.deleteFrom('signInCodes').where('expiresAt', '<', new Date()).execute();
}
