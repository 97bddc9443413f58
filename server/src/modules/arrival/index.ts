import type { ServerModule } from '../../serverModule';
import { arrivalRoutes } from './routes';

export const arrivalModule: ServerModule = { routes: arrivalRoutes };
