import { getMerchantKey } from '@expense-tracker/domain';

import { findBrands, findSimilarBrand } from '../category/brands';
import { findBusinessWords } from '../category/category-words';
import { findPlaces } from '../country/country-words';
import { findDates } from '../readers/dates';
import { findDomains } from '../readers/domains';
import { countLetters, hasOverlap, maskSpans, type TextSpan } from '../readers/text-span';
import { findPriceLines } from './document-amounts';
import { getTextHeight, hasRole } from './document-line';
import { listMerchantCandidates, type MerchantCandidate } from './merchant-candidates';
import { listOwnDomains, type MerchantMention } from './merchant-mentions';
import type { ParsedDocument } from './read-document';
import { scoreFeatures } from './selection';

const FEATURE_WEIGHTS = {
  /** 1 for the first line that can be a name, and falling with each further one. */
  closenessToTop: 5,
  /** From 0 for body text to 1 for twice its height. */
  typeSize: 2.5,
  isKnownMerchant: 4,
  isBrand: 3.5,
  startsWithBrand: 1.5,
  hasLegalForm: 3,
  /** It follows "welcome to" or "merchant name". */
  isIntroduced: 3,
  namesBusiness: 2,
  /** A web or email domain of the document has the same name. */
  matchesDomain: 3,
  /** Another line repeats the name, which also confirms its spelling. */
  isRepeated: 1.5,
  /** It is at or below the first price. */
  isBelowHeader: -2.5,
  /** Its line has a price. */
  isItem: -3,
  addressStrength: -5,
  /** It is only a kind of business: "Restaurant". */
  isGeneric: -3.5,
  /** It is a phone number, a date, a price, a heading or another labelled value. */
  isMetadata: -6,
  isVeryShort: -2.5,
  /** From 0 for a confident OCR result to 1 for a poor one. */
  illegibility: -5,
};
const POSITION_DECAY = 0.8;
const LINE_DECAY = 0.95;
/** The OCR confidence at which a line counts as illegible. */
const ILLEGIBLE_CONFIDENCE = 0.6;
const MIN_KEY_LENGTH = 4;
const MIN_DOMINANT_SHARE = 0.65;
const POSTAL_NUMBER_PATTERN = /^\d{2,}[ ,-]|\d{4}/; // 12 Mill Road, D-10115 Berlin
const HOUSE_NUMBER_PATTERN = /\p{L}[ ,.]{0,2}\d{1,3}[a-z]?$/iu; // Am Markt 4a
const LOGO_LINE_COUNT = 8;
const MAX_LINE_COUNT = 150;

function getShare(text: string, spans: TextSpan[]): number {
  return 1 - countLetters(maskSpans(text, spans)) / countLetters(text);
}

function getAddressStrength({ name, line, hasLegalForm }: MerchantCandidate): number {
  if (hasLegalForm) {
    return 0;
  }
  const placeShare = getShare(name, findPlaces(name));
  const hasAddressWord = hasRole(line, 'address');
  if (
    POSTAL_NUMBER_PATTERN.test(name) ||
    placeShare > MIN_DOMINANT_SHARE ||
    (/\d/.test(line.text) && (hasAddressWord || placeShare > 0))
  ) {
    return 1;
  }
  // A name can also end in a number or contain "Road".
  return HOUSE_NUMBER_PATTERN.test(name) || hasAddressWord ? 0.3 : 0;
}

function isMetadata({ name, line, span }: MerchantCandidate): boolean {
  const keywords = line.keywords.filter(
    (keyword) => hasOverlap(keyword, span) && !hasRole(keyword, 'legalForm', 'address'),
  );
  const hasLabelledValue =
    (hasRole({ keywords }, 'metadata', 'taxId', 'date') && /\d/.test(line.text)) || /\p{L} ?:/u.test(name);
  return (
    hasLabelledValue ||
    getShare(line.text, keywords) > MIN_DOMINANT_SHARE ||
    /\d[.,:]\d{2}/.test(name) ||
    findDates(name).length > 0 ||
    findDomains(name).length > 0
  );
}

function sharesName(key: string, otherKey: string): boolean {
  return (
    key === otherKey ||
    (Math.min(key.length, otherKey.length) >= MIN_KEY_LENGTH && (key.includes(otherKey) || otherKey.includes(key)))
  );
}

/** Scores each line as the merchant's name. `knownKeys` are the merchant keys of the user's history. */
export function scoreMerchantLines(document: ParsedDocument, knownKeys: ReadonlySet<string>): MerchantMention[] {
  const lines = document.lines.slice(0, MAX_LINE_COUNT);
  const country = document.country?.code;
  const domainKeys = lines.flatMap(listOwnDomains).map(getMerchantKey);
  const lineKeys = lines.map(({ text }) => getMerchantKey(text));
  const firstPriceIndex =
    document.amounts.find(({ isMoney, line }) => isMoney && line.index > 2)?.line.index ?? lines.length;
  const priceLines = findPriceLines(document.amounts);
  let precedingNameCount = 0;

  return listMerchantCandidates(lines, document.medianTextHeight).map((candidate) => {
    const { name, line, segments, hasLegalForm } = candidate;
    const key = getMerchantKey(name);
    const brands = findBrands(name, country);
    const isLabel = isMetadata(candidate);
    const exactBrand = brands.find(
      ({ isWellKnown, isWholeName, start }) => (isWholeName && !isLabel) || (isWellKnown && start === 0),
    );
    const brandName = exactBrand?.name ?? (line.index < LOGO_LINE_COUNT ? findSimilarBrand(name, country) : undefined);
    const businessShare = getShare(name, findBusinessWords(name, country));
    const features = {
      closenessToTop: POSITION_DECAY ** precedingNameCount * LINE_DECAY ** line.index,
      typeSize: Math.min(1, Math.max(0, getTextHeight(segments) / document.medianTextHeight - 1)),
      isKnownMerchant: knownKeys.has(key),
      isBrand: brandName !== undefined,
      startsWithBrand:
        brandName === undefined &&
        !isLabel &&
        brands.some(({ start, countries }) => start === 0 && (country !== undefined || countries.length === 0)),
      hasLegalForm,
      isIntroduced: hasRole(line, 'merchantLabel'),
      namesBusiness: businessShare > 0,
      isGeneric: brandName === undefined && businessShare === 1,
      matchesDomain: domainKeys.some((domainKey) => sharesName(key, domainKey)),
      isRepeated:
        key.length >= MIN_KEY_LENGTH &&
        lineKeys.some((lineKey, lineIndex) => lineIndex !== line.index && lineKey.includes(key)),
      isBelowHeader: line.index >= firstPriceIndex,
      isItem: line.index >= firstPriceIndex && priceLines.has(line),
      addressStrength: brandName === undefined ? getAddressStrength(candidate) : 0,
      isMetadata: isLabel,
      isVeryShort: brandName === undefined && /^\P{Lo}{1,3}$/u.test(key),
      illegibility: Math.min(
        1,
        (1 - Math.min(...segments.map(({ confidence }) => confidence))) / (1 - ILLEGIBLE_CONFIDENCE),
      ),
    };
    if (!features.isMetadata && !features.isVeryShort) {
      precedingNameCount += 1 - features.illegibility;
    }
    return {
      name: brandName ?? name,
      isBrand: features.isBrand,
      segments,
      score: scoreFeatures(features, FEATURE_WEIGHTS),
    };
  });
}
