import { and, eq, gte } from 'drizzle-orm';
import { notifications } from '../../database/schema/notifications';
import type { ServerModule } from '../../serverModule';
import { getRetentionStart } from '../../syncSource';
import { listOwnNotificationsByIds } from './queries';
import { notificationRoutes } from './routes';
import { sendPushHandler } from './sendPush';

export const notificationModule: ServerModule = {
  routes: notificationRoutes,
  jobHandlers: [sendPushHandler],
  syncSources: [
    {
      name: 'notifications',
      keyColumns: notifications,
      matchCachedRows: (context) =>
        and(
          eq(notifications.employee_id, context.employee.id),
          gte(notifications.created_at, getRetentionStart(context)),
        ),
      loadRows: listOwnNotificationsByIds,
    },
  ],
};
