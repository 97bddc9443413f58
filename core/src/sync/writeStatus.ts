import { z } from 'zod';
import { notesSchema } from '../common/fieldSchemas';

export const writeKeySchema = z.object({ idempotency_key: z.string().regex(/^[ -~]{1,200}$/) });

export const discardWriteSchema = writeKeySchema.extend({
  /** What the write was, for the audit log. */
  description: notesSchema.default(''),
});
export type DiscardWriteInput = z.output<typeof discardWriteSchema>;

export const writeStatusSchema = z
  .object({
    /** A write that is `not_received` can still arrive. A `discarded` one is refused if it does. */
    status: z.enum(['applied', 'not_received', 'discarded']),
    /** The revision that applied or discarded the write. */
    revision: z.number().nullable(),
  })
  .meta({ id: 'WriteStatus' });
export type WriteStatus = z.output<typeof writeStatusSchema>;
