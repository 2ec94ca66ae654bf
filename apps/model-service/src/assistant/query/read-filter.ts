import type { AssistantContext, Period, QueryFilter, TransactionType } from '@expense-tracker/domain';
import { uniq } from 'es-toolkit';

import { hasRole, includesRole, joinTerms, type Term } from '../terms/term';
import { UnclearQuestionError } from '../unclear-question-error';
import { readConditions } from './read-conditions';
import { contrastsIncomeWithExpenses } from './read-shape';

const MONEY_RECEIVED_PATTERN = /\bhow much (?:money )?(?:did|do|have) (?:i|we) (?:get|gotten|collect|collected)\b/;

/** Returns undefined when `terms` name no period. "After March and before June" is one period. */
export function readPeriod(terms: readonly Term[]): Partial<Period> | undefined {
  const periods = terms.flatMap(({ period }) => period ?? []);
  const [from, ...otherStarts] = uniq(periods.flatMap((period) => period.from ?? []));
  const [to, ...otherEnds] = uniq(periods.flatMap((period) => period.to ?? []));
  if (otherStarts.length > 0 || otherEnds.length > 0 || (from && to && from > to)) {
    throw new UnclearQuestionError('That names several periods. Ask about one, or ask me to compare two.');
  }
  return periods.length === 0 ? undefined : { from, to };
}

function readStatedType(terms: readonly Term[]): TransactionType | undefined {
  const expenseTerms = terms.filter((term) => hasRole(term, 'expense'));
  if (contrastsIncomeWithExpenses(terms)) {
    return undefined;
  }
  if (includesRole(terms, 'refund')) {
    return 'expense';
  }
  if (includesRole(terms, 'income')) {
    // In "what did my clients pay", the user is not the payer.
    if (expenseTerms.some(({ text }) => text !== 'pay' && text !== 'paid')) {
      throw new UnclearQuestionError('Do you mean your spending or your income?');
    }
    return 'income';
  }
  if (expenseTerms.length > 0) {
    return 'expense';
  }
  // "How much did I get" is income, unlike "how much gas did I get".
  if (MONEY_RECEIVED_PATTERN.test(joinTerms(terms))) {
    return 'income';
  }
  return includesRole(terms, 'possibleIncome') && !includesRole(terms, 'item', 'items', 'count') ? 'income' : undefined;
}

function readType(
  terms: readonly Term[],
  categoryIds: string[],
  context: AssistantContext,
): TransactionType | undefined {
  const statedType = readStatedType(terms);
  const categories = context.categories.filter(({ id }) => categoryIds.includes(id));
  const namesOwnPayments =
    terms.some(({ text }) => /^payments?$/.test(text)) && !terms.some(({ text }) => /\b(?:from|get|got)\b/.test(text));
  const type = statedType ?? categories[0]?.kind ?? (namesOwnPayments ? 'expense' : undefined);
  // An expense category and an income category may share a name.
  const conflict = categories.find(
    ({ name }) => !categories.some((other) => other.name === name && other.kind === type),
  );
  if (conflict) {
    const question = conflict.kind === 'income' ? 'Do you mean what you received?' : 'Do you mean what you spent?';
    throw new UnclearQuestionError(`${conflict.name} is one of your ${conflict.kind} categories. ${question}`);
  }
  return type;
}

/** Returns `baseFilter` with the fields that `terms` name replaced. */
export function readFilter(terms: readonly Term[], baseFilter: QueryFilter, context: AssistantContext): QueryFilter {
  const conditions = readConditions(terms, context);
  const type = readType(terms, conditions.categoryIds ?? [], context) ?? baseFilter.type;
  // The conditions of a question about expenses do not apply to income.
  const isSameType = baseFilter.type === undefined || baseFilter.type === type;
  const inheritedFilter = isSameType ? baseFilter : { from: baseFilter.from, to: baseFilter.to };
  return { ...inheritedFilter, ...readPeriod(terms), ...conditions, type };
}
