import { normalizeText } from '../text/normalize-text';

const SEPARATOR = '[^a-z0-9]';

function listSingularForms(keyword: string): string[] {
  return [keyword.replace(/(.{2}[^s])s$/, '$1'), keyword.replace(/(ch|sh|s|x)es$/, '$1'), keyword.replace(/ies$/, 'y')];
}

/**
 * Returns a regular expression that finds any of `keywords` in a `searchKey` as a whole word, singular or plural: "car"
 * matches "cars" but not "card". JavaScript and PostgreSQL interpret it alike.
 */
export function buildKeywordPattern(keywords: readonly string[]): string {
  const forms = keywords.map(normalizeText).flatMap((keyword) => [keyword, ...listSingularForms(keyword)]);
  const alternatives = [...new Set(forms)].map((form) => form.replace(/[^\p{L}\p{M}\p{N}]+/gu, `${SEPARATOR}*`));
  return `(?:^|${SEPARATOR})(?:${alternatives.join('|')})(?:s|(?<=ch|sh|s|x)es)?(?:$|${SEPARATOR})`;
}
