import { z } from 'zod';
import { pageQuerySchema, patchShape } from '../api/envelope';
import {
  amountSchema,
  idSchema,
  nameSchema,
  notesSchema,
  phoneSchema,
  positiveAmountSchema,
  positiveQtySchema,
  shortTextSchema,
} from '../common/fieldSchemas';
import { MAX_AMOUNT } from '../common/money';
import { taxIdSchema } from '../organisations/settingsSchemas';
import { PAYMENT_SOURCES, paymentSourceSchema } from '../shifts/schemas';
import { calculateSupplyTotal } from './supplyTotal';

export const MAX_SUPPLY_LINE_COUNT = 200;

export const SUPPLIER_ORDER_STATUSES = ['draft', 'sent', 'received'] as const;
export type SupplierOrderStatus = (typeof SUPPLIER_ORDER_STATUSES)[number];

export const SUPPLIER_ENTRY_TYPES = ['goods_receipt', 'return', 'payment'] as const;
export type SupplierEntryType = (typeof SUPPLIER_ENTRY_TYPES)[number];

export const supplierSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    phone: z.string().nullable(),
    tax_id: z.string(),
    notes: z.string(),
    /** Negative after an overpayment. */
    debt: z.number(),
    archived: z.boolean(),
    revision: z.number(),
  })
  .meta({ id: 'Supplier' });
export type Supplier = z.output<typeof supplierSchema>;

export const supplierFieldsSchema = z.object({
  name: nameSchema,
  phone: phoneSchema.nullable(),
  tax_id: taxIdSchema,
  notes: notesSchema,
});
export type SupplierFields = z.output<typeof supplierFieldsSchema>;

export const createSupplierSchema = supplierFieldsSchema
  .partial()
  .extend({ id: idSchema.optional(), name: nameSchema });
export type CreateSupplierInput = z.output<typeof createSupplierSchema>;

export const updateSupplierSchema = z.object({
  changed_fields: supplierFieldsSchema.extend({ archived: z.boolean() }).partial().strict(),
  ...patchShape,
});
export type UpdateSupplierInput = z.output<typeof updateSupplierSchema>;

/** A line of an order, a goods receipt or a return. `price` is the purchase price of one unit. */
export const supplyLineSchema = z.object({
  item_id: idSchema,
  qty: positiveQtySchema,
  price: amountSchema,
});
export type SupplyLine = z.output<typeof supplyLineSchema>;

const supplyLinesSchema = z
  .array(supplyLineSchema)
  .min(1, 'Добавьте хотя бы один товар')
  .max(MAX_SUPPLY_LINE_COUNT, `Не больше ${MAX_SUPPLY_LINE_COUNT} позиций`)
  .refine(
    (lines) => new Set(lines.map((line) => line.item_id)).size === lines.length,
    'Товар указан дважды',
  )
  .refine((lines) => calculateSupplyTotal(lines) <= MAX_AMOUNT, 'Итог больше 99 999 999,99 ₽');

const storedLineSchema = z.object({ item_id: z.string(), qty: z.number(), price: z.number() });

const supplierOrderLineSchema = storedLineSchema.extend({ received_qty: z.number() });
export type SupplierOrderLine = z.output<typeof supplierOrderLineSchema>;

export const supplierOrderSchema = z
  .object({
    id: z.string(),
    number: z.number(),
    supplier_id: z.string(),
    status: z.enum(SUPPLIER_ORDER_STATUSES),
    lines: z.array(supplierOrderLineSchema),
    /** The delivery note numbers of the order's goods receipts, separated by commas. */
    invoice_no: z.string(),
    comment: z.string(),
    created_at: z.string(),
  })
  .meta({ id: 'SupplierOrder' });
export type SupplierOrder = z.output<typeof supplierOrderSchema>;

/** The body of a new order and of a return. */
export const supplyDocumentSchema = z.object({
  id: idSchema.optional(),
  supplier_id: idSchema,
  lines: supplyLinesSchema,
  comment: shortTextSchema.optional(),
});
export type SupplyDocumentInput = z.output<typeof supplyDocumentSchema>;

export const updateSupplierOrderSchema = z.object({
  changed_fields: z
    .object({
      lines: supplyLinesSchema,
      comment: shortTextSchema,
      status: z.enum(SUPPLIER_ORDER_STATUSES),
    })
    .partial()
    .strict(),
});
export type SupplierOrderChanges = z.output<typeof updateSupplierOrderSchema>['changed_fields'];

export const supplierOrderQuerySchema = pageQuerySchema.extend({
  supplier_id: idSchema.optional(),
  is_open: z.stringbool().optional(),
});
export type SupplierOrderQuery = z.output<typeof supplierOrderQuerySchema>;

export const goodsReceiptSchema = supplyDocumentSchema.extend({
  supplier_order_id: idSchema.optional(),
  invoice_no: shortTextSchema.optional(),
});
export type GoodsReceiptInput = z.output<typeof goodsReceiptSchema>;

export const supplierPaymentSchema = z.object({
  id: idSchema.optional(),
  supplier_id: idSchema,
  amount: positiveAmountSchema,
  payment_source: paymentSourceSchema,
  comment: shortTextSchema.optional(),
});
export type SupplierPaymentInput = z.output<typeof supplierPaymentSchema>;

export const supplierEntrySchema = z
  .object({
    id: z.string(),
    supplier_id: z.string(),
    supplier_order_id: z.string().nullable(),
    type: z.enum(SUPPLIER_ENTRY_TYPES),
    /** Negative in a reversal. */
    amount: z.number(),
    debt_after: z.number(),
    lines: z.array(storedLineSchema),
    invoice_no: z.string(),
    payment_source: z.enum(PAYMENT_SOURCES).nullable(),
    comment: z.string(),
    reversed_entry_id: z.string().nullable(),
    reversed_at: z.string().nullable(),
    created_by: z.string(),
    at: z.string(),
  })
  .meta({ id: 'SupplierEntry' });
export type SupplierEntry = z.output<typeof supplierEntrySchema>;

export const supplierEntryQuerySchema = pageQuerySchema.extend({
  supplier_order_id: idSchema.optional(),
  /** Selects the goods receipts with this delivery note number that are not reversed. */
  invoice_no: nameSchema.optional(),
});
export type SupplierEntryQuery = z.output<typeof supplierEntryQuerySchema>;
