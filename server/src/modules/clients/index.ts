import { clients, vehicles } from '../../database/schema/clients';
import type { ServerModule } from '../../serverModule';
import { listClientsByIds, listVehiclesByIds } from './queries';
import { clientRoutes } from './routes';

export const clientModule: ServerModule = {
  routes: clientRoutes,
  syncSources: [
    { name: 'clients', keyColumns: clients, loadRows: listClientsByIds },
    { name: 'vehicles', keyColumns: vehicles, loadRows: listVehiclesByIds },
  ],
};
