import { replaceMergedIds } from './mergedIds';
import type { Operation } from './operation';
import type { Cache, SyncContext } from './syncState';
import { TablesDraft, type Tables } from './tables';

export function applyOperations(
  tables: Tables,
  operations: readonly Operation[],
  { employeeId, operationDefinitions }: SyncContext,
): Tables {
  const draft = new TablesDraft(tables);
  for (const { type, payload, editedAt } of operations) {
    operationDefinitions
      .find((definition) => definition.type === type)
      ?.applyEdit(draft, replaceMergedIds(tables, payload), { editedAt, employeeId });
  }
  return draft.tables;
}

export function isIncludedInCache(operation: Operation, cache: Cache): boolean {
  return operation.acceptedRevision !== undefined && operation.acceptedRevision <= cache.revision;
}

/** Stores `cache` and `operations` together with the tables that follow from them. */
export function publishState(
  context: SyncContext,
  cache: Cache,
  operations: readonly Operation[],
): void {
  const visibleOperations = operations.filter(
    (operation) => operation.status !== 'rejected' && !isIncludedInCache(operation, cache),
  );

  context.store.setState({
    cache,
    operations,
    tables: applyOperations(cache.tables, visibleOperations, context),
  });
}
