import type { MechanicShare } from '@domkrat/core/orders/mechanicShares';
import { LINE_KINDS } from '@domkrat/core/orders/schemas';
import type { PayRate } from '@domkrat/core/payroll/payRates';
import {
  ACCRUAL_KINDS,
  ACCRUAL_REASONS,
  PAY_ENTRY_STATUSES,
  PAY_ENTRY_TYPES,
  type BasePayTerms,
} from '@domkrat/core/payroll/schemas';
import { PAYMENT_SOURCES } from '@domkrat/core/shifts/schemas';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineCheck, defineEnumCheck, defineNonNegativeCheck } from '../checks';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  kopecks,
  percent,
  sequenceColumns,
  syncColumns,
  tenantColumns,
} from '../columns';
import { employees } from './employees';
import { orderLines, workOrders } from './orders';

/** A ledger: only `status`, `confirmed_at` and `reversed_at` change after the insert. */
export const payEntries = pgTable(
  'pay_entries',
  {
    ...tenantColumns,
    ...syncColumns,
    ...sequenceColumns,
    employee_id: uuid().notNull(),
    type: text({ enum: PAY_ENTRY_TYPES }).notNull(),
    /** Positive for every type. Negative in a reversal and in a reduction of an accrual. */
    amount: kopecks().notNull(),
    comment: text().notNull().default(''),
    status: text({ enum: PAY_ENTRY_STATUSES }).notNull().default('confirmed'),
    period: text().notNull(),
    /** The local date of `created_at`. */
    date: date().notNull(),
    accrual_kind: text({ enum: ACCRUAL_KINDS }),
    accrual_reason: text({ enum: ACCRUAL_REASONS }),
    order_id: uuid(),
    order_number: integer(),
    is_warranty: boolean().notNull().default(false),
    line_id: uuid(),
    share_pct: percent(),
    line_amount: kopecks(),
    rate_pct: percent(),
    base_pay_terms: jsonb().$type<BasePayTerms>(),
    payment_source: text({ enum: PAYMENT_SOURCES }),
    reversed_entry_id: uuid(),
    reversed_at: instant(),
    confirmed_at: instant(),
    created_by: uuid(),
    created_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.employee_id, employees),
    defineForeignKey(table, table.order_id, workOrders),
    index().on(table.org_id, table.employee_id, table.period, table.sequence),
    index().on(table.org_id, table.order_id),
    index().on(table.org_id, table.date, table.type, table.amount),
    index('pay_entries_pending_index')
      .on(table.org_id, table.employee_id)
      .where(sql`status = 'pending' and reversed_at is null`),
    index('pay_entries_base_pay_period_index')
      .on(table.org_id, table.period)
      .where(sql`accrual_kind = 'base_pay'`),
    defineEnumCheck(table.type, PAY_ENTRY_TYPES),
    defineEnumCheck(table.status, PAY_ENTRY_STATUSES),
    defineEnumCheck(table.accrual_kind, ACCRUAL_KINDS),
    defineEnumCheck(table.accrual_reason, ACCRUAL_REASONS),
    defineEnumCheck(table.payment_source, PAYMENT_SOURCES),
    defineCheck(
      table.amount,
      sql`case when type = 'accrual' then amount <> 0 when reversed_entry_id is null then amount > 0 else amount < 0 end`,
    ),
  ],
);
export type PayEntryRow = typeof payEntries.$inferSelect;

/** The rates that a closed order has copied. `id` is the order's. */
export const orderPayRates = pgTable(
  'order_pay_rates',
  { ...tenantColumns, rates: jsonb().$type<PayRate[]>().notNull() },
  (table) => [definePrimaryKey(table), defineForeignKey(table, table.id, workOrders)],
);

/** A ledger of the output that moved between mechanics after a handover. */
export const lineReassignments = pgTable(
  'line_reassignments',
  {
    ...tenantColumns,
    date: date().notNull(),
    line_id: uuid().notNull(),
    kind: text({ enum: LINE_KINDS }).notNull(),
    /** The sale amount of the unreturned quantity. */
    amount: kopecks().notNull(),
    previous_shares: jsonb().$type<MechanicShare[]>().notNull(),
    mechanic_shares: jsonb().$type<MechanicShare[]>().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.line_id, orderLines),
    index().on(table.org_id, table.line_id),
    defineEnumCheck(table.kind, LINE_KINDS),
    defineNonNegativeCheck(table.amount),
  ],
);
export type LineReassignmentRow = typeof lineReassignments.$inferSelect;

/** The sums of `pay_entries`, stored so that a balance does not read the whole ledger. */
export const payPeriodTotals = pgTable(
  'pay_period_totals',
  {
    org_id: uuid().notNull(),
    employee_id: uuid().notNull(),
    period: text().notNull(),
    type: text({ enum: PAY_ENTRY_TYPES }).notNull(),
    amount: kopecks().notNull(),
  },
  (table) => [primaryKey({ columns: [table.org_id, table.employee_id, table.period, table.type] })],
);
