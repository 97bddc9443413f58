import type { ServerModule } from '../../serverModule';
import { lineRoutes } from './lineRoutes';
import { markingRoutes } from './marking/routes';
import { orderRoutes } from './routes';
import { orderSyncSource } from './syncSource';

export const orderModule: ServerModule = {
  routes: [...orderRoutes, ...lineRoutes, ...markingRoutes],
  syncSources: [orderSyncSource],
};
