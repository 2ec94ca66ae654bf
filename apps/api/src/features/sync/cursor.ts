import { ApiError, idSchema } from '@expense-tracker/domain';
import { number, object, type ObjectSchema } from 'yup';

import type { SyncPosition } from './sync-position';
import type { SyncHead } from './sync-repository';

export type Cursor = SyncPosition & { epoch: string; resetVersion: number };

const versionSchema = number().required().integer().min(0);
const cursorSchema: ObjectSchema<Cursor> = object({
  epoch: idSchema.required(),
  resetVersion: versionSchema,
  version: versionSchema,
  id: idSchema.required(),
});

export function formatCursor({ epoch, resetVersion, version, id }: Cursor): string {
  return [epoch, resetVersion, version, id].join('.');
}

export function parseCursor(text: string): Cursor {
  const [epoch, resetVersion, version, id] = text.split('.');
  try {
    return cursorSchema.validateSync({ epoch, resetVersion, version, id });
  } catch (error) {
    throw new ApiError('invalid_request', `cursor must come from a previous pull, received "${text}"`, {
      cause: error,
    });
  }
}

/** A version that the database has not reached also reveals a restore after which the epoch was not changed. */
export function isFromBeforeRestore(cursor: Cursor, head: SyncHead): boolean {
  return cursor.epoch !== head.epoch || cursor.version > head.version;
}
