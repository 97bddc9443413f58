import { useEffect } from 'react';
import { useSession } from '../session/SessionContext';
import type { SyncState } from '../sync/syncState';
import { useSyncState } from '../sync/useCache';
import { deleteDraft, useDraftStore } from './draftStore';

/** True when the record `id` is cached, queued or part of a write that awaits confirmation. */
export function isRecordSubmitted(state: SyncState, id: string): boolean {
  return (
    Object.values(state.tables).some((table) => table.has(id)) ||
    [...state.operations, ...state.unconfirmedWrites].some(({ request }) =>
      JSON.stringify(request).includes(id),
    )
  );
}

/**
 * Deletes the draft of a form that was being sent when the app ended. Once its write is confirmed,
 * a record that is not cached leaves no other trace on the phone.
 */
export function useSubmittedDraftCleanup(): void {
  const { sync } = useSession();
  const draftCount = useDraftStore((state) => state.drafts.length);
  const unconfirmedWrites = useSyncState((state) => state.unconfirmedWrites);

  useEffect(() => {
    for (const { id, isOpen } of useDraftStore.getState().drafts) {
      if (!isOpen && isRecordSubmitted(sync.store.getState(), id)) deleteDraft(id);
    }
  }, [sync, draftCount, unconfirmedWrites]);
}
