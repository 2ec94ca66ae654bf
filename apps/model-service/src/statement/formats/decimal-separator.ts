import { type DecimalSeparator, ExtractionError, getCurrency } from '@expense-tracker/domain';

import { inferDecimalSeparator } from '../../readers/amounts';
import type { CurrencyReader } from '../entries/parse-rows';
import type { TransactionRow } from '../table/transaction-rows';

// One separator before exactly three digits: "1,234".
const AMBIGUOUS_NUMBER_PATTERN = /(?<![\d.,])[1-9]\d{0,2}([.,])\d{3}(?![\d.,]|[eE][+-])/;
const SMALL_INTEGER_PATTERN = /^\D*[1-9]\d{0,2}\D*$/;
/** This many numbers with a separator settle a document's format. */
const SAMPLE_SIZE = 2000;

function listNumberCells({ fields }: TransactionRow): string[] {
  return [fields.amount, fields.debit, fields.credit, fields.balance, fields.fee, fields.tax];
}

/**
 * Returns the one decimal separator of a document, or null when its numbers have no decimals. Throws when "1,234" can
 * be either a thousand or one.
 */
export function selectDecimalSeparator(rows: TransactionRow[], readCurrency: CurrencyReader): DecimalSeparator | null {
  const cells = rows.flatMap(listNumberCells);
  const separator = inferDecimalSeparator(
    cells.filter((cell) => /[.,٫]/.test(cell) && !AMBIGUOUS_NUMBER_PATTERN.test(cell)).slice(0, SAMPLE_SIZE),
  );
  if (separator) {
    return separator;
  }
  const numbers = rows.flatMap((row) => {
    const match = AMBIGUOUS_NUMBER_PATTERN.exec(listNumberCells(row).join(' '));
    return match ? { text: match[0], location: row.location, currency: readCurrency(row)?.currency } : [];
  });
  const thousandths = numbers.find(({ currency }) => currency && getCurrency(currency).minorDigits === 3);
  if (thousandths) {
    return thousandths.text.includes(',') ? ',' : '.';
  }
  const [first] = numbers;
  // A file with three decimals would write 500 as "500.000".
  if (!first || first.currency || cells.some((cell) => SMALL_INTEGER_PATTERN.test(cell))) {
    return null;
  }
  const question = 'Does this file write decimals with a point or a comma?';
  throw new ExtractionError(
    'ambiguous_decimal_separator',
    `"${first.text}" on ${first.location} can be read in two ways. ${question}`,
  );
}
