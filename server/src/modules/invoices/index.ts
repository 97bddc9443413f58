import { invoices } from '../../database/schema/invoices';
import type { ServerModule } from '../../serverModule';
import { invoiceRoutes } from './routes';

export const invoiceModule: ServerModule = {
  routes: invoiceRoutes,
  mergeReferences: [{ entity: 'client', table: invoices, column: invoices.client_id }],
};
