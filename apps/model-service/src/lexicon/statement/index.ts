import { ARABIC } from './ar';
import { BULGARIAN } from './bg';
import { CZECH } from './cs';
import { DANISH } from './da';
import { GERMAN } from './de';
import { GREEK } from './el';
import { ENGLISH } from './en';
import { SPANISH } from './es';
import { ESTONIAN } from './et';
import { FINNISH } from './fi';
import { FRENCH } from './fr';
import { HEBREW } from './he';
import { HINDI } from './hi';
import { CROATIAN } from './hr';
import { HUNGARIAN } from './hu';
import { INDONESIAN } from './id';
import { ITALIAN } from './it';
import { JAPANESE } from './ja';
import { KOREAN } from './ko';
import { LITHUANIAN } from './lt';
import { MALAY } from './ms';
import { NORWEGIAN } from './nb';
import { DUTCH } from './nl';
import { POLISH } from './pl';
import { PORTUGUESE } from './pt';
import { ROMANIAN } from './ro';
import { RUSSIAN } from './ru';
import { SLOVAK } from './sk';
import type { StatementLexicon } from './statement-lexicon';
import { SWEDISH } from './sv';
import { THAI } from './th';
import { TURKISH } from './tr';
import { UKRAINIAN } from './uk';
import { VIETNAMESE } from './vi';
import { SIMPLIFIED_CHINESE } from './zh';
import { TRADITIONAL_CHINESE } from './zh-Hant';

/** The statement vocabulary of each language, by BCP 47 tag. A word that languages share is listed for one of them. */
export const STATEMENT_LEXICONS: Record<string, StatementLexicon> = {
  ar: ARABIC,
  bg: BULGARIAN,
  cs: CZECH,
  da: DANISH,
  de: GERMAN,
  el: GREEK,
  en: ENGLISH,
  es: SPANISH,
  et: ESTONIAN,
  fi: FINNISH,
  fr: FRENCH,
  he: HEBREW,
  hi: HINDI,
  hr: CROATIAN,
  hu: HUNGARIAN,
  id: INDONESIAN,
  it: ITALIAN,
  ja: JAPANESE,
  ko: KOREAN,
  lt: LITHUANIAN,
  ms: MALAY,
  nb: NORWEGIAN,
  nl: DUTCH,
  pl: POLISH,
  pt: PORTUGUESE,
  ro: ROMANIAN,
  ru: RUSSIAN,
  sk: SLOVAK,
  sv: SWEDISH,
  th: THAI,
  tr: TURKISH,
  uk: UKRAINIAN,
  vi: VIETNAMESE,
  zh: SIMPLIFIED_CHINESE,
  'zh-Hant': TRADITIONAL_CHINESE,
};
