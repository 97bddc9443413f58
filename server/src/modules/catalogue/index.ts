import { listRowsByIds } from '../../database/rowsById';
import { catalogueServices, servicePackages } from '../../database/schema/catalogue';
import type { ServerModule } from '../../serverModule';
import { catalogueRoutes } from './routes';

export const catalogueModule: ServerModule = {
  routes: catalogueRoutes,
  syncSources: [
    {
      name: 'services',
      keyColumns: catalogueServices,
      loadRows: (context, ids) => listRowsByIds(context, catalogueServices, ids),
    },
    {
      name: 'service_packages',
      keyColumns: servicePackages,
      loadRows: (context, ids) => listRowsByIds(context, servicePackages, ids),
    },
  ],
};
