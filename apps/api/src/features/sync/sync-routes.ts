import {
  ApiError,
  BYTES_PER_MEGABYTE,
  countMutationRows,
  idSchema,
  MAX_PUSH_MUTATIONS,
  MAX_PUSH_ROWS,
  type PushResponse,
} from '@expense-tracker/domain';
import { sumBy } from 'es-toolkit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { array, mixed, object, string } from 'yup';

import { runAsSystem, runAsUser, writeAsUser } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { findTimeZone } from '../../http/device-settings';
import { updateTimeZone } from '../profile/profile-repository';
import { type Cursor, isFromBeforeRestore, parseCursor } from './cursor';
import { pullChanges } from './pull-service';
import { pushMutations, type UnvalidatedMutation } from './push-service';
import { getSyncHead } from './sync-repository';

// Holds MAX_PUSH_ROWS rows whose merchant and note have their full length in three-byte characters.
const MAX_PUSH_BYTES = 5 * BYTES_PER_MEGABYTE;

const pushBodySchema = object({ mutations: array().required() });
const mutationSchema = object({ id: idSchema.required(), type: string().required(), payload: mixed().nullable() });
const cursorParameterSchema = object({ cursor: string().nullable() });

function parseMutations(body: unknown): UnvalidatedMutation[] {
  const entries = pushBodySchema.validateSync(body).mutations;
  if (entries.length > MAX_PUSH_MUTATIONS) {
    throw new ApiError(
      'too_large',
      `A push can have at most ${MAX_PUSH_MUTATIONS} mutations, received ${entries.length}`,
    );
  }
  const mutations = entries.map((entry) => mutationSchema.validateSync(entry));
  const rowCount = sumBy(mutations, countMutationRows);
  if (rowCount > MAX_PUSH_ROWS) {
    throw new ApiError('too_large', `A push can have at most ${MAX_PUSH_ROWS} rows, received ${rowCount}`);
  }
  return mutations;
}

function findCursor(parameters: unknown): Cursor | null {
  const { cursor } = cursorParameterSchema.validateSync(parameters);
  return cursor ? parseCursor(cursor) : null;
}

export function registerSyncRoutes(app: FastifyInstance, { database }: Dependencies): void {
  async function saveTimeZone(request: FastifyRequest): Promise<void> {
    const timeZone = findTimeZone(request);
    if (timeZone !== undefined) {
      await runAsSystem(database, (scope) => updateTimeZone({ ...scope, userId: request.session.userId }, timeZone));
    }
  }

  const pushOptions = { bodyLimit: MAX_PUSH_BYTES, preHandler: saveTimeZone };
  app.post('/sync/push', pushOptions, async ({ session, body }): Promise<PushResponse> => {
    const mutations = parseMutations(body);
    const cursor = findCursor(body);
    const results = await writeAsUser(database, session.userId, async (scope) => {
      // The mutations may refer to rows that the restored database lacks, so the device must upload those first. The
      // write lock has already incremented the version.
      if (cursor && isFromBeforeRestore(cursor, { ...(await getSyncHead(scope)), version: scope.version - 1 })) {
        throw new ApiError('database_restored', 'cursor is from before a database restore; pull before pushing');
      }
      return pushMutations(scope, mutations);
    });
    return { results };
  });

  // A full page is over 1 MB of repetitive JSON.
  app.get('/sync/pull', { compress: { encodings: ['gzip'] }, preHandler: saveTimeZone }, ({ session, query }) => {
    const cursor = findCursor(query);
    return runAsUser(database, session.userId, (scope) => pullChanges(scope, cursor));
  });
}
