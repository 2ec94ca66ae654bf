import { hasRole, isBareNumber, type Token } from '../tokens/token';
import { markCharges } from './mark-charges';
import { markCounts } from './mark-counts';

const MAX_MARKER_DISTANCE = 3;
const YEAR_PATTERN = /^(?:19|20)\d{2}$/;
// "#552", "*8821", "XX1234"
const REFERENCE_PREFIX_PATTERN = /(?:[#*•…]|xx|\.\.)$/i;

/** True for the number in "Available balance is EUR 1,904.11" and in "10 off". */
function isUnpaid(tokens: readonly Token[], index: number): boolean {
  const precedingTokens = tokens.slice(Math.max(0, index - MAX_MARKER_DISTANCE), index);
  const marker = precedingTokens.findLast((token) => !hasRole(token, 'stopWord', 'nameConnector'));
  return hasRole(marker, 'unpaidPrefix') || hasRole(tokens[index + 1], 'unpaidSuffix');
}

function getInitialUsage(text: string, tokens: readonly Token[], token: Token, index: number): Token['usage'] {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (!token.number || token.number.value.eq(0)) {
    return undefined;
  }
  if (token.number.currencies) {
    return 'price';
  }
  // In "20/month", the unit follows a price.
  if (hasRole(next, 'unit', 'day', 'week', 'month') && text.charAt(token.end) !== '/') {
    return 'count';
  }
  const isReference =
    hasRole(previous, 'reference') ||
    token.text.startsWith('0') ||
    REFERENCE_PREFIX_PATTERN.test(text.slice(Math.max(0, token.start - 2), token.start));
  const isYear = YEAR_PATTERN.test(token.text) && hasRole(previous, 'location');
  // "PS5", "A4", "Q3"
  const isModel = previous?.end === token.start && /^[a-wyz]{1,2}$/i.test(previous.text);
  return isBareNumber(token) && (isReference || isYear || isModel) ? undefined : 'price';
}

/** Sets the `usage` of each number. */
export function classifyNumbers(text: string, tokens: readonly Token[]): Token[] {
  const marked = tokens.map((token, index) => ({ ...token, usage: getInitialUsage(text, tokens, token, index) }));
  const paid = marked.map((token, index) => (isUnpaid(marked, index) ? { ...token, usage: undefined } : token));
  // A balance that is the only amount is what the user wants to record: "card balance 300".
  const hasPayment = paid.some(({ usage }) => usage === 'price');
  return markCounts(markCharges(hasPayment ? paid : marked));
}
