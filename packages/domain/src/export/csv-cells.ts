import Papa from 'papaparse';

export const CHARGE_COLUMN_TITLES = { chargedAmount: 'Charged amount', chargedCurrency: 'Charged currency' };

const FORMULA_START = String.raw`[=+\-@\t\r＝＋－＠]`;

/**
 * Matches text that a spreadsheet would run as a formula, which is written after an apostrophe. Text that has such an
 * apostrophe already gets another, so that `unescapeFormula` restores every text exactly.
 */
export const FORMULA_PATTERN = new RegExp(`^'*${FORMULA_START}`);

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Joins tag names with commas. The list is itself a CSV record, so a name can contain a comma. */
export function formatTagList(tagNames: readonly string[]): string {
  return Papa.unparse([tagNames]);
}

export function parseTagList(cell: string): string[] {
  const tagNames = Papa.parse<string[]>(cell, { delimiter: ',' }).data.flat();
  return tagNames.map((name) => name.trim()).filter((name) => name !== '');
}
