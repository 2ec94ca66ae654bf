import { getCurrency } from '@expense-tracker/domain';
import Big from 'big.js';
import { intersection, sortBy } from 'es-toolkit';

import { type Language, SENTENCE_LEXICONS } from '../../lexicon/sentence';
import { findAmounts } from '../../readers/amounts';
import type { CurrencyMatch } from '../../readers/currencies';
import { maskSpans, type TextSpan } from '../../readers/text-span';
import { createToken, hasRole, MASK, type NumberReading, type Token } from '../tokens/token';
import { findKeywords } from '../tokens/vocabulary';
import { findSpans } from '../tokens/words';
import { attachCurrencies } from './attach-currencies';
import { type CombinedNumber, combineParts } from './combine-parts';
import { findNumberWords, type NumberPart } from './number-words';

type WrittenNumber = TextSpan & CombinedNumber;

// The " 4 120" of "dinner for 4 120" is two numbers, while " 1 150" and " 2 000" are one.
const UNGROUPED_PAIR_PATTERN = /^ (?:[2-9]|1\d)(?= [1-9](?!00)\d{2}(?!\d))/;
// The space of "PS5 499" does not group digits, unlike that of the rand's "R1 499".
const SPACE_AFTER_MODEL_PATTERN = /(?<=\b(?:[a-z]{2}|[a-qs-z])\d{1,3}) (?=\d)/gi;
const THREE_DECIMALS_PATTERN = /^\d{1,3}[.,]\d{3}$/;

function findDigitParts(text: string, keywords: Token[]): NumberPart[] {
  const separatingSpaces = keywords
    .filter((keyword) => hasRole(keyword, 'purpose', 'label'))
    .flatMap(({ end }) => {
      const count = UNGROUPED_PAIR_PATTERN.exec(text.slice(end, end + ' 12 3456'.length))?.[0];
      return count ? [{ start: end + count.length, end: end + count.length + 1 }] : [];
    });
  return findAmounts(maskSpans(text, [...separatingSpaces, ...findSpans(text, SPACE_AFTER_MODEL_PATTERN)], MASK)).map(
    ({ start, end, value }) => ({
      start,
      end,
      kind: 'digits',
      value: new Big(value),
    }),
  );
}

function findNumbers(text: string, language: Language): WrittenNumber[] {
  const keywords = findKeywords(text, language);
  // A numeral inside a known word or phrase is no number: "一昨日", "per cent".
  const phrases = keywords.filter((keyword) => / |\p{sc=Han}./u.test(keyword.text));
  const parts = [...findDigitParts(text, keywords), ...findNumberWords(maskSpans(text, phrases, MASK), language)];
  parts.sort((first, second) => first.start - second.start);
  return combineParts(text, parts, SENTENCE_LEXICONS[language].numbers).map((number) => ({
    ...number,
    start: number.parts[0]?.start ?? 0,
    end: number.parts.at(-1)?.end ?? 0,
  }));
}

/** "1.250" has three decimals in a currency such as KWD, and is 1250 in any other. */
function readValue(numberText: string, value: Big, currency: string, language: Language): NumberReading {
  const isSpelledOut = !/\d/.test(numberText);
  const looksDecimal =
    THREE_DECIMALS_PATTERN.test(numberText) && numberText.includes(SENTENCE_LEXICONS[language].decimalSeparator);
  if (looksDecimal && getCurrency(currency).minorDigits === 3) {
    return { value: new Big(numberText.replace(',', '.')), hasFraction: true, isSpelledOut, isAmbiguous: false };
  }
  const hasFraction = !value.mod(1).eq(0) || /[.,]0{1,2}$/.test(numberText);
  return { value, hasFraction, isSpelledOut, isAmbiguous: looksDecimal };
}

/** The nearer currency applies, unless the other narrows it down: "$20 CAD". */
function selectCurrencies(number: TextSpan, matches: CurrencyMatch[]): string[] | undefined {
  const [nearer, other] = sortBy(matches, [({ start, end }) => Math.max(start - number.end, number.start - end)]);
  const sharedCurrencies = intersection(nearer?.currencies ?? [], other?.currencies ?? []);
  return sharedCurrencies.length > 0 ? sharedCurrencies : nearer?.currencies;
}

/** "a", "un" and "half" are numbers only before a currency name: "a dollar", but not "a coffee" or "a $5 tip". */
function isDeterminer(text: string, number: WrittenNumber, matches: CurrencyMatch[], language: Language): boolean {
  if (number.parts[0]?.kind === 'digits' || number.value.gt(1)) {
    return false;
  }
  const hasCurrencyName = matches.some(({ kind, start }) => kind === 'name' && start > number.start);
  const [keyword] = findKeywords(text.slice(number.start, number.end), language);
  return !hasCurrencyName && (number.value.lt(1) || hasRole(keyword, 'article'));
}

/** Finds the numbers of `text`, in digits or words. A token's span includes the currency beside the number. */
export function findMoney(text: string, language: Language, homeCurrency: string): Token[] {
  const numbers = findNumbers(text, language);
  const attachedCurrencies = attachCurrencies(text, numbers, language);
  return numbers.flatMap((number, index) => {
    const matches = attachedCurrencies[index] ?? [];
    if (isDeterminer(text, number, matches, language)) {
      return [];
    }
    const currencies = selectCurrencies(number, matches);
    const spans = [number, ...matches];
    const span = { start: Math.min(...spans.map(({ start }) => start)), end: Math.max(...spans.map(({ end }) => end)) };
    const reading = readValue(
      text.slice(number.start, number.end),
      number.value,
      currencies?.[0] ?? homeCurrency,
      language,
    );
    return createToken(text, span, { number: { ...reading, currencies } });
  });
}
