import { resolveCategory, type Transaction, type TransactionFields } from '@expense-tracker/domain';

import type { UserScope } from '../../database/scope';
import { listCategories } from '../categories/category-repository';
import { loadIdResolver } from '../sync/tombstone-repository';
import { listTags } from '../tags/tag-repository';

type ReferenceResolver = (
  fields: Pick<TransactionFields, 'type' | 'categoryId' | 'tagIds'>,
) => Pick<Transaction, 'categoryId' | 'tagIds'>;

/**
 * A queued row can name a category or tag that another device has since merged or deleted. The resolver follows the
 * recorded replacement; failing that, it uses the fallback category and drops the tag. The row itself is always kept.
 */
export async function loadReferenceResolver(scope: UserScope): Promise<ReferenceResolver> {
  const categories = await listCategories(scope);
  const tags = await listTags(scope);
  const existingTagIds = new Set(tags.map(({ id }) => id));
  const resolveCategoryId = await loadIdResolver(scope, 'category');
  const resolveTagId = await loadIdResolver(scope, 'tag');

  return ({ type, categoryId, tagIds }) => ({
    categoryId: resolveCategory(categories, categoryId && resolveCategoryId(categoryId), type).id,
    tagIds: [...new Set(tagIds.map(resolveTagId))].filter((tagId) => existingTagIds.has(tagId)),
  });
}
