import { z } from 'zod';
import { UNITS } from '../common/quantity';

export const RECEIPT_KINDS = ['prepayment', 'settlement', 'credit_payment', 'return'] as const;
export type ReceiptKind = (typeof RECEIPT_KINDS)[number];

export const FISCAL_DOCUMENT_KINDS = [
  ...RECEIPT_KINDS,
  'opening_report',
  'cash_in',
  'cash_out',
  'z_report',
] as const;
export type FiscalDocumentKind = (typeof FISCAL_DOCUMENT_KINDS)[number];

export const FISCAL_DOCUMENT_STATUSES = ['pending', 'fiscalised', 'failed', 'skipped'] as const;

export const receiptPositionSchema = z.object({
  /** The order line; null for the single position of a prepayment or a credit payment. */
  line_id: z.string().nullable(),
  name: z.string(),
  unit: z.enum(UNITS),
  price: z.number(),
  quantity: z.number(),
  amount: z.number(),
  /** FFD tag 1212. */
  payment_object: z.enum(['commodity', 'service', 'payment']),
});
export type ReceiptPosition = z.output<typeof receiptPositionSchema>;

/** The amounts of a receipt in kopecks. Tax settings are applied when it is sent. */
export const receiptContentSchema = z.object({
  /** FFD tag 1214. */
  payment_method: z.enum([
    'fullPrepayment',
    'prepayment',
    'advance',
    'fullPayment',
    'partialPayment',
    'credit',
    'creditPayment',
  ]),
  positions: z.array(receiptPositionSchema),
  tenders: z.object({
    cash: z.number(),
    electronically: z.number(),
    prepaid: z.number(),
    credit: z.number(),
  }),
  /** The phone or email for the electronic receipt. */
  contact: z.string().nullable(),
});
export type ReceiptContent = z.output<typeof receiptContentSchema>;

export const fiscalDocumentSummarySchema = z
  .object({
    id: z.string(),
    kind: z.enum(FISCAL_DOCUMENT_KINDS),
    status: z.enum(FISCAL_DOCUMENT_STATUSES),
    order_id: z.string().nullable(),
    shift_id: z.string(),
    amount: z.number(),
    receipt_ref: z.string().nullable(),
    failure_reason: z.string().nullable(),
    next_attempt_at: z.string().nullable(),
    created_at: z.string(),
  })
  .meta({ id: 'FiscalDocumentSummary' });
export type FiscalDocumentSummary = z.output<typeof fiscalDocumentSummarySchema>;
