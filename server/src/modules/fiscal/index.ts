import type { ServerModule } from '../../serverModule';
import { fiscalRoutes } from './routes';

export const fiscalModule: ServerModule = { routes: fiscalRoutes };
