import { type AmountCondition, type AmountOperator, findAmountError } from '@expense-tracker/domain';

import type { QuestionRole } from '../../lexicon/assistant/question-phrases';
import type { NumberReading } from '../../sentence/tokens/token';
import { UnclearQuestionError } from '../unclear-question-error';
import { hasRole, mergeTerms, type Term, type TermMerge } from './term';

const PREFIX_OPERATORS: [QuestionRole, AmountOperator][] = [
  ['above', '>'],
  ['atLeast', '>='],
  ['exactly', '='],
  ['atMost', '<='],
  ['below', '<'],
];

function buildCondition(operator: AmountOperator, number: NumberReading, homeCurrency: string): AmountCondition {
  if (number.currencies && !number.currencies.includes(homeCurrency)) {
    throw new UnclearQuestionError(`I compare amounts in ${homeCurrency}. What is that amount in ${homeCurrency}?`);
  }
  const amount = number.value.toFixed();
  const error = findAmountError(amount, homeCurrency);
  if (error !== null) {
    throw new UnclearQuestionError(`I can't use that amount. ${error}.`);
  }
  return { operator, amount };
}

/** Merges "over 50", "50 or more" and "between 20 and 50" into one term each. */
export function mergeAmountConditions(terms: readonly Term[], homeCurrency: string): Term[] {
  function buildMerge(length: number, ...bounds: [AmountOperator, NumberReading][]): TermMerge {
    const amountConditions = bounds.map(([operator, number]) => buildCondition(operator, number, homeCurrency));
    return { length, fields: { amountConditions } };
  }

  const merged = mergeTerms(terms, ([first, second, third, fourth]) => {
    if (hasRole(first, 'between') && second?.number && hasRole(third, 'conjunction', 'to') && fourth?.number) {
      const isAscending = second.number.value.lte(fourth.number.value);
      return buildMerge(4, [isAscending ? '>=' : '<=', second.number], [isAscending ? '<=' : '>=', fourth.number]);
    }
    if (first?.number && hasRole(second, 'orMore', 'orLess')) {
      return buildMerge(2, [hasRole(second, 'orMore') ? '>=' : '<=', first.number]);
    }
    // "a $45 charge"
    if (first?.number?.currencies && hasRole(second, 'item', 'items')) {
      return buildMerge(1, ['=', first.number]);
    }
    const operator = PREFIX_OPERATORS.find(([role]) => hasRole(first, role))?.[1];
    return operator && second?.number ? buildMerge(2, [operator, second.number]) : null;
  });
  if (merged.some((term, index) => term.amountConditions && merged[index - 1]?.text === 'or')) {
    throw new UnclearQuestionError('I can use one range of amounts at a time.');
  }
  return merged;
}
