// Derives src/lexicon/brands/shop-brands.tsv from dist/json/nsi.json of the npm package name-suggestion-index.
import { readFileSync, writeFileSync } from 'node:fs';

import { MAX_MERCHANT_LENGTH } from '@expense-tracker/domain';

import { findBusinessWords } from '../src/category/category-words';
import { findPlaces } from '../src/country/country-words';
import { getShopTypeCategories } from '../src/lexicon/brands/shop-types';
import { countLetters } from '../src/readers/text-span';

type SourceItem = { locationSet: { include?: unknown[] }; tags: Record<string, string> };
type SourceIndex = { nsi: Record<string, { items: SourceItem[] }> };

const OUTPUT_URL = new URL('../src/lexicon/brands/shop-brands.tsv', import.meta.url);
const SOURCE_PATH_PATTERN =
  /^brands\/|^transit\/route\/(?:train|subway|tram|bus|ferry)$|^operators\/amenity\/(?:parking|post_office)$/;
const NAME_TAGS_BY_TREE: Record<string, string[]> = {
  brands: ['brand', 'name', 'brand:en', 'short_name', 'official_name'],
  transit: ['network', 'network:short', 'operator'],
  operators: ['operator', 'operator:short'],
};
// A brand with several shop types is mainly the earliest of these. "*" stands for every other type.
const SHOP_TYPE_PRECEDENCE = [
  'supermarket',
  'wholesale',
  'furniture',
  'doityourself',
  'car_rental',
  'fuel',
  'convenience',
  'pharmacy',
  '*',
  'cafe',
  'car',
  'bus',
  'charging_station',
];

function getPrecedence(row: string): number {
  const [, shopType = ''] = row.split('\t');
  return SHOP_TYPE_PRECEDENCE.indexOf(SHOP_TYPE_PRECEDENCE.includes(shopType) ? shopType : '*');
}

function listCountries({ locationSet }: SourceItem): string[] {
  // A location is a country ("de"), a part of one ("us-ca.geojson"), a larger region ("150") or a coordinate.
  const countries = (locationSet.include ?? []).map((location) => /^[a-z]{2}(?=$|-)/.exec(String(location))?.[0]);
  if (!countries.every((country) => country !== undefined)) {
    return [];
  }
  // "fx" is metropolitan France.
  return [...new Set(countries.map((country) => (country === 'fx' ? 'FR' : country.toUpperCase())))];
}

function isUsableName(name: string, shopType: string): boolean {
  const isGeneric = [...findPlaces(name), ...findBusinessWords(name)].some(
    ({ start, end }) => end - start === name.length,
  );
  // A bus network of one word is usually named after its town, unless the word is an acronym.
  const mayBeTown = shopType === 'bus' && !/ |^\p{Lu}{3,}$|\p{Lo}{4}/u.test(name);
  return countLetters(name) > 0 && !isGeneric && name.length <= MAX_MERCHANT_LENGTH && !mayBeTown;
}

function listRows(path: string, items: SourceItem[]): string[] {
  const [tree = '', , shopType = ''] = path.split('/');
  if (!SOURCE_PATH_PATTERN.test(path) || getShopTypeCategories(shopType).length === 0) {
    return [];
  }
  return items.flatMap((item) => {
    const names = (NAME_TAGS_BY_TREE[tree] ?? []).flatMap((tag) => item.tags[tag]?.split(';') ?? []);
    return names
      .filter((name) => isUsableName(name, shopType))
      .map((name) => [name.trim(), shopType, ...listCountries(item)].join('\t'));
  });
}

const [sourcePath] = process.argv.slice(2);
if (!sourcePath) {
  throw new Error('Usage: npm run build-brand-index -- <absolute path of nsi.json>');
}
const { nsi } = JSON.parse(readFileSync(sourcePath, 'utf8')) as SourceIndex;
const rows = new Set(Object.entries(nsi).flatMap(([path, { items }]) => listRows(path, items)));
const sortedRows = [...rows].sort().sort((first, second) => getPrecedence(first) - getPrecedence(second));
writeFileSync(OUTPUT_URL, `${sortedRows.join('\n')}\n`);
