import { z } from 'zod';
import { UNITS } from '../common/quantity';

export const serviceSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    unit: z.enum(UNITS),
    /** The price of one unit. */
    price: z.number(),
    labour_hours: z.number(),
    archived: z.boolean(),
    revision: z.number(),
  })
  .meta({ id: 'Service' });
export type Service = z.output<typeof serviceSchema>;
