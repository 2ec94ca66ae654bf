import {
  CATEGORY_COLORS,
  type DraftFields,
  findDuplicateCategory,
  type NewTransaction,
  resolveCategory,
} from '@expense-tracker/domain';
import { memoize } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import type { SyncClient } from '../../sync/sync-client';
import { resolveTagIds } from '../transaction-form/resolve-tags';
import type { SubmittedFields } from '../transaction-form/transaction-form';

export type ReviewedFields = SubmittedFields & Pick<DraftFields, 'newCategoryName'>;
export type ReviewedDraft = { id: string; fields: ReviewedFields };

const COLORS = Object.values(CATEGORY_COLORS);

/** A new category takes the icon of the category that was suggested for its row. */
function findOrCreateCategory(syncClient: SyncClient, fields: ReviewedFields): string | null {
  const { categoryId, newCategoryName, type } = fields;
  if (newCategoryName === undefined) {
    return categoryId;
  }
  const { categories } = syncClient.state.getState().view;
  const category = {
    id: randomUUID(),
    name: newCategoryName,
    kind: type,
    icon: resolveCategory(categories, categoryId, type).icon,
    color: COLORS[categories.length % COLORS.length] ?? CATEGORY_COLORS.grey,
  };
  const existingCategory = findDuplicateCategory(categories, category);
  if (!existingCategory) {
    syncClient.enqueueMutations({ type: 'createCategory', payload: category });
  }
  return (existingCategory ?? category).id;
}

/** The resolver turns a draft into a transaction, and creates the tags and the category that do not exist yet. */
export function createDraftResolver(syncClient: SyncClient): (draft: ReviewedDraft) => NewTransaction {
  const getTagIds = memoize((tagNames: string[]) => resolveTagIds(syncClient, tagNames), {
    getCacheKey: (tagNames) => JSON.stringify(tagNames),
  });
  const getCategoryId = memoize((fields: ReviewedFields) => findOrCreateCategory(syncClient, fields), {
    getCacheKey: ({ type, categoryId, newCategoryName }) => JSON.stringify([type, categoryId, newCategoryName]),
  });

  return ({ id, fields }) => {
    const { tagNames, newCategoryName, ...values } = fields;
    // The transaction takes the draft's id, so a second Save, from any device, creates nothing.
    return { ...values, id, draftId: id, categoryId: getCategoryId(fields), tagIds: getTagIds(tagNames) };
  };
}
