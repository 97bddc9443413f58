import { Mutex, withTimeout } from 'async-mutex';
import { LOCK_TIMEOUT_MS } from '../database/connection';
import { RequestError } from '../errors';

export interface WriteQueue {
  /** Throws a 503 when earlier writes of the organisation delay `write` by `LOCK_TIMEOUT_MS`. */
  runExclusive<Result>(orgId: string, write: () => Promise<Result>): Promise<Result>;
}

/**
 * Makes the writes of one organisation wait in memory and not on its row lock, where each would
 * hold a pool connection. The row lock still serialises writes between processes.
 */
export function createWriteQueue(): WriteQueue {
  const mutexes = new Map<string, Mutex>();
  const timeoutError = new RequestError(
    503,
    'service_unavailable',
    `The write waited over ${LOCK_TIMEOUT_MS} ms for earlier writes of the organisation`,
  );

  return {
    async runExclusive(orgId, write) {
      const mutex = mutexes.get(orgId) ?? new Mutex();
      mutexes.set(orgId, mutex);

      try {
        return await withTimeout(mutex, LOCK_TIMEOUT_MS, timeoutError).runExclusive(write);
      } finally {
        if (!mutexes.get(orgId)?.isLocked()) {
          mutexes.delete(orgId);
        }
      }
    },
  };
}
