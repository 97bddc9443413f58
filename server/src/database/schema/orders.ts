import { UNITS } from '@domkrat/core/common/quantity';
import type { DamageMark } from '@domkrat/core/orders/damageMarks';
import type { HandoverSnapshot } from '@domkrat/core/orders/handoverSnapshot';
import type { MechanicShare } from '@domkrat/core/orders/mechanicShares';
import { LINE_KINDS, ORDER_KINDS, ORDER_STATUSES } from '@domkrat/core/orders/schemas';
import { sql } from 'drizzle-orm';
import {
  boolean,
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
  mergeColumns,
  percent,
  quantity,
  sequenceColumns,
  syncColumns,
  tenantColumns,
} from '../columns';
import { boardColumns } from './board';
import { catalogueServices } from './catalogue';
import { clients, vehicles } from './clients';
import { employees } from './employees';
import { items } from './stock';

export const workOrders = pgTable(
  'work_orders',
  {
    ...tenantColumns,
    ...syncColumns,
    ...mergeColumns,
    number: integer().notNull(),
    kind: text({ enum: ORDER_KINDS }).notNull().default('repair'),
    /** Null only for a counter sale. */
    client_id: uuid(),
    vehicle_id: uuid(),
    /** Null for a draft or a cancelled order. */
    column_id: uuid(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    total: kopecks().notNull(),
    paid: kopecks().notNull().default(0),
    points_spent: integer().notNull().default(0),
    points_earned: integer().notNull().default(0),
    returned_amount: kopecks().notNull().default(0),
    written_off_amount: kopecks().notNull().default(0),
    service_discount_pct: percent().notNull().default(0),
    goods_discount_pct: percent().notNull().default(0),
    notes: text().notNull().default(''),
    complaint: text().notNull().default(''),
    visible_damage: text().notNull().default(''),
    damage_marks: jsonb().$type<DamageMark[]>().notNull().default([]),
    mileage: integer(),
    previous_mileage: integer(),
    promised_at: instant(),
    photos: text().array().notNull().default([]),
    cancellation_reason: text(),
    original_order_id: uuid(),
    is_mechanic_fault: boolean().notNull().default(false),
    advisor_id: uuid(),
    mechanic_id: uuid(),
    created_by: uuid().notNull(),
    created_at: instant().notNull(),
    accepted_at: instant(),
    /** The time of the handover or the cancellation. */
    closed_at: instant(),
    handover_snapshot: jsonb().$type<HandoverSnapshot>(),
    /** Identifies a past order in its source file, so that a repeated import skips it. */
    import_key: text(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.client_id, clients),
    defineForeignKey(table, table.vehicle_id, vehicles),
    defineForeignKey(table, table.column_id, boardColumns),
    defineForeignKey(table, table.advisor_id, employees),
    defineForeignKey(table, table.mechanic_id, employees),
    defineForeignKey(table, table.original_order_id, table),
    unique().on(table.org_id, table.number),
    index().on(table.org_id, table.status, table.closed_at),
    index().on(table.org_id, table.client_id),
    // Covers the sales summary, which reads every visit of every client.
    index('work_orders_visits_index')
      .on(
        table.org_id,
        table.client_id,
        table.closed_at,
        table.kind,
        table.total,
        table.points_spent,
      )
      .where(sql`status = 'closed'`),
    index().on(table.org_id, table.vehicle_id),
    index().on(table.org_id, table.column_id),
    index()
      .on(table.org_id, table.original_order_id)
      .where(sql`original_order_id is not null`),
    uniqueIndex()
      .on(table.org_id, table.import_key)
      .where(sql`import_key is not null`),
    defineNonNegativeCheck(table.written_off_amount),
    defineEnumCheck(table.kind, ORDER_KINDS),
    defineCheck(table.client_id, sql`client_id is not null or kind = 'counter_sale'`),
    defineEnumCheck(table.status, ORDER_STATUSES),
    defineNonNegativeCheck(table.total),
  ],
);
export type WorkOrderRow = typeof workOrders.$inferSelect;

export const orderLines = pgTable(
  'order_lines',
  {
    ...tenantColumns,
    ...sequenceColumns,
    ...mergeColumns,
    order_id: uuid().notNull(),
    kind: text({ enum: LINE_KINDS }).notNull(),
    item_id: uuid(),
    service_id: uuid(),
    name: text().notNull(),
    unit: text({ enum: UNITS }).notNull(),
    sku: text().notNull().default(''),
    manufacturer: text().notNull().default(''),
    qty: quantity().notNull(),
    price: kopecks().notNull(),
    discount_pct: percent().notNull(),
    discount_amount: kopecks().notNull().default(0),
    total: kopecks().notNull(),
    expected_cost: kopecks(),
    // `refreshLineCosts` derives the next five columns.
    cost: kopecks().notNull(),
    total_cost: kopecks().notNull().default(0),
    is_cost_unknown: boolean().notNull().default(false),
    /** The quantity that no lot covers. */
    shortfall_qty: quantity().notNull().default(0),
    /** The quantity from goods receipts that name the line or came after it. */
    received_qty: quantity().notNull().default(0),
    // `refreshLineSupply` derives the next three columns.
    ordered_qty: quantity().notNull().default(0),
    expected_at: instant(),
    supplier_order_id: uuid(),
    /** The employee of the first share. */
    mechanic_id: uuid(),
    mechanic_shares: jsonb().$type<MechanicShare[]>().notNull().default([]),
    /** True for a handed-over line whose pay went to nobody. */
    is_pay_unassigned: boolean().notNull().default(false),
    is_client_part: boolean().notNull().default(false),
    returned_qty: quantity().notNull().default(0),
    marking_codes: jsonb().$type<string[]>().notNull().default([]),
    returned_marking_codes: jsonb().$type<string[]>().notNull().default([]),
    marking_exempt_qty: quantity().notNull().default(0),
    is_excisable: boolean().notNull().default(false),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.order_id, workOrders),
    defineForeignKey(table, table.item_id, items),
    defineForeignKey(table, table.service_id, catalogueServices),
    defineForeignKey(table, table.mechanic_id, employees),
    index().on(table.org_id, table.order_id),
    index('order_lines_awaited_index')
      .on(table.org_id, table.item_id)
      .where(sql`shortfall_qty > 0 or ordered_qty > 0`),
    index('order_lines_unassigned_pay_index')
      .on(table.org_id, table.sequence)
      .where(sql`is_pay_unassigned`),
    index('order_lines_unknown_cost_index')
      .on(table.org_id, table.sequence)
      .where(sql`is_cost_unknown`),
    index()
      .using('gin', table.marking_codes)
      .where(sql`marking_codes <> '[]'`),
    defineEnumCheck(table.kind, LINE_KINDS),
    defineNonNegativeCheck(table.qty),
    defineNonNegativeCheck(table.price),
    defineNonNegativeCheck(table.discount_amount),
    defineNonNegativeCheck(table.total),
    defineNonNegativeCheck(table.cost),
    defineNonNegativeCheck(table.total_cost),
    defineCheck(table.returned_qty, sql`returned_qty between 0 and qty`),
  ],
);
export type OrderLineRow = typeof orderLines.$inferSelect;

/** A line with its cost, whether or not it is stored yet. */
export type CostedLine = Omit<
  OrderLineRow,
  'org_id' | 'sequence' | 'field_edits' | 'is_pay_unassigned'
>;
