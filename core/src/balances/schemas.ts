import { z } from 'zod';
import { bankTransferSummarySchema } from '../bankTransfers/schemas';
import { localDateSchema, positiveAmountSchema, reasonBodySchema } from '../common/fieldSchemas';
import { invoiceSummarySchema } from '../invoices/schemas';

const MAX_POINTS = 1_000_000;

/** Any of them shows a client's invoices and transfers. */
export const ACCOUNT_VIEW_PERMISSIONS = [
  'invoices.manage',
  'balances.adjust',
  'finance.view',
] as const;

export const clientBalanceSchema = z
  .object({
    /** The `amount_due` of the client's closed orders. */
    debt: z.number(),
    advance_balance: z.number(),
    /** The money that unfinished orders hold. */
    prepaid_amount: z.number(),
    /** Oldest first. */
    unpaid_invoices: z.array(invoiceSummarySchema),
  })
  .meta({ id: 'ClientBalance' });
export type ClientBalance = z.output<typeof clientBalanceSchema>;

export const accountEntrySchema = z
  .discriminatedUnion('type', [
    invoiceSummarySchema.extend({ type: z.literal('invoice') }),
    bankTransferSummarySchema.extend({ type: z.literal('bank_transfer') }),
  ])
  .meta({ id: 'AccountEntry' });
export type AccountEntry = z.output<typeof accountEntrySchema>;

const reconciliationEntrySchema = z.object({
  date: z.string(),
  description: z.string(),
  /** Positive when the client's debt grows. */
  amount: z.number(),
});
export type ReconciliationEntry = z.output<typeof reconciliationEntrySchema>;

/** A positive balance is the client's debt, and a negative one is the shop's. */
export const reconciliationSchema = z
  .object({
    start_date: z.string(),
    end_date: z.string(),
    opening_balance: z.number(),
    closing_balance: z.number(),
    entries: z.array(reconciliationEntrySchema),
  })
  .meta({ id: 'Reconciliation' });
export type Reconciliation = z.output<typeof reconciliationSchema>;

export const openingBalanceSchema = z.object({
  kind: z.enum(['debt', 'advance']),
  amount: positiveAmountSchema,
  /** For a debt. The default is today. */
  due_date: localDateSchema.optional(),
});
export type OpeningBalanceInput = z.output<typeof openingBalanceSchema>;

export const pointsChangeSchema = z
  .int('Введите целое число баллов')
  .min(-MAX_POINTS, 'Не больше 1 000 000')
  .max(MAX_POINTS, 'Не больше 1 000 000')
  .refine((points) => points !== 0, 'Число баллов не изменилось');

export const pointsAdjustmentSchema = reasonBodySchema.extend({
  /** Negative to lower the balance. */
  points: pointsChangeSchema,
});
export type PointsAdjustmentInput = z.output<typeof pointsAdjustmentSchema>;
