import { type DecimalSeparator, ExtractionError, getCurrency } from '@expense-tracker/domain';

import { inferDecimalSeparator } from '../../readers/amounts';
import type { TransactionRow } from '../table/transaction-rows';

// One separator before exactly three digits: "1,234".
const AMBIGUOUS_NUMBER_PATTERN = /(?<![\d.,])[1-9]\d{0,2}([.,])\d{3}(?![\d.,])/;
const SMALL_INTEGER_PATTERN = /^\D*[1-9]\d{0,2}\D*$/;
/** This many numbers with a separator settle a document's format. */
const SAMPLE_SIZE = 2000;

function listNumberCells({ fields }: TransactionRow): string[] {
  return [fields.amount, fields.debit, fields.credit, fields.balance, fields.fee, fields.tax];
}

/**
 * Returns the one decimal separator of a document, or null when its numbers have no decimals. `currency` is null when
 * the document names none. Throws when "1,234" can be either a thousand or one.
 */
export function selectDecimalSeparator(rows: TransactionRow[], currency: string | null): DecimalSeparator | null {
  const cells = rows.flatMap(listNumberCells);
  const separator = inferDecimalSeparator(cells.filter((cell) => /[.,٫]/.test(cell)).slice(0, SAMPLE_SIZE));
  const ambiguousCell = cells.find((cell) => AMBIGUOUS_NUMBER_PATTERN.test(cell));
  if (separator || ambiguousCell === undefined) {
    return separator;
  }
  if (currency && getCurrency(currency).minorDigits === 3) {
    return AMBIGUOUS_NUMBER_PATTERN.exec(ambiguousCell)?.[1] === ',' ? ',' : '.';
  }
  // A file with three decimals would write 500 as "500.000".
  if (currency || cells.some((cell) => SMALL_INTEGER_PATTERN.test(cell))) {
    return null;
  }
  const location = rows.find((row) => listNumberCells(row).includes(ambiguousCell))?.location ?? '';
  throw new ExtractionError(
    'ambiguous_decimal_separator',
    `"${ambiguousCell}" on ${location} can be read in two ways. Does this file write decimals with a point or a comma?`,
  );
}
