import type { DecimalSeparator } from '@expense-tracker/domain';

import type { DateOrder } from '../../readers/date-formats';
import type { CategoryKeywords, CategoryLexicon } from '../category/category-lexicon';
import { type KeywordList, splitKeywords } from '../keyword-list';

export const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;

/** The function of a word in a message. The comments give English examples. */
export type Role =
  // Grammar
  | 'stopWord' // just, was
  | 'adverb' // finally: can stand between a subject and its verb
  | 'article' // the, my
  | 'conjunction' // and, then
  | 'venue' // at: the next words name a merchant, even in lower case
  | 'venueSuffix' // Japanese で: the previous word names a merchant
  | 'source' // from
  | 'destination' // to
  | 'location' // in
  | 'companion' // with
  | 'purpose' // for
  | 'platform' // on: the next words name a merchant if they are capitalized
  | 'nameConnector' // of, in "Bank of America"
  // Direction
  | 'expense' // paid
  | 'transfer' // sent: an expense verb that means income after a name, in "grandma sent"
  | 'income' // earned
  | 'incomeBeforeAmount' // got, in "got 50"
  | 'refund' // money back
  | 'refundBesideAmount' // back, in "got 50 back"
  | 'bill' // bill: an expense even when it is received
  | 'customer' // client
  | 'notification' // debited: the message is from a bank
  | 'declined' // declined
  // Numbers
  | 'hundredths' // cents
  | 'tenths' // Chinese 毛
  | 'pence' // p
  | 'fractionConnector' // and, in "5 dollars and 20 cents"
  | 'unit' // litres: the previous number is no amount
  | 'reference' // ending in: the next number is no amount
  | 'label' // room: the next number is an amount only if its clause has no other
  | 'meal' // dinner, in "dinner for 4"
  | 'unpaidPrefix' // balance: the next amount was not paid
  | 'unpaidSuffix' // off: the previous amount was not paid
  | 'accountDetail' // threshold: a further amount in this clause is no transaction
  | 'tax' // VAT
  | 'surcharge' // tip
  | 'plus' // plus
  | 'including' // including
  | 'total' // in total
  | 'shareOf' // my half of
  | 'correction' // I mean
  | 'splitBill' // split; the user's own part of the amount is unknown
  | 'each' // each
  | 'times' // x
  // Dates
  | (typeof WEEKDAYS)[number]
  | 'monthName' // from CLDR, not from the lexicons
  | 'today'
  | 'yesterday'
  | 'dayBeforeYesterday'
  | 'tomorrow'
  | 'day'
  | 'week'
  | 'month'
  | 'ago'
  | 'previous' // last, in "last Friday"
  | 'previousWeek'
  | 'previousMonth'
  | 'dayPrefix' // on the, in "on the 14th"
  | 'daySuffix'; // th

export type NumberLexicon = {
  /** Words that add their value: "twenty", "five". */
  values: Record<string, number>;
  /** Words that multiply the number before them, or stand alone: "hundred". */
  scales: Record<string, number>;
  /** Scales that need a number before them: "k", "grand". */
  suffixes: Record<string, number>;
  /** Words inside a number that have no value: "and". */
  connectors: KeywordList;
  /** Words that mean 1 only at the start of a number: "a". */
  articles?: KeywordList;
  decimalPoints: KeywordList;
  /** True when a number is written as one word: "zweihundertzehn". */
  hasCompounds?: boolean;
  /** True when a final digit takes the next lower scale: 两百五 is 250. */
  omitsLastScale?: boolean;
  /** Returns the value of two consecutive values that do not follow the largest-first order, else null. */
  combineIrregular?: (first: number, second: number, hasConnector: boolean) => number | null;
};

export type SentenceLexicon = {
  decimalSeparator: DecimalSeparator;
  /** Omitted when the order depends on the user's country. */
  dateOrder?: DateOrder;
  /** True when a capital letter does not indicate a name. */
  capitalizesNouns?: boolean;
  numbers: NumberLexicon;
  roles: Partial<Record<Role, KeywordList>>;
  /** Phrases in which a currency name has another meaning: "pounds of". */
  currencyHomonyms?: KeywordList;
  /** Everyday words. They extend the category lexicon of documents, and override it for the same keyword. */
  categories: CategoryLexicon;
  /** Nicknames and local spellings that the brand index lacks. */
  brands?: CategoryKeywords;
};

/** Numbers the entries of `list` from `start` in increments of `step`. A slash separates synonyms: "un/une, deux". */
export function enumerateWords(list: KeywordList, start: number, step = 1): Record<string, number> {
  return Object.fromEntries(
    splitKeywords(list).flatMap((synonyms, index) => synonyms.split('/').map((word) => [word, start + index * step])),
  );
}

/** Combines "five and twenty", as German and Dutch write 25. */
export function combineUnitsBeforeTens(first: number, second: number, hasConnector: boolean): number | null {
  return hasConnector && first < 10 && second >= 20 && second < 100 ? first + second : null;
}
