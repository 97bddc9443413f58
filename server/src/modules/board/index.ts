import type { ServerModule } from '../serverModule';
import { listColumnsByIds } from './queries';
import { boardColumns } from './tables';

export const boardModule: ServerModule = {
  syncSources: [{ name: 'board_columns', keyColumns: boardColumns, loadRows: listColumnsByIds }],
};
