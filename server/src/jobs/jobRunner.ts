import { EventEmitter } from 'node:events';
import { run, type Task, type WorkerEvents } from 'graphile-worker';
import { openDedicatedConnection } from '../database/dedicatedConnection';
import type { Services } from '../services';
import type { JobHandler } from './job';
import { startPeriodicTasks, type PeriodicTask, type RunningProcess } from './periodicTasks';
import { createQueueLogger } from './queueLogger';

const JOB_CONCURRENCY = 24;

/**
 * graphile-worker keeps the jobs of a killed process locked for 4 hours. A live process holds an
 * advisory lock on its worker pool's id, so an id whose lock can be taken belongs to a dead one.
 */
const unlockOrphanedJobsTask: PeriodicTask = {
  name: 'unlock_orphaned_jobs',
  intervalMs: 1000,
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

function createTask(services: Services, handler: JobHandler): Task {
  return async (envelope) => {
    try {
      await handler.run(services, envelope);
    } catch (error) {
      services.logger.error({ error, job: handler.name }, 'Job failed');
      // The queue stores and logs the message, and the original one can hold query parameters.
      throw new Error(`Job ${handler.name} failed`, { cause: error });
    }
  };
}

export async function startJobRunner(
  services: Services,
  handlers: JobHandler[],
): Promise<RunningProcess> {
  const { pool, logger } = services;
  const events: WorkerEvents = new EventEmitter();
  const workerPoolId = new Promise<string>((resolve) => {
    events.once('pool:create', ({ workerPool }) => resolve(workerPool.id));
  });

  const runner = await run({
    pgPool: pool,
    events,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    parsedCronItems: [],
    logger: createQueueLogger(logger),
    taskList: Object.fromEntries(
      handlers.map((handler) => [handler.name, createTask(services, handler)]),
    ),
  });

  const lockConnection = await openDedicatedConnection(pool, logger, async (client) => {
    await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [await workerPoolId]);
  });
  const crashRecovery = startPeriodicTasks(services, [unlockOrphanedJobsTask]);

  return {
    async stop() {
      await crashRecovery.stop();
      await runner.stop();
      await lockConnection.close();
    },
  };
}
