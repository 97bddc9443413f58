import { drizzle } from 'drizzle-orm/node-postgres';
import { executeChildTask } from './childProcesses/executeChildTask';
import { createCounters } from './counters';
import { createRevisionListener } from './database/revisionListener';
import { createFairQueue } from './limits/fairQueue';
import { createRequestLimiter } from './limits/requestLimiter';
import type { ServerDependencies, Services } from './services';
import { createWriteQueue } from './writes/writeQueue';

export function createServices(dependencies: ServerDependencies): Services {
  const { pool, logger } = dependencies;
  const { limits } = dependencies.settings;

  return {
    ...dependencies,
    database: drizzle(pool),
    revisionListener: createRevisionListener(pool, logger),
    writeQueue: createWriteQueue(),
    importExportQueue: createFairQueue(limits, 'organisation_file_tasks'),
    childProcessQueue: createFairQueue(limits, 'organisation_file_tasks'),
    executeChildTask,
    imageQueue: createFairQueue(limits, 'organisation_uploads'),
    longPollQueue: createFairQueue(limits),
    requestLimiter: createRequestLimiter(limits),
    counters: createCounters(),
  };
}
