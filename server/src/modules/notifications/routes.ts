import { notificationEndpoints } from '@domkrat/core/notifications/endpoints';
import { notifications } from '../../database/schema/notifications';
import { defineWriteRoute } from '../../http/defineRoute';
import { matchOwnNotifications } from './queries';

export const notificationRoutes = [
  defineWriteRoute({
    ...notificationEndpoints.markNotificationsRead,
    summary: "Mark the caller's notifications as read",
    permission: 'authenticated',
    async write(context, { body }) {
      await context.database
        .update(notifications)
        .set({ is_read: true })
        .where(matchOwnNotifications(context, body.ids));
      return context.employee.id;
    },
    read: () => null,
  }),
];
