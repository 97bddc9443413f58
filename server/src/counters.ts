import { Counter } from 'prom-client';

/** The metrics that any code can increment. `createMetrics` registers them. */
export interface Counters {
  taskFailures: Counter<'task'>;
  limitRefusals: Counter<'limit'>;
}

export function createCounters(): Counters {
  return {
    taskFailures: new Counter({
      name: 'domkrat_task_failures_total',
      help: 'Failed runs of jobs and periodic tasks',
      labelNames: ['task'],
      registers: [],
    }),
    limitRefusals: new Counter({
      name: 'domkrat_limit_refusals_total',
      help: 'API requests that a limit refused',
      labelNames: ['limit'],
      registers: [],
    }),
  };
}
