import { type ExtractionContext, isCurrencyCode, normalizeText } from '@expense-tracker/domain';

import { CURRENCIES_BY_COUNTRY } from '../country/country-currencies';
import { getTimeZoneCountry } from '../country/time-zone-country';
import { createKeywordMatcher } from '../lexicon/keyword-matcher';
import { CURRENCY_NAMES, CURRENCY_SYMBOLS } from './currency-terms';
import { maskSpans, type TextSpan } from './text-span';

export type CurrencyMatch = TextSpan & {
  kind: 'code' | 'symbol' | 'name';
  /** The currencies that the text can mean, the most common first. Never empty. */
  currencies: string[];
  /** False also when the number is written in words. Names such as "real" and "won" are then often ordinary words. */
  isBesideNumber: boolean;
};

export type ResolvedCurrency = { currency: string; confidence: number };

const CERTAIN_CONFIDENCE = 0.98;
const LIKELY_CONFIDENCE = 0.9;
const UNCERTAIN_CONFIDENCE = 0.6;

const SIGN = String.raw`(?:(?<!\p{L})[A-Za-z]{1,3})?\p{Sc}(?:(?<=U\$)S)?`; // €, R$, U$S
const UNSPACED_SYMBOL = '[元円원]|บาท';
const WORD = String.raw`[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Devanagari}]+`;
const ABBREVIATION = String.raw`S/(?=\.? ?\d)|\p{L}[."״]\p{L}(?!\p{L})`; // S/, L.E
const TOKEN_PATTERN = new RegExp([SIGN, UNSPACED_SYMBOL, ABBREVIATION, WORD].join('|'), 'gu');

// These codes are also words, so they count only in upper case beside a number.
const WORD_LIKE_CODES = new Set('ALL AMD BAM BOB COP CUP DOP GEL IMP KGS MAD MOP PEN SOS TOP TRY'.split(' '));
// Currencies that "$", "£", "¥" and their names mean without further evidence.
const DOMINANT_CURRENCIES = new Set(['USD', 'EUR', 'GBP', 'JPY', 'INR', 'CHF', 'KRW', 'TRY', 'RUB']);
const CONTEXT_LENGTH = 5;

function getSymbolKey(symbol: string): string {
  // A single letter keeps its case and accents: "R" is the rand and "đ" the dong, while "r" and "d" are nothing.
  return /^\p{L}$/u.test(symbol) ? symbol : normalizeText(symbol).replace(/[.\p{Cf}]/gu, '');
}

const CURRENCIES_BY_SYMBOL = new Map<string, Set<string>>();
for (const [symbol, currency] of CURRENCY_SYMBOLS) {
  const key = getSymbolKey(symbol);
  CURRENCIES_BY_SYMBOL.set(key, (CURRENCIES_BY_SYMBOL.get(key) ?? new Set<string>()).add(currency));
}
const findCurrencyNames = createKeywordMatcher(CURRENCY_NAMES);

function hasAdjacentNumber(text: string, { start, end }: TextSpan): boolean {
  const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const after = text.slice(end, end + CONTEXT_LENGTH);
  return /\p{Nd}(?:[.,]-)?\s{0,2}$/u.test(before) || /^[.:]?\s{0,2}-?\p{Nd}/u.test(after);
}

function readToken(text: string, span: TextSpan): CurrencyMatch | null {
  const token = text.slice(span.start, span.end);
  const code = token.toUpperCase();
  const isBesideNumber = hasAdjacentNumber(text, span);
  if (isCurrencyCode(code)) {
    const isUpperCase = token === code;
    const isCode = WORD_LIKE_CODES.has(code) ? isUpperCase && isBesideNumber : isUpperCase || isBesideNumber;
    return isCode ? { ...span, kind: 'code', currencies: [code], isBesideNumber } : null;
  }
  const currencies = CURRENCIES_BY_SYMBOL.get(getSymbolKey(token));
  const signIndex = token.search(/\p{Sc}/u);
  if (currencies && (isBesideNumber || signIndex >= 0)) {
    return { ...span, kind: 'symbol', currencies: [...currencies], isBesideNumber };
  }
  if (signIndex <= 0) {
    return null;
  }
  // The letters before the sign are a code ("CAD$") or an unrelated word ("TAX$").
  const prefix = code.slice(0, signIndex);
  return isCurrencyCode(prefix)
    ? { ...span, kind: 'code', currencies: [prefix], isBesideNumber }
    : readToken(text, { start: span.start + signIndex, end: span.end });
}

/** Finds ISO codes, symbols and names. A symbol made of letters, such as "kr", counts only beside a number. */
export function findCurrencies(text: string): CurrencyMatch[] {
  const names = findCurrencyNames(text).map(({ start, end, labels }): CurrencyMatch => {
    return { start, end, kind: 'name', currencies: labels, isBesideNumber: hasAdjacentNumber(text, { start, end }) };
  });
  const tokens = [...maskSpans(text, names).matchAll(TOKEN_PATTERN)].flatMap(
    (match) => readToken(text, { start: match.index, end: match.index + match[0].length }) ?? [],
  );
  return [...names, ...tokens].sort((first, second) => first.start - second.start);
}

/**
 * Selects one of the `currencies` of a match. `documentCurrency` is what other evidence suggests, such as an address.
 * Without it "$" means USD, unless the home currency or the time zone has its own dollar, which gets low confidence.
 * Pounds, pesos, kronor and other shared terms follow the same rule.
 */
export function resolveCurrency(
  currencies: readonly string[],
  context: Pick<ExtractionContext, 'homeCurrency' | 'timeZone'>,
  documentCurrency?: string | null,
): ResolvedCurrency {
  const [mostCommon = context.homeCurrency] = currencies;
  if (currencies.length === 1) {
    return { currency: mostCommon, confidence: CERTAIN_CONFIDENCE };
  }
  if (documentCurrency && currencies.includes(documentCurrency)) {
    return { currency: documentCurrency, confidence: LIKELY_CONFIDENCE };
  }
  const timeZoneCurrency = CURRENCIES_BY_COUNTRY.get(getTimeZoneCountry(context.timeZone) ?? '');
  const userCurrencies = [timeZoneCurrency, context.homeCurrency].filter((code) => code && currencies.includes(code));
  const localCurrency = userCurrencies.find((code) => code !== mostCommon);
  if (localCurrency) {
    return { currency: localCurrency, confidence: UNCERTAIN_CONFIDENCE };
  }
  const isLikely = userCurrencies.length > 0 || DOMINANT_CURRENCIES.has(mostCommon);
  return { currency: mostCommon, confidence: isLikely ? LIKELY_CONFIDENCE : UNCERTAIN_CONFIDENCE };
}
