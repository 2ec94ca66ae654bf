import { type CalendarDate, ExtractionError, type ExtractionOptions } from '@expense-tracker/domain';
import { uniq } from 'es-toolkit';

import { CONFIDENCE } from '../confidence';
import type { TransactionRow } from '../table/transaction-rows';
import { readDateCell } from './date-cell';
import { type DateEvidence, selectDateOrder } from './date-order';
import { findPeriodEnd } from './period-end';

export type RowDate = { date: CalendarDate; confidence: number };

type DateContext = Pick<DateEvidence, 'heading' | 'localOrder' | 'today'> & { usesBuddhistYears: boolean };

function isAmbiguous(cell: string): boolean {
  return readDateCell(cell, { order: 'dayFirst' })?.date !== readDateCell(cell, { order: 'monthFirst' })?.date;
}

function createQuestion(rows: TransactionRow[]): ExtractionError {
  const row = rows.find(({ fields }) => isAmbiguous(fields.date));
  const example = row ? `"${row.fields.date}" on ${row.location}` : 'these dates';
  return new ExtractionError('ambiguous_date_order', `Does the day or the month come first in ${example}?`);
}

/** Maps each readable date cell of `rows` to its date, in one order. Throws when that order cannot be determined. */
export function readRowDates(
  rows: TransactionRow[],
  context: DateContext,
  { dateOrder }: ExtractionOptions,
): Map<string, RowDate> {
  const cells = uniq(rows.map(({ fields }) => fields.date));
  const isRecurring = uniq(rows.map(({ fields }) => fields.merchant + fields.description + fields.note)).length === 1;
  const inferred = dateOrder
    ? { order: dateOrder, isCertain: true }
    : selectDateOrder({ ...context, cells, isRecurring });
  if (!inferred) {
    throw createQuestion(rows);
  }

  const options = { order: inferred.order, usesBuddhistYears: context.usesBuddhistYears };
  const yearlessDays = cells
    .flatMap((cell) => readDateCell(cell, options) ?? [])
    .filter(({ hasYear }) => !hasYear)
    .map(({ date }) => date);
  const periodEnd =
    yearlessDays.length > 0 ? findPeriodEnd(yearlessDays, context.heading, inferred.order, context.today) : null;

  const dates = new Map<string, RowDate>();
  for (const cell of cells) {
    const match = readDateCell(cell, { ...options, latestYearlessDate: periodEnd?.date });
    if (match) {
      const isCertain = inferred.isCertain && (match.hasYear || periodEnd?.isCertain);
      dates.set(cell, { date: match.date, confidence: isCertain ? CONFIDENCE.stated : CONFIDENCE.uncertain });
    }
  }
  return dates;
}
