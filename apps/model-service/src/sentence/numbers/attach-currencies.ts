import { memoize } from 'es-toolkit';

import { splitKeywords } from '../../lexicon/keyword-list';
import { createKeywordMatcher } from '../../lexicon/keyword-matcher';
import { type Language, SENTENCE_LEXICONS } from '../../lexicon/sentence';
import { type CurrencyMatch, findCurrencies } from '../../readers/currencies';
import { maskSpans, type TextSpan } from '../../readers/text-span';
import { hasRole, MASK } from '../tokens/token';
import { findKeywords } from '../tokens/vocabulary';

// "20 euros", "20,- €", "twenty-euro", "4 millones de dólares"
const SUFFIX_GAP_PATTERN = /^(?:[.,]-)?[ -]{0,2}(?:d[ei] |d['’])?$/;
// "$20", "Rs. 20", "EUR -20"
const PREFIX_GAP_PATTERN = /^[.:]? {0,2}[-+]?$/;
// "Q1", "E10" and "K9" are not quetzals, emalangeni and kwacha. The rand's "R20" is common enough to keep.
const LABEL_PATTERN = /^[A-QS-Z] ?\d{1,2}$/;
const CENTS_PATTERN = /^(?:\d{2}|\D+)$/;

const getHomonymMatcher = memoize((language: Language) =>
  createKeywordMatcher(splitKeywords(SENTENCE_LEXICONS[language].currencyHomonyms ?? '').map((word) => [word, word])),
);

/** "10 km", "6 ft" and "2 L" are measures, while "10 KM" and "600 Ft" are Bosnian marks and forints. */
function isMeasure(term: string, language: Language): boolean {
  return (term === term.toLowerCase() || term.length === 1) && hasRole(findKeywords(term, language)[0], 'unit');
}

/** The currency reader accepts "usd" and "kr" only beside a digit, so `numbers` are written as digits first. */
function findMessageCurrencies(text: string, numbers: readonly TextSpan[], language: Language): CurrencyMatch[] {
  const currencyText = maskSpans(maskSpans(text, numbers, '0'), getHomonymMatcher(language)(text), MASK);
  return findCurrencies(currencyText).filter(
    ({ kind, start, end }) => kind === 'name' || !isMeasure(text.slice(start, end), language),
  );
}

/** Decides which of two adjacent numbers has `currency`: the first in "15 USD 50", the second in "for 2 $30". */
function prefersNext(text: string, previous: TextSpan, currency: CurrencyMatch, next: TextSpan): boolean {
  const previousGap = currency.start - previous.end;
  const nextGap = next.start - currency.end;
  if (previousGap !== nextGap) {
    return nextGap < previousGap;
  }
  return currency.kind === 'code' && !CENTS_PATTERN.test(text.slice(next.start, next.end));
}

/** Returns the currencies that are written directly before or after each of `numbers`. */
export function attachCurrencies(text: string, numbers: readonly TextSpan[], language: Language): CurrencyMatch[][] {
  const attached = numbers.map((): CurrencyMatch[] => []);
  let nextIndex = 0;
  for (const currency of findMessageCurrencies(text, numbers, language)) {
    while ((numbers[nextIndex]?.start ?? Infinity) < currency.end) {
      nextIndex += 1;
    }
    const [previous, next] = [numbers[nextIndex - 1], numbers[nextIndex]];
    const followsNumber = previous && SUFFIX_GAP_PATTERN.test(text.slice(previous.end, currency.start));
    // In "won 20", the name is a verb.
    const isVerb =
      currency.kind === 'name' && findKeywords(text.slice(currency.start, currency.end), language).length > 0;
    const isLabel = next && LABEL_PATTERN.test(text.slice(currency.start, next.end));
    const precedesNumber = next && !isVerb && !isLabel && PREFIX_GAP_PATTERN.test(text.slice(currency.end, next.start));
    if (precedesNumber && (!followsNumber || prefersNext(text, previous, currency, next))) {
      attached[nextIndex]?.push(currency);
    } else if (followsNumber) {
      attached[nextIndex - 1]?.push(currency);
    }
  }
  return attached;
}
