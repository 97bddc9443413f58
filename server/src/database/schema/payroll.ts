import { ACCRUAL_KINDS, PAY_ENTRY_STATUSES, PAY_ENTRY_TYPES } from '@domkrat/core/payroll/schemas';
import { PAYMENT_SOURCES } from '@domkrat/core/shifts/schemas';
import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineCheck, defineEnumCheck } from '../checks';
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
import { workOrders } from './orders';

/** A ledger: only `status`, `confirmed_at` and `reversed_at` change after the insert. */
export const payEntries = pgTable(
  'pay_entries',
  {
    ...tenantColumns,
    ...syncColumns,
    ...sequenceColumns,
    employee_id: uuid().notNull(),
    type: text({ enum: PAY_ENTRY_TYPES }).notNull(),
    /** Positive for every type. Negative in a reversal and in the share of a refund. */
    amount: kopecks().notNull(),
    comment: text().notNull().default(''),
    status: text({ enum: PAY_ENTRY_STATUSES }).notNull().default('confirmed'),
    period: text().notNull(),
    /** The local date of `created_at`. */
    date: date().notNull(),
    accrual_kind: text({ enum: ACCRUAL_KINDS }),
    order_id: uuid(),
    order_number: integer(),
    line_id: uuid(),
    line_amount: kopecks(),
    rate_pct: percent(),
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
    uniqueIndex('pay_entries_base_pay_index')
      .on(table.org_id, table.employee_id, table.period)
      .where(sql`accrual_kind = 'base_pay' and reversed_entry_id is null`),
    defineEnumCheck(table.type, PAY_ENTRY_TYPES),
    defineEnumCheck(table.status, PAY_ENTRY_STATUSES),
    defineEnumCheck(table.accrual_kind, ACCRUAL_KINDS),
    defineEnumCheck(table.payment_source, PAYMENT_SOURCES),
    defineCheck(
      table.amount,
      sql`case when type = 'accrual' then amount <> 0 when reversed_entry_id is null then amount > 0 else amount < 0 end`,
    ),
  ],
);
export type PayEntryRow = typeof payEntries.$inferSelect;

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
