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
import { CROATIAN } from './hr';
import { HUNGARIAN } from './hu';
import { INDONESIAN } from './id';
import type { InvoiceLexicon } from './invoice-lexicon';
import { ITALIAN } from './it';
import { JAPANESE } from './ja';
import { KOREAN } from './ko';
import { LITHUANIAN } from './lt';
import { LATVIAN } from './lv';
import { NORWEGIAN } from './nb';
import { DUTCH } from './nl';
import { POLISH } from './pl';
import { PORTUGUESE } from './pt';
import { ROMANIAN } from './ro';
import { RUSSIAN } from './ru';
import { SLOVAK } from './sk';
import { SLOVENIAN } from './sl';
import { SWEDISH } from './sv';
import { THAI } from './th';
import { TURKISH } from './tr';
import { UKRAINIAN } from './uk';
import { VIETNAMESE } from './vi';
import { CHINESE } from './zh';
import { TRADITIONAL_CHINESE } from './zh-Hant';

export const INVOICE_LEXICONS: InvoiceLexicon[] = [
  ARABIC,
  BULGARIAN,
  CHINESE,
  CROATIAN,
  CZECH,
  DANISH,
  DUTCH,
  ENGLISH,
  ESTONIAN,
  FINNISH,
  FRENCH,
  GERMAN,
  GREEK,
  HEBREW,
  HUNGARIAN,
  INDONESIAN,
  ITALIAN,
  JAPANESE,
  KOREAN,
  LATVIAN,
  LITHUANIAN,
  NORWEGIAN,
  POLISH,
  PORTUGUESE,
  ROMANIAN,
  RUSSIAN,
  SLOVAK,
  SLOVENIAN,
  SPANISH,
  SWEDISH,
  THAI,
  TRADITIONAL_CHINESE,
  TURKISH,
  UKRAINIAN,
  VIETNAMESE,
];
