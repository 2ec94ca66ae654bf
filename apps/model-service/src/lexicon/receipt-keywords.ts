import type { TextSpan } from '../readers/text-span';
import { listKeywordEntries } from './keyword-list';
import { createKeywordMatcher } from './keyword-matcher';
import { RECEIPT_LEXICONS } from './receipt';
import type { KeywordRole } from './receipt/receipt-lexicon';

export type ReceiptKeyword = TextSpan & { roles: KeywordRole[]; languages: string[]; isExact: boolean };

const findMatches = createKeywordMatcher(
  Object.entries(RECEIPT_LEXICONS).flatMap(([language, lexicon]) =>
    listKeywordEntries(lexicon).map(([keyword, role]) => [keyword, { role, language }] as const),
  ),
  { toleratesOcrErrors: true },
);

/** Finds the receipt keywords of every language. A keyword that languages share has the roles of all of them. */
export function findReceiptKeywords(text: string): ReceiptKeyword[] {
  return findMatches(text).map(({ labels, ...match }) => ({
    ...match,
    roles: [...new Set(labels.map(({ role }) => role))],
    languages: [...new Set(labels.map(({ language }) => language))],
  }));
}
