import { z } from 'zod';
import {
  amountSchema,
  idSchema,
  positiveAmountSchema,
  shortTextSchema,
} from '../common/fieldSchemas';
import { fiscalDocumentSummarySchema } from '../fiscal/schemas';
import { ORDER_KINDS } from '../orders/schemas';
import { paymentSchema, TENDER_METHODS } from '../payments/schemas';
import { writeKeySchema } from '../sync/writeStatus';

export const SHIFT_STATUSES = ['open', 'closed'] as const;

/** The kinds that an employee records on the shift screen. */
export const CASH_TRANSFER_KINDS = ['collection', 'deposit'] as const;
export type CashTransferKind = (typeof CASH_TRANSFER_KINDS)[number];

export const CASH_COLLECTION_KINDS = [
  ...CASH_TRANSFER_KINDS,
  'payroll',
  'supplier',
  'expense',
] as const;
export type CashCollectionKind = (typeof CASH_COLLECTION_KINDS)[number];

export const CASH_COLLECTION_LABELS: Record<CashCollectionKind, string> = {
  collection: 'Инкассация',
  deposit: 'Внесение',
  payroll: 'Зарплата',
  supplier: 'Оплата поставщику',
  expense: 'Расход',
};

/** Where the money of a payout, a supplier payment or an expense comes from. */
export const PAYMENT_SOURCES = ['till', 'external'] as const;
export type PaymentSource = (typeof PAYMENT_SOURCES)[number];

export const PAYMENT_SOURCE_LABELS: Record<PaymentSource, string> = {
  till: 'Из кассы',
  external: 'Не из кассы',
};

export const paymentSourceSchema = z.enum(PAYMENT_SOURCES, 'Выберите, откуда взяты деньги');

export const cashCollectionSchema = z
  .object({
    id: z.string(),
    shift_id: z.string(),
    kind: z.enum(CASH_COLLECTION_KINDS),
    /** Positive when cash leaves the till. */
    amount: z.number(),
    /** The payout, supplier payment or expense that moved the cash, or the reversed transfer. */
    ref_id: z.string().nullable(),
    comment: z.string(),
    created_by: z.string(),
    at: z.string(),
  })
  .meta({ id: 'CashCollection' });
export type CashCollection = z.output<typeof cashCollectionSchema>;

/** The totals stored at a close have no key for a method or a kind that was added later. */
const totalSchema = z.number().default(0);
const amountByMethodSchema = z.record(z.enum(TENDER_METHODS), totalSchema);

export const shiftTotalsSchema = z
  .object({
    /** Money received, net of refunds and method corrections. */
    takings: amountByMethodSchema,
    /** Money refunded, as positive amounts. */
    refunds: amountByMethodSchema,
    payment_count: z.number(),
    /** Handed over on credit, net of its returns in the same shift. It is not part of `takings`. */
    credit_amount: z.number(),
    /** Positive when cash left the till. */
    collections: z.record(z.enum(CASH_COLLECTION_KINDS), totalSchema),
  })
  .meta({ id: 'ShiftTotals' });
export type ShiftTotals = z.output<typeof shiftTotalsSchema>;

export const cashShiftSchema = z
  .object({
    id: z.string(),
    number: z.number(),
    status: z.enum(SHIFT_STATUSES),
    opened_by: z.string(),
    opened_at: z.string(),
    closed_by: z.string().nullable(),
    closed_at: z.string().nullable(),
    /** The numbers of all Z reports of the shift. See `getZReportNumbers`. */
    z_ref: z.string().nullable(),
    /** The closing report. Null while the shift is open. */
    z_report: fiscalDocumentSummarySchema
      .pick({ id: true, status: true, receipt_ref: true, failure_reason: true })
      .nullable(),
    /** The receipts that belong to no order, such as that of a repaid advance. */
    receipts: z.array(fiscalDocumentSummarySchema),
    /** Why the register has not finished printing a document that it registered. */
    print_failure_reason: z.string().nullable(),
    revision: z.number(),
    // The remaining fields are omitted unless `canViewShiftAmounts` is true for the caller.
    float: z.number().optional(),
    /** `float` minus the cash counted at the previous close; 0 for the first shift. */
    float_difference: z.number().optional(),
    expected_cash: z.number().optional(),
    counted_cash: z.number().nullable().optional(),
    /** Counted minus expected cash. */
    cash_difference: z.number().nullable().optional(),
    totals: shiftTotalsSchema.optional(),
    collections: z.array(cashCollectionSchema).optional(),
  })
  .meta({ id: 'CashShift' });
export type CashShift = z.output<typeof cashShiftSchema>;

export const shiftPaymentSchema = paymentSchema
  .extend({
    /** Omitted unless `canViewShiftAmounts` is true for the caller. */
    amount: z.number().optional(),
    order_number: z.number(),
    order_kind: z.enum(ORDER_KINDS),
  })
  .meta({ id: 'ShiftPayment' });
export type ShiftPayment = z.output<typeof shiftPaymentSchema>;

export const openShiftSchema = z.object({ id: idSchema.optional(), float: amountSchema });
export type OpenShiftInput = z.output<typeof openShiftSchema>;

export const cashTransferSchema = z.object({
  id: idSchema.optional(),
  kind: z.enum(CASH_TRANSFER_KINDS).default('collection'),
  /** Positive for both kinds. */
  amount: positiveAmountSchema,
  comment: shortTextSchema.default(''),
});
export type CashTransferInput = z.output<typeof cashTransferSchema>;

export const unconfirmedWritesSchema = z.object({
  /** The money writes for which this phone has no definite answer. They replace its last report. */
  idempotency_keys: z.array(writeKeySchema.shape.idempotency_key).max(100),
});

export const closeShiftSchema = z.object({
  counted_cash: amountSchema,
  /** Closes the shift although a write that another phone has reported has not arrived. */
  ignore_unconfirmed_writes: z.boolean().optional(),
});
export type CloseShiftInput = z.output<typeof closeShiftSchema>;
