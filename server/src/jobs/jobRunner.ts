import { SECOND_MS } from '@domkrat/core/common/localTime';
import { clonePool } from '../database/connection';
import type { Services } from '../services';
import type { JobHandler } from './job';
import { startPeriodicTasks, type RunningProcess } from './periodicTasks';
import { releaseOrphanedJobs } from './releaseOrphanedJobs';
import { startWorkerPool } from './workerPool';

// One connection listens for new jobs; the others lock and release them.
const QUEUE_POOL_SIZE = 3;

/** Runs jobs until it is stopped. The workers poll through a pool of their own. */
export async function startJobRunner(
  services: Services,
  handlers: JobHandler[],
): Promise<RunningProcess> {
  const queuePool = clonePool(services.pool, QUEUE_POOL_SIZE, services.logger);
  let workerPool = await startWorkerPool(services, queuePool, handlers);

  // The replacement has a new id, so the jobs that the failed pool left locked become orphans.
  async function replaceFailedWorkerPool(): Promise<void> {
    if (workerPool.hasFailed()) {
      await workerPool.stop();
      workerPool = await startWorkerPool(services, queuePool, handlers);
    }
  }

  const recovery = startPeriodicTasks(services, [
    { name: 'replace_failed_worker_pool', intervalMs: SECOND_MS, run: replaceFailedWorkerPool },
    { name: 'release_orphaned_jobs', intervalMs: SECOND_MS, run: releaseOrphanedJobs },
  ]);

  return {
    async stop() {
      await recovery.stop();
      await workerPool.stop();
      await queuePool.end();
    },
  };
}
