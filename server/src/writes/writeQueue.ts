import { Mutex, withTimeout } from 'async-mutex';
import { LOCK_TIMEOUT_MS } from '../database/connection';
import { RequestError } from '../errors';

export interface WriteQueue {
  /** Throws a 503 when earlier writes of the organisation delay `write` by `timeoutMs`. */
  runExclusive<Result>(orgId: string, write: () => Promise<Result>): Promise<Result>;
}

/**
 * Makes the writes of one organisation wait in memory and not on its row lock, where each would
 * hold a pool connection. The row lock still serialises writes between processes.
 */
export function createWriteQueue(timeoutMs = LOCK_TIMEOUT_MS): WriteQueue {
  const mutexes = new Map<string, Mutex>();
  const timeoutError = new RequestError(
    503,
    'service_unavailable',
    `The write waited over ${timeoutMs} ms for earlier writes of the organisation`,
  );

  return {
    async runExclusive(orgId, write) {
      const mutex = mutexes.get(orgId) ?? new Mutex();
      mutexes.set(orgId, mutex);

      try {
        return await withTimeout(mutex, timeoutMs, timeoutError).runExclusive(write);
      } finally {
        if (!mutexes.get(orgId)?.isLocked()) {
          mutexes.delete(orgId);
        }
      }
    },
  };
}
