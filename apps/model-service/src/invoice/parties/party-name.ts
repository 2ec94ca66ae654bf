import { getMerchantKey } from '@expense-tracker/domain';

import { findPlaces } from '../../country/country-words';
import { findDates } from '../../readers/dates';
import { findDomains } from '../../readers/domains';
import { countLetters, maskSpans } from '../../readers/text-span';
import { countLettersOutside, filterKeywords, findKeywords, hasKeyword, type Keyword } from '../invoice-keywords';

const MAX_NAME_WORDS = 9;
const MAX_LOWERCASE_WORDS = 2;
const MIN_OWN_LETTERS = 2;
const MIN_CONTAINED_KEY_LENGTH = 8;
// Lower-case "as", "limited" and "company" are ordinary words, unlike "s.r.o." and "ltd".
const ORDINARY_WORD_PATTERN = /^(?:\p{Ll}{2}|\p{Ll}{5,})$/u;
const CONTACT_PATTERN = /@|https?:|www\.|\d{4}|\d[ ./-]\d{3}/;
// "D-28199", and "BA1 1AA" or "M5H 3T4".
const POSTCODE_PATTERN = /(?:^|[ ,〒-])(?:\d{3,6}|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z][A-Z\d])(?:$|[ ,-])/;
// "12 Main", "Bahnstr. 42" and "Via Roma, 7/B".
const HOUSE_NUMBER_PATTERN = /^\d+[a-z]?[ ,-]|[ .,]\d+(?:[/-]?\p{L}|[/-]\d+)?$/iu;

/** "Calgary AB", "Adelaide SA 5000" and "LS6 2AB" have no legal form. */
function isRegionCode(text: string, start: number, end: number): boolean {
  const before = text.slice(0, start);
  const followsPlace = findPlaces(before).length > 0 && countLettersOutside(before, findPlaces(before)) === 0;
  return end - start === 2 && (followsPlace || /\d$/.test(before) || /^,? [A-Z]?\d/.test(text.slice(end)));
}

/** Returns the legal forms of `name`, such as "GmbH" and "KG" in "Nord GmbH & Co. KG". */
export function findLegalForms(name: string): Keyword[] {
  return filterKeywords(findKeywords(name), 'legalForm').filter(
    ({ start, end }) => !ORDINARY_WORD_PATTERN.test(name.slice(start, end)) && !isRegionCode(name, start, end),
  );
}

export function hasLegalForm(name: string): boolean {
  return findLegalForms(name).some(({ start, end }) => start === 0 || countLetters(name.slice(end)) <= 2);
}

/** Returns the key that a party's name has with and without its legal form. */
export function getPartyKey(name: string): string {
  return getMerchantKey(maskSpans(name, findLegalForms(name)).replace(/&\s*co\b/i, '')) || getMerchantKey(name);
}

/** "Anna Weber" is "Anna Weber Design GmbH", while "Star" is not "Starbucks". */
export function isSameParty(name: string, otherName: string): boolean {
  const [shorter = '', longer = ''] = [name, otherName]
    .map(getPartyKey)
    .sort((first, second) => first.length - second.length);
  return shorter === longer || (shorter.length >= MIN_CONTAINED_KEY_LENGTH && longer.includes(shorter));
}

export function isPrintedName(name: string, lines: readonly { text: string }[]): boolean {
  const words = lines.flatMap(({ text }) => text.split(' ')).filter((word) => findDomains(word).length === 0);
  return getMerchantKey(words.join('')).includes(getPartyKey(name));
}

export function isAddress(text: string): boolean {
  const places = findPlaces(text);
  if (!/\d/.test(text)) {
    return places.length > 0 && countLettersOutside(text, places) <= MIN_OWN_LETTERS;
  }
  const keywords = findKeywords(text);
  const hasPostcode = POSTCODE_PATTERN.test(text) || HOUSE_NUMBER_PATTERN.test(text);
  const isLabelledValue = /[:#]/.test(text) || keywords[0]?.start === 0 || findDates(text).length > 0;
  return (
    places.length > 0 ||
    hasKeyword(keywords, 'address') ||
    (hasPostcode && !isLabelledValue && countLetters(text) > MIN_OWN_LETTERS)
  );
}

function isSentence(text: string): boolean {
  const words = text.split(' ');
  const lowercaseWords = words.filter((word) => /^\p{Ll}{2,}[,.!?]?$/u.test(word));
  return words.length > MAX_NAME_WORDS || lowercaseWords.length > MAX_LOWERCASE_WORDS || /[!?]$/.test(text);
}

/** Excludes labels, values, addresses and sentences. */
export function canBeName(text: string): boolean {
  const legalForms = findLegalForms(text);
  if (countLettersOutside(text, legalForms) < MIN_OWN_LETTERS || isSentence(text) || /[:%\p{Sc}]/u.test(text)) {
    return false;
  }
  if (hasLegalForm(text)) {
    return !text.includes('@');
  }
  const isLabel = countLettersOutside(text, findKeywords(text)) < Math.max(MIN_OWN_LETTERS, countLetters(text) / 3);
  return !isLabel && !CONTACT_PATTERN.test(text) && !isAddress(text) && findDates(text).length === 0;
}
