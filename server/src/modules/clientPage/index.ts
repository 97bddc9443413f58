import type { ServerModule } from '../../serverModule';
import { linkRoutes } from './linkRoutes';
import { pageRoutes } from './pageRoutes';

export const clientPageModule: ServerModule = { routes: [...linkRoutes, ...pageRoutes] };
