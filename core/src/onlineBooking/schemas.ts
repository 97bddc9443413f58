import { z } from 'zod';
import { idSchema } from '../common/fieldSchemas';
import { bookingSchema } from '../schedule/schemas';

const MAX_SERVICE_COUNT = 50;

export const onlineBookingSettingsSchema = z
  .object({
    is_enabled: z.boolean(),
    service_ids: z.array(z.string()),
    /** Null while `is_enabled` is false. Enabling the page again restores the same URL. */
    url: z.string().nullable(),
  })
  .meta({ id: 'OnlineBookingSettings' });
export type OnlineBookingSettings = z.output<typeof onlineBookingSettingsSchema>;

export const saveOnlineBookingSchema = z
  .object({
    is_enabled: z.boolean(),
    service_ids: z.array(idSchema).max(MAX_SERVICE_COUNT, `Не больше ${MAX_SERVICE_COUNT} работ`),
  })
  .refine(({ is_enabled, service_ids }) => !is_enabled || service_ids.length > 0, {
    path: ['service_ids'],
    error: 'Выберите хотя бы одну работу',
  });
export type SaveOnlineBookingInput = z.output<typeof saveOnlineBookingSchema>;

export const answeredRequestSchema = bookingSchema.extend({
  /** False when no messenger can take the answer, so an employee has to call. */
  is_client_notified: z.boolean(),
});
export type AnsweredRequest = z.output<typeof answeredRequestSchema>;
