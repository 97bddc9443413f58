import { MINUTE_MS } from '@domkrat/core/common/localTime';
import type { ServerModule } from '../../serverModule';
import { markOverduePlans } from './instalments/markOverduePlans';
import { paymentRoutes } from './routes';

export const paymentModule: ServerModule = {
  routes: paymentRoutes,
  periodicTasks: [{ name: 'mark_overdue_plans', intervalMs: MINUTE_MS, run: markOverduePlans }],
};
