import type { ServerModule } from '../../serverModule';
import { paymentRoutes } from './routes';

export const paymentModule: ServerModule = { routes: paymentRoutes };
