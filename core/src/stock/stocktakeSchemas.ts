import { z } from 'zod';
import { editTimeShape } from '../api/envelope';
import { idSchema, instantSchema, qtySchema } from '../common/fieldSchemas';

const countSchema = z.object({
  item_id: idSchema,
  counted_qty: qtySchema,
  counted_at: instantSchema.optional(),
});
export type CountInput = z.output<typeof countSchema>;

export const postStocktakeSchema = z.object({
  id: idSchema.optional(),
  lines: z
    .array(countSchema)
    .min(1, 'Посчитайте хотя бы один товар')
    .refine(
      (lines) => new Set(lines.map((line) => line.item_id)).size === lines.length,
      'Товар указан дважды',
    ),
  ...editTimeShape,
});
export type PostStocktakeInput = z.output<typeof postStocktakeSchema>;

export const stocktakeLineSchema = z
  .object({
    id: z.string(),
    item_id: z.string(),
    counted_qty: z.number(),
    counted_at: z.string(),
    /** Counted minus the quantity at `counted_at`, with the movements that arrived later. */
    difference_qty: z.number(),
    /** The signed value of `difference_qty`. Omitted without `cost.view`, as is `cost`. */
    difference_amount: z.number().optional(),
    /** The item's cost when the stocktake was posted. */
    cost: z.number().optional(),
    is_skipped: z.boolean(),
  })
  .meta({ id: 'StocktakeLine' });
export type StocktakeLine = z.output<typeof stocktakeLineSchema>;

/** Counts are numbers of items. Amounts are at cost, positive, and omitted without `cost.view`. */
const stocktakeTotalsSchema = z.object({
  shortage_count: z.number(),
  shortage_amount: z.number().optional(),
  surplus_count: z.number(),
  surplus_amount: z.number().optional(),
});
export type StocktakeTotals = z.output<typeof stocktakeTotalsSchema>;

export const stocktakeSummarySchema = stocktakeTotalsSchema
  .extend({
    id: z.string(),
    number: z.number(),
    line_count: z.number(),
    created_by: z.string(),
    created_at: z.string(),
  })
  .meta({ id: 'StocktakeSummary' });
export type StocktakeSummary = z.output<typeof stocktakeSummarySchema>;

export const stocktakeSchema = stocktakeSummarySchema
  .extend({ lines: z.array(stocktakeLineSchema) })
  .meta({ id: 'Stocktake' });
export type Stocktake = z.output<typeof stocktakeSchema>;
