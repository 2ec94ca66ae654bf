import { maxBy, sumBy } from 'es-toolkit';

import { createKeywordMatcher } from '../../lexicon/keyword-matcher';
import { type Language, SENTENCE_LEXICONS } from '../../lexicon/sentence';
import { findNumberWords } from '../numbers/number-words';
import { listKeywordLayers } from './vocabulary';

// Without a cap, one long loanword such as "restaurant" would outweigh several function words.
const MAX_WORD_SCORE = 4;
// Category words are often borrowed, and English is the fallback of every language.
const CATEGORY_WORD_SCORE = 1.5;
const JAPANESE_PATTERN = /[\p{sc=Hiragana}\p{sc=Katakana}円]/u;
const HAN_PATTERN = /\p{sc=Han}/u;

const DETECTORS = (Object.keys(SENTENCE_LEXICONS) as Language[]).map((language) => ({
  language,
  findKeywords: createKeywordMatcher(listKeywordLayers(language).flat()),
}));

function scoreLanguage(text: string, { language, findKeywords }: (typeof DETECTORS)[number]): number {
  const keywords = findKeywords(text);
  const functionWords = keywords.filter(({ labels }) => labels.every(({ role }) => role));
  const spans = [...functionWords, ...findNumberWords(text, language).filter(({ kind }) => kind !== 'connector')];
  const categoryScore = (keywords.length - functionWords.length) * CATEGORY_WORD_SCORE;
  return categoryScore + sumBy(spans, ({ start, end }) => Math.min(end - start, MAX_WORD_SCORE));
}

/** Returns the language whose vocabulary covers most of `text`. */
export function detectLanguage(text: string): Language {
  if (JAPANESE_PATTERN.test(text)) {
    return 'ja';
  }
  const usesHan = HAN_PATTERN.test(text);
  const detectors = DETECTORS.filter(({ language }) => usesHan === (language === 'zh' || language === 'ja'));
  return maxBy(detectors, (detector) => scoreLanguage(text, detector))?.language ?? 'en';
}
