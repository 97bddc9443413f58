import { z } from 'zod';
import { pageQuerySchema, patchShape } from '../api/envelope';
import {
  amountSchema,
  idSchema,
  instantSchema,
  localDateSchema,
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
import { originSchema } from '../stock/origin';
import { createItemSchema } from '../stock/schemas';
import { calculateSupplyTotal } from './supplyTotal';

export const MAX_SUPPLY_LINE_COUNT = 200;

export const SUPPLIER_ORDER_STATUSES = ['draft', 'sent', 'received'] as const;
export type SupplierOrderStatus = (typeof SUPPLIER_ORDER_STATUSES)[number];

export const SUPPLIER_ENTRY_TYPES = ['goods_receipt', 'return', 'payment', 'opening_debt'] as const;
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
  /** The order line for which the part is bought. */
  order_line_id: idSchema.nullish(),
});
export type SupplyLine = z.output<typeof supplyLineSchema>;

const TOTAL_LIMIT_MESSAGE = 'Итог больше 99 999 999,99 ₽';

export const supplyTotalSchema = z.number().max(MAX_AMOUNT, TOTAL_LIMIT_MESSAGE);

export function createLinesSchema<Line extends z.ZodType<{ qty: number; price?: number }>>(
  lineSchema: Line,
): z.ZodArray<Line> {
  return z
    .array(lineSchema)
    .min(1, 'Добавьте хотя бы один товар')
    .max(MAX_SUPPLY_LINE_COUNT, `Не больше ${MAX_SUPPLY_LINE_COUNT} позиций`)
    .refine((lines) => calculateSupplyTotal(lines) <= MAX_AMOUNT, TOTAL_LIMIT_MESSAGE);
}

const supplyLinesSchema = createLinesSchema(supplyLineSchema).refine(
  (lines) => new Set(lines.map((line) => line.order_line_id ?? line.item_id)).size === lines.length,
  'Товар указан дважды',
);

export const storedLineSchema = z.object({
  item_id: z.string(),
  qty: z.number(),
  price: z.number(),
});

const supplierOrderLineSchema = storedLineSchema.extend({
  received_qty: z.number(),
  order_line_id: z.string().nullish(),
});
export type SupplierOrderLine = z.output<typeof supplierOrderLineSchema>;

export const supplierOrderSchema = z
  .object({
    id: z.string(),
    number: z.number(),
    supplier_id: z.string(),
    status: z.enum(SUPPLIER_ORDER_STATUSES),
    lines: z.array(supplierOrderLineSchema),
    expected_at: z.string().nullable(),
    /** The delivery note numbers of the order's goods receipts, separated by commas. */
    invoice_no: z.string(),
    comment: z.string(),
    created_at: z.string(),
  })
  .meta({ id: 'SupplierOrder' });
export type SupplierOrder = z.output<typeof supplierOrderSchema>;

export const supplyDocumentSchema = z.object({
  id: idSchema.optional(),
  supplier_id: idSchema,
  lines: supplyLinesSchema,
  comment: shortTextSchema.optional(),
});
export type SupplyDocumentInput = z.output<typeof supplyDocumentSchema>;

export const createSupplierOrderSchema = supplyDocumentSchema.extend({
  status: z.enum(['draft', 'sent']).optional(),
  expected_at: instantSchema.nullish(),
});
export type CreateSupplierOrderInput = z.output<typeof createSupplierOrderSchema>;

export const updateSupplierOrderSchema = z.object({
  changed_fields: z
    .object({
      lines: supplyLinesSchema,
      comment: shortTextSchema,
      expected_at: instantSchema.nullable(),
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

const MISSING_PRICE_ISSUE = { path: ['price'], error: 'Укажите закупочную цену' };

const receivedLineSchema = z
  .object({
    item_id: idSchema,
    qty: positiveQtySchema,
    price: amountSchema.optional(),
    /** With VAT. It takes precedence over `price`. */
    total: amountSchema.optional(),
    /** The order line for which the part was bought. */
    order_line_id: idSchema.nullish(),
    /** As the supplier prints them. They match `item_id` in its later delivery notes. */
    name: shortTextSchema.optional(),
    sku: shortTextSchema.optional(),
    /** The item's units in one printed unit. It is saved with the match, and `qty` includes it. */
    pack_size: positiveQtySchema.optional(),
    /** A line with either value replaces both in its item. */
    ...originSchema.partial().shape,
  })
  .refine((line) => line.price !== undefined || line.total !== undefined, MISSING_PRICE_ISSUE);

export const receivedItemSchema = createItemSchema
  .pick({
    name: true,
    sku: true,
    barcode: true,
    manufacturer: true,
    unit: true,
    is_marked: true,
  })
  .extend({
    id: idSchema,
    /** The sale price. By default it follows the organisation's markup. */
    price: amountSchema.nullish(),
  });
export type ReceivedItemInput = z.output<typeof receivedItemSchema>;

export const goodsReceiptSchema = supplyDocumentSchema.extend({
  supplier_order_id: idSchema.optional(),
  invoice_no: shortTextSchema.optional(),
  invoice_date: localDateSchema.nullish(),
  lines: createLinesSchema(receivedLineSchema),
  /** Created first, so that `lines` can name their ids. Needs `stock.edit`. */
  new_items: z.array(receivedItemSchema).max(MAX_SUPPLY_LINE_COUNT).optional(),
  /** Creates the supplier `supplier_id` with this name. */
  new_supplier_name: nameSchema.optional(),
  /** Stored if the supplier has no INN. */
  supplier_tax_id: taxIdSchema.optional(),
  /** The goods receipt that this one corrects, which is reversed. */
  replaced_entry_id: idSchema.optional(),
});
export type GoodsReceiptInput = z.output<typeof goodsReceiptSchema>;

const returnedLineSchema = z
  .object({
    item_id: idSchema,
    qty: positiveQtySchema,
    price: amountSchema.optional(),
    /** The received line whose price and lot the return takes. */
    goods_receipt_line_id: idSchema.nullish(),
  })
  .refine((line) => line.price !== undefined || line.goods_receipt_line_id, MISSING_PRICE_ISSUE);

export const supplierReturnSchema = supplyDocumentSchema.extend({
  lines: createLinesSchema(returnedLineSchema),
});
export type SupplierReturnInput = z.output<typeof supplierReturnSchema>;

export const supplierPaymentSchema = z.object({
  id: idSchema.optional(),
  supplier_id: idSchema,
  amount: positiveAmountSchema,
  payment_source: paymentSourceSchema,
  comment: shortTextSchema.optional(),
});
export type SupplierPaymentInput = z.output<typeof supplierPaymentSchema>;

export const supplierOpeningDebtSchema = supplierPaymentSchema.omit({ payment_source: true });
export type SupplierOpeningDebtInput = z.output<typeof supplierOpeningDebtSchema>;

const supplierEntryLineSchema = storedLineSchema.extend({
  /** A reversal repeats the line ids of its entry. */
  id: z.string(),
  total: z.number(),
  order_line_id: z.string().nullish(),
  goods_receipt_line_id: z.string().nullish(),
  name: z.string().optional(),
  sku: z.string().optional(),
  /** The sent orders that the line delivers, in an entry without `supplier_order_id`. */
  deliveries: z.array(z.object({ supplier_order_id: z.string(), qty: z.number() })).optional(),
});
export type SupplierEntryLine = z.output<typeof supplierEntryLineSchema>;

export const supplierEntrySchema = z
  .object({
    id: z.string(),
    supplier_id: z.string(),
    supplier_order_id: z.string().nullable(),
    type: z.enum(SUPPLIER_ENTRY_TYPES),
    /** Negative in a reversal. */
    amount: z.number(),
    debt_after: z.number(),
    lines: z.array(supplierEntryLineSchema),
    invoice_no: z.string(),
    /** The date printed on the delivery note. The entry itself is dated `at`. */
    invoice_date: z.string().nullable(),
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

/** A line of a goods receipt that a return can name. */
export const returnableLineSchema = z
  .object({
    id: z.string(),
    /** The received quantity, less earlier returns. */
    qty: z.number(),
    price: z.number(),
    invoice_no: z.string(),
    received_at: z.string(),
  })
  .meta({ id: 'ReturnableLine' });
export type ReturnableLine = z.output<typeof returnableLineSchema>;

export const returnableLineQuerySchema = z.object({ item_id: idSchema });
