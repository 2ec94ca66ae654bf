/** Keywords separated by commas, in the syntax of `createKeywordMatcher`: "total, amount due, pizz*". */
export type KeywordList = string;

export function splitKeywords(list: KeywordList): string[] {
  return list
    .split(',')
    .map((keyword) => keyword.trim())
    .filter((keyword) => keyword !== '');
}

/** Converts `{ total: 'sum, due' }` to the entries `['sum', 'total']` and `['due', 'total']`. */
export function listKeywordEntries<Label extends string>(
  lists: Partial<Record<Label, KeywordList>>,
): [string, Label][] {
  const entries = Object.entries(lists) as [Label, KeywordList][];
  return entries.flatMap(([label, list]) => splitKeywords(list).map((keyword): [string, Label] => [keyword, label]));
}
