import type { MechanicShare } from '@domkrat/core/orders/mechanicShares';
import { LINE_KINDS } from '@domkrat/core/orders/schemas';
import {
  LOYALTY_ENTRY_KINDS,
  PAYMENT_KINDS,
  PAYMENT_METHODS,
  PLAN_STATUSES,
  type Instalment,
  type PaymentMethod,
} from '@domkrat/core/payments/schemas';
import { sql } from 'drizzle-orm';
import { date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineCheck, defineEnumCheck } from '../checks';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  kopecks,
  percent,
  quantity,
  sequenceColumns,
  tenantColumns,
} from '../columns';
import { bankTransfers } from './bankTransfers';
import { clients } from './clients';
import { fiscalDocuments } from './fiscal';
import { workOrders } from './orders';
import { cashShifts } from './shifts';

/** Append-only. The API's `receipt_status` and `receipt_ref` are read from the fiscal document. */
export const payments = pgTable(
  'payments',
  {
    ...tenantColumns,
    ...sequenceColumns,
    order_id: uuid().notNull(),
    shift_id: uuid(),
    /** Set on an allocation, which has no shift and no receipt. */
    bank_transfer_id: uuid(),
    kind: text({ enum: PAYMENT_KINDS }).notNull(),
    method: text().$type<PaymentMethod>().notNull(),
    amount: kopecks().notNull(),
    corrected_payment_id: uuid(),
    fiscal_document_id: uuid(),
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
    index().on(table.org_id, table.shift_id, table.sequence),
    defineForeignKey(table, table.bank_transfer_id, bankTransfers),
    index()
      .on(table.org_id, table.bank_transfer_id)
      .where(sql`bank_transfer_id is not null`),
    defineCheck(
      table.bank_transfer_id,
      sql`num_nonnulls(shift_id, fiscal_document_id) = case when bank_transfer_id is null then 2 else 0 end`,
    ),
    index().on(table.org_id, table.date, table.method, table.amount, table.bank_transfer_id),
    defineEnumCheck(table.kind, PAYMENT_KINDS),
    defineEnumCheck(table.method, PAYMENT_METHODS),
    defineCheck(
      table.amount,
      sql`case kind when 'payment' then amount > 0 when 'refund' then amount < 0 else amount <> 0 end`,
    ),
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
    uniqueIndex('instalment_plans_open_index')
      .on(table.org_id, table.order_id)
      .where(sql`status <> 'closed'`),
    defineEnumCheck(table.status, PLAN_STATUSES),
  ],
);
export type InstalmentPlanRow = typeof instalmentPlans.$inferSelect;

/** Append-only. A client's entries sum to `loyalty_points`. */
export const loyaltyEntries = pgTable(
  'loyalty_entries',
  {
    ...tenantColumns,
    ...sequenceColumns,
    client_id: uuid().notNull(),
    order_id: uuid(),
    kind: text({ enum: LOYALTY_ENTRY_KINDS }).notNull(),
    reason: text(),
    points: integer().notNull(),
    /** The rate of an `earned` entry. A refund applies it instead of the current rate. */
    earn_pct: percent(),
    created_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.client_id, clients),
    defineForeignKey(table, table.order_id, workOrders),
    index().on(table.org_id, table.client_id, table.created_at, table.sequence),
    defineEnumCheck(table.kind, LOYALTY_ENTRY_KINDS),
    defineCheck(
      table.points,
      sql`case when kind = 'adjusted' then points <> 0 when kind in ('spent', 'revoked') then points < 0 else points > 0 end`,
    ),
  ],
);

/** Append-only: a row for each line at handover, and a negative row for each return of a line. */
export const saleEntries = pgTable(
  'sale_entries',
  {
    ...tenantColumns,
    /** The local date of the handover or the refund. */
    date: date().notNull(),
    order_id: uuid().notNull(),
    client_id: uuid(),
    line_id: uuid().notNull(),
    kind: text({ enum: LINE_KINDS }).notNull(),
    item_id: uuid(),
    service_id: uuid(),
    mechanic_id: uuid(),
    /** Null unless several mechanics share the line. */
    mechanic_shares: jsonb().$type<MechanicShare[]>(),
    name: text().notNull(),
    qty: quantity().notNull(),
    /** The settlement receipt value, which is net of points. */
    amount: kopecks().notNull(),
    /** The cost of the whole `qty`; 0 for a return that is not restocked. */
    cost: kopecks().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.order_id, workOrders),
    index().on(table.org_id, table.date),
    index().on(table.org_id, table.client_id),
    defineEnumCheck(table.kind, LINE_KINDS),
    defineCheck(table.amount, sql`amount * qty >= 0`),
    defineCheck(table.cost, sql`cost * qty >= 0`),
  ],
);
