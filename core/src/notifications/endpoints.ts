import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import { markNotificationsReadSchema, registerPushTokenSchema } from './schemas';

export const notificationEndpoints = {
  markNotificationsRead: {
    method: 'post',
    path: '/notifications/mark-read',
    envelope: 'write',
    body: markNotificationsReadSchema,
    response: z.null(),
  },
  registerPushToken: {
    method: 'post',
    path: '/push-tokens',
    envelope: 'data',
    body: registerPushTokenSchema,
    response: z.null(),
  },
} as const satisfies Endpoints;
