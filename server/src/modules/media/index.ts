import type { ServerModule } from '../serverModule';
import { mediaRoutes } from './routes';

export const mediaModule: ServerModule = { routes: mediaRoutes };
