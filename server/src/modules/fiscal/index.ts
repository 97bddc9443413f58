import { defineJobHandler } from '../../jobs/job';
import type { ServerModule } from '../../serverModule';
import { fiscalQueueJob } from './queueJob';
import { fiscalRoutes } from './routes';
import { setFiscalRegisterCommand } from './setFiscalRegister';
import { enqueueDueQueues } from './worker/enqueueDueQueues';
import { processFiscalQueue } from './worker/processFiscalQueue';

export const fiscalModule: ServerModule = {
  routes: fiscalRoutes,
  jobHandlers: [
    defineJobHandler(fiscalQueueJob, ({ services, organisation }) =>
      processFiscalQueue(services, organisation.id),
    ),
  ],
  periodicTasks: [{ name: 'enqueue_due_fiscal_queues', intervalMs: 500, run: enqueueDueQueues }],
  cliCommands: [setFiscalRegisterCommand],
};
