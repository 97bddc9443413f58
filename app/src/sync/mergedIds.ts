import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import type { SyncedRow, SyncedTableName } from '@domkrat/core/sync/syncedTables';
import { cloneDeepWith } from 'es-toolkit';
import { listRows, type Tables } from './tables';

type MergeableTable = ReadonlyMap<string, { id: string; merged_ids: string[] }>;

const mapRemainingIds = memoizeByReference((table: MergeableTable) => {
  const remainingRows = listRows(table).filter((row) => row.merged_ids.length > 0);
  return new Map(remainingRows.flatMap((row) => row.merged_ids.map((id) => [id, row.id] as const)));
});

/** Returns the id of the client or the vehicle into which `id` was merged. */
function findRemainingId({ clients, vehicles }: Tables, id: string): string | undefined {
  return mapRemainingIds(clients).get(id) ?? mapRemainingIds(vehicles).get(id);
}

/** An open screen or a draft can name a client or a vehicle that a colleague has merged since. */
export function findRemainingRow<Name extends SyncedTableName>(
  tables: Tables,
  name: Name,
  id: string,
): SyncedRow<Name> | undefined {
  const row = tables[name].get(id);
  const isMergeable = name === 'clients' || name === 'vehicles';

  return !row && isMergeable ? tables[name].get(findRemainingId(tables, id) ?? id) : row;
}

/** Makes a pending operation name the remaining records, as the server will. */
export function replaceMergedIds(tables: Tables, payload: unknown): unknown {
  return cloneDeepWith(payload, (value) =>
    typeof value === 'string' ? findRemainingId(tables, value) : undefined,
  );
}
