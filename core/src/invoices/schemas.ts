import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { clientSchema } from '../clients/schemas';
import { idSchema } from '../common/fieldSchemas';
import { organisationSchema, VAT_RATES } from '../organisations/schemas';

export const INVOICE_STATUSES = ['unpaid', 'paid', 'cancelled'] as const;

export const MAX_INVOICE_ORDER_COUNT = 500;

export const invoiceSellerSchema = organisationSchema.pick({
  name: true,
  legal_name: true,
  tax_id: true,
  registration_number: true,
  address: true,
  phone: true,
  bank_name: true,
  bank_bic: true,
  bank_account: true,
  correspondent_account: true,
  kpp: true,
});
export type InvoiceSeller = z.output<typeof invoiceSellerSchema>;

export const invoiceBuyerSchema = clientSchema.pick({
  name: true,
  tax_id: true,
  kpp: true,
  address: true,
});
export type InvoiceBuyer = z.output<typeof invoiceBuyerSchema>;

const invoiceLineSchema = z.object({
  order_id: z.string(),
  order_number: z.number(),
  description: z.string(),
  vat_rate: z.enum(VAT_RATES),
  /** The order's `amount_due` when the invoice was issued. */
  amount: z.number(),
  /** The unpaid remainder of `amount`. */
  amount_due: z.number(),
});
export type InvoiceLine = z.output<typeof invoiceLineSchema>;

export const invoiceSummarySchema = z
  .object({
    id: z.string(),
    number: z.number(),
    client_id: z.string(),
    date: z.string(),
    status: z.enum(INVOICE_STATUSES),
    total: z.number(),
    amount_due: z.number(),
    order_ids: z.array(z.string()),
    created_at: z.string(),
  })
  .meta({ id: 'InvoiceSummary' });
export type InvoiceSummary = z.output<typeof invoiceSummarySchema>;

export const invoiceSchema = invoiceSummarySchema
  .extend({
    seller: invoiceSellerSchema,
    buyer: invoiceBuyerSchema,
    lines: z.array(invoiceLineSchema),
    cancellation_reason: z.string().nullable(),
  })
  .meta({ id: 'Invoice' });
export type Invoice = z.output<typeof invoiceSchema>;

export const createInvoiceSchema = z.object({
  id: idSchema.optional(),
  client_id: idSchema,
  order_ids: z
    .array(idSchema)
    .min(1, 'Выберите заказы')
    .max(MAX_INVOICE_ORDER_COUNT, `Не больше ${MAX_INVOICE_ORDER_COUNT} заказов в одном счёте`)
    .refine((ids) => uniq(ids).length === ids.length, 'Заказ указан дважды'),
});
export type CreateInvoiceInput = z.output<typeof createInvoiceSchema>;
