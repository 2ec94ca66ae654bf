import type { AmountCondition, ExcludableField } from '@expense-tracker/domain';

import type { QuestionRole } from '../../lexicon/assistant/question-phrases';
import type { TextSpan } from '../../readers/text-span';
import type { NumberReading } from '../../sentence/tokens/token';
import type { NamedPeriod } from '../periods/named-period';

/** Values of one list of a filter: what the money was for. */
export type Topic = { field: ExcludableField; values: string[] };

/** A word or phrase of a question. Every word belongs to exactly one term. */
export type Term = TextSpan & {
  text: string;
  roles: readonly QuestionRole[];
  topic?: Topic;
  period?: NamedPeriod;
  weekdays?: number[];
  number?: NumberReading;
  amountConditions?: AmountCondition[];
  unsupportedReason?: string;
};

export function createTerm(text: string, { start, end }: TextSpan, fields: Partial<Term> = {}): Term {
  return { start, end, text: text.slice(start, end), roles: [], ...fields };
}

export function hasRole(term: Term | undefined, ...roles: QuestionRole[]): boolean {
  return term !== undefined && roles.some((role) => term.roles.includes(role));
}

export function includesRole(terms: readonly Term[], ...roles: QuestionRole[]): boolean {
  return terms.some((term) => hasRole(term, ...roles));
}

export function joinTerms(terms: readonly Term[]): string {
  return terms.map(({ text }) => text).join(' ');
}

/** Replaces `length` terms with one that has only `fields`. */
export type TermMerge = { length: number; fields: Partial<Term> };

/** Calls `findMerge` with the terms that remain at each index, from left to right. */
export function mergeTerms(terms: readonly Term[], findMerge: (remainingTerms: Term[]) => TermMerge | null): Term[] {
  const merged: Term[] = [];
  let nextIndex = 0;
  for (const [index, term] of terms.entries()) {
    if (index === nextIndex) {
      const merge = findMerge(terms.slice(index));
      nextIndex += merge?.length ?? 1;
      const parts = terms.slice(index, nextIndex);
      const span = { start: term.start, end: parts.at(-1)?.end ?? term.end };
      merged.push(merge ? { ...span, text: joinTerms(parts), roles: [], ...merge.fields } : term);
    }
  }
  return merged;
}
