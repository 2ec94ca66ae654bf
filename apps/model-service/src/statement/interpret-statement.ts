import type { BalanceCheck, DraftFields, ExtractionContext, ExtractionOptions } from '@expense-tracker/domain';

import { buildDrafts } from './drafts/build-drafts';
import { assignDirections } from './entries/directions';
import { createCurrencyReader, parseRows } from './entries/parse-rows';
import { reconcileEntries } from './entries/reconcile-entries';
import { selectDecimalSeparator } from './formats/decimal-separator';
import { findAccountCountry, findDocumentCurrency, findLocalDateOrder } from './formats/document-locale';
import { readRowDates } from './formats/row-dates';
import type { StatementDocument, TextCells } from './statement-document';
import type { TableContent, TransactionRow } from './table/transaction-rows';
import { listPhraseLabels } from './vocabulary';

type InterpretedStatement = { drafts: DraftFields[]; balanceCheck?: BalanceCheck };

// The account, the period and the currency are named within this much of the text around the tables.
const MAX_HEADING_LINE_COUNT = 120;
const MAX_HEADING_LINE_LENGTH = 200;

function listHeadingLines(textLines: TextCells[]): string[] {
  return textLines.slice(0, MAX_HEADING_LINE_COUNT).map((cells) => cells.join('  ').slice(0, MAX_HEADING_LINE_LENGTH));
}

/** A bank statement can mention a credit limit too, but it has running balances, which card statements rarely do. */
function detectCardStatement(heading: string, rows: TransactionRow[]): boolean {
  const hasCardTerms = listPhraseLabels(heading).has('cardStatement');
  const hasRepayment = rows.some(({ phrases }) => phrases.has('repaymentReceived'));
  return rows.some(({ fields }) => fields.balance !== '') ? hasCardTerms && hasRepayment : hasCardTerms || hasRepayment;
}

/**
 * Converts the rows of a PDF statement or a CSV file to drafts. Throws an `ExtractionError` with a question when the
 * date order or the decimal separator is ambiguous and `options` does not give it.
 */
export function interpretStatement(
  document: StatementDocument,
  { rows, balances, summaryTexts }: TableContent,
  context: ExtractionContext,
  options: ExtractionOptions,
): InterpretedStatement {
  const headingLines = listHeadingLines([...document.textLines, ...summaryTexts.map((text) => [text])]);
  const heading = headingLines.join('\n');
  const titles = document.tables.flatMap((table) => table.titles);
  const country = findAccountCountry(headingLines);
  const readCurrency = createCurrencyReader(findDocumentCurrency(headingLines, country, context), context);
  const currency = (rows[0] && readCurrency(rows[0]))?.currency ?? null;

  const tableLabels = titles.some((title) => title !== '') ? titles : summaryTexts;
  const localOrder = findLocalDateOrder(tableLabels, country, currency);
  const dates = readRowDates(
    rows,
    { heading, localOrder, today: context.today, usesBuddhistYears: currency === 'THB' },
    options,
  );
  const decimalSeparator = options.decimalSeparator ?? selectDecimalSeparator(rows, readCurrency);
  const parsedRows = parseRows(rows, { decimalSeparator, readCurrency, homeCurrency: context.homeCurrency });

  const isCardStatement = detectCardStatement([heading, ...titles].join('\n'), rows);
  const { entries, balanceCheck } = reconcileEntries(assignDirections(parsedRows, isCardStatement), balances, {
    decimalSeparator,
    isCardStatement,
    isScanned: document.source === 'scan',
  });
  // Only a card account or a list of expenses writes money in with a minus.
  const listsCharges = entries.some(({ sign, direction }) => sign === '-' && direction === 'in');
  const drafts = buildDrafts(entries, { dates, isCardStatement: isCardStatement || listsCharges }, context);
  return { drafts, ...(balanceCheck && { balanceCheck }) };
}
