import { TYRE_SEASONS, TYRE_SET_STATUSES } from '@domkrat/core/tyreStorage/schemas';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineEnumCheck } from '../checks';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  mergeColumns,
  syncColumns,
  tenantColumns,
} from '../columns';
import { clients, vehicles } from './clients';
import { employees } from './employees';
import { workOrders } from './orders';

export const tyreSets = pgTable(
  'tyre_sets',
  {
    ...tenantColumns,
    ...syncColumns,
    ...mergeColumns,
    number: integer().notNull(),
    order_id: uuid().notNull(),
    client_id: uuid().notNull(),
    vehicle_id: uuid(),
    status: text({ enum: TYRE_SET_STATUSES }).notNull().default('stored'),
    season: text({ enum: TYRE_SEASONS }).notNull(),
    size: text().notNull(),
    brand: text().notNull().default(''),
    tyre_count: integer().notNull(),
    has_rims: boolean().notNull().default(false),
    tread_depths: jsonb().$type<(number | null)[]>().notNull().default([]),
    photos: text().array().notNull().default([]),
    location: text().notNull().default(''),
    end_date: date().notNull(),
    notes: text().notNull().default(''),
    accepted_by: uuid().notNull(),
    accepted_at: instant().notNull(),
    closed_at: instant(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.order_id, workOrders),
    defineForeignKey(table, table.client_id, clients),
    defineForeignKey(table, table.vehicle_id, vehicles),
    defineForeignKey(table, table.accepted_by, employees),
    unique().on(table.org_id, table.number),
    index().on(table.org_id, table.order_id),
    index().on(table.org_id, table.client_id),
    index().on(table.org_id, table.vehicle_id),
    index().on(table.org_id, table.status, table.season),
    defineEnumCheck(table.status, TYRE_SET_STATUSES),
  ],
);
export type TyreSetRow = typeof tyreSets.$inferSelect;
