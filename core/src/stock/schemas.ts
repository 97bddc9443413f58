import { z } from 'zod';
import { UNITS } from '../common/quantity';

export const MOVEMENT_TYPES = ['in', 'out', 'adjust', 'return'] as const;
export type MovementType = (typeof MOVEMENT_TYPES)[number];

/** The kind of document that a movement's `ref_id` refers to, or the reason when it has none. */
export const MOVEMENT_SOURCES = [
  'order',
  'refund',
  'goods_receipt',
  'supplier_return',
  'stocktake',
  'opening_stock',
  'write_off',
  'adjustment',
] as const;
export type MovementSource = (typeof MOVEMENT_SOURCES)[number];

export const categorySchema = z
  .object({ id: z.string(), name: z.string(), revision: z.number() })
  .meta({ id: 'Category' });
export type Category = z.output<typeof categorySchema>;

export const itemSchema = z
  .object({
    id: z.string(),
    category_id: z.string().nullable(),
    name: z.string(),
    sku: z.string(),
    barcode: z.string(),
    manufacturer: z.string(),
    storage_location: z.string(),
    unit: z.enum(UNITS),
    qty: z.number(),
    min_qty: z.number(),
    price: z.number(),
    /** The moving average. Omitted without `cost.view`. */
    cost: z.number().optional(),
    promo_pct: z.number().nullable(),
    photos: z.array(z.string()),
    archived: z.boolean(),
    revision: z.number(),
  })
  .meta({ id: 'Item' });
export type Item = z.output<typeof itemSchema>;
