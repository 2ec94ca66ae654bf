import type { Transaction } from '@expense-tracker/domain';

import type { Catalog } from '../replica-rows';

export type Snapshot = Catalog & { transactions: Transaction[]; deletedIds: Set<string> };

/** The device's rows and those of the restored server. */
export type Comparison = {
  device: Snapshot;
  server: Snapshot;
  /** True when the device has synced later than the backup was made. It decides where rows have no timestamp. */
  isDeviceAhead: boolean;
};

type RowPair<Row> = { deviceRow: Row; serverRow: Row | undefined };

/** Pairs each of `deviceRows` with the server's row of the same id. A row that the server has deleted is left out. */
export function pairRows<Row extends { id: string }>(
  deviceRows: Row[],
  serverRows: Row[],
  serverDeletedIds: Set<string>,
): RowPair<Row>[] {
  const serverRowsById = new Map(serverRows.map((row) => [row.id, row]));
  return deviceRows
    .filter(({ id }) => !serverDeletedIds.has(id))
    .map((deviceRow) => ({ deviceRow, serverRow: serverRowsById.get(deviceRow.id) }));
}
