import { Mutex } from 'es-toolkit';
import { applyOperations, listVisibleOperations, publishState } from './applyOperations';
import { isEmptyEdit, mergeCorrection } from './corrections';
import {
  findDefinition,
  mentionsId,
  resetToPending,
  type Operation,
  type OperationDefinition,
} from './operation';
import { removeOperations, replaceOperations, writeOperations } from './outboxStorage';
import { estimateServerTime } from './serverTime';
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
  /**
   * Starts the repair of a rejected operation, or ends it with null. The tables then show the
   * entered values, and the next edit of the same record is merged into the operation and sends it.
   */
  setRepairedOperation: (operation: Operation | null) => void;
}

/** Includes the indirect dependants, and those that were queued during the repair. */
function listDependants(operations: readonly Operation[], cause: Operation): Operation[] {
  const createdIds = [...cause.createdIds];

  return operations.filter((operation) => {
    const isDependant =
      operation.id !== cause.id && createdIds.some((id) => mentionsId(operation, id));
    if (isDependant) createdIds.push(...operation.createdIds);
    return isDependant;
  });
}

export function createOutbox(context: SyncContext, onOperationQueued: () => void): Outbox {
  const { store, operationDefinitions } = context;
  // Keeps the order of the calls when several edits are being persisted at once.
  const enqueueMutex = new Mutex();

  /** A clock correction must not date an edit before an earlier one, which would then win. */
  function getEditTime(): string {
    const serverTime = estimateServerTime(store.getState());
    const previousEditTime = store.getState().operations.at(-1)?.editedAt ?? '';
    return previousEditTime > serverTime ? previousEditTime : serverTime;
  }

  function buildOperation<Payload>(
    definition: OperationDefinition<Payload>,
    payload: Payload,
    editedAt: string,
  ): Operation {
    const { operations, tables } = store.getState();
    const request = definition.buildRequest(payload);

    return {
      id: context.generateId(),
      sequence: (operations.at(-1)?.sequence ?? 0) + 1,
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

  function listRejectedOperations(causeId: string): Operation[] {
    return store.getState().operations.filter(({ rejection }) => rejection?.causeId === causeId);
  }

  function discardOperation(id: string): Promise<void> {
    return removeOperations(context, ({ rejection }) => rejection?.causeId === id);
  }

  async function appendOperation(operation: Operation): Promise<void> {
    await writeOperations(context, [operation]);

    store.setState(({ cache, operations, tables }) => ({
      operations: [...operations, operation],
      tables: applyOperations(tables, [operation], context, cache.tables),
    }));
  }

  /** Resolves to false when `edit` does not correct the operation under repair. */
  async function correctOperation(edit: Operation): Promise<boolean> {
    const { cache, operations, repairedOperation: rejected } = store.getState();
    const definition = rejected && findDefinition(operationDefinitions, rejected);
    if (!rejected || !definition) {
      return false;
    }

    const tables = applyOperations(cache.tables, listVisibleOperations(operations, cache), context);
    const payload = mergeCorrection(definition, rejected, edit, tables);
    if (payload === undefined) {
      return false;
    }

    if (payload === null || isEmptyEdit(definition, payload)) {
      await discardOperation(rejected.id);
    } else {
      // A new record keeps its time, so that its dependants stay later.
      const editedAt = rejected.createdIds.length > 0 ? rejected.editedAt : edit.editedAt;
      const corrected = { ...buildOperation(definition, payload, editedAt), id: rejected.id };

      // They move to the end, because the correction can refer to a record that was just queued.
      await replaceOperations(
        context,
        [corrected, ...listDependants(operations, rejected)].map((operation, index) => ({
          ...resetToPending(operation),
          sequence: corrected.sequence + index,
        })),
      );
    }
    store.setState({ repairedOperation: null });
    return true;
  }

  async function discardSupersededOperation(edit: Operation): Promise<void> {
    const rejected = store.getState().repairedOperation;
    const form = rejected && findDefinition(operationDefinitions, rejected)?.form;

    if (rejected && form?.isSupersededBy?.(rejected.payload, edit)) {
      await discardOperation(rejected.id);
      store.setState({ repairedOperation: null });
    }
  }

  return {
    discardOperation,

    async enqueueOperation(definition, payload) {
      await enqueueMutex.acquire();
      try {
        const operation = buildOperation(definition, payload, getEditTime());
        if (!(await correctOperation(operation))) {
          await appendOperation(operation);
          await discardSupersededOperation(operation);
        }
      } finally {
        enqueueMutex.release();
      }
      onOperationQueued();
    },

    async retryOperation(id) {
      await replaceOperations(context, listRejectedOperations(id).map(resetToPending));
      onOperationQueued();
    },

    setRepairedOperation(operation) {
      const { cache, operations, repairedOperation } = store.getState();
      if (operation !== repairedOperation) {
        store.setState({ repairedOperation: operation });
        publishState(context, cache, operations);
      }
    },
  };
}
