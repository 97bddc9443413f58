import {
  PAYMENT_KINDS,
  PAYMENT_METHODS,
  PLAN_STATUSES,
  type Instalment,
} from '@domkrat/core/payments/schemas';
import { date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  kopecks,
  sequenceColumns,
  tenantColumns,
} from '../../database/columns';
import { fiscalDocuments } from '../fiscal/tables';
import { workOrders } from '../orders/tables';
import { cashShifts } from '../shifts/tables';

/** Append-only. The API's `receipt_status` and `receipt_ref` are read from the fiscal document. */
export const payments = pgTable(
  'payments',
  {
    ...tenantColumns,
    ...sequenceColumns,
    order_id: uuid().notNull(),
    shift_id: uuid().notNull(),
    kind: text({ enum: PAYMENT_KINDS }).notNull(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    amount: kopecks().notNull(),
    fiscal_document_id: uuid().notNull(),
    created_by: uuid().notNull(),
    created_at: instant().notNull(),
    /** The local date of `created_at`. */
    date: date().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.order_id, workOrders),
    defineForeignKey(table, table.shift_id, cashShifts),
    defineForeignKey(table, table.fiscal_document_id, fiscalDocuments),
    index().on(table.org_id, table.order_id),
    index().on(table.org_id, table.shift_id),
    index().on(table.org_id, table.date, table.method, table.amount),
  ],
);
export type PaymentRow = typeof payments.$inferSelect;

export const instalmentPlans = pgTable(
  'instalment_plans',
  {
    ...tenantColumns,
    ...sequenceColumns,
    order_id: uuid().notNull(),
    total: kopecks().notNull(),
    paid: kopecks().notNull(),
    next_due: date(),
    status: text({ enum: PLAN_STATUSES }).notNull(),
    instalments: jsonb().$type<Instalment[]>().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.order_id, workOrders),
    index().on(table.org_id, table.order_id),
  ],
);
export type InstalmentPlanRow = typeof instalmentPlans.$inferSelect;
