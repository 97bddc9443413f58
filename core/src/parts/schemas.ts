import { z } from 'zod';
import { editTimeShape } from '../api/envelope';
import {
  amountSchema,
  idSchema,
  nameSchema,
  positiveAmountSchema,
  positiveQtySchema,
  shortTextSchema,
} from '../common/fieldSchemas';
import { paymentSourceSchema } from '../shifts/schemas';
import { supplyDocumentSchema } from '../suppliers/schemas';
import { calculateSupplyTotal } from '../suppliers/supplyTotal';

/** The fields of a made-to-order item and of its order line. */
export const partFieldsSchema = z.object({
  name: nameSchema,
  sku: shortTextSchema.optional(),
  manufacturer: shortTextSchema.optional(),
  qty: positiveQtySchema,
  supplier_id: idSchema.nullish(),
  expected_cost: amountSchema.nullish(),
  price: positiveAmountSchema.nullish(),
});
export type PartFields = z.output<typeof partFieldsSchema>;

/** Without a `price` it is a request for someone else to price the part. */
export const addPartSchema = partFieldsSchema.extend({
  /** The id of both the line and the item. */
  id: idSchema.optional(),
  mechanic_id: idSchema.nullish(),
  ...editTimeShape,
});
export type AddPartInput = z.output<typeof addPartSchema>;

export const pricePartSchema = partFieldsSchema.extend({
  price: positiveAmountSchema,
  ...editTimeShape,
});
export type PricePartInput = z.output<typeof pricePartSchema>;

export const cashPurchaseSchema = supplyDocumentSchema
  .extend({ payment_source: paymentSourceSchema })
  .refine(({ lines }) => calculateSupplyTotal(lines) > 0, {
    path: ['lines'],
    error: 'Укажите закупочную цену',
  });
export type CashPurchaseInput = z.output<typeof cashPurchaseSchema>;

export const unfittedPartSchema = z
  .object({
    /** The id of the stock lot. */
    id: z.string(),
    item_id: z.string(),
    qty: z.number(),
    value: z.number(),
    supplier_id: z.string(),
    goods_receipt_line_id: z.string(),
    received_at: z.string(),
  })
  .meta({ id: 'UnfittedPart' });
export type UnfittedPart = z.output<typeof unfittedPartSchema>;
