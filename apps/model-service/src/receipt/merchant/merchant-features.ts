import { getMerchantKey } from '@expense-tracker/domain';
import { clamp } from 'es-toolkit';

import { findBrands } from '../../category/brands';
import { findBusinessWords } from '../../category/category-words';
import { getLetterShare } from '../../readers/text-span';
import { findPriceLines } from '../document-amounts';
import { getTextHeight, hasRole } from '../document-line';
import type { ParsedDocument } from '../read-document';
import { scoreFeatures } from '../selection';
import { findBrandName, MIN_HEADER_LINE_COUNT } from './brand-name';
import { getAddressStrength, isMetadata } from './line-kinds';
import { listMerchantCandidates, type MerchantCandidate } from './merchant-candidates';
import { listOwnDomains, type MerchantMention } from './merchant-mentions';

const NAME_WEIGHTS = {
  isBrand: 3.5,
  startsWithBrand: 1.5,
  hasLegalForm: 3,
  /** It follows "welcome to" or "merchant name". */
  isIntroduced: 3,
  namesBusiness: 2,
  /** It is only a kind of business: "Restaurant". */
  isGeneric: -3.5,
  addressStrength: -5,
  isMetadata: -6,
  isVeryShort: -2.5,
  /** A slogan or a notice. */
  isSentence: -3,
  /** It names only the branch: "新宿店". */
  isBranchOnly: -2,
  /** From 0 for a confident OCR result to 1 at ILLEGIBLE_CONFIDENCE. */
  illegibility: -5,
};
const DOCUMENT_WEIGHTS = {
  /** 1 for the first line. It falls with each line, and faster with each that can be a name. */
  closenessToTop: 5,
  /** From 0 for body text to 1 for twice its height. */
  typeSize: 2.5,
  isKnownMerchant: 4,
  /** A web or email domain of the document has the same name. */
  matchesDomain: 3,
  /** Another line repeats the name, which also confirms its spelling. */
  isRepeated: 1.5,
  /** It is at or below the first price. */
  isBelowHeader: -2.5,
  isItem: -3,
};

type NameFeatures = Record<keyof typeof NAME_WEIGHTS, boolean | number>;

const NAME_DECAY = 0.8;
const LINE_DECAY = 0.95;
const ILLEGIBLE_CONFIDENCE = 0.6;
const MIN_KEY_LENGTH = 4;
const VERY_SHORT_KEY_PATTERN = /^\P{Lo}{1,3}$/u;
// Four words in lower case after a capital.
const SENTENCE_PATTERN = /\p{Lu}\p{Ll}*(?:,? \p{Ll}+){4}/u;
// 商店 and 本店 end the names of shops too.
const BRANCH_PATTERN = /[^商本][店점]$/u;
const MAX_LINE_COUNT = 150;

function sharesName(key: string, otherKey: string): boolean {
  return (
    key === otherKey ||
    (Math.min(key.length, otherKey.length) >= MIN_KEY_LENGTH && (key.includes(otherKey) || otherKey.includes(key)))
  );
}

function describeName(candidate: MerchantCandidate, isBrand: boolean, country: string | undefined): NameFeatures {
  const { name, line, segments, hasLegalForm } = candidate;
  const businessShare = getLetterShare(name, findBusinessWords(name, country));
  const availableBrands = findBrands(name, country).filter(
    ({ countries }) => country !== undefined || countries.length === 0,
  );
  const ocrConfidence = Math.min(...segments.map(({ confidence }) => confidence));
  return {
    isBrand,
    startsWithBrand: !isBrand && availableBrands[0]?.start === 0 && !isMetadata(candidate),
    hasLegalForm,
    isIntroduced: hasRole(line, 'merchantLabel'),
    namesBusiness: businessShare > 0,
    isGeneric: !isBrand && businessShare === 1 && !/\d/.test(name),
    addressStrength: isBrand ? 0 : getAddressStrength(candidate),
    isMetadata: isMetadata(candidate),
    isVeryShort: !isBrand && VERY_SHORT_KEY_PATTERN.test(getMerchantKey(name)),
    isSentence: SENTENCE_PATTERN.test(name),
    isBranchOnly: availableBrands.length === 0 && businessShare === 0 && BRANCH_PATTERN.test(name),
    illegibility: clamp((1 - ocrConfidence) / (1 - ILLEGIBLE_CONFIDENCE), 0, 1),
  };
}

/** Scores each line as the merchant's name. `knownKeys` are the merchant keys of the user's history. */
export function scoreMerchantLines(document: ParsedDocument, knownKeys: ReadonlySet<string>): MerchantMention[] {
  const lines = document.lines.slice(0, MAX_LINE_COUNT);
  const domainKeys = lines.flatMap(listOwnDomains).map(getMerchantKey);
  const lineKeys = lines.map(({ text }) => getMerchantKey(text));
  const itemLines = [...findPriceLines(document.amounts)].filter(({ index }) => index >= MIN_HEADER_LINE_COUNT);
  let precedingNameCount = 0;

  return listMerchantCandidates(lines, document.medianTextHeight).map((candidate) => {
    const { name, line, segments } = candidate;
    const key = getMerchantKey(name);
    const brandName = findBrandName(candidate, document.country?.code);
    const isBrand = brandName !== undefined;
    const nameFeatures = describeName(candidate, isBrand, document.country?.code);
    const documentFeatures = {
      closenessToTop: NAME_DECAY ** precedingNameCount * LINE_DECAY ** line.index,
      typeSize: clamp(getTextHeight(segments) / document.medianTextHeight - 1, 0, 1),
      isKnownMerchant: knownKeys.has(key),
      matchesDomain: domainKeys.some((domainKey) => sharesName(key, domainKey)),
      isRepeated:
        key.length >= MIN_KEY_LENGTH && lineKeys.some((other, index) => index !== line.index && other.includes(key)),
      isBelowHeader: line.index >= (itemLines[0]?.index ?? lines.length),
      isItem: itemLines.includes(line),
    };
    if (!nameFeatures.isMetadata && !nameFeatures.isVeryShort) {
      precedingNameCount += 1 - Number(nameFeatures.illegibility);
    }
    const score = scoreFeatures(nameFeatures, NAME_WEIGHTS) + scoreFeatures(documentFeatures, DOCUMENT_WEIGHTS);
    return { name: brandName ?? name, isBrand, segments, score };
  });
}
