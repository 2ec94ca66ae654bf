import { MAX_MERCHANT_LENGTH } from '@expense-tracker/domain';

import { findBrands } from '../../category/brands';
import { findPlaces } from '../../country/country-words';
import { END_OF_LEAP_YEAR, findDates } from '../../readers/dates';
import { countLetters, maskSpans } from '../../readers/text-span';
import { formatMerchantName } from '../../receipt/merchant-name';
import { findPrefixes } from '../vocabulary';

const MAX_DESCRIPTION_LENGTH = 160;
const FIELD_BREAK = '  ';

// A line that names the other party: "TO: Corner Shop".
const PARTY_LINE_PATTERN = /^(?:to|from|de|pour|an|von|naam|para|payee|merchant) ?: *(.+)$/imu;
// A payment processor before the merchant: "SQ *BLUE BOTTLE".
const PROCESSOR_PATTERN = /\b(?:sq|tst|sp|pp|paypal|sumup|zettle|ztl|iz|izettle|mp|pag|dlo|py|fs|2co)[ _]?\* ?/gi;

const FOREIGN_AMOUNT = String.raw`(?:\b[A-Z]{3} ?|\p{Sc})?\d[\d,.]*[.,]\d{2}\b(?: ?[A-Z]{3}\b)?`; // 12.50 EUR
const REFERENCE = String.raw`(?<![\p{L}\d])[A-Za-z]{0,6}(?:\d[A-Za-z-]{0,3}){3}[A-Za-z\d]*`; // X1234, P4583998QR
const MASKED_NUMBER = String.raw`[Xx*•]{4,}\d*|# ?\d+`; // XXXX1234, #12
const TIME = String.raw`\b\d{1,2}:\d{2}(?::\d{2})?`; // 08:10
const ADDRESS = String.raw`[\w.]+@[\w.]+`; // shop@bank
const REFERENCE_LABEL = String.raw`\b(?:with reference|[Rr]ef|REF|(?:PPD|WEB|CCD) ID|DES(?=:)|[Cc]ard(?= \d)|CARD(?= \d))\b.*`;
const SEPARATOR = String.raw` [-–/] |[*|;~]|\/\/|:(?= )`;
const NOISE_PATTERN = new RegExp(
  [REFERENCE_LABEL, ADDRESS, FOREIGN_AMOUNT, TIME, MASKED_NUMBER, REFERENCE, SEPARATOR].join('|'),
  'gu',
);

const EDGE_PUNCTUATION_PATTERN = /^[\s\p{Pd}.,:/)>]+|[\s\p{Pd},:/(]+$/gu;
const WEB_ADDRESS_PATTERN = /^www\.|\.(?:com|net|org|co|io)\b.*/gi;
// A state or a country after a city: "CA", "GBR".
const REGION_CODE_PATTERN = /^[\s,]*(?:[A-Z]{2,3}\s*){0,2}$/;

function removePrefixes(text: string): string {
  let start = 0;
  for (const prefix of findPrefixes(text)) {
    if (countLetters(text.slice(start, prefix.start)) > 0) {
      break;
    }
    start = prefix.end;
  }
  return text.slice(start);
}

/** Card networks append the city in upper case. In mixed case, a place is part of the name: "Café de Paris". */
function removeLocation(text: string): string {
  const places = /\p{Ll}/u.test(text) ? [] : findPlaces(text);
  const place = places.find(({ start, end }) => text[start - 1] === ' ' && REGION_CODE_PATTERN.test(text.slice(end)));
  if (!place) {
    return text;
  }
  const name = text.slice(0, place.start).trim();
  const brandEnd = findBrands(text).find(({ start }) => start === 0)?.end ?? 0;
  // "HOTEL ROMA", "BANK OF IRELAND" and "AIR FRANCE" need their place.
  const isComplete =
    brandEnd === name.length || (brandEnd < name.length && name.includes(' ') && !/ (?:OF|FOR|DE)$/.test(name));
  return isComplete ? name : text;
}

function splitFields(description: string): string[] {
  const dates = findDates(description, { latestYearlessDate: END_OF_LEAP_YEAR });
  return maskSpans(description, dates)
    .replace(PROCESSOR_PATTERN, FIELD_BREAK)
    .replace(NOISE_PATTERN, FIELD_BREAK)
    .split(/\s{2,}|\n/);
}

function trimPunctuation(text: string): string {
  return text.replace(EDGE_PUNCTUATION_PATTERN, '');
}

/** Reduces a bank's description to the other party: "POS 03/14 SQ *BLUE BOTTLE #12 OAKLAND CA" gives "Blue Bottle". */
export function cleanDescription(fullDescription: string): string | null {
  const description = fullDescription.slice(0, MAX_DESCRIPTION_LENGTH).normalize('NFKC');
  const fields = splitFields(PARTY_LINE_PATTERN.exec(description)?.[1] ?? description);
  // A description of nothing but the kind of payment is kept: "Direct debit".
  const field = [...fields.map(removePrefixes), ...fields, description].find(
    (candidate) => countLetters(candidate) > 1,
  );
  if (field === undefined) {
    return null;
  }
  const name = trimPunctuation(
    removeLocation(trimPunctuation(field.slice(0, MAX_MERCHANT_LENGTH)).replace(WEB_ADDRESS_PATTERN, '')),
  );
  const brand = findBrands(name).find(({ start, end }) => start === 0 && end === name.length);
  return brand && name === name.toUpperCase() ? brand.name : formatMerchantName(name) || null;
}
