import { type RawBuilder, sql } from 'kysely';

/** For `where('id', '=', matchAnyId(ids))`. Unlike `in`, it takes one parameter and accepts an empty list. */
export function matchAnyId(ids: readonly string[]): RawBuilder<string> {
  return sql`any(${ids}::uuid[])`;
}

/**
 * Passes `rows` as one JSON parameter and exposes them as the relation `source`. It avoids the limit of 65,535
 * parameters and is planned faster than a long `values` list. `columnTypes` maps each property to its SQL type.
 */
export function toRecordSet<Row>(
  rows: readonly Row[],
  columnTypes: Partial<Record<keyof Row, string>>,
): RawBuilder<Row> {
  const columns = Object.entries(columnTypes).map(([name, type]) => `"${name}" ${String(type)}`);
  return sql`json_to_recordset(${JSON.stringify(rows)}) as source (${sql.raw(columns.join(', '))})`;
}
