import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { PAYMENT_METHOD_RULES, PAYMENT_METHOD_TABLE } from './methods';

export const PAYMENT_METHODS = PAYMENT_METHOD_TABLE.map((rule) => rule.method);
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

const TENDER_RULES = PAYMENT_METHOD_TABLE.filter((rule) => rule.shiftTotal === 'takings');

/** The methods by which the till takes and refunds money. */
export const TENDER_METHODS = TENDER_RULES.map((rule) => rule.method);
export type TenderMethod = (typeof TENDER_METHODS)[number];

export function isTenderMethod(method: PaymentMethod): method is TenderMethod {
  return TENDER_METHODS.some((tenderMethod) => tenderMethod === method);
}

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = mapValues(
  PAYMENT_METHOD_RULES,
  (rule) => rule.label,
);

/** A refund is negative. A correction is one of the two entries that replace a wrong method. */
export const PAYMENT_KINDS = ['payment', 'refund', 'correction'] as const;

export const RECEIPT_STATUSES = ['pending', 'fiscalised', 'failed'] as const;

export const paymentSchema = z
  .object({
    id: z.string(),
    order_id: z.string(),
    /** Null for an allocation, as are the three receipt fields. */
    shift_id: z.string().nullable(),
    /** Set on an allocation: a part of a transfer that moves between the advance and the order. */
    bank_transfer_id: z.string().nullable(),
    kind: z.enum(PAYMENT_KINDS),
    method: z.enum(PAYMENT_METHODS),
    amount: z.number(),
    /** Set on both entries of a correction. */
    corrected_payment_id: z.string().nullable(),
    fiscal_document_id: z.string().nullable(),
    receipt_status: z.enum(RECEIPT_STATUSES).nullable(),
    receipt_ref: z.string().nullable(),
    created_by: z.string(),
    created_at: z.string(),
  })
  .meta({ id: 'Payment' });
export type Payment = z.output<typeof paymentSchema>;

export const PLAN_STATUSES = ['active', 'overdue', 'closed'] as const;

export const instalmentSchema = z.object({ due_date: z.string(), amount: z.number() });
export type Instalment = z.output<typeof instalmentSchema>;

export const instalmentPlanSchema = z
  .object({
    id: z.string(),
    order_id: z.string(),
    total: z.number(),
    paid: z.number(),
    next_due: z.string().nullable(),
    status: z.enum(PLAN_STATUSES),
    instalments: z.array(instalmentSchema),
  })
  .meta({ id: 'InstalmentPlan' });
export type InstalmentPlan = z.output<typeof instalmentPlanSchema>;

/** `restored` returns spent points to the client; `revoked` takes earned points back. */
export const LOYALTY_ENTRY_KINDS = [
  'earned',
  'spent',
  'restored',
  'revoked',
  'opening',
  'adjusted',
] as const;
export type LoyaltyEntryKind = (typeof LOYALTY_ENTRY_KINDS)[number];

export const loyaltyEntrySchema = z
  .object({
    id: z.string(),
    client_id: z.string(),
    /** Null for an opening balance and an adjustment. */
    order_id: z.string().nullable(),
    order_number: z.number().nullable(),
    reason: z.string().nullable(),
    kind: z.enum(LOYALTY_ENTRY_KINDS),
    /** Signed: negative when the balance decreases. */
    points: z.number(),
    created_at: z.string(),
  })
  .meta({ id: 'LoyaltyEntry' });
export type LoyaltyEntry = z.output<typeof loyaltyEntrySchema>;
