import {
  CASH_COLLECTION_KINDS,
  SHIFT_STATUSES,
  type ShiftTotals,
} from '@domkrat/core/shifts/schemas';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineCheck, defineEnumCheck, defineNonNegativeCheck } from '../checks';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  kopecks,
  sequenceColumns,
  syncColumns,
  tenantColumns,
} from '../columns';

interface UnconfirmedWrites {
  employee_id: string;
  idempotency_keys: string[];
}

export const cashShifts = pgTable(
  'cash_shifts',
  {
    ...tenantColumns,
    ...syncColumns,
    number: integer().notNull(),
    opened_by: uuid().notNull(),
    float: kopecks().notNull(),
    status: text({ enum: SHIFT_STATUSES }).notNull(),
    opened_at: instant().notNull(),
    closed_by: uuid(),
    closed_at: instant(),
    /** Stored at the close, so that a reprinted report never changes. */
    totals: jsonb().$type<ShiftTotals>(),
    counted_cash: kopecks(),
    /** Counted minus expected cash at the close. */
    cash_difference: kopecks(),
    z_ref: text(),
    print_failure_reason: text(),
    /** The last report of each phone, by session id. */
    unconfirmed_writes: jsonb().$type<Record<string, UnconfirmedWrites>>().notNull().default({}),
  },
  (table) => [
    definePrimaryKey(table),
    unique().on(table.org_id, table.number),
    uniqueIndex('cash_shifts_open_index')
      .on(table.org_id)
      .where(sql`status = 'open'`),
    defineEnumCheck(table.status, SHIFT_STATUSES),
    defineNonNegativeCheck(table.float),
    defineNonNegativeCheck(table.counted_cash),
  ],
);
export type CashShiftRow = typeof cashShifts.$inferSelect;

export const cashCollections = pgTable(
  'cash_collections',
  {
    ...tenantColumns,
    ...sequenceColumns,
    shift_id: uuid().notNull(),
    kind: text({ enum: CASH_COLLECTION_KINDS }).notNull(),
    /** Positive when cash leaves the till. */
    amount: kopecks().notNull(),
    /** The payout, supplier payment or expense that moved the cash, or the reversed transfer. */
    ref_id: uuid(),
    comment: text().notNull().default(''),
    created_by: uuid().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.shift_id, cashShifts),
    index().on(table.org_id, table.shift_id),
    defineEnumCheck(table.kind, CASH_COLLECTION_KINDS),
    defineCheck(table.amount, sql`amount <> 0`),
  ],
);
