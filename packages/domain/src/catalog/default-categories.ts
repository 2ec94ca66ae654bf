import { CATEGORY_COLORS } from './category-appearance';

/** The categories of a new profile, in display order. */
export const DEFAULT_CATEGORIES = [
  { key: 'groceries', name: 'Groceries', kind: 'expense', color: CATEGORY_COLORS.green, icon: 'shopping-basket' },
  { key: 'dining', name: 'Dining', kind: 'expense', color: CATEGORY_COLORS.orange, icon: 'utensils' },
  { key: 'transport', name: 'Transport', kind: 'expense', color: CATEGORY_COLORS.blue, icon: 'tram-front' },
  { key: 'travel', name: 'Travel', kind: 'expense', color: CATEGORY_COLORS.cyan, icon: 'plane' },
  { key: 'shopping', name: 'Shopping', kind: 'expense', color: CATEGORY_COLORS.pink, icon: 'shopping-bag' },
  { key: 'health', name: 'Health', kind: 'expense', color: CATEGORY_COLORS.coral, icon: 'heart-pulse' },
  { key: 'housing', name: 'Housing', kind: 'expense', color: CATEGORY_COLORS.violet, icon: 'house' },
  { key: 'utilities', name: 'Utilities', kind: 'expense', color: CATEGORY_COLORS.olive, icon: 'zap' },
  { key: 'entertainment', name: 'Entertainment', kind: 'expense', color: CATEGORY_COLORS.purple, icon: 'clapperboard' },
  { key: 'software', name: 'Software', kind: 'expense', color: CATEGORY_COLORS.gold, icon: 'laptop' },
  { key: 'office', name: 'Office', kind: 'expense', color: CATEGORY_COLORS.brown, icon: 'printer' },
  { key: 'education', name: 'Education', kind: 'expense', color: CATEGORY_COLORS.indigo, icon: 'graduation-cap' },
  { key: 'insurance', name: 'Insurance', kind: 'expense', color: CATEGORY_COLORS.steel, icon: 'shield' },
  { key: 'fees', name: 'Fees', kind: 'expense', color: CATEGORY_COLORS.teal, icon: 'receipt' },
  { key: 'taxes', name: 'Taxes', kind: 'expense', color: CATEGORY_COLORS.brown, icon: 'landmark' },
  { key: 'other', name: 'Other', kind: 'expense', color: CATEGORY_COLORS.grey, icon: 'shapes' },
  { key: 'salary', name: 'Salary', kind: 'income', color: CATEGORY_COLORS.green, icon: 'wallet' },
  { key: 'freelance', name: 'Freelance', kind: 'income', color: CATEGORY_COLORS.teal, icon: 'briefcase' },
  { key: 'dividends', name: 'Dividends', kind: 'income', color: CATEGORY_COLORS.blue, icon: 'trending-up' },
  { key: 'interest', name: 'Interest', kind: 'income', color: CATEGORY_COLORS.gold, icon: 'percent' },
  { key: 'otherIncome', name: 'Other income', kind: 'income', color: CATEGORY_COLORS.grey, icon: 'coins' },
] as const;

export type CategoryKey = (typeof DEFAULT_CATEGORIES)[number]['key'];
