import { z } from 'zod';
import {
  idSchema,
  monthSchema,
  positiveAmountSchema,
  shortTextSchema,
} from '../common/fieldSchemas';
import { PAYMENT_SOURCES, paymentSourceSchema } from '../shifts/schemas';

export const MIN_FINE_COMMENT_LENGTH = 5;

/** The types that an employee with `payroll.manage` records. Only the server creates accruals. */
export const MANUAL_PAY_ENTRY_TYPES = ['bonus', 'fine', 'advance', 'salary'] as const;
export type ManualPayEntryType = (typeof MANUAL_PAY_ENTRY_TYPES)[number];

export const PAY_ENTRY_TYPES = ['accrual', ...MANUAL_PAY_ENTRY_TYPES] as const;
export type PayEntryType = (typeof PAY_ENTRY_TYPES)[number];

export const PAY_ENTRY_TYPE_LABELS: Record<PayEntryType, string> = {
  accrual: 'Начислено',
  bonus: 'Премия',
  fine: 'Штраф',
  advance: 'Аванс',
  salary: 'Зарплата',
};

export const PAY_ENTRY_STATUSES = ['pending', 'confirmed'] as const;

export const ACCRUAL_KINDS = ['service', 'promo', 'turnover', 'base_pay'] as const;

/** Why an order's pay changed. `fault_change` corrects who is at fault in a warranty order. */
export const ACCRUAL_REASONS = ['handover', 'refund', 'reassignment', 'fault_change'] as const;
export type AccrualReason = (typeof ACCRUAL_REASONS)[number];

const basePayTermsSchema = z.object({
  monthly_base_pay: z.number(),
  worked_day_count: z.number(),
  scheduled_day_count: z.number(),
});
export type BasePayTerms = z.output<typeof basePayTermsSchema>;

export const payEntrySchema = z
  .object({
    id: z.string(),
    employee_id: z.string(),
    type: z.enum(PAY_ENTRY_TYPES),
    /** Positive for every type. Negative in a reversal and in a reduction of an accrual. */
    amount: z.number(),
    /** In an accrual from an order, the name of the line. */
    comment: z.string(),
    status: z.enum(PAY_ENTRY_STATUSES),
    period: z.string(),
    /** The local date of `created_at`. It can lie outside `period`. */
    date: z.string(),
    accrual_kind: z.enum(ACCRUAL_KINDS).nullable(),
    accrual_reason: z.enum(ACCRUAL_REASONS).nullable(),
    order_id: z.string().nullable(),
    order_number: z.number().nullable(),
    is_warranty: z.boolean(),
    /** The employee's share of the line after this entry. */
    share_pct: z.number().nullable(),
    /** The amount to which `rate_pct` was applied. */
    line_amount: z.number().nullable(),
    rate_pct: z.number().nullable(),
    /** In base pay, the terms of the month so far. Null in a month that was accrued in full. */
    base_pay_terms: basePayTermsSchema.nullable(),
    /** Null unless the entry is a payout. */
    payment_source: z.enum(PAYMENT_SOURCES).nullable(),
    /** In a reversal, the entry that it reverses. */
    reversed_entry_id: z.string().nullable(),
    reversed_at: z.string().nullable(),
    confirmed_at: z.string().nullable(),
    created_by: z.string().nullable(),
    created_at: z.string(),
    revision: z.number(),
  })
  .meta({ id: 'PayEntry' });
export type PayEntry = z.output<typeof payEntrySchema>;

export const createPayEntrySchema = z
  .object({
    id: idSchema.optional(),
    employee_id: idSchema,
    type: z.enum(MANUAL_PAY_ENTRY_TYPES, 'Выберите вид записи'),
    amount: positiveAmountSchema,
    period: monthSchema,
    comment: shortTextSchema.default(''),
    payment_source: paymentSourceSchema.default('external'),
  })
  .refine(({ type, comment }) => type !== 'fine' || comment.length >= MIN_FINE_COMMENT_LENGTH, {
    path: ['comment'],
    error: `Укажите причину штрафа: не меньше ${MIN_FINE_COMMENT_LENGTH} символов`,
  });
export type CreatePayEntryInput = z.output<typeof createPayEntrySchema>;

export const payPeriodQuerySchema = z.object({ period: monthSchema });

const payTotalsSchema = z.record(z.enum(PAY_ENTRY_TYPES), z.number());
export type PayTotals = z.output<typeof payTotalsSchema>;

const payBalanceSchema = z.object({
  period: z.string(),
  totals: payTotalsSchema,
  /** The balance of all periods, including those after `period`. */
  total_balance: z.number(),
  /** The balance of all periods before `period`. */
  opening_balance: z.number(),
  /** The negative balance of the preceding period, or 0. */
  carried_over: z.number(),
  /** Includes `carried_over` and pending payouts. */
  balance: z.number(),
  /** The earlier periods with a positive balance, oldest first. */
  unpaid_periods: z.array(z.object({ period: z.string(), balance: z.number() })),
});
export type PayBalance = z.output<typeof payBalanceSchema>;

export const payrollSummarySchema = payBalanceSchema
  .extend({ employee_id: z.string(), pending_payout_count: z.number() })
  .meta({ id: 'PayrollSummary' });
export type PayrollSummary = z.output<typeof payrollSummarySchema>;

export const payslipSchema = payBalanceSchema
  .extend({
    employee_id: z.string(),
    entries: z.array(payEntrySchema),
    has_more_entries: z.boolean(),
  })
  .meta({ id: 'Payslip' });
export type Payslip = z.output<typeof payslipSchema>;

export const payslipQuerySchema = payPeriodQuerySchema.extend({
  /** Returns only the newest entries. The totals always cover the whole period. */
  entry_limit: z.coerce.number().int().min(1).max(200).optional(),
});
export type PayslipQuery = z.output<typeof payslipQuerySchema>;
