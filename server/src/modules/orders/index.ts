import { workOrders } from '../../database/schema/orders';
import type { ServerModule } from '../../serverModule';
import { lineRoutes } from './lineRoutes';
import { markingRoutes } from './marking/routes';
import { orderRoutes } from './routes';
import { orderSyncSource } from './syncSource';

export const orderModule: ServerModule = {
  routes: [...orderRoutes, ...lineRoutes, ...markingRoutes],
  syncSources: [orderSyncSource],
  mergeReferences: [
    { entity: 'client', table: workOrders, column: workOrders.client_id },
    { entity: 'vehicle', table: workOrders, column: workOrders.vehicle_id },
  ],
};
