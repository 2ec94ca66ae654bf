import { groupBy } from 'es-toolkit';

import { QUESTION_PHRASES } from '../../lexicon/assistant/question-phrases';
import { UNSUPPORTED_TOPICS } from '../../lexicon/assistant/unsupported-topics';
import { listKeywordEntries, splitKeywords } from '../../lexicon/keyword-list';
import { MASK } from '../../sentence/tokens/token';
import { findSpans } from '../../sentence/tokens/words';
import { createTerm, type Term } from './term';

type PhraseReader = (phrase: string, textBefore: string, textAfter: string) => Partial<Term> | undefined;

const MAX_PHRASE_WORD_COUNT = 8;
export const WORD_PATTERN = new RegExp(`[^ ${MASK}]+`, 'g');

const roleEntriesByPhrase = groupBy(listKeywordEntries(QUESTION_PHRASES), ([phrase]) => phrase);

/** The meaning of each phrase that is not one of the user's names. */
export const GRAMMAR_PHRASES = new Map<string, Partial<Term>>([
  [',', { roles: ['conjunction'] }],
  [', and', { roles: ['conjunction'] }],
  ...Object.entries(roleEntriesByPhrase).map(
    ([phrase, entries]) => [phrase, { roles: entries.map(([, role]) => role) }] as const,
  ),
  ...UNSUPPORTED_TOPICS.flatMap(({ phrases, reason }) =>
    splitKeywords(phrases).map((phrase) => [phrase, { unsupportedReason: reason }] as const),
  ),
]);

/** Finds, from left to right, the longest runs of whole words that `readPhrase` gives a meaning. */
export function findPhrases(text: string, readPhrase: PhraseReader): Term[] {
  const words = findSpans(text, WORD_PATTERN);
  const terms: Term[] = [];
  for (const [index, { start }] of words.entries()) {
    if (start < (terms.at(-1)?.end ?? 0)) {
      continue;
    }
    for (const { end } of words.slice(index, index + MAX_PHRASE_WORD_COUNT).toReversed()) {
      const phrase = text.slice(start, end);
      const fields = phrase.includes(MASK) ? undefined : readPhrase(phrase, text.slice(0, start), text.slice(end));
      if (fields) {
        terms.push(createTerm(text, { start, end }, fields));
        break;
      }
    }
  }
  return terms;
}
