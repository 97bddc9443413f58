import { DAY_MS } from '@domkrat/core/common/localTime';
import { eq } from 'drizzle-orm';
import { notifications } from '../../database/schema/notifications';
import type { ServerModule } from '../../serverModule';
import { addRetentionPeriod } from '../../syncSource';
import { deleteUncachedRows } from '../../writes/deleteUncachedRows';
import { listOwnNotificationsByIds } from './queries';
import { notificationRoutes } from './routes';
import { sendPushHandler } from './sendPush';

export const notificationModule: ServerModule = {
  routes: notificationRoutes,
  jobHandlers: [sendPushHandler],
  periodicTasks: [
    {
      name: 'delete_old_notifications',
      intervalMs: DAY_MS,
      run: (services) => deleteUncachedRows(services, notifications),
    },
  ],
  syncSources: [
    {
      name: 'notifications',
      keyColumns: notifications,
      matchCachedRows: (context) => eq(notifications.employee_id, context.employee.id),
      selectCacheExpiry: () => addRetentionPeriod(notifications.created_at),
      loadRows: listOwnNotificationsByIds,
    },
  ],
};
