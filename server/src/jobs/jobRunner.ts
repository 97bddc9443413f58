import { SECOND_MS } from '@domkrat/core/common/localTime';
import { drizzle } from 'drizzle-orm/node-postgres';
import { uniq } from 'es-toolkit';
import type { Pool } from 'pg';
import { clonePool } from '../database/connection';
import type { Services } from '../services';
import type { JobHandler, WorkerPoolName } from './job';
import { startPeriodicTasks, type RunningProcess } from './periodicTasks';
import { releaseOrphanedJobs } from './releaseOrphanedJobs';
import { startWorkerPool, type WorkerPoolOptions } from './workerPool';

// A new job notifies a worker at once, so polling only finds retries and delayed jobs.
const WORKER_POOL_OPTIONS: Record<WorkerPoolName, WorkerPoolOptions> = {
  receipts: { concurrency: 24, pollInterval: 2 * SECOND_MS },
  // A messenger's outage holds one worker for each queue of each organisation that uses it.
  messages: { concurrency: 64, pollInterval: 60 * SECOND_MS },
  general: { concurrency: 12, pollInterval: 2 * SECOND_MS },
};

// These lock and release jobs. Each worker pool also holds a connection that listens for new ones.
const SHARED_CONNECTION_COUNT = 2;

function getPoolName(handler: JobHandler): WorkerPoolName {
  return handler.workerPool ?? 'general';
}

async function superviseWorkerPool(
  services: Services,
  queuePool: Pool,
  handlers: JobHandler[],
  options: WorkerPoolOptions,
): Promise<RunningProcess> {
  let workerPool = await startWorkerPool(services, queuePool, handlers, options);

  // The replacement has a new id, so the jobs that the failed pool left locked become orphans.
  async function replaceFailedWorkerPool(): Promise<void> {
    if (workerPool.hasFailed()) {
      await workerPool.stop();
      workerPool = await startWorkerPool(services, queuePool, handlers, options);
    }
  }

  const supervisor = startPeriodicTasks(services, [
    { name: 'replace_failed_worker_pool', intervalMs: SECOND_MS, run: replaceFailedWorkerPool },
  ]);

  return {
    async stop() {
      await supervisor.stop();
      await workerPool.stop();
    },
  };
}

/** Runs jobs until it is stopped. The workers poll through a connection pool of their own. */
export async function startJobRunner(
  services: Services,
  handlers: JobHandler[],
): Promise<RunningProcess> {
  const poolNames = uniq(handlers.map(getPoolName));
  const connectionCount = poolNames.length + SHARED_CONNECTION_COUNT;
  const queuePool = clonePool(services.pool, connectionCount, services.logger);
  // A burst of receipts waits for these few connections, which leaves CPU time to requests. Only a
  // transaction, which can wait for the organisation's lock, takes a connection of `services.pool`.
  const receiptServices = { ...services, database: drizzle(queuePool) };

  const workerPools = await Promise.all(
    poolNames.map((poolName) => {
      const poolHandlers = handlers.filter((handler) => getPoolName(handler) === poolName);
      const poolServices = poolName === 'receipts' ? receiptServices : services;
      return superviseWorkerPool(
        poolServices,
        queuePool,
        poolHandlers,
        WORKER_POOL_OPTIONS[poolName],
      );
    }),
  );
  const recovery = startPeriodicTasks(services, [
    { name: 'release_orphaned_jobs', intervalMs: SECOND_MS, run: releaseOrphanedJobs },
  ]);

  return {
    async stop() {
      await recovery.stop();
      await Promise.all(workerPools.map((workerPool) => workerPool.stop()));
      await queuePool.end();
    },
  };
}
