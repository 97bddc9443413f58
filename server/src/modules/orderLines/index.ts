import { saleEntries } from '../../database/schema/payments';
import type { ServerModule } from '../../serverModule';

export const orderLineModule: ServerModule = {
  mergeReferences: [{ entity: 'client', table: saleEntries, column: saleEntries.client_id }],
};
