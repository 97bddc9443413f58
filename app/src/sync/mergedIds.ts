import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import type { SyncedRow, SyncedTableName } from '@domkrat/core/sync/syncedTables';
import { cloneDeepWith } from 'es-toolkit';
import type { ChunkRow } from './RowChunk';
import { getChunks, type Tables } from './tables';

const getRemainingIds = memoizeByReference(
  (table: ReadonlyMap<string, ChunkRow>) =>
    new Map([...getChunks(table).values()].flatMap((chunk) => chunk.getSummary().merges)),
);

/** Returns the id of the client or the vehicle into which `id` was merged. */
function findRemainingId({ clients, vehicles }: Tables, id: string): string | undefined {
  return getRemainingIds(clients).get(id) ?? getRemainingIds(vehicles).get(id);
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
