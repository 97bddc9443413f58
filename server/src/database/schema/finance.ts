import { LINE_KINDS } from '@domkrat/core/orders/schemas';
import { PAYMENT_SOURCES } from '@domkrat/core/shifts/schemas';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineCheck, defineEnumCheck } from '../checks';
import { definePrimaryKey, instant, kopecks, sequenceColumns, tenantColumns } from '../columns';

/** A ledger: only `reversed_at` changes after the insert. */
export const expenses = pgTable(
  'expenses',
  {
    ...tenantColumns,
    ...sequenceColumns,
    category: text().notNull(),
    /** Negative in a reversal. */
    amount: kopecks().notNull(),
    date: date().notNull(),
    comment: text().notNull().default(''),
    payment_source: text({ enum: PAYMENT_SOURCES }).notNull(),
    reversed_expense_id: uuid(),
    reversed_at: instant(),
    created_by: uuid().notNull(),
    created_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    index().on(table.org_id, table.date, table.sequence),
    defineEnumCheck(table.payment_source, PAYMENT_SOURCES),
    defineCheck(
      table.amount,
      sql`case when reversed_expense_id is null then amount > 0 else amount < 0 end`,
    ),
  ],
);
export type ExpenseRow = typeof expenses.$inferSelect;

/** The sums of the ledgers by local date, kept by `dailyTotals`. See `financeTotalsSchema`. */
export const financeDailyTotals = pgTable(
  'finance_daily_totals',
  {
    org_id: uuid().notNull(),
    date: date().notNull(),
    revenue: kopecks().notNull().default(0),
    sales: kopecks().notNull().default(0),
    returns: kopecks().notNull().default(0),
    cost_of_goods: kopecks().notNull().default(0),
    stock_losses: kopecks().notNull().default(0),
    bad_debts: kopecks().notNull().default(0),
    pay: kopecks().notNull().default(0),
    expenses: kopecks().notNull().default(0),
    cash_difference: kopecks().notNull().default(0),
    supplier_payments: kopecks().notNull().default(0),
    payouts: kopecks().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.org_id, table.date] })],
);

/** The sums of `sale_entries` and `line_reassignments`, kept by `dailyTotals`. */
export const saleDailyTotals = pgTable(
  'sale_daily_totals',
  {
    org_id: uuid().notNull(),
    date: date().notNull(),
    kind: text({ enum: LINE_KINDS }).notNull(),
    mechanic_id: uuid(),
    /** Net of returns. */
    amount: kopecks().notNull(),
    /** Lines handed over. A return does not lower it. */
    line_count: integer().notNull(),
  },
  (table) => [
    unique().on(table.org_id, table.date, table.kind, table.mechanic_id).nullsNotDistinct(),
  ],
);
