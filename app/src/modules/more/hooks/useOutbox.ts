import type { Operation } from '../../../sync/operation';
import type { UnconfirmedWrite } from '../../../sync/syncState';
import { useSyncState } from '../../../sync/useCache';

interface OutboxContent {
  /** Rejected operations without their dependants, followed by pending operations. */
  unsentOperations: Operation[];
  unconfirmedWrites: readonly UnconfirmedWrite[];
  listDependants: (cause: Operation) => Operation[];
}

export function useOutbox(): OutboxContent {
  const operations = useSyncState((state) => state.operations);
  const unconfirmedWrites = useSyncState((state) => state.unconfirmedWrites);
  const rejectedOperations = operations.filter(({ id, rejection }) => rejection?.causeId === id);
  const pendingOperations = operations.filter(({ status }) => status === 'pending');

  function listDependants(cause: Operation): Operation[] {
    return operations.filter(
      (operation) => operation !== cause && operation.rejection?.causeId === cause.id,
    );
  }

  return {
    unsentOperations: [...rejectedOperations, ...pendingOperations],
    unconfirmedWrites,
    listDependants,
  };
}
