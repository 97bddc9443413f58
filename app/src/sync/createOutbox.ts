import { Mutex } from 'es-toolkit';
import { applyOperations } from './applyOperations';
import type { Operation, OperationDefinition } from './operation';
import { removeOperations, replaceOperations, writeOperations } from './outboxStorage';
import type { SyncContext } from './syncState';

export interface Outbox {
  /** Resolves when the edit is persisted and visible in the tables. */
  enqueueOperation: <Payload>(
    definition: OperationDefinition<Payload>,
    payload: NoInfer<Payload>,
  ) => Promise<void>;
  /** Queues a rejected operation and its dependants again. */
  retryOperation: (id: string) => Promise<void>;
  /** Deletes a rejected operation and its dependants. */
  discardOperation: (id: string) => Promise<void>;
}

export function createOutbox(context: SyncContext, onOperationQueued: () => void): Outbox {
  const { store } = context;
  // Keeps the order of the calls when several edits are being persisted at once.
  const enqueueMutex = new Mutex();

  function buildOperation<Payload>(
    definition: OperationDefinition<Payload>,
    payload: Payload,
  ): Operation {
    const { cache, operations, tables, lastServerTime } = store.getState();
    const previousOperation = operations.at(-1);

    // A clock correction must not date an edit before an earlier one, which would then win.
    const previousEditTime = previousOperation ? Date.parse(previousOperation.editedAt) : 0;
    const editedAt = new Date(
      Math.max(
        Date.now() + cache.clockOffsetMs,
        previousEditTime,
        lastServerTime ? Date.parse(lastServerTime) : 0,
      ),
    ).toISOString();
    const request = definition.buildRequest(payload);

    return {
      id: context.generateId(),
      sequence: (previousOperation?.sequence ?? 0) + 1,
      type: definition.type,
      // The JSON round trip drops undefined values, so the edit applies the same after a restart.
      payload: JSON.parse(JSON.stringify(payload)),
      editedAt,
      request: { ...request, body: { ...request.body, edited_at: editedAt } },
      createdIds: definition.listCreatedIds?.(payload) ?? [],
      description: definition.describeEdit(payload, tables),
      status: 'pending',
      serverErrorCount: 0,
    };
  }

  return {
    async enqueueOperation(definition, payload) {
      await enqueueMutex.acquire();
      try {
        const operation = buildOperation(definition, payload);
        await writeOperations(context, [operation]);

        store.setState(({ operations, tables }) => ({
          operations: [...operations, operation],
          tables: applyOperations(tables, [operation], context),
        }));
      } finally {
        enqueueMutex.release();
      }
      onOperationQueued();
    },

    async retryOperation(id) {
      const operations = store
        .getState()
        .operations.filter(({ rejection }) => rejection?.causeId === id);

      await replaceOperations(
        context,
        operations.map((operation) => ({
          ...operation,
          status: 'pending',
          serverErrorCount: 0,
          rejection: undefined,
        })),
      );
      onOperationQueued();
    },

    discardOperation: (id) =>
      removeOperations(context, ({ rejection }) => rejection?.causeId === id),
  };
}
