import type { TesseractLanguage } from '../models/tesseract-worker';

/** A script that PaddleOCR's recognizer cannot read, and the Tesseract language that reads it. */
export type Script = {
  language: TesseractLanguage;
  /** Matches each letter that shows that a text is in this script. */
  letterPattern: RegExp;
  /** Languages that are written in it, as BCP 47 subtags. */
  locales: string[];
  /** Set when PaddleOCR confidently misreads many of its letters as Latin ones. */
  homoglyphFamily?: 'cyrillic' | 'greek';
  isRightToLeft?: boolean;
  /** Tesseract's word breaks are not spaces. */
  isUnspaced?: boolean;
  /** Calibrates the model's confidence: the Thai model is confident about any script, the Hebrew one seldom is. */
  weight?: number;
};

export const JAPANESE: Script = {
  language: 'jpn',
  letterPattern: /[\p{sc=Hiragana}\p{sc=Katakana}]/gu,
  locales: ['ja'],
  isUnspaced: true,
};

export const SCRIPTS: Script[] = [
  { language: 'kor', letterPattern: /[가-힣]/gu, locales: ['ko'], isUnspaced: true },
  { language: 'ara', letterPattern: /(?=\p{L})\p{sc=Arabic}/gu, locales: ['ar', 'fa', 'ur'], isRightToLeft: true },
  { language: 'heb', letterPattern: /\p{sc=Hebrew}/gu, locales: ['he'], isRightToLeft: true, weight: 1.6 },
  { language: 'tha', letterPattern: /(?=\p{L})\p{sc=Thai}/gu, locales: ['th'], isUnspaced: true, weight: 0.65 },
  { language: 'hin', letterPattern: /(?!\p{N})\p{sc=Devanagari}/gu, locales: ['hi', 'mr', 'ne'] },
  JAPANESE,
  {
    language: 'bul',
    letterPattern: /\p{sc=Cyrillic}/gu,
    locales: ['bg', 'mk', 'ru', 'sr'],
    homoglyphFamily: 'cyrillic',
  },
  {
    language: 'ukr',
    letterPattern: /\p{sc=Cyrillic}/gu,
    locales: ['kk', 'uk'],
    homoglyphFamily: 'cyrillic',
    weight: 0.8,
  },
  { language: 'ell', letterPattern: /\p{sc=Greek}/gu, locales: ['el'], homoglyphFamily: 'greek' },
];
