import { categories, items } from '../../database/schema/stock';
import type { ServerModule } from '../../serverModule';
import { listActiveCategoriesByIds, listItemsByIds } from './queries';
import { stockRoutes } from './routes';

export const stockModule: ServerModule = {
  routes: stockRoutes,
  syncSources: [
    { name: 'categories', keyColumns: categories, loadRows: listActiveCategoriesByIds },
    { name: 'items', keyColumns: items, loadRows: listItemsByIds },
  ],
};
