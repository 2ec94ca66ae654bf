import { type AssistantContext, EXCLUSION_FIELDS, type QueryFilter } from '@expense-tracker/domain';
import { difference, isEqual, range, union } from 'es-toolkit';

import { hasRole, type Term, type Topic } from '../terms/term';
import { createUnclearTermError, UnclearQuestionError } from '../unclear-question-error';

const ALL_WEEKDAYS = range(1, 8);

export function isCondition(term: Term): boolean {
  return (
    Boolean(term.topic ?? term.weekdays ?? term.amountConditions) ||
    hasRole(term, 'refund', 'foreign', 'untagged', 'withReceipt', 'withoutReceipt')
  );
}

/** Returns the conditions that an exclusion governs: the next one, and those that a conjunction joins to it. */
function findExcludedTerms(terms: readonly Term[]): Set<Term> {
  const excludedTerms = new Set<Term>();
  for (const exclusion of terms.filter((term) => hasRole(term, 'exclusion'))) {
    let expectsCondition = true;
    for (const term of terms.filter(({ start }) => start > exclusion.start)) {
      if (isCondition(term) && expectsCondition) {
        excludedTerms.add(term);
        expectsCondition = false;
      } else if (term.topic && exclusion.text !== 'non') {
        // In "excluding groceries at Aldi", Aldi can restrict the total or the exclusion.
        throw createUnclearTermError(exclusion);
      } else if (hasRole(term, 'conjunction')) {
        expectsCondition = true;
      } else if (term.period || hasRole(term, 'sum', 'which', 'count', 'where', 'exclusion')) {
        break;
      }
    }
    if (![...excludedTerms].some(({ start }) => start > exclusion.start)) {
      throw createUnclearTermError(exclusion);
    }
  }
  return excludedTerms;
}

/** A filter unites the values of one field and intersects different fields. It cannot express anything else. */
function assertTopicsCombine(topicTerms: readonly Term[], terms: readonly Term[]): void {
  for (const [index, term] of topicTerms.entries()) {
    const previous = topicTerms[index - 1];
    if (!previous || isEqual(previous.topic, term.topic)) {
      continue;
    }
    const links = terms.filter(
      (link) => link.start >= previous.end && link.end <= term.start && hasRole(link, 'conjunction'),
    );
    const isFieldUsed = topicTerms.slice(0, index).some(({ topic }) => topic?.field === term.topic?.field);
    if (isFieldUsed ? links.length === 0 : links.some(({ text }) => text !== ',')) {
      throw new UnclearQuestionError(
        `I can't tell how “${previous.text}” and “${term.text}” go together. Ask about one at a time.`,
      );
    }
  }
}

function addTopic(filter: QueryFilter, { field, values }: Topic, isExcluded: boolean): QueryFilter {
  const targetField = isExcluded ? EXCLUSION_FIELDS[field] : field;
  return { ...filter, [targetField]: union(filter[targetField] ?? [], values) };
}

function addCondition(filter: QueryFilter, term: Term, isExcluded: boolean, context: AssistantContext): QueryFilter {
  if (term.topic) {
    return addTopic(filter, term.topic, isExcluded);
  }
  if (term.weekdays) {
    const weekdays = isExcluded
      ? difference(filter.weekdays ?? ALL_WEEKDAYS, term.weekdays)
      : union(filter.weekdays ?? [], term.weekdays);
    if (weekdays.length === 0) {
      throw createUnclearTermError(term);
    }
    return { ...filter, weekdays };
  }
  if (hasRole(term, 'refund')) {
    return { ...filter, isRefund: !isExcluded };
  }
  if (hasRole(term, 'withReceipt', 'withoutReceipt')) {
    return { ...filter, hasReceipt: hasRole(term, 'withReceipt') !== isExcluded };
  }
  if (hasRole(term, 'foreign')) {
    return addTopic(filter, { field: 'currencies', values: [context.homeCurrency] }, !isExcluded);
  }
  if (isExcluded) {
    throw createUnclearTermError(term);
  }
  return term.amountConditions
    ? { ...filter, amountConditions: [...(filter.amountConditions ?? []), ...term.amountConditions] }
    : addTopic(filter, { field: 'tagIds', values: context.tags.map(({ id }) => id) }, true);
}

/** Reads every field of a filter except its period and type. */
export function readConditions(terms: readonly Term[], context: AssistantContext): QueryFilter {
  const excludedTerms = findExcludedTerms(terms);
  assertTopicsCombine(
    terms.filter((term) => term.topic && !excludedTerms.has(term)),
    terms,
  );
  let filter: QueryFilter = {};
  for (const term of terms.filter(isCondition)) {
    filter = addCondition(filter, term, excludedTerms.has(term), context);
  }
  return filter;
}
