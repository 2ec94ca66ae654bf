import { createReferenceResolver, type ReferenceResolver } from '@expense-tracker/domain';

import type { UserScope } from '../../database/scope';
import { listCategories } from '../categories/category-repository';
import { loadReplacementIds } from '../sync/tombstone-repository';
import { listTags } from '../tags/tag-repository';

export async function loadReferenceResolver(scope: UserScope): Promise<ReferenceResolver> {
  const catalog = { categories: await listCategories(scope), tags: await listTags(scope) };
  return createReferenceResolver(catalog, await loadReplacementIds(scope));
}
