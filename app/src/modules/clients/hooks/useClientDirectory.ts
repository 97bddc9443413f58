import type { SyncedRow } from '@domkrat/core/sync/syncedTables';
import { useSearchIndexStore } from '../../../stores/searchIndexStore';
import { listRows } from '../../../sync/tables';
import { useTable } from '../../../sync/useCache';
import { getClientDirectory, type ClientEntry } from '../model/clientDirectory';

const NO_ROWS: never[] = [];

export function useClientDirectory(): ClientEntry[] {
  return getClientDirectory(useTable('clients'), useTable('vehicles'));
}

/** Returns undefined until the directory is prepared, since building it here would block typing. */
export function usePreparedClientDirectory(): ClientEntry[] | undefined {
  const isPrepared = useSearchIndexStore((state) => state.isDirectoryPrepared);
  const clients = useTable('clients');
  const vehicles = useTable('vehicles');

  return isPrepared ? getClientDirectory(clients, vehicles) : undefined;
}

/** Returns no rows until the directory is prepared, since parsing them here would block typing. */
export function usePreparedRows<Name extends 'clients' | 'vehicles'>(
  name: Name,
): readonly SyncedRow<Name>[] {
  const isPrepared = useSearchIndexStore((state) => state.isDirectoryPrepared);
  const table = useTable(name);

  return isPrepared ? listRows(table) : NO_ROWS;
}
