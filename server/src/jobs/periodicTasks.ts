import { setMaxListeners } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import type { Services } from '../services';

export interface RunningProcess {
  stop(): Promise<void>;
}

/** Every server process runs every task, so a task must tolerate a concurrent run of itself. */
export interface PeriodicTask {
  name: string;
  intervalMs: number;
  run(services: Services): Promise<void>;
}

export function startPeriodicTasks(services: Services, tasks: PeriodicTask[]): RunningProcess {
  const abortController = new AbortController();
  const { signal } = abortController;
  // Each task waits on the signal, and Node warns above 10 listeners.
  setMaxListeners(tasks.length, signal);

  async function repeatTask(task: PeriodicTask): Promise<void> {
    while (!signal.aborted) {
      try {
        await task.run(services);
      } catch (error) {
        services.counters.taskFailures.inc({ task: task.name });
        services.logger.error({ error, task: task.name }, 'Periodic task failed');
      }

      await delay(task.intervalMs, undefined, { signal }).catch(noop);
    }
  }

  const loops = tasks.map(repeatTask);

  return {
    async stop() {
      abortController.abort();
      await Promise.all(loops);
    },
  };
}
