import type { ServerModule } from '../../serverModule';
import { partRoutes } from './routes';

export const partModule: ServerModule = { routes: partRoutes };
