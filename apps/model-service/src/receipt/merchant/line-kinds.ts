import { findBusinessWords } from '../../category/category-words';
import { findPlaces } from '../../country/country-words';
import { findDates } from '../../readers/dates';
import { findDomains } from '../../readers/domains';
import { getLetterShare, hasOverlap } from '../../readers/text-span';
import { hasRole } from '../document-line';
import type { MerchantCandidate } from './merchant-candidates';

const MIN_DOMINANT_SHARE = 0.65;
const WEAK_ADDRESS_STRENGTH = 0.3;
const POSTAL_NUMBER_PATTERN = /^\d{2,}[ ,-]|\d{4}/; // 12 Mill Road, D-10115 Berlin
const HOUSE_NUMBER_PATTERN = /\p{L}[ ,.]{0,2}\d{1,3}[a-z]?$/iu; // Am Markt 4a
const REFERENCE_NUMBER_PATTERN = /[\d-]{11,}/g; // A tax or phone number
const PRICE_OR_TIME_PATTERN = /\d[.,:]\d{2}/;

/** Returns how much a line looks like an address, from 0 to 1. */
export function getAddressStrength({ name, line, hasLegalForm }: MerchantCandidate): number {
  if (hasLegalForm) {
    return 0;
  }
  const placeShare = getLetterShare(name, findPlaces(name));
  const hasAddressWord = hasRole(line, 'address');
  if (
    (POSTAL_NUMBER_PATTERN.test(name) && findBusinessWords(name).length === 0) ||
    placeShare > MIN_DOMINANT_SHARE ||
    (/\d/.test(line.text.replace(REFERENCE_NUMBER_PATTERN, '')) && (hasAddressWord || placeShare > 0))
  ) {
    return 1;
  }
  // A name can also end in a number or contain "Road".
  return HOUSE_NUMBER_PATTERN.test(name) || hasAddressWord ? WEAK_ADDRESS_STRENGTH : 0;
}

/** Returns whether a line is a phone number, a date, a price, a heading or another labelled value. */
export function isMetadata({ name, line, span }: MerchantCandidate): boolean {
  const keywords = line.keywords.filter(
    (keyword) => hasOverlap(keyword, span) && !hasRole(keyword, 'legalForm', 'address'),
  );
  const hasLabelledValue =
    (hasRole({ keywords }, 'metadata', 'taxId', 'date', 'heading') && /\d/.test(line.text)) || /\p{L} ?:/u.test(name);
  return (
    hasLabelledValue ||
    getLetterShare(line.text, keywords) > MIN_DOMINANT_SHARE ||
    PRICE_OR_TIME_PATTERN.test(name) ||
    findDates(name).length > 0 ||
    findDomains(name).length > 0
  );
}
