import type { TransactionRow } from './transaction-rows';

function getRowKey({ fields }: TransactionRow): string {
  const digits = [fields.amount, fields.debit, fields.credit].map((cell) => cell.replace(/\D/g, '').replace(/^0+/, ''));
  return `${fields.date} ${digits.join('')}`;
}

/** Removes each table that only lists rows of a table with running balances again, such as a summary of cheques. */
export function removeRepeatedTables(tables: TransactionRow[][]): TransactionRow[][] {
  const hasBalances = (rows: TransactionRow[]): boolean => rows.some(({ fields }) => fields.balance !== '');
  const listedKeys = new Set(tables.length > 1 ? tables.filter(hasBalances).flat().map(getRowKey) : []);
  return tables.filter((rows) => hasBalances(rows) || !rows.every((row) => listedKeys.has(getRowKey(row))));
}
