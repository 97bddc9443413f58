import { SECOND_MS } from '@domkrat/core/common/localTime';
import { clonePool } from '../database/connection';
import type { Services } from '../services';
import type { JobHandler } from './job';
import { startPeriodicTasks, type PeriodicTask, type RunningProcess } from './periodicTasks';
import { startWorkerPool } from './workerPool';

// One connection listens for new jobs; the others lock and release them.
const QUEUE_POOL_SIZE = 3;

/**
 * graphile-worker keeps the jobs of a killed process locked for 4 hours. A running worker pool holds
 * an advisory lock on its id, so an id whose lock can be taken belongs to one that has ended.
 */
const unlockOrphanedJobsTask: PeriodicTask = {
  name: 'unlock_orphaned_jobs',
  intervalMs: SECOND_MS,
  async run({ pool }) {
    await pool.query(`
      select graphile_worker.force_unlock_workers(array_agg(locked_by))
      from (
        select distinct locked_by from graphile_worker.jobs
        where locked_at < now() - interval '2 seconds'
      ) as worker_pools
      where pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
      having count(*) > 0
    `);
  },
};

/**
 * A pool that only lost its connection still completes the job that another pool took over, which
 * deletes the job and leaves the other pool's lock on its queue. graphile-worker has no public view
 * of queue locks.
 */
const unlockIdleQueuesTask: PeriodicTask = {
  name: 'unlock_idle_queues',
  intervalMs: SECOND_MS,
  async run({ pool }) {
    await pool.query(`
      update graphile_worker._private_job_queues as queues
      set locked_at = null, locked_by = null
      where locked_at < now() - interval '2 seconds'
        and not exists (
          select from graphile_worker.jobs
          where jobs.queue_name = queues.queue_name and jobs.locked_by = queues.locked_by
        )
    `);
  },
};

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
    unlockOrphanedJobsTask,
    unlockIdleQueuesTask,
  ]);

  return {
    async stop() {
      await recovery.stop();
      await workerPool.stop();
      await queuePool.end();
    },
  };
}
