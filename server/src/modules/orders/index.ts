import type { ServerModule } from '../../serverModule';
import { lineRoutes } from './lineRoutes';
import { orderRoutes } from './routes';
import { orderSyncSource } from './syncSource';

export const orderModule: ServerModule = {
  routes: [...orderRoutes, ...lineRoutes],
  syncSources: [orderSyncSource],
};
