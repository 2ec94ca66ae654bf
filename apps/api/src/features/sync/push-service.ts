import { ApiError, type MutationResult, type MutationType } from '@expense-tracker/domain';
import { sql } from 'kysely';
import pg from 'pg';
import { ValidationError } from 'yup';

import type { WriteScope } from '../../database/scope';
import { createDueOccurrences } from '../recurring/occurrence-service';
import { MUTATION_HANDLERS } from './mutation-handlers';
import { findMutationResults, insertMutationResult } from './sync-repository';

export type UnvalidatedMutation = { id: string; type: string; payload?: unknown };

// SQLSTATE classes 22 (data exception) and 23 (integrity constraint violation). A retry would fail in the same way.
const PERMANENT_SQL_ERROR_PATTERN = /^2[23]/;
const INVALID_VALUE_MESSAGE = "This change has a value that can't be saved";

function isMutationType(type: string): type is MutationType {
  return Object.hasOwn(MUTATION_HANDLERS, type);
}

/** Returns the reason to show for a permanent failure. Any other error is rethrown, so that the device retries. */
function getRejectionReason(error: unknown): string {
  if (error instanceof ValidationError) {
    // yup's message for a wrong type is technical and quotes the whole value.
    return error.type === 'typeError' ? `${INVALID_VALUE_MESSAGE} (${error.path ?? 'payload'})` : error.message;
  }
  if (error instanceof ApiError) {
    return error.message;
  }
  if (error instanceof pg.DatabaseError && PERMANENT_SQL_ERROR_PATTERN.test(error.code ?? '')) {
    return INVALID_VALUE_MESSAGE;
  }
  throw error;
}

async function applyMutation(scope: WriteScope, { id, type, payload }: UnvalidatedMutation): Promise<MutationResult> {
  if (!isMutationType(type)) {
    return { id, status: 'rejected', error: "The server doesn't support this kind of change" };
  }
  await sql`savepoint mutation`.execute(scope.databaseTransaction);
  try {
    await MUTATION_HANDLERS[type](scope, payload);
    await sql`release savepoint mutation`.execute(scope.databaseTransaction);
    return { id, status: 'applied' };
  } catch (error) {
    const reason = getRejectionReason(error);
    await sql`rollback to savepoint mutation`.execute(scope.databaseTransaction);
    return { id, status: 'rejected', error: reason };
  }
}

/** Applies `mutations` in order. A rejected one changes nothing, and a repeated id returns its first result. */
export async function pushMutations(scope: WriteScope, mutations: UnvalidatedMutation[]): Promise<MutationResult[]> {
  const mutationIds = mutations.map(({ id }) => id);
  const storedResults = await findMutationResults(scope, mutationIds);
  const resultsById = new Map(storedResults.map((result) => [result.id, result]));

  const results: MutationResult[] = [];
  for (const mutation of mutations) {
    let result = resultsById.get(mutation.id);
    if (!result) {
      result = await applyMutation(scope, mutation);
      await insertMutationResult(scope, result);
      resultsById.set(mutation.id, result);
    }
    results.push(result);
  }
  // After all mutations, because a later one can pause or delete a rule that an earlier one made due.
  await createDueOccurrences(scope);
  return results;
}
