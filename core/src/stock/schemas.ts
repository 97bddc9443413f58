import { z } from 'zod';
import { editTimeShape, patchShape } from '../api/envelope';
import {
  amountSchema,
  idSchema,
  nameSchema,
  percentSchema,
  positiveQtySchema,
  qtySchema,
  shortTextSchema,
  signedQtySchema,
  unitSchema,
} from '../common/fieldSchemas';
import { UNITS } from '../common/quantity';
import { photoIdsSchema } from '../media/schemas';
import { originSchema } from './origin';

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

export const categoryFieldsSchema = z.object({ name: nameSchema });
export type CategoryFields = z.output<typeof categoryFieldsSchema>;

export const createCategorySchema = categoryFieldsSchema.extend({ id: idSchema.optional() });
export type CreateCategoryInput = z.output<typeof createCategorySchema>;

export const updateCategorySchema = z.object({ changed_fields: categoryFieldsSchema.strict() });

export const itemSchema = z
  .object({
    id: z.string(),
    category_id: z.string().nullable(),
    name: z.string(),
    sku: z.string(),
    /** Other articles of the same part, which search and delivery notes also match. */
    alternative_skus: z.array(z.string()),
    barcode: z.string(),
    manufacturer: z.string(),
    storage_location: z.string(),
    unit: z.enum(UNITS),
    qty: z.number(),
    min_qty: z.number(),
    price: z.number(),
    /** The value of the lots on hand per unit. Omitted without `cost.view`, as is the next field. */
    cost: z.number().optional(),
    is_cost_unknown: z.boolean().optional(),
    promo_pct: z.number().nullable(),
    /** True for a part that was created for one order. */
    is_made_to_order: z.boolean(),
    /** The supplier from which the item is ordered by default. */
    supplier_id: z.string().nullable(),
    /** Each unit needs its «Честный знак» code before the sale. */
    is_marked: z.boolean(),
    /** Changes FFD tag 1212 of a marked item, such as motor oil. */
    is_excisable: z.boolean(),
    country_code: z.string(),
    customs_declaration: z.string(),
    /** The marking code of the container from which the item is sold by measure. */
    open_container_code: z.string().nullable(),
    photos: z.array(z.string()),
    archived: z.boolean(),
    revision: z.number(),
  })
  .meta({ id: 'Item' });
export type Item = z.output<typeof itemSchema>;

export const itemFieldsSchema = z.object({
  name: nameSchema,
  category_id: idSchema.nullable(),
  sku: shortTextSchema,
  alternative_skus: z.array(nameSchema).max(20, 'Не больше 20 артикулов').optional(),
  barcode: shortTextSchema,
  manufacturer: shortTextSchema,
  storage_location: shortTextSchema,
  unit: unitSchema,
  min_qty: qtySchema,
  price: amountSchema,
  /** Needs `cost.view`. */
  cost: amountSchema,
  promo_pct: percentSchema.nullable(),
  is_made_to_order: z.boolean().optional(),
  supplier_id: idSchema.nullish(),
  is_marked: z.boolean().optional(),
  is_excisable: z.boolean().optional(),
  ...originSchema.partial().shape,
});

export const createItemSchema = itemFieldsSchema.partial().extend({
  id: idSchema.optional(),
  name: nameSchema,
  price: amountSchema,
  opening_qty: qtySchema.optional(),
  photos: photoIdsSchema.optional(),
  ...editTimeShape,
});
export type CreateItemInput = z.output<typeof createItemSchema>;

export const updateItemSchema = z.object({
  changed_fields: itemFieldsSchema.extend({ archived: z.boolean() }).partial().strict(),
  ...patchShape,
});
export type UpdateItemInput = z.output<typeof updateItemSchema>;

export const addItemPhotosSchema = z.object({ photo_ids: photoIdsSchema, ...editTimeShape });

const reasonSchema = shortTextSchema.min(1, 'Укажите причину');

export const writeOffSchema = z.object({
  qty: positiveQtySchema,
  comment: reasonSchema,
  ...editTimeShape,
});

export const adjustmentSchema = writeOffSchema.extend({
  /** Signed: negative when stock decreases. */
  qty: signedQtySchema.refine((qty) => qty !== 0, 'Количество не может быть нулевым'),
});
export type AdjustmentInput = z.output<typeof adjustmentSchema>;

export const stockMovementSchema = z
  .object({
    id: z.string(),
    item_id: z.string(),
    type: z.enum(MOVEMENT_TYPES),
    source: z.enum(MOVEMENT_SOURCES),
    ref_id: z.string().nullable(),
    /** The number of the order or the stocktake that `ref_id` refers to. */
    document_number: z.number().nullable(),
    qty: z.number(),
    /** The cost of one unit. Omitted without `cost.view`. */
    cost: z.number().optional(),
    comment: z.string(),
    created_by: z.string().nullable(),
    at: z.string(),
  })
  .meta({ id: 'StockMovement' });
export type StockMovement = z.output<typeof stockMovementSchema>;

export const priceChangeSchema = z
  .object({
    id: z.string(),
    item_id: z.string(),
    price: z.number(),
    created_by: z.string().nullable(),
    at: z.string(),
  })
  .meta({ id: 'PriceChange' });
export type PriceChange = z.output<typeof priceChangeSchema>;
