import { z } from 'zod';

/** Calls are visible to employees who edit clients or the schedule. */
export const CALL_PERMISSIONS = ['clients.edit', 'schedule.edit'] as const;

export const CALL_DIRECTIONS = ['in', 'out'] as const;

/**
 * By ascending precedence. The first four come from PBX events and the last two from the call's
 * history record. `cancelled` is low because it can mean that a colleague answered.
 */
export const CALL_STATUSES = [
  'ringing',
  'cancelled',
  'in_progress',
  'completed',
  'missed',
  'answered',
] as const;
export type CallStatus = (typeof CALL_STATUSES)[number];

export const callSchema = z
  .object({
    id: z.string(),
    direction: z.enum(CALL_DIRECTIONS),
    /** Null for a hidden or invalid number, and without `clients.view_contacts`. */
    phone: z.string().nullable(),
    /** These two identify the caller for an employee who may not see `phone`. */
    phone_suffix: z.string().nullish(),
    client_id: z.string().optional(),
    status: z.enum(CALL_STATUSES),
    started_at: z.string(),
    duration_seconds: z.number(),
    /** When an employee marked the missed call as returned. */
    returned_at: z.string().nullable(),
    revision: z.number(),
  })
  .meta({ id: 'Call' });
export type Call = z.output<typeof callSchema>;

export const setCallReturnedSchema = z.object({ is_returned: z.boolean() });
