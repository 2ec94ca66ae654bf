import { buildKeywordPattern, type MerchantName, normalizeText } from '@expense-tracker/domain';
import { isEqual, takeWhile } from 'es-toolkit';

import { UnclearQuestionError } from '../unclear-question-error';
import { getPhraseKey, isProductWord } from './names';
import { normalizeQuestion } from './normalize-question';
import { hasRole, mergeTerms, type Term, type TermMerge } from './term';

// More merchants than this are selected by the keyword, which needs one filter chip instead of one each.
const MAX_MERCHANT_COUNT = 8;

const OCCASION_PATTERN = /^(?:ride|trip|fare|run|stop|stay|booking|subscription|invoice|bill)(s?)$/;

/** "Uber rides" and "trips to Aldi" are transactions, while the "trips" of "business trips" are a subject. */
function markOccasions(terms: readonly Term[]): Term[] {
  return terms.map((term, index) => {
    const previous = terms[index - 1];
    const match = OCCASION_PATTERN.exec(term.text);
    if (!match || term.topic?.field !== 'keywords' || previous?.topic?.field === 'tagIds') {
      return term;
    }
    const isOccasion = previous?.topic
      ? previous.topic.field === 'merchantKeys' || (isProductWord(previous.text) && !/^(?:trip|subs)/.test(term.text))
      : terms.some(({ topic }) => topic?.field === 'merchantKeys') && /^(?:trips|rides?)$/.test(term.text);
    return isOccasion ? { ...term, topic: undefined, roles: [match[1] ? 'items' : 'item'] } : term;
  });
}

/** "Property tax" is something that was paid, not the tax included in other expenses. */
function findNamedTax([first, second]: Term[]): TermMerge | null {
  const isNamed = (first?.topic?.field === 'keywords' || first?.text === 'income') && second?.text.startsWith('tax');
  return isNamed ? { length: 2, fields: { topic: { field: 'keywords', values: [`${first.text} tax`] } } } : null;
}

/** Adjacent words name one thing: "dog food" is not Food, and "travel insurance" is not Travel plus Insurance. */
function findCompound(terms: Term[]): TermMerge | null {
  const parts = takeWhile(terms, ({ topic }) => topic?.field === 'keywords' || topic?.field === 'categoryIds');
  const [first, ...others] = parts;
  if (!first || others.every(({ topic }) => isEqual(topic, first.topic))) {
    return null;
  }
  const phrase = parts.map(({ text }) => text).join(' ');
  return { length: parts.length, fields: { topic: { field: 'keywords', values: [phrase] } } };
}

function listMerchantsWithPhrase(phrase: string, merchants: readonly MerchantName[]): MerchantName[] {
  const stem = getPhraseKey(phrase).replace(/s$/, '');
  const pattern = new RegExp(buildKeywordPattern([phrase]));
  return merchants.filter(({ key, name }) => key.includes(stem) && pattern.test(normalizeQuestion(name)));
}

/** True for "Tesco" in "Aldi and Tesco", when Aldi is one of the user's merchants. */
function isListedWithMerchant(terms: readonly Term[], index: number): boolean {
  return [-1, 1].some(
    (step) =>
      /^(?:and|or)$/.test(terms[index + step]?.text ?? '') && terms[index + 2 * step]?.topic?.field === 'merchantKeys',
  );
}

/** Joins compounds into one keyword, and replaces a keyword that is part of a merchant's name with that merchant. */
export function resolveKeywords(terms: readonly Term[], merchants: readonly MerchantName[]): Term[] {
  return mergeTerms(mergeTerms(markOccasions(terms), findNamedTax), findCompound).map((term, index, mergedTerms) => {
    if (term.topic?.field !== 'keywords') {
      return term;
    }
    const matches = listMerchantsWithPhrase(term.text, merchants);
    const isListed = isListedWithMerchant(mergedTerms, index) && !isProductWord(term.text);
    if (isListed && matches.length === 0) {
      throw new UnclearQuestionError(`Nothing matched “${term.text}” in your merchants.`);
    }
    // The keyword "joes" does not find "Joe's Diner".
    const pattern = new RegExp(buildKeywordPattern([term.text]));
    const isMerchant =
      isListed ||
      hasRole(mergedTerms[index - 1], 'venue') ||
      matches.some(({ name }) => !pattern.test(normalizeText(name)));
    return isMerchant && matches.length > 0 && matches.length <= MAX_MERCHANT_COUNT
      ? { ...term, topic: { field: 'merchantKeys', values: matches.map(({ key }) => key) } }
      : term;
  });
}
