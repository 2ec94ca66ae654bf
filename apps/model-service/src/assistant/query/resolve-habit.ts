import type { Metric, TimeUnit } from '@expense-tracker/domain';

import { hasRole, includesRole, joinTerms, type Term } from '../terms/term';
import { UnclearQuestionError } from '../unclear-question-error';
import { hasReference, isFragment, isQuestionWithoutScope } from './detect-follow-up';
import { isComparison } from './read-comparison';
import { namesShortPeriod } from './read-grouping';
import type { QueryShape } from './read-shape';

const HABIT_METRICS: Metric[] = ['total', 'count', 'net'];
const WEEKEND_DAY_COUNT = 2;

const PRESENT_HABIT_PATTERN = /^(?:how|what)\b.* (?:do (?:i|we)|am i|are we|(?:do|does) .*(?:cost|charge|pay))\b/;
const CUMULATIVE_PATTERN =
  /\b(?:did|have|has|had|ive|weve|spent|paid(?<!get paid)|earned|total|sum|altogether|overall|all|so far|to date|add up|come to)\b/;
const PRICE_VERB_PATTERN = /\b(?:pay|paying|costs?|charges?)\b/;
const PRICE_QUESTION_PATTERN = /^(?:how much (?:is|are|was(?! i ))|(?:whats|what is|what was) (?:my|our)) /;

function namesMerchantOrProduct(terms: readonly Term[]): boolean {
  return terms.some(({ topic }) => topic?.field === 'merchantKeys' || topic?.field === 'keywords');
}

/** A weekend or a Friday occurs once a week, while "on weekdays" means each of those days. */
function findWeekdayUnit(terms: readonly Term[]): TimeUnit | undefined {
  const dayCount = terms.flatMap(({ weekdays }) => weekdays ?? []).length;
  if (dayCount === 0) {
    return undefined;
  }
  return dayCount > WEEKEND_DAY_COUNT ? 'day' : 'week';
}

/** Selects the unit of an average that names none. Returns undefined for an average per transaction. */
function inferAverageUnit(terms: readonly Term[]): TimeUnit | undefined {
  if (includesRole(terms, 'item') || terms.some((term) => hasRole(term, 'items') && term.text !== 'expenses')) {
    return undefined;
  }
  const weekdayUnit = findWeekdayUnit(terms);
  if (weekdayUnit) {
    return weekdayUnit;
  }
  const isMoneyFlow = includesRole(terms, 'expense', 'income', 'possibleIncome');
  if (!isMoneyFlow || namesMerchantOrProduct(terms) || includesRole(terms, 'venue')) {
    return undefined;
  }
  if (namesShortPeriod(terms)) {
    throw new UnclearQuestionError('Do you mean the average per day or per transaction?', [
      'per day',
      'per transaction',
    ]);
  }
  return 'month';
}

/** "How much is rent?" asks for the latest payment, and "what do I spend on food?" for a monthly average. */
function resolveUndatedQuestion(terms: readonly Term[], shape: QueryShape): QueryShape {
  const text = joinTerms(terms);
  const isHabit = PRESENT_HABIT_PATTERN.test(text);
  const isPrice = PRICE_QUESTION_PATTERN.test(text) && shape.metric === 'total' && !/\b(?:spend|expen)/.test(text);
  if (!(isHabit || isPrice) || CUMULATIVE_PATTERN.test(text) || terms.some(({ period }) => period)) {
    return shape;
  }
  // A tag can name a single event, such as a trip, whose cost is its total.
  if (terms.some(({ topic }) => topic?.field === 'tagIds')) {
    return shape;
  }
  const asksForOnePayment = shape.metric === 'total' && (isPrice || PRICE_VERB_PATTERN.test(text));
  const namesOnePayment = namesMerchantOrProduct(terms) || terms.some((term) => term.topic && hasRole(term, 'item'));
  if (asksForOnePayment && namesOnePayment) {
    return { metric: 'latest', limit: 1 };
  }
  return text.includes(' was ') ? shape : { ...shape, averageUnit: findWeekdayUnit(terms) ?? 'month' };
}

/** Replaces the all-time total or the average per transaction where a question asks what is usual. */
export function resolveHabit(terms: readonly Term[], shape: QueryShape): QueryShape {
  const isFollowUp = hasReference(terms) || isQuestionWithoutScope(terms) || isFragment(terms);
  if (shape.groupBy || shape.averageUnit || isFollowUp || isComparison(terms)) {
    return shape;
  }
  if (shape.metric === 'average') {
    const averageUnit = inferAverageUnit(terms);
    return averageUnit ? { ...shape, metric: 'total', averageUnit } : shape;
  }
  return HABIT_METRICS.includes(shape.metric) ? resolveUndatedQuestion(terms, shape) : shape;
}
