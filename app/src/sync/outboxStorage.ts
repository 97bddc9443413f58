import { sortBy } from 'es-toolkit';
import { isIncludedInCache, publishState } from './applyOperations';
import type { CacheLocation } from './cacheStorage';
import { listKeys, readJsonValues, removeKeys, writeEntries } from './keyValueStorage';
import type { Operation } from './operation';
import type { SyncContext } from './syncState';

function getKeyPrefix({ employeeId }: CacheLocation): string {
  return `outbox:${employeeId}:`;
}

export async function readOperations(context: CacheLocation): Promise<Operation[]> {
  const keys = await listKeys(context.storage, getKeyPrefix(context));
  return sortBy(await readJsonValues<Operation>(context.storage, keys), ['sequence']);
}

export function writeOperations(context: SyncContext, operations: Operation[]): Promise<void> {
  return writeEntries(
    context.storage,
    operations.map((operation) => [
      getKeyPrefix(context) + operation.id,
      JSON.stringify(operation),
    ]),
  );
}

function publishReplacements(context: SyncContext, replacements: Operation[]): void {
  const { cache, operations } = context.store.getState();
  const replacementsById = new Map(replacements.map((operation) => [operation.id, operation]));
  publishState(
    context,
    cache,
    sortBy(
      operations.map((operation) => replacementsById.get(operation.id) ?? operation),
      ['sequence'],
    ),
  );
}

/** Persists new versions of existing operations, then publishes them. */
export async function replaceOperations(
  context: SyncContext,
  replacements: Operation[],
): Promise<void> {
  // Dependants are written first: after an interruption they are rejected with their cause again.
  await writeOperations(context, [...replacements].reverse());
  publishReplacements(context, replacements);
}

/** Keeps the tables when they already show `operation`, which saves a copy of each edited table. */
export async function markOperationAccepted(
  context: SyncContext,
  operation: Operation,
  acceptedRevision: number,
): Promise<void> {
  const accepted: Operation = { ...operation, status: 'accepted', acceptedRevision };
  await writeOperations(context, [accepted]);

  const { cache, operations } = context.store.getState();
  if (operations.includes(operation) && !isIncludedInCache(accepted, cache)) {
    context.store.setState({
      operations: operations.map((queued) => (queued === operation ? accepted : queued)),
    });
  } else {
    publishReplacements(context, [accepted]);
  }
}

export async function removeOperations(
  context: SyncContext,
  shouldRemove: (operation: Operation) => boolean,
): Promise<void> {
  const ids = context.store
    .getState()
    .operations.filter(shouldRemove)
    .map(({ id }) => id);
  if (ids.length === 0) {
    return;
  }

  await removeKeys(
    context.storage,
    ids.map((id) => getKeyPrefix(context) + id),
  );

  const { cache, operations } = context.store.getState();
  publishState(
    context,
    cache,
    operations.filter(({ id }) => !ids.includes(id)),
  );
}
