import { takeWhile } from 'es-toolkit';

import { hasRole, isContentWord, isPreposition, isTopic, isWord, type Token } from '../tokens/token';

export const MAX_NAME_TOKEN_COUNT = 5;

export function isCapitalized(token: Token | undefined): boolean {
  return isWord(token) && /^\p{Lu}/u.test(token?.text ?? '');
}

/** A spelling correction has low confidence, so the word may still be a name. */
export function isUnknownWord(token: Token | undefined): boolean {
  return isContentWord(token) && /\p{L}/u.test(token?.text ?? '') && (!isTopic(token) || token?.isMisspelled === true);
}

function isCapitalizedNamePart(token: Token | undefined): boolean {
  const isFunctionWord =
    isPreposition(token) ||
    hasRole(token, 'article', 'expense', 'income', 'refund', 'reference', 'unpaidPrefix', 'tax', 'monthName');
  // "Old" and "Little" can be part of a name, while "I" and the "WAS" of an upper-case notification cannot.
  const isTitleCase = /^\p{Lu}\p{Ll}+$/u.test(token?.text ?? '');
  return isCapitalized(token) && !isFunctionWord && (isContentWord(token) || isTitleCase);
}

/** Returns the tokens of the name that starts at `index`, or none: "Bank of America", "blue bottle", "joe's pizza". */
export function readNameTokens(tokens: readonly Token[], index: number): Token[] {
  const nextTokens = tokens.slice(index, index + MAX_NAME_TOKEN_COUNT);
  const [first] = nextTokens;
  if (isCapitalizedNamePart(first)) {
    const startsWithStopWord = !isContentWord(first) && !isWord(tokens[index - 1]);
    const continuesName = index > 1 && isCapitalizedNamePart(tokens[index - 1]);
    const nameTokens = takeWhile(
      nextTokens,
      (token, offset) =>
        isCapitalizedNamePart(token) ||
        ((hasRole(token, 'nameConnector') || (isCapitalized(token) && hasRole(token, 'article'))) &&
          isCapitalizedNamePart(nextTokens[offset + 1])),
    );
    return startsWithStopWord || continuesName ? [] : nameTokens;
  }
  const unknownWords = takeWhile(nextTokens, isUnknownWord);
  const next = nextTokens[unknownWords.length];
  const endsWithBusiness = unknownWords.length > 0 && next?.hints[0]?.isStrong && !hasRole(next, 'meal');
  return endsWithBusiness ? [...unknownWords, next] : unknownWords;
}
