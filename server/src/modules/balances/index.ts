import type { ServerModule } from '../../serverModule';
import { balanceRoutes } from './routes';

export const balanceModule: ServerModule = { routes: balanceRoutes };
