import { MINUTE_MS } from '@domkrat/core/common/localTime';
import type { ServerModule } from '../../serverModule';
import { accrueBasePay } from './accrueBasePay';
import { payrollRoutes } from './routes';
import { payEntrySyncSource } from './syncSource';

export const payrollModule: ServerModule = {
  routes: payrollRoutes,
  syncSources: [payEntrySyncSource],
  periodicTasks: [{ name: 'accrue_base_pay', intervalMs: MINUTE_MS, run: accrueBasePay }],
};
