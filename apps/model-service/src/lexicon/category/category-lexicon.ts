import type { CategoryKey } from '@expense-tracker/domain';

import type { KeywordList } from '../keyword-list';

export type CategoryKeywords = Partial<Record<CategoryKey, KeywordList>>;

export type CategoryLexicon = {
  /** Kinds of business, and other words that nearly determine the category: "pharmacy", "rent", "waiter". */
  merchants: CategoryKeywords;
  /** Goods and other words of a document, which are weaker evidence: "milk", "table". */
  items: CategoryKeywords;
};
