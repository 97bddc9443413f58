import { buildRequest, type WriteRequest } from '@domkrat/core/api/buildRequest';
import type { WriteResponse } from '@domkrat/core/api/envelope';
import { SECOND_MS } from '@domkrat/core/common/localTime';
import { syncEndpoints } from '@domkrat/core/sync/endpoints';
import type { WriteStatus } from '@domkrat/core/sync/writeStatus';
import { ApiError, isDefiniteRejection } from '../api/ApiError';
import type { CacheLocation } from './cacheStorage';
import { listKeys, readJsonValues } from './keyValueStorage';
import { mentionsId } from './operation';
import { findPendingOperation } from './sendPendingOperations';
import { waitForState, type SyncContext, type UnconfirmedWrite } from './syncState';

const OUTBOX_DRAIN_TIMEOUT_MS = 15 * SECOND_MS;
const CACHE_UPDATE_TIMEOUT_MS = 3 * SECOND_MS;

export interface OnlineWriteRequest<Data = unknown> extends WriteRequest<Data> {
  /** The order that the write concerns. It is refused while that order has a rejected edit. */
  orderId?: string;
}

type NewMoneyWrite<Data> = Pick<UnconfirmedWrite, 'scope' | 'description' | 'changeAmount'> & {
  request: OnlineWriteRequest<Data>;
};

export interface OnlineWrites {
  sendOnlineWrite: <Data>(
    request: OnlineWriteRequest<Data>,
    idempotencyKey: string,
  ) => Promise<WriteResponse<Data>>;
  /** Persists the key and the body first, so an unknown outcome can be resolved after a restart. */
  sendMoneyWrite: <Data>(write: NewMoneyWrite<Data>) => Promise<WriteResponse<Data>>;
  resendMoneyWrite: <Data>(write: UnconfirmedWrite<Data>) => Promise<WriteResponse<Data>>;
  /** Asks the server whether the write arrived. It stays unconfirmed if it is `not_received`. */
  checkMoneyWrite: (write: UnconfirmedWrite) => Promise<WriteStatus['status']>;
  /** Resolves to `applied` when the write reached the server first. */
  discardMoneyWrite: (write: UnconfirmedWrite) => Promise<WriteStatus['status']>;
}

function getKeyPrefix({ employeeId }: CacheLocation): string {
  return `unconfirmed:${employeeId}:`;
}

export async function readUnconfirmedWrites(context: CacheLocation): Promise<UnconfirmedWrite[]> {
  return readJsonValues(context.storage, await listKeys(context.storage, getKeyPrefix(context)));
}

export function createOnlineWrites(context: SyncContext, wakeLoop: () => void): OnlineWrites {
  const { api, storage, store } = context;
  // A form can be closed and opened again while its request awaits an answer.
  const sendingScopes = new Set<string>();

  /** The write may refer to rows that the outbox has yet to create or change. */
  async function waitForOutbox({ orderId }: OnlineWriteRequest): Promise<void> {
    const isDrained = await waitForState(
      store,
      OUTBOX_DRAIN_TIMEOUT_MS,
      (state) => !state.isOnline || !findPendingOperation(state),
    );

    const { isOnline, operations } = store.getState();
    if (!isOnline || !isDrained) {
      wakeLoop();
      throw new ApiError(0, 'offline', 'The write needs a connection');
    }
    if (
      orderId &&
      operations.some((operation) => operation.rejection && mentionsId(operation, orderId))
    ) {
      throw new ApiError(
        0,
        'order_has_rejected_edits',
        `Order ${orderId} has a rejected operation`,
      );
    }
  }

  async function waitForRevision(revision: number): Promise<void> {
    await waitForState(store, CACHE_UPDATE_TIMEOUT_MS, ({ cache }) => cache.revision >= revision);
  }

  async function sendAndPull<Data>(
    request: WriteRequest<Data>,
    idempotencyKey: string,
  ): Promise<WriteResponse<Data>> {
    const response = await api.sendWrite(request, idempotencyKey).finally(wakeLoop);

    context.onWriteResponse(response);
    await waitForRevision(response.revision);
    return response;
  }

  async function recordOutcome(write: UnconfirmedWrite, isDefinite: boolean): Promise<void> {
    store.setState(({ unconfirmedWrites }) => {
      const otherWrites = unconfirmedWrites.filter(
        ({ idempotencyKey }) => idempotencyKey !== write.idempotencyKey,
      );
      return { unconfirmedWrites: isDefinite ? otherWrites : [...otherWrites, write] };
    });

    if (isDefinite) {
      await storage.removeMany([getKeyPrefix(context) + write.idempotencyKey]);
    }
  }

  async function sendStoredWrite<Data>(
    write: UnconfirmedWrite<Data>,
  ): Promise<WriteResponse<Data>> {
    try {
      const response = await sendAndPull(write.request, write.idempotencyKey);
      await recordOutcome(write, true);
      return response;
    } catch (error) {
      await recordOutcome(write, isDefiniteRejection(error));
      throw error;
    }
  }

  async function recordStatus(
    write: UnconfirmedWrite,
    { status, revision }: WriteStatus,
  ): Promise<WriteStatus['status']> {
    wakeLoop();

    if (revision !== null) {
      await waitForRevision(revision);
      await recordOutcome(write, true);
    }
    return status;
  }

  function assertScopeAvailable(scope: string): void {
    if (sendingScopes.has(scope)) {
      throw new ApiError(0, 'write_in_progress', `Scope ${scope} has a write in progress`);
    }
    if (store.getState().unconfirmedWrites.some((write) => write.scope === scope)) {
      throw new ApiError(0, 'write_unconfirmed', `Scope ${scope} has an unconfirmed write`);
    }
  }

  return {
    async sendOnlineWrite(request, idempotencyKey) {
      await waitForOutbox(request);
      return sendAndPull(request, idempotencyKey);
    },

    async sendMoneyWrite(newWrite) {
      assertScopeAvailable(newWrite.scope);
      sendingScopes.add(newWrite.scope);

      try {
        await waitForOutbox(newWrite.request);

        const write = { ...newWrite, idempotencyKey: context.generateId() };
        await storage.setMany({
          [getKeyPrefix(context) + write.idempotencyKey]: JSON.stringify(write),
        });
        return await sendStoredWrite(write);
      } finally {
        sendingScopes.delete(newWrite.scope);
      }
    },

    resendMoneyWrite: sendStoredWrite,

    async checkMoneyWrite(write) {
      const query = { idempotency_key: write.idempotencyKey };
      const status = await api.readData(buildRequest(syncEndpoints.getWriteStatus, { query }));
      return recordStatus(write, status);
    },

    async discardMoneyWrite(write) {
      const body = { idempotency_key: write.idempotencyKey, description: write.description };
      const request = buildRequest(syncEndpoints.discardWrite, { body });
      const response = await api.sendWrite(request, context.generateId());
      return recordStatus(write, response.data);
    },
  };
}
