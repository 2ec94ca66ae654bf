import { COUNTRY_PROFILES } from '../lexicon/countries';

/** Lists the languages of `country` and English, which appears on documents everywhere. */
export function listDocumentLanguages(country: string | undefined): string[] {
  return [...new Set(['en', ...(COUNTRY_PROFILES[country ?? '']?.languages ?? [])])];
}
