import type { AssistantContext, MerchantName } from '@expense-tracker/domain';
import { identity } from 'es-toolkit';

import { CATEGORY_SYNONYMS } from '../../lexicon/assistant/category-synonyms';
import { listKeywordEntries } from '../../lexicon/keyword-list';
import { findKnownNames } from '../../sentence/tokens/known-names';
import { findKeywords } from '../../sentence/tokens/vocabulary';
import { isPeriodWord } from '../periods/period-words';
import { normalizeQuestion } from './normalize-question';
import { findPhrases, GRAMMAR_PHRASES } from './phrases';
import type { Term, Topic } from './term';

type NameIndex = Map<string, string[]>;

const TAG_PREFIX_PATTERN = /\b(?:tag|tagged|label|labell?ed|marked)(?: as| with)? $/;
const VENUE_PREFIX_PATTERN = /\b(?:at|from) $/;
const NAME_PREFIX_PATTERN = /(?:^|(?:\b(?:at|from|on|to|with|pay|paid|my|and|or|vs|about|excluding|except)|,) )$/;
const EDGE_CONJUNCTION_PATTERN = /^(?:[,&%]|and\b)|(?:[,&%<>=]|\band)$/;

/** Ignores spacing, punctuation and the spelling of "and", so that "taco bell" equals "tacobell". */
export function getPhraseKey(phrase: string): string {
  return phrase.replace(/ and /g, '').replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

function indexNames(entities: readonly { id: string; name: string }[], normalizeName = normalizeQuestion): NameIndex {
  const index: NameIndex = new Map();
  for (const { id, name } of entities) {
    const key = getPhraseKey(normalizeName(name));
    index.set(key, [...(index.get(key) ?? []), id]);
  }
  return index;
}

/** True for a phrase that has a meaning without the user's names, such as a shop called "Total" or a tag "2026". */
function isGrammar(phrase: string): boolean {
  return (
    GRAMMAR_PHRASES.has(phrase) || phrase.split(' ').every((word) => GRAMMAR_PHRASES.has(word) || isPeriodWord(word))
  );
}

/** True for a kind of purchase, such as "taxi", which notes can mention even if a merchant has that name. */
export function isProductWord(phrase: string): boolean {
  const hasCategory = findKeywords(phrase, 'en').some(({ text, hints }) => text === phrase && hints.length > 0);
  return hasCategory && findKnownNames(phrase, 'en', []).length === 0;
}

/** Finds the merchant named `phrase`, or else those whose names start with its several words: "whole foods". */
function findMerchantKeys(phrase: string, textBefore: string, merchants: readonly MerchantName[]): string[] {
  const phraseKeys = [getPhraseKey(phrase), getPhraseKey(phrase.replaceAll(' ', ''))];
  // how many Ubers
  const canBePlural = textBefore.endsWith('how many ');
  const exactMatches = merchants.filter(({ key }) => phraseKeys.includes(key) || (canBePlural && phrase === `${key}s`));
  const [, ...laterWords] = phrase.split(' ');
  const canBePrefix =
    laterWords.length > 0 &&
    !isGrammar(laterWords.at(-1) ?? '') &&
    NAME_PREFIX_PATTERN.test(textBefore) &&
    !/^(?:the|my) /.test(phrase);
  const matches =
    exactMatches.length > 0 || !canBePrefix
      ? exactMatches
      : merchants.filter(
          ({ key, name }) =>
            phraseKeys.some((prefix) => key.startsWith(prefix)) && normalizeQuestion(name).startsWith(`${phrase} `),
        );
  return matches.map(({ key }) => key);
}

/** Finds the user's categories, tags and merchants by their whole names, and default categories by their synonyms. */
export function findNames(text: string, { categories, tags, merchants }: AssistantContext): Term[] {
  const categoryIndex = indexNames(categories);
  const tagIndex = indexNames(tags);
  const synonymIndex = indexNames(
    listKeywordEntries(CATEGORY_SYNONYMS).flatMap(([name, key]) =>
      categories.filter((category) => category.key === key).map(({ id }) => ({ id, name })),
    ),
    // The lexicon is normalised already.
    identity,
  );
  const letters = text.replaceAll(' ', '').replaceAll('&', '');
  const candidateMerchants = merchants.filter(({ key }) => letters.includes(key.slice(0, 3)));

  function readTopic(phrase: string, textBefore: string, textAfter: string): Topic | undefined {
    const key = getPhraseKey(phrase);
    const categoryIds =
      categoryIndex.get(key) ?? categoryIndex.get(`${key}s`) ?? categoryIndex.get(key.replace(/s$/, ''));
    const category = toTopic('categoryIds', categoryIds);
    const tag = toTopic('tagIds', tagIndex.get(key));
    const merchant = toTopic('merchantKeys', findMerchantKeys(phrase, textBefore, candidateMerchants));
    const synonym = toTopic('categoryIds', synonymIndex.get(key));

    if (phrase.startsWith('#') || TAG_PREFIX_PATTERN.test(textBefore) || (tag && /^ tag\b/.test(textAfter))) {
      return tag;
    }
    if (isGrammar(phrase)) {
      const isMarked = /\b(?:on|category) $/.test(textBefore) || textAfter.startsWith(' category');
      const isVenue = /\bat $/.test(textBefore) && !GRAMMAR_PHRASES.has(`at ${phrase}`);
      const markedName = isMarked && !isPeriodWord(phrase) ? (category ?? tag) : undefined;
      return (isVenue ? merchant : markedName) ?? synonym;
    }
    if (merchant && VENUE_PREFIX_PATTERN.test(textBefore)) {
      return category ?? merchant;
    }
    return category ?? tag ?? synonym ?? (merchant && isProductWord(phrase) ? toTopic('keywords', [phrase]) : merchant);
  }

  return findPhrases(text, (phrase, textBefore, textAfter) => {
    // "Other than" does not name the category Other.
    const startsGrammarPhrase = GRAMMAR_PHRASES.has(`${phrase} ${textAfter.split(' ')[1] ?? ''}`);
    const isCandidate = getPhraseKey(phrase) !== '' && !startsGrammarPhrase && !EDGE_CONJUNCTION_PATTERN.test(phrase);
    const topic = isCandidate ? readTopic(phrase, textBefore, textAfter) : undefined;
    // "Paycheck" names both a category and one transaction.
    const roles = GRAMMAR_PHRASES.get(phrase)?.roles?.filter((role) => role === 'item' || role === 'items') ?? [];
    return topic && { topic, roles };
  });
}

function toTopic(field: Topic['field'], values: string[] = []): Topic | undefined {
  return values.length > 0 ? { field, values } : undefined;
}
