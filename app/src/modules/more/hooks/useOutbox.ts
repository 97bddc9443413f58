import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSession } from '../../../session/SessionContext';
import type { Operation } from '../../../sync/operation';
import type { UnconfirmedWrite } from '../../../sync/syncState';
import { useSyncState } from '../../../sync/useCache';
import { useUnsentPhotos } from '../../media/hooks/useUnsentPhotos';
import type { QueuedPhoto } from '../../media/services/createPhotoQueue';
import type { ConflictDetails } from '../model/conflictDetails';
import { useConflicts } from './useConflicts';

export type OutboxEntry = { id: string } & (
  | { write: UnconfirmedWrite }
  | { operation: Operation; dependants: Operation[] }
  | { conflict: ConflictDetails }
  | { photo: QueuedPhoto }
);

/** Lists first the entries that need a decision. A dependant is part of its rejected operation. */
export function useOutboxEntries(): OutboxEntry[] {
  const operations = useSyncState((state) => state.operations);
  const unconfirmedWrites = useSyncState((state) => state.unconfirmedWrites);
  const conflicts = useConflicts();
  const photos = useUnsentPhotos();

  function buildOperationEntry(operation: Operation): OutboxEntry {
    const dependants = operations.filter(
      (candidate) => candidate !== operation && candidate.rejection?.causeId === operation.id,
    );
    return { id: operation.id, operation, dependants };
  }

  return [
    ...unconfirmedWrites.map((write) => ({ id: write.idempotencyKey, write })),
    ...operations.filter(({ id, rejection }) => rejection?.causeId === id).map(buildOperationEntry),
    ...conflicts.map((conflict) => ({ id: conflict.id, conflict })),
    ...operations.filter(({ status }) => status === 'pending').map(buildOperationEntry),
    ...photos.map((photo) => ({ id: photo.id, photo })),
  ];
}

/** Ends a repair when the user returns to the calling screen, or when that screen closes. */
export function useRepairCleanup(): void {
  const { setRepairedOperation } = useSession().sync;
  const isFocused = useIsFocused();

  useEffect(
    () => (isFocused ? undefined : () => setRepairedOperation(null)),
    [isFocused, setRepairedOperation],
  );
}
