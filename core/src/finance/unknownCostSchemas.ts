import { z } from 'zod';
import { pageQuerySchema } from '../api/envelope';
import { orderLineSchema } from '../orders/schemas';
import { itemSchema } from '../stock/schemas';
import { dateRangeSchema } from './dateRanges';

export const unknownCostCountsSchema = z
  .object({
    /** Lines that were handed over in the period. */
    line_count: z.number(),
    /** Items that are in stock now, or that were written off or found missing. */
    item_count: z.number(),
  })
  .meta({ id: 'UnknownCostCounts' });
export type UnknownCostCounts = z.output<typeof unknownCostCountsSchema>;

export const unknownCostLineQuerySchema = dateRangeSchema.safeExtend(pageQuerySchema.shape);
export type UnknownCostLineQuery = z.output<typeof unknownCostLineQuerySchema>;

export const unknownCostLineSchema = orderLineSchema
  .pick({ id: true, order_id: true, name: true, qty: true, unit: true, price: true, total: true })
  .extend({ order_number: z.number(), closed_at: z.string().nullable() })
  .meta({ id: 'UnknownCostLine' });
export type UnknownCostLine = z.output<typeof unknownCostLineSchema>;

export const unknownCostItemSchema = itemSchema
  .pick({ id: true, name: true, sku: true, qty: true, unit: true, price: true, revision: true })
  .meta({ id: 'UnknownCostItem' });
export type UnknownCostItem = z.output<typeof unknownCostItemSchema>;
