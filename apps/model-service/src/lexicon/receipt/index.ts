import { AFRIKAANS } from './af';
import { ARABIC } from './ar';
import { AZERBAIJANI } from './az';
import { BULGARIAN } from './bg';
import { BENGALI } from './bn';
import { CATALAN } from './ca';
import { CZECH } from './cs';
import { DANISH } from './da';
import { GERMAN } from './de';
import { GREEK } from './el';
import { ENGLISH } from './en';
import { SPANISH } from './es';
import { ESTONIAN } from './et';
import { PERSIAN } from './fa';
import { FINNISH } from './fi';
import { FILIPINO } from './fil';
import { FRENCH } from './fr';
import { HEBREW } from './he';
import { HINDI } from './hi';
import { CROATIAN } from './hr';
import { HUNGARIAN } from './hu';
import { ARMENIAN } from './hy';
import { INDONESIAN } from './id';
import { ICELANDIC } from './is';
import { ITALIAN } from './it';
import { JAPANESE } from './ja';
import { GEORGIAN } from './ka';
import { KAZAKH } from './kk';
import { KOREAN } from './ko';
import { LITHUANIAN } from './lt';
import { LATVIAN } from './lv';
import { MACEDONIAN } from './mk';
import { MARATHI } from './mr';
import { MALAY } from './ms';
import { NORWEGIAN } from './nb';
import { NEPALI } from './ne';
import { DUTCH } from './nl';
import { POLISH } from './pl';
import { PORTUGUESE } from './pt';
import type { ReceiptLexicon } from './receipt-lexicon';
import { ROMANIAN } from './ro';
import { RUSSIAN } from './ru';
import { SLOVAK } from './sk';
import { SLOVENIAN } from './sl';
import { ALBANIAN } from './sq';
import { SERBIAN } from './sr';
import { SWEDISH } from './sv';
import { SWAHILI } from './sw';
import { TAMIL } from './ta';
import { THAI } from './th';
import { TURKISH } from './tr';
import { UKRAINIAN } from './uk';
import { URDU } from './ur';
import { UZBEK } from './uz';
import { VIETNAMESE } from './vi';
import { SIMPLIFIED_CHINESE } from './zh';
import { TRADITIONAL_CHINESE } from './zh-Hant';

/** The receipt vocabulary of each language, by BCP 47 tag. */
export const RECEIPT_LEXICONS: Record<string, ReceiptLexicon> = {
  af: AFRIKAANS,
  ar: ARABIC,
  az: AZERBAIJANI,
  bg: BULGARIAN,
  bn: BENGALI,
  ca: CATALAN,
  cs: CZECH,
  da: DANISH,
  de: GERMAN,
  el: GREEK,
  en: ENGLISH,
  es: SPANISH,
  et: ESTONIAN,
  fa: PERSIAN,
  fi: FINNISH,
  fil: FILIPINO,
  fr: FRENCH,
  he: HEBREW,
  hi: HINDI,
  hr: CROATIAN,
  hu: HUNGARIAN,
  hy: ARMENIAN,
  id: INDONESIAN,
  is: ICELANDIC,
  it: ITALIAN,
  ja: JAPANESE,
  ka: GEORGIAN,
  kk: KAZAKH,
  ko: KOREAN,
  lt: LITHUANIAN,
  lv: LATVIAN,
  mk: MACEDONIAN,
  mr: MARATHI,
  ms: MALAY,
  nb: NORWEGIAN,
  ne: NEPALI,
  nl: DUTCH,
  pl: POLISH,
  pt: PORTUGUESE,
  ro: ROMANIAN,
  ru: RUSSIAN,
  sk: SLOVAK,
  sl: SLOVENIAN,
  sq: ALBANIAN,
  sr: SERBIAN,
  sv: SWEDISH,
  sw: SWAHILI,
  ta: TAMIL,
  th: THAI,
  tr: TURKISH,
  uk: UKRAINIAN,
  ur: URDU,
  uz: UZBEK,
  vi: VIETNAMESE,
  zh: SIMPLIFIED_CHINESE,
  'zh-Hant': TRADITIONAL_CHINESE,
};
