import { listRowsByIds } from '../../database/rowsById';
import { boardColumns } from '../../database/schema/board';
import type { ServerModule } from '../../serverModule';
import { boardRoutes } from './routes';

export const boardModule: ServerModule = {
  routes: boardRoutes,
  syncSources: [
    {
      name: 'board_columns',
      keyColumns: boardColumns,
      loadRows: (context, ids) => listRowsByIds(context, boardColumns, ids),
    },
  ],
};
