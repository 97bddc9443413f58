import { boardColumns } from '../../database/schema/board';
import type { ServerModule } from '../../serverModule';
import { listColumnsByIds } from './queries';
import { boardRoutes } from './routes';

export const boardModule: ServerModule = {
  routes: boardRoutes,
  syncSources: [{ name: 'board_columns', keyColumns: boardColumns, loadRows: listColumnsByIds }],
};
