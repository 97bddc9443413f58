import { z } from 'zod';
import { MOVEMENT_SOURCES } from '../schemas';

export const stockLotSchema = z
  .object({
    id: z.string(),
    source: z.enum(MOVEMENT_SOURCES),
    /** The goods receipt or the stocktake that created the lot. */
    ref_id: z.string().nullable(),
    supplier_name: z.string().nullable(),
    remaining_qty: z.number(),
    remaining_value: z.number(),
    /** The cost of one unit. */
    cost: z.number(),
    is_cost_unknown: z.boolean(),
    at: z.string(),
  })
  .meta({ id: 'StockLot' });
export type StockLot = z.output<typeof stockLotSchema>;
