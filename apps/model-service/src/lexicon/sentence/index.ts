import { GERMAN } from './de';
import { ENGLISH } from './en';
import { SPANISH } from './es';
import { FRENCH } from './fr';
import { ITALIAN } from './it';
import { JAPANESE } from './ja';
import { DUTCH } from './nl';
import { PORTUGUESE } from './pt';
import { CHINESE } from './zh';

/** The vocabulary of chat messages, by BCP 47 tag. When languages match a message equally, the earlier one applies. */
export const SENTENCE_LEXICONS = {
  en: ENGLISH,
  es: SPANISH,
  fr: FRENCH,
  de: GERMAN,
  pt: PORTUGUESE,
  it: ITALIAN,
  nl: DUTCH,
  zh: CHINESE,
  ja: JAPANESE,
};

export type Language = keyof typeof SENTENCE_LEXICONS;
