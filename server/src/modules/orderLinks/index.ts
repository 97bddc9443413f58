import { orderLinks } from '../../database/schema/clientPage';
import type { ServerModule } from '../../serverModule';

export const orderLinkModule: ServerModule = {
  mergeReferences: [{ entity: 'client', table: orderLinks, column: orderLinks.client_id }],
};
