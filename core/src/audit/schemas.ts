import { z } from 'zod';
import { pageQuerySchema } from '../api/envelope';
import { idSchema, localDateSchema } from '../common/fieldSchemas';
import { AUDIT_KINDS } from './auditKinds';

export const auditEntrySchema = z
  .object({
    id: z.string(),
    /** `<entity>.<past participle>`, such as `order.cancelled`. */
    action: z.string(),
    entity_id: z.string(),
    order_id: z.string().nullable(),
    /** Null when a client, a job or a webhook made the change. */
    employee_id: z.string().nullable(),
    details: z.record(z.string(), z.unknown()),
    at: z.string(),
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.output<typeof auditEntrySchema>;

export const auditLogEntrySchema = auditEntrySchema
  .extend({ kind: z.enum(AUDIT_KINDS).nullable(), order_number: z.number().nullable() })
  .meta({ id: 'AuditLogEntry' });
export type AuditLogEntry = z.output<typeof auditLogEntrySchema>;

export const auditLogQuerySchema = pageQuerySchema.extend({
  kind: z.enum(AUDIT_KINDS).optional(),
  /** The author of the change. */
  employee_id: idSchema.optional(),
  start_date: localDateSchema.optional(),
  /** Inclusive. */
  end_date: localDateSchema.optional(),
});
export type AuditLogQuery = z.output<typeof auditLogQuerySchema>;
