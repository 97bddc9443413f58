import { sql } from 'drizzle-orm';
import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineCheck } from '../checks';
import { defineForeignKey, definePrimaryKey, instant, kopecks, tenantColumns } from '../columns';
import { workOrders } from './orders';

/** Append-only. An order's entries sum to `written_off_amount`; a reversal or a return is negative. */
export const debtWriteOffs = pgTable(
  'debt_write_offs',
  {
    ...tenantColumns,
    order_id: uuid().notNull(),
    amount: kopecks().notNull(),
    reason: text().notNull(),
    date: date().notNull(),
    created_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.order_id, workOrders),
    index().on(table.org_id, table.order_id),
    defineCheck(table.amount, sql`amount <> 0`),
  ],
);
