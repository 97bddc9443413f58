import {
  markNotificationsReadSchema,
  registerPushTokenSchema,
} from '@domkrat/core/notifications/schemas';
import { z } from 'zod';
import { defineProtectedRoute, defineWriteRoute } from '../../http/defineRoute';
import { registerPushToken } from './pushTokens';
import { matchOwnNotifications } from './queries';
import { notifications } from '../../database/schema/notifications';

export const notificationRoutes = [
  defineWriteRoute({
    method: 'post',
    path: '/notifications/mark-read',
    summary: "Mark the caller's notifications as read",
    permission: 'authenticated',
    body: markNotificationsReadSchema,
    response: z.null(),
    async write(context, { body }) {
      await context.database
        .update(notifications)
        .set({ is_read: true })
        .where(matchOwnNotifications(context, body.ids));
      return context.employee.id;
    },
    read: () => null,
  }),

  defineProtectedRoute({
    method: 'post',
    path: '/push-tokens',
    summary: 'Register this device with the push gateway',
    permission: 'authenticated',
    body: registerPushTokenSchema,
    envelope: 'data',
    response: z.null(),
    async respond(context, { body, response }) {
      await registerPushToken(context, body);
      response.json({ data: null });
    },
  }),
];
