import { type AssistantContext, WEEKDAY_NAMES } from '@expense-tracker/domain';
import { sortBy } from 'es-toolkit';

import { findCurrencies, resolveCurrency } from '../../readers/currencies';
import { maskSpans } from '../../readers/text-span';
import { findMoney } from '../../sentence/numbers/find-money';
import { MASK } from '../../sentence/tokens/token';
import { findSpans } from '../../sentence/tokens/words';
import { findPeriods } from '../periods/find-periods';
import { mergePeriodRanges } from '../periods/period-ranges';
import { resolveOrdinals } from '../ranks';
import { createUnclearTermError, UnclearQuestionError } from '../unclear-question-error';
import { mergeAmountConditions } from './amount-conditions';
import { resolveKeywords } from './keywords';
import { findNames, getPhraseKey } from './names';
import { findPhrases, GRAMMAR_PHRASES, WORD_PATTERN } from './phrases';
import { createTerm, hasRole, type Term } from './term';
import { correctTypo } from './typos';

const WEEKDAY_PHRASES = new Map<string, Partial<Term>>([
  ['weekdays', { weekdays: [1, 2, 3, 4, 5] }],
  ['workdays', { weekdays: [1, 2, 3, 4, 5] }],
  ['weekend', { weekdays: [6, 7] }],
  ['weekends', { weekdays: [6, 7] }],
  ...WEEKDAY_NAMES.map((name, index): [string, Partial<Term>] => [`${name.toLowerCase()}s`, { weekdays: [index + 1] }]),
]);

function findNumbers(text: string, homeCurrency: string): Term[] {
  return findMoney(text, 'en', homeCurrency)
    .filter((token) => !GRAMMAR_PHRASES.has(token.text))
    .map((token) => createTerm(text, token, { number: token.number }));
}

function findCurrencyTopics(text: string, context: AssistantContext): Term[] {
  return findSpans(text, new RegExp(`[^ ${MASK}]+(?: [^ ${MASK}]+)*`, 'g')).flatMap((span) => {
    const phrase = text.slice(span.start, span.end).toUpperCase();
    const match = findCurrencies(phrase).find(({ start, end }) => end - start === phrase.length);
    const values = match ? [resolveCurrency(match.currencies, context).currency] : [];
    return match ? createTerm(text, span, { topic: { field: 'currencies', values } }) : [];
  });
}

/** Each word that nothing else explains becomes a keyword, so that it restricts the query instead of being ignored. */
function findUnknownWords(text: string): Term[] {
  return findSpans(text, WORD_PATTERN).map((span) =>
    createTerm(text, span, { topic: { field: 'keywords', values: [text.slice(span.start, span.end)] } }),
  );
}

/** Gives each "up", "down", "by" or "drop" the role that the rest of the question implies, if any. */
function resolveParticles(terms: Term[]): Term[] {
  const hasPhrasalVerb = terms.some(({ text }) => /^(?:break|split|total|sum|tally)$/.test(text));
  const asksForState = terms.slice(0, 3).some(({ text }) => /^(?:is|are|was|were)$/.test(text));
  return terms.map((term, index) => {
    const previous = terms[index - 1];
    const followsSubject = hasRole(previous, 'expense', 'income') || previous?.topic?.field === 'categoryIds';
    if (term.text === 'by' && terms[index + 1]?.topic?.field === 'merchantKeys') {
      return { ...term, roles: ['venue'] };
    }
    if (followsSubject && /^drop(?:ped)?$/.test(term.text)) {
      return { ...term, roles: ['change'] };
    }
    if (!hasRole(term, 'particle') || !followsSubject || hasPhrasalVerb === asksForState) {
      return term;
    }
    return { ...term, roles: [hasPhrasalVerb ? 'filler' : 'change'] };
  });
}

function splitIntoTerms(text: string, context: AssistantContext): Term[] {
  // Each finder receives the text without the matches of the earlier ones.
  const finders: ((remainingText: string) => Term[])[] = [
    (remainingText) => findNames(remainingText, context),
    // "The same month last year" does not name the period "last year".
    (remainingText) =>
      findPhrases(remainingText, (phrase) => (phrase.endsWith(' last year') ? GRAMMAR_PHRASES.get(phrase) : undefined)),
    (remainingText) => findPeriods(remainingText, context),
    (remainingText) => findNumbers(remainingText, context.homeCurrency),
    (remainingText) =>
      findPhrases(remainingText, (phrase) => GRAMMAR_PHRASES.get(phrase) ?? WEEKDAY_PHRASES.get(phrase)),
    (remainingText) => findCurrencyTopics(remainingText, context),
    findUnknownWords,
  ];
  const terms: Term[] = [];
  for (const findTerms of finders) {
    terms.push(...findTerms(maskSpans(text, terms, MASK)));
  }
  return sortBy(terms, ['start']);
}

/** Splits the result of `normalizeQuestion` into terms. Throws `UnclearQuestionError` for a term that is unusable. */
export function readTerms(text: string, context: AssistantContext): Term[] {
  const typedTerms = splitIntoTerms(text, context);
  const unknownWords = new Set(typedTerms.filter(({ topic }) => topic?.field === 'keywords').map((term) => term.text));
  const correctedText = text.replace(WORD_PATTERN, (word) =>
    unknownWords.has(word) ? correctTypo(word, context) : word,
  );
  const terms = correctedText === text ? typedTerms : splitIntoTerms(correctedText, context);

  for (const term of terms) {
    if (term.unsupportedReason) {
      throw new UnclearQuestionError(term.unsupportedReason);
    }
    if (term.topic?.field === 'keywords' && getPhraseKey(term.text) === '') {
      throw createUnclearTermError(term);
    }
  }
  const contentTerms = resolveKeywords(resolveOrdinals(resolveParticles(terms)), context.merchants).filter(
    (term) => term.text !== 'the',
  );
  return mergePeriodRanges(mergeAmountConditions(contentTerms, context.homeCurrency), context.today);
}
