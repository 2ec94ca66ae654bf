// Derives src/lexicon/category/derived/words.tsv from the npm packages @openstreetmap/id-tagging-schema, which names
// each kind of shop in many languages, and cldr-annotations-full, which names the goods that emoji depict.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type CategoryKey, normalizeText } from '@expense-tracker/domain';
import { groupBy } from 'es-toolkit';

import { findPlaces } from '../src/country/country-words';
import { getShopTypeCategories } from '../src/lexicon/brands/shop-types';
import type { CategoryLexicon } from '../src/lexicon/category/category-lexicon';
import { listKeywordEntries, splitKeywords } from '../src/lexicon/keyword-list';
import { RECEIPT_LEXICONS } from '../src/lexicon/receipt';
import { findReceiptKeywords } from '../src/lexicon/receipt-keywords';

/** One use of a word in a source. `categoryKey` is undefined when that use has nothing to do with a purchase. */
type WordUse = { word: string; section: keyof CategoryLexicon; categoryKey: CategoryKey | undefined };
type Preset = { name?: string; aliases?: string; terms?: string };
type PresetFile = Record<string, { presets?: { presets?: Record<string, Preset> } }>;
type AnnotationFile = { annotations: { annotations: Record<string, { default?: string[] }> } };

const OUTPUT_URL = new URL('../src/lexicon/category/derived/words.tsv', import.meta.url);
const PRESET_LOCALES: Record<string, string[]> = {
  fil: ['tl'],
  nb: ['no'],
  pt: ['pt', 'pt-BR'],
  zh: ['zh-CN'],
  'zh-Hant': ['zh-TW', 'zh-HK'],
};
const ANNOTATION_LOCALES: Record<string, string[]> = { nb: ['no'], pt: ['pt', 'pt-PT'], sr: ['sr', 'sr-Latn'] };
const BUSINESS_PRESET_PATTERN = /^(?:shop|amenity|tourism|leisure|healthcare|office)\/(\w+)(\/)?/;
const CATEGORY_KEYS_BY_EMOJI = new Map(
  listKeywordEntries<CategoryKey>({
    groceries: `🍇,🍈,🍉,🍊,🍋,🍌,🍍,🥭,🍎,🍏,🍐,🍑,🍒,🍓,🫐,🥝,🍅,🫒,🥥,🥑,🍆,🥔,🥕,🌽,🫑,🥒,🥬,🥦,🧄,🧅,🥜,🫘,🌰,🫚,🫛,🍄,
      🍞,🥖,🧀,🥓,🥚,🧈,🧂,🥫,🍠,🍪,🍫,🍬,🍭,🍯,🥛,🧃,🧻,🧼,🧽`,
    dining: '🥞,🧇,🍔,🍟,🍕,🌭,🥪,🌮,🌯,🥙,🧆,🥘,🍲,🥗,🍱,🍛,🍜,🍝,🍢,🍣,🍤,🥟,🍨,🍰,☕,🍵,🍸,🍹,🍺,🧋',
    shopping: '👔,👕,👖,🧣,🧤,🧥,🧦,👗,🩱,🩲,🩳,👙,👚,👛,👜,🎒,🩴,👞,👟,🥾,🥿,👠,👡,👢,🧢,💄,🧸,🎧,🔋,🕯,🔨,🪛,🔩,🪚',
    transport: '⛽,🚕,🚌,🚆,🚇,🚊,⛴,🅿,🛞',
    health: '💊,🩹,💉',
    office: '✉,📮,✏,🖊,📎,📁',
  }),
);
/** The share of a word's uses that must have one category. It excludes "red", "shop" and other general words. */
const MIN_CATEGORY_SHARE = 0.7;
// One or two words. A shorter word than these lengths occurs in OCR noise and inside other words.
const USABLE_WORD_PATTERN = /^(?:[\p{sc=Han}\p{sc=Hangul}]{2,3}|[\p{L}\p{M}]{4,18}(?: [\p{L}\p{M}]{2,12})?)$/u;

function readJsonFiles<Content>(filePaths: string[]): Content[] {
  return filePaths.filter(existsSync).map((filePath) => JSON.parse(readFileSync(filePath, 'utf8')) as Content);
}

function listPresetUses([presetId, { name = '', aliases = '', terms = '' }]: [string, Preset]): WordUse[] {
  const [, shopType = '', subtypeSeparator] = BUSINESS_PRESET_PATTERN.exec(presetId) ?? [];
  const [categoryKey] = getShopTypeCategories(shopType);
  const names = splitKeywords(`${name},${aliases}`.replace(/[\n/]/g, ','));
  // The search terms of a subtype, such as "amenity/restaurant/greek", are mostly adjectives.
  const searchTerms = subtypeSeparator && categoryKey ? [] : splitKeywords(terms);
  return [
    ...names.map((word): WordUse => ({ word, section: 'merchants', categoryKey })),
    ...searchTerms.map((word): WordUse => ({ word, section: 'items', categoryKey })),
  ];
}

function readPresetUses(schemaDirectory: string, language: string): WordUse[] {
  const locales = PRESET_LOCALES[language] ?? [language];
  return readJsonFiles<PresetFile>(locales.map((tag) => path.join(schemaDirectory, `dist/translations/${tag}.json`)))
    .flatMap((file) => Object.values(file))
    .flatMap(({ presets }) => Object.entries(presets?.presets ?? {}))
    .flatMap(listPresetUses);
}

function readAnnotationUses(cldrDirectory: string, language: string): WordUse[] {
  const locales = ANNOTATION_LOCALES[language] ?? [language];
  const filePaths = locales.map((tag) => path.join(cldrDirectory, `annotations/${tag}/annotations.json`));
  return readJsonFiles<AnnotationFile>(filePaths)
    .flatMap(({ annotations }) => Object.entries(annotations.annotations))
    .flatMap(([emoji, { default: words = [] }]) =>
      words.map((word): WordUse => ({ word, section: 'items', categoryKey: CATEGORY_KEYS_BY_EMOJI.get(emoji) })),
    );
}

function isUsable({ word, section }: WordUse): boolean {
  const hasOtherMeaning = findPlaces(word).length > 0 || findReceiptKeywords(word).some(({ isExact }) => isExact);
  return USABLE_WORD_PATTERN.test(word) && (section === 'merchants' || !word.includes(' ')) && !hasOtherMeaning;
}

/** Selects the use of a word that stands for its dominant category, preferring a kind of business to an item. */
function selectDominantUse(uses: WordUse[]): WordUse | undefined {
  const dominantUses = uses.filter(
    ({ categoryKey }) =>
      categoryKey && uses.filter((use) => use.categoryKey === categoryKey).length >= MIN_CATEGORY_SHARE * uses.length,
  );
  return dominantUses.find(({ section }) => section === 'merchants') ?? dominantUses[0];
}

function listRows(language: string, uses: WordUse[]): string[] {
  const selectedUses = Object.values(groupBy(uses, ({ word }) => normalizeText(word)))
    // The name of a business keeps its category, however many other presets list it as a search term.
    .flatMap(
      (wordUses) =>
        selectDominantUse(wordUses.filter(({ section }) => section === 'merchants')) ??
        selectDominantUse(wordUses) ??
        [],
    )
    .filter(isUsable);
  const usesByRow = groupBy(selectedUses, ({ section, categoryKey }) => [language, section, categoryKey].join('\t'));
  return Object.entries(usesByRow).map(([rowStart, rowUses]) => {
    const words = rowUses.map(({ word }) => word.toLocaleLowerCase(language));
    return `${rowStart}\t${words.sort().join(',')}`;
  });
}

const [schemaDirectory, cldrDirectory] = process.argv.slice(2);
if (!schemaDirectory || !cldrDirectory) {
  throw new Error('Usage: npm run build-category-words -- <id-tagging-schema directory> <cldr-annotations directory>');
}
// The English vocabulary is written in full, and applies in every country.
const languages = Object.keys(RECEIPT_LEXICONS).filter((language) => language !== 'en');
const rows = languages.flatMap((language) =>
  listRows(language, [...readPresetUses(schemaDirectory, language), ...readAnnotationUses(cldrDirectory, language)]),
);
writeFileSync(OUTPUT_URL, `${rows.sort().join('\n')}\n`);
