import { ApiError, isDefiniteRejection } from '../api/ApiError';
import { mentionsId, resetToPending, type Operation } from './operation';
import { markOperationAccepted, replaceOperations } from './outboxStorage';
import type { SyncContext, SyncState } from './syncState';

const MAX_SERVER_ERROR_COUNT = 5;

export function findPendingOperation({ operations }: SyncState): Operation | undefined {
  return operations.find(({ status }) => status === 'pending');
}

function isStoredOnServer({ cache, operations }: SyncState, id: string): boolean {
  return (
    Object.values(cache.tables).some((table) => table.has(id)) ||
    operations.some(({ status, createdIds }) => status === 'accepted' && createdIds.includes(id))
  );
}

/** A record with a derived id, such as an inspection, can be created again by another operation. */
function findRejectedDependency(state: SyncState, operation: Operation): Operation | undefined {
  return state.operations.find(
    ({ status, createdIds }) =>
      status === 'rejected' &&
      createdIds.some((id) => mentionsId(operation, id)) &&
      !createdIds.some((id) => isStoredOnServer(state, id)),
  );
}

/** A dependant can be rejected while its cause is being retried, corrected or discarded. */
async function requeueOrphanedDependants(context: SyncContext): Promise<void> {
  const rejectedOperations = context.store
    .getState()
    .operations.filter(({ rejection }) => rejection);
  const orphans = rejectedOperations.filter(
    ({ rejection }) => !rejectedOperations.some(({ id }) => id === rejection?.causeId),
  );

  if (orphans.length > 0) {
    await replaceOperations(context, orphans.map(resetToPending));
  }
}

/** Rejects the operation, or rethrows `error` when the request is to be retried. */
async function handleSendFailure(
  context: SyncContext,
  operation: Operation,
  error: ApiError,
): Promise<void> {
  const serverErrorCount = operation.serverErrorCount + (error.status === 500 ? 1 : 0);

  if (isDefiniteRejection(error) || serverErrorCount >= MAX_SERVER_ERROR_COUNT) {
    const rejection = { code: error.code, details: error.details, causeId: operation.id };
    await replaceOperations(context, [{ ...operation, status: 'rejected', rejection }]);
    context.onOperationRejected(operation, error);
    return;
  }

  if (error.status === 500) {
    await replaceOperations(context, [{ ...operation, serverErrorCount }]);
  }
  throw error;
}

async function sendOperation(context: SyncContext, operation: Operation): Promise<void> {
  const dependency = findRejectedDependency(context.store.getState(), operation);
  if (dependency) {
    await replaceOperations(context, [
      { ...operation, status: 'rejected', rejection: dependency.rejection },
    ]);
    return;
  }

  try {
    const response = await context.api.sendWrite(operation.request, operation.id);
    await markOperationAccepted(context, operation, response.revision);
    context.onWriteResponse(response);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    await handleSendFailure(context, operation, error);
  }
}

/** Sends the outbox in order. Throws at the first failure that is to be retried. */
export async function sendPendingOperations(
  context: SyncContext,
  stopSignal: AbortSignal,
): Promise<void> {
  await requeueOrphanedDependants(context);
  let operation = findPendingOperation(context.store.getState());

  while (operation && !stopSignal.aborted) {
    await sendOperation(context, operation);
    operation = findPendingOperation(context.store.getState());
  }
}
