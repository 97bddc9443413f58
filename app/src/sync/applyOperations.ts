import { replaceMergedIds } from './mergedIds';
import { findDefinition, type Operation } from './operation';
import type { Cache, SyncContext } from './syncState';
import { TablesDraft, type Tables } from './tables';

/** Merged records are indexed once for each version of `serverTables`, which only a pull changes. */
export function applyOperations(
  tables: Tables,
  operations: readonly Operation[],
  { employeeId, operationDefinitions }: SyncContext,
  serverTables = tables,
): Tables {
  const draft = new TablesDraft(tables);
  for (const { type, payload, editedAt } of operations) {
    operationDefinitions
      .find((definition) => definition.type === type)
      ?.applyEdit(draft, replaceMergedIds(serverTables, payload), { editedAt, employeeId });
  }
  return draft.tables;
}

export function isIncludedInCache(
  operation: Operation,
  { revision }: { revision: number },
): boolean {
  return operation.acceptedRevision !== undefined && operation.acceptedRevision <= revision;
}

/** Returns the operations to apply on top of `data`, the cache or a row read from the server. */
export function listVisibleOperations(
  operations: readonly Operation[],
  data: { revision: number },
  repairedId?: string,
): Operation[] {
  return operations.filter((operation) =>
    operation.rejection
      ? operation.rejection.causeId === repairedId
      : !isIncludedInCache(operation, data),
  );
}

/** Stores `cache` and `operations` together with the tables that follow from them. */
export function publishState(
  context: SyncContext,
  cache: Cache,
  operations: readonly Operation[],
): void {
  const { repairedOperation } = context.store.getState();
  const isRepairVisible =
    repairedOperation &&
    !findDefinition(context.operationDefinitions, repairedOperation)?.form?.readsPayload;
  const repairedId = isRepairVisible ? repairedOperation.id : undefined;
  const visibleOperations = listVisibleOperations(operations, cache, repairedId);

  context.store.setState({
    cache,
    operations,
    tables: applyOperations(cache.tables, visibleOperations, context),
  });
}
