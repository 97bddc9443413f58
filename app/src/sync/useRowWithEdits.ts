import type { SyncedRow, SyncedTableName } from '@domkrat/core/sync/syncedTables';
import { useMemo } from 'react';
import { useSession } from '../session/SessionContext';
import { listVisibleOperations } from './applyOperations';
import { TablesDraft } from './tables';
import { useSyncState } from './useCache';

/** Applies the outbox to `row`, which is outside the cached set and was read from the server. */
export function useRowWithEdits<Name extends SyncedTableName>(
  name: Name,
  row: (SyncedRow<Name> & { revision: number }) | undefined,
): SyncedRow<Name> | undefined {
  const { sync } = useSession();
  const operations = useSyncState((state) => row && state.operations);
  const tables = useSyncState((state) => row && state.cache.tables);

  return useMemo(() => {
    if (!row || !tables || !operations?.length) {
      return row;
    }

    const draft = new TablesDraft(tables);
    draft.setRow(name, row);
    const editedTables = sync.applyOperations(draft.tables, listVisibleOperations(operations, row));
    return editedTables[name].get(row.id);
  }, [sync, name, row, operations, tables]);
}
