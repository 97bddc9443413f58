import type { ServerModule } from '../../serverModule';
import { offerRoutes } from './routes';

/** The use cases of a recommendation that price its offer or turn it into an order line. */
export const offerModule: ServerModule = { routes: offerRoutes };
