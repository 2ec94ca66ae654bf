import type { CategoryLexicon } from './category-lexicon';
import { ENGLISH } from './en';

/** The category vocabulary of each language, by BCP 47 tag. */
export const CATEGORY_LEXICONS: Record<string, CategoryLexicon> = {
  en: ENGLISH,
};
