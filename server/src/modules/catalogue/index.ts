import { catalogueServices, servicePackages } from '../../database/schema/catalogue';
import type { ServerModule } from '../../serverModule';
import { listPackageRowsByIds, listServiceRowsByIds } from './queries';
import { catalogueRoutes } from './routes';

export const catalogueModule: ServerModule = {
  routes: catalogueRoutes,
  syncSources: [
    { name: 'services', keyColumns: catalogueServices, loadRows: listServiceRowsByIds },
    { name: 'service_packages', keyColumns: servicePackages, loadRows: listPackageRowsByIds },
  ],
};
