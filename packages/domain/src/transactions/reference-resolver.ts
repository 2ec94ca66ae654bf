import { type Category, resolveCategory } from '../catalog/category';
import type { Tag } from '../catalog/tag';
import type { Transaction, TransactionFields } from './transaction';

/** Maps the id of each deleted or merged category or tag to the id that replaced it, or to null. */
export type ReplacementIds = ReadonlyMap<string, string | null>;

export type ReferenceResolver = (
  fields: Pick<TransactionFields, 'type' | 'categoryId' | 'tagIds'>,
) => Pick<Transaction, 'categoryId' | 'tagIds'>;

/** Returns the end of the chain of replacements. A deleted id is never a new replacement, so there is no cycle. */
export function followReplacements(id: string, replacementIds: ReplacementIds): string {
  const replacementId = replacementIds.get(id);
  return replacementId ? followReplacements(replacementId, replacementIds) : id;
}

/**
 * A transaction can name a category or tag that has since been merged or deleted. The resolver follows the recorded
 * replacement; failing that, it uses the fallback category and drops the tag. The transaction is always kept.
 */
export function createReferenceResolver(
  { categories, tags }: { categories: readonly Category[]; tags: readonly Tag[] },
  replacementIds: ReplacementIds,
): ReferenceResolver {
  const existingTagIds = new Set(tags.map(({ id }) => id));
  const resolveId = (id: string): string => followReplacements(id, replacementIds);
  return ({ type, categoryId, tagIds }) => ({
    categoryId: resolveCategory(categories, categoryId && resolveId(categoryId), type).id,
    tagIds: [...new Set(tagIds.map(resolveId))].filter((tagId) => existingTagIds.has(tagId)),
  });
}
