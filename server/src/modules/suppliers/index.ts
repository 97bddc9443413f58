import { listRowsByIds } from '../../database/rowsById';
import { suppliers } from '../../database/schema/suppliers';
import type { ServerModule } from '../../serverModule';
import { parseNoteRoute } from './notes/parseNoteRoute';
import { supplierOrderRoutes } from './orderRoutes';
import { supplierRoutes } from './routes';

export const supplierModule: ServerModule = {
  routes: [...supplierRoutes, ...supplierOrderRoutes, parseNoteRoute],
  syncSources: [
    {
      name: 'suppliers',
      keyColumns: suppliers,
      permission: 'suppliers.manage',
      loadRows: (context, ids) => listRowsByIds(context, suppliers, ids),
    },
  ],
};
