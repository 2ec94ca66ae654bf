import {
  getGovernor,
  hasRole,
  includesRole,
  isBareNumber,
  isContentWord,
  isPreposition,
  isSeparator,
  isTopic,
  type Scored,
  type Token,
} from '../tokens/token';

/** The tokens that describe one transaction. `price` is one of them. */
export type Entry = { tokens: Token[]; price: Token; merchant?: Scored<string> };

/** A longer clause with a bare number is prose unless a topic is beside that number. */
const MAX_TERSE_TOKEN_COUNT = 4;
const MAX_TOPIC_DISTANCE = 5;
// A year or a confirmation number.
const IDENTIFIER_PATTERN = /^(?:(?:19|20)\d[1-9]|\d{4,}[1-9])$/;

/** A spelling correction is too weak a reason to add a transaction. */
function isCertainTopic(token: Token | undefined): boolean {
  return isTopic(token) && !token?.isMisspelled;
}

function isSubject(tokens: readonly Token[], index: number): boolean {
  return (
    isCertainTopic(tokens[index]) &&
    !isPreposition(getGovernor(tokens, index)) &&
    !hasRole(tokens[index], 'tax', 'surcharge')
  );
}

/** Returns how many of the tokens between two prices belong to the first. */
function findBoundary(between: readonly Token[], isFirstDescribed: boolean): number {
  const separatorTests = [
    (token: Token) => hasRole(token, 'lineBreak'),
    (token: Token) => hasRole(token, 'punctuation'),
    isSeparator,
  ];
  // A tax or tip belongs to the price before it.
  const start = between.findLastIndex(({ usage }) => usage === 'tax' || usage === 'surcharge') + 1;
  const rest = between.slice(start);
  for (const isMatch of separatorTests) {
    const index = isFirstDescribed ? rest.findIndex(isMatch) : rest.findLastIndex(isMatch);
    if (index >= 0) {
      return start + index;
    }
  }
  const subjectIndex = rest.findIndex((_, index) => isSubject(rest, index));
  const boundary = subjectIndex >= 0 ? subjectIndex : rest.findLastIndex(isCertainTopic) + 1;
  return isFirstDescribed ? start + boundary : between.length;
}

function splitAtPrices(tokens: readonly Token[]): Entry[] {
  const prices = [...tokens.entries()].filter(([, token]) => token.usage === 'price');
  let start = 0;
  return prices.map(([priceIndex, price], entryIndex) => {
    const [nextPriceIndex] = prices[entryIndex + 1] ?? [];
    const isDescribed = tokens.slice(start, priceIndex).some(isContentWord);
    const end =
      nextPriceIndex && priceIndex + 1 + findBoundary(tokens.slice(priceIndex + 1, nextPriceIndex), isDescribed);
    const entry = { tokens: tokens.slice(start, end), price };
    start += entry.tokens.length;
    return entry;
  });
}

/** True when `entry` says what was bought, so that its number is a transaction of its own. */
function hasDescription({ tokens, price }: Entry, isFirst: boolean): boolean {
  const priceIndex = tokens.indexOf(price);
  const nearby = tokens.slice(Math.max(0, priceIndex - MAX_TOPIC_DISTANCE), priceIndex + MAX_TOPIC_DISTANCE + 1);
  const isTerse = tokens.filter((token) => !isSeparator(token)).length <= MAX_TERSE_TOKEN_COUNT;
  if (IDENTIFIER_PATTERN.test(price.text)) {
    return isTerse && nearby.some(isTopic);
  }
  // "and 14 today"
  if (isTerse && hasRole(tokens[0], 'conjunction') && tokens.some(({ date }) => date)) {
    return true;
  }
  if (isFirst || isSeparator(tokens[0]) || priceIndex === 0) {
    return nearby.some(isTopic) || ((isTerse || isPreposition(tokens[priceIndex + 1])) && nearby.some(isContentWord));
  }
  return (isTerse && isContentWord(tokens[0])) || nearby.some((_, index) => isSubject(nearby, index));
}

function isTotal({ tokens, price }: Entry): boolean {
  const priceIndex = tokens.indexOf(price);
  const nearby = tokens.slice(Math.max(0, priceIndex - 2), priceIndex + 2);
  return includesRole(nearby, 'total') && !tokens.some((_, index) => isSubject(tokens, index));
}

/** True for the second price of "my half of the 90 euro dinner was 45" and of "lunch 14, sorry 15". */
function replacesPrice(first: Entry, second: Entry): boolean {
  const isShare = includesRole(first.tokens, 'shareOf') && !second.tokens.some(isSeparator);
  const tokensBeforePrice = second.tokens.slice(0, second.tokens.indexOf(second.price));
  return (isShare || includesRole(tokensBeforePrice, 'correction')) && !second.tokens.some(isContentWord);
}

/** Returns the one price of two adjacent entries that describe the same transaction, or null if they do not. */
function selectSharedPrice(first: Entry, second: Entry, areDescribed: boolean): Token | null {
  if (isTotal(second) || replacesPrice(first, second)) {
    return second.price;
  }
  const [isFirstBare, isSecondBare] = [isBareNumber(first.price), isBareNumber(second.price)];
  if (!isFirstBare && !isSecondBare) {
    // "40 EUR (43 USD)" states one payment in two currencies.
    const [firstCurrency, secondCurrency] = [first, second].map(({ price }) => price.number?.currencies?.[0]);
    const isConversion = firstCurrency && secondCurrency && firstCurrency !== secondCurrency;
    const isListed = second.tokens.some((token) => isContentWord(token) || hasRole(token, 'conjunction', 'plus'));
    return isConversion && !isListed ? first.price : null;
  }
  if (areDescribed) {
    return null;
  }
  if (isFirstBare !== isSecondBare) {
    return isFirstBare ? second.price : first.price;
  }
  return first.price.number?.value.gt(second.price.number?.value ?? 0) && !hasRole(second.tokens[0], 'purpose')
    ? first.price
    : second.price;
}

/** True for a further figure of a bank notification, such as a converted amount or an alert threshold. */
function isAccountDetail(previous: Entry, entry: Entry): boolean {
  const namesPurchase =
    entry.tokens.some(isCertainTopic) || includesRole(entry.tokens.slice(entry.tokens.indexOf(entry.price)), 'venue');
  return includesRole(entry.tokens, 'accountDetail') && !namesPurchase && !isBareNumber(previous.price);
}

/** Splits classified tokens into one entry for each transaction. */
export function splitEntries(tokens: readonly Token[]): Entry[] {
  const entries: Entry[] = [];
  let isPreviousDescribed = false;
  for (const entry of splitAtPrices(tokens)) {
    const previous = entries.at(-1);
    const isDescribed = hasDescription(entry, !previous);
    // The total of several transactions would count them twice.
    const isRedundant = previous && ((entries.length > 1 && isTotal(entry)) || isAccountDetail(previous, entry));
    const sharedPrice = isRedundant
      ? previous.price
      : previous && selectSharedPrice(previous, entry, isPreviousDescribed && isDescribed);
    if (previous && sharedPrice) {
      previous.tokens.push(...entry.tokens);
      previous.price = sharedPrice;
      isPreviousDescribed ||= isDescribed;
    } else {
      entries.push(entry);
      isPreviousDescribed = isDescribed;
    }
  }
  return entries;
}
