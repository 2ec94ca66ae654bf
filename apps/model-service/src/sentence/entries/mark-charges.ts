import { hasRole, includesRole, type Token } from '../tokens/token';

const CHARGE_ROLES = ['tax', 'surcharge'] as const;
const MAX_SKIPPED_WORD_COUNT = 3;

/** Returns the index of the token beside `index` in the direction `step`, skipping words such as "of that was". */
export function getNeighborIndex(tokens: readonly Token[], index: number, step: 1 | -1): number {
  let distance = 1;
  while (
    distance <= MAX_SKIPPED_WORD_COUNT &&
    hasRole(tokens[index + distance * step], 'stopWord', 'article', 'nameConnector', 'location', 'platform')
  ) {
    distance += 1;
  }
  return index + distance * step;
}

/** Marks the prices that are the tax or the tip of another price: "59.50 including 9.50 VAT", "60, tip 10". */
export function markCharges(tokens: readonly Token[]): Token[] {
  const marked = tokens.map((token) => ({ ...token }));
  const firstPriceIndex = tokens.findIndex(({ usage }) => usage === 'price');
  const hasTotal = includesRole(tokens, 'total');
  const hasSeveralPrices = tokens.findLastIndex(({ usage }) => usage === 'price') > firstPriceIndex;
  for (const [index, token] of tokens.entries()) {
    const usage = CHARGE_ROLES.find((role) => hasRole(token, role));
    if (!usage || !hasSeveralPrices) {
      continue;
    }
    const [previousIndex, nextIndex] = [getNeighborIndex(tokens, index, -1), getNeighborIndex(tokens, index, 1)];
    const priceIndexes = [previousIndex, nextIndex].filter((neighborIndex) => marked[neighborIndex]?.usage === 'price');
    // The first price is what the charge belongs to, unless a total follows: "VAT 9.50, total 59.50".
    const chargeIndex =
      priceIndexes.find((priceIndex) => priceIndex > firstPriceIndex) ?? (hasTotal ? priceIndexes[0] : -1);
    const charge = marked[chargeIndex ?? -1];
    if (charge) {
      charge.usage = usage;
    }
  }
  return marked;
}
