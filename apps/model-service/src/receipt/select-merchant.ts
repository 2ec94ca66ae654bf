import { type ExtractionContext, getMerchantKey } from '@expense-tracker/domain';

import { type BrandMatch, findBrands } from '../category/brands';
import { findBusinessWords } from '../category/score-categories';
import { findPlaces } from '../country/country-evidence';
import { findDates } from '../readers/dates';
import { findDomains } from '../readers/domains';
import { countLetters, hasOverlap, maskSpans, type TextSpan } from '../readers/text-span';
import { type DocumentLine, getTextHeight, hasRole } from './document-line';
import { listMerchantCandidates, type MerchantCandidate } from './merchant-candidates';
import { formatMerchantName, indexKnownNames } from './merchant-name';
import type { ParsedDocument } from './read-document';
import { CONFIDENCE, rankCandidates, scoreFeatures, type Selection } from './selection';

const FEATURE_WEIGHTS = {
  /** 1 for the first line with words, and falling with each further one. */
  closenessToTop: 5,
  /** From 0 for body text to 1 for twice its height. */
  typeSize: 2,
  isKnownMerchant: 4,
  isBrand: 3.5,
  hasLegalForm: 3,
  namesBusiness: 2,
  /** A web or email domain of the document has the same name. */
  matchesDomain: 3,
  /** Another line repeats the name, which also confirms its spelling. */
  isRepeated: 1.5,
  /** It is at or below the first price. */
  isBelowHeader: -2.5,
  isAddress: -4,
  /** It is a phone number, a date, a price, a heading or another labelled value. */
  isMetadata: -5,
  isVeryShort: -2.5,
  /** From 0 for a confident OCR result to 1 for a poor one. */
  illegibility: -5,
};
const POSITION_DECAY = 0.8;
const MIN_SCORE = 0.5;
const LIKELY_SCORE = 6;
const MIN_KEY_LENGTH = 4;
const MAX_LINE_COUNT = 150;

function getShare(text: string, spans: TextSpan[]): number {
  return 1 - countLetters(maskSpans(text, spans)) / countLetters(text);
}

function isAddress({ name, line, hasLegalForm }: MerchantCandidate): boolean {
  const hasNumber = /\d/.test(line.text);
  const placeShare = getShare(name, findPlaces(name));
  const hasHouseNumber = /^\d{2,}[ ,-]|\d{4}|\p{L}[ ,.]{0,2}\d{1,3}[a-z]?$/iu.test(name);
  return (
    !hasLegalForm && (hasHouseNumber || placeShare > 0.7 || (hasNumber && (hasRole(line, 'address') || placeShare > 0)))
  );
}

function isMetadata({ name, line, span }: MerchantCandidate): boolean {
  const keywords = line.keywords.filter(
    (keyword) => hasOverlap(keyword, span) && !hasRole({ keywords: [keyword] }, 'legalForm', 'address'),
  );
  const hasLabelledValue =
    (hasRole({ keywords }, 'metadata', 'taxId', 'date') && /\d/.test(line.text)) || /\p{L} ?:/u.test(name);
  return (
    hasLabelledValue ||
    getShare(line.text, keywords) > 0.6 ||
    /\d[.,:]\d{2}/.test(name) ||
    findDates(name).length > 0 ||
    findDomains(name).length > 0
  );
}

function findLeadingBrand({ name }: MerchantCandidate, country: string | undefined): BrandMatch | undefined {
  return findBrands(name, country).find((brand) => brand.isWellKnown || brand.isWholeName);
}

function sharesName(key: string, otherKey: string): boolean {
  return (
    key === otherKey ||
    (Math.min(key.length, otherKey.length) >= MIN_KEY_LENGTH && (key.includes(otherKey) || otherKey.includes(key)))
  );
}

function listDomainKeys(lines: DocumentLine[]): string[] {
  return lines.flatMap(({ text }) => findDomains(text)).map(({ name }) => getMerchantKey(name));
}

/** Selects the merchant's name, spelled as the user last saved it or as the brand spells it. */
export function selectMerchant(
  document: ParsedDocument,
  context: Pick<ExtractionContext, 'merchants'>,
): Selection<string> | null {
  const lines = document.lines.slice(0, MAX_LINE_COUNT);
  const country = document.country?.code;
  const knownNames = indexKnownNames(context.merchants);
  const domainKeys = listDomainKeys(lines);
  const lineKeys = lines.map(({ text }) => getMerchantKey(text));
  const firstPriceIndex =
    document.amounts.find(({ isMoney, line }) => isMoney && line.index > 2)?.line.index ?? lines.length;

  const candidates = listMerchantCandidates(lines, document.medianTextHeight).map((candidate, index) => {
    const { name, line, segments, hasLegalForm } = candidate;
    const key = getMerchantKey(name);
    const brand = findLeadingBrand(candidate, country);
    const features = {
      closenessToTop: POSITION_DECAY ** index,
      typeSize: Math.min(1, Math.max(0, getTextHeight(segments) / document.medianTextHeight - 1)),
      isKnownMerchant: knownNames.has(key),
      isBrand: brand !== undefined,
      hasLegalForm,
      namesBusiness: findBusinessWords(name).length > 0,
      matchesDomain: domainKeys.some((domainKey) => sharesName(key, domainKey)),
      isRepeated:
        key.length >= MIN_KEY_LENGTH &&
        lineKeys.some((lineKey, lineIndex) => lineIndex !== line.index && lineKey.includes(key)),
      isBelowHeader: line.index >= firstPriceIndex,
      isAddress: !brand && isAddress(candidate),
      isMetadata: isMetadata(candidate),
      isVeryShort: !brand && /^\P{Lo}{1,3}$/u.test(key),
      illegibility: Math.min(1, 2.5 * (1 - Math.min(...segments.map(({ confidence }) => confidence)))),
    };
    return { name, brand, segments, score: scoreFeatures(features, FEATURE_WEIGHTS) };
  });

  const [best] = rankCandidates(candidates);
  if (!best || best.score < MIN_SCORE) {
    return null;
  }
  const name = best.brand?.name ?? formatMerchantName(best.name, country);
  return {
    value: knownNames.get(getMerchantKey(best.name)) ?? knownNames.get(getMerchantKey(name)) ?? name,
    confidence: best.score >= LIKELY_SCORE ? CONFIDENCE.likely : CONFIDENCE.uncertain,
    segments: best.segments,
  };
}
