import { z } from 'zod';

export const auditEntrySchema = z
  .object({
    id: z.string(),
    /** `<entity>.<past participle>`, such as `order.cancelled`. */
    action: z.string(),
    entity_id: z.string(),
    order_id: z.string().nullable(),
    /** Null when a job or a webhook made the change. */
    employee_id: z.string().nullable(),
    details: z.record(z.string(), z.unknown()),
    at: z.string(),
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.output<typeof auditEntrySchema>;
