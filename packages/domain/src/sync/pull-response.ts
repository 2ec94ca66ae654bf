import type { Profile } from '../account/profile';
import type { Budget } from '../budgets/budget';
import type { Category } from '../catalog/category';
import type { Tag } from '../catalog/tag';
import type { CalendarDate } from '../dates/calendar-date';
import type { RecurringRule } from '../recurring/recurring-rule';
import type { Transaction } from '../transactions/transaction';

export type Tombstone = { type: 'transaction' | 'category' | 'tag' | 'budget' | 'rule'; id: string };

export type PullResponse = {
  profile: Profile;
  transactions: Transaction[];
  categories: Category[];
  tags: Tag[];
  budgets: Budget[];
  recurringRules: RecurringRule[];
  tombstones: Tombstone[];
  /** The date of the server's newest rate snapshot. */
  latestRateDate: CalendarDate;
  /**
   * Set on the first page of a full download, which fills a new replica: the request had no cursor, or one from before
   * a home currency change or a database restore.
   */
  resetReason: 'firstSync' | 'homeCurrencyChanged' | 'databaseRestored' | null;
  /** True when the request's cursor includes changes that the restored database lacks. */
  isDeviceAhead: boolean;
  cursor: string;
  hasMore: boolean;
};
