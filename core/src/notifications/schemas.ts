import { z } from 'zod';
import { idSchema, nameSchema } from '../common/fieldSchemas';

export const NOTIFICATION_KINDS = [
  'order_assigned',
  'parts_arrived',
  'part_requested',
  'booking_assigned',
  'booking_changed',
  'booking_requested',
  'payout_pending',
  'receipt_failed',
  'procedure_published',
  'message_received',
  'recommendation_answered',
  'low_rating',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const notificationSchema = z
  .object({
    id: z.string(),
    kind: z.enum(NOTIFICATION_KINDS),
    title: z.string(),
    body: z.string(),
    /** The screen to open: its `domkrat://` link without the scheme. */
    screen_path: z.string(),
    is_read: z.boolean(),
    created_at: z.string(),
    revision: z.number(),
  })
  .meta({ id: 'Notification' });
export type Notification = z.output<typeof notificationSchema>;

export const markNotificationsReadSchema = z.object({ ids: z.array(idSchema).min(1).max(10_000) });

export const registerPushTokenSchema = z.object({ value: nameSchema, platform: nameSchema });
