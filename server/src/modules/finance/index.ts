import type { ServerModule } from '../../serverModule';
import { expenseRoutes } from './expenses/routes';
import { reportRoutes } from './reportRoutes';

export const financeModule: ServerModule = { routes: [...expenseRoutes, ...reportRoutes] };
