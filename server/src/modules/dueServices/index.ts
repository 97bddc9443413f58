import { dueServices } from '../../database/schema/dueServices';
import type { ServerModule } from '../../serverModule';
import { rebuildHandler } from './rebuildJob';
import { dueServiceRoutes } from './routes';

export const dueServiceModule: ServerModule = {
  routes: dueServiceRoutes,
  jobHandlers: [rebuildHandler],
  mergeReferences: [{ entity: 'vehicle', table: dueServices, column: dueServices.vehicle_id }],
};
