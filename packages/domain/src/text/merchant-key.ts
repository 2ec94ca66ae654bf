import { normalizeText } from './normalize-text';

// A marked number ("#12", "No. 4", "Store 7") or a bare one of at least three digits. "Forever 21" keeps its number.
const MARKED_NUMBER = String.raw`(?:#|\b(?:no|nr|store|branch|filiale)\.?) ?#?\d+`;
const BARE_NUMBER = String.raw` \d{3,}`;
const BRANCH_NUMBER_PATTERN = new RegExp(`(?:${MARKED_NUMBER}|${BARE_NUMBER})$`);
const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]/gu;

/** Returns the key that groups the spellings of one merchant: "Café Linden #12" and "CAFE LINDEN" share one. */
export function getMerchantKey(merchant: string): string {
  const name = normalizeText(merchant).trim();
  const key = name.replace(BRANCH_NUMBER_PATTERN, '').replace(SEPARATOR_PATTERN, '');
  // A name made only of a branch number or of symbols must not join the rows that have no merchant.
  return key === '' ? name : key;
}
