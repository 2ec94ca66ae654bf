import { mapValues, uniq } from 'es-toolkit';

import { isBlankCell, isZeroCell } from '../formats/amount-cell';
import { convertNumericDate, removeTime } from '../formats/date-cell';
import type { ColumnRole, ColumnRoles } from './column-roles';

/** The text of a row for each role; empty when the table has no such column. */
export type RowFields = Record<ColumnRole, string>;

/** Keyword search dominates the time for a row, and a long description continues with references. */
const MAX_SEARCHED_LENGTH = 120;
const JOINED_ROLES: ColumnRole[] = ['description', 'note', 'type'];

export function readRowFields(cells: string[], roles: ColumnRoles, timeZone: string): RowFields {
  return mapValues(roles, (columns, role) => {
    const values = columns.map(({ index }) => cells[index] ?? '').filter((cell) => cell !== '');
    if (JOINED_ROLES.includes(role)) {
      return uniq(values).join('\n');
    }
    const value = values.find((cell) => !(role === 'amount' ? isZeroCell(cell) : isBlankCell(cell)));
    return role === 'date' ? removeTime(convertNumericDate(value ?? '', timeZone)) : (value ?? values[0] ?? '');
  });
}

/** Returns the words that say what a row is. */
export function getRowText({ merchant, description, type, note }: RowFields): string {
  return [merchant, description, type, note]
    .filter((text) => text !== '')
    .map((text) => text.slice(0, MAX_SEARCHED_LENGTH))
    .join('\n');
}

export function isTrueCell(cell: string): boolean {
  return /^(?:true|yes|y|1)$/i.test(cell);
}
