import { z } from 'zod';
import { bankTransferSummarySchema } from '../bankTransfers/schemas';
import { PAYMENT_KINDS, PAYMENT_METHODS } from '../payments/schemas';
import { PAY_ENTRY_TYPES } from '../payroll/schemas';
import { PAYMENT_SOURCES } from '../shifts/schemas';
import { CALENDAR_UNITS, dateRangeSchema } from './dateRanges';

export const financeReportQuerySchema = dateRangeSchema.safeExtend({
  /** Selects `previous_period`; see `getPreviousRange`. */
  comparison_unit: z.enum(CALENDAR_UNITS).optional(),
});
export type FinanceReportQuery = z.output<typeof financeReportQuerySchema>;

/** Costs and outflows are positive. */
const financeTotalsSchema = z.object({
  /** Money received minus money refunded. */
  revenue: z.number(),
  /** Lines of orders handed over, net of points. */
  sales: z.number(),
  returns: z.number(),
  cost_of_goods: z.number(),
  /** Write-offs and shortages, minus surpluses. */
  stock_losses: z.number(),
  /** Debts written off, net of reversals and returns. */
  bad_debts: z.number(),
  /** Accruals plus bonuses, minus fines. */
  pay: z.number(),
  expenses: z.number(),
  /** Counted minus expected cash of closed shifts. */
  cash_difference: z.number(),
  supplier_payments: z.number(),
  /** Advances and salary paid out. */
  payouts: z.number(),
  profit: z.number(),
  cash_flow: z.number(),
});
export type FinanceTotals = z.output<typeof financeTotalsSchema>;

const dailyTotalsSchema = financeTotalsSchema.extend({ date: z.string() });
export type DailyTotals = z.output<typeof dailyTotalsSchema>;

const periodTotalsSchema = financeTotalsSchema.extend({
  start_date: z.string(),
  end_date: z.string(),
});

export const financeReportSchema = periodTotalsSchema
  .extend({
    /** One element for each date of the period, oldest first. */
    daily_totals: z.array(dailyTotalsSchema),
    previous_period: periodTotalsSchema,
  })
  .meta({ id: 'FinanceReport' });
export type FinanceReport = z.output<typeof financeReportSchema>;

const entrySchema = z.object({
  id: z.string(),
  /** Positive when money comes in. */
  amount: z.number(),
  created_at: z.string(),
});

export const cashFlowEntrySchema = z
  .discriminatedUnion('source', [
    entrySchema.extend({
      source: z.literal('order'),
      order_id: z.string(),
      order_number: z.number(),
      client_name: z.string(),
      kind: z.enum(PAYMENT_KINDS),
      method: z.enum(PAYMENT_METHODS),
    }),
    entrySchema.extend({
      source: z.literal('bank_transfer'),
      client_name: z.string(),
      ...bankTransferSummarySchema.pick({ kind: true, number: true, reversed_transfer_id: true })
        .shape,
    }),
    entrySchema.extend({
      source: z.literal('expense'),
      /** For a reversal, the expense that it reverses. */
      expense_id: z.string(),
      category: z.string(),
      payment_source: z.enum(PAYMENT_SOURCES),
    }),
    entrySchema.extend({
      source: z.literal('supplier'),
      supplier_id: z.string(),
      supplier_name: z.string(),
      payment_source: z.enum(PAYMENT_SOURCES).nullable(),
    }),
    entrySchema.extend({
      source: z.literal('payout'),
      /** Omitted without `payroll.manage`. */
      recipient: z.object({ id: z.string(), name: z.string() }).optional(),
      type: z.enum(PAY_ENTRY_TYPES),
      period: z.string(),
      payment_source: z.enum(PAYMENT_SOURCES).nullable(),
    }),
    /** The cash difference of a shift. `id` is the shift's. */
    entrySchema.extend({ source: z.literal('shift'), shift_number: z.number() }),
  ])
  .meta({ id: 'CashFlowEntry' });
export type CashFlowEntry = z.output<typeof cashFlowEntrySchema>;
