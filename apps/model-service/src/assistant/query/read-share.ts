import type { AssistantContext, QueryFilter } from '@expense-tracker/domain';
import { takeWhile, without } from 'es-toolkit';

import { hasRole, includesRole, type Term } from '../terms/term';
import type { QueryFilters } from './read-comparison';
import { readFilter, readPeriod } from './read-filter';

const WHOLE_WORD_PATTERN =
  /^(?:of|of that|of it|my|our|all|total|overall|money|spend|spending|expenses|income|earnings|revenue)$/;

/** In "what share of my income went on rent", the words after "share" name the whole and the others name the part. */
export function readShare(terms: readonly Term[], baseFilter: QueryFilter, context: AssistantContext): QueryFilters {
  const termsAfterShare = terms.slice(terms.findIndex((term) => hasRole(term, 'share')) + 1);
  const wholeTerms = takeWhile(
    termsAfterShare,
    ({ topic, text }) => topic !== undefined || WHOLE_WORD_PATTERN.test(text),
  );
  const period = readPeriod(terms) ?? { from: baseFilter.from, to: baseFilter.to };
  const part = readFilter(without(terms, ...wholeTerms), baseFilter, context);
  const whole = readFilter(wholeTerms, includesRole(wholeTerms, 'reference') ? baseFilter : period, context);

  const wholeType = whole.type ?? part.type ?? 'expense';
  // "Of my income is from Acme" is income, and "of my income is rent" is an expense.
  const partType = part.type ?? (includesRole(terms, 'venue') ? wholeType : 'expense');
  return {
    filter: { ...(partType === wholeType ? whole : period), ...part, type: partType },
    baselineFilter: { ...whole, type: wholeType },
  };
}
