import { readFileSync } from 'node:fs';

import type { CategoryKey } from '@expense-tracker/domain';

import type { KeywordList } from '../../keyword-list';
import type { CategoryLexicon } from '../category-lexicon';

type Row = [language: string, section: keyof CategoryLexicon, categoryKey: CategoryKey, keywords: KeywordList];

function readLexicons(): Partial<Record<string, CategoryLexicon>> {
  const lexicons: Partial<Record<string, CategoryLexicon>> = {};
  for (const line of readFileSync(new URL('words.tsv', import.meta.url), 'utf8')
    .trim()
    .split(/\r?\n/)) {
    const [language, section, categoryKey, keywords] = line.split('\t') as Row;
    const lexicon = (lexicons[language] ??= { merchants: {}, items: {} });
    lexicon[section][categoryKey] = keywords;
  }
  return lexicons;
}

/** The vocabulary that `scripts/build-category-words.ts` derives from public data, by BCP 47 tag. */
export const DERIVED_LEXICONS = readLexicons();
