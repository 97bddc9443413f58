import { DAY_MS } from '@domkrat/core/common/localTime';
import { defineJobHandler } from '../../jobs/job';
import type { ServerModule } from '../../serverModule';
import { fiscalQueueJob } from '../fiscal/queueJob';
import { deleteOldAttempts } from './deleteOldAttempts';
import { recoveryRoutes } from './recovery/routes';
import { fiscalRegisterRoutes } from './routes';
import { setFiscalRegisterCommand } from './setFiscalRegister';
import { enqueueDueQueues } from './worker/enqueueDueQueues';
import { processFiscalQueue } from './worker/processFiscalQueue';

/** Sends the documents that `fiscal` queues to the register, and records the outcomes. */
export const fiscalRegisterModule: ServerModule = {
  routes: [...fiscalRegisterRoutes, ...recoveryRoutes],
  jobHandlers: [
    defineJobHandler(fiscalQueueJob, ({ services, organisation }) =>
      processFiscalQueue(services, organisation.id),
    ),
  ],
  periodicTasks: [
    { name: 'enqueue_due_fiscal_queues', intervalMs: 500, run: enqueueDueQueues },
    { name: 'delete_old_fiscal_attempts', intervalMs: DAY_MS, run: deleteOldAttempts },
  ],
  cliCommands: [setFiscalRegisterCommand],
};
