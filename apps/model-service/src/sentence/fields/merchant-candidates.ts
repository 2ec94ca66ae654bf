import { type CategoryKey, normalizeText } from '@expense-tracker/domain';
import { upperFirst } from 'es-toolkit';

import { type BrandMatch, findBrands } from '../../category/brands';
import { CURRENCIES_BY_COUNTRY } from '../../country/country-currencies';
import { type Language, SENTENCE_LEXICONS } from '../../lexicon/sentence';
import { getGovernor, hasRole, isSeparator, type Token } from '../tokens/token';
import { isCapitalized, isUnknownWord, MAX_NAME_TOKEN_COUNT, readNameTokens } from './name-tokens';

/** The kinds of evidence for a merchant, the weakest first. */
export const EVIDENCE = [
  'capitalLetter',
  'source',
  'shop',
  'businessWord',
  'brand',
  'venue',
  'brandAsVenue',
  'history',
] as const;

type Evidence = (typeof EVIDENCE)[number];
type Candidate = { name: string; evidence: Evidence; tokens: Token[]; categoryKey?: CategoryKey };
/** The token of an entry at which a name may start. */
type Position = { text: string; tokens: Token[]; index: number; language: Language };

// A name with digits is found before the amounts, and a single letter is no evidence.
const SHOP_NAME_PATTERN = /^\D{2,}$/;
const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });
const PLACE_NAMES = new Set(
  [
    ...Intl.supportedValuesOf('timeZone').map((zone) => zone.replace(/.*\//, '').replaceAll('_', ' ')),
    ...[...CURRENCIES_BY_COUNTRY.keys()].map((country) => COUNTRY_NAMES.of(country) ?? country),
  ].map(normalizeText),
);

function getText(text: string, tokens: Token[]): string {
  return text.slice(tokens[0]?.start ?? 0, tokens.at(-1)?.end ?? 0);
}

export function readKnownName({ tokens, index }: Position): Candidate | null {
  const token = tokens[index];
  if (!token?.knownName) {
    return null;
  }
  const brandEvidence = hasRole(getGovernor(tokens, index), 'venue', 'source', 'platform') ? 'brandAsVenue' : 'brand';
  const evidence = token.knownName.isSaved ? 'history' : brandEvidence;
  return { name: token.knownName.name, evidence: token.isMisspelled ? 'capitalLetter' : evidence, tokens: [token] };
}

function listNearbyHints({ tokens, index }: Position): CategoryKey[] {
  const nearby = tokens.slice(Math.max(0, index - MAX_NAME_TOKEN_COUNT), index + MAX_NAME_TOKEN_COUNT);
  return nearby.flatMap(({ hints }) => hints.map(({ key }) => key));
}

/** Shops are named "Birthday" and "Quiz", which "birthday gift" and "pub quiz" do not mean, unlike "kroger milk". */
function fitsTopics({ countries, categoryKeys }: BrandMatch, position: Position): boolean {
  const hints = listNearbyHints(position);
  const languages = countries.map((region) => new Intl.Locale('und', { region }).maximize().language);
  const isDomestic = countries.length === 0 || languages.includes(position.language);
  return hints.length === 0 || (isDomestic && hints.some((key) => categoryKeys.includes(key)));
}

/** Reads a name of the shop index. Many are ordinary words, so each needs further evidence. */
export function readShop(position: Position): Candidate | null {
  const { text, tokens, index } = position;
  const nextTokens = tokens.slice(index, index + MAX_NAME_TOKEN_COUNT);
  const start = nextTokens[0]?.start ?? 0;
  const [brand] = findBrands(getText(text, nextTokens));
  const nameTokens = nextTokens.filter(({ end }) => brand?.start === 0 && end <= start + brand.end);
  const [previous, next] = [tokens[index - 1], tokens[index + nameTokens.length]];
  if (
    !brand ||
    !nameTokens.some(isUnknownWord) ||
    !SHOP_NAME_PATTERN.test(brand.name) ||
    hasRole(previous, 'companion', 'purpose')
  ) {
    return null;
  }
  // Many fuel stations are also grocers.
  const hintedKey = brand.categoryKeys.find((key) => listNearbyHints(position).includes(key));
  const candidate = { name: brand.name, tokens: nameTokens, categoryKey: hintedKey ?? brand.categoryKeys[0] };
  const isIsolated = !isUnknownWord(previous) && !isUnknownWord(next);
  if (isIsolated && hasRole(previous, 'venue', 'source')) {
    return { ...candidate, evidence: 'brandAsVenue' };
  }
  // "Gap" does not name a shop in "from Cumberland Gap".
  const continuesName = index > 1 && isCapitalized(previous) && isUnknownWord(previous);
  const isNamed =
    isCapitalized(nameTokens[0]) && index > 0
      ? !isCapitalized(next) && !continuesName
      : isIsolated && !hasRole(previous, 'article', 'stopWord') && fitsTopics(brand, position);
  return isNamed && !PLACE_NAMES.has(normalizeText(brand.name)) ? { ...candidate, evidence: 'shop' } : null;
}

/** Decides for capitalized words that no preposition marks as a name. */
function getCapitalizationEvidence({ tokens, index }: Position, nameTokens: Token[]): Evidence | null {
  const [first, next] = [nameTokens[0], tokens[index + nameTokens.length]];
  // "BA117", "MacBook Air"
  const isProduct =
    (next?.number && next.start === nameTokens.at(-1)?.end) === true || first?.hints[0]?.isStrong === false;
  if (
    isProduct ||
    !nameTokens.some(isUnknownWord) ||
    hasRole(getGovernor(tokens, index), 'companion', 'location', 'purpose')
  ) {
    return null;
  }
  // "Hotel Adlon"
  if (nameTokens.some((token) => !isUnknownWord(token) && token.hints[0]?.isStrong && !hasRole(token, 'meal'))) {
    return 'businessWord';
  }
  // A keyboard capitalizes the first word of every sentence.
  const startsSentence = index === 0 || isSeparator(tokens[index - 1]);
  const looksLikeName = nameTokens.length > 1 || /.\p{Lu}|['’]s$/u.test(first?.text ?? '');
  const isSubject = hasRole(next, 'adverb', 'income', 'expense', 'refund', 'label');
  return !startsSentence || looksLikeName || isSubject ? 'capitalLetter' : null;
}

function getNameEvidence(position: Position, nameTokens: Token[]): Evidence | null {
  const { tokens, index, language } = position;
  const governor = getGovernor(tokens, index);
  const isProperName = isCapitalized(nameTokens[0]) && !SENTENCE_LEXICONS[language].capitalizesNouns;
  // "at the bakery" and "at a stall" name no merchant.
  const isSpecific = isProperName || (nameTokens.some(isUnknownWord) && governor === tokens[index - 1]);
  if (isSpecific && (hasRole(governor, 'venue') || hasRole(tokens[index + nameTokens.length], 'venueSuffix'))) {
    return 'venue';
  }
  if (isSpecific && hasRole(governor, 'source')) {
    return 'source';
  }
  return isProperName ? getCapitalizationEvidence(position, nameTokens) : null;
}

export function readUnknownName(position: Position): Candidate | null {
  const nameTokens = readNameTokens(position.tokens, position.index);
  const name = getText(position.text, nameTokens);
  const evidence = name.length > 1 ? getNameEvidence(position, nameTokens) : null;
  if (!evidence || PLACE_NAMES.has(normalizeText(name))) {
    return null;
  }
  return { name: name === name.toLowerCase() ? name.replace(/\S+/g, upperFirst) : name, evidence, tokens: nameTokens };
}
