import { readFileSync } from 'node:fs';

import { type CategoryKey, getMerchantKey, MAX_NOTE_LENGTH } from '@expense-tracker/domain';
import { distance } from 'fastest-levenshtein';

import { getShopTypeCategories } from '../lexicon/brands/shop-types';
import { WELL_KNOWN_BRANDS } from '../lexicon/brands/well-known-brands';
import { listKeywordEntries } from '../lexicon/keyword-list';
import { createKeywordMatcher } from '../lexicon/keyword-matcher';
import { countLetters, hasOverlap, type TextSpan } from '../readers/text-span';

export type BrandMatch = TextSpan & {
  /** As the brand spells it. */
  name: string;
  /** The brand's main business first; a supermarket may also sell fuel. */
  categoryKeys: CategoryKey[];
  /** The OpenStreetMap tag value of the main business, such as "fuel". Null for a brand without shops. */
  shopType: string | null;
  /** Empty for an international brand. */
  countries: string[];
  /** True for a name that identifies the brand wherever it appears. Many others are also ordinary words. */
  isWellKnown: boolean;
  /** True when the brand makes up most of the text. */
  isWholeName: boolean;
};

type BrandEntry = { name: string; categoryKey: CategoryKey; shopType: string | null; countries: string[] };

const MIN_WHOLE_NAME_SHARE = 0.7;
const MIN_SIMILAR_KEY_LENGTH = 7;

/** Each row holds a name, a shop type and the countries. The rows of one name start with its main business. */
function readShopBrands(): BrandEntry[] {
  const rows = readFileSync(new URL('../lexicon/brands/shop-brands.tsv', import.meta.url), 'utf8').split(/\r?\n/);
  return rows.flatMap((row) => {
    const [name = '', shopType = '', ...countries] = row.split('\t');
    return getShopTypeCategories(shopType).map((categoryKey) => ({ name, categoryKey, shopType, countries }));
  });
}

const ENTRIES: BrandEntry[] = [
  ...listKeywordEntries(WELL_KNOWN_BRANDS).map(([name, categoryKey]) => ({
    name,
    categoryKey,
    shopType: null,
    countries: [],
  })),
  ...readShopBrands(),
];
const KEYED_ENTRIES = ENTRIES.map((entry) => ({ key: getMerchantKey(entry.name), entry }));
const findEntries = createKeywordMatcher(ENTRIES.map((entry) => [entry.name, entry] as const));
const WELL_KNOWN_KEYS = new Set(KEYED_ENTRIES.filter(({ entry }) => entry.shopType === null).map(({ key }) => key));
const findWellKnownEntries = createKeywordMatcher(
  KEYED_ENTRIES.filter(({ key }) => WELL_KNOWN_KEYS.has(key)).map(({ entry }) => [entry.name, entry] as const),
);

function tradesIn({ countries }: Pick<BrandEntry, 'countries'>, country: string): boolean {
  return countries.length === 0 || countries.includes(country);
}

/** Finds brand names in a short text. With `country`, skips brands that trade only elsewhere. */
export function findBrands(fullText: string, country?: string): BrandMatch[] {
  const text = fullText.slice(0, MAX_NOTE_LENGTH);
  const matches = findEntries(text)
    .map((match) => ({ ...match, labels: match.labels.filter((entry) => !country || tradesIn(entry, country)) }))
    .filter(({ labels }) => labels.length > 0);
  // The longer name of a brand elsewhere, such as "BP Express", must not hide a well-known one.
  const hiddenMatches = country
    ? findWellKnownEntries(text).filter((match) => !matches.some((other) => hasOverlap(match, other)))
    : [];
  return [...matches, ...hiddenMatches].flatMap(({ start, end, labels: entries }) => {
    const [mainEntry] = entries;
    if (!mainEntry) {
      return [];
    }
    const shops = entries.filter(({ shopType }) => shopType !== null);
    const isInternational = shops.some(({ countries }) => countries.length === 0);
    return {
      start,
      end,
      name: mainEntry.name,
      categoryKeys: [...new Set(entries.map(({ categoryKey }) => categoryKey))],
      shopType: shops.find(({ categoryKey }) => categoryKey === mainEntry.categoryKey)?.shopType ?? null,
      countries: isInternational ? [] : [...new Set(shops.flatMap(({ countries }) => countries))],
      isWellKnown: mainEntry.shopType === null,
      isWholeName: countLetters(mainEntry.name) >= MIN_WHOLE_NAME_SHARE * countLetters(text),
    };
  });
}

/** Returns a long brand name of `country` that differs from `name` in one character, as a misread logo does. */
export function findSimilarBrand(name: string, country: string | undefined): string | undefined {
  const nameKey = getMerchantKey(name);

  return KEYED_ENTRIES.find(
    ({ key, entry }) =>
      key.length >= MIN_SIMILAR_KEY_LENGTH &&
      Math.abs(key.length - nameKey.length) <= 1 &&
      tradesIn(entry, country ?? '') &&
      distance(key, nameKey) <= 1,
  )?.entry.name;
}
