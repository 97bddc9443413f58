import { z } from 'zod';

/** A vehicle is listed and its owner is reminded this many days before a due date. */
export const REMINDER_LEAD_DAYS = 14;

export const dueServiceSchema = z
  .object({
    service_id: z.string(),
    name: z.string(),
    /** The date of the last handover that included the service. */
    performed_date: z.string(),
    due_date: z.string(),
    /** Null without `interval_km` or without a credible mileage on `performed_date`. */
    due_mileage: z.number().nullable(),
  })
  .meta({ id: 'DueService' });
export type DueService = z.output<typeof dueServiceSchema>;

/** A vehicle whose owner is worth a call. `id` is the vehicle's id. */
export const dueVehicleSchema = z
  .object({
    id: z.string(),
    /** `date` is the due date of a service, or the date on which urgent work was declined. */
    jobs: z.array(
      z.object({ service_id: z.string().nullable(), name: z.string(), date: z.string() }),
    ),
  })
  .meta({ id: 'DueVehicle' });
export type DueVehicle = z.output<typeof dueVehicleSchema>;
