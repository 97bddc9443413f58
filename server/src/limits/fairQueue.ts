import { Mutex, Semaphore } from 'async-mutex';
import { RateLimitError } from './LimitError';
import type { LimitName, Limits } from './limits';

const CONCURRENCY = 2;
const RETRY_AFTER_SECONDS = 5;

export interface FairQueue {
  /** Throws a 429 when the organisation's running and waiting tasks are at `lengthLimit`. */
  runTask<Result>(orgId: string, task: () => Promise<Result>): Promise<Result>;
}

/**
 * Runs `CONCURRENCY` tasks at once, at most one of each organisation. Only an organisation's first
 * task waits for the semaphore, so organisations are served round-robin.
 */
export function createFairQueue(limits: Limits, lengthLimit?: LimitName): FairQueue {
  const semaphore = new Semaphore(CONCURRENCY);
  const queues = new Map<string, { mutex: Mutex; taskCount: number }>();

  return {
    async runTask(orgId, task) {
      const queue = queues.get(orgId) ?? { mutex: new Mutex(), taskCount: 0 };
      if (lengthLimit && queue.taskCount >= limits[lengthLimit]) {
        throw new RateLimitError(limits, lengthLimit, RETRY_AFTER_SECONDS);
      }

      queues.set(orgId, queue);
      queue.taskCount += 1;
      try {
        return await queue.mutex.runExclusive(() => semaphore.runExclusive(task));
      } finally {
        queue.taskCount -= 1;
        if (queue.taskCount === 0) queues.delete(orgId);
      }
    },
  };
}
