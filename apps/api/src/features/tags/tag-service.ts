import { ApiError, DUPLICATE_NAME_MESSAGE, findDuplicateName, type Tag } from '@expense-tracker/domain';

import type { WriteScope } from '../../database/scope';
import { assertDeleted, insertTombstones, isDeleted, resolveMergedId } from '../sync/tombstone-repository';
import { deleteTagRow, insertTag, listTags, updateTagRow } from './tag-repository';

/** A tag that another device has created under the same name absorbs this one. */
export async function createTag(scope: WriteScope, { id, name }: Tag): Promise<void> {
  const tags = await listTags(scope);
  if (tags.some((tag) => tag.id === id) || (await isDeleted(scope, { type: 'tag', id }))) {
    return;
  }

  const duplicate = findDuplicateName(tags, { id, name });
  if (duplicate) {
    await insertTombstones(scope, [{ type: 'tag', id, replacementId: duplicate.id, isMerged: true }]);
  } else {
    await insertTag(scope, { id, name });
  }
}

export async function updateTag(scope: WriteScope, update: Tag): Promise<void> {
  const id = await resolveMergedId(scope, { type: 'tag', id: update.id });
  const tags = await listTags(scope);
  if (!tags.some((tag) => tag.id === id)) {
    return assertDeleted(scope, { type: 'tag', id });
  }

  const edited = { id, name: update.name };
  if (findDuplicateName(tags, edited)) {
    throw new ApiError('conflict', DUPLICATE_NAME_MESSAGE);
  }
  await updateTagRow(scope, edited);
}

export async function deleteTag(scope: WriteScope, { id }: Pick<Tag, 'id'>): Promise<void> {
  const tags = await listTags(scope);
  if (!tags.some((tag) => tag.id === id)) {
    return assertDeleted(scope, { type: 'tag', id });
  }
  await deleteTagRow(scope, id);
  await insertTombstones(scope, [{ type: 'tag', id }]);
}
