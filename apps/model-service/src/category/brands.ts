import type { CategoryKey } from '@expense-tracker/domain';

import { SERVICE_BRANDS } from '../lexicon/brands/service-brands';
import { listKeywordEntries } from '../lexicon/keyword-list';
import { createKeywordMatcher } from '../lexicon/keyword-matcher';

export type Brand = { name: string; categoryKey: CategoryKey; countries: string[] };

const BRANDS = listKeywordEntries(SERVICE_BRANDS).map(([name, categoryKey]): Brand => ({
  name,
  categoryKey,
  countries: [],
}));

/** Finds brand names in a text. Brands that share a name are the labels of one match. */
export const findBrands = createKeywordMatcher(BRANDS.map((brand) => [brand.name, brand] as const));
