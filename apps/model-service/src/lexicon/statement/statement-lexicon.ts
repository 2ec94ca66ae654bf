import type { TransferKind } from '@expense-tracker/domain';

import type { KeywordList } from '../keyword-list';

/** What a word says in a column title. `debit`, `credit` and `payment` also apply to type cells and headings. */
export type TitleLabel =
  | 'date'
  | 'transactionDate'
  | 'valueDate'
  | 'merchant'
  | 'payer'
  | 'description'
  | 'note'
  | 'amount'
  | 'debit'
  | 'credit'
  /** Money out on a bank account, and money in on a card account. */
  | 'payment'
  | 'balance'
  | 'fee'
  | 'net'
  | 'tax'
  | 'currency'
  | 'type'
  | 'status'
  | 'category'
  | 'tags'
  | 'refund'
  | 'transfer'
  | 'account'
  /** A number that is not money: a reference, a rate or a quantity. */
  | 'identifier'
  /** Qualifies a column that repeats another in a second form: "Original amount". */
  | 'secondary'
  /** Says that an amount includes or excludes something: "Amount after fees". */
  | 'inclusion'
  /** Occurs only in the header of a summary: "Due date". */
  | 'summary';

/** What a phrase says in a description or in the text around a table. */
export type PhraseLabel =
  | TransferKind
  | 'statement'
  | 'cardStatement'
  | 'invoice'
  | 'opening'
  | 'closing'
  | 'total'
  /** Heads a list of dated amounts that are not transactions: "Daily balance". */
  | 'ignoredSection'
  | 'income'
  | 'purchase'
  | 'refund'
  | 'fee'
  /** A repayment as the card's own statement words it, which is always money in. */
  | 'repaymentReceived'
  | 'pending'
  | 'declined'
  | 'uncategorized';

export type StatementLexicon = {
  titles: Partial<Record<TitleLabel, KeywordList>>;
  phrases: Partial<Record<PhraseLabel, KeywordList>>;
  /** Words that a bank puts before the merchant's name: "card payment to". */
  prefixes: KeywordList;
};
