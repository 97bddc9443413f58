import { UNITS } from '@domkrat/core/common/quantity';
import { LINE_KINDS, ORDER_STATUSES } from '@domkrat/core/orders/schemas';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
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
    client_id: uuid().notNull(),
    vehicle_id: uuid().notNull(),
    /** Null for a draft or a cancelled order. */
    column_id: uuid(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    total: kopecks().notNull(),
    paid: kopecks().notNull().default(0),
    points_spent: integer().notNull().default(0),
    points_earned: integer().notNull().default(0),
    returned_amount: kopecks().notNull().default(0),
    notes: text().notNull().default(''),
    complaint: text().notNull().default(''),
    visible_damage: text().notNull().default(''),
    mileage: integer(),
    promised_at: instant(),
    photos: text().array().notNull().default([]),
    cancellation_reason: text(),
    created_by: uuid().notNull(),
    created_at: instant().notNull(),
    /** The time of the handover or the cancellation. */
    closed_at: instant(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.client_id, clients),
    defineForeignKey(table, table.vehicle_id, vehicles),
    defineForeignKey(table, table.column_id, boardColumns),
    unique().on(table.org_id, table.number),
    index().on(table.org_id, table.status, table.closed_at),
    index().on(table.org_id, table.client_id),
    index().on(table.org_id, table.vehicle_id),
    index().on(table.org_id, table.column_id),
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
    total: kopecks().notNull(),
    cost: kopecks().notNull(),
    mechanic_id: uuid(),
    is_client_part: boolean().notNull().default(false),
    returned_qty: quantity().notNull().default(0),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.order_id, workOrders),
    defineForeignKey(table, table.item_id, items),
    defineForeignKey(table, table.service_id, catalogueServices),
    defineForeignKey(table, table.mechanic_id, employees),
    index().on(table.org_id, table.order_id),
    defineEnumCheck(table.kind, LINE_KINDS),
    defineNonNegativeCheck(table.qty),
    defineNonNegativeCheck(table.price),
    defineNonNegativeCheck(table.total),
    defineNonNegativeCheck(table.cost),
    defineCheck(table.returned_qty, sql`returned_qty between 0 and qty`),
  ],
);
export type OrderLineRow = typeof orderLines.$inferSelect;

/** A line with its cost, whether or not it is stored yet. */
export type CostedLine = Omit<OrderLineRow, 'org_id' | 'sequence' | 'field_edits'>;
