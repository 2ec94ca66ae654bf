import { type ExtractionContext, normalizeText } from '@expense-tracker/domain';

/** Each further name makes the others less likely, so only the most recently used are included. */
const MAX_MERCHANT_COUNT = 150;

/** Returns the phrases that bias a recognizer toward the user's merchants and categories. */
export function listUserPhrases(context: ExtractionContext, hasWord: (word: string) => boolean): string[] {
  const convertToSpokenName = ({ name }: { name: string }): string[] => {
    const words =
      normalizeText(name)
        .replaceAll('&', ' and ')
        .match(/[\p{L}\d']+/gu) ?? [];
    return words.length > 0 && words.every(hasWord) ? [words.join(' ')] : [];
  };
  const merchants = context.merchants.slice(0, MAX_MERCHANT_COUNT).flatMap(convertToSpokenName);
  const categories = context.categories.filter(({ key }) => key === null).flatMap(convertToSpokenName);
  return [
    ...merchants.flatMap((name) => [name, `at ${name}`, `from ${name}`]),
    ...categories.flatMap((name) => [name, `for ${name}`, `on ${name}`]),
  ];
}
