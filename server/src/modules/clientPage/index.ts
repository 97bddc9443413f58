import type { ServerModule } from '../../serverModule';
import { bookingPageRoutes } from './booking/routes';
import { dispatcherRoutes } from './dispatcher/routes';
import { linkRoutes } from './linkRoutes';
import { pageRoutes } from './pageRoutes';

export const clientPageModule: ServerModule = {
  routes: [...linkRoutes, ...pageRoutes, ...dispatcherRoutes, ...bookingPageRoutes],
};
