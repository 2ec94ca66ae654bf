import type { NamedEntity } from '../catalog/name-key';
import { parseAmountInput } from '../money/amount-input';
import type { DecimalString } from '../money/minor-units';
import { normalizeText } from '../text/normalize-text';
import type { IndexedTransaction } from './indexed-transaction';

type TransactionPredicate = (transaction: IndexedTransaction) => boolean;

export type SearchCatalog = { categories: readonly NamedEntity[]; tags: readonly NamedEntity[] };

function findMatchingIds(entities: readonly NamedEntity[], term: string): Set<string> {
  return new Set(entities.filter(({ name }) => normalizeText(name).includes(term)).map(({ id }) => id));
}

/** Returns each amount that `term` can denote: "€1,250" is 1250 or 1.250, depending on the user's habit. */
function parseAmountPrefixes(term: string): DecimalString[] {
  const numberText = term.replace(/[\p{Sc}+−-]/gu, '');
  return [parseAmountInput(numberText, '.'), parseAmountInput(numberText, ',')].filter((amount) => amount !== null);
}

function createTermPredicate(term: string, catalog: SearchCatalog): TransactionPredicate {
  const categoryIds = findMatchingIds(catalog.categories, term);
  const tagIds = findMatchingIds(catalog.tags, term);
  const amountPrefixes = parseAmountPrefixes(term);
  return ({ searchKey, categoryId, tagIds: rowTagIds, amount, amountHome }) =>
    searchKey.includes(term) ||
    categoryIds.has(categoryId) ||
    rowTagIds.some((tagId) => tagIds.has(tagId)) ||
    amountPrefixes.some((prefix) => amount.startsWith(prefix) || amountHome.startsWith(prefix));
}

/** Every word of `searchText` must occur in the merchant, note, category or a tag, or begin one of the amounts. */
export function createSearchPredicate(searchText: string, catalog: SearchCatalog): TransactionPredicate {
  const terms = normalizeText(searchText).match(/\S+/g) ?? [];
  const termPredicates = terms.map((term) => createTermPredicate(term, catalog));
  return (transaction) => termPredicates.every((matchesTerm) => matchesTerm(transaction));
}
