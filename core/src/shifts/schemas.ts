import { z } from 'zod';

export const SHIFT_STATUSES = ['open', 'closed'] as const;

export const CASH_COLLECTION_KINDS = [
  'collection',
  'deposit',
  'payroll',
  'supplier',
  'expense',
] as const;
export type CashCollectionKind = (typeof CASH_COLLECTION_KINDS)[number];

/** Where the money of a payout, a supplier payment or an expense comes from. */
export const PAYMENT_SOURCES = ['till', 'external'] as const;
export type PaymentSource = (typeof PAYMENT_SOURCES)[number];

export const PAYMENT_SOURCE_LABELS: Record<PaymentSource, string> = {
  till: 'Из кассы',
  external: 'Не из кассы',
};

export const cashShiftSchema = z
  .object({
    id: z.string(),
    number: z.number(),
    opened_by: z.string(),
    status: z.enum(SHIFT_STATUSES),
    opened_at: z.string(),
    closed_at: z.string().nullable(),
    z_ref: z.string().nullable(),
    /** Amounts are omitted for an employee who may not see the till's money. */
    float: z.number().optional(),
    expected_cash: z.number().optional(),
    revision: z.number(),
  })
  .meta({ id: 'CashShift' });
export type CashShift = z.output<typeof cashShiftSchema>;
