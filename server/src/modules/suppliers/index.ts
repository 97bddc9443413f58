import { listRowsByIds } from '../../database/rowsById';
import { suppliers } from '../../database/schema/suppliers';
import type { ServerModule } from '../../serverModule';
import { supplierOrderRoutes } from './orderRoutes';
import { supplierRoutes } from './routes';

export const supplierModule: ServerModule = {
  routes: [...supplierRoutes, ...supplierOrderRoutes],
  syncSources: [
    {
      name: 'suppliers',
      keyColumns: suppliers,
      permission: 'suppliers.manage',
      loadRows: (context, ids) => listRowsByIds(context, suppliers, ids),
    },
  ],
};
