import { listRowsByIds } from '../../database/rowsById';
import { clients, vehicles } from '../../database/schema/clients';
import type { ServerModule } from '../../serverModule';
import { clientRoutes } from './routes';

export const clientModule: ServerModule = {
  routes: clientRoutes,
  syncSources: [
    {
      name: 'clients',
      keyColumns: clients,
      loadRows: (context, ids) => listRowsByIds(context, clients, ids),
    },
    {
      name: 'vehicles',
      keyColumns: vehicles,
      loadRows: (context, ids) => listRowsByIds(context, vehicles, ids),
    },
  ],
};
