import { readFileSync } from 'node:fs';

import { type CategoryKey, getMerchantKey, MAX_MERCHANT_LENGTH, MAX_NOTE_LENGTH } from '@expense-tracker/domain';
import { distance } from 'fastest-levenshtein';

import { BRAND_OPERATORS } from '../lexicon/brands/brand-operators';
import { getShopTypeCategories } from '../lexicon/brands/shop-types';
import { WELL_KNOWN_BRANDS } from '../lexicon/brands/well-known-brands';
import { listKeywordEntries, splitKeywords } from '../lexicon/keyword-list';
import { createKeywordMatcher } from '../lexicon/keyword-matcher';
import { RECEIPT_LEXICONS } from '../lexicon/receipt';
import { getLetterShare, hasOverlap, maskSpans, type TextSpan } from '../readers/text-span';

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
  /** True when the brand makes up most of the text, apart from a legal form. */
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

const WELL_KNOWN_NAMES_BY_SHAPE = new Map(
  listKeywordEntries(WELL_KNOWN_BRANDS).map(([name]) => [mergeLookalikes(name), name]),
);
const findOperators = createKeywordMatcher(listKeywordEntries(BRAND_OPERATORS));
const findLegalForms = createKeywordMatcher(
  Object.values(RECEIPT_LEXICONS).flatMap(({ legalForm = '' }) =>
    splitKeywords(legalForm).map((keyword) => [keyword, null] as const),
  ),
);

function mergeLookalikes(word: string): string {
  return word.toLowerCase().replace(/[i1]/g, 'l').replaceAll('0', 'o');
}

/** Corrects the well-known brands in which OCR confused i, l and 1, or o and 0. Positions in `text` stay the same. */
export function restoreBrandLetters(text: string): string {
  return text.replace(/[a-z01]{4,}/gi, (word) => WELL_KNOWN_NAMES_BY_SHAPE.get(mergeLookalikes(word)) ?? word);
}

function isWholeName(text: string, brand: TextSpan): boolean {
  return getLetterShare(maskSpans(text, findLegalForms(text)), [brand]) >= MIN_WHOLE_NAME_SHARE;
}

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
      isWholeName: text.length <= MAX_MERCHANT_LENGTH && isWholeName(text, { start, end }),
    };
  });
}

/** Returns the chain that the company `name` operates. */
export function findOperatedBrand(name: string): string | undefined {
  return findOperators(name)[0]?.labels[0];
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
