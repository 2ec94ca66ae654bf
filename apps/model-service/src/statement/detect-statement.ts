import { sumBy, uniq } from 'es-toolkit';

import type { StatementDocument } from './statement-document';
import type { TableContent } from './table/transaction-rows';
import { findPhrases } from './vocabulary';

const WEIGHTS = {
  statementTitle: 2,
  cardTerms: 3,
  openingBalance: 1.5,
  closingBalance: 1,
  runningBalances: 3,
  bothDirections: 1,
  manyDates: 1,
  header: 1,
  /** For each of at most MAX_INVOICE_TERM_COUNT different terms. */
  invoiceTerm: -2.5,
};
const MIN_SCORE = 2;
const MAX_INVOICE_TERM_COUNT = 3;
const MANY_DATES_COUNT = 4;
const HEADING_LINE_COUNT = 80;
/** Longer cells are sentences, in which "statement" and "receipt" say nothing about the document. */
const MAX_LABEL_LENGTH = 70;

/** Tells a statement from an invoice or a hotel bill, whose line items can be dated too. */
export function isStatement(
  { textLines, tables }: StatementDocument,
  { rows, balances, summaryTexts }: TableContent,
): boolean {
  const labels = [
    ...textLines.slice(0, HEADING_LINE_COUNT).flat(),
    ...tables.flatMap(({ titles }) => titles),
    ...summaryTexts.slice(0, HEADING_LINE_COUNT),
  ];
  const terms = labels
    .filter((text) => text.length <= MAX_LABEL_LENGTH)
    .flatMap((text) =>
      findPhrases(text).map((match) => ({ ...match, text: text.slice(match.start, match.end).toLowerCase() })),
    );
  const invoiceTerms = uniq(terms.filter((term) => term.labels.includes('invoice')).map(({ text }) => text));
  const amountForms = uniq(
    rows.map(({ fields }) => [fields.credit === '', /[-−(]|cr/i.test(fields.amount), fields.direction].join()),
  );

  const features: [isPresent: boolean, weight: number][] = [
    [terms.some((term) => term.labels.includes('statement')), WEIGHTS.statementTitle],
    [terms.some((term) => term.labels.includes('cardStatement')), WEIGHTS.cardTerms],
    [balances.some(({ kind }) => kind === 'opening'), WEIGHTS.openingBalance],
    [balances.some(({ kind }) => kind === 'closing'), WEIGHTS.closingBalance],
    [rows.some(({ fields }) => fields.balance !== ''), WEIGHTS.runningBalances],
    [amountForms.length > 1, WEIGHTS.bothDirections],
    [rows.some(({ roles }) => roles.date[0]?.title.isExact), WEIGHTS.header],
    [uniq(rows.map(({ fields }) => fields.date)).length >= MANY_DATES_COUNT, WEIGHTS.manyDates],
  ];
  const score =
    sumBy(features, ([isPresent, weight]) => (isPresent ? weight : 0)) +
    WEIGHTS.invoiceTerm * Math.min(invoiceTerms.length, MAX_INVOICE_TERM_COUNT);
  return rows.length > 0 && score >= MIN_SCORE;
}
