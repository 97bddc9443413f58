import { HOUR_MS } from '@domkrat/core/common/localTime';
import type { ServerModule } from '../../serverModule';
import { deleteExpiredCredentials } from './deleteExpiredCredentials';
import { authRoutes } from './routes';

export const authModule: ServerModule = {
  routes: authRoutes,
  periodicTasks: [
    { name: 'delete_expired_credentials', intervalMs: HOUR_MS, run: deleteExpiredCredentials },
  ],
};
