import { type CategoryKey, MAX_MERCHANT_LENGTH, normalizeText } from '@expense-tracker/domain';
import { maxBy, upperFirst } from 'es-toolkit';

import { findBrands } from '../../category/brands';
import { CURRENCIES_BY_COUNTRY } from '../../country/country-currencies';
import { type Language, SENTENCE_LEXICONS } from '../../lexicon/sentence';
import type { Entry } from '../entries/split-entries';
import { CONFIDENCE, getGovernor, hasRole, isSeparator, isWord, type Token } from '../tokens/token';
import { isCapitalized, isUnknownWord, MAX_NAME_TOKEN_COUNT, readNameTokens } from './name-tokens';

/** The kinds of evidence for a merchant, the weakest first. */
const EVIDENCE = ['capitalLetter', 'source', 'shop', 'brand', 'venue', 'brandAsVenue', 'history'] as const;

type Candidate = { name: string; evidence: (typeof EVIDENCE)[number]; tokens: Token[]; categoryKey?: CategoryKey };
type Position = { text: string; tokens: Token[]; index: number; language: Language };

const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });
const PLACE_NAMES = new Set(
  [
    ...Intl.supportedValuesOf('timeZone').map((zone) => zone.replace(/.*\//, '').replaceAll('_', ' ')),
    ...[...CURRENCIES_BY_COUNTRY.keys()].map((country) => COUNTRY_NAMES.of(country) ?? country),
  ].map(normalizeText),
);

function getMainLanguage(country: string): string {
  return new Intl.Locale('und', { region: country }).maximize().language;
}

function getText(text: string, tokens: Token[]): string {
  return text.slice(tokens[0]?.start ?? 0, tokens.at(-1)?.end ?? 0);
}

function readKnownName({ tokens, index }: Position): Candidate | null {
  const token = tokens[index];
  if (!token?.knownName) {
    return null;
  }
  const brandEvidence = hasRole(getGovernor(tokens, index), 'venue', 'source') ? 'brandAsVenue' : 'brand';
  const evidence = token.knownName.isSaved ? 'history' : brandEvidence;
  return { name: token.knownName.name, evidence: token.isMisspelled ? 'capitalLetter' : evidence, tokens: [token] };
}

/** Reads a name of the shop index. Many are ordinary words, so one in lower case must stand apart from other words. */
function readShop({ text, tokens, index, language }: Position): Candidate | null {
  const nextTokens = tokens.slice(index, index + MAX_NAME_TOKEN_COUNT);
  const start = nextTokens[0]?.start ?? 0;
  const [brand] = findBrands(getText(text, nextTokens));
  const nameTokens = nextTokens.filter(({ end }) => brand?.start === 0 && end <= start + brand.end);
  if (!brand || !nameTokens.some(isUnknownWord) || /\d/.test(brand.name)) {
    return null;
  }
  const [previous, next] = [tokens[index - 1], tokens[index + nameTokens.length]];
  const standsApart = !isUnknownWord(previous) && !isUnknownWord(next) && !hasRole(previous, 'article', 'stopWord');
  const isForeign =
    brand.countries.length > 0 && !brand.countries.some((country) => getMainLanguage(country) === language);
  // A shop abroad is named "Birthday", which "birthday gift" does not mean.
  const describesTopic = isForeign && !isCapitalized(nameTokens[0]) && nextTokens.some(({ hints }) => hints.length > 0);
  const isNamed =
    (standsApart && !describesTopic) || (index > 0 && isCapitalized(nameTokens[0]) && !isCapitalized(next));
  const evidence = hasRole(previous, 'venue') ? 'brandAsVenue' : 'shop';
  return isNamed && !hasRole(previous, 'companion', 'location')
    ? { name: brand.name, evidence, tokens: nameTokens, categoryKey: brand.categoryKeys[0] }
    : null;
}

function getNameEvidence({ tokens, index, language }: Position, nameTokens: Token[]): Candidate['evidence'] | null {
  const governor = getGovernor(tokens, index);
  const next = tokens[index + nameTokens.length];
  const hasCapital = isCapitalized(nameTokens[0]);
  const hasUnknownWord = nameTokens.some(isUnknownWord);
  const isProperName = hasCapital && !SENTENCE_LEXICONS[language].capitalizesNouns;
  // "at the bakery" and "at a stall" name no merchant.
  const isSpecific = isProperName || (hasUnknownWord && governor === tokens[index - 1]);
  if (isSpecific && (hasRole(governor, 'venue') || hasRole(next, 'venueSuffix'))) {
    return 'venue';
  }
  if (isSpecific && hasRole(governor, 'source')) {
    return 'source';
  }
  // "BA117"
  const isCode = next?.number !== undefined && next.start === nameTokens.at(-1)?.end;
  if (!isProperName || !hasUnknownWord || isCode || hasRole(governor, 'companion', 'location', 'purpose')) {
    return null;
  }
  // A keyboard capitalizes the first word of every sentence.
  const startsSentence = !isWord(tokens[index - 1]) && (index === 0 || isSeparator(tokens[index - 1]));
  const looksLikeName = nameTokens.length > 1 || /.\p{Lu}|['’]s$/u.test(nameTokens[0]?.text ?? '');
  return !startsSentence || looksLikeName || hasRole(next, 'adverb', 'income', 'expense', 'refund', 'label')
    ? 'capitalLetter'
    : null;
}

function readUnknownName(position: Position): Candidate | null {
  const nameTokens = readNameTokens(position.tokens, position.index);
  const name = getText(position.text, nameTokens);
  const evidence = nameTokens.length > 0 ? getNameEvidence(position, nameTokens) : null;
  if (!evidence || PLACE_NAMES.has(normalizeText(name))) {
    return null;
  }
  return { name: name === name.toLowerCase() ? name.replace(/\S+/g, upperFirst) : name, evidence, tokens: nameTokens };
}

/** Returns `entry` with its merchant or payer, and with a `knownName` on each word of that name. */
export function markMerchant(text: string, entry: Entry, language: Language): Entry {
  const { tokens } = entry;
  const journeyIndex = tokens.findIndex(({ hints, knownName }) =>
    ['transport', 'travel'].includes(knownName?.categoryKey ?? hints[0]?.key ?? ''),
  );
  const candidates = tokens.flatMap((_, index) => {
    const position = { text, tokens, index, language };
    // "taxi to IKEA" and "train from Leeds" name the ends of a journey.
    const governor = journeyIndex >= 0 && journeyIndex < index ? getGovernor(tokens, index) : undefined;
    if (hasRole(governor, 'destination')) {
      return [];
    }
    const unknownName = hasRole(governor, 'source') ? null : readUnknownName(position);
    return [readKnownName(position), readShop(position), unknownName].flatMap((candidate) => candidate ?? []);
  });
  const best = maxBy(candidates, ({ evidence }) => EVIDENCE.indexOf(evidence));
  if (!best) {
    return entry;
  }
  const confidence = best.evidence === 'capitalLetter' ? CONFIDENCE.uncertain : CONFIDENCE.stated;
  const knownName = { name: best.name, isSaved: false, categoryKey: best.categoryKey };
  return {
    ...entry,
    merchant: { value: best.name.slice(0, MAX_MERCHANT_LENGTH), confidence },
    tokens: tokens.map((token) =>
      best.tokens.includes(token) ? { ...token, knownName: token.knownName ?? knownName } : token,
    ),
  };
}
