import { z } from 'zod';
import { shortTextSchema } from '../common/fieldSchemas';
import { UNITS } from '../common/quantity';
import { TAX_SYSTEMS, VAT_RATES } from '../organisations/schemas';
import { paymentSchema, RECEIPT_STATUSES } from '../payments/schemas';
import { FAILURE_REASONS } from './failureReasons';
import { parseReceiptQr, receiptQrFieldsSchema } from './receiptQr';

/** A `reversal` cancels a receipt that the register issued after the director recorded another. */
export const RECEIPT_KINDS = [
  'prepayment',
  'settlement',
  'credit_payment',
  'return',
  'reversal',
] as const;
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
export type FiscalDocumentStatus = (typeof FISCAL_DOCUMENT_STATUSES)[number];

export const FISCAL_DOCUMENT_KIND_LABELS: Record<FiscalDocumentKind, string> = {
  prepayment: 'Чек предоплаты',
  settlement: 'Чек при выдаче',
  credit_payment: 'Чек по рассрочке',
  return: 'Чек возврата',
  reversal: 'Отмена дубля чека',
  opening_report: 'Открытие смены',
  cash_in: 'Внесение',
  cash_out: 'Выплата',
  z_report: 'Z-отчёт',
};

/** Names what a receipt is for, after «к» or «по». */
export function formatReceiptSubject(orderNumber: number | null): string {
  return orderNumber === null ? 'авансу клиента' : `заказу № ${orderNumber}`;
}

export const RECEIPT_RETRY_PERMISSIONS = ['till.operate', 'payments.refund'] as const;
export const CODE_REPLACEMENT_PERMISSIONS = ['till.operate', 'orders.manage'] as const;
export const REGISTER_STATUS_PERMISSIONS = ['till.operate', 'settings.manage'] as const;

export function isDocumentUnresolved({ status }: { status: FiscalDocumentStatus }): boolean {
  return status === 'pending' || status === 'failed';
}

export const receiptPositionSchema = z.object({
  /** The order line; null for the single position of a prepayment or a credit payment. */
  line_id: z.string().nullable(),
  name: z.string(),
  unit: z.enum(UNITS),
  price: z.number(),
  quantity: z.number(),
  amount: z.number(),
  /** FFD tag 1212. */
  payment_object: z.enum([
    'commodity',
    'service',
    'payment',
    'commodityWithMarking',
    'commodityWithoutMarking',
    'exciseWithMarking',
    'exciseWithoutMarking',
  ]),
  marking_code: z.string().optional(),
  /** Set for goods on a receipt with a `buyer`, as is the next field. */
  country_code: z.string().optional(),
  customs_declaration: z.string().optional(),
});
export type ReceiptPosition = z.output<typeof receiptPositionSchema>;

/** The amounts of a receipt in kopecks. */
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
  /** A company or a sole trader: FFD tags 1227 and 1228. */
  buyer: z.object({ name: z.string(), tax_id: z.string() }).optional(),
});
export type ReceiptContent = z.output<typeof receiptContentSchema>;

export const taxSettingsSchema = z.object({
  tax_system: z.enum(TAX_SYSTEMS),
  vat_rate: z.enum(VAT_RATES),
});
export type TaxSettings = z.output<typeof taxSettingsSchema>;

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

/** The optional fields are known only from the register's own response. */
export const fiscalDetailsSchema = receiptQrFieldsSchema.extend({
  registration_number: z.string().optional(),
  shift_number: z.number().optional(),
  receipt_number: z.number().optional(),
});
export type FiscalDetails = z.output<typeof fiscalDetailsSchema>;

export const fiscalDocumentSchema = fiscalDocumentSummarySchema
  .extend({
    order_number: z.number().nullable(),
    operator_name: z.string(),
    content: receiptContentSchema.nullable(),
    fiscal_details: fiscalDetailsSchema.nullable(),
    /** The register's own description of the last error. */
    failure_detail: z.string().nullable(),
    /** The codes that the register refused at the last attempt. */
    rejected_marking_codes: z.array(z.string()),
    tax_settings: taxSettingsSchema.nullable(),
    is_correction: z.boolean(),
    /** Set on the two receipts that cancel and reissue a receipt with a wrong payment method. */
    corrected_document_id: z.string().nullable(),
    /** The director who recorded a receipt issued elsewhere. */
    resolved_by: z.string().nullable(),
  })
  .meta({ id: 'FiscalDocument' });
export type FiscalDocument = z.output<typeof fiscalDocumentSchema>;

export const paymentReceiptSchema = paymentSchema.extend({
  receipt_status: z.enum(RECEIPT_STATUSES),
  receipt_error: z.enum(FAILURE_REASONS).optional(),
});
export type PaymentReceipt = z.output<typeof paymentReceiptSchema>;

export const resolveReceiptSchema = z.object({
  qr: shortTextSchema
    .transform(parseReceiptQr)
    .pipe(z.object(receiptQrFieldsSchema.shape, 'Это не QR-код кассового чека')),
});

export const REGISTER_SHIFT_STATES = ['closed', 'opened', 'expired'] as const;
export type RegisterShiftState = (typeof REGISTER_SHIFT_STATES)[number];

export const registerDiagnosticsSchema = z.object({
  shift_state: z.enum(REGISTER_SHIFT_STATES),
  has_paper: z.boolean(),
  is_cover_open: z.boolean(),
  fn_number: z.string(),
  fn_valid_until: z.string(),
  ffd_version: z.string(),
  /** Documents that the fiscal data operator has not received yet. */
  ofd_unsent_count: z.number(),
});
export type RegisterDiagnostics = z.output<typeof registerDiagnosticsSchema>;

export const registerStatusSchema = z
  .object({
    failure_reason: z.enum(FAILURE_REASONS).nullable(),
    /** Null when the register did not answer. */
    diagnostics: registerDiagnosticsSchema.nullable(),
    checked_at: z.string(),
  })
  .meta({ id: 'RegisterStatus' });
export type RegisterStatus = z.output<typeof registerStatusSchema>;
