import type { CategoryKey } from '@expense-tracker/domain';

import type { KeywordList } from '../keyword-list';

/** Phrases that mean a whole category. A narrower word, such as "coffee" or "rent", does not belong here. */
export const CATEGORY_SYNONYMS: Partial<Record<CategoryKey, KeywordList>> = {
  groceries: `food, food and drink, food and drinks, groceries, grocery, grocery shopping, grocery store, grocery stores,
    supermarket, supermarkets, food shopping, grocery run, grocery runs, grocery trip, grocery trips, grocery shop,
    grocery bills`,
  dining: `food, food and drink, food and drinks, dining, dining out, dine out, dined out, eating out, eat out, ate out,
    eaten out, out to eat, restaurant, restaurants, food out, meals out, meal out, restaurant meals, restaurant bills`,
  transport: 'transport, transportation, getting around',
  travel: 'travel, travels, traveling, travelling',
  shopping: 'shopping',
  health: 'health, healthcare, health care, medical, medical bills',
  housing: 'housing',
  utilities: 'utilities, utility, utility bills',
  entertainment: 'entertainment, fun, leisure',
  software: 'software',
  office: 'office, office supplies',
  education: 'education, schooling',
  insurance: 'insurance, insurance premiums',
  fees: 'fees',
  other: 'miscellaneous, misc, uncategorized, uncategorised',
  salary: `salary, salaries, wage, wages, paycheck, paychecks, paycheque, paycheques, my job, at work, from work, work income,
    work salary, net salary, employer`,
  freelance: 'freelance, freelancing, freelance work',
  dividends: 'dividends, dividend',
  interest: 'interest',
};
