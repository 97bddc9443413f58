import { EventEmitter } from 'node:events';
import { noop, once } from 'es-toolkit';
import { run, type RunnerOptions, type Task, type WorkerEvents } from 'graphile-worker';
import type { Pool } from 'pg';
import { openDedicatedConnection } from '../database/dedicatedConnection';
import type { Services } from '../services';
import type { JobHandler } from './job';
import type { RunningProcess } from './periodicTasks';
import { createQueueLogger } from './queueLogger';

export type WorkerPoolOptions = Pick<RunnerOptions, 'concurrency' | 'pollInterval'>;

export interface WorkerPool extends RunningProcess {
  /** True after a queue statement failed, which can leave a job locked with no worker running it. */
  hasFailed(): boolean;
}

function createTask(services: Services, handler: JobHandler): Task {
  return async (envelope) => {
    try {
      await handler.run(services, envelope);
    } catch (error) {
      services.counters.taskFailures.inc({ task: handler.name });
      services.logger.error({ error, job: handler.name }, 'Job failed');
      // The queue stores and logs the message, and the original one can hold query parameters.
      throw new Error(`Job ${handler.name} failed`, { cause: error });
    }
  };
}

/** Runs jobs, and holds an advisory lock on the id under which it locks them until it stops. */
export async function startWorkerPool(
  services: Services,
  queuePool: Pool,
  handlers: JobHandler[],
  options: WorkerPoolOptions,
): Promise<WorkerPool> {
  let hasFailed = false;
  function markFailed(): void {
    hasFailed = true;
  }

  const events: WorkerEvents = new EventEmitter();
  events.on('worker:getJob:error', markFailed);
  events.on('pool:fatalError', markFailed);
  const workerPoolId = new Promise<string>((resolve) => {
    events.once('pool:create', ({ workerPool }) => resolve(workerPool.id));
  });

  const runner = await run({
    ...options,
    pgPool: queuePool,
    events,
    noHandleSignals: true,
    parsedCronItems: [],
    logger: createQueueLogger(services.logger),
    taskList: Object.fromEntries(
      handlers.map((handler) => [handler.name, createTask(services, handler)]),
    ),
    // Without batching, a connection lost while a job is released is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  const completion = runner.promise.then(markFailed, markFailed);

  async function stopRunner(): Promise<void> {
    // `stop` rejects when the runner has already stopped itself.
    await runner.stop().catch(noop);
    await completion;
  }

  try {
    const lockConnection = await openDedicatedConnection(
      queuePool,
      services.logger,
      async (client) => {
        await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [
          await workerPoolId,
        ]);
      },
    );

    return {
      hasFailed: () => hasFailed,
      stop: once(async () => {
        await stopRunner();
        await lockConnection.close();
      }),
    };
  } catch (error) {
    await stopRunner();
    throw error;
  }
}
