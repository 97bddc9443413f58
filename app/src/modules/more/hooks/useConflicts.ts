import { useMemo } from 'react';
import { sortByNewest } from '../../../common/sortByNewest';
import { useManifests } from '../../../manifest/ManifestsContext';
import { useSession } from '../../../session/SessionContext';
import { showToast } from '../../../stores/toastStore';
import { listRows } from '../../../sync/tables';
import { useSyncState } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { describeConflict, type ConflictDetails } from '../model/conflictDetails';
import { addConflictId, useConflictStore } from '../services/conflictStore';

/** Returns the employee's edit conflicts that are neither restored nor closed, newest first. */
export function useConflicts(): ConflictDetails[] {
  const { employeeId } = useSession();
  const manifests = useManifests();
  const dismissedIds = useConflictStore((state) => state.dismissedIds);
  const tables = useSyncState((state) => state.tables.edit_conflicts.size > 0 && state.tables);

  return useMemo(() => {
    if (!tables) {
      return [];
    }

    const operationDefinitions = manifests.flatMap(({ operations = [] }) => operations);
    return sortByNewest(listRows(tables.edit_conflicts))
      .filter(({ id }) => !dismissedIds.includes(id))
      .map((conflict) => describeConflict(conflict, { employeeId, tables, operationDefinitions }))
      .filter(({ isRestored }) => !isRestored);
  }, [employeeId, manifests, dismissedIds, tables]);
}

interface ConflictActions {
  restoreValues: (conflict: ConflictDetails) => Promise<void>;
  dismissConflict: (conflict: ConflictDetails) => void;
}

export function useConflictActions(): ConflictActions {
  const enqueueOperation = useEnqueueOperation();

  return {
    async restoreValues({ id, restoration }) {
      if (restoration && (await enqueueOperation(restoration.definition, restoration.payload))) {
        addConflictId('dismissedIds', id);
        showToast('success', 'Ваша правка восстановлена');
      }
    },
    dismissConflict: ({ id }) => addConflictId('dismissedIds', id),
  };
}
