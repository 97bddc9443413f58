import type { ServerModule } from '../../serverModule';
import { bankTransferRoutes } from './routes';

export const bankTransferModule: ServerModule = { routes: bankTransferRoutes };
