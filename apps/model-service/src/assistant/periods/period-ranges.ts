import { addDays, type CalendarDate, getMonth, getPeriod, type Period, toDateTime } from '@expense-tracker/domain';

import { hasRole, includesRole, mergeTerms, type Term, type TermMerge } from '../terms/term';
import { getUnitPeriod, isClosedPeriod, movePeriod, moveToYear, type NamedPeriod, toPeriod } from './named-period';

type ClosedPeriod = NamedPeriod & Period;

/** Selects the years that the question leaves out, so that `first` directly precedes `last`. */
function orderPeriods(first: ClosedPeriod, last: ClosedPeriod, today: CalendarDate): [Period, Period] {
  const sameYearLast = moveToYear(last, first.from);
  const nextLast = sameYearLast.from >= first.from ? sameYearLast : movePeriod(sameYearLast, { years: 1 });
  if (last.isYearInferred && (!first.isYearInferred || getMonth(nextLast.from) <= getMonth(today))) {
    return [first, nextLast];
  }
  if (!first.isYearInferred) {
    return [first, last];
  }
  const sameYearFirst = moveToYear(first, last.from);
  return [sameYearFirst.from <= last.from ? sameYearFirst : movePeriod(sameYearFirst, { years: -1 }), last];
}

/** "From March to May", "between March and May", and "March and April" when one follows the other. */
function findClosedRange(terms: Term[], today: CalendarDate): TermMerge | null {
  const prefixLength = hasRole(terms[0], 'between', 'since') ? 1 : 0;
  const [first, link, last] = terms.slice(prefixLength);
  if (!isClosedPeriod(first?.period) || !isClosedPeriod(last?.period)) {
    return null;
  }
  const [start, end] = orderPeriods(first.period, last.period, today).toSorted((left, right) =>
    left.from.localeCompare(right.from),
  ) as [Period, Period];
  const isListed = link?.text === 'and' || link?.text === ',' || link?.text === ', and';
  const isContinuous = terms[0]?.text === 'between' || addDays(start.to, 1) === end.from;
  if (!hasRole(link, 'to', 'until') && !(isListed && isContinuous)) {
    return null;
  }
  const isYearInferred = first.period.isYearInferred && last.period.isYearInferred;
  return { length: prefixLength + 3, fields: { period: { from: start.from, to: end.to, isYearInferred } } };
}

/** "Since March", "before 2026", "from March onwards". */
function findOpenRange([first, second, third]: Term[], today: CalendarDate): TermMerge | null {
  if (first?.period?.from !== undefined && hasRole(second, 'onward')) {
    return { length: 2, fields: { period: toPeriod(toDateTime(first.period.from), toDateTime(today)) } };
  }
  if (!isClosedPeriod(second?.period)) {
    return null;
  }
  const { from, to } = second.period;
  const length = hasRole(third, 'onward') ? 3 : 2;
  if (hasRole(first, 'since')) {
    return { length, fields: { period: toPeriod(toDateTime(from), toDateTime(today)) } };
  }
  if (hasRole(first, 'after')) {
    return { length, fields: { period: { from: addDays(to, 1) } } };
  }
  if (hasRole(first, 'before', 'until')) {
    // "Up to March this year" starts with the year.
    const start = / (?:this|last) year$/.test(second.text) ? getPeriod(from, 'year').from : undefined;
    return { length, fields: { period: { from: start, to: hasRole(first, 'before') ? addDays(from, -1) : to } } };
  }
  return null;
}

/** "The week of 8 March". */
function findWeekOfDate([first, second, third]: Term[]): TermMerge | null {
  const { from, to } = third?.period ?? {};
  const isWeekOfDate = first?.text === 'week' && second?.text === 'of' && from !== undefined && from === to;
  return isWeekOfDate ? { length: 3, fields: { period: getUnitPeriod(toDateTime(from), 'week') } } : null;
}

/** Repeats until nothing changes, because each pass joins only two of "January, February and March". */
function mergeClosedRanges(terms: Term[], today: CalendarDate): Term[] {
  const merged = mergeTerms(
    terms,
    (remainingTerms) => findClosedRange(remainingTerms, today) ?? findWeekOfDate(remainingTerms),
  );
  return merged.length === terms.length ? terms : mergeClosedRanges(merged, today);
}

/** Gives "March" the year of "April 2025" in "March vs April 2025". */
function shareYear(terms: Term[]): Term[] {
  const [first, second] = terms.filter(({ period }) => period);
  if (!isClosedPeriod(first?.period) || !first.period.isYearInferred || !isClosedPeriod(second?.period)) {
    return terms;
  }
  const period = moveToYear(first.period, second.period.from);
  const isShared = / \d{4}$/.test(second.text) && period.from !== second.period.from;
  return terms.map((term) => (isShared && term === first ? { ...term, period } : term));
}

/** In "how has it changed since March", March is the other side of a comparison. */
function markBaseline(terms: Term[]): Term[] {
  const asksForChange = includesRole(terms, 'change') && !includesRole(terms, 'versus');
  return terms.map((term) => (asksForChange && term.text === 'since' ? { ...term, roles: ['versus'] } : term));
}

export function mergePeriodRanges(questionTerms: Term[], today: CalendarDate): Term[] {
  const terms = markBaseline(questionTerms);
  // In "the change from March to April", the two periods are the sides of a comparison.
  const hasTwoSides = includesRole(terms, 'compare', 'change') && terms.filter(({ period }) => period).length === 2;
  const closedTerms = hasTwoSides ? terms : mergeClosedRanges(terms, today);
  return shareYear(mergeTerms(closedTerms, (remainingTerms) => findOpenRange(remainingTerms, today)));
}
